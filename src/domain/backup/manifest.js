import { z } from 'zod';

import { DomainError } from '../DomainError';
import { PHOTO_DIRECTORY } from '../photoPath';
import { selectBackupPreferences } from './preferences';
import { createDamagedError } from './zipFormat';

export const MANIFEST_PATH = 'manifest.json';
const FORMAT_NAME = 'tinkertray-backup';
const FORMAT_VERSION = 1;

const PHOTO_FILE_PATTERN = new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]+(\\.thumbnail)?\\.jpg$`);
const MAX_TIMESTAMP = 8.64e15;

const countSchema = z.int().min(0);
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const manifestSchema = z.object({
  createdAt: z.int().min(0).max(MAX_TIMESTAMP),
  ownerId: z.string().nullable(),
  tables: z.record(z.string(), z.object({ rowCount: countSchema, fileCount: countSchema })),
  photoFiles: z.array(z.string()),
  preferences: z.record(z.string(), z.unknown()).transform(selectBackupPreferences),
});

/** @param {number} fileNumber Starts at 1. */
export function getDataFilePath(tableName, fileNumber) {
  return `data/${tableName}/${fileNumber}.json`;
}

export function createUnsafePathError(path) {
  return new DomainError('backup.unsafePath', `path "${path}" leaves its directory`);
}

/** Restored paths are written, read and deleted, so each must name a file in the photo directory. */
export function assertPhotoFilePath(path) {
  if (!PHOTO_FILE_PATTERN.test(path)) throw createUnsafePathError(path);
}

export function parseOrThrowDamaged(schema, value, path) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createDamagedError(`${path} is invalid at ${issue.path.join('.')}: ${issue.message}`);
}

export function createManifest({
  createdAt,
  appVersion,
  ownerId,
  tables,
  photoFiles,
  preferences,
}) {
  return {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    appVersion,
    ownerId,
    preferences: selectBackupPreferences(preferences),
    tables,
    photoFiles,
  };
}

/** The version is checked before the rest, whose shape a newer version may have changed. */
export function parseManifest(value) {
  const header = headerSchema.safeParse(value);
  if (!header.success) {
    throw new DomainError('backup.foreign', `manifest format is not "${FORMAT_NAME}"`);
  }
  if (header.data.version > FORMAT_VERSION) {
    throw new DomainError(
      'backup.newer',
      `format version must be at most ${FORMAT_VERSION}, got ${header.data.version}`,
    );
  }
  const manifest = parseOrThrowDamaged(manifestSchema, value, MANIFEST_PATH);
  manifest.photoFiles.forEach(assertPhotoFilePath);
  return manifest;
}
