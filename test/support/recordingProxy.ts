import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../../dev/node/listenOnLoopback';
import { addCleanup } from './cleanup';

export interface RecordingProxy {
  url: string;
  /** Everything that clients have sent. */
  getSentText(): string;
  /** Going offline closes the open connections and refuses new ones. */
  setOnline(isOnline: boolean): void;
}

/** One device's path to the loopback port `targetPort`. */
export async function startRecordingProxy(targetPort: number): Promise<RecordingProxy> {
  const sentChunks: Buffer[] = [];
  const clients = new Set<Socket>();
  let acceptsConnections = true;

  const server = createServer({ noDelay: true }, (client) => {
    if (!acceptsConnections) return void client.resetAndDestroy();
    clients.add(client);
    client.on('data', (chunk) => sentChunks.push(chunk));
    const target = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    pipeline(client, target, client, () => clients.delete(client));
  });
  const port = await listenOnLoopback(server);

  function setOnline(isOnline: boolean): void {
    acceptsConnections = isOnline;
    if (!isOnline) clients.forEach((client) => client.destroy());
  }
  addCleanup(() => {
    setOnline(false);
    server.close();
  });
  return {
    url: `http://127.0.0.1:${port}`,
    getSentText: () => Buffer.concat(sentChunks).toString(),
    setOnline,
  };
}
