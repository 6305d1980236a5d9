import { splitSearchWords } from '../../domain/text';

const PROJECT_PAGE_SIZE = 20;

/** A project without a photo is pictured by the category of its first categorised part. */
const selectFirstCategory = (column) => `(
  SELECT category.${column} FROM project_line JOIN part ON part.id = part_id
  JOIN category ON category.id = category_id
  WHERE project_id = project.id ORDER BY position LIMIT 1)`;

const THUMBNAIL_COLUMNS = `project.id, project.title,
  (SELECT photo_path FROM project_photo WHERE project_id = project.id ORDER BY position LIMIT 1)
    AS coverPhotoPath,
  ${selectFirstCategory('icon')} AS categoryIcon, ${selectFirstCategory('color')} AS categoryColor`;

const JOIN_PART = 'LEFT JOIN part ON part.id = line.part_id';

/** `calculateShortfall` in SQL, so that a list never loads its projects' lines. */
const LINE_SHORTFALL = 'max(0, line.required_qty - coalesce(part.total_quantity, 0))';

/**
 * One page of the projects list, last changed first.
 *
 * @returns {Promise<{ items: object[], nextCursor: number[] | null }>} An item has what its
 *   thumbnail needs, `shareState`, `stepCount` and the fields of `calculateReadiness`.
 */
export async function listProjects(database, { searchText = '', cursor = null } = {}) {
  const words = splitSearchWords(searchText);
  const conditions = words.map(() => 'instr(search_text, ?)');
  if (cursor) conditions.push('(updated_at, rowid) < (?, ?)');

  const items = await database.getAll(
    `SELECT ${THUMBNAIL_COLUMNS}, share_state AS shareState, project.updated_at AS updatedAt,
       project.rowid AS rowId, (SELECT count(*) FROM step WHERE project_id = project.id) AS stepCount,
       count(line.id) AS lineCount, total(${LINE_SHORTFALL} = 0) AS stockedLineCount,
       total(${LINE_SHORTFALL}) AS shortfall
     FROM project LEFT JOIN project_line AS line ON line.project_id = project.id ${JOIN_PART}
     WHERE project.rowid IN (
       SELECT rowid FROM project WHERE ${conditions.join(' AND ') || 'true'}
       ORDER BY updated_at DESC, rowid DESC LIMIT ?
     )
     GROUP BY project.rowid ORDER BY project.updated_at DESC, project.rowid DESC`,
    [...words, ...(cursor ?? []), PROJECT_PAGE_SIZE],
  );
  const lastItem = items[PROJECT_PAGE_SIZE - 1];
  return { items, nextCursor: lastItem ? [lastItem.updatedAt, lastItem.rowId] : null };
}

/** @returns {Promise<{ projectCount: number, readyCount: number }>} */
export function getProjectCounts(database) {
  return database.getFirst(
    `SELECT count(*) AS projectCount, total(NOT EXISTS (
       SELECT 1 FROM project_line AS line ${JOIN_PART}
       WHERE line.project_id = project.id AND ${LINE_SHORTFALL} > 0
     )) AS readyCount FROM project`,
  );
}

/** The projects that need a part, each with the `requiredQty` and `shortfall` of that part. */
export function listProjectsUsingPart(database, partId) {
  return database.getAll(
    `SELECT ${THUMBNAIL_COLUMNS}, line.required_qty AS requiredQty, ${LINE_SHORTFALL} AS shortfall
     FROM project_line AS line JOIN project ON project.id = line.project_id ${JOIN_PART}
     WHERE line.part_id = ? ORDER BY project.updated_at DESC, project.rowid DESC`,
    [partId],
  );
}
