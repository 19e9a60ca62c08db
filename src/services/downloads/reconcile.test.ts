import { existsSync, rmSync, truncateSync } from 'node:fs';
import { createDownloadTest, startHeldDownloads } from '../../../test/support/createDownloadTest';
import { getLocalVideoPath, startDownloads, waitForStatus } from '../../../test/support/downloads';
import { MEBIBYTE } from '../../../test/support/units';
import { downloads as downloadTable } from '../../db/schema/downloads';

async function completeDownload() {
  const test = await createDownloadTest();
  await startDownloads(test, 'A.mkv');
  await waitForStatus(test, 'done');
  return { test, videoPath: await getLocalVideoPath(test, 'A.mkv') };
}

/** Leaves the record in the state that a killed process would. */
async function relaunchAsKilled(test) {
  const services = await test.relaunch();
  await services.database.update(downloadTable).set({ state: 'downloading' });
  await services.downloads.getUsedByteCount();
  return services.downloads.getSnapshot().downloads[0];
}

it('turns a download that was left running into a queued one', async () => {
  const { test } = await startHeldDownloads('A.mkv');
  expect(await relaunchAsKilled(test)).toMatchObject({
    status: 'queued',
    bytesDone: 2 * MEBIBYTE,
  });
});

it('trusts no more bytes than the partial file has', async () => {
  const { test } = await startHeldDownloads('A.mkv');
  truncateSync(test.downloader.transfers[0].partialPath, 1000);
  expect(await relaunchAsKilled(test)).toMatchObject({ bytesDone: 1000 });
});

it('completes a download whose process was killed just after the rename', async () => {
  const { test } = await completeDownload();
  expect(await relaunchAsKilled(test)).toMatchObject({ status: 'done' });
});

it('deletes files that have no record, and keeps the others', async () => {
  const { test, videoPath } = await completeDownload();
  const unrecordedFile = { area: 'documents', path: 'downloads/99/video-partial' } as const;
  await test.adapters.files.writeFile(unrecordedFile, new Uint8Array(10));
  await (await test.relaunch()).downloads.start();
  expect(await test.adapters.files.getFileSize(unrecordedFile)).toBeNull();
  expect(existsSync(videoPath)).toBe(true);
});

it('offers a missing file for download again, without starting by itself', async () => {
  const { test, videoPath } = await completeDownload();
  rmSync(videoPath);
  await (await test.relaunch()).downloads.start();
  const download = await waitForStatus(test, 'failed');
  expect(download).toMatchObject({ error: 'fileMissing', bytesDone: 0 });
  await test.services.downloads.resumeDownloads([download.id]);
  await waitForStatus(test, 'done');
  expect(existsSync(videoPath)).toBe(true);
});

it('notices a missing file when the player asks for it', async () => {
  const { test, videoPath } = await completeDownload();
  rmSync(videoPath);
  expect(await test.services.downloads.getLocalCopy('A.mkv')).toBeNull();
  expect(await waitForStatus(test, 'failed')).toMatchObject({ error: 'fileMissing' });
});
