import { useTranslation } from 'react-i18next';

import { exportParts } from '../services/exportParts';
import { useTask } from './useLocalData';

/** Takes `{ partIds }`, or `{}` for all parts, and opens the share sheet with the workbook. */
export function useExportParts() {
  const { t } = useTranslation();
  return useTask((services, { partIds }) => exportParts(services, { partIds, t }));
}
