import { useTranslation } from 'react-i18next';

import { getFormatters } from '../i18n/formatters';

/** Number, date and time formatters for the current language; see src/i18n/formatters.js. */
export function useFormatters() {
  return getFormatters(useTranslation().i18n);
}
