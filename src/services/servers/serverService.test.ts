import { TEST_LOGIN } from '../../../dev/testLogin';
import {
  createTestEnvironment,
  createTestServices,
} from '../../../test/support/createTestServices';
import { launchServices } from '../../../test/support/launchServices';
import { waitUntil } from '../../../test/support/waitUntil';

function listRoot({ services, smb, shareId }) {
  return services.servers.runAtPath({ shareId, path: '' }, (location) => smb.list(location));
}

async function getSavedServer({ services }) {
  return (await services.servers.listServers())[0];
}

async function rejectPassword(test) {
  test.server.passwords.set(TEST_LOGIN.username, 'changed');
  await test.relaunch();
  await expect(listRoot(test)).rejects.toMatchObject({ code: 'authFailed' });
}

describe('status', () => {
  it('becomes offline when a request cannot reach the server', async () => {
    const test = await createTestServices();
    test.server.isOnline = false;

    await expect(listRoot(test)).rejects.toMatchObject({ code: 'unreachable' });

    expect((await getSavedServer(test)).status).toBe('offline');
  });

  it('returns to online on foreground', async () => {
    const test = await createTestServices();
    test.server.isOnline = false;
    await test.services.servers.start();
    await waitUntil(async () => (await getSavedServer(test)).status === 'offline');
    const onRecovered = jest.fn();
    test.services.events.on('serverRecovered', onRecovered);

    test.server.isOnline = true;
    test.adapters.lifecycle.setForeground(false);
    test.adapters.lifecycle.setForeground(true);

    await waitUntil(() => onRecovered.mock.calls.length > 0);
    expect((await getSavedServer(test)).status).toBe('online');
  });

  it('stays online when only the share is refused', async () => {
    const test = await createTestServices();
    test.share.setReadable('', false);

    expect(await test.services.servers.checkServer(test.serverId)).toBe(true);
  });
});

describe('a rejected password', () => {
  it('is not sent again, even after a relaunch', async () => {
    const test = await createTestServices();
    await rejectPassword(test);
    await test.relaunch();
    test.smb.requests.length = 0;

    await expect(listRoot(test)).rejects.toMatchObject({ code: 'authFailed' });

    expect(test.smb.requests).toEqual([]);
  });

  it('is replaced by updateLogin', async () => {
    const test = await createTestServices({ files: ['a.mkv'] });
    await rejectPassword(test);

    await test.services.servers.updateLogin(test.serverId, {
      host: 'nas.local',
      port: 445,
      credentials: { ...TEST_LOGIN, password: 'changed' },
    });

    expect((await listRoot(test)).entries).toHaveLength(1);
  });
});

describe('updateLogin', () => {
  it('keeps the stored password and the shares when only the host changes', async () => {
    const test = await createTestServices();
    test.server.host = 'new.local';

    await test.services.servers.updateLogin(test.serverId, {
      host: 'new.local',
      port: 445,
      credentials: { ...TEST_LOGIN, password: '' },
    });

    expect(await getSavedServer(test)).toMatchObject({
      host: 'new.local',
      shares: [{ id: test.shareId }],
    });
    expect([...test.adapters.credentialStore.items.values()]).toEqual([TEST_LOGIN.password]);
  });

  it('saves nothing when the new login fails', async () => {
    const test = await createTestServices();

    await expect(
      test.services.servers.updateLogin(test.serverId, {
        host: 'nas.local',
        port: 445,
        credentials: { ...TEST_LOGIN, password: 'wrong' },
      }),
    ).rejects.toMatchObject({ code: 'authFailed' });

    expect([...test.adapters.credentialStore.items.values()]).toEqual([TEST_LOGIN.password]);
  });
});

describe('addServer', () => {
  it('updates the saved server when the same account is added again', async () => {
    const { services } = await createTestServices();
    const login = await services.servers.logIn({
      host: 'nas.local',
      port: 445,
      credentials: TEST_LOGIN,
    });

    await services.servers.addServer(login, { displayName: 'NAS', serviceName: null }, [
      { name: 'Media', selected: true, encrypted: false },
    ]);

    expect(await services.servers.listServers()).toMatchObject([{ shares: [{ name: 'Media' }] }]);
  });

  it('follows the mDNS name to a new address', async () => {
    const environment = createTestEnvironment();
    const launched = await launchServices(environment.adapters);
    const login = await launched.services.servers.logIn({
      host: 'nas.local',
      port: 445,
      credentials: TEST_LOGIN,
    });
    const { id } = await launched.services.servers.addServer(
      login,
      { displayName: 'NAS', serviceName: 'Home NAS' },
      [{ name: 'Media', selected: true, encrypted: false }],
    );
    environment.server.host = 'moved.local';
    environment.smb.discovery.announce(environment.server);
    await launched.relaunch();

    expect(await launched.services.servers.checkServer(id)).toBe(true);
    expect((await getSavedServer(launched)).host).toBe('moved.local');
  });
});

describe('removeServer', () => {
  it('removes the password from the keystore', async () => {
    const test = await createTestServices();

    await test.services.servers.removeServer(test.serverId);

    expect(test.adapters.credentialStore.items.size).toBe(0);
  });
});
