import { joinDetails } from '../../domain/text';
import { formatBinNames } from '../parts/binTexts';

/** "Have 8, need 10 · in B2". */
export function describeLineStock(t, { onHandQuantity, requiredQty, binName, binCount }) {
  const quantities = t('projects.line.haveNeed', { have: onHandQuantity, need: requiredQty });
  if (!binName) return quantities;
  return joinDetails([
    quantities,
    t('projects.line.inBin', { bin: formatBinNames({ binName, binCount }) }),
  ]);
}
