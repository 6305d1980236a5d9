const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['src/**/*.js', 'App.js', 'index.js'];
const TEST_FILES = ['**/*.test.js'];
const COLOR_PATTERN = '/^(#[0-9a-f]{3}|#[0-9a-f]{6}|#[0-9a-f]{8}|(rgb|hsl)a?\\(.*)$/i';

const UI_LAYERS = ['screens', 'components', 'navigation'];
const REACT_LAYERS = [...UI_LAYERS, 'hooks', 'stores', 'context'];

// For each directory in src/, the directories that it must not import. See docs/architecture.md.
const FORBIDDEN_IMPORTS = {
  screens: ['services', 'database', 'api'],
  components: ['screens', 'services', 'database', 'api'],
  hooks: ['screens', 'components'],
  services: REACT_LAYERS,
  database: [...REACT_LAYERS, 'services', 'api'],
  api: [...REACT_LAYERS, 'services', 'database'],
  device: [...REACT_LAYERS, 'services', 'database', 'api'],
  domain: [...REACT_LAYERS, 'services', 'database', 'api', 'i18n'],
};

const importZones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
    message: 'Imports run one way: screens, hooks, services, database or api, domain.',
  })),
  {
    target: ['./src/!(device)/**', './App.js'],
    from: './src/device',
    message: 'Only index.js imports src/device. Use the services prop.',
  },
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './e2e', './server', './benchmarks'],
    message: 'The app must build without its development tooling and its server.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'src/api/generated/',
    '**/dist/',
    '**/.expo/',
    'dev/.data/',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    // These rules parse every imported package, which takes most of a lint run.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'benchmarks/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
    // This code runs in Node, where process.env is an ordinary object.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: APP_FILES,
    rules: { 'no-console': 'error' },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-text-only',
          message: 'User-visible text belongs in src/i18n/locales',
          words: { exclude: [/^\P{Letter}+$/u] },
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/constants/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}]`,
          message: 'Colour literals belong in src/constants. Use a theme role.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|label|placeholder|title)$/] > Literal[value=/[a-z]{2}/]',
          message: 'User-visible text belongs in src/i18n/locales.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'src/domain holds pure rules and imports no React or native module.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**', 'dev/contract/**'],
    plugins: { jest: jestPlugin },
    languageOptions: { globals: jestPlugin.environments.globals.globals },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
]);
