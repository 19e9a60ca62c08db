import { RenderScheduler, type RenderPriority } from './renderScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSchedulerTest() {
  const scheduler = new RenderScheduler<string>();
  const startedKeys: string[] = [];
  const jobs = new Map<string, { finish(): void; signal: AbortSignal }>();

  function requestJob(key: string, priority: RenderPriority = 'visible') {
    const controller = new AbortController();
    const runJob = (signal: AbortSignal) =>
      new Promise<string>((resolve) => {
        startedKeys.push(key);
        jobs.set(key, { signal, finish: () => resolve(key) });
      });
    const outcome = scheduler
      .schedule(key, runJob, priority, controller.signal)
      .catch((error) => error.code);
    return { outcome, cancel: () => controller.abort() };
  }

  async function finishJob(key: string) {
    jobs.get(key).finish();
    await jest.advanceTimersByTimeAsync(0);
  }

  function occupySlots() {
    ['1', '2', '3', '4'].forEach((key) => requestJob(key));
    startedKeys.length = 0;
  }

  return { scheduler, startedKeys, jobs, requestJob, finishJob, occupySlots };
}

it('starts a waiting job only when a slot is free', async () => {
  const { startedKeys, requestJob, finishJob, occupySlots } = createSchedulerTest();
  occupySlots();
  requestJob('a');
  expect(startedKeys).toEqual([]);
  await finishJob('1');
  expect(startedKeys).toEqual(['a']);
});

it('starts an urgent job although every slot is taken', () => {
  const { startedKeys, requestJob, occupySlots } = createSchedulerTest();
  occupySlots();
  requestJob('a', 'urgent');
  expect(startedKeys).toEqual(['a']);
});

it('starts the newest screenful first, from its top, and prefetches last', async () => {
  const { startedKeys, requestJob, finishJob, occupySlots } = createSchedulerTest();
  occupySlots();
  requestJob('old');
  jest.advanceTimersByTime(1000);
  requestJob('prefetch', 'prefetch');
  requestJob('top');
  requestJob('bottom');
  for (const key of ['1', '2', '3', '4', 'top', 'bottom']) await finishJob(key);
  expect(startedKeys).toEqual(['top', 'bottom', 'old', 'prefetch']);
});

it('never starts a job that was cancelled while it waited', async () => {
  const { startedKeys, requestJob, finishJob, occupySlots } = createSchedulerTest();
  occupySlots();
  const { outcome, cancel } = requestJob('a');
  cancel();
  await finishJob('1');
  expect(await outcome).toBe('cancelled');
  expect(startedKeys).toEqual([]);
});

it('keeps a shared job running until its last caller cancels', () => {
  const { startedKeys, jobs, requestJob } = createSchedulerTest();
  const [first, second] = [requestJob('a'), requestJob('a')];
  first.cancel();
  expect(jobs.get('a').signal.aborted).toBe(false);
  second.cancel();
  expect(jobs.get('a').signal.aborted).toBe(true);
  expect(startedKeys).toEqual(['a']);
});

it('runs a key again only after its cancelled job has ended', async () => {
  const { startedKeys, requestJob, finishJob } = createSchedulerTest();
  requestJob('a').cancel();
  const { outcome } = requestJob('a');
  expect(startedKeys).toEqual(['a']);
  await finishJob('a');
  await finishJob('a');
  expect(await outcome).toBe('a');
});

it('holds earlier requests during playback and runs later ones one at a time', async () => {
  const { scheduler, startedKeys, requestJob, finishJob, occupySlots } = createSchedulerTest();
  occupySlots();
  requestJob('library');
  scheduler.setPlaybackActive(true);
  requestJob('next episode');
  requestJob('poster');
  for (const key of ['1', '2', '3', '4']) await finishJob(key);
  expect(startedKeys).toEqual(['next episode']);
  scheduler.setPlaybackActive(false);
  expect(startedKeys).toEqual(['next episode', 'poster', 'library']);
});

it('rejects running and later requests when it stops', async () => {
  const { scheduler, requestJob, finishJob } = createSchedulerTest();
  const running = requestJob('a');
  await Promise.all([scheduler.stop(), finishJob('a')]);
  expect([await running.outcome, await requestJob('b').outcome]).toEqual([
    'cancelled',
    'cancelled',
  ]);
});
