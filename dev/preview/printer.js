import { createElement } from './createElement';
import { showSystemDialog } from './systemDialog';

const PIXELS_PER_POINT = 96 / 72;
const DIALOG_PADDING = 18;

/** Shows the page, scaled to fit the window. */
export const printer = {
  printHtml(html, { width }) {
    const zoom = (window.innerWidth - 2 * DIALOG_PADDING) / (width * PIXELS_PER_POINT);
    const frame = createElement('iframe', {
      title: 'Printed page',
      srcdoc: `${html}<style>html { zoom: ${zoom}; }</style>`,
    });
    return showSystemDialog('Printer', frame);
  },
};
