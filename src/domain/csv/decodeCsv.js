import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { DomainError } from '../DomainError';

export const MAX_FILE_MEGABYTES = 10;
export const DEFAULT_ENCODING = 'utf-8';
export const LEGACY_ENCODING = 'windows-1252';

// Each pattern is tested against the file's first bytes, read as Latin-1.
const FILE_SIGNATURES = [
  { code: 'import.spreadsheetFile', pattern: /^(PK\x03\x04|\xD0\xCF\x11\xE0)/ },
  { code: 'import.imageFile', pattern: /^(\x89PNG|\xFF\xD8\xFF|GIF8[79]a|RIFF|\0\0\0.ftyp)/s },
  { code: 'import.pdfFile', pattern: /^%PDF-/ },
];

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new DomainError(
      'import.fileTooLarge',
      `file must be at most ${MAX_FILE_MEGABYTES} MB, got ${byteCount} bytes`,
      { maxMegabytes: MAX_FILE_MEGABYTES },
    );
  }
}

function assertTextFile(bytes, text) {
  const leadingBytes = String.fromCharCode(...bytes.subarray(0, 8));
  const signature = FILE_SIGNATURES.find(({ pattern }) => pattern.test(leadingBytes));
  if (signature) {
    throw new DomainError(signature.code, `file starts with the signature ${signature.pattern}`);
  }
  if (text.split('\n', 1)[0].includes('\0')) {
    throw new DomainError('import.binaryFile', 'the first line contains a NUL character');
  }
}

/**
 * Returns the file's text with "\n" line ends. A byte-order mark overrides `encoding`.
 *
 * @param {Uint8Array} bytes
 * @param {'utf-8' | 'windows-1252'} encoding
 */
export function decodeCsv(bytes, encoding) {
  assertFileSize(bytes.length);
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  assertTextFile(bytes, text);

  const invalidIndex = text.indexOf('\uFFFD');
  if (invalidIndex !== -1) {
    const lineNumber = text.slice(0, invalidIndex).split('\n').length;
    throw new DomainError(
      encoding === DEFAULT_ENCODING ? 'import.notUtf8' : 'import.damagedText',
      `line ${lineNumber} holds bytes that cannot be decoded as ${encoding}`,
      { lineNumber },
    );
  }
  return text;
}
