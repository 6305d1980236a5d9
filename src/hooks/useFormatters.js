import { useTranslation } from 'react-i18next';

import { getFormatters } from '../i18n/formatters';

/** `formatNumber`, `formatDelta`, `formatDate`, `formatRelativeDate` and `formatTime`. */
export function useFormatters() {
  return getFormatters(useTranslation().i18n);
}
