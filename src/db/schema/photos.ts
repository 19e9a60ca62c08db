import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { fileEntries } from './fileEntries';

/**
 * The crawl inserts `fileId`, `sortTime`, `searchText` and the companion columns, and replaces the
 * row when the file changes. The photo service fills in the rest.
 */
export const photos = sqliteTable(
  'photo',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    fileId: integer()
      .notNull()
      .unique()
      .references(() => fileEntries.id, { onDelete: 'cascade' }),
    /** The name of the RAW file of the same shot, in the same directory. It has no row itself. */
    rawName: text(),
    /** The name of the Live Photo clip, in the same directory. */
    liveClipName: text(),
    /** Wall-clock time as if it were UTC: `takenAt`, or else the local modification time. */
    sortTime: integer().notNull(),
    searchText: text().notNull(),
    metadataState: text({ enum: ['pending', 'read', 'failed'] })
      .notNull()
      .default('pending'),
    /** Camera-local ISO 8601 without an offset. */
    takenAt: text(),
    /** As stored, before `orientation` is applied. */
    width: integer(),
    height: integer(),
    /** The EXIF orientation, from 1 to 8. */
    orientation: integer(),
    cameraMake: text(),
    cameraModel: text(),
    lens: text(),
    aperture: real(),
    shutter: text(),
    iso: integer(),
    lat: real(),
    lon: real(),
  },
  (table) => [
    index('photo_sort_time').on(table.sortTime),
    index('photo_search').on(table.sortTime, table.searchText),
    index('photo_pending')
      .on(table.sortTime)
      .where(sql`metadataState = 'pending'`),
  ],
);
