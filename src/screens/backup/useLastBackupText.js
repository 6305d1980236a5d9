import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../stores/preferencesStore';

export function useLastBackupText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastBackupAt = usePreferences((preferences) => preferences.lastBackupAt);
  if (lastBackupAt === null) return t('backup.noBackup');
  return t('backup.lastBackup', { date: formatDate(lastBackupAt) });
}
