import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { ActionTile } from './ActionTile';

export function PartActions({ part }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.actions}>
      <View style={styles.tiles}>
        {part.datasheetUrl && (
          <ActionTile
            icon="document-outline"
            label={t('parts.detail.datasheet')}
            onPress={() => openUrl.mutate(part.datasheetUrl)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
  tiles: { flexDirection: 'row', gap: 8 },
});
