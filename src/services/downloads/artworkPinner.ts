import { Mutex } from 'async-mutex';
import type { DownloadRecord } from '../../db/schema/downloads';
import { SmbError } from '../../lib/errors/smbError';
import type { ArtworkService } from '../artwork/artworkService';
import type { ServiceContext } from '../context';
import type { RecordStore } from './recordStore';

/**
 * Keeps the artwork of downloads on the device. It works beside the queue, never inside it, because
 * a frame that decodes slowly, or only in the foreground, must not delay the next transfer.
 */
export class ArtworkPinner {
  private readonly mutex = new Mutex();
  private readonly controllers = new Map<number, AbortController>();

  constructor(
    private readonly context: ServiceContext & { artwork: ArtworkService },
    private readonly store: RecordStore,
  ) {}

  /** Tries once for each download whose artwork is missing and not yet requested. */
  pinMissingArtwork(): void {
    for (const { id, state, isArtworkPinned } of this.store.listRecords()) {
      if (isArtworkPinned || state === 'failed' || this.controllers.has(id)) continue;
      const controller = new AbortController();
      this.controllers.set(id, controller);
      void this.mutex.runExclusive(() => this.pinArtwork(id, controller.signal));
    }
  }

  async unpinArtwork({ id, contentKey, video }: DownloadRecord): Promise<void> {
    this.controllers.get(id)?.abort();
    await this.context.artwork.unpinArtwork({ ...video, contentKey });
  }

  async stop(): Promise<void> {
    this.controllers.forEach((controller) => controller.abort());
    await this.mutex.waitForUnlock();
  }

  private async pinArtwork(downloadId: number, signal: AbortSignal): Promise<void> {
    try {
      if (signal.aborted) return;
      const { contentKey, video } = this.store.getRecord(downloadId);
      await this.context.artwork.pinArtwork({ ...video, contentKey }, signal);
      if (!signal.aborted) await this.store.updateRecord(downloadId, { isArtworkPinned: true });
    } catch (error) {
      if (!signal.aborted && !(error instanceof SmbError)) {
        this.context.adapters.logError(
          `Pinning the artwork of downloadId ${downloadId} failed`,
          error,
        );
      }
    } finally {
      this.controllers.delete(downloadId);
    }
  }
}
