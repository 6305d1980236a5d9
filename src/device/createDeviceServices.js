import AsyncStorage from '@react-native-async-storage/async-storage';

import { barcodeScanner } from './barcodeScanner';
import { browser } from './browser';
import { clipboard } from './clipboard';
import { config } from './config';
import { crypto } from './crypto';
import { documentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { haptics } from './haptics';
import { imageProcessor } from './imageProcessor';
import { locale } from './locale';
import { createNetworkStatus } from './networkStatus';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { shortLinkResolver } from './shortLinkResolver';
import { createSqlite } from './sqlite';
import { system } from './system';

/** Builds the `services` prop of App from the phone's native modules. */
export function createDeviceServices() {
  return {
    config,
    sqlite: createSqlite(),
    crypto,
    keyValueStorage: AsyncStorage,
    secureStorage,
    fileStore: createFileStore(),
    photoPicker,
    imageProcessor,
    documentPicker,
    shareSheet,
    browser,
    shortLinkResolver,
    networkStatus: createNetworkStatus(),
    barcodeScanner,
    printer,
    haptics,
    clipboard,
    locale,
    system,
  };
}
