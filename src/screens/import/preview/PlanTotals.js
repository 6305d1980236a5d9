import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/layout/Card';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';

const SKIPPED_TOTAL = { name: 'skipped', statuses: ['skipped'], color: 'error' };
const INVENTORY_TOTALS = [
  { name: 'new', statuses: ['new'], color: 'success' },
  { name: 'matched', statuses: ['existing', 'repeated'], color: 'link' },
  SKIPPED_TOTAL,
];
const PARTS_LIST_TOTALS = [
  { name: 'linked', statuses: ['existing'], color: 'success' },
  { name: 'unlinked', statuses: ['new', 'repeated'], color: 'onSurface' },
  SKIPPED_TOTAL,
];

/** The number of rows of each status in the whole file. */
export function PlanTotals({ rows, isPartsList }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card style={styles.card}>
      {(isPartsList ? PARTS_LIST_TOTALS : INVENTORY_TOTALS).map(({ name, statuses, color }) => {
        const rowCount = rows.filter((row) => statuses.includes(row.status)).length;
        return (
          <View key={name} accessible style={styles.total}>
            <Text variant="title" color={rowCount > 0 ? color : 'caption'}>
              {formatNumber(rowCount)}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.label}>
              {t(`import.preview.totals.${name}`)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 6, paddingHorizontal: 8 },
  total: { flex: 1, alignItems: 'center' },
  label: { textAlign: 'center' },
});
