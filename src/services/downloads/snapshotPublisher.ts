import { getEntryStatus } from '../../lib/downloads/queue';
import type { Download, QueueSnapshot } from '../../lib/downloads/types';
import type { QueueRunner } from './queueRunner';
import type { RecordStore } from './recordStore';

/** Joins the queue, the records and the server names into what the screens and the activity show. */
export class SnapshotPublisher {
  snapshot: QueueSnapshot = { downloads: [], progress: null };
  private serverNames = new Map<number, string>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly runner: QueueRunner,
    private readonly store: RecordStore,
  ) {
    runner.events.on('queueChanged', () => this.publishDownloads());
    runner.events.on('progressChanged', ({ bytesDone, resumedFromBytes }) => {
      // The check of the source, just before the first byte, may have changed `bytesTotal`.
      this.publish(bytesDone === resumedFromBytes ? this.listDownloads() : this.snapshot.downloads);
    });
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setServerNames(serverNames: Map<number, string>): void {
    this.serverNames = serverNames;
    this.publishDownloads();
  }

  publishDownloads(): void {
    this.publish(this.listDownloads());
  }

  private publish(downloads: Download[]): void {
    this.snapshot = { downloads, progress: this.runner.progress };
    this.listeners.forEach((listener) => listener());
  }

  private listDownloads(): Download[] {
    const { queue } = this.runner;
    return queue.entries.map((entry) => {
      const { id, serverId, error } = entry;
      const { contentKey, video, bytesDone, bytesTotal } = this.store.getRecord(id);
      return {
        id,
        video: { ...video, contentKey },
        status: getEntryStatus(queue, entry),
        error,
        bytesDone: error === 'fileMissing' ? 0 : bytesDone,
        bytesTotal,
        serverId,
        serverName: this.serverNames.get(serverId) ?? null,
      };
    });
  }
}
