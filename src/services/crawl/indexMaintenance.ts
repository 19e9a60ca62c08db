import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import {
  deleteFileEntries,
  isBelow,
  isUnseenBelow,
  selectIdsInRange,
  selectMaxEntryId,
} from '../../db/queries/fileEntryWrites';
import {
  deleteMediaItems,
  deleteObsoleteDownloadItems,
  selectDownloadsWithoutItem,
  selectKeysWithoutPrimary,
  updatePrimaryVersions,
  upsertMediaItems,
} from '../../db/queries/mediaItemWrites';
import { deleteEmptyShows, selectShowTitleKeys } from '../../db/queries/showWrites';
import { createVideoFields } from '../../lib/crawl/videoFields';
import type { SharePath } from '../../lib/media/types';
import type { ServiceContext } from '../context';
import { followMovedVideos } from './movedVideos';
import { refreshShows, SHOW_CHUNK_SIZE } from './shows';
import { forEachChunk, yieldIfDue } from './timeSlicing';

const SCAN_CHUNK_SIZE = 20_000;
const DELETION_CHUNK_SIZE = 300;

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

async function findEntryIds(database: Queryable, condition: SQL): Promise<number[]> {
  const maxId = await selectMaxEntryId(database);
  const idLists: number[][] = [];
  for (let firstId = 1; firstId <= maxId; firstId += SCAN_CHUNK_SIZE) {
    idLists.push(
      await selectIdsInRange(database, condition, firstId, firstId + SCAN_CHUNK_SIZE - 1),
    );
    await yieldIfDue();
  }
  return idLists.flat();
}

/** Deletes file entries with their items. Resolves to the number of deleted files. */
async function removeEntries({ database }: ServiceContext, entryIds: number[]): Promise<number> {
  let fileCount = 0;
  await forEachChunk(entryIds, DELETION_CHUNK_SIZE, (ids) =>
    database.runTransaction(async (transaction) => {
      await updatePrimaryVersions(transaction, await deleteMediaItems(transaction, ids));
      fileCount += await deleteFileEntries(transaction, ids);
    }),
  );
  return fileCount;
}

export async function removeSubtree(context: ServiceContext, directory: SharePath): Promise<void> {
  await removeEntries(context, await findEntryIds(context.database, isBelow(directory)));
}

/** Removes what the crawl of `generation` did not list. Resolves to the number of removed files. */
export async function removeUnseenEntries(
  context: ServiceContext,
  root: SharePath,
  generation: number,
): Promise<number> {
  const isUnseen = isUnseenBelow(root, generation);
  const unseenIds = await findEntryIds(context.database, isUnseen);
  await followMovedVideos(context, isUnseen, unseenIds);
  return removeEntries(context, unseenIds);
}

/** Restores what the deletion of files leaves undone. Resolves to whether any item changed. */
export async function repairLibrary(transaction: Queryable): Promise<boolean> {
  const contentKeys = await selectKeysWithoutPrimary(transaction);
  await updatePrimaryVersions(transaction, contentKeys);
  const hasChangedDownloadItems = await updateDownloadItems(transaction);
  await deleteEmptyShows(transaction);
  return hasChangedDownloadItems || contentKeys.length > 0;
}

/** Updates what is derived from all shares together: primary versions, download items and shows. */
export async function refreshLibrary({ database, events }: ServiceContext): Promise<void> {
  await database.runTransaction(repairLibrary);
  await forEachChunk(await selectShowTitleKeys(database), SHOW_CHUNK_SIZE, (titleKeys) =>
    database.runTransaction((transaction) => refreshShows(transaction, titleKeys)),
  );
  events.emit('indexChanged');
}
