import fc from 'fast-check';
import { strToU8, unzipSync } from 'fflate';

import { DomainError } from '../DomainError';
import { readZipDirectory } from './zipDirectory';
import { readZipEntry } from './zipEntry';
import { createZipWriter } from './zipWriter';

const DIRECTORY_SIGNATURE = 'PK\x01\x02';
const yieldControl = async () => {};

async function writeZip(contents, { isCompressed = false, maxSize } = {}) {
  const chunks = [];
  const zip = createZipWriter({
    write: async (bytes) => chunks.push(bytes),
    yieldControl,
    maxSize,
  });
  for (const [index, bytes] of contents.entries()) {
    await zip.addEntry(`${index}.bin`, bytes, { isCompressed });
  }
  await zip.finish();
  return Buffer.concat(chunks);
}

async function readZip(buffer) {
  const read = async (offset, length) => new Uint8Array(buffer.subarray(offset, offset + length));
  const reader = { size: buffer.length, read };
  const entries = await readZipDirectory(reader, yieldControl);
  return Promise.all(entries.map((entry) => readZipEntry(reader, entry, yieldControl)));
}

/** Overwrites a 16-bit field of the first directory header. */
function setHeaderField(buffer, offset, value) {
  buffer.writeUInt16LE(value, buffer.indexOf(DIRECTORY_SIGNATURE) + offset);
  return buffer;
}

test.each([true, false])('entries are read back with isCompressed %s', async (isCompressed) => {
  const contentArbitrary = fc
    .tuple(fc.uint8Array({ maxLength: 3_000, size: 'max' }), fc.integer({ min: 1, max: 80 }))
    .map(([bytes, repeatCount]) => new Uint8Array(Buffer.concat(Array(repeatCount).fill(bytes))));

  await fc.assert(
    fc.asyncProperty(fc.array(contentArbitrary, { maxLength: 3 }), async (contents) => {
      const readContents = await readZip(await writeZip(contents, { isCompressed }));

      expect(readContents.map((bytes, index) => Buffer.compare(bytes, contents[index]))).toEqual(
        contents.map(() => 0),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a stored entry that contains zip signatures is read whole', async () => {
  const content = strToU8('a PK\x07\x08 b PK\x03\x04 c PK\x01\x02 d PK\x05\x06 e');

  expect(await readZip(await writeZip([content]))).toEqual([content]);
});

test('another zip reader reads what the writer wrote', async () => {
  const buffer = await writeZip([strToU8('text')], { isCompressed: true });

  expect(unzipSync(buffer)).toEqual({ '0.bin': strToU8('text') });
});

test('changing any one byte gives the same content or a DomainError', async () => {
  const contents = [strToU8('first '.repeat(20)), strToU8('second')];
  const buffer = await writeZip(contents, { isCompressed: true });

  for (let offset = 0; offset < buffer.length; offset += 1) {
    const changedBuffer = Buffer.from(buffer);
    changedBuffer[offset] ^= 0xff;
    const result = await readZip(changedBuffer).catch((error) => error);

    expect(result).toEqual(result instanceof Error ? expect.any(DomainError) : contents);
  }
});

test('an entry that inflates beyond its declared size is refused', async () => {
  const buffer = await writeZip([new Uint8Array(60_000)], { isCompressed: true });

  await expect(readZip(setHeaderField(buffer, 24, 10))).rejects.toThrow('output exceeds 10 bytes');
});

test.each([
  ['an encrypted entry', 8, 1],
  ['an entry compressed with LZMA', 10, 14],
])('%s is refused as unsupported', async (_, offset, value) => {
  const buffer = setHeaderField(await writeZip([strToU8('text')]), offset, value);

  await expect(readZip(buffer)).rejects.toMatchObject({ code: 'backup.unsupportedZip' });
});

test.each([
  ['an archive above its maximum size', () => writeZip([new Uint8Array(500)], { maxSize: 600 })],
  ['an entry that the reader would refuse', () => writeZip([new Uint8Array(33 * 1024 * 1024)])],
  ['entry number 65,535', () => writeZip(Array(65_535).fill(new Uint8Array()))],
])('the writer refuses %s', async (_, write) => {
  await expect(write()).rejects.toMatchObject({ code: 'backup.tooLarge' });
});
