import { SmbError } from '../../lib/errors/smbError';

/** `urgent` is the one image that the user is waiting for; `prefetch` is not on screen. */
export type RenderPriority = 'urgent' | 'visible' | 'prefetch';

const PRIORITY_RANKS: Record<RenderPriority, number> = { urgent: 2, visible: 1, prefetch: 0 };

/** A job starts while fewer jobs than this run, so a slot is always left for a higher priority. */
const CONCURRENCY_LIMITS: Record<RenderPriority, number> = { urgent: 5, visible: 4, prefetch: 2 };

/** Requests less than this far apart come from one screenful and form one batch. */
const BATCH_GAP_MS = 100;

interface Subscriber<Result> {
  priority: RenderPriority;
  batchNumber: number;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Job<Result> {
  key: string;
  run(signal: AbortSignal): Promise<Result>;
  subscribers: Set<Subscriber<Result>>;
  controller: AbortController;
}

function compareUrgency<Result>(left: Subscriber<Result>, right: Subscriber<Result>): number {
  return (
    PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority] ||
    left.batchNumber - right.batchNumber
  );
}

function createCancelledError(key: string): SmbError {
  return new SmbError('cancelled', `the request for key ${key} was cancelled`);
}

/**
 * Runs one job per key, however many callers wait for it, and cancels it when the last one leaves.
 * The order is by priority, then the newest batch first, then by arrival within a batch.
 */
export class RenderScheduler<Result> {
  private readonly queuedJobs = new Map<string, Job<Result>>();
  private readonly runningJobs = new Map<string, Job<Result> & { completion: Promise<void> }>();
  private batchNumber = 0;
  private lastRequestAt = 0;
  /** While the player is open, the first batch that was requested after it opened. */
  private firstPlaybackBatch: number | null = null;
  private isStopped = false;

  schedule(
    key: string,
    run: Job<Result>['run'],
    priority: RenderPriority,
    signal?: AbortSignal,
  ): Promise<Result> {
    if (this.isStopped || signal?.aborted) return Promise.reject(createCancelledError(key));
    if (Date.now() - this.lastRequestAt > BATCH_GAP_MS) this.batchNumber += 1;
    this.lastRequestAt = Date.now();

    const job = this.getOrQueueJob(key, run);
    return new Promise((resolve, reject) => {
      const subscriber = { priority, batchNumber: this.batchNumber, resolve, reject };
      job.subscribers.add(subscriber);
      signal?.addEventListener('abort', () => this.unsubscribe(job, subscriber));
      this.startJobs();
    });
  }

  hasRunningJobs(): boolean {
    return this.runningJobs.size > 0;
  }

  /** During playback, earlier requests wait and the player's own run one at a time. */
  setPlaybackActive(isActive: boolean): void {
    this.batchNumber += 1;
    this.firstPlaybackBatch = isActive ? this.batchNumber : null;
    this.startJobs();
  }

  /** Rejects every request, and resolves when the running jobs have ended. */
  async stop(): Promise<void> {
    this.isStopped = true;
    const runningJobs = [...this.runningJobs.values()];
    for (const job of [...this.queuedJobs.values(), ...runningJobs]) {
      job.subscribers.forEach((subscriber) => this.unsubscribe(job, subscriber));
    }
    await Promise.all(runningJobs.map(({ completion }) => completion));
  }

  private getOrQueueJob(key: string, run: Job<Result>['run']): Job<Result> {
    const runningJob = this.runningJobs.get(key);
    if (runningJob && !runningJob.controller.signal.aborted) return runningJob;
    const job = this.queuedJobs.get(key) ?? {
      key,
      run,
      subscribers: new Set(),
      controller: new AbortController(),
    };
    this.queuedJobs.set(key, job);
    return job;
  }

  private unsubscribe(job: Job<Result>, subscriber: Subscriber<Result>): void {
    if (!job.subscribers.delete(subscriber)) return;
    subscriber.reject(createCancelledError(job.key));
    if (job.subscribers.size > 0) return;
    job.controller.abort();
    if (this.queuedJobs.get(job.key)?.controller === job.controller)
      this.queuedJobs.delete(job.key);
  }

  private canStart({ priority, batchNumber }: Subscriber<Result>): boolean {
    if (this.firstPlaybackBatch === null)
      return this.runningJobs.size < CONCURRENCY_LIMITS[priority];
    return (
      this.runningJobs.size === 0 &&
      priority !== 'prefetch' &&
      batchNumber >= this.firstPlaybackBatch
    );
  }

  private findNextJob(): Job<Result> | undefined {
    let next: { job: Job<Result>; subscriber: Subscriber<Result> } | undefined;
    for (const job of this.queuedJobs.values()) {
      // A cancelled job with the same key has not ended yet.
      if (this.runningJobs.has(job.key)) continue;
      for (const subscriber of job.subscribers) {
        const isMoreUrgent = !next || compareUrgency(subscriber, next.subscriber) > 0;
        if (isMoreUrgent && this.canStart(subscriber)) next = { job, subscriber };
      }
    }
    return next?.job;
  }

  private startJobs(): void {
    for (let job = this.findNextJob(); job; job = this.findNextJob()) {
      this.queuedJobs.delete(job.key);
      this.runningJobs.set(job.key, { ...job, completion: this.runJob(job) });
    }
  }

  private async runJob({ key, run, subscribers, controller }: Job<Result>): Promise<void> {
    await run(controller.signal).then(
      (result) => subscribers.forEach(({ resolve }) => resolve(result)),
      (error: unknown) => subscribers.forEach(({ reject }) => reject(error)),
    );
    subscribers.clear();
    this.runningJobs.delete(key);
    this.startJobs();
  }
}
