import { SmbError, throwIfAborted } from '../../src/lib/errors/smbError';

/** Settles like `promise`, or rejects with `cancelled` as soon as `signal` aborts. */
export function waitUnlessCancelled(
  promise: Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new SmbError('cancelled'));
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
    void Promise.resolve(promise)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}

/** A `delayMs` of 0 uses no timer, so that it also resolves under Jest's fake timers. */
export async function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (delayMs === 0) return throwIfAborted(signal);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => (timer = setTimeout(resolve, delayMs)));
  await waitUnlessCancelled(timeout, signal).finally(() => clearTimeout(timer));
}
