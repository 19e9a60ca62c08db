import type { BrowseEntry } from '../../lib/browse/entries';
import { getErrorCode, type SmbErrorCode } from '../../lib/errors/smbError';
import type { SharePath } from '../../lib/media/types';
import type { ServiceContext } from '../context';
import { readIndexedDirectory, readRemoteDirectory } from './directoryReaders';

/** Pages arrive every few milliseconds; a list that re-rendered for each could not scroll. */
const PROGRESS_INTERVAL_MS = 300;

export interface ListingSnapshot {
  entries: BrowseEntry[];
  /**
   * `loading`: `entries` is incomplete. `refreshing`: `entries` is from the index or an earlier
   * listing, and is replaced once the server's listing is complete.
   */
  state: 'loading' | 'refreshing' | 'complete' | 'failed';
  /** Set when `state` is `failed`. */
  errorCode: SmbErrorCode | null;
}

export const INITIAL_LISTING: ListingSnapshot = { entries: [], state: 'loading', errorCode: null };

/** The sorted entries of one directory, from the index at once and then from the server. */
export class DirectoryListing {
  snapshot = INITIAL_LISTING;
  private controller = new AbortController();
  private lastProgressAt = 0;

  constructor(
    private readonly context: ServiceContext,
    readonly directory: SharePath,
    private readonly listener: (snapshot: ListingSnapshot) => void,
  ) {}

  /** Replaces a running load. It does not reject: a failure is published in the snapshot. */
  async load(): Promise<void> {
    this.cancel();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const publish = (
      state: ListingSnapshot['state'],
      entries: BrowseEntry[],
      errorCode: SmbErrorCode | null = null,
    ): void => {
      if (signal.aborted) return;
      this.snapshot = { entries, state, errorCode };
      this.listener(this.snapshot);
    };
    const onProgress = (entries: BrowseEntry[]): void => {
      if (Date.now() - this.lastProgressAt < PROGRESS_INTERVAL_MS) return;
      this.lastProgressAt = Date.now();
      publish('loading', entries);
    };

    try {
      const knownEntries =
        this.snapshot.entries.length > 0
          ? this.snapshot.entries
          : await readIndexedDirectory(this.context, this.directory, { signal, onProgress });
      const isKnown = knownEntries.length > 0;
      publish(isKnown ? 'refreshing' : 'loading', knownEntries);
      const options = isKnown ? { signal } : { signal, onProgress };
      publish('complete', await readRemoteDirectory(this.context, this.directory, options));
    } catch (error) {
      const errorCode = getErrorCode(error);
      publish('failed', errorCode === 'notFound' ? [] : this.snapshot.entries, errorCode);
    }
  }

  cancel(): void {
    this.controller.abort();
  }
}
