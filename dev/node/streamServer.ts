import { createServer } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { CHUNK_SIZE, readFakeFile, type FakeFile } from '../fake-smb/fakeFile';
import type { PublishStream } from '../fake-smb/streamPublisher';
import { listenOnLoopback } from './listenOnLoopback';

async function* readChunks(file: FakeFile, start: number, end: number): AsyncGenerator<Uint8Array> {
  for (let offset = start; offset < end; offset += CHUNK_SIZE) {
    yield await readFakeFile(file, offset, Math.min(CHUNK_SIZE, end - offset));
  }
}

/** Serves one fake file over loopback HTTP, with range requests. */
export const publishHttpStream: PublishStream = async ({ file, range, extension }) => {
  const server = createServer((request, response) => {
    const match = /^bytes=(\d+)-(\d+)?$/.exec(request.headers.range ?? '');
    const start = Number(match?.[1] ?? 0);
    const end = Math.min(Number(match?.[2] ?? Infinity) + 1, range.length);
    if (match && start >= end) {
      response.writeHead(416, { 'Content-Range': `bytes */${range.length}` }).end();
      return;
    }
    if (match) response.setHeader('Content-Range', `bytes ${start}-${end - 1}/${range.length}`);
    response.writeHead(match ? 206 : 200, {
      'Accept-Ranges': 'bytes',
      'Content-Length': end - start,
    });
    // A player closes the connection on every seek.
    pipeline(readChunks(file, range.offset + start, range.offset + end), response).catch(
      () => undefined,
    );
  });
  const port = await listenOnLoopback(server.unref());
  return {
    url: `http://127.0.0.1:${port}/stream.${extension}`,
    close: () => server.close().closeAllConnections(),
  };
};
