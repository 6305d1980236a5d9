import { useTranslation } from 'react-i18next';

import { Text } from '../Text';

/** Belongs beside every group of retailer links. */
export function AffiliateNotice({ style }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" style={style}>
      {t('retailer.affiliateNotice')}
    </Text>
  );
}
