/** "Have 8, need 10 · in B2", with "+1" for each further bin that holds the part. */
export function describeLineStock(t, { onHandQuantity, requiredQty, binName, binCount }) {
  const quantities = t('projects.line.haveNeed', { have: onHandQuantity, need: requiredQty });
  if (!binName) return quantities;
  const bin = binCount > 1 ? `${binName} +${binCount - 1}` : binName;
  return `${quantities} · ${t('projects.line.inBin', { bin })}`;
}
