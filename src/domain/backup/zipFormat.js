import { DomainError } from '../DomainError';

/** The limits of a zip file without the Zip64 extension, which not every tool reads. */
export const MAX_ARCHIVE_SIZE = 0xfffffffe;
export const MAX_ENTRY_COUNT = 0xfffe;

/** Bytes. An entry is held in memory whole. */
export const MAX_ENTRY_SIZE = 32 * 1024 * 1024;

export const COMPRESSION = { stored: 0, deflate: 8 };

/** Small enough for a slow phone to compress or expand well within one time slice. */
const SLICE_SIZE = 16 * 1024;

/** Calls `processSlice(slice, isLast)` at least once, and awaits `yieldControl` after each call. */
export async function forEachSlice(bytes, yieldControl, processSlice) {
  let offset = 0;
  do {
    const end = offset + SLICE_SIZE;
    processSlice(bytes.subarray(offset, end), end >= bytes.length);
    await yieldControl();
    offset = end;
  } while (offset < bytes.length);
}

export function createDamagedError(message) {
  return new DomainError('backup.damaged', message);
}
