import { sumBy } from '../collections';

/**
 * Page sizes in points, and label grids in millimetres. The grids are those of the most common
 * address labels, Avery L7160 and 5160.
 */
export const PAPERS = {
  a4: {
    pageSize: { width: 595, height: 842 },
    columnCount: 3,
    rowCount: 7,
    labelWidth: 63.5,
    labelHeight: 38.1,
    columnGap: 2.54,
    topMargin: 15.15,
    codeSize: 28,
  },
  letter: {
    pageSize: { width: 612, height: 792 },
    columnCount: 3,
    rowCount: 10,
    labelWidth: 66.675,
    labelHeight: 25.4,
    columnGap: 3.175,
    topMargin: 12.7,
    codeSize: 24,
  },
};

/** Millimetres between the name and the label's edge. */
export const NAME_PADDING = 2;
export const NAME_LINE_HEIGHT = 1.15;

const LETTER_REGIONS = 'US CA MX PR PH CL CO CR VE GT PA SV NI BZ DO'.split(' ');

/** Millimetres, largest first. The last holds the longest name in the widest characters. */
const FONT_SIZES = [16, 14, 12, 10.5, 9, 8, 7, 6.2, 5.5, 4.9, 4.4, 4, 3.6, 3.2, 2.9, 2.6, 2.3];
/** Above this size a name keeps to one line, so that "Shelf 2" is not torn apart. */
const MAX_WRAPPED_FONT_SIZE = 8;
/** Splitting a word is better than going below this size. */
const MIN_UNSPLIT_FONT_SIZE = 3.6;

/** Upper bounds in em for bold Helvetica and Roboto. Other characters count as FULL_WIDTH. */
const CHARACTER_WIDTHS = [
  [/[ iIjl.,:;'!|]/, 0.34],
  [/[frt()/-]/, 0.42],
  [/[mwMW]/, 0.95],
  [/[a-z\dß-åè-ÿ]/, 0.62],
  [/[A-ZÀ-ÅÇ-Þ]/, 0.78],
];
const FULL_WIDTH = 1.05;

/** @returns {'a4' | 'letter'} */
export function guessPaperName(regionCode) {
  return LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}

export function countLabelsPerPage(paper) {
  return paper.columnCount * paper.rowCount;
}

/** The largest font size, in millimetres, at which `name` fits beside the code. */
export function calculateNameFontSize(name, paper) {
  const width = paper.labelWidth - paper.codeSize - NAME_PADDING;
  const height = paper.labelHeight - 2 * NAME_PADDING;
  const words = name.split(/\s+/);
  const longestWordWidth = Math.max(...words.map(measureText));

  function isFitting(fontSize) {
    const lineWidth = width / fontSize;
    if (measureText(name) > lineWidth && fontSize > MAX_WRAPPED_FONT_SIZE) return false;
    if (longestWordWidth > lineWidth && fontSize > MIN_UNSPLIT_FONT_SIZE) return false;
    return countLines(words, lineWidth) * fontSize * NAME_LINE_HEIGHT <= height;
  }

  return FONT_SIZES.find(isFitting) ?? FONT_SIZES.at(-1);
}

/** Wraps as a browser does: between words, and inside a word only if it is wider than a line. */
function countLines(words, lineWidth) {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of words) {
    if (measureText(` ${word}`) <= remainingWidth) {
      remainingWidth -= measureText(` ${word}`);
      continue;
    }
    remainingWidth = 0;
    for (const characterWidth of Array.from(word, measureCharacter)) {
      if (characterWidth > remainingWidth) {
        lineCount += 1;
        remainingWidth = lineWidth;
      }
      remainingWidth -= characterWidth;
    }
  }
  return lineCount;
}

function measureText(text) {
  return sumBy(Array.from(text), measureCharacter);
}

function measureCharacter(character) {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH;
}
