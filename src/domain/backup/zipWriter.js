import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { sumBy } from '../collections';
import { DomainError } from '../DomainError';
import { forEachSlice, MAX_ARCHIVE_SIZE, MAX_ENTRY_COUNT, MAX_ENTRY_SIZE } from './zipFormat';

function assertAtMost(name, value, limit) {
  if (value > limit) {
    throw new DomainError('backup.tooLarge', `${name} must be at most ${limit}, got ${value}`);
  }
}

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Writes a zip file entry by entry, and holds only the current entry in memory.
 *
 * @param {{ write: (bytes: Uint8Array) => Promise<void>, yieldControl: () => Promise<void>,
 *   maxSize?: number }} output `write` receives the file's bytes in order.
 */
export function createZipWriter({ write, yieldControl, maxSize = MAX_ARCHIVE_SIZE }) {
  const pendingChunks = [];
  let archiveSize = 0;
  let entryCount = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  function flushChunks() {
    const bytes = concatenateChunks(pendingChunks.splice(0));
    archiveSize += bytes.length;
    assertAtMost('archive size', archiveSize, maxSize);
    return write(bytes);
  }

  return {
    async addEntry(path, bytes, { isCompressed }) {
      entryCount += 1;
      assertAtMost('entry count', entryCount, MAX_ENTRY_COUNT);
      assertAtMost(`size of ${path}`, bytes.length, MAX_ENTRY_SIZE);

      const entry = isCompressed ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path);
      zip.add(entry);
      await forEachSlice(bytes, yieldControl, (slice, isLast) => entry.push(slice, isLast));
      await flushChunks();
    },

    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
