import fc from 'fast-check';
import {
  getEntryStatus,
  INITIAL_QUEUE,
  reduceQueue,
  type Queue,
  type QueueEntry,
  type QueueEvent,
} from './queue';

const SERVER_IDS = [1, 2, 3];
const COMPLETED: QueueEvent = { type: 'transferEnded', outcome: { type: 'completed' } };

function buildEntry(id: number, serverId = 1): QueueEntry {
  return { id, serverId, state: 'queued', error: null, priority: 0 };
}

function buildQueue(entries: QueueEntry[], ...events: QueueEvent[]): Queue {
  return events.reduce(
    reduceQueue,
    reduceQueue({ ...INITIAL_QUEUE, hold: null }, { type: 'added', entries }),
  );
}

function listStatuses(queue: Queue) {
  return queue.entries.map((entry) => `${entry.id} ${getEntryStatus(queue, entry)}`);
}

describe('reduceQueue', () => {
  it('starts the next transfer only after the paused one has ended', () => {
    const paused = buildQueue([buildEntry(1), buildEntry(2)], { type: 'paused', ids: [1] });
    expect(listStatuses(paused)).toEqual(['1 paused', '2 queued']);
    const ended = reduceQueue(paused, { type: 'transferEnded', outcome: { type: 'aborted' } });
    expect(listStatuses(ended)).toEqual(['1 paused', '2 downloading']);
  });

  it('keeps a download that completed while it was being paused', () => {
    expect(
      listStatuses(buildQueue([buildEntry(1)], { type: 'paused', ids: [1] }, COMPLETED)),
    ).toEqual(['1 done']);
  });

  it('runs a prioritized download next, without interrupting the running one', () => {
    const queue = buildQueue([buildEntry(1), buildEntry(2), buildEntry(3)], {
      type: 'prioritized',
      id: 3,
    });
    expect(queue.runningId).toBe(1);
    expect(reduceQueue(queue, COMPLETED).runningId).toBe(3);
  });

  it('skips every download of a blocked server', () => {
    const queue = buildQueue([buildEntry(1), buildEntry(2), buildEntry(3, 2)], {
      type: 'transferEnded',
      outcome: { type: 'blocked', serverId: 1, block: 'unreachable' },
    });
    expect(listStatuses(queue)).toEqual([
      '1 waitingForServer',
      '2 waitingForServer',
      '3 downloading',
    ]);
  });
});

describe('any sequence of events', () => {
  const id = fc.integer({ min: 1, max: 6 });
  const ids = fc.uniqueArray(id, { maxLength: 3 });
  const serverId = fc.constantFrom(...SERVER_IDS);
  const block = fc.constantFrom('unreachable', 'authFailed');
  const outcome = fc.oneof(
    fc.constantFrom(
      { type: 'completed' },
      { type: 'aborted' },
      { type: 'failed', error: 'storageFull' },
    ),
    fc.record({ type: fc.constant('blocked'), serverId, block }),
  );
  const event = fc.oneof(
    { weight: 3, arbitrary: fc.record({ type: fc.constant('added'), serverId }) },
    { weight: 3, arbitrary: fc.record({ type: fc.constant('transferEnded'), outcome }) },
    {
      weight: 3,
      arbitrary: fc.record({ type: fc.constantFrom('paused', 'resumed', 'removed'), ids }),
    },
    fc.record({ type: fc.constantFrom('prioritized', 'fileLost'), id }),
    fc.record({
      type: fc.constant('serverBlockChanged'),
      serverId,
      block: fc.option(block, { freq: 2 }),
    }),
    fc.record({
      type: fc.constant('holdChanged'),
      hold: fc.constantFrom(null, null, 'wifiRequired', 'suspended'),
    }),
  );

  /** Calls `checkStep` after each event, with the IDs that were added and not removed. */
  function checkSequences(
    checkStep: (queue: Queue, previous: Queue, event: QueueEvent, expectedIds: number[]) => void,
  ) {
    const property = fc.property(
      fc.array(event, { maxLength: 60, size: 'max' }),
      (generatedEvents) => {
        let queue = buildQueue([]);
        let expectedIds: number[] = [];
        let addedCount = 0;
        for (const generated of generatedEvents) {
          const nextEvent =
            generated.type === 'added'
              ? { type: 'added', entries: [buildEntry(++addedCount, generated.serverId)] }
              : generated;
          if (nextEvent.type === 'added') expectedIds = [...expectedIds, addedCount];
          if (nextEvent.type === 'removed')
            expectedIds = expectedIds.filter((value) => !nextEvent.ids.includes(value));
          const previous = queue;
          queue = reduceQueue(queue, nextEvent);
          checkStep(queue, previous, nextEvent, expectedIds);
        }
      },
    );
    fc.assert(property, { numRuns: 300 });
  }

  it('has no active download other than the running transfer', () => {
    checkSequences(({ entries, runningId }) => {
      expect(
        entries.filter((entry) => entry.state === 'downloading' && entry.id !== runningId),
      ).toEqual([]);
    });
  });

  it('never starts a transfer before the previous one has ended', () => {
    checkSequences((queue, previous, { type }) => {
      if (previous.runningId !== null && type !== 'transferEnded')
        expect(queue.runningId).toBe(previous.runningId);
    });
  });

  it('has no active download during a hold', () => {
    checkSequences(({ entries, hold }) => {
      if (hold !== null) expect(entries.map(({ state }) => state)).not.toContain('downloading');
    });
  });

  it('loses and duplicates no entry', () => {
    checkSequences(({ entries }, _previous, _event, expectedIds) => {
      expect(entries.map((entry) => entry.id).sort((first, second) => first - second)).toEqual(
        expectedIds,
      );
    });
  });

  it('completes every queued entry once the holds and blocks have ended', () => {
    checkSequences((queue) => {
      const releases: QueueEvent[] = SERVER_IDS.map((value) => ({
        type: 'serverBlockChanged',
        serverId: value,
        block: null,
      }));
      let drained = releases.reduce(
        reduceQueue,
        reduceQueue(queue, { type: 'holdChanged', hold: null }),
      );
      for (let count = 0; count <= queue.entries.length; count += 1)
        drained = reduceQueue(drained, COMPLETED);
      expect(
        drained.entries.filter(({ state }) => state === 'queued' || state === 'downloading'),
      ).toEqual([]);
    });
  });

  it('is never idle while an entry could run', () => {
    checkSequences((queue) => {
      if (queue.runningId !== null || queue.hold !== null) return;
      expect(queue.entries.map((entry) => getEntryStatus(queue, entry))).not.toContain('queued');
    });
  });
});
