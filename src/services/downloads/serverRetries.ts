import { selectServer } from '../../db/queries/servers';
import type { TransferProgress } from '../../lib/downloads/types';
import type { ServiceContext } from '../context';
import type { QueueRunner } from './queueRunner';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Checks each unreachable server with exponential backoff, outside the queue's one transfer slot,
 * and unblocks its downloads when it answers. Returns the function that stops it.
 */
export function startServerRetries(context: ServiceContext, runner: QueueRunner): () => void {
  const { adapters, database, events, servers } = context;
  const controllers = new Map<number, AbortController>();
  // Reset by delivered bytes, not by an answer, so a server that drops every transfer backs off too.
  const failureCounts = new Map<number, number>();

  function unblockServer({ serverId }: { serverId: number }): void {
    if (!runner.queue.serverBlocks.has(serverId)) return;
    void runner.dispatch({ type: 'serverBlockChanged', serverId, block: null });
  }

  function hasRunnableEntry(serverId: number): boolean {
    const { entries, hold } = runner.queue;
    return (
      hold === null &&
      entries.some((entry) => entry.serverId === serverId && entry.state === 'queued')
    );
  }

  async function retryServer(serverId: number, signal: AbortSignal): Promise<void> {
    do {
      const failureCount = failureCounts.get(serverId) ?? 0;
      failureCounts.set(serverId, failureCount + 1);
      const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      await adapters.downloader.waitForDelay(delayMs, signal);
    } while (
      hasRunnableEntry(serverId) &&
      // The downloads of a removed server are unblocked, so that they fail or find another source.
      (await selectServer(database, serverId)) &&
      !(await servers.checkServer(serverId)) &&
      !signal.aborted
    );
    if (!signal.aborted) unblockServer({ serverId });
  }

  function synchronizeRetries(): void {
    const { serverBlocks } = runner.queue;
    for (const [serverId, controller] of controllers) {
      if (serverBlocks.get(serverId) === 'unreachable') continue;
      controllers.delete(serverId);
      controller.abort();
    }
    for (const [serverId, block] of serverBlocks) {
      if (block !== 'unreachable' || controllers.has(serverId)) continue;
      const controller = new AbortController();
      controllers.set(serverId, controller);
      retryServer(serverId, controller.signal).catch((error: unknown) => {
        if (!controller.signal.aborted)
          adapters.logError(`Retrying serverId ${serverId} failed`, error);
      });
    }
  }

  function resetBackoff({ downloadId, bytesDone, resumedFromBytes }: TransferProgress): void {
    const entry = runner.queue.entries.find(({ id }) => id === downloadId);
    if (entry && bytesDone > resumedFromBytes) failureCounts.delete(entry.serverId);
  }

  runner.events.on('queueChanged', synchronizeRetries);
  runner.events.on('progressChanged', resetBackoff);
  events.on('serverRecovered', unblockServer);
  synchronizeRetries();
  return () => {
    runner.events.off('queueChanged', synchronizeRetries);
    runner.events.off('progressChanged', resetBackoff);
    events.off('serverRecovered', unblockServer);
    controllers.forEach((controller) => controller.abort());
  };
}
