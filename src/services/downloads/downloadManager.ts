import { Mutex } from 'async-mutex';
import { copyIndexedDurations } from '../../db/queries/downloads';
import { selectVideo } from '../../db/queries/videos';
import { getDownloadDirectory } from '../../lib/downloads/localPaths';
import { SmbError } from '../../lib/errors/smbError';
import type { Video } from '../../lib/media/types';
import type { ArtworkService } from '../artwork/artworkService';
import type { ServiceContext } from '../context';
import { ArtworkPinner } from './artworkPinner';
import { getDocumentPath } from './localFiles';
import { QueueRunner } from './queueRunner';
import { reconcileDownloads } from './reconcile';
import { RecordStore } from './recordStore';
import { SnapshotPublisher } from './snapshotPublisher';

export type DownloadContext = ServiceContext & { artwork: ArtworkService };

/** The operations that involve records, files and the queue together. Call them in `runCommand`. */
export class DownloadManager {
  readonly store: RecordStore;
  readonly runner: QueueRunner;
  readonly publisher: SnapshotPublisher;
  readonly pinner: ArtworkPinner;
  private readonly mutex = new Mutex();
  private isLoaded = false;

  constructor(private readonly context: DownloadContext) {
    this.store = new RecordStore(context.database);
    this.runner = new QueueRunner(context, this.store);
    this.publisher = new SnapshotPublisher(this.runner, this.store);
    this.pinner = new ArtworkPinner(context, this.store);
  }

  /** Runs commands one at a time, and the first one after the launch reconciliation. */
  runCommand<Result>(command: () => Result | Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (!this.isLoaded) await this.loadQueue();
      return command();
    });
  }

  /** Resolves when no command, transfer or artwork request is left. The queue must be stopped. */
  async waitUntilIdle(): Promise<void> {
    await this.mutex.runExclusive(() => this.runner.waitForTransferEnd());
    await this.pinner.stop();
  }

  async enqueueVideos(videos: Video[]): Promise<void> {
    const records = await this.store.addRecords(videos);
    if (records.length === 0 && videos.length > 0) {
      throw new SmbError('notFound', `none of ${videos.length} videos has a file on a saved share`);
    }
    await this.addEntries();
    await this.resumeDownloads(records.map(({ id }) => id));
    this.context.events.emit('downloadsChanged');
  }

  /** Also ends the retry delay of their servers. */
  async resumeDownloads(ids: number[]): Promise<void> {
    await this.runner.dispatch({ type: 'resumed', ids });
    const serverIds = new Set(
      this.runner.queue.entries
        .filter(({ id }) => ids.includes(id))
        .map(({ serverId }) => serverId),
    );
    for (const serverId of serverIds) {
      if (this.runner.queue.serverBlocks.get(serverId) !== 'unreachable') continue;
      await this.runner.dispatch({ type: 'serverBlockChanged', serverId, block: null });
    }
  }

  async removeDownloads(ids: number[]): Promise<void> {
    const { runningId } = this.runner.queue;
    const transferEnd =
      runningId !== null && ids.includes(runningId) && this.runner.waitForTransferEnd();
    await this.runner.dispatch({ type: 'removed', ids });
    await transferEnd;
    try {
      for (const record of this.store.listRecords().filter(({ id }) => ids.includes(id))) {
        // Files go first, because on a full disk the database cannot be written until they have.
        await this.context.adapters.files.remove(getDocumentPath(getDownloadDirectory(record.id)));
        await this.store.deleteRecord(record.id);
        await this.pinner.unpinArtwork(record);
      }
    } finally {
      // A download that could not be removed returns to the list.
      await this.addEntries();
      this.context.events.emit('downloadsChanged');
    }
  }

  /** Updates the server names, and the block of a server that was removed or rejects the login. */
  async refreshServers(): Promise<void> {
    const servers = await this.context.servers.listServers();
    this.publisher.setServerNames(new Map(servers.map(({ id, displayName }) => [id, displayName])));
    for (const [serverId, block] of this.runner.queue.serverBlocks) {
      const server = servers.find(({ id }) => id === serverId);
      if (!server)
        await this.runner.dispatch({ type: 'serverBlockChanged', serverId, block: null });
      else if (server.status === 'authFailed' && block !== 'authFailed') {
        await this.runner.dispatch({ type: 'serverBlockChanged', serverId, block: 'authFailed' });
      }
    }
  }

  async refreshVideos(): Promise<void> {
    if (await this.store.reloadVideos()) this.publisher.publishDownloads();
  }

  async saveDurations(): Promise<void> {
    if (this.store.listRecords().every(({ video }) => video.durationSec !== null)) return;
    await copyIndexedDurations(this.context.database);
    await this.refreshVideos();
  }

  /** Retries each download whose source was missing and is indexed now, at its old path or a new one. */
  async retryMissingSources(): Promise<void> {
    await this.refreshVideos();
    for (const { id, contentKey, error } of this.store.listRecords()) {
      if (error === 'notFound' && (await selectVideo(this.context.database, contentKey))?.file)
        await this.resumeDownloads([id]);
    }
  }

  private async loadQueue(): Promise<void> {
    const { adapters } = this.context;
    await this.store.loadRecords();
    await reconcileDownloads(adapters.files, this.store, (error) =>
      adapters.logError('Reconciling a download failed', error),
    );
    await this.addEntries();
    await this.refreshServers();
    this.isLoaded = true;
    this.context.events.emit('downloadsChanged');
  }

  /** Adds an entry for each record that has none. */
  private async addEntries(): Promise<void> {
    const entryIds = new Set(this.runner.queue.entries.map(({ id }) => id));
    const entries = this.store
      .listRecords()
      .filter(({ id }) => !entryIds.has(id))
      .map(({ id, serverId, state, error, priority }) => ({
        id,
        serverId,
        error,
        priority,
        state: state === 'downloading' ? 'queued' : state,
      }));
    if (entries.length > 0) await this.runner.dispatch({ type: 'added', entries });
  }
}
