import { readdirSync } from 'node:fs';
import {
  createDownloadTest,
  FILE_SIZE,
  startHeldDownloads,
} from '../../../test/support/createDownloadTest';
import { buildVideoAtPath, startDownloads, waitForStatus } from '../../../test/support/downloads';
import { MEBIBYTE } from '../../../test/support/units';
import { waitUntil } from '../../../test/support/waitUntil';
import { selectVideos } from '../../db/queries/videos';
import { mediaItems } from '../../db/schema/mediaItems';
import { downloads as downloadTable } from '../../db/schema/downloads';

async function startHeldQueue(...paths: string[]) {
  const { test, release } = await startHeldDownloads(...paths);
  const { downloads } = test.services;
  const listStatuses = () => downloads.getSnapshot().downloads.map(({ status }) => status);
  return {
    test,
    downloads,
    release,
    listStatuses,
    ids: downloads.getSnapshot().downloads.map(({ id }) => id),
  };
}

it('runs one download at a time', async () => {
  const { test, listStatuses } = await startHeldQueue('A.mkv', 'B.mkv');
  expect(listStatuses()).toEqual(['downloading', 'queued']);
  expect(test.downloader.transfers).toHaveLength(1);
});

it('resumes a paused download from bytesDone', async () => {
  const { test, downloads, ids } = await startHeldQueue('A.mkv');
  await downloads.pauseDownloads(ids);
  await downloads.resumeDownloads(ids);
  await waitForStatus(test, 'done');
  expect(test.downloader.transfers.map(({ offset }) => offset)).toEqual([0, 2 * MEBIBYTE]);
});

it('starts the next download when the running one is paused', async () => {
  const { test, downloads, ids, listStatuses } = await startHeldQueue('A.mkv', 'B.mkv');
  await downloads.pauseDownloads(ids.slice(0, 1));
  await waitForStatus(test, 'done', 1);
  expect(listStatuses()).toEqual(['paused', 'done']);
});

it('deletes the partial file of a cancelled download', async () => {
  const { test, downloads, ids } = await startHeldQueue('A.mkv');
  await downloads.removeDownloads(ids);
  expect(readdirSync(`${test.dataDirectory}/documents/downloads`)).toEqual([]);
  expect(await test.services.database.select().from(downloadTable)).toEqual([]);
});

it('keeps a download in the list when its files cannot be deleted', async () => {
  const { test, downloads, ids } = await startHeldQueue('A.mkv');
  await downloads.pauseDownloads(ids);
  jest.spyOn(test.adapters.files, 'remove').mockRejectedValueOnce(new Error('EIO'));
  await expect(downloads.removeDownloads(ids)).rejects.toThrow('EIO');
  expect(downloads.getSnapshot().downloads).toMatchObject([{ status: 'paused' }]);
});

it('runs a prioritized download next, also after a relaunch', async () => {
  const { test, downloads, ids } = await startHeldQueue('A.mkv', 'B.mkv', 'C.mkv');
  await downloads.prioritizeDownload(ids[2]);
  await (await test.relaunch()).downloads.start();
  await waitForStatus(test, 'done', 2);
  expect(test.downloader.transfers.map(({ source }) => source.path)).toEqual([
    'A.mkv',
    'C.mkv',
    'A.mkv',
    'B.mkv',
  ]);
});

it('queues a video once when it is requested twice', async () => {
  const test = await createDownloadTest();
  const video = buildVideoAtPath(test, 'A.mkv');
  const { downloads } = test.services;
  await Promise.all([downloads.enqueueVideos([video, video]), downloads.enqueueVideos([video])]);
  expect(downloads.getSnapshot().downloads).toHaveLength(1);
});

it('rejects a video that has no source', async () => {
  const test = await createDownloadTest();
  const video = buildVideoAtPath(test, 'A.mkv', { file: null });
  await expect(test.services.downloads.enqueueVideos([video])).rejects.toMatchObject({
    code: 'notFound',
  });
});

it('has no local copy before the last byte', async () => {
  const { downloads } = await startHeldQueue('A.mkv');
  expect(await downloads.getLocalCopy('A.mkv')).toBeNull();
});

it('removes only the watched downloads', async () => {
  const test = await createDownloadTest();
  await startDownloads(test, 'A.mkv', 'B.mkv');
  await waitForStatus(test, 'done', 1);
  await test.services.playback.setWatched(['A.mkv'], true);
  await test.services.downloads.removeWatchedDownloads();
  expect(test.services.downloads.getSnapshot().downloads).toMatchObject([
    { video: { contentKey: 'B.mkv' } },
  ]);
  expect(await test.services.downloads.getUsedByteCount()).toBe(FILE_SIZE);
});

it('follows a contentKey that is rewritten during the transfer', async () => {
  const { test, downloads, release } = await startHeldQueue('A.mkv');
  await test.services.database.update(downloadTable).set({ contentKey: 'reclassified' });
  test.services.events.emit('indexChanged');
  release();
  await waitForStatus(test, 'done');
  await waitUntil(() => downloads.getSnapshot().downloads[0]?.video.contentKey === 'reclassified');
  expect(await downloads.getLocalCopy('reclassified')).not.toBeNull();
});

it('does not wait for artwork before it starts the next download', async () => {
  const test = await createDownloadTest();
  const pinArtwork = jest
    .spyOn(test.services.artwork, 'pinArtwork')
    .mockImplementation(
      (_video, signal) =>
        new Promise((resolve) => signal?.addEventListener('abort', () => resolve())),
    );
  await startDownloads(test, 'A.mkv', 'B.mkv');
  await waitForStatus(test, 'done', 1);
  expect(pinArtwork).toHaveBeenCalledTimes(1);
});

it('stores a duration that becomes known after the request', async () => {
  const test = await createDownloadTest(['Film (2019).mkv']);
  const { crawl, database, downloads, events } = test.services;
  await crawl.crawlShare(test.shareId);
  await downloads.enqueueVideos(await selectVideos(database, undefined));
  await downloads.start();
  await database.update(mediaItems).set({ durationSec: 5400 });
  events.emit('videoInfoChanged');
  await waitUntil(() => downloads.getSnapshot().downloads[0].video.durationSec === 5400);
  expect(await database.select().from(downloadTable)).toMatchObject([
    { video: { durationSec: 5400, title: 'Film' } },
  ]);
});
