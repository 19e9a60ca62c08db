import { existsSync, statSync } from 'node:fs';
import {
  createDownloadTest,
  FILE_SIZE,
  startHeldDownloads,
} from '../../../test/support/createDownloadTest';
import { startDownloads, waitForSavedBytes, waitForStatus } from '../../../test/support/downloads';
import { MEBIBYTE } from '../../../test/support/units';
import { waitUntil } from '../../../test/support/waitUntil';
import { selectVideos } from '../../db/queries/videos';
import { SmbError } from '../../lib/errors/smbError';

describe('free space', () => {
  it('fails before the first byte when it is under the size plus 200 MB', async () => {
    const test = await createDownloadTest();
    test.adapters.files.freeBytes = FILE_SIZE + 200 * MEBIBYTE - 1;
    await startDownloads(test, 'A.mkv');
    expect(await waitForStatus(test, 'failed')).toMatchObject({ error: 'storageFull' });
    expect(test.downloader.transfers).toEqual([]);
  });

  it('needs to cover only the remainder on a retry', async () => {
    const test = await createDownloadTest();
    test.downloader.cutAt(3 * MEBIBYTE, 'storageFull');
    await startDownloads(test, 'A.mkv');
    const { id } = await waitForStatus(test, 'failed');
    test.adapters.files.freeBytes = 201 * MEBIBYTE;
    await test.services.downloads.resumeDownloads([id]);
    await waitForStatus(test, 'done');
    expect(test.downloader.transfers[1].offset).toBe(3 * MEBIBYTE);
  });
});

describe('a source that changes', () => {
  it('is downloaded again from 0 when it changes during the transfer', async () => {
    const { test, release } = await startHeldDownloads('A.mkv');
    test.share.addFile('A.mkv', { size: 5 * MEBIBYTE });
    release();
    expect(await waitForStatus(test, 'done')).toMatchObject({
      bytesDone: 5 * MEBIBYTE,
      bytesTotal: 5 * MEBIBYTE,
    });
    expect(test.downloader.transfers.map(({ offset }) => offset)).toEqual([0, 0]);
  });

  it('fails after three attempts when it is still being written', async () => {
    const test = await createDownloadTest();
    for (let count = 0; count < 3; count += 1) test.downloader.cutAt(MEBIBYTE, 'sourceChanged');
    await startDownloads(test, 'A.mkv');
    expect(await waitForStatus(test, 'failed')).toMatchObject({
      error: 'sourceChanged',
      bytesDone: 0,
    });
  });
});

describe('a source that moves', () => {
  async function moveHalfDownloadedSource() {
    const test = await createDownloadTest(['Film (2019).mkv']);
    await test.services.crawl.crawlShare(test.shareId);
    test.downloader.cutAt(2 * MEBIBYTE, 'notFound');
    await test.services.downloads.enqueueVideos(
      await selectVideos(test.services.database, undefined),
    );
    await test.services.downloads.start();
    await waitForStatus(test, 'failed');
    test.share.move('Film (2019).mkv', 'Movies/Film (2019).mkv');
    return test;
  }

  it('continues from bytesDone once a crawl has found it', async () => {
    const test = await moveHalfDownloadedSource();
    await test.services.crawl.crawlShare(test.shareId);
    await waitForStatus(test, 'done');
    expect(test.downloader.transfers[1]).toMatchObject({
      offset: 2 * MEBIBYTE,
      source: { path: 'Movies/Film (2019).mkv' },
    });
  });

  it('continues once it is back at its old path', async () => {
    const test = await moveHalfDownloadedSource();
    test.share.move('Movies/Film (2019).mkv', 'Film (2019).mkv');
    await test.services.crawl.crawlShare(test.shareId);
    await waitForStatus(test, 'done');
    expect(test.downloader.transfers[1].offset).toBe(2 * MEBIBYTE);
  });

  it('starts from 0 when a different encode has replaced it', async () => {
    const test = await moveHalfDownloadedSource();
    test.share.remove('Movies/Film (2019).mkv');
    test.share.addFile('Film (2019) 2160p.mp4', { size: 6 * MEBIBYTE });
    await test.services.crawl.crawlShare(test.shareId);
    await waitForStatus(test, 'done');
    expect(test.downloader.transfers[1]).toMatchObject({
      offset: 0,
      finalPath: expect.stringMatching(/\.mp4$/),
    });
  });
});

it('downloads the video when one of its subtitles cannot be read', async () => {
  const test = await createDownloadTest(['A.mkv', 'A.en.srt', 'A.fr.srt']);
  test.smb.onRequest = ({ path }) => {
    if (path === 'A.en.srt') throw new SmbError('refused');
  };
  await startDownloads(test, 'A.mkv');
  await waitForStatus(test, 'done');
  expect(await test.services.downloads.getLocalCopy('A.mkv')).toMatchObject({
    subtitles: [{ name: 'A.fr.srt' }],
  });
});

it('continues with the next download after a failure', async () => {
  const test = await createDownloadTest();
  test.downloader.cutAt(MEBIBYTE, 'refused');
  await startDownloads(test, 'A.mkv', 'B.mkv');
  await waitForStatus(test, 'done', 1);
  expect(await waitForStatus(test, 'failed')).toMatchObject({ error: 'refused' });
});

it('skips progress writes while the database is busy, and then saves the latest value', async () => {
  const test = await createDownloadTest();
  const release = test.downloader.holdAt(0);
  test.downloader.holdAt(3 * MEBIBYTE);
  await startDownloads(test, 'A.mkv');
  const [{ partialPath }] = await waitUntil(() =>
    test.downloader.transfers.length > 0 ? test.downloader.transfers : null,
  );
  const { database } = test.services;
  const update = jest.spyOn(database, 'update');
  await database.runTransaction(async () => {
    release();
    await waitUntil(() => existsSync(partialPath) && statSync(partialPath).size === 3 * MEBIBYTE);
    expect(update).toHaveBeenCalledTimes(1);
  });
  await waitForSavedBytes(test, 3 * MEBIBYTE);
});
