import { SmbError, throwIfAborted, type SmbErrorCode } from '../../src/lib/errors/smbError';
import { isSameVersion } from '../../src/lib/media/fileVersion';
import type { Downloader, TransferRequest } from '../../src/platform/downloader';
import type { SmbFileInfo, SmbLocation } from '../../src/platform/smb';
import { waitForDelay, waitUnlessCancelled } from './delay';
import type { TransferFileStore } from './transferFileStore';

export interface ChunkSource {
  inspectFile(location: SmbLocation): Promise<SmbFileInfo>;
  /** Resolves to `CHUNK_SIZE` bytes, or fewer at the end of the file. */
  readChunk(location: SmbLocation, offset: number): Promise<Uint8Array>;
}

interface Interruption {
  bytesDone: number;
  run(): Promise<void>;
}

/** Copies files in chunks of 1 MB. */
export class FakeDownloader implements Downloader {
  chunkDelayMs = 0;
  /** Caps `waitForDelay`, so that a test need not wait for a real retry delay. */
  maxDelayMs = Infinity;
  readonly transfers: TransferRequest[] = [];
  /** The uncapped `delayMs` of each `waitForDelay` call. */
  readonly requestedDelays: number[] = [];
  private readonly interruptions: Interruption[] = [];

  constructor(
    private readonly source: ChunkSource,
    private readonly files: TransferFileStore,
  ) {}

  /** The next transfer that reaches `bytesDone` rejects with `code`. */
  cutAt(bytesDone: number, code: SmbErrorCode = 'unreachable'): void {
    this.interruptions.push({ bytesDone, run: () => Promise.reject(new SmbError(code)) });
  }

  /** The next transfer that reaches `bytesDone` waits until the returned function is called. */
  holdAt(bytesDone: number): () => void {
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    this.interruptions.push({ bytesDone, run: () => released });
    return release;
  }

  async transferFile(request: TransferRequest): Promise<void> {
    const { expected, partialPath, offset, signal } = request;
    this.transfers.push(request);
    throwIfAborted(signal);
    await this.verifySource(request);
    let bytesDone = await this.files.truncateFile(partialPath, offset);
    if (bytesDone < offset) {
      throw new SmbError(
        'invalidArgument',
        `offset ${offset} exceeds the partial size ${bytesDone}`,
      );
    }
    while (bytesDone < expected.size) {
      await waitUnlessCancelled(this.runInterruption(bytesDone), signal);
      await waitForDelay(this.chunkDelayMs, signal);
      await this.verifySource(request);
      const chunk = await this.source.readChunk(request.source, bytesDone);
      if (chunk.length > (this.files.freeBytes ?? Infinity)) throw new SmbError('storageFull');
      await this.files.appendFile(partialPath, chunk);
      bytesDone += chunk.length;
      request.onProgress(bytesDone);
    }
    await this.verifySource(request);
    await this.files.renameFile(partialPath, request.finalPath);
  }

  waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
    this.requestedDelays.push(delayMs);
    return waitForDelay(Math.min(delayMs, this.maxDelayMs), signal);
  }

  private runInterruption(bytesDone: number): Promise<void> | undefined {
    const index = this.interruptions.findIndex(
      (interruption) => interruption.bytesDone <= bytesDone,
    );
    return index === -1 ? undefined : this.interruptions.splice(index, 1)[0]?.run();
  }

  private async verifySource({ source, expected }: TransferRequest): Promise<void> {
    const file = await this.source.inspectFile(source);
    if (!isSameVersion(file, expected)) throw new SmbError('sourceChanged');
  }
}
