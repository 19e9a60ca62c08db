import { randomUUID } from 'node:crypto';
import { createServer, get, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import type { BridgeMessage } from '../preview/connectToBridge';
import { createCoreBinding } from './coreBinding';
import { listenOnLoopback } from './listenOnLoopback';

const PROXY_ORIGIN_PATTERN = /http:\/\/127\.0\.0\.1:(\d+)(?=\/)/g;

export interface SmbBridge {
  port: number;
  token: string;
  close(): void;
}

/**
 * Runs the real core for the preview at `previewOrigin`. It listens on loopback only. Other pages
 * cannot use it, because they have neither that origin nor the random token.
 */
export async function startSmbBridge(previewOrigin: string): Promise<SmbBridge> {
  const token = randomUUID();
  const proxyPorts = new Set<string>();

  /** Relays a stream from the core's proxy, which sends no CORS headers. */
  function relayStream(request: IncomingMessage, response: ServerResponse): void {
    const [, requestToken, proxyPort = '', ...segments] = (request.url ?? '').split('/');
    if (requestToken !== token || !proxyPorts.has(proxyPort)) {
      response.writeHead(403).end();
      return;
    }
    const { range } = request.headers;
    get(
      {
        host: '127.0.0.1',
        port: proxyPort,
        path: `/${segments.join('/')}`,
        headers: range ? { range } : {},
      },
      (stream) => {
        response.writeHead(stream.statusCode ?? 502, {
          ...stream.headers,
          'Access-Control-Allow-Origin': previewOrigin,
        });
        pipeline(stream, response, () => undefined);
      },
    ).on('error', () => response.destroy());
  }

  const server = createServer(relayStream);
  const port = await listenOnLoopback(server);

  function rewriteProxyOrigin(_origin: string, proxyPort: string): string {
    proxyPorts.add(proxyPort);
    return `http://127.0.0.1:${port}/${token}/${proxyPort}`;
  }

  function connectToCore(socket: WebSocket): void {
    const binding = createCoreBinding();
    binding.addEventListener((eventJson) =>
      socket.send(eventJson.replace(PROXY_ORIGIN_PATTERN, rewriteProxyOrigin)),
    );
    socket.on('close', () => binding.close());
    socket.on('message', (data) => {
      const { requestId, requestJson } = JSON.parse(String(data)) as BridgeMessage;
      if (requestJson === undefined) binding.cancelRequest(requestId);
      else binding.submitRequest(requestId, requestJson);
    });
  }

  const sockets = new WebSocketServer({
    server,
    path: `/${token}`,
    verifyClient: ({ origin }: { origin: string }) => origin === previewOrigin,
  }).on('connection', connectToCore);

  return {
    port,
    token,
    close() {
      sockets.clients.forEach((socket) => socket.terminate());
      server.close().closeAllConnections();
    },
  };
}
