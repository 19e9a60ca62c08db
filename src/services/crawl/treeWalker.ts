import { isInSubtree, MAX_DEPTH } from '../../lib/crawl/scope';
import type { FailedDirectory, ListedDirectory, ListingSlice } from '../../lib/crawl/types';
import { getErrorCode, isConnectionError, SmbError } from '../../lib/errors/smbError';
import { joinPath } from '../../lib/media/paths';
import type { DirectoryRule, SharePath } from '../../lib/media/types';
import { LIST_PAGE_SIZE, type ListPage, type SmbEntry } from '../../platform/smb';
import { DirectoryListing, type PendingDirectory } from './directoryListing';
import { forEachChunk, scheduleWork } from './timeSlicing';

export interface WalkOptions {
  /** The subtree to walk. The directories above it are listed only for their artwork. */
  root: SharePath;
  shareName: string;
  rules: Map<string, DirectoryRule>;
  /** The `aliasPaths` of the previous walk, so that the same path of a linked directory wins. */
  knownAliasPaths: string[];
  /** Whether to emit the first page of a large directory before the others have arrived. */
  emitsPreviews: boolean;
  signal: AbortSignal;
  listPage(path: string, cursor: number | undefined): Promise<ListPage>;
  onPage?(entries: SmbEntry[]): void;
  /** The walk slows down while the returned promise is pending. */
  onSlice(slice: ListingSlice): Promise<void>;
}

export interface WalkResult {
  failedDirectories: FailedDirectory[];
  aliasPaths: string[];
  /** Whether the server listed any file, or a directory that was not looked into. */
  hasContent: boolean;
}

const MAX_CONCURRENT_LISTINGS = 64;

/** Walks a tree depth first, so that the first files arrive early, with many listings in flight. */
export class TreeWalker {
  private readonly result: WalkResult = {
    failedDirectories: [],
    aliasPaths: [],
    hasContent: false,
  };
  private stack: PendingDirectory[] = [];
  /** Possible links. They wait for all other directories, so that a link's target is indexed. */
  private possibleAliases: PendingDirectory[] = [];
  private readonly directoryIds = new Set<string>();
  private readonly visitedDirectories = new Set<string>();
  private readonly knownAliasPaths: Set<string>;

  constructor(private readonly options: WalkOptions) {
    this.knownAliasPaths = new Set(options.knownAliasPaths);
  }

  async walk(): Promise<WalkResult> {
    this.enqueue('', null);
    while (this.stack.length > 0) {
      await this.drainStack();
      this.stack = this.possibleAliases.sort((first, second) =>
        first.path < second.path ? 1 : -1,
      );
      this.possibleAliases = [];
    }
    return this.result;
  }

  /** Settles when no listing is in flight, also after a failure. */
  private drainStack(): Promise<void> {
    return new Promise((resolve, reject) => {
      const errors: unknown[] = [];
      let activeCount = 0;
      const startListings = (): void => {
        while (errors.length === 0 && activeCount < MAX_CONCURRENT_LISTINGS) {
          const directory = this.stack.pop();
          if (!directory) break;
          activeCount += 1;
          void this.visit(directory, startListings)
            .catch((error: unknown) => errors.push(error))
            .then(() => {
              activeCount -= 1;
              startListings();
            });
        }
        if (activeCount > 0) return;
        if (errors.length > 0) reject(errors[0]);
        else resolve();
      };
      startListings();
    });
  }

  private enqueue(path: string, parent: ListedDirectory | null, directoryId?: string): void {
    const { root, rules, shareName } = this.options;
    if (!isInSubtree(path, root.path) && !isInSubtree(root.path, path)) return;
    const correction = rules.get(path) ?? parent?.correction ?? null;
    if (correction === 'excluded') {
      this.result.hasContent = true;
      return;
    }
    if (path.split('/').length > MAX_DEPTH) {
      this.result.failedDirectories.push({ path, reason: 'tooDeep' });
      return;
    }
    const pending = {
      path,
      qualifiedPath: path === '' ? shareName : `${shareName}/${path}`,
      parent,
      correction,
    };
    if (
      this.knownAliasPaths.has(path) ||
      (directoryId !== undefined && this.directoryIds.has(directoryId))
    ) {
      this.possibleAliases.push(pending);
      return;
    }
    if (directoryId !== undefined) this.directoryIds.add(directoryId);
    this.stack.push(pending);
  }

  private async visit(pending: PendingDirectory, onEnqueued: () => void): Promise<void> {
    const { root, onSlice } = this.options;
    const listing = await this.listDirectory(pending);
    if (!listing) return;
    const directory = listing.describeDirectory();
    await forEachChunk(listing.subdirectories, LIST_PAGE_SIZE, (entries) => {
      for (const { name, directoryId } of entries) {
        this.enqueue(joinPath(directory.path, name), directory, directoryId);
      }
    });
    onEnqueued();
    if (!isInSubtree(directory.path, root.path)) return;
    for (const name of listing.overlongNames) {
      this.result.failedDirectories.push({
        path: joinPath(directory.path, name),
        reason: 'pathTooLong',
      });
    }
    await listing.emitSlices(root.shareId, directory, onSlice);
  }

  /** Resolves to null for a directory that is not indexed. */
  private async listDirectory(pending: PendingDirectory): Promise<DirectoryListing | null> {
    const { root, emitsPreviews, onPage, onSlice } = this.options;
    const isInScope = isInSubtree(pending.path, root.path);
    const listing = new DirectoryListing(pending);
    let directoryId: string | null = null;
    let cursor: number | undefined;
    do {
      const page = await this.listPage(pending.path, cursor);
      if (!page) return null;
      const entries = await scheduleWork(() => listing.addPage(page.entries));
      this.result.hasContent ||=
        listing.hasNoMediaFile || (isInScope && entries.some(({ isDir }) => !isDir));
      if (listing.hasNoMediaFile) return null;
      if (isInScope) onPage?.(entries);
      if (emitsPreviews && isInScope && cursor === undefined && page.nextCursor !== null) {
        await onSlice({
          directory: listing.describeDirectory(),
          entries,
          isWholeDirectory: false,
          hash: null,
        });
      }
      directoryId ??= page.directoryId;
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return directoryId !== null && this.isAlias(pending.path, directoryId, listing)
      ? null
      : listing;
  }

  private async listPage(path: string, cursor: number | undefined): Promise<ListPage | null> {
    const { root, signal, listPage } = this.options;
    if (signal.aborted) throw new SmbError('cancelled', 'the crawl was aborted');
    try {
      return await listPage(path, cursor);
    } catch (error) {
      const reason = getErrorCode(error);
      if (isConnectionError(reason) || isInSubtree(root.path, path)) throw error;
      this.result.failedDirectories.push({ path, reason });
      return null;
    }
  }

  /** The ID alone is not enough: the volumes of a Btrfs or ZFS pool all have the same root ID. */
  private isAlias(path: string, directoryId: string, listing: DirectoryListing): boolean {
    const identity = `${directoryId}/${listing.contentHash}`;
    const isVisited = this.visitedDirectories.has(identity);
    if (isVisited) this.result.aliasPaths.push(path);
    this.visitedDirectories.add(identity);
    this.directoryIds.add(directoryId);
    return isVisited;
  }
}
