import { projectSchema } from '../../domain/projects/project';
import { normalizeSearchText } from '../../domain/text';
import { parseOrThrow } from '../../domain/validation';
import { insertRows, JSON_LIST } from '../batch';
import { createProjectDeletedError } from '../missingRecordErrors';
import { listProjectLines, replaceProjectLines } from './projectLineRepository';

/**
 * @returns {Promise<object | null>} The project, with `photoPaths`, `steps` as
 *   `{ id, text, photoPath }[]` and `lines` as `ProjectLine[]`, each in order.
 */
export async function getProject(database, projectId) {
  const [project, photos, steps, lines] = await Promise.all([
    database.getFirst(
      `SELECT id, title, description, is_on_shopping_list AS isOnShoppingList,
         share_state AS shareState, cloud_id AS cloudId, cloud_owner_id AS cloudOwnerId,
         shared_at AS sharedAt, shared_content_hash AS sharedContentHash,
         source_cloud_id AS sourceCloudId, created_at AS createdAt, updated_at AS updatedAt
       FROM project WHERE id = ?`,
      [projectId],
    ),
    database.getAll(
      'SELECT photo_path AS path FROM project_photo WHERE project_id = ? ORDER BY position',
      [projectId],
    ),
    database.getAll(
      'SELECT id, text, photo_path AS photoPath FROM step WHERE project_id = ? ORDER BY position',
      [projectId],
    ),
    listProjectLines(database, projectId),
  ]);
  if (!project) return null;
  return {
    ...project,
    isOnShoppingList: Boolean(project.isOnShoppingList),
    photoPaths: photos.map((photo) => photo.path),
    steps,
    lines,
  };
}

export function createProjectSearchText({ title, description }) {
  return normalizeSearchText(`${title}\n${description}`);
}

/**
 * Validates and stores a project's whole content (`projectSchema`): a new project without `id`.
 * `sourceCloudId` and `isOnShoppingList` apply to a new project only. Returns the project's id.
 */
export function saveProject(
  database,
  { id, sourceCloudId = null, isOnShoppingList = true, ...fields },
) {
  return database.transaction(async (transaction) => {
    const { title, description, photoPaths, steps, lines } = parseOrThrow(projectSchema, fields);
    const projectId = id ?? transaction.createId();
    const searchText = createProjectSearchText({ title, description });
    const now = Date.now();

    if (id) {
      const { changes } = await transaction.run(
        'UPDATE project SET title = ?, description = ?, search_text = ?, updated_at = ? WHERE id = ?',
        [title, description, searchText, now, id],
      );
      if (changes === 0) throw createProjectDeletedError(id);
    } else {
      await transaction.run(
        `INSERT INTO project (id, title, description, search_text, is_on_shopping_list,
           source_cloud_id, created_at, updated_at) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          projectId,
          title,
          description,
          searchText,
          Number(isOnShoppingList),
          sourceCloudId,
          now,
          now,
        ],
      );
    }

    // The steps and lines of a copied project still carry the original's ids.
    const resolveIds = (items) => (id ? items : items.map((item) => ({ ...item, id: null })));
    await replacePhotos(transaction, { projectId, photoPaths });
    await replaceSteps(transaction, { projectId, steps: resolveIds(steps) });
    await replaceProjectLines(transaction, { projectId, lines: resolveIds(lines) });
    return projectId;
  });
}

export async function setProjectOnShoppingList(database, { projectId, isOnShoppingList }) {
  await database.run('UPDATE project SET is_on_shopping_list = ? WHERE id = ?', [
    Number(isOnShoppingList),
    projectId,
  ]);
}

/** Returns the project's photo paths, to delete after the commit. */
export function deleteProjectRow(database, projectId) {
  return database.transaction(async (transaction) => {
    const photos = await transaction.getAll(
      `SELECT photo_path AS path FROM project_photo WHERE project_id = ?
       UNION SELECT photo_path FROM step WHERE project_id = ? AND photo_path IS NOT NULL`,
      [projectId, projectId],
    );
    await transaction.run('DELETE FROM project WHERE id = ?', [projectId]);
    return photos.map((photo) => photo.path);
  });
}

async function replacePhotos(transaction, { projectId, photoPaths }) {
  await transaction.run('DELETE FROM project_photo WHERE project_id = ?', [projectId]);
  await insertRows(transaction, 'project_photo', [...photoPaths.entries()], ([position, path]) => ({
    project_id: projectId,
    position,
    photo_path: path,
  }));
}

async function replaceSteps(transaction, { projectId, steps }) {
  await transaction.run(`DELETE FROM step WHERE project_id = ? AND id NOT IN ${JSON_LIST}`, [
    projectId,
    JSON.stringify(steps.map((step) => step.id).filter(Boolean)),
  ]);
  const now = Date.now();
  await insertRows(
    transaction,
    'step',
    [...steps.entries()],
    ([position, step]) => ({
      id: step.id ?? transaction.createId(),
      project_id: projectId,
      position,
      text: step.text,
      photo_path: step.photoPath,
      created_at: now,
      updated_at: now,
    }),
    `ON CONFLICT (id) DO UPDATE SET position = excluded.position, text = excluded.text,
       photo_path = excluded.photo_path, updated_at = excluded.updated_at`,
  );
}
