import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/layout/ListRow';
import { PartThumbnail } from '../../components/parts/PartThumbnail';
import { FindAtRetailerButton } from '../../components/retailer/FindAtRetailerButton';
import { Text } from '../../components/Text';
import { getPartTitle } from '../../domain/part';
import { ROUTES } from '../../navigation/routes';
import { showRestockSheet } from '../../stores/restockStore';

/** `item` is a ShoppingItem. */
export const ShoppingRow = memo(function ShoppingRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { part, partId, partNumber, description, quantity, projectCount, projectTitle } = item;
  const name = getPartTitle(item);

  return (
    <View style={styles.row}>
      <ListRow
        leading={<PartThumbnail part={part} size={42} />}
        title={t('shopping.item', { quantity, name })}
        onPress={part ? () => navigation.navigate(ROUTES.partDetail, { partId }) : undefined}
      >
        {partNumber !== '' && description !== '' && (
          <Text variant="secondary" numberOfLines={1}>
            {description}
          </Text>
        )}
        {part && <Text variant="caption">{describeStock(t, item)}</Text>}
        {projectCount > 0 && (
          <Text variant="caption" numberOfLines={1}>
            {t('shopping.neededBy', { count: projectCount, title: projectTitle })}
          </Text>
        )}
      </ListRow>
      <View style={styles.actions}>
        <FindAtRetailerButton purchase={item} style={styles.action} />
        <Button
          variant="outline"
          label={t('retailer.restock.action')}
          aria-label={t('retailer.restock.actionForPart', { part: name })}
          onPress={() => showRestockSheet(item)}
          style={styles.action}
        />
      </View>
    </View>
  );
});

function describeStock(t, { part, requiredQty }) {
  const quantities = { onHand: part.totalQuantity, requiredQty, minimum: part.minimumQuantity };
  if (requiredQty === 0) return t('shopping.reasons.minimum', quantities);
  return t(`shopping.reasons.${part.minimumQuantity ? 'both' : 'projects'}`, quantities);
}

const styles = StyleSheet.create({
  row: { paddingBottom: 7 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -6 },
  action: { flexGrow: 1 },
});
