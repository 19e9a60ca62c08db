import {
  countEntriesBySliceHash,
  markSlicesSeen,
  selectIdsByName,
  selectStoredEntries,
  type StoredEntry,
} from '../../db/queries/fileEntryWrites';
import type { ListingSlice } from '../../lib/crawl/types';
import type { ServiceContext } from '../context';
import { applyChanges } from './applyChanges';
import { emitUserDataMoved } from './movedVideos';
import { SliceChanges, type IndexPass } from './sliceChanges';
import { forEachChunk, yieldIfDue } from './timeSlicing';

const BATCH_ENTRY_COUNT = 1500;
const LOOKUP_ENTRY_COUNT = 100;
const MAX_BATCH_DELAY_MS = 100;
/** The walk pauses while this many batches wait, which bounds the memory of a crawl. */
const MAX_QUEUED_BATCH_COUNT = 4;

/** Collects slices into batches and writes each batch in one transaction. */
export class IndexWriter {
  addedCount = 0;
  changedCount = 0;
  hasWrittenRows = false;
  private slices: ListingSlice[] = [];
  private entryCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Oldest first. A failed write stays, so that `addSlice` reports it. */
  private readonly queuedWrites: Promise<void>[] = [];
  /** Once it rejects, every later batch is dropped. */
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly pass: IndexPass,
  ) {}

  async addSlice(slice: ListingSlice): Promise<void> {
    this.slices.push(slice);
    this.entryCount += slice.entries.length;
    // A preview ends its batch, because the slices that replace it must find its rows stored.
    if (this.entryCount >= BATCH_ENTRY_COUNT || slice.hash === null) this.queueBatch();
    else this.scheduleBatch();
    while (this.queuedWrites.length >= MAX_QUEUED_BATCH_COUNT) await this.queuedWrites[0];
  }

  /** Resolves when every added slice is stored. */
  flush(): Promise<void> {
    this.queueBatch();
    return this.lastWrite;
  }

  /** A partial batch is written only when the writer is idle, since full ones cost less. */
  private scheduleBatch(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      if (this.queuedWrites.length === 0) this.queueBatch();
      else this.scheduleBatch();
    }, MAX_BATCH_DELAY_MS);
  }

  private queueBatch(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { slices } = this;
    if (slices.length === 0) return;
    this.slices = [];
    this.entryCount = 0;

    this.lastWrite = this.lastWrite.then(async () => {
      await this.writeBatch(slices);
      void this.queuedWrites.shift();
    });
    this.queuedWrites.push(this.lastWrite);
    // `addSlice` and `flush` report the failure.
    this.lastWrite.catch(() => undefined);
  }

  private async writeBatch(slices: ListingSlice[]): Promise<void> {
    const { database, events } = this.context;
    await yieldIfDue();
    const changedSlices = await this.markUnchangedSlices(slices);
    if (changedSlices.length === 0) return;

    const changes = new SliceChanges(this.pass);
    const storedEntries = await this.loadStoredEntries(changedSlices);
    for (const slice of changedSlices) {
      await yieldIfDue();
      await changes.addSlice(slice, storedEntries);
    }
    const hasMovedUserData = await database.runTransaction((transaction) =>
      applyChanges(transaction, changes),
    );
    this.addedCount += changes.addedCount;
    this.changedCount += changes.changedCount;
    this.hasWrittenRows = true;
    events.emit('indexChanged');
    const { newKeysByOldKey } = changes;
    if (newKeysByOldKey.size > 0) events.emit('contentKeysChanged', { newKeysByOldKey });
    if (hasMovedUserData) emitUserDataMoved(events);
  }

  /** Resolves to the stored entries of `slices`, by path. */
  private async loadStoredEntries(slices: ListingSlice[]): Promise<Map<string, StoredEntry>> {
    const { database } = this.context;
    const namesByDirectory = slices.map(({ directory, entries }): [string, string[]] => [
      directory.path,
      entries.map(({ name }) => name),
    ]);
    const ids = await selectIdsByName(database, this.pass.shareId, namesByDirectory);
    const storedEntries = new Map<string, StoredEntry>();
    await forEachChunk(ids, LOOKUP_ENTRY_COUNT, async (chunk) => {
      for (const entry of await selectStoredEntries(database, chunk))
        storedEntries.set(entry.path, entry);
    });
    return storedEntries;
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
