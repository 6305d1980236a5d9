import { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_PART_TEXT_LENGTH,
  MAX_QUANTITY,
  MAX_URL_LENGTH,
} from '../constants/limits';
import { DomainError } from './DomainError';

// Each message is the name of a translation under `validation.errors`.

/** Trimmed text. NUL is dropped because SQLite and PostgreSQL cannot search or store it. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .max(maxLength, `tooLong:${maxLength}`);
}

export const optionalStringSchema = z.string().nullable().default(null);

export const partTextSchema = createTextSchema(MAX_PART_TEXT_LENGTH).default('');

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'nameRequired');

const QUANTITY_RANGE_MESSAGE = `quantityRange:${MAX_QUANTITY}`;

export const quantitySchema = z
  .int(QUANTITY_RANGE_MESSAGE)
  .min(0, QUANTITY_RANGE_MESSAGE)
  .max(MAX_QUANTITY, QUANTITY_RANGE_MESSAGE);

export const httpUrlSchema = createTextSchema(MAX_URL_LENGTH).refine(
  (url) => url === '' || /^https?:\/\/[^\s/]/i.test(url),
  'urlScheme',
);

/** Turns a schema message, `<name>` or `<name>:<limit>`, into the error that the user sees. */
export function createValidationError(message, field) {
  const [name, limit] = message.split(':');
  return new DomainError(`validation.${name}`, `field ${field} failed validation: ${message}`, {
    field,
    limit: Number(limit),
  });
}

/** Returns the parsed value, or throws a DomainError for its first problem. */
export function parseOrThrow(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createValidationError(issue.message, issue.path.join('.'));
}
