import { Mutex } from 'async-mutex';
import type { Database } from '../../db/database';
import {
  deleteFinishedThumbnails,
  deleteReadyThumbnails,
  deleteThumbnails,
  reserveThumbnail,
  selectLeastRecentlyUsed,
  selectThumbnail,
  sumThumbnailBytes,
  updateThumbnails,
} from '../../db/queries/thumbnails';
import type { ImageSize } from '../../platform/imaging';
import type { FileStore, LocalPath } from '../../platform/storage';

/** For a video frame, the dimensions and duration are those of the video. */
export interface RenderedImage extends ImageSize {
  durationSec?: number | null;
}

export interface CachedImage extends RenderedImage {
  file: LocalPath;
  uri: string;
}

const CACHE_DIRECTORY: LocalPath = { area: 'cache', path: 'thumbnails' };
const FILES_PER_DIRECTORY = 1000;
/** Eviction frees a tenth of the cache, so that it does not run after every write. */
const EVICTION_TARGET_RATIO = 0.9;
const EVICTION_BATCH_SIZE = 200;
/** Uses are saved together, so that showing a cached image does not cost a write. */
const USE_BATCH_SIZE = 50;

function getImageFile(id: number): LocalPath {
  return {
    area: 'cache',
    path: `${CACHE_DIRECTORY.path}/${Math.floor(id / FILES_PER_DIRECTORY)}/${id}.jpg`,
  };
}

/** Image files in the cache directory, bounded in size by least-recently-used eviction. */
export class ThumbnailCache {
  private readonly evictionMutex = new Mutex();
  /** Never less than the stored total; infinite until the first write counts it. */
  private estimatedByteCount = Infinity;
  private readonly usedIds = new Set<number>();
  private lastUsedAt = 0;

  constructor(
    private readonly database: Database,
    private readonly files: FileStore,
    private readonly maxByteCount: number,
  ) {}

  /** Resolves to null for a remembered decode failure, and to undefined for a cache miss. */
  async findImage(key: string): Promise<CachedImage | null | undefined> {
    const row = await selectThumbnail(this.database, key);
    if (row?.state === 'undecodable') return null;
    if (row?.state !== 'ready') return undefined;
    const { id, width, height, durationSec } = row;
    const file = getImageFile(id);
    // The system may delete any file in the cache directory.
    if ((await this.files.getFileSize(file)) === null) return undefined;
    this.usedIds.add(id);
    if (this.usedIds.size >= USE_BATCH_SIZE) await this.saveUses();
    return { file, uri: this.files.getUri(file), width, height, durationSec };
  }

  /** Stores what `render` writes. Null from it is remembered; a rejection leaves nothing. */
  async storeImage(
    key: string,
    render: (destination: LocalPath) => Promise<RenderedImage | null>,
  ): Promise<CachedImage | null> {
    const id = await reserveThumbnail(this.database, key, this.getUseTime());
    const file = getImageFile(id);
    const image = await render(file).catch(async (error: unknown) => {
      await this.removeImages([id]);
      throw error;
    });
    if (!image) {
      await this.files.remove(file);
      await updateThumbnails(this.database, [id], { state: 'undecodable' });
      return null;
    }
    const { width, height, durationSec = null } = image;
    const byteCount = (await this.files.getFileSize(file)) ?? 0;
    await updateThumbnails(this.database, [id], {
      state: 'ready',
      byteCount,
      width,
      height,
      durationSec,
      lastUsedAt: this.getUseTime(),
    });
    await this.evictionMutex.runExclusive(() => this.enforceSizeLimit(byteCount));
    return { file, uri: this.files.getUri(file), width, height, durationSec };
  }

  async getByteCount(): Promise<number> {
    const wasEmptiedBySystem = (await this.files.listDirectory(CACHE_DIRECTORY)).length === 0;
    if (wasEmptiedBySystem) await deleteReadyThumbnails(this.database);
    return sumThumbnailBytes(this.database);
  }

  async clear(): Promise<void> {
    await deleteFinishedThumbnails(this.database);
    await this.files.remove(CACHE_DIRECTORY);
  }

  /** Strictly increasing, so that uses within one millisecond keep their order. */
  private getUseTime(): number {
    this.lastUsedAt = Math.max(Date.now(), this.lastUsedAt + 1);
    return this.lastUsedAt;
  }

  private async saveUses(): Promise<void> {
    const ids = [...this.usedIds];
    this.usedIds.clear();
    await updateThumbnails(this.database, ids, { lastUsedAt: this.getUseTime() });
  }

  private async removeImages(ids: number[]): Promise<void> {
    for (const id of ids) await this.files.remove(getImageFile(id));
    await deleteThumbnails(this.database, ids);
  }

  private async enforceSizeLimit(addedByteCount: number): Promise<void> {
    this.estimatedByteCount += addedByteCount;
    if (this.estimatedByteCount <= this.maxByteCount) return;
    this.estimatedByteCount = await sumThumbnailBytes(this.database);
    if (this.estimatedByteCount <= this.maxByteCount) return;

    await this.saveUses();
    const targetByteCount = this.maxByteCount * EVICTION_TARGET_RATIO;
    while (this.estimatedByteCount > targetByteCount) {
      const evictedIds: number[] = [];
      const candidates = await selectLeastRecentlyUsed(this.database, EVICTION_BATCH_SIZE);
      for (const { id, byteCount } of candidates) {
        if (this.estimatedByteCount <= targetByteCount) break;
        evictedIds.push(id);
        this.estimatedByteCount -= byteCount;
      }
      if (evictedIds.length === 0) return;
      await this.removeImages(evictedIds);
    }
  }
}
