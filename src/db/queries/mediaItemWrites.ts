import { and, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';
import type { Video } from '../../lib/media/types';
import type { Queryable } from '../database';
import { downloads } from '../schema/downloads';
import { mediaItems } from '../schema/mediaItems';
import { photos } from '../schema/photos';
import { buildBulkUpsert, buildJsonList } from './bulk';

export type MediaItemRow = typeof mediaItems.$inferInsert;
export type PhotoRow = typeof photos.$inferInsert;

/** An existing item keeps its ID, duration, dimensions and `addedAt`. */
export async function upsertMediaItems(database: Queryable, rows: MediaItemRow[]): Promise<void> {
  if (rows[0] === undefined) return;
  const updatedColumns = Object.keys(rows[0]).filter(
    (column) => column !== 'fileId' && column !== 'addedAt',
  );
  await database.run(buildBulkUpsert(mediaItems, rows, ['fileId'], updatedColumns));
}

/** An existing photo keeps its ID and its metadata. */
export async function upsertPhotos(database: Queryable, rows: PhotoRow[]): Promise<void> {
  if (rows.length > 0)
    await database.run(buildBulkUpsert(photos, rows, ['fileId'], ['rawName', 'liveClipName']));
}

export async function deletePhotos(database: Queryable, fileIds: number[]): Promise<void> {
  if (fileIds.length > 0)
    await database.delete(photos).where(inArray(photos.fileId, buildJsonList(fileIds)));
}

/** Resolves to the content keys of the deleted items. */
export async function deleteMediaItems(database: Queryable, fileIds: number[]): Promise<string[]> {
  if (fileIds.length === 0) return [];
  const rows = await database
    .delete(mediaItems)
    .where(inArray(mediaItems.fileId, buildJsonList(fileIds)))
    .returning({ contentKey: mediaItems.contentKey });
  return rows.map(({ contentKey }) => contentKey);
}

/**
 * Makes the largest file of each content key its primary version. All versions get the earliest
 * `addedAt`, so that a moved or upgraded video does not return to Recently Added.
 */
export async function updatePrimaryVersions(
  database: Queryable,
  contentKeys: string[],
): Promise<void> {
  if (contentKeys.length === 0) return;
  await database.run(sql`
    UPDATE media_item SET isPrimary = version.isPrimary, addedAt = version.addedAt
    FROM (
      SELECT item.id,
        row_number() OVER (PARTITION BY contentKey ORDER BY size DESC NULLS LAST, path, shareId) = 1 AS isPrimary,
        min(addedAt) OVER (PARTITION BY contentKey) AS addedAt
      FROM media_item item LEFT JOIN file_entry ON file_entry.id = item.fileId
      WHERE contentKey IN (
        SELECT contentKey FROM media_item WHERE contentKey IN ${buildJsonList(contentKeys)}
        GROUP BY contentKey HAVING count(*) > 1 OR NOT max(isPrimary))
    ) version
    WHERE media_item.id = version.id`);
}

export async function selectKeysWithoutPrimary(database: Queryable): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    SELECT DISTINCT contentKey FROM media_item item
    WHERE type IN ('movie', 'episode', 'homeVideo') AND isPrimary = 0
      AND NOT EXISTS (SELECT 1 FROM media_item WHERE contentKey = item.contentKey AND isPrimary)`);
  return rows.flat();
}

/** Deletes the items without a file whose download is gone or whose source is back. */
export function deleteObsoleteDownloadItems(
  database: Queryable,
): Promise<{ contentKey: string; titleKey: string }[]> {
  return database
    .delete(mediaItems)
    .where(
      and(
        isNull(mediaItems.fileId),
        sql`(contentKey NOT IN (SELECT contentKey FROM download) OR EXISTS (
          SELECT 1 FROM media_item other WHERE other.contentKey = media_item.contentKey AND other.fileId IS NOT NULL))`,
      ),
    )
    .returning({ contentKey: mediaItems.contentKey, titleKey: mediaItems.titleKey });
}

export function selectDownloadsWithoutItem(
  database: Queryable,
): Promise<{ video: Video; createdAt: number }[]> {
  const items = database
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .where(eq(mediaItems.contentKey, downloads.contentKey));
  return database
    .select({ video: downloads.video, createdAt: downloads.createdAt })
    .from(downloads)
    .where(notExists(items));
}
