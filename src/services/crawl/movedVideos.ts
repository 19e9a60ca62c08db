import { not, type SQL } from 'drizzle-orm';
import { deleteMediaItems, updatePrimaryVersions } from '../../db/queries/mediaItemWrites';
import {
  moveUserData,
  selectLostVideos,
  selectOrphanedVideos,
  selectSimilarVideos,
} from '../../db/queries/userDataMoves';
import {
  createSuccessorFinder,
  type IndexedVideo,
  type MissingVideo,
} from '../../lib/crawl/successors';
import type { ServiceContext } from '../context';
import type { EventBus } from '../events';
import { forEachChunk, yieldIfDue } from './timeSlicing';

const LOOKUP_CHUNK_SIZE = 300;

export function emitUserDataMoved(events: EventBus): void {
  events.emit('playbackStateChanged', { origin: 'local' });
  events.emit('downloadsChanged');
}

/** Pairs each of `videos` with its successor, where that has another content key. */
async function findKeyChanges(
  videos: MissingVideo[],
  candidates: IndexedVideo[],
): Promise<{ oldKey: string; successor: IndexedVideo }[]> {
  const findSuccessor = createSuccessorFinder(candidates);
  const changes = [];
  for (const video of videos) {
    const successor = findSuccessor(video);
    if (successor && successor.contentKey !== video.contentKey)
      changes.push({ oldKey: video.contentKey, successor });
    await yieldIfDue();
  }
  return changes;
}

/** Moves the user data of videos that are about to be deleted, or are gone, to their new files. */
export async function followMovedVideos(
  { database, events }: ServiceContext,
  isUnseen: SQL,
  unseenIds: number[],
): Promise<void> {
  const lostVideos: IndexedVideo[] = [];
  await forEachChunk(unseenIds, LOOKUP_CHUNK_SIZE, async (ids) => {
    lostVideos.push(...(await selectLostVideos(database, ids)));
  });
  const missingVideos = [...lostVideos, ...(await selectOrphanedVideos(database))];
  if (missingVideos.length === 0) return;

  const candidates = await selectSimilarVideos(database, not(isUnseen), {
    sizes: missingVideos.map(({ size }) => size),
    titleKeys: lostVideos.map(({ titleKey }) => titleKey),
  });
  const changes = await findKeyChanges(missingVideos, candidates);
  if (changes.length === 0) return;
  const newKeysByOldKey = new Map(
    changes.map(({ oldKey, successor }) => [oldKey, successor.contentKey]),
  );
  const movedVideos = lostVideos.filter(({ contentKey }) => newKeysByOldKey.has(contentKey));

  // When a show is renumbered, an old key passes to another episode, which must not inherit its data.
  const siblings = await selectSimilarVideos(database, isUnseen, {
    sizes: [],
    titleKeys: movedVideos.map(({ titleKey }) => titleKey),
  });
  const renamedFileIds = (await findKeyChanges(siblings, candidates)).map(
    ({ successor }) => successor.fileId,
  );

  await database.runTransaction(async (transaction) => {
    const fileIds = movedVideos.map(({ fileId }) => fileId);
    await updatePrimaryVersions(transaction, await deleteMediaItems(transaction, fileIds));
    await moveUserData(transaction, newKeysByOldKey, renamedFileIds);
  });
  events.emit('contentKeysChanged', { newKeysByOldKey });
  emitUserDataMoved(events);
}
