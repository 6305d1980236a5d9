const NATIVE_TEST_PATTERN =
  '<rootDir>/src/{screens,components,hooks,navigation,context,device}/**/*.test.js';

// Packages that publish ES modules or untranspiled React Native source. Entries are name prefixes.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@exodus',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    // Babel loads these two itself.
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [NATIVE_TEST_PATTERN, '<rootDir>/App.test.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNativeTests.js'],
  };
}

module.exports = {
  // Milliseconds. With an empty transform cache, the first render in a file compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/src/{domain,database,services,api,i18n,stores,constants}/**/*.test.js',
        '<rootDir>/{dev,benchmarks}/**/*.test.js',
        '<rootDir>/app.config.test.js',
      ],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
