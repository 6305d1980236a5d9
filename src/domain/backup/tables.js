import { z } from 'zod';

// What a backup holds of each table. A field is the camelCase name of its column. The schemas check
// types only and leave the rules to the database's constraints, so that a backup of anything that
// the database once accepted can be restored. See docs/backup-format.md before changing them.

const text = z.string();
const optionalText = text.nullable();
const integer = z.int();
const optionalInteger = integer.nullable();
const flag = z.literal([0, 1]);
const timestamps = { createdAt: integer, updatedAt: integer };

/** `rowsPerFile` keeps the work on one file within a time slice on a slow phone. */
function defineTable(name, fields, { rowsPerFile = 500 } = {}) {
  return { name, fields: Object.keys(fields), rowsSchema: z.array(z.object(fields)), rowsPerFile };
}

/** A table comes after the tables that it refers to. */
export const BACKUP_TABLES = [
  defineTable(
    'category',
    { id: text, name: text, icon: text, color: text, ...timestamps },
    { rowsPerFile: 200 },
  ),
  defineTable(
    'bin',
    { id: text, name: text, note: optionalText, isUnsorted: flag, ...timestamps },
    { rowsPerFile: 200 },
  ),
  defineTable(
    'part',
    {
      id: text,
      brand: text,
      partNumber: text,
      description: text,
      categoryId: optionalText,
      minimumQuantity: optionalInteger,
      datasheetUrl: optionalText,
      photoPath: optionalText,
      retailerProductId: optionalText,
      retailerUrl: optionalText,
      sourceCloudId: optionalText,
      ...timestamps,
    },
    { rowsPerFile: 100 },
  ),
  defineTable('stock_entry', {
    id: text,
    partId: text,
    binId: text,
    quantity: integer,
    ...timestamps,
  }),
  defineTable('operation', {
    id: text,
    reason: text,
    label: optionalText,
    movementCount: integer,
    undoneAt: optionalInteger,
    createdAt: integer,
  }),
  defineTable('stock_movement', {
    id: integer,
    operationId: text,
    partId: text,
    binId: text,
    binName: text,
    delta: integer,
    isNewEntry: flag,
    createdAt: integer,
  }),
  defineTable(
    'import_record',
    { operationId: text, contentHash: text, undoData: text, createdAt: integer },
    { rowsPerFile: 1 },
  ),
  defineTable(
    'project',
    {
      id: text,
      title: text,
      description: text,
      isOnShoppingList: flag,
      shareState: text,
      cloudId: optionalText,
      cloudOwnerId: optionalText,
      sharedAt: optionalInteger,
      sharedContentHash: optionalText,
      sourceCloudId: optionalText,
      ...timestamps,
    },
    { rowsPerFile: 25 },
  ),
  defineTable('project_photo', { projectId: text, position: integer, photoPath: text }),
  defineTable(
    'step',
    { id: text, projectId: text, position: integer, text, photoPath: optionalText, ...timestamps },
    { rowsPerFile: 100 },
  ),
  defineTable('project_line', {
    id: text,
    projectId: text,
    position: integer,
    partId: optionalText,
    brand: text,
    partNumber: text,
    freeText: text,
    requiredQty: integer,
    ...timestamps,
  }),
  defineTable('project_build', {
    operationId: text,
    projectId: text,
    buildCount: integer,
    wasOnShoppingList: flag,
    createdAt: integer,
  }),
];
