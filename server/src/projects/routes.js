import { Router } from 'express';
import { parseJsonBody } from '../http/jsonBody.js';
import { parseInput } from '../http/validation.js';
import { parseCloudId, parseIdempotencyKey, parseListRequest } from '../records/requests.js';
import { serializePage } from '../records/serializers.js';
import { buildProjectContent, serializeProject, serializeProjectSummary } from './mapping.js';
import { projectInputSchema } from './schemas.js';

export function createProjectRouter({ projectStore, guardWrite }) {
  const router = Router();

  router.get('/', async (request, response) => {
    const filter = parseListRequest(request);
    const result = await projectStore.findPage(filter);
    response.json(
      serializePage(result, filter.page, (row) => serializeProjectSummary(row, request.ownerId)),
    );
  });

  router.get('/:cloudId', async (request, response) => {
    const row = await projectStore.getRecord(parseCloudId(request));
    response.json(serializeProject(row, request.ownerId));
  });

  router.post('/', guardWrite, parseJsonBody, async (request, response) => {
    const row = await projectStore.createRecord({
      ownerId: request.ownerId,
      idempotencyKey: parseIdempotencyKey(request),
      content: buildProjectContent(parseInput(projectInputSchema, request.body)),
    });
    response.status(201).json(serializeProject(row, request.ownerId));
  });

  router.put('/:cloudId', guardWrite, parseJsonBody, async (request, response) => {
    const row = await projectStore.updateRecord({
      cloudId: parseCloudId(request),
      ownerId: request.ownerId,
      content: buildProjectContent(parseInput(projectInputSchema, request.body)),
    });
    response.json(serializeProject(row, request.ownerId));
  });

  router.delete('/:cloudId', guardWrite, async (request, response) => {
    await projectStore.deleteRecord({ cloudId: parseCloudId(request), ownerId: request.ownerId });
    response.status(204).end();
  });

  return router;
}
