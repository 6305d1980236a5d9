import { LABEL_COLORS } from '../../constants/theme';
import { splitIntoBatches } from '../collections';
import { createBinLink } from '../scan/barcode';
import {
  calculateNameFontSize,
  countLabelsPerPage,
  NAME_LINE_HEIGHT,
  NAME_PADDING,
} from './labelLayout';
import { createQrShape } from './qrCode';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const BLANK_LABEL_HTML = '<div></div>';

/** @param {{ id: string, name: string }} bin */
export function createLabelHtml(bin, paper) {
  const { viewBox, path } = createQrShape(createBinLink(bin.id));
  const fontSize = calculateNameFontSize(bin.name, paper);
  const name = bin.name.replace(/[&<>]/g, (character) => HTML_ENTITIES[character]);
  return `<div class="label"><svg viewBox="${viewBox}"><path d="${path}"/></svg><p style="font-size: ${fontSize}mm">${name}</p></div>`;
}

/**
 * @param {string[]} labels Results of `createLabelHtml`.
 * @param {{ paper: object, skippedCount: number }} options The first `skippedCount` positions stay
 *   blank, for a sheet that is partly used.
 */
export function createSheetHtml(labels, { paper, skippedCount }) {
  const cells = [...Array(skippedCount).fill(BLANK_LABEL_HTML), ...labels];
  const pages = splitIntoBatches(cells, countLabelsPerPage(paper)).map(
    (pageCells) => `<section>${pageCells.join('')}</section>`,
  );
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${createStyles(paper)}</style></head><body>${pages.join('')}</body></html>`;
}

// The body is as wide as the paper because iOS scales the content to the page. A page is shorter
// than the paper, so that rounding cannot spill it onto a blank one.
function createStyles({ pageSize, labelWidth, labelHeight, ...paper }) {
  return `
    @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
    body {
      width: ${pageSize.width}pt; margin: 0; -webkit-text-size-adjust: none;
      color: ${LABEL_COLORS.ink}; background: ${LABEL_COLORS.paper};
      font-family: Helvetica, Roboto, Arial, sans-serif;
    }
    section {
      display: grid; justify-content: center; padding-top: ${paper.topMargin}mm;
      grid-template-columns: repeat(${paper.columnCount}, ${labelWidth}mm);
      grid-auto-rows: ${labelHeight}mm; column-gap: ${paper.columnGap}mm;
    }
    section + section { page-break-before: always; }
    .label {
      display: flex; align-items: center; overflow: hidden; border-radius: 2mm;
      outline: 0.1mm solid ${LABEL_COLORS.cuttingLine}; outline-offset: -0.1mm;
    }
    svg { flex: none; width: ${paper.codeSize}mm; height: ${paper.codeSize}mm; }
    p {
      flex: 1; min-width: 0; margin: 0 ${NAME_PADDING}mm 0 0; overflow-wrap: break-word;
      font-weight: bold; line-height: ${NAME_LINE_HEIGHT}; text-align: center;
    }`;
}
