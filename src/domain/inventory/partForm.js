function createFieldValues(part) {
  return {
    brand: part.brand ?? '',
    partNumber: part.partNumber ?? '',
    description: part.description ?? '',
    category: part.categoryName ? { id: part.categoryId ?? null, name: part.categoryName } : null,
    datasheetUrl: part.datasheetUrl ?? '',
    photoPath: part.photoPath ?? null,
    minimumQuantity: part.minimumQuantity ?? null,
    retailerProductId: part.retailerProductId ?? null,
    retailerUrl: part.retailerUrl ?? null,
    sourceCloudId: part.sourceCloudId ?? null,
  };
}

export function createFormValues(part) {
  const stock = part.stock.map(({ binId, binName, quantity }) => ({
    bin: { id: binId, name: binName },
    quantity,
  }));
  return { id: part.id, ...createFieldValues(part), stock };
}

/**
 * @param {object} [draft] Any part fields. `categoryName` without `categoryId` is found or created
 *   on save. `stock` is `{ bin, quantity }[]`, by default one empty row for the default bin.
 */
export function createNewFormValues(draft = {}, unsortedBinName) {
  const stock = draft.stock ?? [{ bin: { id: null, name: unsortedBinName }, quantity: 0 }];
  return { id: null, ...createFieldValues(draft), stock };
}

/**
 * Applies only what the user edited to the part as it is stored now, so that saving keeps what
 * changed while the form was open, such as an Undo. All three are results of `createFormValues`.
 */
export function applyFormEdits(storedValues, { initialValues, values }) {
  const isEdited = ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]);
  return {
    ...storedValues,
    ...Object.fromEntries(Object.entries(values).filter(isEdited)),
    stock: applyStockEdits(storedValues.stock, initialValues.stock, values.stock),
  };
}

function applyStockEdits(storedRows, initialRows, rows) {
  const findQuantity = (stock, bin) => stock.find((row) => row.bin.id === bin.id)?.quantity;
  const isEdited = ({ bin }) => findQuantity(rows, bin) !== findQuantity(initialRows, bin);
  return [...storedRows.filter((row) => !isEdited(row)), ...rows.filter(isEdited)];
}
