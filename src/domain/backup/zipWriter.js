import { Deflate, strToU8 } from 'fflate';

import { splitIntoBatches, concatenateChunks } from '../collections';
import { DomainError } from '../DomainError';
import {
  calculateCrc,
  COMPRESSION,
  DIRECTORY_HEADER,
  END_RECORD,
  forEachSlice,
  LOCAL_HEADER,
  MAX_ARCHIVE_SIZE,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_SIZE,
} from './zipFormat';

// fflate's Zip class builds the whole central directory in one stretch, which blocks Hermes at a
// few thousand entries. It also leaves the sizes out of local headers, which a streaming reader
// needs to find the end of a stored entry.

/** Version 2.0 of the specification, the first with Deflate. */
const ZIP_VERSION = 20;
const DIRECTORY_BATCH_SIZE = 500;

function assertAtMost(name, value, limit) {
  if (value > limit) {
    throw new DomainError('backup.tooLarge', `${name} must be at most ${limit}, got ${value}`);
  }
}

async function deflateBytes(bytes, yieldControl) {
  const chunks = [];
  const deflater = new Deflate({ level: 1 }, (chunk) => chunks.push(chunk));
  await forEachSlice(bytes, yieldControl, (slice, isLast) => {
    deflater.push(slice, isLast);
    // Otherwise fflate collects 96 KiB and compresses them in one stretch.
    if (!isLast) deflater.flush();
  });
  return concatenateChunks(chunks);
}

/** The MS-DOS date in the high 16 bits and the time in the low ones. */
function encodeDosTimestamp(date) {
  const year = Math.max(0, date.getFullYear() - 1980);
  const dosDate = (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  const dosTime = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return (dosDate << 16) | dosTime;
}

/** A zeroed record with its signature, followed by `pathBytes`. */
function createRecord({ signature, size }, pathBytes = []) {
  const bytes = new Uint8Array(size + pathBytes.length);
  bytes.set(pathBytes, size);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, signature, true);
  return { bytes, view };
}

/** The fields that both headers of an entry have, from `offset` on. */
function setEntryFields(view, offset, entry) {
  view.setUint16(offset, ZIP_VERSION, true);
  view.setUint16(offset + 4, entry.compression, true);
  view.setUint32(offset + 6, entry.timestamp, true);
  view.setUint32(offset + 10, entry.crc, true);
  view.setUint32(offset + 14, entry.compressedSize, true);
  view.setUint32(offset + 18, entry.size, true);
  view.setUint16(offset + 22, entry.pathBytes.length, true);
}

function createLocalHeader(entry) {
  const { bytes, view } = createRecord(LOCAL_HEADER, entry.pathBytes);
  setEntryFields(view, 4, entry);
  return bytes;
}

function createDirectoryHeader(entry) {
  const { bytes, view } = createRecord(DIRECTORY_HEADER, entry.pathBytes);
  view.setUint16(4, ZIP_VERSION, true);
  setEntryFields(view, 6, entry);
  view.setUint32(42, entry.headerOffset, true);
  return bytes;
}

function createEndRecord({ entryCount, size, offset }) {
  const { bytes, view } = createRecord(END_RECORD);
  view.setUint16(8, entryCount, true);
  view.setUint16(10, entryCount, true);
  view.setUint32(12, size, true);
  view.setUint32(16, offset, true);
  return bytes;
}

/**
 * Writes a zip file entry by entry, and holds only the current entry's content in memory. Paths
 * must be ASCII.
 *
 * @param {{ write: (bytes: Uint8Array) => Promise<void>, yieldControl: () => Promise<void>,
 *   maxSize?: number }} output `write` receives the file's bytes in order.
 */
export function createZipWriter({ write, yieldControl, maxSize = MAX_ARCHIVE_SIZE }) {
  const timestamp = encodeDosTimestamp(new Date());
  const directoryHeaders = [];
  let archiveSize = 0;

  function writeChunks(chunks) {
    const bytes = concatenateChunks(chunks);
    archiveSize += bytes.length;
    assertAtMost('archive size', archiveSize, maxSize);
    return write(bytes);
  }

  return {
    async addEntry(path, bytes, { isCompressed }) {
      assertAtMost('entry count', directoryHeaders.length + 1, MAX_ENTRY_COUNT);
      assertAtMost(`size of ${path}`, bytes.length, MAX_ENTRY_SIZE);

      const storedBytes = isCompressed ? await deflateBytes(bytes, yieldControl) : bytes;
      const entry = {
        pathBytes: strToU8(path),
        compression: isCompressed ? COMPRESSION.deflate : COMPRESSION.stored,
        timestamp,
        crc: await calculateCrc(bytes, yieldControl),
        size: bytes.length,
        compressedSize: storedBytes.length,
        headerOffset: archiveSize,
      };
      directoryHeaders.push(createDirectoryHeader(entry));
      await writeChunks([createLocalHeader(entry), storedBytes]);
    },

    async finish() {
      const offset = archiveSize;
      for (const headers of splitIntoBatches(directoryHeaders, DIRECTORY_BATCH_SIZE)) {
        await writeChunks(headers);
        await yieldControl();
      }
      const entryCount = directoryHeaders.length;
      await writeChunks([createEndRecord({ entryCount, size: archiveSize - offset, offset })]);
    },
  };
}
