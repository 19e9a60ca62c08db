import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DownloadError, DownloadState } from '../../lib/downloads/types';
import type { RemoteFile, Video } from '../../lib/media/types';

export interface StoredSubtitle {
  /** The file name on the server, which holds the language and flags. */
  name: string;
  /** Relative to the document directory. */
  localPath: string;
}

/** User data: it has no foreign key, so that no crawl can delete it. */
export const downloads = sqliteTable('download', {
  id: integer().primaryKey({ autoIncrement: true }),
  contentKey: text().notNull().unique(),
  /** The video as it was indexed, so that it stays in the library when its source is gone. */
  video: text({ mode: 'json' }).$type<Video>().notNull(),
  /** The location and version of the file that the local bytes came from. */
  source: text({ mode: 'json' }).$type<RemoteFile>().notNull(),
  serverId: integer().notNull(),
  state: text().$type<DownloadState>().notNull(),
  /** The queue runs in descending `priority`, then in ascending `id`. */
  priority: integer().notNull().default(0),
  /** The contiguous prefix that is flushed to disk. */
  bytesDone: integer().notNull(),
  bytesTotal: integer().notNull(),
  /** Relative to the document directory. */
  localPath: text().notNull(),
  /** Null until the sidecar subtitles of `source` have been copied. */
  subtitles: text({ mode: 'json' }).$type<StoredSubtitle[]>(),
  isArtworkPinned: integer({ mode: 'boolean' }).notNull().default(false),
  error: text().$type<DownloadError>(),
  createdAt: integer().notNull(),
});

export type DownloadRecord = typeof downloads.$inferSelect;
