import { randomBytes } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeAdapters } from '../../dev/node/createNodeAdapters';
import { getPartialPath } from '../../src/lib/downloads/localPaths';
import { startCore } from '../support/coreSession';
import { createDownloadCli } from '../support/downloadCli';
import { hashFile } from '../support/downloads';
import { launchServices } from '../support/launchServices';
import { playWithVlc } from '../support/playWithVlc';
import { startSamba } from '../support/samba';
import { getPaddedH264Encoding, getTimecodeVideo } from '../support/timecodeVideos';
import { MEBIBYTE } from '../support/units';
import { waitUntil } from '../support/waitUntil';

const FILM_PATH = 'Movies/Film (2019).mkv';
const FILE_SIZE = 40 * MEBIBYTE;

// Each test launches three processes.
jest.setTimeout(120_000);

async function crawlFilm(content: Uint8Array | string = 'film') {
  const samba = await startSamba();
  const sourcePath = samba.writeFile(FILM_PATH, content);
  const cli = await createDownloadCli(samba, 15 * MEBIBYTE);
  await cli.crawlShare();
  async function downloadFile(filePath = FILM_PATH) {
    const { exitCode, lines } = cli.startDownload(filePath);
    return { exitCode: await exitCode, ...lines[0] };
  }
  return { samba, cli, sourcePath, downloadFile };
}

async function killAtHalf(content = randomBytes(FILE_SIZE)) {
  const test = await crawlFilm(content);
  const { child, exitCode } = test.cli.startDownload(FILM_PATH);
  await waitUntil(() => test.cli.getPartialSize(1) >= content.length / 2);
  child.kill('SIGKILL');
  await exitCode;
  return { ...test, killedAtBytes: test.cli.getPartialSize(1) };
}

it('acceptance check 10: a download killed at 50% resumes from there and plays with the server off', async () => {
  const content = readFileSync(
    await getTimecodeVideo({
      extension: 'mkv',
      durationSec: 10,
      encoding: getPaddedH264Encoding(32),
    }),
  );
  const { samba, cli, sourcePath, downloadFile, killedAtBytes } = await killAtHalf(content);

  const { localPath, resumedFromBytes } = await downloadFile();
  expect(resumedFromBytes).toBeGreaterThanOrEqual(content.length * 0.25);
  expect(resumedFromBytes).toBeLessThanOrEqual(killedAtBytes);
  expect((await cli.proxy.getTrafficCounts()).downstreamByteCount).toBeLessThan(
    content.length * 1.4,
  );

  await samba.stop();

  const { services } = await launchServices(
    createNodeAdapters({ ...startCore(), dataDirectory: cli.dataDirectory }),
  );
  await services.start();
  const [{ video }] = services.downloads.getSnapshot().downloads;
  await playWithVlc(services, video).waitForFrame(({ second }) => second >= 1);
  expect(await hashFile(localPath)).toBe(await hashFile(sourcePath));
});

it('discards bytes that were written but not recorded before a kill', async () => {
  const { cli, sourcePath, downloadFile } = await killAtHalf();
  appendFileSync(
    path.join(cli.dataDirectory, 'documents', getPartialPath(1, 'video')),
    Buffer.alloc(MEBIBYTE),
  );
  expect(await hashFile((await downloadFile()).localPath)).toBe(await hashFile(sourcePath));
});

it('restarts from 0 when the source changed between two attempts', async () => {
  const { samba, sourcePath, downloadFile } = await killAtHalf();
  samba.writeFile(FILM_PATH, randomBytes(FILE_SIZE));
  const { localPath, resumedFromBytes } = await downloadFile();
  expect(resumedFromBytes).toBe(0);
  expect(await hashFile(localPath)).toBe(await hashFile(sourcePath));
});

it('reads nothing again for a file that is already complete', async () => {
  const { downloadFile } = await crawlFilm();
  const { localPath } = await downloadFile();
  expect(await downloadFile()).toEqual({ exitCode: 0, localPath, resumedFromBytes: 4 });
  expect(readFileSync(localPath, 'utf8')).toBe('film');
});

it('fails with notFound for a path that does not exist', async () => {
  const { downloadFile } = await crawlFilm();
  expect(await downloadFile('Other.mkv')).toEqual({ exitCode: 1, error: 'notFound' });
});
