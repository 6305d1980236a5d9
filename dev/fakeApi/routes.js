import { createHash } from 'node:crypto';
import { z } from 'zod';
import { zReportInput } from '../../src/api/generated/schemas';
import { serializeDetail } from './library';
import { createValidationError, parseInput, ProblemError } from './problems';

const listQuerySchema = z.object({
  q: z.string().max(200).default(''),
  page: z.coerce.number().int().min(1).max(500).default(1),
  ownedOnly: z.enum(['true', 'false']).default('false'),
});

/** Returns null unless `installId` is a UUID. */
export function getOwnerId(installId) {
  return z.guid().safeParse(installId).success
    ? createHash('sha256').update(installId.toLowerCase()).digest('hex')
    : null;
}

function assertIdentified(ownerId) {
  if (ownerId === null) {
    throw new ProblemError(401, 'The X-Install-Id header must be a UUID');
  }
}

function createRecordHandlers(library, kind) {
  return {
    listRecords({ ownerId, query }) {
      const parameters = Object.fromEntries(Object.entries(query).filter(([, value]) => value));
      const { q, page, ownedOnly } = parseInput(listQuerySchema, parameters);
      const isOwnedOnly = ownedOnly === 'true';
      if (isOwnedOnly) {
        assertIdentified(ownerId);
      }
      const filter = { query: q, page, isOwnedOnly, viewerId: ownerId };
      return { status: 200, body: library.findPage(kind, filter) };
    },
    getRecord({ ownerId, id }) {
      return { status: 200, body: serializeDetail(library.getRecord(kind, id), ownerId) };
    },
    createRecord({ ownerId, idempotencyKey, body }) {
      const record = library.createRecord(kind, { ownerId, idempotencyKey, input: body });
      return { status: 201, body: serializeDetail(record, ownerId) };
    },
    updateRecord({ ownerId, id, body }) {
      const record = library.saveRecord(library.getOwnedRecord(kind, id, ownerId), body);
      return { status: 200, body: serializeDetail(record, ownerId) };
    },
    deleteRecord({ ownerId, id }) {
      library.deleteRecord(library.getOwnedRecord(kind, id, ownerId).cloudId);
      return { status: 204 };
    },
  };
}

/** Returns `handleRequest(request)`, which resolves to `{ status, headers?, body? }`. */
export function createRouter(library) {
  async function uploadPhoto({ ownerId, body }) {
    const photo = body?.get?.('photo');
    if (!photo?.arrayBuffer) {
      throw createValidationError('photo', 'must be a file in a multipart body');
    }
    const bytes = new Uint8Array(await photo.arrayBuffer());
    return { status: 201, body: { url: library.photoStore.addPhoto(ownerId, bytes) } };
  }

  function getPhoto({ path }) {
    const bytes = library.photoStore.findBytes(path);
    if (!bytes) {
      throw new ProblemError(404, 'No photo has this name');
    }
    return { status: 200, headers: { 'content-type': 'image/jpeg' }, body: bytes };
  }

  function createReport({ body }) {
    const report = parseInput(zReportInput, body);
    library.getRecord(report.targetType, report.cloudId);
    library.reports.push(report);
    return { status: 204 };
  }

  const projectHandlers = createRecordHandlers(library, 'project');
  const partHandlers = createRecordHandlers(library, 'part');
  const handlersByRoute = {
    'GET /projects': projectHandlers.listRecords,
    'POST /projects': projectHandlers.createRecord,
    'GET /projects/:id': projectHandlers.getRecord,
    'PUT /projects/:id': projectHandlers.updateRecord,
    'DELETE /projects/:id': projectHandlers.deleteRecord,
    'GET /parts': partHandlers.listRecords,
    'POST /parts': partHandlers.createRecord,
    'DELETE /parts/:id': partHandlers.deleteRecord,
    'POST /media': uploadPhoto,
    'GET /media/:id': getPhoto,
    'POST /reports': createReport,
    'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
  };

  return async function handleRequest(request) {
    const [, resource, id] = request.path.split('/');
    const handler = handlersByRoute[`${request.method} /${resource}${id ? '/:id' : ''}`];
    if (!handler) {
      throw new ProblemError(404, `No ${request.method} route matches this path`);
    }
    const ownerId = getOwnerId(request.installId);
    if (request.method !== 'GET') {
      assertIdentified(ownerId);
    }
    return handler({ ...request, ownerId, id });
  };
}
