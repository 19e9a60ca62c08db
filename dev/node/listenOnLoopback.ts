import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Binds `server` to an ephemeral port of 127.0.0.1, and resolves to that port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}
