import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/feedback/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getPartName, getPartSubtitle } from '../../domain/inventory/part';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';

const STATUS_APPEARANCES = {
  new: { icon: 'checkmark-circle-outline', color: 'success' },
  existing: { icon: 'add-circle-outline', color: 'link' },
  repeated: { icon: 'add-circle-outline', color: 'link' },
  linked: { icon: 'link-outline', color: 'success' },
  unlinked: { icon: 'ellipse-outline', color: 'onSurfaceVariant' },
  skipped: { icon: 'close-circle-outline', color: 'error' },
};
const PARTS_LIST_STATUSES = { new: 'unlinked', existing: 'linked' };

/** A row of the file with what the import does with it. */
export function PlannedRow({ row, defaultBin, isPartsList = false }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { part, problem, target, possibleMatch } = row;
  const status = (isPartsList && PARTS_LIST_STATUSES[row.status]) || row.status;
  const { icon, color } = STATUS_APPEARANCES[status];
  const details = part ? joinDetails([getPartSubtitle(part), part.brand, part.categoryName]) : '';
  const binNames = isPartsList
    ? []
    : (row.stock ?? []).map((entry) => entry.binName || defaultBin.name);

  return (
    <View accessible style={styles.row}>
      <View style={styles.main}>
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {row.label}
          </Text>
          {details !== '' && (
            <Text variant="secondary" numberOfLines={1}>
              {details}
            </Text>
          )}
        </View>
        {part && (
          <View style={styles.stock}>
            <Text variant="header">{formatNumber(row.quantity)}</Text>
            {binNames.length > 0 && <Badge icon="file-tray-outline" label={binNames.join(', ')} />}
          </View>
        )}
      </View>
      <View style={styles.status}>
        <Text variant="caption" style={styles.rowNumber}>
          {t('import.row', { rowNumber: row.rowNumber })}
        </Text>
        <Icon name={icon} size={14} color={color} style={styles.statusIcon} />
        <Text variant="caption" color={color} numberOfLines={4} style={styles.statusText}>
          {t(`import.preview.status.${status}`, {
            part: target && getPartName(target),
            rowNumber: row.firstRowNumber,
            reason: problem && t(`import.rowProblems.${problem.name}`, problem.details),
          })}
        </Text>
      </View>
      {row.status === 'new' && possibleMatch && (
        <Text variant="caption" color="link">
          {t('import.preview.possibleMatch', { part: getPartName(possibleMatch) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  main: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', gap: 5, paddingTop: 2 },
  rowNumber: { paddingRight: 3 },
  statusIcon: { paddingTop: 1 },
  statusText: { flex: 1 },
  stock: { maxWidth: '36%', alignItems: 'flex-end', gap: 1 },
});
