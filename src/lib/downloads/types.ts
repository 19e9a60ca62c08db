import type { SmbErrorCode } from '../errors/smbError';
import type { Video } from '../media/types';

export type DownloadState = 'queued' | 'downloading' | 'paused' | 'failed' | 'done';

/** `fileMissing`: the download was complete, but its file is no longer on the device. */
export type DownloadError = SmbErrorCode | 'fileMissing';

/** The stored state, with `queued` refined by what the download is waiting for. */
export type DownloadStatus =
  DownloadState | 'waitingForServer' | 'waitingForWifi' | 'needsPassword';

export interface Download {
  id: number;
  video: Video;
  status: DownloadStatus;
  error: DownloadError | null;
  /** As of the last status change. `TransferProgress` has the live value. */
  bytesDone: number;
  bytesTotal: number;
  serverId: number;
  /** Null when the server was removed. */
  serverName: string | null;
}

export interface TransferProgress {
  downloadId: number;
  bytesDone: number;
  resumedFromBytes: number;
  /** Null until the transfer has run long enough for an estimate. */
  bytesPerSec: number | null;
}

export interface QueueSnapshot {
  /** In queue order. Byte progress leaves the array's identity unchanged. */
  downloads: Download[];
  /** Null when no transfer is running, and while one is connecting. */
  progress: TransferProgress | null;
}
