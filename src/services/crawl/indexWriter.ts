import type { Queryable } from '../../db/database';
import {
  countEntriesBySliceHash,
  markSlicesSeen,
  selectStoredEntries,
  upsertFileEntries,
} from '../../db/queries/fileEntryWrites';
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
import type { ListingSlice } from '../../lib/crawl/types';
import type { ServiceContext } from '../context';
import { emitUserDataMoved } from './indexMaintenance';
import { refreshShows } from './shows';
import { SliceChanges, type IndexPass } from './sliceChanges';
import { yieldIfDue } from './timeSlicing';

const BATCH_ENTRY_COUNT = 500;
const MAX_BATCH_DELAY_MS = 100;
/** The walk pauses while this many batches wait, which bounds the memory of a crawl. */
const MAX_QUEUED_BATCH_COUNT = 8;

/** Collects slices into batches and writes each batch in one transaction. */
export class IndexWriter {
  addedCount = 0;
  changedCount = 0;
  hasWrittenRows = false;
  private slices: ListingSlice[] = [];
  private entryCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private queuedBatchCount = 0;
  /** Once it rejects, every later batch is dropped and every later call rejects. */
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly pass: IndexPass,
  ) {}

  async addSlice(slice: ListingSlice): Promise<void> {
    this.slices.push(slice);
    this.entryCount += slice.entries.length;
    if (this.entryCount >= BATCH_ENTRY_COUNT) this.queueBatch();
    else this.timer ??= setTimeout(() => this.queueBatch(), MAX_BATCH_DELAY_MS);
    if (this.queuedBatchCount >= MAX_QUEUED_BATCH_COUNT) await this.lastWrite;
  }

  /** Resolves when every added slice is stored. */
  flush(): Promise<void> {
    this.queueBatch();
    return this.lastWrite;
  }

  private queueBatch(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { slices } = this;
    if (slices.length === 0) return;
    this.slices = [];
    this.entryCount = 0;
    this.queuedBatchCount += 1;
    this.lastWrite = this.lastWrite.then(async () => {
      await this.writeBatch(slices);
      this.queuedBatchCount -= 1;
    });
    // `addSlice` and `flush` report the failure.
    this.lastWrite.catch(() => undefined);
  }

  private async writeBatch(slices: ListingSlice[]): Promise<void> {
    const { database, events } = this.context;
    await yieldIfDue();
    const changedSlices = await this.markUnchangedSlices(slices);
    if (changedSlices.length === 0) return;

    const storedEntries = await selectStoredEntries(
      database,
      this.pass.shareId,
      changedSlices.map(({ directory, entries }) => [
        directory.path,
        entries.map(({ name }) => name),
      ]),
    );
    const changes = new SliceChanges(this.pass, storedEntries);
    for (const slice of changedSlices) {
      await yieldIfDue();
      await changes.addSlice(slice);
    }
    const hasMovedUserData = await database.runTransaction((transaction) =>
      applyChanges(transaction, changes),
    );
    this.addedCount += changes.addedCount;
    this.changedCount += changes.changedCount;
    this.hasWrittenRows = true;
    events.emit('indexChanged');
    if (hasMovedUserData) emitUserDataMoved(events);
  }

  /** Updates only `seenInCrawl` for the slices that are stored as they are. Resolves to the others. */
  private async markUnchangedSlices(slices: ListingSlice[]): Promise<ListingSlice[]> {
    const { database } = this.context;
    const getHashes = (subset: ListingSlice[]): number[] =>
      subset.flatMap(({ hash }) => hash ?? []);
    const storedCounts = await countEntriesBySliceHash(database, getHashes(slices));
    const isStored = ({ hash, entries }: ListingSlice): boolean =>
      hash !== null && storedCounts.get(hash) === entries.length;
    await markSlicesSeen(database, getHashes(slices.filter(isStored)), this.pass.generation);
    return slices.filter((slice) => !isStored(slice));
  }
}

/** Resolves to whether user data moved to a new content key. */
async function applyChanges(transaction: Queryable, changes: SliceChanges): Promise<boolean> {
  await yieldIfDue();
  const fileIds = await upsertFileEntries(transaction, changes.entries);
  await yieldIfDue();
  await deletePhotos(transaction, changes.stalePhotoFileIds);
  await upsertPhotos(
    transaction,
    Array.from(changes.photos, ([path, photo]) => ({ ...photo, fileId: fileIds.get(path) ?? 0 })),
  );

  const episodes = [...changes.videos.values()].filter(({ type }) => type === 'episode');
  const showIds = await selectShowIds(transaction, [
    ...new Set(episodes.map(({ titleKey, showYear }) => createShowKey(titleKey, showYear))),
  ]);
  const items = Array.from(changes.videos, ([path, video]) => ({
    ...video,
    fileId: fileIds.get(path),
    showId:
      video.type === 'episode'
        ? (showIds.get(createShowKey(video.titleKey, video.showYear)) ?? null)
        : null,
    isPrimary: true,
  }));
  const deletedKeys = await deleteMediaItems(transaction, changes.staleItemFileIds);
  await yieldIfDue();
  await upsertMediaItems(transaction, items);
  await yieldIfDue();
  await updatePrimaryVersions(transaction, [
    ...deletedKeys,
    ...changes.newKeysByOldKey.keys(),
    ...items.map(({ contentKey }) => contentKey),
  ]);

  // The summaries of existing shows are refreshed once, when the crawl ends.
  const newTitleKeys = items
    .filter(({ type, showId }) => type === 'episode' && showId === null)
    .map(({ titleKey }) => titleKey);
  if (newTitleKeys.length > 0) await refreshShows(transaction, newTitleKeys);
  return moveUserData(transaction, changes.newKeysByOldKey);
}
