import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createTestEnvironment } from '../support/createTestServices';
import { launchServices } from '../support/launchServices';
import { readStoredText } from '../support/readStoredText';
import { createPairedApp, getPosition, savePosition } from '../support/syncedApps';
import { startSyncServer, type SyncServer } from '../support/syncServer';

const FILM_PATH = 'Movies/Film (2019).mkv';
const files = [FILM_PATH, 'Été "2020"/Beach (2020).mp4'];

async function createEmptyApp(server: SyncServer) {
  const environment = createTestEnvironment({ files });
  const { services } = await launchServices(environment.adapters);
  await server.pairApp(services.sync, 'New phone');
  return { ...environment, services };
}

async function backUpPhone() {
  const server = await startSyncServer();
  const phone = await createPairedApp(server, 'Old phone', { files });
  const { crawl, preferences, sync } = phone.services;
  const { contentKey } = await crawl.describeVideo(phone.getRemoteFile(FILM_PATH));
  await crawl.setDirectoryRule({ shareId: phone.shareId, path: 'Été "2020"' }, 'homeVideos');
  await preferences.updatePreferences({ appearance: 'light' });
  await savePosition(phone, contentKey, 2400);
  const backup = await sync.createBackup();
  const backupPath = path.join(server.dataDirectory, 'backups', `${backup.id}.json`);
  return { server, phone, backup, backupPath, contentKey };
}

it('restores into an empty app, which then needs only the SMB password', async () => {
  const { server, backup } = await backUpPhone();
  const { services, smb } = await createEmptyApp(server);
  const { serverIdsWithoutPassword } = await services.sync.restoreBackup(backup.id);

  const [restored] = await services.servers.listServers();
  expect(serverIdsWithoutPassword).toEqual([restored.id]);
  expect(restored).toMatchObject({
    displayName: 'Home NAS',
    username: TEST_LOGIN.username,
    status: 'authFailed',
    shares: [{ name: 'Media', selected: true }],
  });
  expect(services.preferences.getPreferences().appearance).toBe('light');
  expect(smb.requests).toEqual([]);

  const { id, host, port, shares } = restored;
  await services.servers.updateLogin(id, { host, port, credentials: TEST_LOGIN });
  await services.crawl.crawlShare(shares[0].id);
  expect(await services.library.listContinueWatching()).toMatchObject([
    { video: { title: 'Film' } },
  ]);
  const beach = { shareId: shares[0].id, path: files[1], size: 1, modifiedAt: 0 };
  expect(await services.crawl.describeVideo(beach)).toMatchObject({ type: 'homeVideo' });
});

it('restores progress that only the backup holds', async () => {
  const { server, backup, backupPath } = await backUpPhone();
  const content = JSON.parse(readFileSync(backupPath, 'utf8'));
  content.progress.push({ ...content.progress[0], contentKey: 'only in backup' });
  writeFileSync(backupPath, JSON.stringify(content));
  const app = await createEmptyApp(server);
  await app.services.sync.restoreBackup(backup.id);
  expect(await getPosition(app, 'only in backup')).toBe(2400);
});

it('keeps later progress and adds no second server when restored on the same device', async () => {
  const { phone, backup, contentKey } = await backUpPhone();
  await savePosition(phone, contentKey, 3000);
  const result = await phone.services.sync.restoreBackup(backup.id);
  expect(result.serverIdsWithoutPassword).toEqual([]);
  expect(await phone.services.servers.listServers()).toHaveLength(1);
  expect(await getPosition(phone, contentKey)).toBe(3000);
});

it('changes nothing when the backup is damaged', async () => {
  const { server, backup, backupPath } = await backUpPhone();
  const content = JSON.parse(readFileSync(backupPath, 'utf8'));
  writeFileSync(backupPath, JSON.stringify({ ...content, progress: [null] }));
  const { services } = await createEmptyApp(server);
  await expect(services.sync.restoreBackup(backup.id)).rejects.toMatchObject({
    code: 'invalidBackup',
  });
  expect(await services.servers.listServers()).toEqual([]);
  expect(services.preferences.getPreferences().appearance).toBe('dark');
});

it('lets no SMB password reach the backup or the server', async () => {
  const { server, phone } = await backUpPhone();
  const storedText = readStoredText(server.dataDirectory);
  for (const text of [phone.proxy.getSentText(), storedText]) {
    expect(text).toContain('nas.local');
    expect(text).not.toContain(TEST_LOGIN.password);
  }
});
