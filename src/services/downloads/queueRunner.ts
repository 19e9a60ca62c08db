import mitt from 'mitt';
import { appendSample, getBytesPerSec, type ProgressSample } from '../../lib/downloads/progress';
import { INITIAL_QUEUE, reduceQueue, type Queue, type QueueEvent } from '../../lib/downloads/queue';
import type { TransferProgress } from '../../lib/downloads/types';
import type { ServiceContext } from '../context';
import type { RecordStore } from './recordStore';
import { Transfer } from './transfer';

const PROGRESS_INTERVAL_MS = 250;

type RunnerEvents = {
  queueChanged: undefined;
  progressChanged: TransferProgress;
};

/** Performs what the queue's state machine decides: it saves entries, and starts and aborts transfers. */
export class QueueRunner {
  readonly events = mitt<RunnerEvents>();
  queue: Queue = INITIAL_QUEUE;
  progress: TransferProgress | null = null;
  private transfer: { controller: AbortController; completion: Promise<void> } | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: RecordStore,
  ) {}

  /** Takes effect at once, and resolves when the changed entries are saved. Never rejects. */
  async dispatch(event: QueueEvent): Promise<void> {
    const savedEntries = new Set([
      ...this.queue.entries,
      ...(event.type === 'added' ? event.entries : []),
    ]);
    this.queue = reduceQueue(this.queue, event);
    const writes = this.queue.entries
      .filter((entry) => !savedEntries.has(entry))
      .map(({ id, ...columns }) => this.store.updateRecord(id, columns));
    this.synchronizeTransfer();
    this.events.emit('queueChanged');
    // The queue must keep working on a full disk; a launch repairs the states from the files.
    await Promise.all(writes).catch((error: unknown) =>
      this.context.adapters.logError(`Saving the download queue after ${event.type} failed`, error),
    );
    if (writes.length > 0) this.context.events.emit('downloadsChanged');
  }

  /** Resolves when the transfer that is running now, if any, has ended and its outcome is saved. */
  async waitForTransferEnd(): Promise<void> {
    await this.transfer?.completion;
  }

  private synchronizeTransfer(): void {
    const { entries, runningId } = this.queue;
    if (runningId === null) return;
    if (this.transfer === null) {
      const controller = new AbortController();
      this.transfer = { controller, completion: this.runTransfer(runningId, controller.signal) };
    } else if (!entries.some(({ id, state }) => id === runningId && state === 'downloading')) {
      this.transfer.controller.abort();
    }
  }

  private async runTransfer(downloadId: number, signal: AbortSignal): Promise<void> {
    let samples: ProgressSample[] = [];
    const onProgress = (bytesDone: number, resumedFromBytes: number): void => {
      const timestamp = Date.now();
      if (bytesDone === resumedFromBytes) samples = [];
      const previousSample = samples.at(-1);
      // The first step is always reported, because it shows that the server delivers.
      if (
        previousSample &&
        samples.length > 1 &&
        Math.abs(timestamp - previousSample.timestamp) < PROGRESS_INTERVAL_MS
      )
        return;
      samples = appendSample(samples, { timestamp, bytesDone });
      this.progress = {
        downloadId,
        bytesDone,
        resumedFromBytes,
        bytesPerSec: getBytesPerSec(samples),
      };
      this.events.emit('progressChanged', this.progress);
    };
    const outcome = await new Transfer(this.context, this.store, {
      downloadId,
      signal,
      onProgress,
    }).run();
    this.transfer = null;
    this.progress = null;
    await this.dispatch({ type: 'transferEnded', outcome });
  }
}
