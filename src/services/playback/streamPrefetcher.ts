import type { RemoteFile, Video } from '../../lib/media/types';
import type { SmbStream } from '../../platform/smb';
import type { PlaybackContext } from './playbackContext';

interface Prefetch {
  contentKey: string;
  file: RemoteFile;
  holderCount: number;
  /** Null while a player owns the stream. Resolves to null when there is nothing to reuse. */
  stream: Promise<SmbStream | null> | null;
}

function getFileKey({ shareId, path, size, modifiedAt }: RemoteFile): string {
  return `${shareId}:${size}:${modifiedAt}:${path}`;
}

/** Opens playback streams ahead of time and hands them over to the player. */
export class StreamPrefetcher {
  private readonly prefetches = new Map<string, Prefetch>();
  private releaseNext: (() => void) | null = null;

  constructor(private readonly context: PlaybackContext) {}

  /** Returns the function that releases the prefetch. */
  prefetchVideo({ contentKey, file }: Video): () => void {
    if (file === null) return () => undefined;
    const key = getFileKey(file);
    const prefetch = this.prefetches.get(key) ?? { contentKey, file, holderCount: 0, stream: null };
    this.prefetches.set(key, prefetch);
    prefetch.holderCount += 1;
    this.startPrefetch(prefetch);
    return () => {
      prefetch.holderCount -= 1;
      if (prefetch.holderCount > 0) return;
      this.prefetches.delete(key);
      void this.closePrefetch(prefetch);
    };
  }

  /** Holds the prefetch until the next `releaseNextVideo`, beyond the session that asked for it. */
  prefetchNextVideo(video: Video): void {
    const release = this.prefetchVideo(video);
    this.releaseNextVideo();
    this.releaseNext = release;
  }

  releaseNextVideo(): void {
    this.releaseNext?.();
    this.releaseNext = null;
  }

  /** The caller owns the stream and must close it, which also frees its read-ahead. */
  async takeStream(file: RemoteFile, signal: AbortSignal): Promise<SmbStream> {
    const prefetch = this.prefetches.get(getFileKey(file));
    const pendingStream = prefetch?.stream;
    if (prefetch) prefetch.stream = null;
    const stream = await pendingStream;
    if (stream) {
      const status = await this.context.adapters.smb.getStreamStatus(stream.id).catch(() => null);
      if (status?.state === 'ready') return stream;
      await this.closeStream(stream);
    }
    return this.openStream(file, signal);
  }

  /** Prefetches again for the holders whose stream was taken. */
  restorePrefetches(): void {
    for (const prefetch of this.prefetches.values()) this.startPrefetch(prefetch);
  }

  async closeAllPrefetches(): Promise<void> {
    const prefetches = [...this.prefetches.values()];
    this.prefetches.clear();
    await Promise.all(prefetches.map((prefetch) => this.closePrefetch(prefetch)));
  }

  async closeStream(stream: SmbStream): Promise<void> {
    // A stream also ends with its session, so there may be nothing left to close.
    await this.context.adapters.smb.closeStream(stream.id).catch(() => undefined);
  }

  private openStream(file: RemoteFile, signal?: AbortSignal): Promise<SmbStream> {
    const { servers, adapters } = this.context;
    return servers.runAtPath(file, (location) =>
      adapters.smb.openStream(location, { purpose: 'playback', signal }),
    );
  }

  private startPrefetch(prefetch: Prefetch): void {
    prefetch.stream ??= this.context.downloads
      .getLocalCopy(prefetch.contentKey)
      .then((localCopy) => (localCopy ? null : this.openStream(prefetch.file)))
      // Playback opens the stream again and reports the error then.
      .catch(() => null);
  }

  private async closePrefetch(prefetch: Prefetch): Promise<void> {
    const pendingStream = prefetch.stream;
    prefetch.stream = null;
    const stream = await pendingStream;
    if (stream) await this.closeStream(stream);
  }
}
