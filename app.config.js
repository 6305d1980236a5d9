const { version } = require('./package.json');

const APPLICATION_ID = 'com.tinkertray.app';
const BRAND_COLOR = '#F2C31B';
const DARK_BACKGROUND_COLOR = '#0A0A0A';
const SUPPORTED_LOCALES = ['en', 'de', 'fr'];

// Translations of these two texts are in assets/locales.
const CAMERA_PERMISSION_TEXT =
  'Tinkertray uses the camera to photograph your parts and projects and to scan their labels.';
const PHOTOS_PERMISSION_TEXT =
  'Tinkertray adds the photos that you choose to your parts and projects.';

const AFFILIATE_TAG_VARIABLES = {
  com: 'AFFILIATE_TAG_COM',
  'co.uk': 'AFFILIATE_TAG_CO_UK',
  de: 'AFFILIATE_TAG_DE',
  ca: 'AFFILIATE_TAG_CA',
};

function readVariable(name) {
  return process.env[name]?.trim() ?? '';
}

function readBuildSettings() {
  const overrides = Object.entries(AFFILIATE_TAG_VARIABLES)
    .map(([region, variableName]) => [region, readVariable(variableName)])
    .filter(([, tag]) => tag !== '');
  return {
    apiUrl: readVariable('API_URL').replace(/\/+$/, ''),
    supportContact: readVariable('SUPPORT_CONTACT'),
    affiliateTag: readVariable('AFFILIATE_TAG'),
    affiliateTagOverrides: Object.fromEntries(overrides),
  };
}

function assertProductionSettings({ apiUrl, affiliateTag, supportContact }) {
  const problems = [];
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    problems.push(`API_URL must be an https URL, got "${apiUrl}"`);
  }
  if (affiliateTag === '') {
    problems.push('AFFILIATE_TAG must be set');
  }
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(supportContact)) {
    problems.push(`SUPPORT_CONTACT must be an email address, got "${supportContact}"`);
  }
  if (problems.length > 0) {
    throw new Error(`Invalid production configuration: ${problems.join('; ')}`);
  }
}

const plugins = [
  'expo-asset',
  'expo-font',
  'expo-sqlite',
  'expo-web-browser',
  // Android would mirror the layout of the English fallback on a phone set to Arabic or Hebrew.
  ['expo-localization', { supportedLocales: SUPPORTED_LOCALES, supportsRTL: false }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-camera',
    {
      cameraPermission: CAMERA_PERMISSION_TEXT,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: CAMERA_PERMISSION_TEXT,
      photosPermission: PHOTOS_PERMISSION_TEXT,
      microphonePermission: false,
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 200,
      backgroundColor: BRAND_COLOR,
      dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
];

module.exports = function createAppConfig() {
  const buildSettings = readBuildSettings();
  if (readVariable('APP_VARIANT') === 'production') {
    assertProductionSettings(buildSettings);
  }
  const easProjectId = readVariable('EAS_PROJECT_ID');

  return {
    name: 'Tinkertray',
    slug: 'tinkertray',
    scheme: 'tinkertray',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: { de: './assets/locales/de.json', fr: './assets/locales/fr.json' },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins,
    extra: { ...buildSettings, ...(easProjectId && { eas: { projectId: easProjectId } }) },
  };
};
