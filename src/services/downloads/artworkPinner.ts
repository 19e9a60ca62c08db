import { Mutex } from 'async-mutex';
import { selectServer } from '../../db/queries/servers';
import type { DownloadRecord } from '../../db/schema/downloads';
import type { ArtworkService } from '../artwork/artworkService';
import type { ServiceContext } from '../context';
import type { RecordStore } from './recordStore';

/**
 * Keeps the artwork of downloads on the device. It works beside the queue, never inside it, because
 * a frame that decodes slowly, or only in the foreground, must not delay the next transfer.
 */
export class ArtworkPinner {
  private readonly mutex = new Mutex();
  private readonly waitingIds = new Set<number>();
  private activeRequest: {
    downloadId: number;
    controller: AbortController;
    completion: Promise<void>;
  } | null = null;

  constructor(
    private readonly context: ServiceContext & { artwork: ArtworkService },
    private readonly store: RecordStore,
  ) {}

  /**
   * Tries once more for each complete download whose artwork is not final. A running one is left
   * out: while a frame request holds its source open, Samba hides edits from the transfer's check.
   */
  pinMissingArtwork(): void {
    for (const { id, state, isArtworkPinned } of this.store.listRecords()) {
      if (isArtworkPinned || this.waitingIds.has(id) || state !== 'done') continue;
      this.waitingIds.add(id);
      void this.mutex.runExclusive(() => this.runRequest(id));
    }
  }

  /** Call after the record's deletion. */
  async unpinArtwork({ id, contentKey, video }: DownloadRecord): Promise<void> {
    this.waitingIds.delete(id);
    if (this.activeRequest?.downloadId === id) await this.abortActiveRequest();
    await this.context.artwork.unpinArtwork({ ...video, contentKey });
  }

  async stop(): Promise<void> {
    this.waitingIds.clear();
    await this.abortActiveRequest();
  }

  private async abortActiveRequest(): Promise<void> {
    this.activeRequest?.controller.abort();
    await this.activeRequest?.completion;
  }

  private async runRequest(downloadId: number): Promise<void> {
    if (!this.waitingIds.delete(downloadId)) return;
    const controller = new AbortController();
    const completion = this.pinArtwork(downloadId, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted)
        this.context.adapters.logError(
          `Pinning the artwork of downloadId ${downloadId} failed`,
          error,
        );
    });
    this.activeRequest = { downloadId, controller, completion };
    await completion;
    this.activeRequest = null;
  }

  private async pinArtwork(downloadId: number, signal: AbortSignal): Promise<void> {
    const { contentKey, video, serverId, isArtworkPinned } = this.store.getRecord(downloadId);
    if (isArtworkPinned) return;
    await this.context.artwork.pinArtwork({ ...video, contentKey }, signal);
    // A sidecar image may still be missing when its server was unavailable.
    const server = await selectServer(this.context.database, serverId);
    if (signal.aborted || (server && server.status !== 'online')) return;
    await this.store.updateRecord(downloadId, { isArtworkPinned: true });
  }
}
