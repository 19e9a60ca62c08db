import { getFileKind } from '../../lib/media/fileKind';
import type { SmbEntry } from '../../platform/smb';

/** What a running crawl has listed so far. */
export interface CrawlProgress {
  shareId: number;
  directoryCount: number;
  fileCount: number;
  videoCount: number;
  photoCount: number;
}

const PUBLISH_INTERVAL_MS = 200;

export class ProgressTracker {
  /** Replaced on change, for `useSyncExternalStore`. */
  snapshot: CrawlProgress[] = [];
  private readonly progressByShare = new Map<number, CrawlProgress>();
  private readonly listeners = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  begin(shareId: number): void {
    this.progressByShare.set(shareId, {
      shareId,
      directoryCount: 0,
      fileCount: 0,
      videoCount: 0,
      photoCount: 0,
    });
    this.publish();
  }

  countEntries(shareId: number, entries: SmbEntry[]): void {
    const progress = this.progressByShare.get(shareId);
    if (!progress) return;
    for (const { name, isDir } of entries) {
      const kind = isDir ? null : getFileKind(name);
      progress[isDir ? 'directoryCount' : 'fileCount'] += 1;
      if (kind === 'video') progress.videoCount += 1;
      if (kind === 'photo') progress.photoCount += 1;
    }
    this.timer ??= setTimeout(() => this.publish(), PUBLISH_INTERVAL_MS);
  }

  end(shareId: number): void {
    this.progressByShare.delete(shareId);
    this.publish();
  }

  private publish(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.snapshot = Array.from(this.progressByShare.values(), (progress) => ({ ...progress }));
    this.listeners.forEach((listener) => listener());
  }
}
