import { flattenTranslations, removePluralSuffix } from '../../dev/testing/translations';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';

const TEXTS = {
  en: flattenTranslations(en),
  de: flattenTranslations(de),
  fr: flattenTranslations(fr),
};

/** The English keys, with `language`'s plural forms. `_zero` is an optional text for exactly 0. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return Object.keys(TEXTS.en).flatMap((key) => {
    const baseKey = removePluralSuffix(key);
    if (key === baseKey) return [key];
    return [key, ...pluralCategories.map((category) => `${baseKey}_${category}`)];
  });
}

function listPlaceholders(text) {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort().join();
}

function findKeys(language, predicate) {
  return Object.keys(TEXTS[language]).filter((key) => predicate(TEXTS[language][key], key));
}

describe.each(['en', 'de', 'fr'])('language %s', (language) => {
  test('has no missing key or plural form', () => {
    const missingKeys = listExpectedKeys(language).filter((key) => !TEXTS[language][key]);

    expect(missingKeys).toEqual([]);
  });
});

describe.each(['de', 'fr'])('language %s', (language) => {
  test('has no extra key', () => {
    const expectedKeys = new Set(listExpectedKeys(language));

    expect(findKeys(language, (_, key) => !expectedKeys.has(key))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const differingKeys = findKeys(language, (text, key) => {
      const englishText = TEXTS.en[key.replace(/_many$/, '_other')] ?? text;
      return listPlaceholders(text) !== listPlaceholders(englishText);
    });

    expect(differingKeys).toEqual([]);
  });
});

test('French has no straight apostrophe and no breaking space beside punctuation', () => {
  expect(findKeys('fr', (text) => /'| [?!:;»]|« /.test(text))).toEqual([]);
});
