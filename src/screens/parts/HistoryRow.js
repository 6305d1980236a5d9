import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

export function HistoryRow({ entry: { reason, label, binName, delta, createdAt }, style }) {
  const { t } = useTranslation();
  const { formatDelta, formatRelativeDate } = useFormatters();
  const direction = delta > 0 ? 'increase' : 'decrease';
  return (
    <View accessible style={[styles.row, style]}>
      <Text variant="label" style={styles.delta}>
        {formatDelta(delta)}
      </Text>
      <Text variant="secondary" style={styles.reason}>
        {t(`stock.history.${reason}.${direction}`, { bin: binName, label })}
      </Text>
      <Text variant="caption">{formatRelativeDate(createdAt)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 10, paddingVertical: 2 },
  delta: { minWidth: 44, fontSize: 14 },
  reason: { flex: 1 },
});
