import type { ServiceContext } from '../context';

const PLAYER_START_MS = 1000;

interface PlayerStartGate {
  /** Resolves at once unless the player opened within the last `PLAYER_START_MS`. */
  waitUntilOpen(): Promise<void>;
  dispose(): void;
}

/** Leaves the JavaScript thread and the database to a player that is starting. */
export function createPlayerStartGate(
  { adapters, events }: ServiceContext,
  signal: AbortSignal,
): PlayerStartGate {
  let opening = Promise.resolve();
  function handleActivity({ isActive }: { isActive: boolean }): void {
    // An aborted crawl ends the delay, and notices the abort by itself.
    if (isActive)
      opening = adapters.downloader.waitForDelay(PLAYER_START_MS, signal).catch(() => undefined);
  }
  events.on('playerActivityChanged', handleActivity);
  return {
    waitUntilOpen: () => opening,
    dispose: () => events.off('playerActivityChanged', handleActivity),
  };
}
