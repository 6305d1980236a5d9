export const DEVELOPMENT_AFFILIATE_TAG = 'tinkertray-dev-20';
export const DEVELOPMENT_SUPPORT_CONTACT = 'support@tinkertray.example';
