import { useTranslation } from 'react-i18next';

import { getStockLevel } from '../../domain/inventory/part';
import { Badge } from '../feedback/Badge';

/** Low or Out, and nothing for a part with enough on hand. */
export function StockBadge({ part }) {
  const { t } = useTranslation();
  const level = getStockLevel(part);
  if (level === 'ok') return null;
  return <Badge label={t(`stock.${level}`)} tone={level === 'out' ? 'error' : 'warning'} />;
}
