import { Mutex } from 'async-mutex';

interface ShareQueue {
  mutex: Mutex;
  controller: AbortController;
}

/** Runs the tasks that write the index of one share one at a time. */
export class ShareTaskQueue {
  private readonly queues = new Map<number, ShareQueue>();

  run<Result>(shareId: number, task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(shareId) ?? {
      mutex: new Mutex(),
      controller: new AbortController(),
    };
    this.queues.set(shareId, queue);
    const { signal } = queue.controller;
    return queue.mutex.runExclusive(() => task(signal));
  }

  /** Aborts the running and waiting tasks of every share but `keptShareIds`, and waits for them. */
  async abortAllExcept(keptShareIds: number[]): Promise<void> {
    const queues = [...this.queues]
      .filter(([shareId]) => !keptShareIds.includes(shareId))
      .map(([, queue]) => queue);
    for (const queue of queues) {
      queue.controller.abort();
      queue.controller = new AbortController();
    }
    await Promise.all(queues.map(({ mutex }) => mutex.runExclusive(() => undefined)));
  }
}
