import { z } from 'zod';
import { createValidationError } from './HttpError.js';

const MAX_LISTED_ERRORS = 20;

/** Returns the parsed input, or throws a 400 that names each invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  throw createValidationError(
    result.error.issues.slice(0, MAX_LISTED_ERRORS).map((issue) => ({
      field: issue.path.join('.') || 'body',
      message: issue.message,
    })),
  );
}

/** Trimmed text that PostgreSQL can store: it rejects NUL and unpaired surrogates. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'must not contain NUL or an unpaired surrogate',
    );
}

/**
 * An array whose length is checked before its items. Zod's own `max` runs after them, so a 2 MB
 * array of invalid items would build a million issues and block the event loop.
 */
export function createArraySchema(itemSchema, maxLength) {
  const truncate = (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value);
  return z.preprocess(truncate, z.array(itemSchema).max(maxLength));
}
