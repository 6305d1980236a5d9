import { createElement } from './createElement';
import { showSystemDialog } from './systemDialog';

/** Downloads a shared file, and shows shared text. */
export function createShareSheet(fileStore) {
  return {
    async shareFile(uri, { mimeType }) {
      const blob = new Blob([await fileStore.readUri(uri)], { type: mimeType });
      const fileName = uri.split('/').pop();
      createElement('a', { href: URL.createObjectURL(blob), download: fileName }).click();
    },
    shareText: (text) => showSystemDialog('Share sheet', text),
  };
}
