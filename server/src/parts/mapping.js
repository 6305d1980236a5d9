import { parts } from '../database/schema.js';
import { getThumbnailUrl } from '../media/photoUrls.js';
import { pickRecordColumns, serializeRecord } from '../records/serializers.js';
import { buildSearchText } from '../search/searchText.js';

export const partListColumns = {
  ...pickRecordColumns(parts),
  brand: parts.brand,
  partNumber: parts.partNumber,
  category: parts.category,
  description: parts.description,
  datasheetUrl: parts.datasheetUrl,
  photoUrl: parts.photoUrl,
};

/** Converts a validated PartInput to the record store's `content`. */
export function buildPartContent(input) {
  const searchText = buildSearchText([
    input.brand,
    input.partNumber,
    input.category,
    input.description,
  ]);
  return { values: { ...input, searchText }, photoUrls: input.photoUrl ? [input.photoUrl] : [] };
}

export function serializePart(row, viewerId) {
  return serializeRecord(row, viewerId, {
    brand: row.brand,
    partNumber: row.partNumber,
    category: row.category,
    description: row.description,
    datasheetUrl: row.datasheetUrl,
    photoUrl: row.photoUrl,
    thumbnailUrl: getThumbnailUrl(row.photoUrl),
  });
}
