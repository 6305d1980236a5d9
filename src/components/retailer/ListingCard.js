import { useTranslation } from 'react-i18next';

import { getRetailerHost } from '../../domain/buying/retailerUrls';
import { RowCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

/** A part's stored listing, from `getListing`. Other props go to its ListRow. */
export function ListingCard({ listing: { store, productId }, ...props }) {
  const { t } = useTranslation();
  return (
    <RowCard>
      <ListRow
        icon="link-outline"
        title={t('retailer.listing.label')}
        subtitle={t('retailer.listing.reference', { host: getRetailerHost(store), productId })}
        {...props}
      />
    </RowCard>
  );
}
