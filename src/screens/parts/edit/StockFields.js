import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { InlineSelect } from '../../../components/fields/SelectField';
import { Stepper } from '../../../components/fields/Stepper';
import { RowCard } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { BinPickerSheet } from '../../../components/sheets/BinPickerSheet';
import { Text } from '../../../components/Text';

/** `rows` are `{ bin, quantity }`, one per bin. */
export function StockFields({ rows, onChange }) {
  const { t } = useTranslation();
  // The row whose bin is being picked; one past the last row adds a row.
  const [pickerIndex, setPickerIndex] = useState(null);

  function changeRow(index, changes) {
    const nextRows = [...rows];
    nextRows[index] = { quantity: 0, ...rows[index], ...changes };
    onChange(nextRows);
  }

  return (
    <Section
      title={t('parts.edit.stock')}
      action={{ label: t('parts.edit.addBin'), onPress: () => setPickerIndex(rows.length) }}
    >
      <RowCard>
        {rows.length === 0 && (
          <Text color="caption" style={styles.empty}>
            {t('parts.edit.noStock')}
          </Text>
        )}
        {rows.map(({ bin, quantity }, index) => (
          <View key={bin.id} style={styles.row}>
            <InlineSelect
              label={t('parts.fields.bin')}
              value={bin.name}
              onPress={() => setPickerIndex(index)}
              style={styles.bin}
            />
            <Stepper
              label={t('parts.detail.quantityIn', { bin: bin.name })}
              value={quantity}
              onChange={(nextQuantity) => changeRow(index, { quantity: nextQuantity })}
            />
            <IconButton
              icon="close"
              shape="plain"
              label={t('parts.edit.removeBin', { bin: bin.name })}
              onPress={() => onChange(rows.filter((_, rowIndex) => rowIndex !== index))}
            />
          </View>
        ))}
      </RowCard>
      {pickerIndex !== null && (
        <BinPickerSheet
          selectedId={rows[pickerIndex]?.bin.id}
          excludedIds={rows.filter((_, index) => index !== pickerIndex).map(({ bin }) => bin.id)}
          onSelect={(bin) => changeRow(pickerIndex, { bin })}
          onClose={() => setPickerIndex(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: 16 },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12, paddingVertical: 10 },
  bin: { flex: 1, marginRight: 8 },
});
