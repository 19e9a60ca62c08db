import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { FileKind } from '../../lib/media/types';
import { shares } from './servers';

export const fileEntries = sqliteTable(
  'file_entry',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    shareId: integer()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    path: text()
      .notNull()
      .generatedAlwaysAs(sql`iif(parentPath = '', name, parentPath || '/' || name)`),
    parentPath: text().notNull(),
    name: text().notNull(),
    isDir: integer({ mode: 'boolean' }).notNull(),
    size: integer().notNull(),
    modifiedAt: integer().notNull(),
    kind: text().$type<FileKind>().notNull(),
    contentHash: text()
      .notNull()
      .generatedAlwaysAs(sql`size || '/' || modifiedAt || '/' || path`),
    seenInCrawl: integer().notNull(),
    /** The generation that first listed the entry. */
    addedInCrawl: integer().notNull().default(0),
    /** The hash of the listing slice that the entry was indexed with. */
    sliceHash: integer().notNull().default(0),
    /** The classifier version and the correction that the entry was classified with. */
    classifierKey: text().notNull().default(''),
  },
  (table) => [
    uniqueIndex('file_entry_location').on(table.shareId, table.parentPath, table.name),
    index('file_entry_slice').on(table.sliceHash),
  ],
);
