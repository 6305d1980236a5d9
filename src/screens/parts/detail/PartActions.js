import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AffiliateNotice } from '../../../components/retailer/AffiliateNotice';
import { ListingCard } from '../../../components/retailer/ListingCard';
import { getListing } from '../../../domain/buying/retailerUrls';
import { createPartPurchase } from '../../../domain/buying/shopping';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useRetailerVisit } from '../../../hooks/useRetailer';
import { ActionTile } from './ActionTile';
import { PublishTile } from './PublishTile';

export function PartActions({ part }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { openSearch, openListing } = useRetailerVisit();
  const purchase = createPartPurchase(part);
  const listing = getListing(part);
  return (
    <View style={styles.actions}>
      <View style={styles.tiles}>
        {part.datasheetUrl && (
          <ActionTile
            icon="document-outline"
            label={t('parts.fields.datasheet')}
            onPress={() => openUrl.mutate(part.datasheetUrl)}
          />
        )}
        <ActionTile
          icon="cart-outline"
          label={t('retailer.find')}
          onPress={() => openSearch(purchase)}
        />
        <PublishTile part={part} />
      </View>
      {listing && (
        <ListingCard hasChevron listing={listing} onPress={() => openListing(purchase, listing)} />
      )}
      <AffiliateNotice style={styles.notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
  notice: { textAlign: 'center' },
  tiles: { flexDirection: 'row', gap: 8 },
});
