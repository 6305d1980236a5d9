import { createFakeLocale } from '../../dev/testing/fakeLocale';
import { i18n, resolveLanguageTag, setLanguage } from './i18n';

test.each([
  ['system', ['de-AT'], 'de-AT'],
  ['system', ['fr'], 'fr'],
  ['system', ['es-ES', 'fr-CA', 'en-US'], 'fr-CA'],
  ['system', ['ja-JP'], 'en'],
  ['de', ['en-US'], 'de'],
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['it', ['fr-FR'], 'fr-FR'],
])('preference %s on a phone set to %j resolves to %s', (preference, phoneTags, expectedTag) => {
  const locales = phoneTags.flatMap((languageTag) => createFakeLocale(languageTag).getLocales());

  expect(resolveLanguageTag(preference, locales)).toBe(expectedTag);
});

test.each([
  ['en-GB', 0, '0 parts'],
  ['en-GB', 1, '1 part'],
  ['en-GB', 1250, '1,250 parts'],
  ['de-DE', 0, '0 Teile'],
  ['de-DE', 1, '1 Teil'],
  ['de-DE', 1250, '1.250 Teile'],
  ['fr-FR', 0, '0 pièce'],
  ['fr-FR', 2, '2 pièces'],
  ['fr-FR', 1_000_000, '1\u202f000\u202f000 pièces'],
])('in %s a count of %d reads "%s"', (languageTag, count, expectedText) => {
  setLanguage(languageTag);

  expect(i18n.t('common.partCount', { count })).toBe(expectedText);
});

test('a text for exactly 0 is preferred to the French singular', () => {
  setLanguage('fr');

  expect(i18n.t('library.hidden.count', { count: 0 })).toBe('Personne');
});

test.each([
  ['en-GB', '42%'],
  ['de-DE', '42\u00a0%'],
])('in %s a progress of 0.42 reads "%s"', (languageTag, expectedText) => {
  setLanguage(languageTag);

  expect(i18n.t('backup.progress.percent', { progress: 0.42 })).toBe(expectedText);
});
