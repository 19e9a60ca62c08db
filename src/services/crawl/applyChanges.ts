import type { Queryable } from '../../db/database';
import { selectMaxEntryId, upsertFileEntries } from '../../db/queries/fileEntryWrites';
import {
  deleteMediaItems,
  deletePhotos,
  updatePrimaryVersions,
  upsertMediaItems,
  upsertPhotos,
} from '../../db/queries/mediaItemWrites';
import { selectShowIds } from '../../db/queries/showWrites';
import { moveUserData } from '../../db/queries/userDataMoves';
import { createShowKey } from '../../lib/classification/contentKey';
import { refreshShows, SHOW_CHUNK_SIZE } from './shows';
import { UNASSIGNED_ID, type SliceChanges } from './sliceChanges';
import { splitIntoChunks } from './timeSlicing';

const ROWS_PER_STATEMENT = 1000;

/** Numbers the new entries here, which is cheaper than reading their IDs back after the insert. */
async function assignFileIds(transaction: Queryable, changes: SliceChanges): Promise<void> {
  let maxId = await selectMaxEntryId(transaction);
  changes.entries.forEach((entry, path) => {
    if (entry.id === UNASSIGNED_ID) entry.id = ++maxId;
    const row = changes.videos.get(path) ?? changes.photos.get(path);
    if (row) row.fileId = entry.id;
  });
}

/** Sets `showId` where the show exists. Resolves to the title keys of the other episodes. */
async function assignKnownShows(
  transaction: Queryable,
  { videos }: SliceChanges,
): Promise<string[]> {
  const episodes = [...videos.values()].filter(({ type }) => type === 'episode');
  const showKeys = episodes.map(({ titleKey, showYear }) => createShowKey(titleKey, showYear));
  const showIds = await selectShowIds(transaction, [...new Set(showKeys)]);
  episodes.forEach(
    (episode, index) => (episode.showId = showIds.get(showKeys[index] ?? '') ?? null),
  );
  return [
    ...new Set(episodes.filter(({ showId }) => showId === null).map(({ titleKey }) => titleKey)),
  ];
}

/** Resolves to whether user data moved to a new content key. */
export async function applyChanges(
  transaction: Queryable,
  changes: SliceChanges,
): Promise<boolean> {
  await assignFileIds(transaction, changes);
  for (const rows of splitIntoChunks([...changes.entries.values()], ROWS_PER_STATEMENT))
    await upsertFileEntries(transaction, rows);

  await deletePhotos(transaction, changes.stalePhotoFileIds);
  for (const rows of splitIntoChunks([...changes.photos.values()], ROWS_PER_STATEMENT))
    await upsertPhotos(transaction, rows);

  const newTitleKeys = await assignKnownShows(transaction, changes);
  const deletedKeys = await deleteMediaItems(transaction, changes.staleItemFileIds);
  const items = [...changes.videos.values()];
  for (const rows of splitIntoChunks(items, ROWS_PER_STATEMENT))
    await upsertMediaItems(transaction, rows);
  await updatePrimaryVersions(transaction, [
    ...deletedKeys,
    ...changes.newKeysByOldKey.keys(),
    ...items.map(({ contentKey }) => contentKey),
  ]);
  // The summaries of existing shows are refreshed once, when the crawl ends.
  for (const titleKeys of splitIntoChunks(newTitleKeys, SHOW_CHUNK_SIZE))
    await refreshShows(transaction, titleKeys);
  return moveUserData(transaction, changes.newKeysByOldKey);
}
