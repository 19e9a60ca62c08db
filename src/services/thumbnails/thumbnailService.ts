import { selectShareStatus } from '../../db/queries/servers';
import { SmbError } from '../../lib/errors/smbError';
import { getFileVersionKey } from '../../lib/media/fileVersion';
import type { RemoteFile } from '../../lib/media/types';
import type { LocalPath } from '../../platform/storage';
import type { BackgroundService, ServiceContext } from '../context';
import { RenderScheduler, type RenderPriority } from './renderScheduler';
import { ThumbnailCache, type CachedImage, type RenderedImage } from './thumbnailCache';

const MAX_CACHE_BYTE_COUNT = 1_000_000_000;
/** With less free space than this, a render that fails may only have failed to write. */
const LOW_STORAGE_BYTE_COUNT = 50_000_000;

export interface RequestUrgency {
  priority: RenderPriority;
  /** Cancels the request, and its render unless another request shares it. */
  signal?: AbortSignal;
}

export interface ImageRequest extends RequestUrgency {
  /** Identifies the source, its version and the rendition. */
  key: string;
  /** The share that `render` reads; null when its source is on the device. */
  shareId: number | null;
  /** Writes a JPEG. Any rejection other than an `SmbError` is a decode failure. */
  render(destination: LocalPath, signal: AbortSignal): Promise<RenderedImage>;
}

export interface ThumbnailService extends BackgroundService {
  /**
   * Resolves to the cached image, rendering it first if necessary, or to null when its source
   * cannot be decoded, which is remembered. Rejects with an `SmbError`, which is not.
   */
  getImage(request: ImageRequest): Promise<CachedImage | null>;
  isRendering(): boolean;
  getCacheByteCount(): Promise<number>;
  /** Also forgets remembered failures. Emits `thumbnailsCleared`. */
  clearCache(): Promise<void>;
}

export function createImageKey(rendition: string, file: RemoteFile): string {
  return `${rendition}:${getFileVersionKey(file)}`;
}

/** For `catch`, where an image that cannot be fetched now is shown like one that does not exist. */
export function ignoreSmbError(error: unknown): null {
  if (error instanceof SmbError) return null;
  throw error;
}

export function createThumbnailService(
  { adapters, database, events }: ServiceContext,
  maxCacheByteCount = MAX_CACHE_BYTE_COUNT,
): ThumbnailService {
  const cache = new ThumbnailCache(database, adapters.files, maxCacheByteCount);
  const scheduler = new RenderScheduler<CachedImage | null>();
  const handlePlayerActivity = ({ isActive }: { isActive: boolean }): void =>
    scheduler.setPlaybackActive(isActive);

  /** Fails at once, because requests that wait for a timeout would occupy every slot. */
  async function assertShareIsOnline(shareId: number): Promise<void> {
    const status = await selectShareStatus(database, shareId);
    if (status === 'offline') throw new SmbError('unreachable', `shareId ${shareId} is offline`);
  }

  async function classifyRenderError(error: unknown, signal: AbortSignal): Promise<null> {
    if (error instanceof SmbError) throw error;
    // A suspended app loses its sockets and hardware decoders.
    if (signal.aborted || !adapters.lifecycle.isInForeground()) {
      throw new SmbError('cancelled', 'the render was interrupted');
    }
    const { freeBytes } = await adapters.files.getDiskSpace();
    if (freeBytes < LOW_STORAGE_BYTE_COUNT)
      throw new SmbError('storageFull', `freeBytes is ${freeBytes}`);
    return null;
  }

  async function renderImage(
    { key, shareId, render }: ImageRequest,
    signal: AbortSignal,
  ): Promise<CachedImage | null> {
    // An earlier job for `key` may have finished since the request missed the cache.
    const cachedImage = await cache.findImage(key);
    if (cachedImage !== undefined) return cachedImage;
    if (shareId !== null) await assertShareIsOnline(shareId);
    return cache.storeImage(key, (destination) =>
      render(destination, signal).catch((error: unknown) => classifyRenderError(error, signal)),
    );
  }

  return {
    async getImage(request) {
      const { key, priority, signal } = request;
      const cachedImage = await cache.findImage(key);
      if (cachedImage !== undefined) return cachedImage;
      return scheduler.schedule(
        key,
        (jobSignal) => renderImage(request, jobSignal),
        priority,
        signal,
      );
    },

    isRendering: () => scheduler.hasRunningJobs(),
    getCacheByteCount: () => cache.getByteCount(),

    async clearCache() {
      await cache.clear();
      events.emit('thumbnailsCleared');
    },

    async start() {
      events.on('playerActivityChanged', handlePlayerActivity);
    },

    async stop() {
      events.off('playerActivityChanged', handlePlayerActivity);
      await scheduler.stop();
    },
  };
}
