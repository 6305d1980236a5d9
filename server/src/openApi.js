import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { photoUploadSchema, uploadedPhotoSchema } from './media/schemas.js';
import { cloudPartSchema, partInputSchema, partPageSchema } from './parts/schemas.js';
import { cloudProjectSchema, projectInputSchema, projectPageSchema } from './projects/schemas.js';
import {
  idempotencyHeadersSchema,
  listQuerySchema,
  recordParamsSchema,
} from './records/schemas.js';
import { reportInputSchema } from './reports/schemas.js';

const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.number(),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    unknownPhotoUrls: z
      .array(z.string())
      .optional()
      .meta({ description: 'With 400: the photos to upload again' }),
    isBanned: z.boolean().optional().meta({ description: 'With 403: the install is banned' }),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details' });

const ERROR_DESCRIPTIONS = {
  400: 'Invalid input; `errors` names the fields',
  401: 'X-Install-Id is missing or not a UUID',
  403: 'The install is not the owner, or is banned',
  404: 'Not found',
  413: 'The body is too large',
  415: 'Not a JPEG, PNG or WebP image',
  429: 'Write rate limit exceeded; see the Retry-After header',
  503: 'The database is unavailable',
};
const WRITE_ERRORS = [401, 403, 429, 503];

function describeJson(description, schema) {
  return { description, content: { 'application/json': { schema } } };
}

function describeBody(schema, mediaType = 'application/json') {
  return { required: true, content: { [mediaType]: { schema } } };
}

function describeErrors(statuses) {
  const content = { 'application/problem+json': { schema: problemSchema } };
  return Object.fromEntries(
    statuses.map((status) => [status, { description: ERROR_DESCRIPTIONS[status], content }]),
  );
}

function describeList(path, operationId, pageSchema) {
  return {
    method: 'get',
    path,
    operationId,
    request: { query: listQuerySchema },
    responses: {
      200: describeJson('One page, newest first', pageSchema),
      ...describeErrors([400, 401, 503]),
    },
  };
}

function describeCreate(path, operationId, inputSchema, recordSchema) {
  return {
    method: 'post',
    path,
    operationId,
    request: { headers: idempotencyHeadersSchema, body: describeBody(inputSchema) },
    responses: {
      201: describeJson('The published record', recordSchema),
      ...describeErrors([400, 413, ...WRITE_ERRORS]),
    },
  };
}

function describeDelete(path, operationId) {
  return {
    method: 'delete',
    path,
    operationId,
    request: { params: recordParamsSchema },
    responses: {
      204: { description: 'The record and its photos are deleted' },
      ...describeErrors([404, ...WRITE_ERRORS]),
    },
  };
}

const operations = [
  describeList('/projects', 'listProjects', projectPageSchema),
  describeCreate('/projects', 'createProject', projectInputSchema, cloudProjectSchema),
  {
    method: 'get',
    path: '/projects/{cloudId}',
    operationId: 'getProject',
    request: { params: recordParamsSchema },
    responses: {
      200: describeJson('The project', cloudProjectSchema),
      ...describeErrors([404, 503]),
    },
  },
  {
    method: 'put',
    path: '/projects/{cloudId}',
    operationId: 'updateProject',
    request: { params: recordParamsSchema, body: describeBody(projectInputSchema) },
    responses: {
      200: describeJson('The updated project', cloudProjectSchema),
      ...describeErrors([400, 404, 413, ...WRITE_ERRORS]),
    },
  },
  describeDelete('/projects/{cloudId}', 'deleteProject'),
  describeList('/parts', 'listParts', partPageSchema),
  describeCreate('/parts', 'createPart', partInputSchema, cloudPartSchema),
  describeDelete('/parts/{cloudId}', 'deletePart'),
  {
    method: 'post',
    path: '/media',
    operationId: 'uploadPhoto',
    request: { body: describeBody(photoUploadSchema, 'multipart/form-data') },
    responses: {
      201: describeJson('The stored photo', uploadedPhotoSchema),
      ...describeErrors([400, 413, 415, ...WRITE_ERRORS]),
    },
  },
  {
    method: 'get',
    path: '/media/{name}',
    operationId: 'getPhoto',
    security: [],
    request: { params: z.object({ name: z.string() }) },
    responses: {
      200: {
        description: 'A photo or its thumbnail',
        content: { 'image/jpeg': { schema: z.string().meta({ format: 'binary' }) } },
      },
      ...describeErrors([404]),
    },
  },
  {
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    request: { body: describeBody(reportInputSchema) },
    responses: {
      204: { description: 'The report is recorded' },
      ...describeErrors([400, 404, 413, ...WRITE_ERRORS]),
    },
  },
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    security: [],
    responses: {
      200: describeJson('The database answers', z.object({ status: z.string() })),
      ...describeErrors([503]),
    },
  },
];

export function buildOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'installId', {
    type: 'apiKey',
    in: 'header',
    name: 'X-Install-Id',
    description: 'A random UUID that the app creates on first launch. Optional on reads.',
  });
  for (const operation of operations) {
    const security = operation.method === 'get' ? [{}, { installId: [] }] : [{ installId: [] }];
    registry.registerPath({ security, ...operation });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tinkertray library API', version: '1.0.0' },
  });
}
