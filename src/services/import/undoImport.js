import { deleteContainers, findContainerInUse, getUndoData } from '../../database/importRepository';
import { deleteCreatedParts } from '../../database/inventory/partDeletionRepository';
import { getParts, updateParts } from '../../database/inventory/partRepository';
import { undoOperation } from '../../database/stock/stockOperations';
import { DomainError } from '../../domain/DomainError';
import { getPartTitle } from '../../domain/inventory/part';

function createConflictError(name) {
  return new DomainError('import.undoConflict', `"${name}" changed after the import`, { name });
}

async function revertFills(transaction, fills) {
  const fillsByPartId = new Map(fills.map((fill) => [fill.partId, fill]));
  const parts = await getParts(transaction, [...fillsByPartId.keys()]);
  const revertedParts = parts.map((part) => {
    const { filledFields, previousFields } = fillsByPartId.get(part.id);
    const revertedPart = { ...part, ...previousFields };
    const isEdited = Object.entries(filledFields).some(([field, value]) => part[field] !== value);
    if (isEdited || !getPartTitle(revertedPart)) throw createConflictError(getPartTitle(part));
    return revertedPart;
  });
  await updateParts(transaction, revertedParts);
}

/**
 * Takes back an import's stock, and removes what it created and filled in. Refuses whole if a
 * later change stands in the way.
 */
export function undoImport(database, operationId) {
  return database.transaction(async (transaction) => {
    await undoOperation(transaction, operationId);
    const undoData = await getUndoData(transaction, operationId);

    await deleteCreatedParts(transaction, undoData.partIds, 'import.undoConflict');
    await revertFills(transaction, undoData.fills);

    const usedContainer = await findContainerInUse(transaction, undoData);
    if (usedContainer) throw createConflictError(usedContainer.name);
    await deleteContainers(transaction, undoData);
  });
}
