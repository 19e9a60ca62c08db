import { RenderScheduler, type RenderPriority } from './renderScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTest() {
  const scheduler = new RenderScheduler<string>();
  const startedKeys: string[] = [];
  const jobs = new Map<string, { finish(): void; signal: AbortSignal }>();

  function request(key: string, priority: RenderPriority = 'visible') {
    const controller = new AbortController();
    const run = (signal: AbortSignal) =>
      new Promise<string>((resolve) => {
        startedKeys.push(key);
        jobs.set(key, { signal, finish: () => resolve(key) });
      });
    const outcome = scheduler
      .schedule(key, run, priority, controller.signal)
      .catch((error) => error.code);
    return { outcome, cancel: () => controller.abort() };
  }

  async function finishJob(key: string) {
    jobs.get(key).finish();
    await jest.advanceTimersByTimeAsync(0);
  }

  function occupySlots() {
    ['1', '2', '3', '4'].forEach((key) => request(key));
    startedKeys.length = 0;
  }

  return { scheduler, startedKeys, jobs, request, finishJob, occupySlots };
}

it('starts a waiting job only when a slot is free', async () => {
  const { startedKeys, request, finishJob, occupySlots } = createTest();
  occupySlots();
  request('a');
  expect(startedKeys).toEqual([]);
  await finishJob('1');
  expect(startedKeys).toEqual(['a']);
});

it('starts an urgent job although every slot is taken', () => {
  const { startedKeys, request, occupySlots } = createTest();
  occupySlots();
  request('a', 'urgent');
  expect(startedKeys).toEqual(['a']);
});

it('starts the newest screenful first, from its top, and prefetches last', async () => {
  const { startedKeys, request, finishJob, occupySlots } = createTest();
  occupySlots();
  request('old');
  jest.advanceTimersByTime(1000);
  request('prefetch', 'prefetch');
  request('top');
  request('bottom');
  for (const key of ['1', '2', '3', '4', 'top', 'bottom']) await finishJob(key);
  expect(startedKeys).toEqual(['top', 'bottom', 'old', 'prefetch']);
});

it('never starts a job that was cancelled while it waited', async () => {
  const { startedKeys, request, finishJob, occupySlots } = createTest();
  occupySlots();
  const { outcome, cancel } = request('a');
  cancel();
  await finishJob('1');
  expect(await outcome).toBe('cancelled');
  expect(startedKeys).toEqual([]);
});

it('keeps a shared job running until its last caller cancels', () => {
  const { startedKeys, jobs, request } = createTest();
  const [first, second] = [request('a'), request('a')];
  first.cancel();
  expect(jobs.get('a').signal.aborted).toBe(false);
  second.cancel();
  expect(jobs.get('a').signal.aborted).toBe(true);
  expect(startedKeys).toEqual(['a']);
});

it('runs a key again only after its cancelled job has ended', async () => {
  const { startedKeys, request, finishJob } = createTest();
  request('a').cancel();
  const { outcome } = request('a');
  expect(startedKeys).toEqual(['a']);
  await finishJob('a');
  await finishJob('a');
  expect(await outcome).toBe('a');
});

it('holds earlier requests during playback and runs later ones one at a time', async () => {
  const { scheduler, startedKeys, request, finishJob, occupySlots } = createTest();
  occupySlots();
  request('library');
  scheduler.setPlaybackActive(true);
  request('next episode');
  request('poster');
  for (const key of ['1', '2', '3', '4']) await finishJob(key);
  expect(startedKeys).toEqual(['next episode']);
  scheduler.setPlaybackActive(false);
  expect(startedKeys).toEqual(['next episode', 'poster', 'library']);
});

it('rejects running and later requests when it stops', async () => {
  const { scheduler, request, finishJob } = createTest();
  const running = request('a');
  await Promise.all([scheduler.stop(), finishJob('a')]);
  expect([await running.outcome, await request('b').outcome]).toEqual(['cancelled', 'cancelled']);
});
