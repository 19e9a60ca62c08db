import type { DownloadError, DownloadState, DownloadStatus } from './types';

export interface QueueEntry {
  id: number;
  serverId: number;
  state: DownloadState;
  error: DownloadError | null;
  priority: number;
}

/** Why no download may run. */
export type QueueHold = 'stopped' | 'wifiRequired' | 'suspended';

/** Why the downloads of one server may not run. */
export type ServerBlock = 'unreachable' | 'authFailed';

export interface Queue {
  /** In descending `priority`, then in ascending `id`. */
  entries: QueueEntry[];
  /**
   * The entry whose transfer has not ended. It outlasts a pause or a removal, so that the next
   * transfer starts only after the last write of this one.
   */
  runningId: number | null;
  hold: QueueHold | null;
  serverBlocks: ReadonlyMap<number, ServerBlock>;
}

export type TransferOutcome =
  | { type: 'completed' }
  | { type: 'aborted' }
  | { type: 'failed'; error: DownloadError }
  | { type: 'blocked'; serverId: number; block: ServerBlock };

export type QueueEvent =
  | { type: 'added'; entries: QueueEntry[] }
  | { type: 'paused'; ids: number[] }
  /** Resumes paused entries and retries failed ones. */
  | { type: 'resumed'; ids: number[] }
  | { type: 'removed'; ids: number[] }
  | { type: 'prioritized'; id: number }
  | { type: 'fileLost'; id: number }
  | { type: 'transferEnded'; outcome: TransferOutcome }
  | { type: 'serverBlockChanged'; serverId: number; block: ServerBlock | null }
  | { type: 'holdChanged'; hold: QueueHold | null };

export const INITIAL_QUEUE: Queue = {
  entries: [],
  runningId: null,
  hold: 'stopped',
  serverBlocks: new Map(),
};

function updateEntries(
  queue: Queue,
  ids: number[],
  fromStates: DownloadState[],
  changes: Partial<QueueEntry>,
): Queue {
  const entries = queue.entries.map((entry) =>
    fromStates.includes(entry.state) && ids.includes(entry.id) ? { ...entry, ...changes } : entry,
  );
  return { ...queue, entries };
}

function sortEntries(queue: Queue): Queue {
  const entries = [...queue.entries].sort(
    (first, second) => second.priority - first.priority || first.id - second.id,
  );
  return { ...queue, entries };
}

function setServerBlock(queue: Queue, serverId: number, block: ServerBlock | null): Queue {
  const serverBlocks = new Map(queue.serverBlocks);
  if (block === null) serverBlocks.delete(serverId);
  else serverBlocks.set(serverId, block);
  return { ...queue, serverBlocks };
}

function endTransfer(queue: Queue, outcome: TransferOutcome): Queue {
  const ids = queue.runningId === null ? [] : [queue.runningId];
  const idleQueue = { ...queue, runningId: null };
  switch (outcome.type) {
    case 'completed':
      // The file is complete even when a pause arrived during the last write.
      return updateEntries(idleQueue, ids, ['downloading', 'queued', 'paused'], { state: 'done' });
    case 'aborted':
      return updateEntries(idleQueue, ids, ['downloading'], { state: 'queued' });
    case 'failed':
      return updateEntries(idleQueue, ids, ['downloading'], {
        state: 'failed',
        error: outcome.error,
      });
    case 'blocked': {
      const { serverId, block } = outcome;
      const blockedQueue = setServerBlock(idleQueue, serverId, block);
      return updateEntries(blockedQueue, ids, ['downloading'], { state: 'queued', serverId });
    }
  }
}

function applyEvent(queue: Queue, event: QueueEvent): Queue {
  switch (event.type) {
    case 'added':
      return sortEntries({ ...queue, entries: [...queue.entries, ...event.entries] });
    case 'paused':
      return updateEntries(queue, event.ids, ['queued', 'downloading'], { state: 'paused' });
    case 'resumed':
      return updateEntries(queue, event.ids, ['paused', 'failed'], {
        state: 'queued',
        error: null,
      });
    case 'removed':
      return { ...queue, entries: queue.entries.filter(({ id }) => !event.ids.includes(id)) };
    case 'prioritized': {
      const changes = {
        state: 'queued',
        error: null,
        priority: (queue.entries[0]?.priority ?? 0) + 1,
      } as const;
      return sortEntries(updateEntries(queue, [event.id], ['queued', 'paused', 'failed'], changes));
    }
    case 'fileLost':
      return updateEntries(queue, [event.id], ['done'], { state: 'failed', error: 'fileMissing' });
    case 'transferEnded':
      return endTransfer(queue, event.outcome);
    case 'serverBlockChanged':
      return setServerBlock(queue, event.serverId, event.block);
    case 'holdChanged':
      return { ...queue, hold: event.hold };
  }
}

function scheduleTransfer(queue: Queue): Queue {
  if (queue.runningId !== null) {
    return queue.hold === null
      ? queue
      : updateEntries(queue, [queue.runningId], ['downloading'], { state: 'queued' });
  }
  if (queue.hold !== null) return queue;
  const next = queue.entries.find(
    ({ state, serverId }) => state === 'queued' && !queue.serverBlocks.has(serverId),
  );
  if (!next) return queue;
  return {
    ...updateEntries(queue, [next.id], ['queued'], { state: 'downloading' }),
    runningId: next.id,
  };
}

/**
 * The caller starts a transfer when `runningId` gets a value, aborts it when that entry is no longer
 * `downloading`, and reports its end with `transferEnded`. Unchanged entries keep their identity.
 */
export function reduceQueue(queue: Queue, event: QueueEvent): Queue {
  return scheduleTransfer(applyEvent(queue, event));
}

export function getEntryStatus(queue: Queue, { state, serverId }: QueueEntry): DownloadStatus {
  if (state !== 'queued') return state;
  const block = queue.serverBlocks.get(serverId);
  if (block === 'authFailed') return 'needsPassword';
  if (queue.hold === 'wifiRequired') return 'waitingForWifi';
  return block === 'unreachable' ? 'waitingForServer' : 'queued';
}
