import { randomUUID } from 'node:crypto';
import { normalizeSearchText, splitSearchWords } from '../../src/domain/text';
import { createPhotoStore } from './photoStore';
import { parseInput, ProblemError } from './problems';
import { RECORD_KINDS } from './recordKinds';

const PAGE_SIZE = 20;

/** Every word must occur. A word of one or two characters must start a word or a unit. */
function matchesQuery(record, query) {
  const text = normalizeSearchText(
    RECORD_KINDS[record.kind].listSearchFields(record.content).join(' '),
  );
  const segments = text.split(/[^\p{L}\p{N}]+|(?<=\p{N})(?=\p{L})/u);
  return splitSearchWords(query).every((word) =>
    /^[\p{Ll}\p{N}]{1,2}$/u.test(word)
      ? segments.some((segment) => segment.startsWith(word))
      : text.includes(word),
  );
}

function listPhotoUrls(record) {
  return RECORD_KINDS[record.kind].listPhotoUrls(record.content);
}

function serializeFields({ cloudId, ownerId, idempotencyKey, createdAt, updatedAt }, viewerId) {
  const isOwner = ownerId === viewerId;
  const ownerFields = isOwner && idempotencyKey ? { idempotencyKey } : {};
  return { cloudId, ownerId, isOwner, ...ownerFields, createdAt, updatedAt };
}

export function serializeDetail(record, viewerId) {
  const content = RECORD_KINDS[record.kind].serializeDetail(record.content);
  return { ...serializeFields(record, viewerId), ...content };
}

function serializeSummary(record, viewerId) {
  const content = RECORD_KINDS[record.kind].serializeSummary(record.content);
  return { ...serializeFields(record, viewerId), ...content };
}

/** The server's state and rules. `kind` is 'project' or 'part'. */
export function createLibrary() {
  const photoStore = createPhotoStore();
  const recordsById = new Map();
  const reports = [];

  function listRecords(kind) {
    return [...recordsById.values()].filter((record) => record.kind === kind).reverse();
  }

  function findPage(kind, { query, page, isOwnedOnly, viewerId }) {
    const matches = listRecords(kind).filter(
      (record) => (!isOwnedOnly || record.ownerId === viewerId) && matchesQuery(record, query),
    );
    const records = matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
    return {
      items: records.map((record) => serializeSummary(record, viewerId)),
      page,
      hasNextPage: matches.length > page * PAGE_SIZE,
    };
  }

  function getRecord(kind, cloudId) {
    const record = recordsById.get(cloudId);
    if (record?.kind !== kind) {
      throw new ProblemError(404, 'No record has this cloudId');
    }
    return record;
  }

  function getOwnedRecord(kind, cloudId, ownerId) {
    const record = getRecord(kind, cloudId);
    if (record.ownerId !== ownerId) {
      throw new ProblemError(403, 'Only the owner can change this record');
    }
    return record;
  }

  function deleteUnreferencedPhotos(urls) {
    const referencedUrls = [...recordsById.values()].flatMap(listPhotoUrls);
    urls.filter((url) => !referencedUrls.includes(url)).forEach(photoStore.deletePhoto);
  }

  function saveRecord(baseRecord, input) {
    const content = parseInput(RECORD_KINDS[baseRecord.kind].inputSchema, input);
    const record = { ...baseRecord, content, updatedAt: Date.now() };
    photoStore.assertOwnership(record.ownerId, listPhotoUrls(record));
    recordsById.set(record.cloudId, record);
    if (baseRecord.content) {
      deleteUnreferencedPhotos(listPhotoUrls(baseRecord));
    }
    return record;
  }

  function createRecord(kind, { ownerId, idempotencyKey, input, createdAt = Date.now() }) {
    const existingRecord = listRecords(kind).find(
      (record) =>
        idempotencyKey && record.idempotencyKey === idempotencyKey && record.ownerId === ownerId,
    );
    const newRecord = { kind, cloudId: randomUUID(), ownerId, idempotencyKey, createdAt };
    return saveRecord(existingRecord ?? newRecord, input);
  }

  function deleteRecord(cloudId) {
    const photoUrls = listPhotoUrls(recordsById.get(cloudId));
    recordsById.delete(cloudId);
    deleteUnreferencedPhotos(photoUrls);
  }

  return {
    photoStore,
    reports,
    listRecords,
    findPage,
    getRecord,
    getOwnedRecord,
    createRecord,
    saveRecord,
    deleteRecord,
  };
}
