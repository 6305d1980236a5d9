import { Inflate } from 'fflate';

import { DomainError } from '../DomainError';
import { readDataOffset, readRange } from './zipDirectory';
import {
  calculateCrc,
  COMPRESSION,
  createDamagedError,
  forEachSlice,
  MAX_ENTRY_SIZE,
} from './zipFormat';

/** Stops as soon as the output exceeds the declared size, so a small file cannot fill the memory. */
async function inflateEntry(compressedBytes, { path, size }, yieldControl) {
  const bytes = new Uint8Array(size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    if (length + chunk.length > size) throw new RangeError(`output exceeds ${size} bytes`);
    bytes.set(chunk, length);
    length += chunk.length;
  });
  await forEachSlice(compressedBytes, yieldControl, (slice, isLast) => {
    try {
      inflater.push(slice, isLast);
    } catch (error) {
      throw createDamagedError(`inflating ${path} failed: ${error.message}`);
    }
  });
  return bytes;
}

/**
 * Returns an entry's content, checked against its size and CRC.
 *
 * @param {import('./zipDirectory').Reader} reader
 * @param {import('./zipDirectory').ZipEntry} entry
 */
export async function readZipEntry(reader, entry, yieldControl) {
  const { path, size, compressedSize, compression, isEncrypted } = entry;
  if (isEncrypted || !Object.values(COMPRESSION).includes(compression)) {
    throw new DomainError(
      'backup.unsupportedZip',
      `${path} has compression ${compression} and isEncrypted ${isEncrypted}`,
    );
  }
  if (Math.max(size, compressedSize) > MAX_ENTRY_SIZE) {
    throw new DomainError(
      'backup.oversizedEntry',
      `${path} must be at most ${MAX_ENTRY_SIZE} bytes, got ${size} (${compressedSize} compressed)`,
    );
  }

  const storedBytes = await readRange(reader, await readDataOffset(reader, entry), compressedSize);
  const bytes =
    compression === COMPRESSION.deflate
      ? await inflateEntry(storedBytes, entry, yieldControl)
      : storedBytes;
  if (bytes.length !== size || (await calculateCrc(bytes, yieldControl)) !== entry.crc) {
    throw createDamagedError(`${path} does not match its size ${size} or CRC ${entry.crc}`);
  }
  return bytes;
}
