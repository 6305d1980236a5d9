import { strFromU8 } from 'fflate';

import { DomainError } from '../DomainError';
import {
  createDamagedError,
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_ENTRY_SIZE,
} from './zipFormat';

// fflate's streaming reader ignores the central directory and finds the end of a stored entry by
// scanning for a signature, which a photo's bytes can contain.

const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_VALUE_ORDER = ['size', 'compressedSize', 'headerOffset'];
const MAX_COMMENT_SIZE = 0xffff;

/**
 * @typedef {{ size: number, read: (offset: number, length: number) => Promise<Uint8Array> }} Reader
 * @typedef {{ path: string, compression: number, isEncrypted: boolean, crc: number, size: number,
 *   compressedSize: number, headerOffset: number }} ZipEntry
 */

export async function readRange(reader, offset, length) {
  if (offset + length > reader.size) {
    throw createDamagedError(`range ${offset}+${length} exceeds the file size ${reader.size}`);
  }
  return length === 0 ? new Uint8Array() : reader.read(offset, length);
}

/** Little-endian fields whose offsets are checked against the length of `bytes`. */
function createFieldReader(bytes) {
  function getInteger(offset, byteCount) {
    if (offset + byteCount > bytes.length) {
      throw createDamagedError(`field at ${offset} exceeds the record size ${bytes.length}`);
    }
    let value = 0;
    for (let index = byteCount - 1; index >= 0; index -= 1) {
      value = value * 256 + bytes[offset + index];
    }
    return value;
  }
  const hasRecord = (offset, { signature, size }) =>
    offset >= 0 && offset + size <= bytes.length && getInteger(offset, 4) === signature;
  return { getInteger, hasRecord };
}

async function readRecord(reader, offset, record) {
  const fields = createFieldReader(await readRange(reader, offset, record.size));
  if (!fields.hasRecord(0, record)) {
    throw createDamagedError(`expected signature ${record.signature} at offset ${offset}`);
  }
  return fields;
}

async function createMissingEndError(reader) {
  const start = await readRange(reader, 0, Math.min(reader.size, LOCAL_HEADER.size));
  return createFieldReader(start).hasRecord(0, LOCAL_HEADER)
    ? new DomainError('backup.truncated', 'zip file has no end record')
    : new DomainError('backup.foreign', 'file is not a zip file');
}

async function locateDirectory(reader) {
  const tailSize = Math.min(reader.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = createFieldReader(await readRange(reader, reader.size - tailSize, tailSize));
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && !tail.hasRecord(endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) throw await createMissingEndError(reader);

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (tail.hasRecord(locatorOffset, ZIP64_LOCATOR)) {
    const end = await readRecord(reader, tail.getInteger(locatorOffset + 8, 8), ZIP64_END_RECORD);
    return {
      entryCount: end.getInteger(32, 8),
      size: end.getInteger(40, 8),
      offset: end.getInteger(48, 8),
    };
  }
  return {
    entryCount: tail.getInteger(endOffset + 10, 2),
    size: tail.getInteger(endOffset + 12, 4),
    offset: tail.getInteger(endOffset + 16, 4),
  };
}

/** Some desktop tools move an entry's sizes and offset to a Zip64 field even in a small file. */
function applyZip64Field(entry, extraBytes) {
  const names = ZIP64_VALUE_ORDER.filter((name) => entry[name] === ZIP64_PLACEHOLDER);
  if (names.length === 0) return;
  const { getInteger } = createFieldReader(extraBytes);
  let offset = 0;
  while (getInteger(offset, 2) !== ZIP64_FIELD_ID) offset += 4 + getInteger(offset + 2, 2);
  names.forEach((name, index) => {
    entry[name] = getInteger(offset + 4 + index * 8, 8);
  });
}

/** @returns {Promise<ZipEntry[]>} The entries of the file's central directory. */
export async function readZipDirectory(reader, yieldControl) {
  const directory = await locateDirectory(reader);
  if (directory.size > MAX_ENTRY_SIZE) {
    throw new DomainError('backup.oversizedEntry', `directory has ${directory.size} bytes`);
  }
  const bytes = await readRange(reader, directory.offset, directory.size);
  const { getInteger, hasRecord } = createFieldReader(bytes);

  const entries = [];
  for (let offset = 0; offset < bytes.length;) {
    if (!hasRecord(offset, DIRECTORY_HEADER)) {
      throw createDamagedError(`directory has no header at offset ${offset}`);
    }
    const pathOffset = offset + DIRECTORY_HEADER.size;
    const extraOffset = pathOffset + getInteger(offset + 28, 2);
    const commentOffset = extraOffset + getInteger(offset + 30, 2);
    const entry = {
      // Read as Latin-1: a backup's own paths are ASCII, and any other byte is only compared.
      path: strFromU8(bytes.subarray(pathOffset, extraOffset), true),
      isEncrypted: (getInteger(offset + 8, 2) & 1) === 1,
      compression: getInteger(offset + 10, 2),
      crc: getInteger(offset + 16, 4),
      compressedSize: getInteger(offset + 20, 4),
      size: getInteger(offset + 24, 4),
      headerOffset: getInteger(offset + 42, 4),
    };
    applyZip64Field(entry, bytes.subarray(extraOffset, commentOffset));
    entries.push(entry);
    offset = commentOffset + getInteger(offset + 32, 2);
    await yieldControl();
  }
  if (entries.length !== directory.entryCount) {
    throw createDamagedError(`expected ${directory.entryCount} entries, got ${entries.length}`);
  }
  return entries;
}

export async function readDataOffset(reader, { headerOffset }) {
  const { getInteger } = await readRecord(reader, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.size + getInteger(26, 2) + getInteger(28, 2);
}
