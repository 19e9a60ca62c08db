import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { startDelayProxy } from '../../bench/delayProxy/startDelayProxy';
import { createNodeAdapters } from '../../dev/node/createNodeAdapters';
import { TEST_LOGIN } from '../../dev/testLogin';
import { selectDownloads, updateDownload } from '../../src/db/queries/downloads';
import { selectVideos } from '../../src/db/queries/videos';
import { getPartialPath } from '../../src/lib/downloads/localPaths';
import { createTemporaryDirectory } from '../support/cleanup';
import { createSambaServices } from '../support/createSambaServices';
import {
  buildVideoAtPath,
  getLocalVideoPath,
  hashFile,
  startDownloads,
  waitForSavedBytes,
  waitForStatus,
} from '../support/downloads';
import { launchServices } from '../support/launchServices';
import { startSamba } from '../support/samba';
import { MEBIBYTE } from '../support/units';
import { waitUntil } from '../support/waitUntil';

const POSTER_PATH = path.join(__dirname, '../../dev/demo/media/IMG_3730.jpg');
const FILM_PATH = 'Film (2019)/Film (2019).mkv';

/** Downloads an indexed film that has a subtitle and a poster beside it. */
async function downloadFilm() {
  const samba = await startSamba();
  samba.writeFile(FILM_PATH, 'film');
  samba.writeFile('Film (2019)/Film (2019).en.srt', 'subtitle');
  samba.writeFile('Film (2019)/poster.jpg', fs.readFileSync(POSTER_PATH));
  samba.writeFile('Other (2020).mkv');
  const test = await createSambaServices(samba);
  await test.services.crawl.crawlShare(test.shareId);
  const video = (await selectVideos(test.services.database, undefined)).find(
    ({ title }) => title === 'Film',
  )!;
  await test.services.start();
  await test.services.downloads.enqueueVideos([video]);
  await waitUntil(async () => (await selectDownloads(test.services.database))[0].isArtworkPinned);
  return { samba, test, video };
}

async function getLibraryVideo({ services }, contentKey: string) {
  return (await services.library.getVideoDetail(contentKey))?.versions[0].video ?? null;
}

async function expectPlayableFilm(test, contentKey: string) {
  expect(await waitUntil(() => getLibraryVideo(test, contentKey))).toMatchObject({
    title: 'Film',
  });
  expect(fs.readFileSync(await getLocalVideoPath(test, contentKey), 'utf8')).toBe('film');
}

describe('a complete download', () => {
  it('stays listed and playable after its source is deleted', async () => {
    const { samba, test, video } = await downloadFilm();
    fs.rmSync(samba.getPath('Film (2019)'), { recursive: true });
    await test.services.crawl.crawlShare(test.shareId);
    await waitUntil(async () => (await getLibraryVideo(test, video.contentKey))?.file === null);
    await expectPlayableFilm(test, video.contentKey);
  });

  it('stays listed and playable after its server is removed, until the user removes it', async () => {
    const { test, video } = await downloadFilm();
    await test.services.servers.removeServer(test.serverId);
    await (await test.relaunch()).start();
    await expectPlayableFilm(test, video.contentKey);
    await test.services.downloads.removeAllDownloads();
    await waitUntil(async () => (await getLibraryVideo(test, video.contentKey)) === null);
  });

  it('has its subtitle and artwork with the server off and the cache cleared', async () => {
    const { samba, test, video } = await downloadFilm();
    await samba.stop();
    await test.services.thumbnails.clearCache();
    const { downloads, artwork } = await test.relaunch();

    const [subtitle] = (await downloads.getLocalCopy(video.contentKey))!.subtitles;
    expect(subtitle.name).toBe('Film (2019).en.srt');
    expect(fs.readFileSync(test.adapters.files.getAbsolutePath(subtitle.file), 'utf8')).toBe(
      'subtitle',
    );
    const poster = await artwork.getArtwork({ video }, 'poster');
    expect(poster?.origin).toBe('sidecar');
    expect(fs.existsSync(fileURLToPath(poster!.uri))).toBe(true);
  });

  it('plays after an update has moved the container and emptied the cache', async () => {
    const { test, video } = await downloadFilm();
    await test.close();
    const dataDirectory = path.join(createTemporaryDirectory(), 'container');
    fs.renameSync(test.dataDirectory, dataDirectory);
    fs.rmSync(path.join(dataDirectory, 'cache'), { recursive: true, force: true });
    const { smb, downloader } = test.adapters;
    const moved = await launchServices(createNodeAdapters({ dataDirectory, smb, downloader }));
    await moved.services.downloads.start();
    await expectPlayableFilm(moved, video.contentKey);
  });

  it('leaves no file behind when it is removed', async () => {
    const { test } = await downloadFilm();
    await test.services.downloads.removeAllDownloads();
    const entries = fs.readdirSync(path.join(test.dataDirectory, 'documents'), {
      recursive: true,
      withFileTypes: true,
    });
    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  });
});

it('keeps sources with equal or unusual names in separate files inside the downloads directory', async () => {
  const samba = await startSamba();
  const paths = [
    'A/clip.mp4',
    'B/clip.mp4',
    '..clip...mp4',
    '%2e%2e%2fclip.mp4',
    'Agent #7 100% a+b & c 🎬.mkv',
    'Ame\u0301lie.m k v',
  ];
  for (const sourcePath of paths) samba.writeFile(sourcePath);
  const test = await createSambaServices(samba);
  await startDownloads(test, ...paths);
  await waitForStatus(test, 'done', paths.length - 1);
  for (const sourcePath of paths) {
    const localPath = await getLocalVideoPath(test, sourcePath);
    expect(path.relative(test.dataDirectory, localPath)).toMatch(
      /^documents\/downloads\/\d+\/video\.\w+$/,
    );
    expect(fs.readFileSync(localPath, 'utf8')).toBe(sourcePath);
  }
});

describe('a transfer in progress', () => {
  async function startSlowDownload() {
    const samba = await startSamba();
    const sourcePath = samba.writeFile('Film.mkv', randomBytes(24 * MEBIBYTE));
    const proxy = await startDelayProxy(samba.port, {
      roundTripMs: 4,
      bytesPerSecond: 8 * MEBIBYTE,
    });
    const test = await createSambaServices(samba, { port: proxy.port });
    await startDownloads(test, 'Film.mkv');
    await waitForSavedBytes(test, 2 * MEBIBYTE);
    async function expectCompletion() {
      await proxy.configure({ roundTripMs: 4 });
      await waitForStatus(test, 'done');
      expect(await hashFile(await getLocalVideoPath(test, 'Film.mkv'))).toBe(
        await hashFile(sourcePath),
      );
    }
    return { samba, proxy, test, expectCompletion };
  }

  it('waits for a stopped server and continues when it is back', async () => {
    const { samba, test, expectCompletion } = await startSlowDownload();
    await samba.kill();
    expect((await waitForStatus(test, 'waitingForServer')).bytesDone).toBeGreaterThanOrEqual(
      2 * MEBIBYTE,
    );
    await samba.start();
    await expectCompletion();
  });

  it('asks for a changed password and continues with the new one', async () => {
    const { samba, proxy, test, expectCompletion } = await startSlowDownload();
    await proxy.stall();
    samba.setPassword('changed');
    await proxy.dropConnections();
    await proxy.resume();
    await waitForStatus(test, 'needsPassword');
    await test.services.servers.updateLogin(test.serverId, {
      host: samba.host,
      port: proxy.port,
      credentials: { ...TEST_LOGIN, password: 'changed' },
    });
    await expectCompletion();
  });
});

it('downloads the bytes on both sides of 4 GiB of a larger file', async () => {
  const boundary = 2 ** 32;
  const offset = boundary - 2 * MEBIBYTE;
  const tail = randomBytes(6 * MEBIBYTE);
  const samba = await startSamba();
  const sourcePath = samba.writeFile('Large.mkv', '');
  fs.truncateSync(sourcePath, offset);
  fs.appendFileSync(sourcePath, tail);
  const test = await createSambaServices(samba);

  // A sparse partial file stands for an earlier attempt, so the test neither reads nor stores 4 GiB.
  await test.services.downloads.enqueueVideos([buildVideoAtPath(test, 'Large.mkv')]);
  const partialFile = { area: 'documents', path: getPartialPath(1, 'video') } as const;
  await test.adapters.files.writeFile(partialFile, new Uint8Array());
  fs.truncateSync(test.adapters.files.getAbsolutePath(partialFile), offset);
  await updateDownload(test.services.database, 1, { bytesDone: offset });
  await (await test.relaunch()).downloads.start();

  expect(await waitForStatus(test, 'done')).toMatchObject({ bytesDone: offset + tail.length });
  const localTail = await buffer(
    fs.createReadStream(await getLocalVideoPath(test, 'Large.mkv'), { start: offset }),
  );
  expect(localTail.equals(tail)).toBe(true);
});
