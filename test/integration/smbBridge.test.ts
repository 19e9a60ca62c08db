import { once } from 'node:events';
import { WebSocket } from 'ws';
import { startSmbBridge, type SmbBridge } from '../../dev/node/smbBridge';
import { connectToBridge } from '../../dev/preview/connectToBridge';
import { TEST_LOGIN } from '../../dev/testLogin';
import { addCleanup } from '../support/cleanup';
import { startSamba } from '../support/samba';

const PREVIEW_ORIGIN = 'http://localhost:8082';
let bridge: SmbBridge;

/** Sends the `Origin` header, as a browser does. */
class PreviewWebSocket extends WebSocket {
  constructor(url: string) {
    super(url, { origin: PREVIEW_ORIGIN });
  }
}

beforeAll(async () => {
  Object.assign(globalThis, { WebSocket: PreviewWebSocket });
  bridge = await startSmbBridge(PREVIEW_ORIGIN);
  addCleanup(bridge.close);
});

it('streams a file from Samba to the preview origin', async () => {
  const samba = await startSamba();
  samba.writeFile('Film.mkv', 'film');
  const smb = await connectToBridge(bridge.port, bridge.token);
  const sessionId = await smb.connect(samba.host, samba.port, TEST_LOGIN);

  const { url } = await smb.openStream(
    { sessionId, share: 'Media', path: 'Film.mkv' },
    { purpose: 'playback' },
  );
  const response = await fetch(url);

  expect(await response.text()).toBe('film');
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(PREVIEW_ORIGIN);
});

it('refuses a page with another origin', async () => {
  const socket = new WebSocket(`ws://127.0.0.1:${bridge.port}/${bridge.token}`, {
    origin: 'http://localhost:3000',
  });
  await expect(once(socket, 'open')).rejects.toMatchObject({
    message: expect.stringContaining('401'),
  });
});

it('refuses a wrong token', async () => {
  await expect(connectToBridge(bridge.port, 'wrong')).rejects.toThrow('not running');
});

it("relays only to the core's proxy", async () => {
  const response = await fetch(`http://127.0.0.1:${bridge.port}/${bridge.token}/${bridge.port}/`);
  expect(response.status).toBe(403);
});
