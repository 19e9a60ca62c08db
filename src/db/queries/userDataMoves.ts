import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { FILE_KEY_PREFIX } from '../../lib/classification/contentKey';
import type { IndexedVideo } from '../../lib/crawl/successors';
import type { Queryable } from '../database';
import { downloads } from '../schema/downloads';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems } from '../schema/mediaItems';
import { playbackStates } from '../schema/playbackStates';
import { jsonList } from './bulk';
import { selectVideo } from './videos';

const USER_DATA_KEYS = sql`(SELECT contentKey FROM playback_state UNION SELECT contentKey FROM download)`;

function selectIndexedVideos(
  database: Queryable,
  condition: SQL | undefined,
): Promise<IndexedVideo[]> {
  const { id, shareId, path, size, modifiedAt, addedInCrawl, seenInCrawl } = fileEntries;
  const { contentKey, titleKey, year } = mediaItems;
  const identity = sql<string>`json_array(
    type, titleKey, season, episode, airDate, part, iif(type = 'episode' AND episode IS NULL, title, NULL))`;
  return database
    .select({
      fileId: id,
      contentKey,
      titleKey,
      year,
      identity,
      shareId,
      path,
      size,
      modifiedAt,
      addedInCrawl,
      seenInCrawl,
    })
    .from(mediaItems)
    .innerJoin(fileEntries, eq(id, mediaItems.fileId))
    .where(condition);
}

/** The videos that have user data and whose file is one of `fileIds`. */
export function selectLostVideos(database: Queryable, fileIds: number[]): Promise<IndexedVideo[]> {
  const hasUserData = sql`(
    EXISTS (SELECT 1 FROM playback_state WHERE playback_state.contentKey = media_item.contentKey) OR
    EXISTS (SELECT 1 FROM download WHERE download.contentKey = media_item.contentKey))`;
  return selectIndexedVideos(
    database,
    and(inArray(fileEntries.id, jsonList(fileIds)), hasUserData),
  );
}

/** The file-based keys of user data that no indexed file has. */
export async function selectOrphanedFileKeys(database: Queryable): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    SELECT contentKey FROM ${USER_DATA_KEYS} data WHERE contentKey LIKE ${`${FILE_KEY_PREFIX}%`}
      AND NOT EXISTS (SELECT 1 FROM media_item WHERE contentKey = data.contentKey AND fileId IS NOT NULL)`);
  return rows.flat();
}

/** The videos that do not match `isUnseen` and have one of `sizes` or `titleKeys`. */
export function selectSuccessorCandidates(
  database: Queryable,
  isUnseen: SQL,
  sizes: number[],
  titleKeys: string[],
): Promise<IndexedVideo[]> {
  const isSimilar = or(
    inArray(fileEntries.size, jsonList(sizes)),
    inArray(mediaItems.titleKey, jsonList(titleKeys)),
  );
  return selectIndexedVideos(database, and(sql`NOT ${isUnseen}`, isSimilar));
}

/**
 * Gives each new key the user data of its old key. The later playback state wins. An old key that
 * another file still has keeps its data. Resolves to whether anything changed.
 */
export async function moveUserData(
  database: Queryable,
  newKeysByOldKey: Map<string, string>,
): Promise<boolean> {
  if (newKeysByOldKey.size === 0) return false;
  const oldKeys = jsonList([...newKeysByOldKey.keys()]);
  const vacatedKeys = sql`(SELECT value FROM ${oldKeys} WHERE NOT EXISTS (
    SELECT 1 FROM media_item WHERE media_item.contentKey = value AND fileId IS NOT NULL))`;

  const states = await database
    .select()
    .from(playbackStates)
    .where(inArray(playbackStates.contentKey, oldKeys));
  await database.delete(playbackStates).where(inArray(playbackStates.contentKey, vacatedKeys));
  for (const state of states) {
    const movedState = {
      ...state,
      contentKey: newKeysByOldKey.get(state.contentKey) ?? state.contentKey,
      isSynced: false,
    };
    await database
      .insert(playbackStates)
      .values(movedState)
      .onConflictDoUpdate({
        target: playbackStates.contentKey,
        set: movedState,
        setWhere: sql`${playbackStates.updatedAt} < ${state.updatedAt}`,
      });
  }

  const movedDownloads = await database
    .select({ id: downloads.id, contentKey: downloads.contentKey })
    .from(downloads)
    .where(inArray(downloads.contentKey, vacatedKeys));
  for (const { id, contentKey } of movedDownloads) {
    const video = await selectVideo(database, newKeysByOldKey.get(contentKey) ?? contentKey);
    if (!video) continue;
    // When the new key has a download already, both are kept.
    await database.run(sql`
      UPDATE OR IGNORE download SET contentKey = ${video.contentKey}, video = ${JSON.stringify(video)} WHERE id = ${id}`);
  }
  return states.length + movedDownloads.length > 0;
}
