import fs from 'node:fs';
import { networkInterfaces, userInfo } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startDelayProxy } from '../../bench/delayProxy/startDelayProxy';
import { findFreePort } from '../../dev/node/findFreePort';
import { TEST_LOGIN } from '../../dev/testLogin';
import type { SmbCredentials } from '../../src/platform/smb';
import { listAllEntries } from '../../src/services/servers/listAllEntries';
import { createTemporaryDirectory } from '../support/cleanup';
import { connectCore, startCore } from '../support/coreSession';
import { startSamba } from '../support/samba';
import type { SambaDialect } from '../support/sambaConfig';

const GUEST: SmbCredentials = { isGuest: true };
const GUEST_SHARES = { Media: { allowsGuest: true } };
/** The core reports no event when an idle connection is reset, so there is nothing to wait for. */
const RESET_DETECTION_MS = 500;
/** The time that the disks of a NAS can take to spin up. */
const DISK_SPIN_UP_MS = 8000;
const DIALECTS: SambaDialect[] = ['SMB2_10', 'SMB3_02', 'SMB3_11'];

async function startSambaForUser(username: string, password: string) {
  const usernameMapPath = path.join(createTemporaryDirectory(), 'users.map');
  fs.writeFileSync(usernameMapPath, `${userInfo().username} = ${username}\n`);
  const samba = await startSamba({ parameters: { 'username map': usernameMapPath } });
  samba.setPassword(password);
  return samba;
}

describe('login', () => {
  it('accepts a domain', async () => {
    const credentials = { ...TEST_LOGIN, domain: 'HOME' };
    const { smb, sessionId } = await connectCore(await startSamba(), { credentials });

    expect(await smb.listShares(sessionId)).toEqual(['Media']);
  });

  it('accepts a user name and password with letters outside ASCII', async () => {
    const credentials = { ...TEST_LOGIN, username: 'josé', password: 'pässwörd 🔑' };
    const samba = await startSambaForUser(credentials.username, credentials.password);
    const { smb, sessionId } = await connectCore(samba, { credentials });

    expect(await smb.listShares(sessionId)).toEqual(['Media']);
  });

  it.each(DIALECTS)('lets a guest list a share on %s', async (dialect) => {
    const samba = await startSamba({ dialect, shares: GUEST_SHARES });
    samba.writeFile('Film.mkv');
    const { smb, getLocation } = await connectCore(samba, { credentials: GUEST });

    expect((await smb.list(getLocation(''))).entries).toHaveLength(1);
  });

  it('treats the user name guest without a password as a guest login', async () => {
    const credentials = { ...TEST_LOGIN, username: 'guest', password: '' };
    const { smb, getLocation } = await connectCore(await startSamba({ shares: GUEST_SHARES }), {
      credentials,
    });

    expect((await smb.list(getLocation(''))).entries).toEqual([]);
  });

  it('logs a guest in to the Guest account when anonymous access is denied', async () => {
    const samba = await startSambaForUser('Guest', '');
    const { smb, getLocation } = await connectCore(samba, { credentials: GUEST });

    expect((await smb.list(getLocation(''))).entries).toEqual([]);
  });

  it('reports a guest on a server with mandatory signing as unsupported', async () => {
    const samba = await startSamba({ requiresSigning: true, shares: GUEST_SHARES });

    await expect(connectCore(samba, { credentials: GUEST })).rejects.toMatchObject({
      code: 'unsupported',
    });
  });

  it.each(DIALECTS)('rejects a wrong password that %s maps to guest', async (dialect) => {
    const samba = await startSamba({ dialect, mapToGuest: 'Bad Password', shares: GUEST_SHARES });
    const credentials = { ...TEST_LOGIN, password: 'wrong' };

    await expect(connectCore(samba, { credentials })).rejects.toMatchObject({ code: 'authFailed' });
  });

  it('rejects an unknown user that a signing server maps to guest', async () => {
    const samba = await startSamba({ requiresSigning: true, shares: GUEST_SHARES });
    const credentials = { ...TEST_LOGIN, username: 'unknown' };

    await expect(connectCore(samba, { credentials })).rejects.toMatchObject({ code: 'authFailed' });
  });

  it('tries a changed password once, however many requests follow', async () => {
    const samba = await startSamba();
    const proxy = await startDelayProxy(samba.port);
    const { smb, getLocation } = await connectCore(samba, { port: proxy.port });
    await smb.list(getLocation(''));
    samba.setPassword('changed');
    await proxy.dropConnections();
    await sleep(RESET_DETECTION_MS);
    const { connectionCount } = await proxy.getTrafficCounts();

    for (const priority of ['background', 'interactive'] as const) {
      const listings = Array.from({ length: 20 }, () => smb.list(getLocation(''), { priority }));
      await Promise.all(
        listings.map((listing) => expect(listing).rejects.toMatchObject({ code: 'authFailed' })),
      );
    }

    expect((await proxy.getTrafficCounts()).connectionCount).toBe(connectionCount + 1);
  });
});

describe('shares', () => {
  it('hides IPC$, printers and administrative shares', async () => {
    const samba = await startSamba({
      shares: { Media: {}, 'Vidéos 2': {}, C$: {}, Printer: { parameters: { printable: 'yes' } } },
    });
    const { smb, sessionId } = await connectCore(samba);

    expect((await smb.listShares(sessionId)).sort()).toEqual(['Media', 'Vidéos 2']);
  });

  it('opens a share by name when enumeration is denied', async () => {
    const samba = await startSamba({
      parameters: { 'valid users': 'nobody' },
      shares: { Media: { parameters: { 'valid users': '' } } },
    });
    const { smb, sessionId } = await connectCore(samba);

    await expect(smb.listShares(sessionId)).rejects.toMatchObject({ code: 'refused' });
    expect(await smb.getShareInfo(sessionId, 'Media')).toEqual({ encrypted: false });
  });
});

describe('addresses', () => {
  const hasIpv6Loopback = Object.values(networkInterfaces())
    .flat()
    .some((entry) => entry?.address === '::1');

  it('connects to an IPv6 literal', async () => {
    const samba = await startSamba({ parameters: { interfaces: '127.0.0.1 ::1' } });
    // A container can lack ::1; the mapped address is then the only IPv6 literal that connects.
    const host = hasIpv6Loopback ? '::1' : '::ffff:127.0.0.1';
    const { smb } = startCore();

    expect(await smb.listShares(await smb.connect(host, samba.port, TEST_LOGIN))).toEqual([
      'Media',
    ]);
  });

  it('connects to a name when the server listens on only one of its addresses', async () => {
    const samba = await startSamba();
    const { smb } = startCore();

    expect(await smb.listShares(await smb.connect('localhost', samba.port, TEST_LOGIN))).toEqual([
      'Media',
    ]);
  });

  it('tells an open port from a closed one', async () => {
    const samba = await startSamba();
    const { smb } = startCore();

    expect(await smb.probePort(samba.host, samba.port, 5000)).toBe(true);
    expect(await smb.probePort(samba.host, await findFreePort(), 5000)).toBe(false);
  });
});

describe('interruptions', () => {
  async function connectThroughProxy() {
    const samba = await startSamba();
    const proxy = await startDelayProxy(samba.port);
    const session = await connectCore(samba, { port: proxy.port });
    const root = session.getLocation('');
    await session.smb.list(root);
    return { samba, proxy, root, ...session };
  }

  it('reconnects without an error after an idle connection was dropped silently', async () => {
    const { proxy, smb, root } = await connectThroughProxy();
    await proxy.blackHoleConnections();

    expect((await smb.list(root)).entries).toEqual([]);
  });

  it('succeeds when the server stays silent for 8 s', async () => {
    const { proxy, smb, root } = await connectThroughProxy();
    await proxy.stall();

    const [page] = await Promise.all([smb.list(root), sleep(DISK_SPIN_UP_MS).then(proxy.resume)]);

    expect(page.entries).toEqual([]);
  });

  it('times out on a silent server, and works again once it answers', async () => {
    const { proxy, smb, root } = await connectThroughProxy();
    await proxy.stall();

    await expect(smb.list(root)).rejects.toMatchObject({ code: 'unreachable' });
    await proxy.resume();
    expect((await smb.list(root)).entries).toEqual([]);
  });

  it('cancels a request that waits for a silent server', async () => {
    const { proxy, smb, root } = await connectThroughProxy();
    await proxy.stall();

    await expect(smb.list(root, { signal: AbortSignal.timeout(50) })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('rejects the pending requests of a session that is disconnected', async () => {
    const { proxy, smb, root, sessionId } = await connectThroughProxy();
    await proxy.stall();
    const rejection = expect(smb.list(root)).rejects.toMatchObject({ code: 'cancelled' });

    await smb.disconnect(sessionId);

    await rejection;
  });

  it('lists each entry once when the server restarts between two pages', async () => {
    const { samba, smb, root } = await connectThroughProxy();
    for (let index = 0; index < 2500; index++) samba.writeFile(`Photo ${index}.jpg`, '');
    const firstPage = await smb.list(root);
    await samba.restart();

    const entries = [
      ...firstPage.entries,
      ...(await listAllEntries(smb, root, { cursor: firstPage.nextCursor })),
    ];

    expect(entries.map(({ name }) => name).sort()).toEqual(fs.readdirSync(samba.getPath()).sort());
  });
});
