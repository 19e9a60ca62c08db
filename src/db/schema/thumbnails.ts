import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The index of the thumbnail cache. A row's `id` names its file. */
export const thumbnails = sqliteTable(
  'thumbnail',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    key: text().notNull().unique(),
    state: text({ enum: ['rendering', 'ready', 'undecodable'] }).notNull(),
    byteCount: integer().notNull().default(0),
    /** For a video frame, the dimensions and duration are those of the video. */
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    durationSec: real(),
    lastUsedAt: integer().notNull(),
  },
  (table) => [index('thumbnail_last_used_at').on(table.lastUsedAt, table.byteCount)],
);

/** Artwork that is kept with a download, outside the cache. A row's `id` names its files. */
export const pinnedArtwork = sqliteTable(
  'pinned_artwork',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    /** Unlike a `contentKey`, it stays the same when the video is reclassified. */
    downloadId: integer().notNull(),
    /** Set for the artwork of the video's show; null for that of the video itself. */
    showKey: text(),
    shape: text({ enum: ['poster', 'landscape'] }).notNull(),
    origin: text({ enum: ['sidecar', 'frame'] }).notNull(),
    hasBlurredCopy: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('pinned_artwork_download').on(table.downloadId)],
);

export type Thumbnail = typeof thumbnails.$inferSelect;
export type PinnedArtwork = typeof pinnedArtwork.$inferSelect;
