export const MAX_QUANTITY = 999_999;
export const MAX_PART_TEXT_LENGTH = 200;
export const MAX_NAME_LENGTH = 100;
export const MAX_BIN_NOTE_LENGTH = 200;
export const MAX_URL_LENGTH = 2_000;
export const MAX_SEARCH_LENGTH = 200;

// Project limits equal the library server's, so that any project can be shared.
export const MAX_PROJECT_TITLE_LENGTH = 120;
export const MAX_PROJECT_DESCRIPTION_LENGTH = 5_000;
export const MAX_STEP_TEXT_LENGTH = 2_000;
export const MAX_PROJECT_PHOTO_COUNT = 10;
export const MAX_STEP_COUNT = 100;
export const MAX_PROJECT_LINE_COUNT = 300;

/** Long edge in pixels. */
export const MAX_PHOTO_EDGE = 1_600;
export const MAX_THUMBNAIL_EDGE = 400;
