import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPartSubtitle, getPartTitle, getStockLevel } from '../../domain/inventory/part';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { CheckMark } from '../controls/CheckMark';
import { Touchable } from '../controls/Touchable';
import { Badge } from '../feedback/Badge';
import { Text } from '../Text';
import { formatBinNames } from './binTexts';
import { PartSubtitle } from './PartSubtitle';
import { PartThumbnail } from './PartThumbnail';
import { StockBadge } from './StockBadge';

/** An item of `listParts`. It is a checkbox while `isSelected` is a boolean. */
export const PartRow = memo(function PartRow({ part, isSelected, onPress, onLongPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isSelecting = isSelected !== undefined;
  const title = getPartTitle(part);
  const subtitle = getPartSubtitle(part);
  const origin = joinDetails([part.brand, part.categoryName]);
  const bins =
    part.binQuantity === null
      ? formatBinNames(part)
      : t('stock.inThisBin', { quantity: part.binQuantity });
  const onHand = t('stock.onHand', { count: part.totalQuantity });
  const lowStock = getStockLevel(part) === 'low' && t('stock.low');

  return (
    <Touchable
      {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
      aria-label={[title, subtitle, origin, onHand, lowStock, bins].filter(Boolean).join(', ')}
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
        <PartSubtitle part={part} numberOfLines={1} />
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

const styles = StyleSheet.create({
  row: { minHeight: 76, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  texts: { flex: 1 },
  stock: { alignItems: 'flex-end', gap: 3 },
  total: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  bin: { maxWidth: 104 },
});
