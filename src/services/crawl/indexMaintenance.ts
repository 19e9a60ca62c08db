import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { deleteFileEntries, selectEntryIds } from '../../db/queries/fileEntryWrites';
import {
  deleteMediaItems,
  deleteObsoleteDownloadItems,
  selectDownloadsWithoutItem,
  selectKeysWithoutPrimary,
  updatePrimaryVersions,
  upsertMediaItems,
} from '../../db/queries/mediaItemWrites';
import { deleteEmptyShows, selectShowTitleKeys } from '../../db/queries/showWrites';
import {
  moveUserData,
  selectLostVideos,
  selectOrphanedFileKeys,
  selectSuccessorCandidates,
} from '../../db/queries/userDataMoves';
import { parseFileKey } from '../../lib/classification/contentKey';
import { findSuccessor } from '../../lib/crawl/successors';
import { createVideoFields } from '../../lib/crawl/videoFields';
import type { ServiceContext } from '../context';
import type { EventBus } from '../events';
import { refreshShows, SHOW_CHUNK_SIZE } from './shows';
import { forEachChunk, yieldIfDue } from './timeSlicing';

const DELETION_CHUNK_SIZE = 500;

export function emitUserDataMoved(events: EventBus): void {
  events.emit('playbackStateChanged', { origin: 'local' });
  events.emit('downloadsChanged');
}

/** Gives each download whose source is not indexed a media item. Resolves to whether any changed. */
export async function updateDownloadItems(transaction: Queryable): Promise<boolean> {
  const deletedItems = await deleteObsoleteDownloadItems(transaction);
  const newItems = (await selectDownloadsWithoutItem(transaction)).map(({ video, createdAt }) => ({
    ...createVideoFields(video),
    durationSec: video.durationSec,
    isPrimary: true,
    addedAt: createdAt,
  }));
  const items = [...deletedItems, ...newItems];
  if (items.length === 0) return false;
  await upsertMediaItems(transaction, newItems);
  await updatePrimaryVersions(
    transaction,
    items.map(({ contentKey }) => contentKey),
  );
  await refreshShows(
    transaction,
    items.map(({ titleKey }) => titleKey),
  );
  return true;
}

/** Moves the user data of videos that are about to be deleted, or are gone, to their new files. */
export async function followMovedVideos(
  { database, events }: ServiceContext,
  isUnseen: SQL,
): Promise<void> {
  const lostVideos = await selectLostVideos(database, isUnseen);
  const orphans = (await selectOrphanedFileKeys(database)).map((contentKey) => ({
    contentKey,
    ...parseFileKey(contentKey),
  }));
  const missingVideos = [...lostVideos, ...orphans];
  if (missingVideos.length === 0) return;

  const sizes = missingVideos.map(({ size }) => size);
  const candidates = await selectSuccessorCandidates(
    database,
    isUnseen,
    sizes,
    lostVideos.map(({ titleKey }) => titleKey),
  );
  const newKeysByOldKey = new Map<string, string>();
  for (const video of missingVideos) {
    const newKey = findSuccessor(video, candidates)?.contentKey;
    if (newKey !== undefined && newKey !== video.contentKey)
      newKeysByOldKey.set(video.contentKey, newKey);
    await yieldIfDue();
  }
  if (newKeysByOldKey.size === 0) return;

  const movedFileIds = lostVideos
    .filter(({ contentKey }) => newKeysByOldKey.has(contentKey))
    .map(({ fileId }) => fileId);
  await database.runTransaction(async (transaction) => {
    await updatePrimaryVersions(transaction, await deleteMediaItems(transaction, movedFileIds));
    await moveUserData(transaction, newKeysByOldKey);
  });
  emitUserDataMoved(events);
}

/** Deletes the matching file entries with their items. Resolves to the number of deleted files. */
export async function removeEntries({ database }: ServiceContext, condition: SQL): Promise<number> {
  let fileCount = 0;
  await forEachChunk(await selectEntryIds(database, condition), DELETION_CHUNK_SIZE, (ids) =>
    database.runTransaction(async (transaction) => {
      await updatePrimaryVersions(transaction, await deleteMediaItems(transaction, ids));
      fileCount += await deleteFileEntries(transaction, ids);
    }),
  );
  return fileCount;
}

/** Updates what is derived from all shares together: primary versions, download items and shows. */
export async function refreshLibrary({ database, events }: ServiceContext): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await updatePrimaryVersions(transaction, await selectKeysWithoutPrimary(transaction));
    await updateDownloadItems(transaction);
    await deleteEmptyShows(transaction);
  });
  await forEachChunk(await selectShowTitleKeys(database), SHOW_CHUNK_SIZE, (titleKeys) =>
    database.runTransaction((transaction) => refreshShows(transaction, titleKeys)),
  );
  events.emit('indexChanged');
}
