import { createDownloadTest } from '../../../test/support/createDownloadTest';
import { startDownloads, waitForSavedBytes, waitForStatus } from '../../../test/support/downloads';
import { MEBIBYTE } from '../../../test/support/units';
import { waitUntil } from '../../../test/support/waitUntil';

async function startHeldQueue() {
  const test = await createDownloadTest();
  const release = test.downloader.holdAt(MEBIBYTE);
  await startDownloads(test, 'A.mkv', 'B.mkv');
  await waitForSavedBytes(test, MEBIBYTE);
  return { test, release, activity: test.adapters.downloadActivity };
}

it('shows the running download with the progress of the whole queue', async () => {
  const { activity } = await startHeldQueue();
  await waitUntil(() => activity.getContent()?.progressRatio === 1 / 8);
  expect(activity.getContent()).toMatchObject({
    phase: 'transferring',
    title: 'A.mkv · 2019',
    subtitle: expect.stringMatching(/^1 of 2 · 12%/),
  });
});

it('keeps one activity from the first download to the end of the last', async () => {
  const { test, release, activity } = await startHeldQueue();
  const dismiss = jest.spyOn(activity, 'dismiss');
  release();
  await waitForStatus(test, 'done', 1);
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(activity.getContent()).toBeNull();
});

it('sends no update until the interval of 1 s has ended', async () => {
  const test = await createDownloadTest();
  const waitForDelay = jest
    .spyOn(test.downloader, 'waitForDelay')
    .mockReturnValue(new Promise(() => undefined));
  const showContent = jest.spyOn(test.adapters.downloadActivity, 'showContent');
  await startDownloads(test, 'A.mkv', 'B.mkv');
  await waitForStatus(test, 'done', 1);
  expect(showContent).toHaveBeenCalledTimes(1);
  expect(waitForDelay.mock.calls.map(([delayMs]) => delayMs)).toEqual([1000]);
});

it('names the server that the queue is waiting for', async () => {
  const { test, release, activity } = await startHeldQueue();
  test.server.isOnline = false;
  release();
  await waitUntil(() => activity.getContent()?.phase === 'waiting');
  expect(activity.getContent()?.subtitle).toBe('Waiting for Home NAS');
});

it('pauses the whole queue from the notification', async () => {
  const { test, activity } = await startHeldQueue();
  activity.emitEvent('pauseRequested');
  await waitForStatus(test, 'paused', 1);
  expect(activity.getContent()).toBeNull();
});

it('cancels only the running download from the notification', async () => {
  const { test, activity } = await startHeldQueue();
  activity.emitEvent('cancelRequested');
  expect(await waitForStatus(test, 'done')).toMatchObject({ video: { contentKey: 'B.mkv' } });
});

it('completes the download when the system refuses the activity', async () => {
  const test = await createDownloadTest();
  jest.spyOn(test.adapters.downloadActivity, 'showContent').mockRejectedValue(new Error('refused'));
  await startDownloads(test, 'A.mkv');
  expect(await waitForStatus(test, 'done')).toMatchObject({ error: null });
});
