import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

function defineTimestamp(name) {
  return timestamp(name, { withTimezone: true, precision: 3 });
}

/** The columns of every published record, project or part. */
function defineRecordColumns() {
  return {
    id: uuid('id').primaryKey().defaultRandom(),
    // Publication order. Unlike created_at it has no ties, so page boundaries are deterministic.
    sequence: bigint('sequence', { mode: 'number' }).generatedAlwaysAsIdentity(),
    ownerId: text('owner_id').notNull(),
    idempotencyKey: text('idempotency_key'),
    searchText: text('search_text').notNull(),
    createdAt: defineTimestamp('created_at').notNull().defaultNow(),
    updatedAt: defineTimestamp('updated_at').notNull().defaultNow(),
  };
}

function defineRecordIndexes(tableName, table) {
  return [
    uniqueIndex(`${tableName}_sequence_index`).on(table.sequence),
    index(`${tableName}_owner_index`).on(table.ownerId, table.sequence),
    uniqueIndex(`${tableName}_idempotency_index`).on(table.ownerId, table.idempotencyKey),
    index(`${tableName}_search_index`)
      .using('gin', table.searchText.op('gin_trgm_ops'))
      // Every search scans the pending list linearly, and reads far outnumber writes.
      .with({ fastupdate: 'off' }),
  ];
}

export const projects = pgTable(
  'projects',
  {
    ...defineRecordColumns(),
    title: text('title').notNull(),
    description: text('description').notNull(),
    photoUrls: jsonb('photo_urls').notNull(),
    steps: jsonb('steps').notNull(),
    parts: jsonb('parts').notNull(),
    // Derived on write, so that a list never reads the steps.
    stepCount: integer('step_count').notNull(),
    thumbnailUrl: text('thumbnail_url'),
  },
  (table) => defineRecordIndexes('projects', table),
);

export const parts = pgTable(
  'parts',
  {
    ...defineRecordColumns(),
    brand: text('brand').notNull(),
    partNumber: text('part_number').notNull(),
    category: text('category').notNull(),
    description: text('description').notNull(),
    datasheetUrl: text('datasheet_url'),
    photoUrl: text('photo_url'),
  },
  (table) => defineRecordIndexes('parts', table),
);

export const photos = pgTable(
  'photos',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    ownerId: text('owner_id').notNull(),
    // Null exactly while a record refers to the photo. An expired photo awaits deletion.
    expiresAt: defineTimestamp('expires_at'),
    createdAt: defineTimestamp('created_at').notNull().defaultNow(),
  },
  (table) => [index('photos_expiry_index').on(table.expiresAt).where(isNotNull(table.expiresAt))],
);

export const photoReferences = pgTable(
  'photo_references',
  {
    // A project id or a part id.
    recordId: uuid('record_id').notNull(),
    photoId: uuid('photo_id')
      .notNull()
      .references(() => photos.id),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.photoId] }),
    index('photo_references_photo_index').on(table.photoId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    recordId: uuid('record_id').notNull(),
    reporterId: text('reporter_id').notNull(),
    targetType: text('target_type').notNull(),
    reason: text('reason').notNull(),
    createdAt: defineTimestamp('created_at').notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.reporterId] })],
);

export const bannedOwners = pgTable('banned_owners', {
  ownerId: text('owner_id').primaryKey(),
  createdAt: defineTimestamp('created_at').notNull().defaultNow(),
});

// rate-limiter-flexible prescribes these columns and their order.
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
