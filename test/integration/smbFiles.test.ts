import fs from 'node:fs';
import { startDelayProxy } from '../../bench/delayProxy/startDelayProxy';
import {
  connectCore,
  fetchRange,
  isSameBytes,
  writeRandomFile,
  writeSparseFile,
  type CoreSession,
} from '../support/coreSession';
import { startSamba, type Samba } from '../support/samba';
import { MEBIBYTE } from '../support/units';

const LARGE_FILE_SIZE = 5 * 1024 * MEBIBYTE;

let samba: Samba;
let core: CoreSession;

beforeAll(async () => {
  samba = await startSamba();
  core = await connectCore(samba);
});

describe('names', () => {
  it.each([
    'Amélie.mkv'.normalize('NFC'),
    'Amélie.mkv'.normalize('NFD'),
    'Agent #7 100% a+b & c.mkv',
    '🎬 千と千尋 فيلم.mkv',
    " leading space, 'quotes' [1] {2}; a=b.mkv",
    `${'x'.repeat(251)}.mkv`,
  ])('lists, streams and downloads %s', async (name) => {
    const directory = `Names ${Buffer.from(name).toString('hex').slice(0, 20)}`;
    const relativePath = `${directory}/${name}`;
    samba.writeFile(relativePath, name);
    const stream = await core.smb.openStream(core.getLocation(relativePath), {
      purpose: 'playback',
    });
    const request = await core.createTransferRequest(relativePath);
    await core.downloader.transferFile(request);

    expect((await core.smb.list(core.getLocation(directory))).entries).toMatchObject([{ name }]);
    expect(String(await fetchRange(stream.url, '0-'))).toBe(name);
    expect(fs.readFileSync(request.finalPath, 'utf8')).toBe(name);
  });

  it.each([
    ['a NUL character', 'Film\0.mkv'],
    ['20,000 characters', 'x'.repeat(20_000)],
    ['an unpaired surrogate', 'Film\ud800.mkv'],
  ])('refuses a path with %s', async (_description, relativePath) => {
    await expect(core.smb.getFileInfo(core.getLocation(relativePath))).rejects.toMatchObject({
      code: 'invalidArgument',
    });
  });
});

describe('listing', () => {
  it('reports the same modification time as getFileInfo, also before 1970', async () => {
    const modifiedAt = new Date('1965-03-04T05:06:07Z');
    fs.utimesSync(samba.writeFile('Old/Film.mkv'), modifiedAt, modifiedAt);

    const { entries } = await core.smb.list(core.getLocation('Old'));
    const info = await core.smb.getFileInfo(core.getLocation('Old/Film.mkv'));

    expect([entries[0]?.modifiedAt, info.modifiedAt]).toEqual([
      modifiedAt.getTime(),
      modifiedAt.getTime(),
    ]);
  });

  it('runs hundreds of background listings over at most four connections', async () => {
    const names = Array.from({ length: 400 }, (_, index) => `Set ${index}`);
    for (const name of names) samba.writeFile(`Sets/${name}/${name}.jpg`);
    const proxy = await startDelayProxy(samba.port);
    const { smb, getLocation } = await connectCore(samba, { port: proxy.port });
    const { connectionCount } = await proxy.getTrafficCounts();

    const pages = await Promise.all(
      names.map((name) => smb.list(getLocation(`Sets/${name}`), { priority: 'background' })),
    );

    expect(pages.map(({ entries }) => entries[0]?.name)).toEqual(
      names.map((name) => `${name}.jpg`),
    );
    expect((await proxy.getTrafficCounts()).connectionCount - connectionCount).toBeLessThanOrEqual(
      4,
    );
  });
});

describe('files above 4 GiB', () => {
  beforeAll(() => writeSparseFile(samba, 'Large.mkv', LARGE_FILE_SIZE, 'the end'));

  it('streams the end', async () => {
    const { url } = await core.smb.openStream(core.getLocation('Large.mkv'), {
      purpose: 'playback',
    });

    expect(String(await fetchRange(url, `${LARGE_FILE_SIZE - 7}-`))).toBe('the end');
  });

  it('resumes a download near the end', async () => {
    const request = await core.createTransferRequest('Large.mkv');
    const offset = LARGE_FILE_SIZE - 3 * MEBIBYTE;
    fs.writeFileSync(request.partialPath, '');
    fs.truncateSync(request.partialPath, offset);

    await core.downloader.transferFile({ ...request, offset });

    const ending = await fs
      .createReadStream(request.finalPath, { start: LARGE_FILE_SIZE - 7 })
      .toArray();
    expect(ending.join('')).toBe('the end');
  });
});

describe('downloads', () => {
  it('keeps the order of a file that is read over several connections', async () => {
    const content = writeRandomFile(samba, 'Parallel.mkv', 64 * MEBIBYTE + 1);
    const { port } = await startDelayProxy(samba.port);
    const { downloader, createTransferRequest } = await connectCore(samba, { port });
    const request = await createTransferRequest('Parallel.mkv');

    await downloader.transferFile(request);

    expect(isSameBytes(fs.readFileSync(request.finalPath), content)).toBe(true);
  });

  const replaceFile = (filePath: string) =>
    fs.renameSync(samba.writeFile('Replacement.mkv'), filePath);
  const editFile = (filePath: string) => fs.writeFileSync(filePath, 'edited', { flag: 'r+' });

  it.each([
    ['replaced', 8, replaceFile],
    ['edited in place', 8, editFile],
    ['edited in place', 40, editFile],
  ])(
    'rejects with sourceChanged when a file is %s during its %d MiB transfer',
    async (change, mebibytes, changeFile) => {
      const name = `${change} ${mebibytes}.mkv`;
      writeRandomFile(samba, name, mebibytes * MEBIBYTE);
      const proxy = await startDelayProxy(samba.port, {
        roundTripMs: 1,
        bytesPerSecond: 2_000_000,
      });
      const { downloader, createTransferRequest } = await connectCore(samba, { port: proxy.port });
      const request = await createTransferRequest(name);
      const onProgress = jest.fn().mockImplementationOnce(() => {
        changeFile(samba.getPath(name));
        void proxy.configure({ roundTripMs: 1 });
      });

      await expect(downloader.transferFile({ ...request, onProgress })).rejects.toMatchObject({
        code: 'sourceChanged',
      });
      expect(fs.existsSync(request.finalPath)).toBe(false);
    },
  );
});
