import { QueryObserver } from '@tanstack/react-query';
import mitt from 'mitt';
import { createQueryClient, invalidateOnEvents } from './queryClient';

const EVENT_PERIOD_MS = 100;

function observeQuery(fetchDurationMs) {
  const queryClient = createQueryClient(jest.fn());
  const events = mitt();
  const source = { version: 0 };
  const queryFn = jest.fn(async () => {
    const { version } = source;
    await new Promise((resolve) => setTimeout(resolve, fetchDurationMs));
    return version;
  });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['item'],
    queryFn,
    meta: { invalidatedBy: ['indexChanged'] },
  });
  observer.subscribe(jest.fn());
  invalidateOnEvents(queryClient, events);

  async function emitChanges(changeCount) {
    for (let index = 0; index < changeCount; index += 1) {
      source.version += 1;
      events.emit('indexChanged');
      await jest.advanceTimersByTimeAsync(EVENT_PERIOD_MS);
    }
  }
  return { queryFn, emitChanges, getData: () => observer.getCurrentResult().data };
}

beforeEach(() => jest.useFakeTimers());

it('repeats a fetch that began before the event', async () => {
  const { emitChanges, getData } = observeQuery(500);

  await emitChanges(1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getData()).toBe(1);
});

it('lets a slow fetch finish while events keep arriving', async () => {
  const { emitChanges, getData } = observeQuery(1000);

  await emitChanges(25);

  expect(getData()).toBeGreaterThan(0);
});

it('fetches far less often than a burst of events, and ends on the last change', async () => {
  const { emitChanges, getData, queryFn } = observeQuery(1);

  await emitChanges(20);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getData()).toBe(20);
  expect(queryFn.mock.calls.length).toBeLessThan(10);
});
