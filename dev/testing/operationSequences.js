import fc from 'fast-check';

import { deleteBin } from '../../src/database/inventory/binRepository';
import { deleteCategory } from '../../src/database/inventory/categoryRepository';
import { getPart, savePart } from '../../src/database/inventory/partRepository';
import {
  getProjectToBuild,
  recordBuild,
  undoBuild,
} from '../../src/database/projects/buildRepository';
import { saveProject } from '../../src/database/projects/projectRepository';
import {
  adjustStock,
  movePartsToBin,
  moveStock,
  undoOperation,
} from '../../src/database/stock/stockOperations';
import { DomainError } from '../../src/domain/DomainError';
import { planBuild } from '../../src/domain/projects/build';
import { undoImport } from '../../src/services/import/undoImport';
import { deleteParts, mergeParts } from '../../src/services/parts';
import { deleteProject } from '../../src/services/projects';
import { addBag, undoBag } from '../../src/services/scanning';
import { importCsv } from './importCsv';
import { createPart, DEFAULT_BIN, getBinId } from './inventory';
import { createPhoto } from './photos';

// Few names and mostly small quantities, so that operations meet on the same records.
const binName = fc.constantFrom('A1', 'A10', 'Ära "2"');
const partNumber = fc.constantFrom('R-100', 'NE555P', '0603', '4k7');
const quantity = fc.oneof(
  { arbitrary: fc.nat(20), weight: 9 },
  { arbitrary: fc.constant(999_990), weight: 1 },
);
const freeText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.constantFrom('100 nF µ', '{"a":1}', "it's \\ \n"),
);

/** An operation uses the values that it needs. An index picks one of the existing records. */
const operationValues = {
  index: fc.nat(20),
  otherIndex: fc.nat(20),
  binName,
  otherBinName: binName,
  partNumber,
  quantity,
  text: freeText,
  option: fc.boolean(),
  photo: fc.uint8Array({ minLength: 1, maxLength: 50 }),
};

async function pickId({ database }, table, index) {
  const rows = await database.getAll(`SELECT id FROM ${table} ORDER BY rowid`);
  if (rows.length === 0) throw new DomainError('test.noRecord', `${table} has no rows`);
  return rows[index % rows.length].id;
}

/** Each takes `(services, values)`, and returns a function that undoes it if the app offers one. */
const OPERATIONS = {
  async createPart(services, { partNumber, text, binName, quantity, option, photo }) {
    await createPart(services.database, {
      partNumber,
      description: text,
      category: option ? 'Résistances' : undefined,
      minimumQuantity: option ? null : quantity,
      photoPath: option ? null : await createPhoto(services, photo),
      stock: { [binName]: quantity },
    });
  },
  async editPart(services, { index, text, binName, quantity }) {
    const { database } = services;
    const part = await getPart(database, await pickId(services, 'part', index));
    const stock = [{ binId: await getBinId(database, binName), quantity }];
    await savePart(database, { ...part, brand: text, stock });
  },
  async adjustStock(services, { index, binName, quantity, option }) {
    const { operationId } = await adjustStock(services.database, {
      partId: await pickId(services, 'part', index),
      binId: await getBinId(services.database, binName),
      delta: option ? quantity : -quantity,
    });
    return () => undoOperation(services.database, operationId);
  },
  async moveStock(services, { index, binName, otherBinName, quantity, option }) {
    const { database } = services;
    const partId = await pickId(services, 'part', index);
    const sourceBinId = await getBinId(database, binName);
    const targetBinId = await getBinId(database, otherBinName);
    const operationId = option
      ? await moveStock(database, { partId, sourceBinId, targetBinId, quantity })
      : await movePartsToBin(database, { partIds: [partId], targetBinId });
    return () => undoOperation(database, operationId);
  },
  async scanBag(services, { index, partNumber, quantity, option }) {
    const result = await addBag(services.database, {
      label: { brand: '', partNumber },
      partId: option ? await pickId(services, 'part', index) : null,
      bin: DEFAULT_BIN,
      quantity,
    });
    return () => undoBag(services.database, result);
  },
  async importCsv(services, { partNumber, quantity, index }) {
    const csv = `MPN,Category,Bin,Qty\n${partNumber},ICs,A1,${quantity}\nC-${index},,,${index}`;
    const { operationId } = await importCsv(services, csv);
    return () => undoImport(services.database, operationId);
  },
  async createProject(services, { index, text, quantity, option, photo }) {
    const partId = await pickId(services, 'part', index);
    await saveProject(services.database, {
      title: `Synth ${text}`,
      description: text,
      photoPaths: [await createPhoto(services, photo)],
      steps: [{ text, photoPath: option ? await createPhoto(services, photo) : null }],
      lines: [
        { partId, requiredQty: quantity + 1 },
        { description: 'Speaker', requiredQty: 1 },
      ],
    });
  },
  async buildProject(services, { index }) {
    const { database } = services;
    const projectId = await pickId(services, 'project', index);
    const { picks } = planBuild((await getProjectToBuild(database, projectId)).lines, 1);
    const operationId = await recordBuild(database, { projectId, buildCount: 1, picks });
    return () => undoBuild(database, operationId);
  },
  async mergeParts(services, { index, otherIndex }) {
    const sourcePartId = await pickId(services, 'part', index);
    const targetPartId = await pickId(services, 'part', otherIndex);
    if (sourcePartId !== targetPartId) await mergeParts(services, { sourcePartId, targetPartId });
  },
  async deleteBin(services, { index, otherIndex }) {
    const binId = await pickId(services, 'bin', index);
    const otherBinId = await pickId(services, 'bin', otherIndex);
    const targetBinId = otherBinId === binId ? null : otherBinId;
    await deleteBin(services.database, { binId, targetBinId });
  },
  async deletePart(services, { index }) {
    await deleteParts(services, [await pickId(services, 'part', index)]);
  },
  async deleteCategory(services, { index }) {
    await deleteCategory(services.database, await pickId(services, 'category', index));
  },
  async deleteProject(services, { index }) {
    await deleteProject(services, await pickId(services, 'project', index));
  },
};

const operationName = fc.constantFrom(...Object.keys(OPERATIONS), 'createPart', 'undo', 'undo');

export const operationSequence = fc.array(fc.record({ name: operationName, ...operationValues }), {
  maxLength: 60,
  size: 'max',
});

/** Applies a value of `operationSequence`, skipping what the app refuses. */
export async function applyOperations(services, operations, afterOperation = async () => {}) {
  const undoFunctions = [];
  for (const { name, ...values } of operations) {
    try {
      if (name === 'undo') {
        await undoFunctions.at(-1 - (values.index % 3))?.();
      } else {
        const undo = await OPERATIONS[name](services, values);
        if (undo) undoFunctions.push(undo);
      }
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
    await afterOperation();
  }
}
