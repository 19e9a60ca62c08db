import { createServer, type RequestListener } from 'node:http';
import { listenOnLoopback } from '../../dev/node/listenOnLoopback';
import { DEVICE_SECRET_KEY } from '../../src/services/sync/deviceSession';
import { addCleanup } from '../support/cleanup';
import { createTestServices } from '../support/createTestServices';
import { readStoredText } from '../support/readStoredText';
import { createPairedApp, getPosition, savePosition, waitForPosition } from '../support/syncedApps';
import { startSyncServer } from '../support/syncServer';
import { waitUntil } from '../support/waitUntil';

const WRONG_CODE = 'UUUUUUUU';

async function pairThroughWebServer(handleRequest: RequestListener) {
  const webServer = createServer(handleRequest);
  const port = await listenOnLoopback(webServer);
  addCleanup(() => webServer.close().closeAllConnections());
  const serverUrl = `http://127.0.0.1:${port}`;
  const { sync } = (await createTestServices()).services;
  await sync.pairDevice({ serverUrl, code: WRONG_CODE, deviceName: 'Phone' });
}

it('keeps the device secret in the keystore and out of the database', async () => {
  const phone = await createPairedApp(await startSyncServer(), 'Phone');
  const secret = await phone.adapters.credentialStore.getItem(DEVICE_SECRET_KEY);
  const storedText = readStoredText(phone.dataDirectory);
  expect(storedText).toContain(phone.proxy.url);
  expect(secret).toHaveLength(43);
  expect(storedText).not.toContain(secret);
});

it('pairs a second device with a code from the first', async () => {
  const phone = await createPairedApp(await startSyncServer(), 'Phone');
  const { serverUrl, code } = await phone.services.sync.issueCode();
  const tablet = await createTestServices();
  await tablet.services.sync.pairDevice({ serverUrl, code, deviceName: 'Tablet' });
  expect(await phone.services.sync.listDevices()).toMatchObject([
    { name: 'Phone' },
    { name: 'Tablet' },
  ]);
});

it('keeps the current pairing when a new code is refused', async () => {
  const server = await startSyncServer();
  const { sync } = (await createPairedApp(server, 'Phone')).services;
  await expect(
    sync.pairDevice({ serverUrl: server.url, code: WRONG_CODE, deviceName: 'Phone' }),
  ).rejects.toMatchObject({ code: 'invalidCode' });
  expect(await sync.listDevices()).toHaveLength(1);
});

it.each([200, 404])('sends no code to another service that answers HTTP %d', async (status) => {
  const requestedPaths = [];
  const pairing = pairThroughWebServer((request, response) => {
    requestedPaths.push(request.url);
    response.writeHead(status).end('<html></html>');
  });
  await expect(pairing).rejects.toMatchObject({ code: 'notSyncServer' });
  expect(requestedPaths).toEqual(['/health']);
});

it('refuses an address that redirects to the server', async () => {
  const server = await startSyncServer();
  const pairing = pairThroughWebServer((request, response) => {
    response.writeHead(308, { Location: `${server.url}${request.url}` }).end();
  });
  await expect(pairing).rejects.toMatchObject({ code: 'redirected' });
});

it('learns at once that it was revoked, and sends its changes after pairing again', async () => {
  const server = await startSyncServer();
  const phone = await createPairedApp(server, 'Phone');
  const tablet = await createPairedApp(server, 'Tablet');
  await phone.services.sync.revokeDevice((await tablet.services.sync.getStatus()).deviceId);
  await waitUntil(async () => (await tablet.services.sync.getStatus()).errorCode === 'revoked');

  await savePosition(tablet, 'key', 100);
  await server.pairApp(tablet.services.sync, 'Tablet');
  await waitForPosition(phone, 'key', 100);
  expect(await tablet.services.sync.getStatus()).toMatchObject({ errorCode: null });
});

it('revokes itself on unpairing, and sends nothing afterwards', async () => {
  const server = await startSyncServer();
  const phone = await createPairedApp(server, 'Phone');
  const tablet = await createPairedApp(server, 'Tablet');
  expect(await tablet.services.sync.unpairDevice()).toEqual({ isRevoked: true });
  const sentText = tablet.proxy.getSentText();

  await savePosition(tablet, 'key', 100);
  await (await tablet.relaunch()).start();
  tablet.adapters.network.setNetworkType('cellular');
  expect(await phone.services.sync.listDevices()).toMatchObject([{ name: 'Phone' }]);
  expect(tablet.proxy.getSentText()).toBe(sentText);
});

it('unpairs without the server, and keeps its progress', async () => {
  const phone = await createPairedApp(await startSyncServer(), 'Phone');
  await savePosition(phone, 'key', 100);
  phone.proxy.setOnline(false);
  expect(await phone.services.sync.unpairDevice()).toEqual({ isRevoked: false });
  expect(await phone.services.sync.getStatus()).toBeNull();
  expect(await phone.adapters.credentialStore.getItem(DEVICE_SECRET_KEY)).toBeNull();
  expect(await getPosition(phone, 'key')).toBe(100);
});
