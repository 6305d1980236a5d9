import AsyncStorage from '@react-native-async-storage/async-storage';

import packageJson from '../../package.json';
import { crypto } from '../../src/device/crypto';
import { locale } from '../../src/device/locale';
import { createSqlite } from '../../src/device/sqlite';
import { DEVELOPMENT_AFFILIATE_TAG, DEVELOPMENT_SUPPORT_CONTACT } from '../developmentConfig';
import { getServerPort } from '../server/serverPort';
import { createBarcodeScanner } from './barcodeScanner';
import { createFileStore } from './fileStore';
import { createImageProcessor } from './imageProcessor';
import { networkStatus } from './networkStatus';
import { createPhotoPicker, documentPicker } from './pickers';
import { printer } from './printer';
import { createShareSheet } from './shareSheet';
import { shortLinkResolver } from './shortLinkResolver';
import { showSystemDialog } from './systemDialog';

const DEFAULT_API_URL = `http://${location.hostname}:${getServerPort(location.port)}`;

async function doNothing() {}

/**
 * Builds the `services` prop for the browser. `searchParams` may hold `camera=denied`,
 * `photos=denied`, `link=<the URL that launches the app>` and `apiUrl=<address>`.
 */
export async function createPreviewServices(searchParams) {
  const isCameraDenied = searchParams.get('camera') === 'denied';
  const isLibraryDenied = searchParams.get('photos') === 'denied';
  const fileStore = await createFileStore();

  return {
    config: {
      apiUrl: searchParams.get('apiUrl') ?? (process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL),
      appVersion: packageJson.version,
      supportContact: DEVELOPMENT_SUPPORT_CONTACT,
      affiliateTag: DEVELOPMENT_AFFILIATE_TAG,
      affiliateTagOverrides: {},
    },
    sqlite: createSqlite(),
    crypto,
    locale,
    keyValueStorage: AsyncStorage,
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
    },
    fileStore,
    photoPicker: createPhotoPicker({ isCameraDenied, isLibraryDenied }),
    imageProcessor: createImageProcessor(fileStore),
    documentPicker,
    shareSheet: createShareSheet(fileStore),
    browser: { openUrl: (url) => showSystemDialog('Browser', url) },
    shortLinkResolver,
    networkStatus,
    barcodeScanner: createBarcodeScanner({ isCameraDenied }),
    printer,
    haptics: {
      playSelection: doNothing,
      playImpact: doNothing,
      playSuccess: doNothing,
      playError: doNothing,
    },
    clipboard: { getText: () => navigator.clipboard.readText().catch(() => '') },
    system: {
      async openSettings() {
        showSystemDialog('System settings', 'A phone shows the permissions of Tinkertray here.');
      },
      async openMail(address) {
        showSystemDialog('Mail', address);
      },
      subscribeToLinks(listener) {
        if (searchParams.has('link')) listener(searchParams.get('link'));
        return () => {};
      },
      hideSplashScreen: doNothing,
      keepScreenAwake: () => () => {},
    },
  };
}
