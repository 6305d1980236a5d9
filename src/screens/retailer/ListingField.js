import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { ListingCard } from '../../components/retailer/ListingCard';
import { getListing } from '../../domain/buying/retailerUrls';

/** The retailer reference in the part form. It can be removed, not typed. */
export function ListingField({ form }) {
  const { t } = useTranslation();
  const retailerUrl = useWatch({ control: form.control, name: 'retailerUrl' });
  const listing = getListing({ retailerUrl });
  if (!listing) return null;

  function removeListing() {
    form.setValue('retailerUrl', null, { shouldDirty: true });
    form.setValue('retailerProductId', null, { shouldDirty: true });
  }

  return (
    <ListingCard
      listing={listing}
      action={
        <IconButton
          shape="plain"
          icon="close"
          label={t('retailer.listing.remove')}
          onPress={removeListing}
        />
      }
    />
  );
}
