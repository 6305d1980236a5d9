export const inventoryMigration = `
CREATE TABLE category (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  icon TEXT NOT NULL,
  color TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX category_by_name ON category (sort_key);

CREATE TABLE bin (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  note TEXT,
  -- Marks the default bin, whose name depends on the language at its creation.
  is_unsorted INTEGER NOT NULL DEFAULT 0,
  name_key TEXT NOT NULL UNIQUE,
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX bin_by_name ON bin (sort_key);
CREATE UNIQUE INDEX bin_unsorted ON bin (is_unsorted) WHERE is_unsorted;

CREATE TABLE part (
  -- The derived columns come first, because a search reads them from every row.
  search_text TEXT NOT NULL,
  category_search_text TEXT NOT NULL,
  value_text TEXT NOT NULL,
  identifier_text TEXT NOT NULL,
  title_sort_key TEXT NOT NULL,
  brand_sort_key TEXT NOT NULL,
  category_sort_key TEXT NOT NULL,
  description_sort_key TEXT NOT NULL,
  match_key TEXT NOT NULL,
  total_quantity INTEGER NOT NULL DEFAULT 0,
  id TEXT PRIMARY KEY,
  category_id TEXT REFERENCES category (id) ON DELETE SET NULL,
  minimum_quantity INTEGER CHECK (minimum_quantity BETWEEN 0 AND 999999),
  brand TEXT NOT NULL,
  part_number TEXT NOT NULL,
  description TEXT NOT NULL,
  datasheet_url TEXT,
  photo_path TEXT,
  retailer_product_id TEXT,
  retailer_url TEXT,
  source_cloud_id TEXT,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  CHECK (part_number <> '' OR description <> '')
) STRICT;
CREATE INDEX part_by_title ON part (title_sort_key);
CREATE INDEX part_by_brand ON part (brand_sort_key, title_sort_key);
CREATE INDEX part_by_category_name ON part (category_sort_key, title_sort_key);
CREATE INDEX part_by_description ON part (description_sort_key, title_sort_key);
CREATE INDEX part_by_quantity ON part (total_quantity, title_sort_key);
CREATE INDEX part_by_category ON part (category_id, title_sort_key);
CREATE INDEX part_by_category_brand ON part (category_id, brand_sort_key, title_sort_key);
CREATE INDEX part_by_category_description
  ON part (category_id, description_sort_key, title_sort_key);
CREATE INDEX part_by_category_quantity ON part (category_id, total_quantity, title_sort_key);
CREATE INDEX part_by_match_key ON part (match_key);
-- Holds every sort column, so that sorting the parts that run low does not read the table.
CREATE INDEX part_low_stock ON part (
  title_sort_key, brand_sort_key, category_sort_key, description_sort_key,
  total_quantity, minimum_quantity
) WHERE total_quantity < minimum_quantity;
CREATE INDEX part_by_photo ON part (photo_path) WHERE photo_path IS NOT NULL;
CREATE INDEX part_by_retailer_product ON part (retailer_product_id)
  WHERE retailer_product_id IS NOT NULL;

CREATE TRIGGER category_renamed AFTER UPDATE OF name ON category WHEN old.name <> new.name BEGIN
  UPDATE part SET category_sort_key = new.sort_key, category_search_text = new.search_text
  WHERE category_id = new.id;
END;
CREATE TRIGGER category_deleted BEFORE DELETE ON category BEGIN
  UPDATE part SET category_id = NULL, category_sort_key = '', category_search_text = ''
  WHERE category_id = old.id;
END;

CREATE TABLE stock_entry (
  part_id TEXT NOT NULL REFERENCES part (id) ON DELETE CASCADE,
  bin_id TEXT NOT NULL REFERENCES bin (id),
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 0 AND 999999),
  id TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (part_id, bin_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX stock_entry_by_bin ON stock_entry (bin_id);

CREATE TRIGGER stock_entry_inserted AFTER INSERT ON stock_entry WHEN new.quantity > 0 BEGIN
  UPDATE part SET total_quantity = total_quantity + new.quantity WHERE id = new.part_id;
END;
CREATE TRIGGER stock_entry_updated AFTER UPDATE OF quantity ON stock_entry BEGIN
  UPDATE part SET total_quantity = total_quantity + new.quantity - old.quantity
  WHERE id = new.part_id;
END;
CREATE TRIGGER stock_entry_deleted AFTER DELETE ON stock_entry WHEN old.quantity > 0 BEGIN
  UPDATE part SET total_quantity = total_quantity - old.quantity WHERE id = old.part_id;
END;

CREATE TABLE operation (
  id TEXT PRIMARY KEY,
  reason TEXT NOT NULL,
  -- The file name of an import, or the project title of a build.
  label TEXT,
  -- Exceeds the number of stored movements once one of the operation's parts is deleted.
  movement_count INTEGER NOT NULL DEFAULT 0,
  undone_at INTEGER,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE stock_movement (
  id INTEGER PRIMARY KEY,
  operation_id TEXT NOT NULL REFERENCES operation (id),
  part_id TEXT NOT NULL REFERENCES part (id) ON DELETE CASCADE,
  -- No foreign key: the history outlives a bin, and then shows bin_name.
  bin_id TEXT NOT NULL,
  bin_name TEXT NOT NULL,
  delta INTEGER NOT NULL,
  -- Whether the part was new to the bin, so that undo can remove the stock entry again.
  is_new_entry INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX stock_movement_by_part ON stock_movement (part_id);
CREATE INDEX stock_movement_by_operation ON stock_movement (operation_id);
`;
