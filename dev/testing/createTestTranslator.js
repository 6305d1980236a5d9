import { createInstance } from 'i18next';

import exportTexts from '../../src/i18n/locales/en/export.json';
import importTexts from '../../src/i18n/locales/en/import.json';

export function createTestTranslator() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    showSupportNotice: false,
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { en: { translation: { import: importTexts, export: exportTexts } } },
  });
  return i18n.t;
}
