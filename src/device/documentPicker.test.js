import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a canceled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

test('a size that the provider omits is read from the copy', async () => {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write('MPN,Qty');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'order.csv' }],
  });

  expect(await documentPicker.pickFile()).toEqual({ uri: copy.uri, name: 'order.csv', size: 7 });
});
