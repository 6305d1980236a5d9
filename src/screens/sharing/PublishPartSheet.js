import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PartSubtitle } from '../../components/parts/PartSubtitle';
import { PartThumbnail } from '../../components/parts/PartThumbnail';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { getPartTitle } from '../../domain/inventory/part';
import { joinDetails } from '../../domain/text';
import { usePublishPart } from '../../hooks/useSharing';
import { showSnackbar } from '../../stores/snackbarStore';
import { PublishSheet } from './PublishSheet';

export function PublishPartSheet({ part, onClose }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const publishPart = usePublishPart({
    onSuccess() {
      haptics.playSuccess();
      showSnackbar(t('sharing.part.published'));
    },
  });
  const origin = joinDetails([part.brand, part.categoryName]);

  return (
    <PublishSheet
      title={t('sharing.part.title')}
      message={t('sharing.part.message')}
      confirmLabel={t(publishPart.isError ? 'common.retry' : 'sharing.part.confirm')}
      isLoading={publishPart.isPending}
      onConfirm={() => publishPart.mutate(part, { onSuccess: onClose })}
      onClose={onClose}
    >
      <View style={styles.row}>
        <PartThumbnail part={part} size={64} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{getPartTitle(part)}</Text>
          <PartSubtitle part={part} />
          {origin !== '' && <Text variant="caption">{origin}</Text>}
        </View>
      </View>
      {part.datasheetUrl && (
        <Text variant="caption" numberOfLines={3}>
          {t('sharing.part.datasheet', { url: part.datasheetUrl })}
        </Text>
      )}
    </PublishSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
});
