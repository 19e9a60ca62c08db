import { screen, waitFor } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createTestEnvironment, createTestServices } from '../support/createTestServices';
import { startRecordingProxy } from '../support/recordingProxy';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { createPairedApp, savePosition } from '../support/syncedApps';
import { startSyncServer } from '../support/syncServer';

const FILM_PATH = 'Movies/Harbour Lights (2019).mkv';

// jest-expo replaces these with versions that need native modules. Node's reach the real server.
beforeAll(() => {
  Object.assign(globalThis, runInThisContext('({ fetch, Request, Headers, AbortController })'));
});

async function openSyncScreen(params?: { url?: string; code?: string }) {
  const app = await renderApp(await createTestServices());
  app.navigate('Sync', params);
  return app;
}

async function openPairedScreen() {
  const server = await startSyncServer();
  const phone = await createPairedApp(server, 'My phone');
  const tablet = await createPairedApp(server, 'Tablet');
  const app = await renderApp(phone);
  app.navigate('Sync');
  await screen.findByText('Tablet');
  return { app, phone, tablet };
}

it('shows a wrong code inline, then pairs with an address and code as people type them', async () => {
  const server = await startSyncServer();
  await openSyncScreen();
  await fillField('Sync server address', ` 127.0.0.1:${server.port}/ `);
  await fillField('Pairing code', 'UUUU-UUUU');
  await pressButton('Pair');
  expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();

  await fillField('Pairing code', (await server.issueCode()).toLowerCase().replace('-', ' '));
  await pressButton('Pair');
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('says how to get a code when the server cannot send e-mail', async () => {
  const server = await startSyncServer();
  await openSyncScreen();
  await fillField('Sync server address', server.url);
  await pressButton('E-mail me a code');
  expect(await screen.findByText('This server cannot send e-mail')).toBeOnTheScreen();
});

it('sends nothing for a pairing link that the user declines', async () => {
  const server = await startSyncServer();
  const proxy = await startRecordingProxy(server.port);
  const app = await openSyncScreen({ url: proxy.url, code: await server.issueCode() });
  await pressButton('Cancel');
  await waitFor(() => expect(screen.queryByText('Pair with this server?')).toBeNull());
  expect(await app.services.sync.getStatus()).toBeNull();
  expect(proxy.getSentText()).toBe('');
});

it('offers no pairing for a link without a code', async () => {
  await openSyncScreen({ url: 'http://127.0.0.1:8484' });
  expect(await screen.findByText('This pairing link is incomplete')).toBeOnTheScreen();
  expect(screen.queryByText('Pair with this server?')).toBeNull();
});

it('takes a new phone from a pairing link to Continue Watching with only the SMB password', async () => {
  const server = await startSyncServer();
  const oldPhone = await createPairedApp(server, 'Old phone', { files: [FILM_PATH] });
  const video = await oldPhone.services.crawl.describeVideo(oldPhone.getRemoteFile(FILM_PATH));
  await savePosition(oldPhone, video.contentKey, 2400);
  await oldPhone.services.sync.createBackup();

  const app = await renderApp(createTestEnvironment({ files: [FILM_PATH] }));
  app.navigate('Sync', { url: server.url, code: await server.issueCode() });
  await pressButton('Pair this device');
  await pressButton('Backup of Old phone');
  await pressButton('Restore on this device');
  await pressButton('Restore');
  await fillField('Password', TEST_LOGIN.password);
  await pressButton('Save');
  expect(await screen.findByText('Continue Watching')).toBeOnTheScreen();
});

it('renames a device', async () => {
  const { tablet } = await openPairedScreen();
  await pressButton('Tablet');
  await pressButton('Rename');
  await fillField('Name', ' Kitchen  tablet ');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Kitchen tablet' })).toBeOnTheScreen();
  expect((await tablet.services.sync.listDevices())[1].name).toBe('Kitchen tablet');
});

it('removes a device after a confirmation', async () => {
  const { tablet } = await openPairedScreen();
  await pressButton('Tablet');
  await pressButton('Remove');
  await pressButton('Remove device');
  await screen.findByText('Device removed');
  await expect(tablet.services.sync.listDevices()).rejects.toMatchObject({ code: 'revoked' });
});

it('creates and deletes a backup', async () => {
  await openPairedScreen();
  await pressButton('Back up now');
  await pressButton('Backup of My phone');
  await pressButton('Delete');
  await pressButton('Delete backup');
  expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
});

it('counts the changes that wait for an unreachable server', async () => {
  const { app, phone } = await openPairedScreen();
  phone.proxy.setOnline(false);
  await savePosition(app, 'key', 100);
  expect(await screen.findByText(/1 change will be sent later/)).toBeOnTheScreen();
});

it('returns to the pairing form after unpairing', async () => {
  await openPairedScreen();
  await pressButton('Unpair this device');
  await pressButton('Unpair');
  expect(await screen.findByLabelText('Pairing code')).toBeOnTheScreen();
});
