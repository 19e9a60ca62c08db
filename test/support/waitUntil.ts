import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = process.uptime() + timeoutMs / 1000;
  do {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  } while (process.uptime() < deadline);
  throw new Error(`The condition was not met within ${timeoutMs} ms: ${String(getValue)}`);
}
