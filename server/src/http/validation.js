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
