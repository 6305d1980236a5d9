import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/layout/ListRow';
import { PartThumbnail } from '../../components/parts/PartThumbnail';
import { FindAtRetailerButton } from '../../components/retailer/FindAtRetailerButton';
import { getPartTitle } from '../../domain/part';
import { ROUTES } from '../../navigation/routes';
import { showRestockSheet } from '../../stores/restockStore';

/** `item` is a ShoppingItem. */
export const ShoppingRow = memo(function ShoppingRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { part, partId, quantity } = item;
  const name = getPartTitle(item);

  return (
    <View style={styles.row}>
      <ListRow
        leading={<PartThumbnail part={part} size={42} />}
        title={t('shopping.item', { quantity, name })}
        subtitle={[describeStock(t, item), describeProjects(t, item)].filter(Boolean).join(' · ')}
        onPress={part ? () => navigation.navigate(ROUTES.partDetail, { partId }) : undefined}
      />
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
  if (!part) return null;
  const quantities = { onHand: part.totalQuantity, requiredQty, minimum: part.minimumQuantity };
  if (requiredQty === 0) return t('shopping.reasons.minimum', quantities);
  return t(`shopping.reasons.${part.minimumQuantity ? 'both' : 'projects'}`, quantities);
}

function describeProjects(t, { projectCount, projectTitle }) {
  return projectCount > 1 ? t('shopping.projectCount', { count: projectCount }) : projectTitle;
}

const styles = StyleSheet.create({
  row: { paddingBottom: 7 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -6 },
  action: { flexGrow: 1 },
});
