export const projectsMigration = `
CREATE TABLE project (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (title <> ''),
  description TEXT NOT NULL,
  search_text TEXT NOT NULL,
  is_on_shopping_list INTEGER NOT NULL DEFAULT 1,
  share_state TEXT NOT NULL DEFAULT 'local'
    CHECK (share_state IN ('local', 'publishing', 'shared', 'failed')),
  cloud_id TEXT,
  -- The ownerId that the project was shared under.
  cloud_owner_id TEXT,
  shared_at INTEGER,
  -- Digest of the content that was last shared; a different one means the share is out of date.
  shared_content_hash TEXT,
  source_cloud_id TEXT,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX project_by_update ON project (updated_at);
CREATE INDEX project_by_source ON project (source_cloud_id) WHERE source_cloud_id IS NOT NULL;

CREATE TABLE project_photo (
  project_id TEXT NOT NULL REFERENCES project (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  photo_path TEXT NOT NULL,
  PRIMARY KEY (project_id, position)
) STRICT;
CREATE INDEX project_photo_by_photo ON project_photo (photo_path);

CREATE TABLE step (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES project (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  text TEXT NOT NULL,
  photo_path TEXT,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX step_by_project ON step (project_id, position);
CREATE INDEX step_by_photo ON step (photo_path) WHERE photo_path IS NOT NULL;

-- A line is linked (part_id) or free text (brand, part_number, free_text).
CREATE TABLE project_line (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES project (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  part_id TEXT REFERENCES part (id),
  brand TEXT NOT NULL DEFAULT '',
  part_number TEXT NOT NULL DEFAULT '',
  free_text TEXT NOT NULL DEFAULT '',
  required_qty INTEGER NOT NULL CHECK (required_qty BETWEEN 1 AND 999999),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  UNIQUE (part_id, project_id),
  CHECK (part_id IS NOT NULL OR part_number <> '' OR free_text <> '')
) STRICT;
CREATE INDEX project_line_by_project ON project_line (project_id, position);

CREATE TRIGGER part_deleted BEFORE DELETE ON part BEGIN
  UPDATE project_line
  SET part_id = NULL, brand = old.brand, part_number = old.part_number, free_text = old.description
  WHERE part_id = old.id;
END;

CREATE TABLE project_build (
  operation_id TEXT PRIMARY KEY REFERENCES operation (id),
  project_id TEXT NOT NULL REFERENCES project (id) ON DELETE CASCADE,
  build_count INTEGER NOT NULL CHECK (build_count > 0),
  -- Restored when the build is undone.
  was_on_shopping_list INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX project_build_by_project ON project_build (project_id);

CREATE VIEW photo_reference AS
  SELECT photo_path FROM part WHERE photo_path IS NOT NULL
  UNION ALL SELECT photo_path FROM project_photo
  UNION ALL SELECT photo_path FROM step WHERE photo_path IS NOT NULL;
`;
