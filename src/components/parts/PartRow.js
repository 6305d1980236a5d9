import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPartTitle, getStockLevel } from '../../domain/part';
import { useFormatters } from '../../hooks/useFormatters';
import { CheckMark } from '../controls/CheckMark';
import { Touchable } from '../controls/Touchable';
import { Badge } from '../feedback/Badge';
import { Text } from '../Text';
import { PartThumbnail } from './PartThumbnail';
import { StockBadge } from './StockBadge';

/** An item of `listParts`. It is a checkbox while `isSelected` is a boolean. */
export const PartRow = memo(function PartRow({ part, isSelected, onPress, onLongPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isSelecting = isSelected !== undefined;
  const title = getPartTitle(part);
  const description = part.partNumber ? part.description : '';
  const origin = [part.brand, part.categoryName].filter(Boolean).join(' · ');
  const bins = describeBins(t, part);
  const onHand = t('stock.onHand', { count: part.totalQuantity });
  const lowStock = getStockLevel(part) === 'low' && t('stock.low');

  return (
    <Touchable
      {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
      aria-label={[title, description, origin, onHand, lowStock, bins].filter(Boolean).join(', ')}
      onPress={() => onPress(part)}
      onLongPress={onLongPress && (() => onLongPress(part))}
      style={styles.row}
    >
      {isSelecting && <CheckMark isChecked={isSelected} />}
      <PartThumbnail part={part} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {description !== '' && (
          <Text variant="secondary" numberOfLines={1}>
            {description}
          </Text>
        )}
        {origin !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {origin}
          </Text>
        )}
      </View>
      <View style={styles.stock}>
        <View style={styles.total}>
          <StockBadge part={part} />
          <Text variant="header">{formatNumber(part.totalQuantity)}</Text>
        </View>
        {Boolean(bins) && <Badge icon="file-tray-outline" label={bins} style={styles.bin} />}
      </View>
    </Touchable>
  );
});

function describeBins(t, { binName, binCount, binQuantity }) {
  if (binQuantity !== null) return t('stock.inThisBin', { quantity: binQuantity });
  return binCount > 1 ? `${binName} +${binCount - 1}` : binName;
}

const styles = StyleSheet.create({
  row: { minHeight: 76, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  texts: { flex: 1 },
  stock: { alignItems: 'flex-end', gap: 3 },
  total: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  bin: { maxWidth: 104 },
});
