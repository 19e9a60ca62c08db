import type { Page } from 'playwright-core';

const SETTLE_LIMITS = {
  pollIntervalMs: 20,
  /** Polls, not elapsed time, so that a blocked page does not pass for an idle one. */
  idlePollCount: 22,
  /** A screen with a running clock never stops changing. */
  maxChangingMs: 2000,
  timeoutMs: 20_000,
};

/** Waits until no query, decoder, image, font or transition is pending and no element changes. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(async ({ pollIntervalMs, idlePollCount, maxChangingMs, timeoutMs }) => {
    const isTransition = (animation: Animation): boolean =>
      animation.playState === 'running' && animation.effect?.getTiming().iterations === 1;
    const isBusy = (): boolean =>
      window.homereel?.hasPendingJobs() ||
      document.fonts.status === 'loading' ||
      [...document.images].some((image) => !image.complete) ||
      document.getAnimations().some(isTransition);

    const startedAt = performance.now();
    let pollCount = 0;
    const observer = new MutationObserver(() => {
      if (performance.now() - startedAt < maxChangingMs) pollCount = 0;
    });
    observer.observe(document.body, { childList: true, subtree: true, attributeFilter: ['src'] });
    while (pollCount < idlePollCount && performance.now() - startedAt < timeoutMs) {
      // A lazy image outside the viewport would never complete.
      for (const image of document.images) image.loading = 'eager';
      await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
      pollCount = isBusy() ? 0 : pollCount + 1;
    }
    observer.disconnect();
  }, SETTLE_LIMITS);
}
