import { mergeProjectLines, projectLineSchema } from '../../domain/projects/project';
import { calculateShortfall } from '../../domain/projects/shortfall';
import { parseOrThrow } from '../../domain/validation';
import { insertRows, JSON_LIST } from '../batch';
import { JOIN_CATEGORY, PART_SUMMARY_COLUMNS, USUAL_BIN_NAME } from '../inventory/partRepository';
import { createPartDeletedError, createProjectDeletedError } from '../missingRecordErrors';

/**
 * @typedef {object} ProjectLine
 * @property {string} id
 * @property {number} requiredQty
 * @property {string} brand Like `partNumber` and `description`, the part's when linked.
 * @property {string} partNumber
 * @property {string} description
 * @property {string | null} partId Null for free text.
 * @property {object | null} part A part summary.
 * @property {string | null} binName The usual bin, preferring one that holds stock.
 * @property {number} binCount How many bins hold stock of the part.
 * @property {number} onHandQuantity
 * @property {number} shortfall
 */

/**
 * @typedef {{ projectId: string, previousLines: ProjectLine[], lines: ProjectLine[] }} LineChange
 *   What adding or linking lines returns, for `undoLineChanges`.
 */

/** @returns {Promise<ProjectLine[]>} In the order that the user added them. */
export async function listProjectLines(database, projectId) {
  const rows = await database.getAll(
    `SELECT line.id AS lineId, line.required_qty AS requiredQty, line.brand AS lineBrand,
       line.part_number AS linePartNumber, line.free_text AS freeText, ${PART_SUMMARY_COLUMNS},
       (SELECT count(*) FROM stock_entry WHERE part_id = part.id AND quantity > 0) AS binCount,
       ${USUAL_BIN_NAME} AS binName
     FROM project_line AS line LEFT JOIN part ON part.id = line.part_id ${JOIN_CATEGORY}
     WHERE line.project_id = ? ORDER BY line.position`,
    [projectId],
  );
  return rows.map(createLine);
}

function createLine(row) {
  const { lineId, requiredQty, lineBrand, linePartNumber, freeText, binName, binCount, ...part } =
    row;
  const onHandQuantity = part.totalQuantity ?? 0;
  return {
    id: lineId,
    requiredQty,
    brand: part.brand ?? lineBrand,
    partNumber: part.partNumber ?? linePartNumber,
    description: part.description ?? freeText,
    partId: part.id,
    part: part.id ? part : null,
    binName,
    binCount,
    onHandQuantity,
    shortfall: calculateShortfall(requiredQty, onHandQuantity),
  };
}

/**
 * Appends lines; a linked part that the project already needs raises that line instead. Exceeding
 * a limit refuses the whole call.
 *
 * @param {{ projectId: string, lines: { partId?, brand?, partNumber?, description?, requiredQty }[] }} options
 */
export function addProjectLines(database, { projectId, lines }) {
  return database.transaction(async (transaction) => {
    const newLines = lines.map((line) => ({ ...parseOrThrow(projectLineSchema, line), id: null }));
    const { changes } = await transaction.run('UPDATE project SET updated_at = ? WHERE id = ?', [
      Date.now(),
      projectId,
    ]);
    if (changes === 0) throw createProjectDeletedError(projectId);
    return changeLines(transaction, projectId, (currentLines) => [...currentLines, ...newLines]);
  });
}

/** Links lines of any projects to a part. A project that already needs it keeps one line. */
export function linkProjectLines(database, { lineIds, partId }) {
  return database.transaction(async (transaction) => {
    const projects = await transaction.getAll(
      `SELECT DISTINCT project_id AS projectId FROM project_line WHERE id IN ${JSON_LIST}`,
      [JSON.stringify(lineIds)],
    );
    const partIdsByLineId = new Map(lineIds.map((lineId) => [lineId, partId]));
    const lineChanges = [];
    for (const { projectId } of projects) {
      lineChanges.push(await linkLinesToParts(transaction, { projectId, partIdsByLineId }));
    }
    return lineChanges;
  });
}

/** Links lines of one project, each to a part of its own. */
export function linkLinesToParts(database, { projectId, partIdsByLineId }) {
  return changeLines(database, projectId, (lines) =>
    lines.map((line) => ({ ...line, partId: partIdsByLineId.get(line.id) ?? line.partId })),
  );
}

/** @returns {Promise<LineChange>} */
function changeLines(database, projectId, updateLines) {
  return database.transaction(async (transaction) => {
    const previousLines = await listProjectLines(transaction, projectId);
    await replaceProjectLines(transaction, { projectId, lines: updateLines(previousLines) });
    return { projectId, previousLines, lines: await listProjectLines(transaction, projectId) };
  });
}

/** Makes `lines` the project's whole parts list. A line without an `id` is new. */
export async function replaceProjectLines(transaction, { projectId, lines }) {
  const mergedLines = mergeProjectLines(lines).map((line, position) => ({
    ...line,
    id: line.id ?? transaction.createId(),
    position,
  }));
  await assertPartsExist(transaction, mergedLines.map((line) => line.partId).filter(Boolean));

  await transaction.run(
    `DELETE FROM project_line WHERE project_id = ? AND id NOT IN ${JSON_LIST}`,
    [projectId, JSON.stringify(mergedLines.map((line) => line.id))],
  );
  const now = Date.now();
  await insertRows(
    transaction,
    'project_line',
    mergedLines,
    (line) => ({
      id: line.id,
      project_id: projectId,
      position: line.position,
      part_id: line.partId,
      brand: line.partId ? '' : line.brand,
      part_number: line.partId ? '' : line.partNumber,
      free_text: line.partId ? '' : line.description,
      required_qty: line.requiredQty,
      created_at: now,
      updated_at: now,
    }),
    `ON CONFLICT (id) DO UPDATE SET position = excluded.position, part_id = excluded.part_id,
       brand = excluded.brand, part_number = excluded.part_number, free_text = excluded.free_text,
       required_qty = excluded.required_qty, updated_at = excluded.updated_at`,
  );
}

async function assertPartsExist(transaction, partIds) {
  const missingPart = await transaction.getFirst(
    'SELECT value AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM part)',
    [JSON.stringify(partIds)],
  );
  if (missingPart) throw createPartDeletedError(missingPart.id);
}
