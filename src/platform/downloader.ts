import type { SmbFileInfo, SmbLocation } from './smb';

export interface TransferRequest {
  source: SmbLocation;
  /** Checked before the first read and after the last; a difference rejects with `sourceChanged`. */
  expected: SmbFileInfo;
  /** Absolute. Truncated to `offset` before the first write. Its directory must exist. */
  partialPath: string;
  /** Absolute. `partialPath` is renamed to it once every byte is flushed. */
  finalPath: string;
  /** Must not exceed the size of `partialPath`. */
  offset: number;
  /** Reports the contiguous prefix that is flushed to disk, in steps of 1 MB or more. */
  onProgress(bytesDone: number): void;
  signal?: AbortSignal;
}

/** Copies files from a share to the device. Every method rejects with an `SmbError`. */
export interface Downloader {
  /** Settles only after the last write to `partialPath`, also when it is cancelled. */
  transferFile(request: TransferRequest): Promise<void>;
  /** A timer that keeps running in the background, where JavaScript timers stop. */
  waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void>;
}
