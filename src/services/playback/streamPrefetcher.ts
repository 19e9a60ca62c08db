import { getFileVersionKey } from '../../lib/media/fileVersion';
import type { RemoteFile, Video } from '../../lib/media/types';
import type { SmbStream } from '../../platform/smb';
import type { PlaybackContext } from './playbackContext';

/** Resolves to null for a video that is downloaded. */
type PendingStream = Promise<SmbStream | null>;

interface Prefetch {
  contentKey: string;
  file: RemoteFile;
  holderCount: number;
  stream: PendingStream | null;
}

/**
 * Opens playback streams ahead of time and hands them over to the player. While the player is
 * open, only its next video may use memory and bandwidth; the screens behind it wait.
 */
export class StreamPrefetcher {
  private readonly prefetches = new Map<string, Prefetch>();
  private isPlayerActive = false;
  private releaseNextVideo: (() => void) | null = null;

  constructor(private readonly context: PlaybackContext) {}

  /** Returns the function that releases the prefetch. */
  prefetchVideo(video: Video): () => void {
    return this.holdPrefetch(video, !this.isPlayerActive);
  }

  /** Lasts until the player closes, so that it outlives the session that asked for it. */
  prefetchNextVideo(video: Video): void {
    const release = this.holdPrefetch(video, true);
    this.releaseNextVideo?.();
    this.releaseNextVideo = release;
  }

  setPlayerActive(isActive: boolean): void {
    this.isPlayerActive = isActive;
    if (isActive) return;
    this.releaseNextVideo?.();
    this.releaseNextVideo = null;
    for (const prefetch of this.prefetches.values()) this.startPrefetch(prefetch);
  }

  /** The caller owns the stream and must close it, which also frees its read-ahead. */
  async takeStream(file: RemoteFile, signal: AbortSignal): Promise<SmbStream> {
    const prefetch = this.prefetches.get(getFileVersionKey(file));
    const pendingStream = prefetch?.stream;
    if (prefetch) prefetch.stream = null;
    for (const other of this.prefetches.values()) void this.closePrefetch(other);

    const stream = await pendingStream;
    if (stream) {
      const status = await this.context.adapters.smb.getStreamStatus(stream.id).catch(() => null);
      if (status?.state === 'ready') return stream;
      await this.closeStream(stream);
    }
    return this.openStream(file, signal);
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

  private holdPrefetch({ contentKey, file }: Video, startsAtOnce: boolean): () => void {
    if (file === null) return () => undefined;
    const key = getFileVersionKey(file);
    const prefetch = this.prefetches.get(key) ?? { contentKey, file, holderCount: 0, stream: null };
    this.prefetches.set(key, prefetch);
    prefetch.holderCount += 1;
    if (startsAtOnce) this.startPrefetch(prefetch);
    return () => {
      prefetch.holderCount -= 1;
      if (prefetch.holderCount > 0) return;
      this.prefetches.delete(key);
      void this.closePrefetch(prefetch);
    };
  }

  private openStream(file: RemoteFile, signal?: AbortSignal): Promise<SmbStream> {
    const { servers, adapters } = this.context;
    return servers.runAtPath(file, (location) =>
      adapters.smb.openStream(location, { purpose: 'playback', signal }),
    );
  }

  private startPrefetch(prefetch: Prefetch): void {
    if (prefetch.stream !== null) return;
    const stream = this.context.downloads
      .getLocalCopy(prefetch.contentKey)
      .then((localCopy) => (localCopy ? null : this.openStream(prefetch.file)));
    prefetch.stream = stream;
    // An old failure says nothing about the server now, so playback opens the stream again.
    stream.catch(() => {
      if (prefetch.stream === stream) prefetch.stream = null;
    });
  }

  private async closePrefetch(prefetch: Prefetch): Promise<void> {
    const pendingStream = prefetch.stream;
    prefetch.stream = null;
    const stream = await pendingStream?.catch(() => null);
    if (stream) await this.closeStream(stream);
  }
}
