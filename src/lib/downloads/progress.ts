import type { Download, DownloadStatus, QueueSnapshot, TransferProgress } from './types';

/** A download starts only if this much storage would remain after it. */
export const RESERVED_BYTE_COUNT = 200 * 1024 * 1024;

const RATE_WINDOW_MS = 5000;
const MIN_RATE_WINDOW_MS = 500;
const SCHEDULED_STATUSES: DownloadStatus[] = [
  'downloading',
  'queued',
  'waitingForServer',
  'waitingForWifi',
];

export interface ProgressSample {
  timestamp: number;
  bytesDone: number;
}

/** Keeps the samples of the last 5 s and the one before them, so that a slow link has a rate too. */
export function appendSample(samples: ProgressSample[], sample: ProgressSample): ProgressSample[] {
  const expiredCount = samples.filter(
    ({ timestamp }) => sample.timestamp - timestamp > RATE_WINDOW_MS,
  ).length;
  return [...samples.slice(Math.max(0, expiredCount - 1)), sample];
}

export function getBytesPerSec(samples: ProgressSample[]): number | null {
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last || last.timestamp - first.timestamp < MIN_RATE_WINDOW_MS) return null;
  return ((last.bytesDone - first.bytesDone) * 1000) / (last.timestamp - first.timestamp);
}

export function getBytesDone(download: Download, progress: TransferProgress | null): number {
  return progress?.downloadId === download.id ? progress.bytesDone : download.bytesDone;
}

export function getCompletionRatio(bytesDone: number, bytesTotal: number): number {
  return bytesTotal > 0 ? Math.min(1, bytesDone / bytesTotal) : 0;
}

/** Whether the download will finish without the user's help. */
export function isScheduled({ status }: Download): boolean {
  return SCHEDULED_STATUSES.includes(status);
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The running download, or else the first one that is waiting to run. */
export function getCurrentDownload(downloads: Download[]): Download | undefined {
  return downloads.find(({ status }) => status === 'downloading') ?? downloads.find(isScheduled);
}

export function getUsedByteCount({ downloads, progress }: QueueSnapshot): number {
  return sumBy(downloads, (download) => getBytesDone(download, progress));
}
