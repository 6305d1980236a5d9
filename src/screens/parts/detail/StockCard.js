import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Badge } from '../../../components/feedback/Badge';
import { Stepper } from '../../../components/fields/Stepper';
import { RowCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Text } from '../../../components/Text';
import { sumBy } from '../../../domain/collections';
import { getStockLevel } from '../../../domain/inventory/part';
import { useFormatters } from '../../../hooks/useFormatters';
import { AddToBinSheet } from './AddToBinSheet';
import { MoveStockSheet } from './MoveStockSheet';
import { useStockSteppers } from './useStockSteppers';

export function StockCard({ part }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { entries, changeQuantity } = useStockSteppers(part);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const totalQuantity = sumBy(entries, (entry) => entry.quantity);
  const badge = getBadge(t, totalQuantity, part.minimumQuantity);

  return (
    <>
      <RowCard>
        <View style={styles.totalRow}>
          <View
            accessible
            role="summary"
            aria-label={t('stock.onHand', { count: totalQuantity })}
            style={styles.total}
          >
            <Text variant="tabTitle">{formatNumber(totalQuantity)}</Text>
            <Text color="onSurfaceVariant">{t('parts.detail.onHand')}</Text>
          </View>
          {badge && <Badge {...badge} />}
        </View>
        {entries.map((entry) => (
          <ListRow
            key={entry.binId}
            title={entry.binName}
            subtitle={entry.binNote}
            action={
              <View style={styles.stepper}>
                <Stepper
                  label={t('parts.detail.quantityIn', { bin: entry.binName })}
                  value={entry.quantity}
                  onChange={(quantity) => changeQuantity(entry, quantity)}
                />
              </View>
            }
          />
        ))}
        <ButtonRow>
          <Button
            variant="text"
            label={t('parts.detail.addToBin')}
            onPress={() => setOpenSheet('add')}
          />
          {totalQuantity > 0 && (
            <Button
              variant="text"
              label={t('parts.detail.moveStock')}
              onPress={() => setOpenSheet('move')}
            />
          )}
        </ButtonRow>
      </RowCard>
      {openSheet === 'add' && <AddToBinSheet part={part} onClose={closeSheet} />}
      {openSheet === 'move' && (
        <MoveStockSheet
          partId={part.id}
          entries={entries.filter((entry) => entry.quantity > 0)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function getBadge(t, totalQuantity, minimum) {
  const level = getStockLevel({ totalQuantity, minimumQuantity: minimum });
  if (level === 'out') {
    return {
      tone: 'error',
      label: minimum ? t('parts.detail.outWithMinimum', { minimum }) : t('stock.out'),
    };
  }
  if (level === 'low') return { tone: 'warning', label: t('parts.detail.low', { minimum }) };
  return minimum ? { label: t('parts.detail.minimum', { minimum }) } : null;
}

const styles = StyleSheet.create({
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 13,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stepper: { paddingVertical: 10 },
});
