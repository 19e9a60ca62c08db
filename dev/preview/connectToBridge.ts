import type { CoreBinding } from '../../modules/smb/src/coreBinding';
import { createSmbClient } from '../../modules/smb/src/createSmbClient';
import type { SmbClient } from '../../src/platform/smb';
import type { ChunkSource } from '../fake-smb/fakeDownloader';
import { CHUNK_SIZE } from '../fake-smb/fakeFile';

/** Without `requestJson`, the message cancels the request. */
export interface BridgeMessage {
  requestId: number;
  requestJson?: string;
}

/** The phone's `SmbClient` over the real core, which `npm run dev:smb` runs behind a WebSocket. */
export async function connectToBridge(
  port: number,
  token: string,
): Promise<SmbClient & ChunkSource> {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/${encodeURIComponent(token)}`);
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () =>
      reject(
        new Error('The SMB bridge is not running. Open the address that npm run dev:smb prints.'),
      );
  });
  const send = (message: BridgeMessage): void => socket.send(JSON.stringify(message));
  const binding: CoreBinding = {
    submitRequest: (requestId, requestJson) => send({ requestId, requestJson }),
    cancelRequest: (requestId) => send({ requestId }),
    addEventListener: (listener) =>
      socket.addEventListener('message', ({ data }) => listener(data)),
  };
  const smb = createSmbClient(binding, () => () => undefined);
  return {
    ...smb,
    inspectFile: (location) => smb.getFileInfo(location),
    readChunk: (location, offset) =>
      smb.openRead(location, offset, CHUNK_SIZE, { priority: 'background' }),
  };
}
