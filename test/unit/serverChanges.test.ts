import { TEST_LOGIN } from '../../dev/testLogin';
import { deleteServer, updateServer } from '../../src/db/queries/servers';
import { directoryRules } from '../../src/db/schema/directoryRules';
import { parseBackup } from '../../src/lib/sync/backupFile';
import { applyBackup, collectBackup } from '../../src/services/sync/backupContent';
import { createDownloadTest } from '../support/createDownloadTest';
import { createTestServices } from '../support/createTestServices';
import { readIndex } from '../support/libraryIndex';
import { MEBIBYTE } from '../support/units';
import { waitUntil } from '../support/waitUntil';

const LOGIN_REQUEST = { host: 'nas.local', port: 445, credentials: TEST_LOGIN };

async function addServer({ services }, shareNames) {
  const login = await services.servers.logIn(LOGIN_REQUEST);
  const shares = shareNames.map((name) => ({ name, selected: true, encrypted: false }));
  return services.servers.addServer(login, { displayName: 'NAS', serviceName: null }, shares);
}

async function listSelectedShares({ services }) {
  const shares = (await services.servers.listServers()).flatMap((server) => server.shares);
  return shares.filter(({ selected }) => selected).map(({ name }) => name);
}

/** Holds the listings of `path` until the returned function is called. */
function holdListing({ smb }, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  smb.onRequest = (request) => (request.path === path ? released : undefined);
  return release;
}

describe('adding a saved server again', () => {
  it('keeps its other shares in the library', async () => {
    const test = await createTestServices();
    test.server.addShare('Photos');

    await addServer(test, ['Photos']);

    expect(await listSelectedShares(test)).toEqual(['Media', 'Photos']);
  });

  it('does not save a share twice when its name differs in case', async () => {
    const test = await createTestServices();

    const { shares } = await addServer(test, ['MEDIA']);

    expect(shares).toMatchObject([{ id: test.shareId, selected: true }]);
  });
});

describe('editing a server', () => {
  it('lets its running crawl finish', async () => {
    const test = await createTestServices({ files: ['Movies/Film.mkv'] });
    const newNames = ['Attic', 'Cellar'];
    test.smb.onRequest = async ({ path }) => {
      const name = path === 'Movies' && newNames.pop();
      if (name) await test.services.servers.updateLogin(test.serverId, LOGIN_REQUEST, name);
    };

    await test.services.crawl.crawlShare(test.shareId);

    expect(await readIndex(test.services).listVideos()).toHaveLength(1);
  });
});

describe('checking a discovered server that was offline', () => {
  async function createOfflineServer() {
    const test = await createTestServices({ files: ['Film.mkv'] });
    await updateServer(test.services.database, test.serverId, { serviceName: 'Home NAS' });
    test.server.isOnline = false;
    await test.services.servers.checkServer(test.serverId);
    return test;
  }

  it('does not cancel a request that is in flight', async () => {
    const test = await createOfflineServer();
    test.server.isOnline = true;
    const release = holdListing(test, 'Film.mkv');
    const request = test.services.servers.runAtPath(test.getRemoteFile('Film.mkv'), (location) =>
      test.smb.getFileInfo(location),
    );

    await test.services.servers.checkServer(test.serverId);
    release();

    await expect(request).resolves.toMatchObject({ size: test.getRemoteFile('Film.mkv').size });
  });

  it('finds its new address without a relaunch', async () => {
    const test = await createOfflineServer();
    test.server.isOnline = true;
    test.server.host = 'moved.local';
    test.smb.discovery.announce(test.server);

    expect(await test.services.servers.checkServer(test.serverId)).toBe(true);
  });
});

describe('removing a server', () => {
  it('ends its running download, which continues once the server is added again', async () => {
    const test = await createDownloadTest(['A.mkv']);
    const { crawl, downloads, servers } = test.services;
    const getDownload = () => downloads.getSnapshot().downloads[0];
    const release = test.downloader.holdAt(2 * MEBIBYTE);
    await test.services.start();
    await downloads.enqueueVideos([await crawl.describeVideo(test.getRemoteFile('A.mkv'))]);
    await waitUntil(() => downloads.getSnapshot().progress?.bytesDone);

    await servers.removeServer(test.serverId);
    await waitUntil(() => getDownload().serverName === null);
    release();
    await waitUntil(() => getDownload().status === 'failed');
    await addServer(test, ['Media']);

    await waitUntil(() => getDownload().status === 'done');
    expect(test.downloader.transfers.at(-1).offset).toBe(2 * MEBIBYTE);
  });

  it('reunites a download with its file when that returns without its correction', async () => {
    const test = await createTestServices({ files: ['Rips/Show S01E02 (2019).mkv'] });
    const { crawl, downloads, servers } = test.services;
    const index = readIndex(test.services);
    await crawl.setDirectoryRule({ shareId: test.shareId, path: 'Rips' }, 'movies');
    await crawl.crawlShare(test.shareId);
    await downloads.enqueueVideos(await index.listVideos());

    await servers.removeServer(test.serverId);
    await crawl.crawlShare((await addServer(test, ['Media'])).shares[0].id);

    expect(await index.listVideos()).toMatchObject([{ type: 'episode' }]);
  });

  it('deletes its corrections', async () => {
    const { services, serverId, shareId } = await createTestServices();
    await services.crawl.setDirectoryRule({ shareId, path: 'Private' }, 'excluded');

    await services.servers.removeServer(serverId);

    expect(await services.database.select().from(directoryRules)).toEqual([]);
  });

  it('leaves no empty show when the app is killed right afterwards', async () => {
    const test = await createTestServices({ files: ['Show/S01E01.mkv'] });
    await test.services.crawl.crawlShare(test.shareId);
    await deleteServer(test.services.database, test.serverId);

    const services = await test.relaunch();
    await services.crawl.start();
    await services.crawl.stop();

    expect(await readIndex(services).listShows()).toEqual([]);
  });
});

describe('restoring into an app that has the server', () => {
  it('adds the missing shares with their corrections', async () => {
    const source = await createTestServices();
    source.server.addShare('Photos');
    const { shares } = await addServer(source, ['Media', 'Photos']);
    await source.services.crawl.setDirectoryRule({ shareId: shares[1].id, path: 'A' }, 'excluded');
    const target = await createTestServices();

    await applyBackup(target.services, parseBackup(await collectBackup(source.services)));

    expect(await listSelectedShares(target)).toEqual(['Media', 'Photos']);
    expect(await target.services.crawl.listDirectoryRules()).toMatchObject([{ path: 'A' }]);
  });

  it('recognises it by its mDNS name after its address has changed', async () => {
    const { services, serverId } = await createTestServices();
    await updateServer(services.database, serverId, { serviceName: 'Home NAS' });
    const backup = parseBackup(await collectBackup(services));
    await updateServer(services.database, serverId, { host: 'moved.local' });

    await applyBackup(services, backup);

    expect(await services.servers.listServers()).toMatchObject([{ host: 'moved.local' }]);
  });
});
