import { useTranslation } from 'react-i18next';

import { getPartTitle } from '../../domain/inventory/part';
import { useRetailerVisit } from '../../hooks/useRetailer';
import { Button } from '../controls/Button';

/** `purchase` is a Purchase; see domain/buying/shopping.js. Other props go to the Button. */
export function FindAtRetailerButton({ purchase, ...props }) {
  const { t } = useTranslation();
  const { openSearch } = useRetailerVisit();
  return (
    <Button
      variant="outline"
      label={t('retailer.find')}
      aria-label={t('retailer.findPart', { part: getPartTitle(purchase) })}
      onPress={() => openSearch(purchase)}
      {...props}
    />
  );
}
