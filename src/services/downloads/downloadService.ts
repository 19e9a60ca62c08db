import {
  selectDownload,
  selectWatchedDownloadIds,
  selectWatchedKeys,
} from '../../db/queries/downloads';
import { getUsedByteCount } from '../../lib/downloads/progress';
import type { QueueSnapshot } from '../../lib/downloads/types';
import type { Video } from '../../lib/media/types';
import type { LocalPath } from '../../platform/storage';
import type { BackgroundService } from '../context';
import { startActivityReporter } from './activityReporter';
import { DownloadManager, type DownloadContext } from './downloadManager';
import { subscribeToEvents } from './eventHandlers';
import { getDocumentPath, hasCompleteFile } from './localFiles';
import { startQueueHold } from './queueHold';
import { startServerRetries } from './serverRetries';

export interface LocalCopy {
  video: LocalPath;
  /** `name` is the sidecar's file name on the server, which holds its language and flags. */
  subtitles: { name: string; file: LocalPath }[];
}

/** Commands work at any time; transfers run only between `start` and `stop`. */
export interface DownloadService extends BackgroundService {
  getSnapshot(): QueueSnapshot;
  /** `listener` runs after every change of the snapshot, up to four times a second for progress. */
  subscribe(listener: () => void): () => void;
  /** Resumes a video that is already paused or failed, and leaves a complete one as it is. */
  enqueueVideos(videos: Video[]): Promise<void>;
  pauseDownloads(downloadIds: number[]): Promise<void>;
  /** Also retries failed downloads, and those that are waiting for their server. */
  resumeDownloads(downloadIds: number[]): Promise<void>;
  /** Moves a download to the front of the queue. The running one is not interrupted. */
  prioritizeDownload(downloadId: number): Promise<void>;
  /** Cancels unfinished downloads and deletes their files from the device. */
  removeDownloads(downloadIds: number[]): Promise<void>;
  removeWatchedDownloads(): Promise<void>;
  removeAllDownloads(): Promise<void>;
  /** Null unless the download is complete and its file exists. */
  getLocalCopy(contentKey: string): Promise<LocalCopy | null>;
  /** Includes partial files. */
  getUsedByteCount(): Promise<number>;
  /** Resolves to those of `contentKeys` that have been watched to the end. */
  listWatchedKeys(contentKeys: string[]): Promise<string[]>;
}

export function createDownloadService(context: DownloadContext): DownloadService {
  const { adapters, database } = context;
  const manager = new DownloadManager(context);
  const { publisher, runner, store } = manager;
  let stopFunctions: (() => void)[] = [];

  async function getLocalCopy(contentKey: string): Promise<LocalCopy | null> {
    // The table has the current `contentKey` even before a reclassification has been announced.
    const record = await selectDownload(database, contentKey);
    if (!record) return null;
    if (!(await hasCompleteFile(adapters.files, record))) {
      if (record.state === 'done')
        await manager.runCommand(() => runner.dispatch({ type: 'fileLost', id: record.id }));
      return null;
    }
    return {
      video: getDocumentPath(record.localPath),
      subtitles: (record.subtitles ?? []).map(({ name, localPath }) => ({
        name,
        file: getDocumentPath(localPath),
      })),
    };
  }

  return {
    getLocalCopy,
    getSnapshot: () => publisher.snapshot,
    subscribe: (listener) => publisher.subscribe(listener),
    enqueueVideos: (videos) => manager.runCommand(() => manager.enqueueVideos(videos)),
    // Not a command, so that it takes effect while another one waits for the database.
    pauseDownloads: (ids) => runner.dispatch({ type: 'paused', ids }),
    resumeDownloads: (ids) => manager.runCommand(() => manager.resumeDownloads(ids)),
    prioritizeDownload: (id) =>
      manager.runCommand(() => runner.dispatch({ type: 'prioritized', id })),
    removeDownloads: (ids) => manager.runCommand(() => manager.removeDownloads(ids)),
    removeWatchedDownloads: () =>
      manager.runCommand(async () =>
        manager.removeDownloads(await selectWatchedDownloadIds(database)),
      ),
    removeAllDownloads: () =>
      manager.runCommand(() => manager.removeDownloads(store.listRecords().map(({ id }) => id))),
    getUsedByteCount: () => manager.runCommand(() => getUsedByteCount(publisher.snapshot)),
    listWatchedKeys: (contentKeys) => selectWatchedKeys(database, contentKeys),

    start: () =>
      manager.runCommand(async () => {
        await manager.refreshServers();
        await manager.refreshVideos();
        const stopQueue = await startQueueHold(context, runner);
        stopFunctions = [
          subscribeToEvents(context, manager),
          startServerRetries(context, runner),
          startActivityReporter(context, runner, publisher),
          stopQueue,
        ];
      }),

    async stop() {
      for (const stopFunction of stopFunctions.splice(0)) stopFunction();
      await manager.waitUntilIdle();
    },
  };
}
