import { selectShare } from '../../db/queries/servers';
import type { DownloadRecord } from '../../db/schema/downloads';
import { getDownloadDirectory, getPartialPath, getVideoPath } from '../../lib/downloads/localPaths';
import { RESERVED_BYTE_COUNT } from '../../lib/downloads/progress';
import type { TransferOutcome } from '../../lib/downloads/queue';
import { getErrorCode, SmbError } from '../../lib/errors/smbError';
import { isSameVersion } from '../../lib/media/fileVersion';
import type { RemoteFile } from '../../lib/media/types';
import type { ServiceContext } from '../context';
import { copyFile } from './copyFile';
import { getDocumentPath } from './localFiles';
import type { RecordStore } from './recordStore';
import { fetchCurrentVersion, findMovedSource } from './sourceFile';
import { copySubtitles } from './subtitles';

/** A file that changes during this many attempts in a row is still being written. */
const MAX_ATTEMPT_COUNT = 3;

interface TransferOptions {
  downloadId: number;
  signal: AbortSignal;
  /** Called once with `bytesDone` equal to `resumedFromBytes`, then for every flushed step. */
  onProgress(bytesDone: number, resumedFromBytes: number): void;
}

/** One run of one download, from the check of its source to the rename of its file. */
export class Transfer {
  /** The server of the latest request, which differs from the record's after a move. */
  private serverId: number;
  private progressWrite: Promise<void> | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: RecordStore,
    private readonly options: TransferOptions,
  ) {
    this.serverId = this.record.serverId;
  }

  private get record(): DownloadRecord {
    return this.store.getRecord(this.options.downloadId);
  }

  /** Never rejects. */
  async run(): Promise<TransferOutcome> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        await this.attemptTransfer();
        return { type: 'completed' };
      } catch (error) {
        if (this.options.signal.aborted) return { type: 'aborted' };
        if (getErrorCode(error) !== 'sourceChanged' || attemptCount === MAX_ATTEMPT_COUNT) {
          return this.getFailureOutcome(error);
        }
      } finally {
        await this.progressWrite;
      }
    }
  }

  private getFailureOutcome(error: unknown): TransferOutcome {
    const code = getErrorCode(error);
    const { serverId } = this;
    if (code === 'authFailed') return { type: 'blocked', serverId, block: code };
    // Without an abort, `cancelled` means that the session was replaced during the request.
    if (code === 'unreachable' || code === 'cancelled')
      return { type: 'blocked', serverId, block: 'unreachable' };
    if (code === 'failed')
      this.context.adapters.logError(`downloadId ${this.options.downloadId} failed`, error);
    return { type: 'failed', error: code };
  }

  private async attemptTransfer(): Promise<void> {
    const { files } = this.context.adapters;
    const source = await this.locateSource();
    const offset = await this.getVerifiedOffset(source);
    // The old version's bytes go before the space check, which they could otherwise fail.
    if (offset === 0) {
      await files.remove(getDocumentPath(getDownloadDirectory(this.record.id)));
      this.saveBytesDone(0);
    }

    const { freeBytes } = await files.getDiskSpace();
    if (freeBytes < source.size - offset + RESERVED_BYTE_COUNT) {
      throw new SmbError(
        'storageFull',
        `freeBytes ${freeBytes} is too few for size ${source.size} from offset ${offset}`,
      );
    }
    // Awaited, so that the saved `bytesDone` never covers bytes that this attempt overwrites.
    await this.updateRecord({
      source,
      serverId: this.serverId,
      bytesDone: offset,
      bytesTotal: source.size,
      localPath: getVideoPath(this.record.id, source.path),
      ...(offset === 0 && { subtitles: null }),
    });
    await files.createDirectory(getDocumentPath(getDownloadDirectory(this.record.id)));
    // Subtitles come first, so that a complete video file implies a complete download.
    if (this.record.subtitles === null) {
      await this.updateRecord({
        subtitles: await copySubtitles(this.context, this.record, this.options.signal),
      });
    }
    await this.copyVideo(source, offset);
  }

  private async locateSource(): Promise<RemoteFile> {
    const { context, record, options } = this;
    try {
      await this.setServerOfShare(record.source.shareId);
      return await fetchCurrentVersion(context, record.source, options.signal);
    } catch (error) {
      const movedSource =
        getErrorCode(error) === 'notFound' && (await findMovedSource(context, record));
      if (!movedSource) throw error;
      await this.setServerOfShare(movedSource.shareId);
      return fetchCurrentVersion(context, movedSource, options.signal);
    }
  }

  private async setServerOfShare(shareId: number): Promise<void> {
    const share = await selectShare(this.context.database, shareId);
    if (!share) throw new SmbError('notFound', `shareId ${shareId} is not saved`);
    this.serverId = share.serverId;
  }

  private async getVerifiedOffset(currentSource: RemoteFile): Promise<number> {
    const { id, source, bytesDone } = this.record;
    if (!isSameVersion(currentSource, source)) return 0;
    const partialFile = getDocumentPath(getPartialPath(id, 'video'));
    return Math.min(bytesDone, (await this.context.adapters.files.getFileSize(partialFile)) ?? 0);
  }

  private async copyVideo(source: RemoteFile, offset: number): Promise<void> {
    const { signal, onProgress } = this.options;
    onProgress(offset, offset);
    try {
      await copyFile(this.context, source, {
        partialPath: getPartialPath(this.record.id, 'video'),
        finalPath: this.record.localPath,
        offset,
        signal,
        onProgress: (bytesDone) => {
          this.saveBytesDone(bytesDone);
          onProgress(bytesDone, offset);
        },
      });
      this.saveBytesDone(source.size);
    } catch (error) {
      if (getErrorCode(error) === 'sourceChanged') this.saveBytesDone(0);
      throw error;
    }
  }

  /** Keeps one write in flight, so that a busy database skips steps instead of falling behind. */
  private saveBytesDone(bytesDone: number): void {
    this.store.setUnsavedChanges(this.options.downloadId, { bytesDone });
    this.progressWrite ??= this.writeProgress();
  }

  private async writeProgress(): Promise<void> {
    let bytesDone: number;
    do {
      bytesDone = this.record.bytesDone;
      // A lost write only makes the next launch resume earlier.
      await this.updateRecord({ bytesDone }).catch((error: unknown) =>
        this.context.adapters.logError(
          `Saving the progress of downloadId ${this.options.downloadId} failed`,
          error,
        ),
      );
    } while (bytesDone !== this.record.bytesDone);
    this.progressWrite = null;
  }

  private updateRecord(changes: Partial<DownloadRecord>): Promise<void> {
    return this.store.updateRecord(this.options.downloadId, changes);
  }
}
