import { and, asc, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { downloads, type DownloadRecord } from '../schema/downloads';
import { mediaItems } from '../schema/mediaItems';
import { playbackStates } from '../schema/playbackStates';

export function selectDownloads(database: Queryable): Promise<DownloadRecord[]> {
  return database.select().from(downloads).orderBy(desc(downloads.priority), asc(downloads.id));
}

export function selectDownload(
  database: Queryable,
  contentKey: string,
): Promise<DownloadRecord | undefined> {
  return database.select().from(downloads).where(eq(downloads.contentKey, contentKey)).get();
}

export async function selectWatchedDownloadIds(database: Queryable): Promise<number[]> {
  const rows = await database
    .select({ id: downloads.id })
    .from(downloads)
    .innerJoin(playbackStates, eq(playbackStates.contentKey, downloads.contentKey))
    .where(and(eq(downloads.state, 'done'), eq(playbackStates.finished, true)));
  return rows.map(({ id }) => id);
}

export async function selectWatchedKeys(
  database: Queryable,
  contentKeys: string[],
): Promise<string[]> {
  const rows = await database
    .select({ contentKey: playbackStates.contentKey })
    .from(playbackStates)
    .where(and(inArray(playbackStates.contentKey, contentKeys), eq(playbackStates.finished, true)));
  return rows.map(({ contentKey }) => contentKey);
}

export function insertDownload(
  database: Queryable,
  values: typeof downloads.$inferInsert,
): Promise<DownloadRecord> {
  return database.insert(downloads).values(values).returning().get();
}

export async function updateDownload(
  database: Queryable,
  downloadId: number,
  changes: Partial<DownloadRecord>,
): Promise<void> {
  await database.update(downloads).set(changes).where(eq(downloads.id, downloadId));
}

/** Copies each duration that the index has learned into `video`, which outlasts the index. */
export async function copyIndexedDurations(database: Queryable): Promise<void> {
  const durationSec = sql`(
    SELECT max(${mediaItems.durationSec}) FROM ${mediaItems} WHERE ${mediaItems.contentKey} = ${downloads.contentKey}
  )`;
  await database
    .update(downloads)
    .set({ video: sql`json_set(${downloads.video}, '$.durationSec', ${durationSec})` })
    .where(
      sql`json_extract(${downloads.video}, '$.durationSec') IS NULL AND ${durationSec} IS NOT NULL`,
    );
}

export async function deleteDownload(database: Queryable, downloadId: number): Promise<void> {
  await database.delete(downloads).where(eq(downloads.id, downloadId));
}
