import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/layout/IconTile';
import { Text } from '../../components/Text';

/** The large line at the top of the screen: the state of the last backup, or the picked file. */
export function BackupSummary({ icon, title, message }) {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} size={64} color="link" background="primaryContainer" />
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 6 },
  texts: { flex: 1, gap: 2 },
});
