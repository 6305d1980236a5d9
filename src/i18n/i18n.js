// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getNumberFormat } from './formatters';
import { en } from './locales/en';

const FALLBACK_LANGUAGE = 'en';

// `require` defers evaluating a language's texts until that language is used.
const TRANSLATION_LOADERS = {
  en: () => en,
  de: () => require('./locales/de').de,
  fr: () => require('./locales/fr').fr,
};

/** Each in its own language, so that a user can find theirs whichever one is showing. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', fr: 'Français' };

export const LANGUAGES = Object.keys(TRANSLATION_LOADERS);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  showSupportNotice: false,
  // Native text is not HTML.
  interpolation: { escapeValue: false },
});

// i18next's own number format builds and keeps an Intl.NumberFormat for every value that it shows.
i18n.services.formatter.add('number', (number, language, { style }) =>
  getNumberFormat(language, style).format(number),
);

/** @param {string} languageTag A result of `resolveLanguageTag`, such as 'de-AT'. */
export function setLanguage(languageTag) {
  if (i18n.language === languageTag) return;
  const [language] = languageTag.split('-');
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', TRANSLATION_LOADERS[language]());
  }
  i18n.changeLanguage(languageTag);
}

/**
 * The language tag to show the app in. It carries the phone's region where the phone lists that
 * language, so that en-GB gets its own dates.
 *
 * @param {string} preference 'system' or one of `LANGUAGES`.
 * @param {{ languageCode: string, regionCode: string | null }[]} locales The phone's, best first.
 */
export function resolveLanguageTag(preference, locales) {
  const isChosen = LANGUAGES.includes(preference);
  const languages = isChosen ? [preference] : LANGUAGES;
  const locale = locales.find(({ languageCode }) => languages.includes(languageCode));
  if (!locale) return isChosen ? preference : FALLBACK_LANGUAGE;
  return [locale.languageCode, locale.regionCode].filter(Boolean).join('-');
}
