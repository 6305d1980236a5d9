import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ButtonListRow } from '../../components/layout/ButtonListRow';
import { ROW_TILE_SIZE } from '../../components/layout/ListRow';
import { PartSubtitle } from '../../components/parts/PartSubtitle';
import { PartThumbnail } from '../../components/parts/PartThumbnail';
import { FindAtRetailerButton } from '../../components/retailer/FindAtRetailerButton';
import { Text } from '../../components/Text';
import { RADII } from '../../constants/theme';
import { getPartTitle } from '../../domain/inventory/part';
import { createStylesHook } from '../../hooks/useTheme';
import { showRestockSheet } from '../../stores/restockStore';

/** `item` is a ShoppingItem. Pressing the row adds it to stock, as the "+" on its picture says. */
export const ShoppingRow = memo(function ShoppingRow({ item }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { part, quantity } = item;

  const thumbnail = (
    <View>
      <PartThumbnail part={part} size={ROW_TILE_SIZE} />
      <View style={styles.addBadge}>
        <Icon name="add" size={14} color="onPrimary" />
      </View>
    </View>
  );

  return (
    <ButtonListRow
      leading={thumbnail}
      title={t('shopping.item', { quantity, name: getPartTitle(item) })}
      button={<FindAtRetailerButton purchase={item} />}
      accessibilityHint={t('retailer.restock.action')}
      onPress={() => showRestockSheet(item)}
    >
      <PartSubtitle part={item} numberOfLines={1} />
      <Text variant="caption" numberOfLines={2}>
        {describeReason(t, item)}
      </Text>
    </ButtonListRow>
  );
});

function describeReason(t, { part, requiredQty, projectCount, projectTitle }) {
  if (!part) return t('shopping.neededBy', { count: projectCount, title: projectTitle });
  const quantities = { onHand: part.totalQuantity, requiredQty, minimum: part.minimumQuantity };
  if (requiredQty === 0) return t('shopping.reasons.minimum', quantities);
  return t(`shopping.reasons.${part.minimumQuantity ? 'both' : 'projects'}`, quantities);
}

const useStyles = createStylesHook(({ colors }) => ({
  addBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
