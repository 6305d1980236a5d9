export const importsMigration = `
CREATE TABLE import_record (
  operation_id TEXT PRIMARY KEY REFERENCES operation (id),
  content_hash TEXT NOT NULL,
  -- JSON: what the import created and filled in.
  undo_data TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX import_record_by_content ON import_record (content_hash);
`;
