import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPicker } from './documentPicker';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function setPickedFile(content) {
  const source = new File(Paths.cache, 'source.csv');
  source.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: source.uri, name: 'order.csv' }],
  });
  return source;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a canceled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

test('a size that the provider omits is read from the copy', async () => {
  setPickedFile('MPN,Qty');

  expect(await documentPicker.pickFile()).toMatchObject({ name: 'order.csv', size: 7 });
});

test('on Android the file stays readable after its provider withdraws it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const source = setPickedFile('MPN,Qty');

  const { uri } = await documentPicker.pickFile();
  source.delete();

  expect(await new File(uri).text()).toBe('MPN,Qty');
});

test('on Android a provider that reports no length is read to its end', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (copy) => copy.create());
  setPickedFile('MPN,Qty');

  const { uri } = await documentPicker.pickFile();

  expect(await new File(uri).text()).toBe('MPN,Qty');
});
