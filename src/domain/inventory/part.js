import { z } from 'zod';

import { httpUrlSchema, optionalStringSchema, partTextSchema, quantitySchema } from '../validation';

export const PART_SORT_FIELDS = ['partNumber', 'brand', 'category', 'description', 'quantity'];

const optionalUrlSchema = httpUrlSchema.nullish().transform((url) => url || null);

/** The fields of a part that the user controls. Omitted fields become blank. */
export const partSchema = z
  .object({
    brand: partTextSchema,
    partNumber: partTextSchema,
    description: partTextSchema,
    categoryId: optionalStringSchema,
    datasheetUrl: optionalUrlSchema,
    photoPath: optionalStringSchema,
    minimumQuantity: quantitySchema.nullable().default(null),
    retailerProductId: optionalStringSchema,
    retailerUrl: optionalUrlSchema,
    sourceCloudId: optionalStringSchema,
  })
  .refine((part) => part.partNumber !== '' || part.description !== '', {
    message: 'partIdentityRequired',
    path: ['description'],
  });

const PART_FIELDS = Object.keys(partSchema.shape);

export function getPartTitle(part) {
  return part.partNumber || part.description;
}

/** The description, unless it already serves as the title. */
export function getPartSubtitle(part) {
  return part.partNumber ? part.description : '';
}

/** The title after the brand, for a place that shows one line only. */
export function getPartName(part) {
  return [part.brand, getPartTitle(part)].filter(Boolean).join(' ');
}

/** @returns {'out' | 'low' | 'ok'} */
export function getStockLevel({ totalQuantity, minimumQuantity }) {
  if (totalQuantity === 0) return 'out';
  return totalQuantity < (minimumQuantity ?? 0) ? 'low' : 'ok';
}

/** The fields of `source` that `part` leaves blank. */
export function getFieldsToFill(part, source) {
  const isBlank = (value) => value === null || value === undefined || value === '';
  const fields = PART_FIELDS.filter((field) => isBlank(part[field]) && !isBlank(source[field]));
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** The start of a similar part: everything but its stock and where the original came from. */
export function createDuplicateDraft(part) {
  const { id, stock, retailerProductId, retailerUrl, sourceCloudId, ...draft } = part;
  return draft;
}
