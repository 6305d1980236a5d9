import { printAsync } from 'expo-print';

// iOS rejects with this code when the user closes the dialog. Android resolves when it opens.
const CANCELED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer = {
  /** `width` and `height` are the page size in points. */
  async printHtml(html, { width, height }) {
    try {
      await printAsync({ html, width, height });
    } catch (error) {
      if (error.code !== CANCELED_ERROR_CODE) {
        throw error;
      }
    }
  },
};
