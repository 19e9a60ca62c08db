import { createTestServices } from '../../../test/support/createTestServices';
import { startSyncServer, type SyncServer } from '../../../test/support/syncServer';
import type { Scene, SceneContext } from '../scene';
import { pressButtons } from '../steps';

const LONG_DEVICE_NAME = 'The old tablet on the shelf in the living room 居間のタブレット';

function startPreviewSyncServer(): Promise<SyncServer> {
  return startSyncServer({
    HOMEREEL_CORS_ORIGIN_REGEX: String.raw`http://(localhost|127\.0\.0\.1):\d+`,
  });
}

/** Pairs another app instance, which then makes a backup. */
async function pairOtherDevice(server: SyncServer, deviceName: string): Promise<void> {
  const { sync } = (await createTestServices()).services;
  await server.pairApp(sync, deviceName);
  await sync.createBackup();
}

export const scenes: Scene[] = [
  {
    name: 'pairing',
    hasProgress: true,
    async run({ page, navigate, capture }: SceneContext): Promise<void> {
      const server = await startPreviewSyncServer();
      await navigate('Sync');
      await capture('unpaired');
      await pressButtons(page, 'Pair');
      await page.getByText('Enter an address').waitFor();
      await capture('invalid');
      await page.getByLabel('Sync server address').fill(server.url);
      await page.getByLabel('Pairing code').fill((await server.issueCode()).toLowerCase());
      await pressButtons(page, 'Pair');
      await page.getByText('Up to date').waitFor();
      await page.getByText('No backups yet').waitFor();
      await capture('paired');

      await pressButtons(page, 'Pair another device');
      await page.getByText(/expires in/).waitFor();
      await capture('code');
      await pairOtherDevice(server, LONG_DEVICE_NAME);
      await page.getByText(/is paired$/).waitFor();
      await capture('code-used');
      await pressButtons(page, 'Done');
      await page.getByText(`Backup of ${LONG_DEVICE_NAME}`).waitFor();
      await capture('full');

      await pressButtons(page, LONG_DEVICE_NAME);
      await capture('device-menu');
      await pressButtons(page, 'Rename');
      await page.getByLabel('Name', { exact: true }).fill('Tablet');
      await capture('rename');
      await pressButtons(page, 'Save');
      await page.getByText('Backup of Tablet').waitFor();
      await page.getByRole('button', { name: 'Unpair this device' }).scrollIntoViewIfNeeded();
      await capture('bottom');
      await pressButtons(page, 'Unpair this device');
      await capture('unpair');
    },
  },
  {
    name: 'failures',
    expectedErrors: /Failed to load resource|WebSocket connection/,
    async run({ page, app, navigate, capture }: SceneContext): Promise<void> {
      const server = await startPreviewSyncServer();
      await navigate('Sync', { url: server.url });
      await page.getByLabel('Sync server address').fill(server.url);
      await page.getByLabel('Pairing code').fill('WRNG-CODE');
      await pressButtons(page, 'Pair');
      await page.getByText('Wrong or expired code').scrollIntoViewIfNeeded();
      await capture('wrong-code');
      await pressButtons(page, 'Dismiss');
      await page.getByLabel('Pairing code').fill(await server.issueCode());
      await pressButtons(page, 'Pair');
      await page.getByText('Up to date').waitFor();

      await pressButtons(page, 'Back');
      await server.stop();
      await app.evaluate(({ services }) => services.playback.setWatched(['movie:film:2019'], true));
      await navigate('Sync');
      await page.getByText('Devices could not be loaded').waitFor();
      await capture('offline');

      await server.start();
      await app.evaluate(async ({ services: { sync } }) => {
        const [device] = await sync.listDevices();
        await sync.revokeDevice(device?.id ?? '');
        await sync.synchronize().catch(() => undefined);
      });
      await page.getByText('This device is no longer paired').waitFor();
      await capture('revoked');
    },
  },
  {
    name: 'restore',
    start: 'freshInstall',
    async run({ page, navigate, capture }: SceneContext): Promise<void> {
      const server = await startPreviewSyncServer();
      await pairOtherDevice(server, 'Old phone');
      await navigate('Sync', { url: server.url, code: await server.issueCode() });
      await page.getByText('Pair with this server?').waitFor();
      await capture('link');
      await pressButtons(page, 'Pair this device');
      await pressButtons(page, 'Backup of Old phone');
      await capture('menu');
      await pressButtons(page, 'Restore on this device');
      await page.getByText('Restore this backup?').waitFor();
      await capture('confirmation');
      await pressButtons(page, 'Restore');
      await page.getByLabel('Password', { exact: true }).waitFor();
      await capture('password');
    },
  },
];
