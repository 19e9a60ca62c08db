import { getErrorText, type ErrorText } from '../errors/errorText';
import { formatBytes, formatDuration, joinDetails } from '../format/units';
import { getCompletionRatio } from './progress';
import type { Download, DownloadError } from './types';

const FILE_MISSING_TEXT: ErrorText = {
  title: 'No longer on this device',
  hint: 'Download it again to watch it offline.',
};

export function getDownloadErrorText(error: DownloadError | null): ErrorText {
  return error === 'fileMissing' ? FILE_MISSING_TEXT : getErrorText(error ?? 'failed');
}

/** Rounds down, so that 100% appears only at the end. */
export function formatPercentage(bytesDone: number, bytesTotal: number): string {
  return `${Math.floor(getCompletionRatio(bytesDone, bytesTotal) * 100)}%`;
}

/** `350 MB of 1.4 GB`, or `1.4 GB` before the first byte and after the last. */
export function formatByteProgress(bytesDone: number, bytesTotal: number): string {
  const isPartial = bytesDone > 0 && bytesDone < bytesTotal;
  return isPartial
    ? `${formatBytes(bytesDone)} of ${formatBytes(bytesTotal)}`
    : formatBytes(bytesTotal);
}

/** `2 min left`, and never less than 1 s. */
export function formatTransferTimeLeft(remainingByteCount: number, bytesPerSec: number): string {
  return `${formatDuration(Math.max(1, remainingByteCount / bytesPerSec))} left`;
}

/** `38 MB/s · 2 min left`, or an empty string while the rate is unknown. */
export function formatRateAndTimeLeft(
  remainingByteCount: number,
  bytesPerSec: number | null,
): string {
  if (!bytesPerSec) return '';
  return joinDetails([
    `${formatBytes(bytesPerSec)}/s`,
    formatTransferTimeLeft(remainingByteCount, bytesPerSec),
  ]);
}

export function getStatusText({ status, error, serverName }: Download): string {
  switch (status) {
    case 'queued':
      return 'Queued';
    case 'downloading':
      return 'Downloading';
    case 'paused':
      return 'Paused';
    case 'waitingForServer':
      return `Waiting for ${serverName ?? 'the server'}`;
    case 'waitingForWifi':
      return 'Waiting for Wi-Fi';
    case 'needsPassword':
      return 'Password needed';
    case 'failed':
      return getDownloadErrorText(error).title;
    case 'done':
      return 'Downloaded';
  }
}
