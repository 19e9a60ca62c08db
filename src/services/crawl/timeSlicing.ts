// Never yield inside a transaction: Android stops timers in the background, so the database would
// stay locked for a running download. On a phone, each statement returns to the event loop anyway.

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

export function* splitIntoChunks<Item>(items: Item[], chunkSize: number): Generator<Item[]> {
  for (let index = 0; index < items.length; index += chunkSize)
    yield items.slice(index, index + chunkSize);
}

/** Calls `handleChunk` for consecutive parts of `items`, and yields between them. */
export async function forEachChunk<Item>(
  items: Item[],
  chunkSize: number,
  handleChunk: (chunk: Item[]) => void | Promise<void>,
): Promise<void> {
  for (const chunk of splitIntoChunks(items, chunkSize)) {
    await handleChunk(chunk);
    await yieldIfDue();
  }
}
