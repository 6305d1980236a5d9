import { DomainError } from '../domain/DomainError';
import { createValidationError } from '../domain/validation';

const DISK_FULL_PATTERN = /disk is full|no space left|not enough space|ENOSPC|SQLITE_FULL/i;

/** What the user reads about an error. Technical text is never shown. */
export function getErrorMessage(t, error) {
  if (error instanceof DomainError) return t(error.code.replace('.', '.errors.'), error.details);
  return t(`common.errors.${DISK_FULL_PATTERN.test(error?.message) ? 'diskFull' : 'unexpected'}`);
}

/** The same for a react-hook-form field error, whose message comes from a zod schema. */
export function getFieldErrorMessage(t, fieldError) {
  return fieldError && getErrorMessage(t, createValidationError(fieldError.message));
}
