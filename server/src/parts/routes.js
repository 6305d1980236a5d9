import { Router } from 'express';
import { parseJsonBody } from '../http/jsonBody.js';
import { parseInput } from '../http/validation.js';
import { parseCloudId, parseIdempotencyKey, parseListRequest } from '../records/requests.js';
import { serializePage } from '../records/serializers.js';
import { buildPartContent, serializePart } from './mapping.js';
import { partInputSchema } from './schemas.js';

export function createPartRouter({ partStore, guardWrite }) {
  const router = Router();

  router.get('/', async (request, response) => {
    const filter = parseListRequest(request);
    const result = await partStore.findPage(filter);
    response.json(serializePage(result, filter.page, (row) => serializePart(row, request.ownerId)));
  });

  router.post('/', guardWrite, parseJsonBody, async (request, response) => {
    const row = await partStore.createRecord({
      ownerId: request.ownerId,
      idempotencyKey: parseIdempotencyKey(request),
      content: buildPartContent(parseInput(partInputSchema, request.body)),
    });
    response.status(201).json(serializePart(row, request.ownerId));
  });

  router.delete('/:cloudId', guardWrite, async (request, response) => {
    await partStore.deleteRecord({ cloudId: parseCloudId(request), ownerId: request.ownerId });
    response.status(204).end();
  });

  return router;
}
