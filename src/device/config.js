import Constants from 'expo-constants';

const { version, extra } = Constants.expoConfig;

/** Set at build time by app.config.js. */
export const config = {
  appVersion: version,
  apiUrl: extra.apiUrl,
  supportContact: extra.supportContact,
  affiliateTag: extra.affiliateTag,
  affiliateTagOverrides: extra.affiliateTagOverrides,
};
