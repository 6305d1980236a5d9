import { createFakeBarcodeScanner } from './fakeBarcodeScanner';
import { createFakeBrowser } from './fakeBrowser';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeCrypto } from './fakeCrypto';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLocale } from './fakeLocale';
import { createFakeNetworkStatus } from './fakeNetworkStatus';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakePrinter } from './fakePrinter';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeShortLinkResolver } from './fakeShortLinkResolver';
import { createFakeSqlite } from './fakeSqlite';
import { createFakeSystem } from './fakeSystem';

const TEST_CONFIG = {
  apiUrl: 'https://api.tinkertray.test',
  appVersion: '1.0.0',
  supportContact: 'support@tinkertray.test',
  affiliateTag: 'tinkertray-test-20',
  affiliateTagOverrides: {},
};

async function rejectRequest({ method, url }) {
  throw new Error(`${method} ${url} needs an apiAdapter; pass one to createTestServices`);
}

/**
 * Builds the `services` prop of a fresh install from fakes. Each key of `overrides` replaces a
 * service, except `config`, which is merged.
 */
export function createTestServices(overrides = {}) {
  const fileStore = overrides.fileStore ?? createFakeFileStore();
  return {
    apiAdapter: rejectRequest,
    sqlite: createFakeSqlite(),
    crypto: createFakeCrypto(),
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
    fileStore,
    photoPicker: createFakePhotoPicker(fileStore),
    imageProcessor: createFakeImageProcessor(fileStore),
    documentPicker: createFakeDocumentPicker(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
    browser: createFakeBrowser(),
    shortLinkResolver: createFakeShortLinkResolver(),
    networkStatus: createFakeNetworkStatus(),
    barcodeScanner: createFakeBarcodeScanner(),
    printer: createFakePrinter(),
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    locale: createFakeLocale(),
    system: createFakeSystem(),
    ...overrides,
    config: { ...TEST_CONFIG, ...overrides.config },
  };
}
