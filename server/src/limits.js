const MEGABYTE = 1024 * 1024;

export const PAGE_SIZE = 20;
export const MAX_PAGE = 500;
export const MAX_QUERY_LENGTH = 200;

export const MAX_TITLE_LENGTH = 120;
export const MAX_PROJECT_DESCRIPTION_LENGTH = 5000;
export const MAX_STEP_TEXT_LENGTH = 2000;
export const MAX_PROJECT_PHOTOS = 10;
export const MAX_PROJECT_STEPS = 100;
export const MAX_PROJECT_PARTS = 300;
export const MAX_PART_FIELD_LENGTH = 200;
export const MAX_QUANTITY = 999_999;
export const MAX_URL_LENGTH = 2000;
export const MAX_REPORT_REASON_LENGTH = 1000;
export const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

export const MAX_JSON_BYTES = 2 * MEGABYTE;
export const MAX_UPLOAD_BYTES = 5 * MEGABYTE;
export const MAX_UPLOAD_PIXELS = 25_000_000;
