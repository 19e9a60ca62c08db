import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { FILE_KEY_PREFIX, parseFileKey } from '../../lib/classification/contentKey';
import type { IndexedVideo, OrphanedVideo } from '../../lib/crawl/successors';
import { getFileName } from '../../lib/media/paths';
import type { RemoteFile, Video } from '../../lib/media/types';
import { hashText } from '../../lib/text/hash';
import type { Queryable } from '../database';
import { downloads } from '../schema/downloads';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems } from '../schema/mediaItems';
import { playbackStates } from '../schema/playbackStates';
import { buildJsonList } from './bulk';
import { matchFileEntry, matchFileVersion } from './remoteFiles';
import { selectVideo, selectVideos } from './videos';

const isOrphaned = sql`NOT EXISTS (SELECT 1 FROM media_item WHERE contentKey = data.contentKey AND fileId IS NOT NULL)`;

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
    and(inArray(fileEntries.id, buildJsonList(fileIds)), hasUserData),
  );
}

/** The user data that no indexed file has, where its key or its download tells which file it had. */
export async function selectOrphanedVideos(database: Queryable): Promise<OrphanedVideo[]> {
  const fileKeys = await database.values<[string]>(sql`
    SELECT contentKey FROM playback_state data WHERE contentKey LIKE ${`${FILE_KEY_PREFIX}%`} AND ${isOrphaned}`);
  const sources = await database.values<[string, string]>(
    sql`SELECT contentKey, source FROM download data WHERE ${isOrphaned}`,
  );
  return [
    ...fileKeys.map(([contentKey]) => ({ contentKey, ...parseFileKey(contentKey) })),
    ...sources.map(([contentKey, json]) => {
      const { path, size, modifiedAt } = JSON.parse(json) as RemoteFile;
      return { contentKey, size, modifiedAt, nameHash: hashText(getFileName(path)) };
    }),
  ];
}

/** The videos that match `condition` and have one of `sizes` or `titleKeys`. */
export function selectSimilarVideos(
  database: Queryable,
  condition: SQL,
  { sizes, titleKeys }: { sizes: number[]; titleKeys: string[] },
): Promise<IndexedVideo[]> {
  const isSimilar = or(
    inArray(fileEntries.size, buildJsonList(sizes)),
    inArray(mediaItems.titleKey, buildJsonList(titleKeys)),
  );
  return selectIndexedVideos(database, and(condition, isSimilar));
}

/** Finds `file` in the index: at its own path, or else moved and with one of `contentKeys`. */
export async function selectVideoOfFile(
  database: Queryable,
  file: RemoteFile,
  contentKeys: string[],
): Promise<Video | undefined> {
  const conditions = [
    matchFileEntry(file),
    ...contentKeys.map((key) => eq(mediaItems.contentKey, key)),
  ];
  for (const condition of conditions) {
    const [video] = await selectVideos(database, and(condition, matchFileVersion(file)));
    if (video) return video;
  }
  return undefined;
}

/** The later state wins. Resolves to the number of moved or copied states. */
async function movePlaybackStates(
  database: Queryable,
  newKeysByOldKey: Map<string, string>,
  vacatedKeys: string[],
): Promise<number> {
  const states = await database
    .select()
    .from(playbackStates)
    .where(inArray(playbackStates.contentKey, buildJsonList([...newKeysByOldKey.keys()])));
  await database
    .delete(playbackStates)
    .where(inArray(playbackStates.contentKey, buildJsonList(vacatedKeys)));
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
  return states.length;
}

async function setDownloadVideo(database: Queryable, id: number, video: Video): Promise<void> {
  await database.run(sql`
    UPDATE OR IGNORE download SET contentKey = ${video.contentKey}, video = ${JSON.stringify(video)} WHERE id = ${id}`);
}

/** A download follows the file that its bytes came from, or else its vacated key. Resolves to the count. */
async function moveDownloads(
  database: Queryable,
  newKeysByOldKey: Map<string, string>,
  vacatedKeys: string[],
): Promise<number> {
  const records = await database
    .select()
    .from(downloads)
    .where(inArray(downloads.contentKey, buildJsonList([...newKeysByOldKey.keys()])));
  const newVideosById = new Map<number, Video>();
  for (const { id, contentKey, source, video } of records) {
    const newKey = newKeysByOldKey.get(contentKey) ?? contentKey;
    const newVideo =
      (await selectVideoOfFile(database, source, [contentKey, newKey])) ??
      (vacatedKeys.includes(contentKey) ? await selectVideo(database, newKey) : null);
    if (!newVideo || newVideo.contentKey === contentKey) continue;
    newVideosById.set(id, newVideo);
    // Frees the old key for another download. This one stays here if its new key has one already.
    await setDownloadVideo(database, id, { ...video, contentKey: `download:${id}` });
  }
  for (const [id, video] of newVideosById) await setDownloadVideo(database, id, video);
  return newVideosById.size;
}

/**
 * Gives each new key the user data of its old key. An old key keeps its playback state while a file
 * other than `renamedFileIds` has it. Resolves to whether anything changed.
 */
export async function moveUserData(
  database: Queryable,
  newKeysByOldKey: Map<string, string>,
  renamedFileIds: number[] = [],
): Promise<boolean> {
  if (newKeysByOldKey.size === 0) return false;
  const rows = await database.values<[string]>(sql`
    SELECT old.value FROM ${buildJsonList([...newKeysByOldKey.keys()])} old WHERE NOT EXISTS (
      SELECT 1 FROM media_item
      WHERE contentKey = old.value AND fileId IS NOT NULL AND fileId NOT IN ${buildJsonList(renamedFileIds)})`);
  const vacatedKeys = rows.flat();
  const stateCount = await movePlaybackStates(database, newKeysByOldKey, vacatedKeys);
  return stateCount + (await moveDownloads(database, newKeysByOldKey, vacatedKeys)) > 0;
}
