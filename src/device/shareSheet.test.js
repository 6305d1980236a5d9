import { shareAsync } from 'expo-sharing';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file is shared with its type for each platform', async () => {
  await shareSheet.shareFile('file:///backup.zip', {
    mimeType: 'application/zip',
    uti: 'public.zip-archive',
    title: 'Backup',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///backup.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
    dialogTitle: 'Backup',
  });
});
