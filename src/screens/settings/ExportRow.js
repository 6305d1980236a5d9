import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../components/layout/ListRow';
import { useExportParts } from '../../hooks/useExport';
import { useTheme } from '../../hooks/useTheme';

export function ExportRow({ partCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const exportParts = useExportParts();
  return (
    <ListRow
      icon="grid-outline"
      title={t('settings.export.title')}
      subtitle={partCount !== undefined && t('settings.export.subtitle', { count: partCount })}
      hasChevron={!exportParts.isPending}
      trailing={exportParts.isPending && <ActivityIndicator aria-hidden color={colors.link} />}
      disabled={exportParts.isPending}
      onPress={() => exportParts.mutate({})}
    />
  );
}
