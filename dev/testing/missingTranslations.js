import { i18n } from '../../src/i18n/i18n';

/**
 * Fails each test that translates an unknown key or omits a placeholder's value. They are
 * collected rather than thrown, because the app's error boundary would catch the error.
 */
export function failOnMissingTranslations() {
  const problems = [];
  Object.assign(i18n.options, {
    parseMissingKeyHandler(key) {
      problems.push(`missing key ${key}`);
      return key;
    },
    missingInterpolationHandler(text, [placeholder]) {
      problems.push(`missing value for ${placeholder} in "${text}"`);
      return placeholder;
    },
  });

  afterEach(() => expect(problems.splice(0)).toEqual([]));
}
