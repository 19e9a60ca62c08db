import {
  startDelayProxy,
  WIFI_LINK,
  type DelayProxy,
} from '../../bench/delayProxy/startDelayProxy';
import type { SmbStream } from '../../src/platform/smb';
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
import { waitUntil } from '../support/waitUntil';

const FILM_SIZE = 80 * MEBIBYTE;

let samba: Samba;
let film: Buffer;
let proxy: DelayProxy;
let core: CoreSession;

beforeAll(async () => {
  samba = await startSamba();
  film = writeRandomFile(samba, 'Movies/Secret Title.MKV', FILM_SIZE);
});

beforeEach(async () => {
  proxy = await startDelayProxy(samba.port);
  core = await connectCore(samba, { port: proxy.port });
});

function openFilm(purpose: 'playback' | 'preview' = 'playback') {
  return core.smb.openStream(core.getLocation('Movies/Secret Title.MKV'), { purpose });
}

async function isBuffered(stream: SmbStream, start: number, end: number) {
  const { bufferedRanges } = await core.smb.getStreamStatus(stream.id);
  return bufferedRanges.some(({ offset, length }) => offset <= start && offset + length >= end);
}

async function isRangeServed(stream: SmbStream, start: number, end: number) {
  return isSameBytes(
    await fetchRange(stream.url, `${start}-${end - 1}`),
    film.subarray(start, end),
  );
}

describe('HTTP', () => {
  it('has a loopback URL with a token and the extension, and no path', async () => {
    expect((await openFilm()).url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[0-9a-f]{32}\.mkv$/);
  });

  it.each([
    ['131000-131999', 131_000, 132_000],
    [`${FILM_SIZE - 10}-`, FILM_SIZE - 10, FILM_SIZE],
    ['-100', FILM_SIZE - 100, FILM_SIZE],
    [`${FILM_SIZE - 5}-${FILM_SIZE + 1000}`, FILM_SIZE - 5, FILM_SIZE],
  ])('serves the range %s', async (range, start, end) => {
    const response = await fetch((await openFilm()).url, { headers: { Range: `bytes=${range}` } });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(`bytes ${start}-${end - 1}/${FILM_SIZE}`);
    expect(isSameBytes(Buffer.from(await response.arrayBuffer()), film.subarray(start, end))).toBe(
      true,
    );
  });

  it('answers 416 to a range that starts at the end', async () => {
    const response = await fetch((await openFilm()).url, {
      headers: { Range: `bytes=${FILM_SIZE}-` },
    });

    expect(response.status).toBe(416);
    expect(response.headers.get('Content-Range')).toBe(`bytes */${FILM_SIZE}`);
  });

  it('answers HEAD with the size and type', async () => {
    const { headers } = await fetch((await openFilm()).url, { method: 'HEAD' });

    expect(Object.fromEntries(headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'content-length': String(FILM_SIZE),
      'content-type': 'video/x-matroska',
    });
  });

  it('answers 404 to a wrong token', async () => {
    const { url } = await openFilm();

    expect((await fetch(new URL(`/${'0'.repeat(32)}.mkv`, url))).status).toBe(404);
  });

  it('answers 405 to a method that writes', async () => {
    expect((await fetch((await openFilm()).url, { method: 'DELETE' })).status).toBe(405);
  });

  it('serves an empty file', async () => {
    samba.writeFile('Empty.mkv', '');
    const { url } = await core.smb.openStream(core.getLocation('Empty.mkv'), {
      purpose: 'playback',
    });
    const response = await fetch(url);

    expect([response.status, await response.text()]).toEqual([200, '']);
  });
});

describe('read-ahead', () => {
  it('prefetches the head and the tail, and nothing else', async () => {
    const stream = await openFilm();
    await waitUntil(
      async () => (await core.smb.getStreamStatus(stream.id)).fetchedByteCount >= 9 * MEBIBYTE,
    );

    expect((await core.smb.getStreamStatus(stream.id)).bufferedRanges).toEqual([
      { offset: 0, length: 8 * MEBIBYTE },
      { offset: FILM_SIZE - MEBIBYTE, length: MEBIBYTE },
    ]);
  });

  it('serves a seek within 32 MiB of the playhead without waiting for the server', async () => {
    const stream = await openFilm();
    await fetchRange(stream.url, `${10 * MEBIBYTE}-${10 * MEBIBYTE}`);
    await waitUntil(() => isBuffered(stream, 10 * MEBIBYTE, 42 * MEBIBYTE));
    const { cacheMissCount } = await core.smb.getStreamStatus(stream.id);

    expect(await isRangeServed(stream, 41 * MEBIBYTE, 42 * MEBIBYTE)).toBe(true);
    expect(await core.smb.getStreamStatus(stream.id)).toMatchObject({ cacheMissCount });
  });

  it('keeps at most 48 MiB, including the head, of a file that is read to its end', async () => {
    const stream = await openFilm();

    expect(await isRangeServed(stream, 0, FILM_SIZE)).toBe(true);
    const { bufferedRanges, fetchedByteCount } = await core.smb.getStreamStatus(stream.id);
    expect(bufferedRanges.reduce((sum, { length }) => sum + length, 0)).toBeLessThanOrEqual(
      48 * MEBIBYTE,
    );
    expect(bufferedRanges[0]).toEqual({ offset: 0, length: 2 * MEBIBYTE });
    expect(fetchedByteCount).toBe(FILM_SIZE);
  });

  it('reads only the requested block for a preview', async () => {
    const stream = await openFilm('preview');
    await fetchRange(stream.url, '0-99');

    expect((await core.smb.getStreamStatus(stream.id)).fetchedByteCount).toBe(128 * 1024);
  });

  it('drops the reads of 20 superseded seeks while the server is slow', async () => {
    writeSparseFile(samba, 'Long.mkv', 4000 * MEBIBYTE, 'last seek');
    const stream = await core.smb.openStream(core.getLocation('Long.mkv'), { purpose: 'playback' });
    await proxy.stall();
    for (let index = 1; index <= 20; index++) {
      const seek = fetchRange(stream.url, `${index * 100 * MEBIBYTE}-`, AbortSignal.timeout(50));
      await expect(seek).rejects.toBeDefined();
    }

    const lastSeek = await fetch(stream.url, { headers: { Range: 'bytes=-9' } });
    await proxy.configure(WIFI_LINK);
    await proxy.resume();

    expect(await lastSeek.text()).toBe('last seek');
    expect((await core.smb.getStreamStatus(stream.id)).fetchedByteCount).toBeLessThan(
      40 * MEBIBYTE,
    );
  });
});

describe('interruptions', () => {
  it('continues a response when the connection drops at 40%', async () => {
    const response = await fetch((await openFilm()).url);
    const chunks: Uint8Array[] = [];
    let receivedByteCount = 0;
    for await (const chunk of response.body) {
      const dropOffset = FILM_SIZE * 0.4;
      if (receivedByteCount < dropOffset && receivedByteCount + chunk.length >= dropOffset)
        await proxy.dropConnections();
      receivedByteCount += chunk.length;
      chunks.push(chunk);
    }

    expect(isSameBytes(Buffer.concat(chunks), film)).toBe(true);
  });

  async function openStreamThenStopServer() {
    const server = await startSamba();
    writeSparseFile(server, 'Film.mkv', FILM_SIZE);
    const { smb, getLocation } = await connectCore(server);
    const stream = await smb.openStream(getLocation('Film.mkv'), { purpose: 'playback' });
    const getStatus = () => smb.getStreamStatus(stream.id);
    await waitUntil(async () => (await getStatus()).fetchedByteCount >= 9 * MEBIBYTE);
    await server.kill();
    const uncachedRead = fetchRange(stream.url, `${40 * MEBIBYTE}-${40 * MEBIBYTE + 99}`).catch(
      () => null,
    );
    await waitUntil(async () => (await getStatus()).state === 'reconnecting');
    return { server, stream, getStatus, uncachedRead };
  }

  it('serves the buffer while the server is off, and the rest once it is back', async () => {
    const { server, stream, getStatus, uncachedRead } = await openStreamThenStopServer();

    expect(await fetchRange(stream.url, '0-99')).toHaveLength(100);
    await server.start();
    expect(await uncachedRead).toHaveLength(100);
    expect(await getStatus()).toMatchObject({ state: 'ready' });
  });

  it('fails with unreachable when the server stays off', async () => {
    const { getStatus, uncachedRead } = await openStreamThenStopServer();

    expect(await uncachedRead).toBeNull();
    expect(await getStatus()).toMatchObject({ state: 'failed', errorCode: 'unreachable' });
  });

  it('fails with sourceChanged when it reconnects to another version of the file', async () => {
    const { server, getStatus, uncachedRead } = await openStreamThenStopServer();
    writeSparseFile(server, 'Film.mkv', FILM_SIZE + 1);
    await server.start();

    expect(await uncachedRead).toBeNull();
    expect(await getStatus()).toMatchObject({ state: 'failed', errorCode: 'sourceChanged' });
  });

  it('keeps its URL after resumeAfterSuspension', async () => {
    const stream = await openFilm();
    await proxy.blackHoleConnections();

    await core.smb.resumeAfterSuspension();

    expect(await isRangeServed(stream, 50 * MEBIBYTE, 51 * MEBIBYTE)).toBe(true);
  });
});
