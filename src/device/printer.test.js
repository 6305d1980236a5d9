import { printAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const A4_PAGE = { width: 595, height: 842 };

test('a canceled print dialog is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml('<p>A1</p>', A4_PAGE)).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printer.printHtml('<p>A1</p>', A4_PAGE)).rejects.toEqual({
    code: 'ERR_PRINTING_JOB_FAILED',
  });
});
