import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createDescriptionReader } from '../../../domain/csv/cells';
import { useScaledWindowSize } from '../../../hooks/useScaledWindowSize';
import { formatSample, getColumnName } from './columnTexts';

/** In points at the normal font size. Narrower, the field's name stands above its columns. */
const MIN_SIDE_BY_SIDE_WIDTH = 350;

export function MappingRow({ field, table, columnIndexes, onPress }) {
  const { t } = useTranslation();
  const { width } = useScaledWindowSize();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH;
  const isMapped = columnIndexes.length > 0;
  const label = t(`parts.fields.${field}`);
  const value = isMapped
    ? columnIndexes.map((index) => getColumnName(t, table, index)).join(' + ')
    : t('import.mapping.unmapped');
  const getValue =
    field === 'description'
      ? createDescriptionReader(table.headers, columnIndexes)
      : (cells) => cells[columnIndexes[0]];

  return (
    <Touchable
      aria-label={t('common.selectLabel', { label, value })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.texts, isSideBySide && styles.sideBySide]}>
        <Text variant={isSideBySide ? 'label' : 'section'} style={isSideBySide && styles.label}>
          {label}
        </Text>
        <View style={isSideBySide && styles.columns}>
          <Text variant="secondary" color={isMapped ? 'onSurface' : 'caption'} numberOfLines={2}>
            {value}
          </Text>
          {isMapped && (
            <Text variant="caption" numberOfLines={1}>
              {formatSample(t, table, getValue)}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 9 },
  texts: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { width: '34%' },
  columns: { flex: 1 },
});
