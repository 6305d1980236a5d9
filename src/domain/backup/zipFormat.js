import CRC32 from 'crc-32';

import { DomainError } from '../DomainError';

// Records and field offsets are those of PKWARE's zip specification (APPNOTE), section 4.3.
export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
export const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
export const END_RECORD = { signature: 0x06054b50, size: 22 };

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

/** @returns {Promise<number>} Unsigned, as a zip file stores it. */
export async function calculateCrc(bytes, yieldControl) {
  let crc = 0;
  await forEachSlice(bytes, yieldControl, (slice) => {
    crc = CRC32.buf(slice, crc);
  });
  return crc >>> 0;
}

export function createDamagedError(message) {
  return new DomainError('backup.damaged', message);
}
