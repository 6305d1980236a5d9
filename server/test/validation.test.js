import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';

const TWO_MEGABYTES = 2 * 1024 * 1024;

const createText = (length) => 'x'.repeat(length);
const createList = (length, item) => Array.from({ length }, () => item);
const createUrl = (length) => 'https://example.com/'.padEnd(length, 'x');
const project = (fields) => ['/projects', { title: 'Clock', ...fields }];
const part = (fields) => ['/parts', { partNumber: 'NE555P', ...fields }];
const step = { order: 0, text: 'Solder' };
const requiredPart = { partNumber: 'NE555P', qty: 1 };

describe.for([
  ['title', 120, (size) => project({ title: createText(size) })],
  ['description', 5000, (size) => project({ description: createText(size) })],
  ['steps.0.text', 2000, (size) => project({ steps: [{ ...step, text: createText(size) }] })],
  ['steps', 100, (size) => project({ steps: createList(size, step) })],
  ['parts', 300, (size) => project({ parts: createList(size, requiredPart) })],
  ['photoUrls', 10, (size, photoUrl) => project({ photoUrls: createList(size, photoUrl) })],
  ['parts.0.qty', 999_999, (qty) => project({ parts: [{ ...requiredPart, qty }] })],
  ['brand', 200, (size) => part({ brand: createText(size) })],
  ['partNumber', 200, (size) => part({ partNumber: createText(size) })],
  ['description', 200, (size) => part({ description: createText(size) })],
  ['category', 200, (size) => part({ category: createText(size) })],
  ['datasheetUrl', 2000, (size) => part({ datasheetUrl: createUrl(size) })],
])('%s, limited to %i,', ([field, limit, buildRequest]) => {
  test('passes at the limit', async ({ owner }) => {
    const response = await owner.post(...buildRequest(limit, await owner.uploadPhoto()));

    expect(response.status).toBe(201);
  });

  test('is refused by name past the limit', async ({ owner }) => {
    const response = await owner.post(...buildRequest(limit + 1, await owner.uploadPhoto()));

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });
});

test.for([
  ['a blank title', 'title', project({ title: '  ' })],
  ['NUL', 'title', project({ title: 'a\0b' })],
  ['an unpaired surrogate', 'steps.0.text', project({ steps: [{ ...step, text: '\ud800' }] })],
  ['a quantity of 0', 'parts.0.qty', project({ parts: [{ ...requiredPart, qty: 0 }] })],
  ['a fractional quantity', 'parts.0.qty', project({ parts: [{ ...requiredPart, qty: 1.5 }] })],
  ['steps that are no array', 'steps', project({ steps: 'Solder' })],
  ['a part with a brand alone', 'partNumber', part({ brand: 'TI', partNumber: '' })],
  ['a script URL', 'datasheetUrl', part({ datasheetUrl: 'javascript:alert(1)' })],
  ['an array body', 'body', ['/projects', []]],
  ['no body', 'body', ['/projects', undefined]],
  ['a malformed id', 'cloudId', ['/reports', { targetType: 'part', cloudId: '1', reason: 'x' }]],
])('%s is a 400 that names %s', async ([, field, request], { owner }) => {
  expect((await owner.post(...request)).body).toMatchObject({ status: 400, errors: [{ field }] });
});

test('malformed JSON gets problem details without a stack trace', async ({ owner }) => {
  const response = await owner.post('/projects', '{"title":').type('json');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toEqual({
    type: 'about:blank',
    title: 'Bad Request',
    status: 400,
    detail: 'body: must be a valid JSON object',
    errors: [{ field: 'body', message: 'must be a valid JSON object' }],
  });
});

test.for([
  [TWO_MEGABYTES, 201],
  [TWO_MEGABYTES + 1, 413],
])('a JSON body of %i bytes is %i', async ([byteCount, expectedStatus], { owner }) => {
  const body = '{"title":"Clock"}'.padEnd(byteCount);

  expect((await owner.post('/projects', body).type('json')).status).toBe(expectedStatus);
});

test('an oversized array is refused without validating its items', async ({ owner }) => {
  const response = await owner.post(...project({ steps: createList(600_000, {}) }));

  expect(response.body.errors).toMatchObject([{ field: 'steps' }]);
});

test('at most 20 errors are listed', async ({ owner }) => {
  const response = await owner.post(...project({ steps: createList(100, {}) }));

  expect(response.body.errors).toHaveLength(20);
});

test.for([
  [200, 201],
  [201, 400],
])('an idempotency key of %i characters is %i', async ([length, expectedStatus], { owner }) => {
  const response = await owner.post(...project()).set('Idempotency-Key', createText(length));

  expect(response.status).toBe(expectedStatus);
});

test.for([
  ['q of 200 characters', 200, `q=${createText(200)}`],
  ['q of 201 characters', 400, `q=${createText(201)}`],
  ['q with NUL', 400, 'q=a%00b'],
  ['q twice', 400, 'q=a&q=b'],
  ['q with invalid UTF-8', 200, 'q=%ff'],
  ['page 500', 200, 'page=500'],
  ['page 501', 400, 'page=501'],
  ['page 0', 400, 'page=0'],
  ['a page that is no number', 400, 'page=first'],
])('a list with %s is %i', async ([, expectedStatus, query], { owner }) => {
  expect((await owner.get(`/projects?${query}`)).status).toBe(expectedStatus);
});

test.for([
  ['get', '/projects/123', 404],
  ['put', '/projects/%00', 404],
  ['delete', '/parts/not-a-uuid', 404],
  ['get', '/projects/%E0%A4%A', 400],
  ['get', '/unknown', 404],
])('%s %s is %i', async ([method, path, expectedStatus], { owner }) => {
  expect((await owner[method](path)).body.status).toBe(expectedStatus);
});

test('a body cannot set the owner or the id', async ({ owner }) => {
  const record = await owner.createProject({ ownerId: 'other', id: 'chosen', cloudId: 'chosen' });

  expect(record.isOwner).toBe(true);
  expect(record.cloudId).not.toBe('chosen');
});

test('steps are returned in ascending order', async ({ owner }) => {
  const steps = [
    { order: 2, text: 'Test' },
    { order: 1, text: 'Solder' },
  ];

  expect((await owner.createProject({ steps })).steps).toMatchObject([{ order: 1 }, { order: 2 }]);
});
