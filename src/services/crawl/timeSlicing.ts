const MAX_TASK_DURATION_MS = 12;

let lastYieldAt = 0;
let lastScheduledWork: Promise<unknown> = Promise.resolve();

/** Lets the app handle input and render when the crawl has run for a while. Await it in loops. */
export async function yieldIfDue(): Promise<void> {
  if (Math.abs(Date.now() - lastYieldAt) < MAX_TASK_DURATION_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastYieldAt = Date.now();
}

/** Runs synchronous `work` after that of earlier calls, so that concurrent callers cannot add up to a long task. */
export function scheduleWork<Result>(work: () => Result): Promise<Result> {
  const result = lastScheduledWork.then(yieldIfDue).then(work);
  lastScheduledWork = result.catch(() => undefined);
  return result;
}

/** Calls `handleChunk` for consecutive parts of `items`, and yields between them. */
export async function forEachChunk<Item>(
  items: Item[],
  chunkSize: number,
  handleChunk: (chunk: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let index = 0; index < items.length; index += chunkSize) {
    await handleChunk(items.slice(index, index + chunkSize));
    await yieldIfDue();
  }
}
