import { Semaphore } from 'async-mutex';
import {
  selectPendingPhotos,
  updatePhotoMetadata,
  type PendingPhoto,
} from '../../db/queries/photos';
import { getErrorCode, isConnectionError, SmbError } from '../../lib/errors/smbError';
import { readPhotoMetadata, type PhotoMetadata } from '../../lib/photos/photoFile';
import type { ServiceContext } from '../context';
import type { ThumbnailService } from '../thumbnails/thumbnailService';
import { createRemoteSource } from './remoteSource';

const BATCH_SIZE = 192;
const READ_CONCURRENCY = 16;
const IDLE_POLL_INTERVAL_MS = 200;
/** Each event makes the timeline load its whole order again. */
const MIN_EVENT_INTERVAL_MS = 3000;

/** Reads the metadata of indexed photos in the background, newest first. */
export class MetadataIndexer {
  private readonly readSlots = new Semaphore(READ_CONCURRENCY);
  private readonly requestControllers = new Set<AbortController>();
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isPaused = false;

  constructor(private readonly context: ServiceContext & { thumbnails: ThumbnailService }) {}

  /** Resolves when no readable photo is pending, or on a pause. Joins a run in progress. */
  readPendingMetadata(): Promise<void> {
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  /** Resolves when the run in progress has saved what it read. */
  async pause(): Promise<void> {
    this.isPaused = true;
    this.requestControllers.forEach((controller) => controller.abort());
    await this.currentRun?.catch(() => undefined);
  }

  resume(): void {
    this.isPaused = false;
  }

  private async runWhileRequested(): Promise<void> {
    try {
      while (this.isRunRequested) {
        this.isRunRequested = false;
        await this.readBatches();
      }
    } finally {
      this.currentRun = null;
    }
  }

  private async readBatches(): Promise<void> {
    const { database, events } = this.context;
    const unreachableShareIds = new Set<number>();
    let lastEventAt = 0;
    let hasUnreportedChanges = false;
    while (!this.isPaused) {
      const batch = await selectPendingPhotos(database, [...unreachableShareIds], BATCH_SIZE);
      if (batch.length === 0) break;
      if (await this.readBatch(batch, unreachableShareIds)) hasUnreportedChanges = true;
      if (hasUnreportedChanges && Date.now() - lastEventAt >= MIN_EVENT_INTERVAL_MS) {
        events.emit('photoMetadataChanged');
        lastEventAt = Date.now();
        hasUnreportedChanges = false;
      }
    }
    if (hasUnreportedChanges) events.emit('photoMetadataChanged');
  }

  /** The images that the user is waiting for come first. */
  private async waitForThumbnails(): Promise<void> {
    while (this.context.thumbnails.isRendering() && !this.isPaused) {
      await new Promise((resolve) => setTimeout(resolve, IDLE_POLL_INTERVAL_MS));
    }
  }

  /** Resolves to whether it saved anything. */
  private async readBatch(
    batch: PendingPhoto[],
    unreachableShareIds: Set<number>,
  ): Promise<boolean> {
    const results = new Map<number, PhotoMetadata | null>();
    const readPhoto = async ({ id, file }: PendingPhoto): Promise<void> => {
      await this.waitForThumbnails();
      if (this.isPaused || unreachableShareIds.has(file.shareId)) return;
      const controller = new AbortController();
      this.requestControllers.add(controller);
      try {
        const source = createRemoteSource(this.context, file, {
          priority: 'background',
          signal: controller.signal,
        });
        results.set(id, await readPhotoMetadata(source));
      } catch (error) {
        if (!(error instanceof SmbError))
          this.context.adapters.logError(`Parsing photo ${id} failed`, error);
        // A connection error says nothing about the file, which stays pending.
        if (isConnectionError(getErrorCode(error))) unreachableShareIds.add(file.shareId);
        else results.set(id, null);
      } finally {
        this.requestControllers.delete(controller);
      }
    };
    await Promise.all(batch.map((photo) => this.readSlots.runExclusive(() => readPhoto(photo))));
    await updatePhotoMetadata(this.context.database, results);
    return results.size > 0;
  }
}
