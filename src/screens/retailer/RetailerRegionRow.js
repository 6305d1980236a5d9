import { useTranslation } from 'react-i18next';

import { getRetailerHost, RETAILER_REGIONS } from '../../domain/buying/retailerUrls';
import { useRetailerRegion } from '../../hooks/useRetailer';
import { setPreferences } from '../../stores/preferencesStore';
import { PreferenceRow } from '../settings/PreferenceRow';

export function RetailerRegionRow() {
  const { t } = useTranslation();
  const options = RETAILER_REGIONS.map((region) => ({
    value: region,
    label: getRetailerHost(region),
    // A dot would nest the translation key.
    description: t(`retailer.region.names.${region.replace('.', '_')}`),
  }));
  return (
    <PreferenceRow
      icon="cart-outline"
      title={t('retailer.region.title')}
      message={t('retailer.region.message')}
      options={options}
      value={useRetailerRegion()}
      onChange={(retailerRegion) => setPreferences({ retailerRegion })}
    />
  );
}
