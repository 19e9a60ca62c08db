import { saveShare } from '../../../dev/saveShare';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { buildVideo } from '../../../test/support/buildVideo';
import { createDownloadTest } from '../../../test/support/createDownloadTest';
import { startDownloads, waitForStatus } from '../../../test/support/downloads';
import { MEBIBYTE } from '../../../test/support/units';
import { waitUntil } from '../../../test/support/waitUntil';

/** The activity's own interval is also 1 s, so the first retry delay cannot be told from it. */
function listLongDelays({ downloader }) {
  return downloader.requestedDelays.filter((delayMs) => delayMs > 1000);
}

async function startWhileOffline() {
  const test = await createDownloadTest();
  test.server.isOnline = false;
  await startDownloads(test, 'A.mkv');
  await waitForStatus(test, 'waitingForServer');
  return test;
}

it('resumes from bytesDone after a lost connection', async () => {
  const test = await createDownloadTest();
  test.downloader.cutAt(2 * MEBIBYTE);
  await startDownloads(test, 'A.mkv');
  await waitForStatus(test, 'done');
  expect(test.downloader.transfers.map(({ offset }) => offset)).toEqual([0, 2 * MEBIBYTE]);
});

it('doubles the retry delay up to 30 s, on the timer of the downloader', async () => {
  const test = await startWhileOffline();
  await waitUntil(() => listLongDelays(test).length >= 6);
  expect(listLongDelays(test).slice(0, 6)).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('backs off from a server that answers but drops every transfer', async () => {
  const test = await createDownloadTest();
  for (let count = 0; count < 3; count += 1) test.downloader.cutAt(0);
  await startDownloads(test, 'A.mkv');
  await waitForStatus(test, 'done');
  expect(listLongDelays(test)).toEqual([2000, 4000]);
});

it('continues by itself when the server is back, also in the background', async () => {
  const test = await startWhileOffline();
  test.adapters.lifecycle.setForeground(false);
  test.server.isOnline = true;
  expect(await waitForStatus(test, 'done')).toMatchObject({ serverName: 'Home NAS' });
});

it('downloads from another server meanwhile', async () => {
  const test = await startWhileOffline();
  const server = test.smb.addServer('Attic', 'attic.local');
  const { size, modifiedAt } = server.addShare('Media', ['B.mkv']).getFile('B.mkv');
  const { shareId } = await saveShare(
    test.services.servers,
    { host: server.host, port: server.port, credentials: TEST_LOGIN },
    'Media',
  );
  await test.services.downloads.enqueueVideos([
    buildVideo({ file: { shareId, path: 'B.mkv', size, modifiedAt } }),
  ]);
  await waitForStatus(test, 'done', 1);
  expect(test.services.downloads.getSnapshot().downloads[0].status).toBe('waitingForServer');
});

it('stops waiting for a server that is removed', async () => {
  const test = await startWhileOffline();
  await test.services.servers.removeServer(test.serverId);
  expect(await waitForStatus(test, 'failed')).toMatchObject({
    error: 'notFound',
    serverName: null,
  });
});

describe('a rejected password', () => {
  async function startWithRejectedPassword() {
    const test = await createDownloadTest();
    test.server.passwords.set(TEST_LOGIN.username, 'changed');
    await test.relaunch();
    await startDownloads(test, 'A.mkv', 'B.mkv');
    await waitForStatus(test, 'needsPassword', 1);
    return test;
  }

  it('is sent once for the whole queue', async () => {
    const test = await startWithRejectedPassword();
    await test.services.downloads.resumeDownloads([1, 2]);
    await (await test.relaunch()).downloads.start();
    await waitForStatus(test, 'needsPassword', 1);
    expect(test.smb.countRequests('connect')).toBe(1);
  });

  it('holds the downloads until it is replaced', async () => {
    const test = await startWithRejectedPassword();
    const { host, port } = test.server;
    await test.services.servers.updateLogin(test.serverId, {
      host,
      port,
      credentials: { ...TEST_LOGIN, password: 'changed' },
    });
    await waitForStatus(test, 'done', 1);
    expect(test.downloader.transfers).toHaveLength(2);
  });
});
