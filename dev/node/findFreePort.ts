import { once } from 'node:events';
import { createServer } from 'node:net';
import { listenOnLoopback } from './listenOnLoopback';

/** Resolves to a loopback TCP port that was unused a moment ago. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}
