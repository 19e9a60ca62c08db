import { deleteCrawlRuns, selectLastCrawlRun } from '../../db/queries/crawlRuns';
import { replaceDirectoryRule, selectDirectoryRules } from '../../db/queries/directoryRules';

import { selectServers, selectShare, updateShare } from '../../db/queries/servers';
import type { CrawlRun } from '../../db/schema/crawlRuns';
import type { Share } from '../../db/schema/servers';
import { getErrorCode, SmbError } from '../../lib/errors/smbError';
import type { DirectoryRule, RemoteFile, SharePath, Video } from '../../lib/media/types';
import type { BackgroundService, ServiceContext } from '../context';
import type { AppEvents } from '../events';
import { describeVideo } from './describeVideo';
import {
  refreshLibrary,
  removeSubtree,
  repairLibrary,
  updateDownloadItems,
} from './indexMaintenance';
import { ProgressTracker, type CrawlProgress } from './progressTracker';
import { EmptyShareError, reindexStoredEntries, runCrawlAcrossSessions } from './shareCrawl';
import { ShareTaskQueue } from './shareTaskQueue';

export type { CrawlProgress };
export type CrawlResult = Pick<
  CrawlRun,
  'added' | 'changed' | 'removed' | 'startedAt' | 'finishedAt' | 'failedDirectories'
>;

const STALE_AFTER_MS = 15 * 60 * 1000;

/**
 * Once started, it crawls stale shares on launch, on foreground and on `serverRecovered`; follows
 * `shareSelectionChanged` (crawls new shares, drops the index of the others); and follows
 * `downloadsChanged`, so that every download has a media item, with or without a file.
 */
export interface CrawlService extends BackgroundService {
  /**
   * Joins the share's running crawl, if any. Rejects after setting `crawlState` to `error`.
   * `path` limits the crawl to one subtree.
   */
  crawlShare(shareId: number, path?: string): Promise<CrawlResult>;
  /** Crawls every selected share. Failures are recorded on the shares; it does not reject. */
  crawlAllShares(): Promise<void>;
  /** Crawls a share whose `crawlError` is `emptyShare`, and removes its items if it is still empty. */
  confirmEmptyShare(shareId: number): Promise<void>;
  getLastResult(shareId: number): Promise<CrawlResult | null>;
  /** The running crawls. The array is replaced on change, for `useSyncExternalStore`. */
  getProgress(): CrawlProgress[];
  subscribeToProgress(listener: () => void): () => void;
  listDirectoryRules(): Promise<(SharePath & { rule: DirectoryRule })[]>;
  /** Stores a correction, or removes it for null, and reclassifies what it covers. */
  setDirectoryRule(directory: SharePath, rule: DirectoryRule | null): Promise<void>;
  /** The video of a file, whether it is indexed or not. */
  describeVideo(file: RemoteFile): Promise<Video>;
}

function isStale({ crawlState, lastCrawlAt }: Share): boolean {
  // The absolute value covers a clock that was set back.
  return (
    crawlState !== 'idle' ||
    lastCrawlAt === null ||
    Math.abs(Date.now() - lastCrawlAt) > STALE_AFTER_MS
  );
}

export function createCrawlService(context: ServiceContext): CrawlService {
  const { adapters, database, events } = context;
  const queue = new ShareTaskQueue();
  const progress = new ProgressTracker();
  const runningCrawls = new Map<number, Promise<CrawlResult>>();
  const backgroundTasks = new Set<Promise<unknown>>();
  let unsubscribers: (() => void)[] = [];
  let isStopped = false;

  async function saveShareState(shareId: number, changes: Partial<Share>): Promise<void> {
    await updateShare(database, shareId, changes);
    events.emit('serversChanged');
  }

  async function executeCrawl(
    root: SharePath,
    acceptsEmptyShare: boolean,
    signal: AbortSignal,
  ): Promise<CrawlResult> {
    const { shareId } = root;
    if (isStopped || signal.aborted)
      throw new SmbError('cancelled', `the crawl of shareId ${shareId} was aborted`);
    progress.begin(shareId);
    try {
      await saveShareState(shareId, { crawlState: 'crawling', crawlError: null });
      const run = await runCrawlAcrossSessions(context, {
        root,
        acceptsEmptyShare,
        signal,
        onPage: (entries) => progress.countEntries(shareId, entries),
      });
      await saveShareState(shareId, { crawlState: 'idle', lastCrawlAt: run.finishedAt });
      return run;
    } catch (error) {
      // The removal of a server makes the requests and writes of its crawl fail in various ways.
      if (!(await selectShare(database, shareId))) throw error;
      const crawlError = error instanceof EmptyShareError ? 'emptyShare' : getErrorCode(error);
      if (crawlError === 'failed' && !signal.aborted)
        adapters.logError(`the crawl of shareId ${shareId} failed`, error);
      await saveShareState(
        shareId,
        signal.aborted ? { crawlState: 'queued' } : { crawlState: 'error', crawlError },
      );
      throw error;
    } finally {
      progress.end(shareId);
      events.emit('crawlFinished', { shareId });
    }
  }

  function crawlShare(shareId: number, path = ''): Promise<CrawlResult> {
    const crawl =
      runningCrawls.get(shareId) ??
      queue
        .run(shareId, (signal) => executeCrawl({ shareId, path }, false, signal))
        .finally(() => runningCrawls.delete(shareId));
    runningCrawls.set(shareId, crawl);
    return crawl;
  }

  async function listShares(): Promise<Share[]> {
    return (await selectServers(database)).flatMap((server) => server.shares);
  }

  async function crawlShares(shouldCrawl: (share: Share) => boolean): Promise<void> {
    const shares = (await listShares()).filter((share) => share.selected && shouldCrawl(share));
    await Promise.allSettled(shares.map(({ id }) => crawlShare(id)));
  }

  /** Resolves to whether any deselected share had an index. */
  async function dropDeselectedShares(): Promise<boolean> {
    const shares = await listShares();
    await queue.abortAllExcept(shares.filter(({ selected }) => selected).map(({ id }) => id));
    let hasDroppedShare = false;
    for (const { id: shareId } of (await listShares()).filter(({ selected }) => !selected)) {
      if (!(await selectLastCrawlRun(database, shareId))) continue;
      hasDroppedShare = true;
      await queue.run(shareId, async () => {
        await saveShareState(shareId, { crawlState: 'idle', crawlError: null, lastCrawlAt: null });
        await removeSubtree(context, { shareId, path: '' });
        await deleteCrawlRuns(database, shareId);
      });
    }
    return hasDroppedShare;
  }

  async function handleSelectionChange(): Promise<void> {
    await dropDeselectedShares();
    await Promise.all([
      crawlShares(({ lastCrawlAt }) => lastCrawlAt === null),
      refreshLibrary(context),
    ]);
  }

  async function handleDownloadsChange(): Promise<void> {
    if (await database.runTransaction(updateDownloadItems)) events.emit('indexChanged');
  }

  async function handleLaunch(): Promise<void> {
    if (await dropDeselectedShares()) await refreshLibrary(context);
    // The app may have been killed between the removal of a server and the next `refreshLibrary`.
    else if (await database.runTransaction(repairLibrary)) events.emit('indexChanged');
    await crawlShares(isStale);
  }

  function runInBackground(task: () => Promise<unknown>): void {
    if (isStopped) return;
    const promise = task()
      .catch((error: unknown) =>
        adapters.logError('a background task of the crawl service failed', error),
      )
      .finally(() => backgroundTasks.delete(promise));
    backgroundTasks.add(promise);
  }

  function subscribe<Name extends keyof AppEvents>(
    name: Name,
    task: (event: AppEvents[Name]) => Promise<void>,
  ): () => void {
    const handler = (event: AppEvents[Name]): void => runInBackground(() => task(event));
    events.on(name, handler);
    return () => events.off(name, handler);
  }

  return {
    crawlShare,
    crawlAllShares: () => crawlShares(() => true),
    getLastResult: async (shareId) => (await selectLastCrawlRun(database, shareId)) ?? null,
    getProgress: () => progress.snapshot,
    subscribeToProgress: (listener) => progress.subscribe(listener),
    listDirectoryRules: () => selectDirectoryRules(database),
    describeVideo: (file) => describeVideo(database, file),

    async confirmEmptyShare(shareId) {
      await queue.run(shareId, (signal) => executeCrawl({ shareId, path: '' }, true, signal));
    },

    async setDirectoryRule(directory, rule) {
      const previousRule = await database.runTransaction((transaction) =>
        replaceDirectoryRule(transaction, directory, rule),
      );
      events.emit('indexChanged');
      await queue.run(directory.shareId, (signal) =>
        reindexStoredEntries(context, directory, signal),
      );
      // The entries of an excluded directory are not stored, so the server has to list them.
      if (previousRule === 'excluded')
        runInBackground(() => crawlShares(({ id }) => id === directory.shareId));
    },

    async start() {
      unsubscribers = [
        subscribe('shareSelectionChanged', handleSelectionChange),
        subscribe('downloadsChanged', handleDownloadsChange),
        subscribe('serverRecovered', ({ serverId }) =>
          crawlShares((share) => share.serverId === serverId && isStale(share)),
        ),
        adapters.lifecycle.subscribe((isInForeground) => {
          if (isInForeground) runInBackground(() => crawlShares(isStale));
        }),
      ];
      runInBackground(handleLaunch);
    },

    async stop() {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await queue.abortAllExcept([]);
      await Promise.all(backgroundTasks);
    },
  };
}
