import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Goes above a button that is disabled while the phone is offline, and then says why. */
export function OfflineNote() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View style={styles.note}>
      <Icon name="cloud-offline-outline" size={15} color="caption" />
      <Text variant="caption">{t('library.needsConnection')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -4 },
});
