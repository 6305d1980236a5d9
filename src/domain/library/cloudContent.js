import {
  MAX_NAME_LENGTH,
  MAX_PART_TEXT_LENGTH,
  MAX_PROJECT_DESCRIPTION_LENGTH,
  MAX_PROJECT_LINE_COUNT,
  MAX_PROJECT_PHOTO_COUNT,
  MAX_PROJECT_TITLE_LENGTH,
  MAX_QUANTITY,
  MAX_STEP_COUNT,
  MAX_STEP_TEXT_LENGTH,
} from '../../constants/limits';
import { findMatchingPart } from '../inventory/matching';
import { calculateShortfall } from '../projects/shortfall';
import { normalizeSearchText, splitSearchWords, truncateText } from '../text';
import { httpUrlSchema } from '../validation';

// A newer server may allow more than this app's rules do, and the reader cannot correct another
// maker's record. Cloud content is therefore reduced to the local limits instead of refused.

function sanitizeText(text, maxLength) {
  return truncateText(text.replaceAll('\0', '').trim(), maxLength);
}

function normalizeIdentity({ brand, partNumber, description }) {
  return {
    brand: sanitizeText(brand, MAX_PART_TEXT_LENGTH),
    partNumber: sanitizeText(partNumber, MAX_PART_TEXT_LENGTH),
    description: sanitizeText(description, MAX_PART_TEXT_LENGTH),
  };
}

/** A cloud project's `parts` as valid free-text lines. */
export function createCloudLines(cloudParts) {
  return cloudParts
    .map((part) => ({
      ...normalizeIdentity(part),
      requiredQty: Math.min(Math.max(Math.ceil(part.qty), 1), MAX_QUANTITY),
    }))
    .filter((line) => line.partNumber !== '' || line.description !== '')
    .slice(0, MAX_PROJECT_LINE_COUNT);
}

/**
 * Links lines to the parts that match exactly, one line per part, as a download stores them. A
 * repeated part that would raise its line above the limit stays free text.
 *
 * @returns {object[]} The lines with `partId`, `part`, `onHandQuantity` and `shortfall`. A
 *   free-text line with a possible match has it as `match`.
 */
export function matchCloudLines(partIndex, lines) {
  const matchedLines = [];
  const linesByPartId = new Map();
  for (const line of lines) {
    const match = findMatchingPart(partIndex, line);
    const part = match.part ?? null;
    const firstLine = linesByPartId.get(part?.id);
    if (firstLine && firstLine.requiredQty + line.requiredQty <= MAX_QUANTITY) {
      firstLine.requiredQty += line.requiredQty;
      continue;
    }
    const matchedLine = { ...line, part: firstLine ? null : part };
    if (match.kind === 'possible') matchedLine.match = match;
    if (matchedLine.part) linesByPartId.set(part.id, matchedLine);
    matchedLines.push(matchedLine);
  }
  return matchedLines.map(addStockFields);
}

function addStockFields(line) {
  const onHandQuantity = line.part?.totalQuantity ?? 0;
  const shortfall = calculateShortfall(line.requiredQty, onHandQuantity);
  return { ...line, partId: line.part?.id ?? null, onHandQuantity, shortfall };
}

/** A CloudProject within the local limits. `fallbackTitle` replaces a blank title. */
export function normalizeCloudProject(cloudProject, fallbackTitle) {
  return {
    title: sanitizeText(cloudProject.title, MAX_PROJECT_TITLE_LENGTH) || fallbackTitle,
    description: sanitizeText(cloudProject.description, MAX_PROJECT_DESCRIPTION_LENGTH),
    photoUrls: [...new Set(cloudProject.photoUrls)].slice(0, MAX_PROJECT_PHOTO_COUNT),
    steps: cloudProject.steps.slice(0, MAX_STEP_COUNT).map(({ text, photoUrl }) => ({
      text: sanitizeText(text, MAX_STEP_TEXT_LENGTH),
      photoUrl,
    })),
    lines: createCloudLines(cloudProject.parts),
  };
}

/** A CloudPart as the start of a new part, without its photo. */
export function createCloudPartDraft(cloudPart) {
  return {
    ...normalizeIdentity(cloudPart),
    categoryName: sanitizeText(cloudPart.category, MAX_NAME_LENGTH),
    datasheetUrl: httpUrlSchema.safeParse(cloudPart.datasheetUrl).data ?? null,
    sourceCloudId: cloudPart.cloudId,
  };
}

/** The offline search: the project summaries whose title and parts contain every word. */
export function filterCloudProjects(projects, searchText) {
  const words = splitSearchWords(searchText);
  if (words.length === 0) return projects;
  return projects.filter(({ title, parts }) => {
    const partTexts = parts.map((part) => `${part.brand} ${part.partNumber} ${part.description}`);
    const text = normalizeSearchText([title, ...partTexts].join(' '));
    return words.every((word) => text.includes(word));
  });
}
