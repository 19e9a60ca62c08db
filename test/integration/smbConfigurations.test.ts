import fs from 'node:fs';
import { startDelayProxy } from '../../bench/delayProxy/startDelayProxy';
import { listAllEntries } from '../../src/services/servers/listAllEntries';
import { connectCore, fetchRange, isSameBytes, writeRandomFile } from '../support/coreSession';
import { startSamba } from '../support/samba';
import type { SambaDialect, SambaOptions } from '../support/sambaConfig';
import { MEBIBYTE } from '../support/units';

const SMB2_DIALECTS: SambaDialect[] = ['SMB2_02', 'SMB2_10'];
const SMB3_DIALECTS: SambaDialect[] = ['SMB3_00', 'SMB3_02', 'SMB3_11'];
const ENCRYPTED_SHARES = { Media: { requiresEncryption: true } };

const ENCRYPTION_OPTIONS = {
  no: {},
  'per-share': { shares: ENCRYPTED_SHARES },
  'server-wide': { requiresEncryption: true },
} satisfies Record<string, SambaOptions>;

function listConfigurations(dialects: SambaDialect[], encryption: keyof typeof ENCRYPTION_OPTIONS) {
  return dialects.flatMap((dialect) =>
    [false, true].map((requiresSigning) => ({ dialect, requiresSigning, encryption })),
  );
}

it.each([
  ...listConfigurations([...SMB2_DIALECTS, ...SMB3_DIALECTS], 'no'),
  ...listConfigurations(SMB3_DIALECTS, 'per-share'),
  ...listConfigurations(SMB3_DIALECTS, 'server-wide'),
])(
  'lists, streams and downloads on $dialect with $encryption encryption and requiresSigning $requiresSigning',
  async ({ encryption, ...options }) => {
    const samba = await startSamba({ ...options, ...ENCRYPTION_OPTIONS[encryption] });
    const content = writeRandomFile(samba, 'Film.mkv', 3 * MEBIBYTE + 17);
    for (let index = 0; index < 700; index++) samba.writeFile(`Photo ${index}.jpg`);
    // The limited link splits large replies over several socket reads.
    const { port } = await startDelayProxy(samba.port, {
      roundTripMs: 1,
      bytesPerSecond: 50_000_000,
    });
    const { smb, downloader, sessionId, getLocation, createTransferRequest } = await connectCore(
      samba,
      { port },
    );

    expect(await smb.listShares(sessionId)).toEqual(['Media']);
    expect(await smb.getShareInfo(sessionId, 'Media')).toEqual({ encrypted: encryption !== 'no' });
    expect(await listAllEntries(smb, getLocation(''))).toHaveLength(701);

    const stream = await smb.openStream(getLocation('Film.mkv'), { purpose: 'playback' });
    expect(isSameBytes(await fetchRange(stream.url, '0-'), content)).toBe(true);

    const request = await createTransferRequest('Film.mkv');
    await downloader.transferFile(request);
    expect(isSameBytes(fs.readFileSync(request.finalPath), content)).toBe(true);
  },
);

it('acceptance check 12: lists a share that requires encryption on a 3.02 server', async () => {
  const samba = await startSamba({ dialect: 'SMB3_02', shares: ENCRYPTED_SHARES });
  samba.writeFile('Film (2019).mp4');
  const { smb, getLocation } = await connectCore(samba);

  expect((await smb.list(getLocation(''))).entries).toMatchObject([{ name: 'Film (2019).mp4' }]);
});

it('opens a share that is known to be encrypted with one connection', async () => {
  const samba = await startSamba({ dialect: 'SMB3_02', shares: ENCRYPTED_SHARES });
  const proxy = await startDelayProxy(samba.port);
  const { smb, getLocation } = await connectCore(samba, {
    port: proxy.port,
    encryptedShares: ['Media'],
  });
  const { connectionCount } = await proxy.getTrafficCounts();

  await smb.list(getLocation(''));

  expect((await proxy.getTrafficCounts()).connectionCount).toBe(connectionCount + 1);
});

it.each<SambaOptions>([
  { dialect: 'SMB2_10' },
  { dialect: 'SMB3_02', parameters: { 'server smb encrypt': 'off' } },
  { dialect: 'SMB3_11', parameters: { 'server smb encrypt': 'off' } },
])(
  'opens a formerly encrypted share on a $dialect server that no longer encrypts',
  async (options) => {
    const { smb, sessionId } = await connectCore(await startSamba(options), {
      encryptedShares: ['Media'],
    });

    expect(await smb.getShareInfo(sessionId, 'Media')).toEqual({ encrypted: false });
  },
);

it('reports a server that encrypts only with AES-GCM as unsupported', async () => {
  const samba = await startSamba({
    dialect: 'SMB3_11',
    requiresEncryption: true,
    parameters: { 'server smb3 encryption algorithms': 'AES-256-GCM' },
  });

  await expect(connectCore(samba)).rejects.toMatchObject({ code: 'unsupported' });
});

it.each<SambaDialect>(['SMB2_02', 'SMB3_11'])(
  'downloads from a %s server with 32 credits and 64 KiB reads',
  async (dialect) => {
    const samba = await startSamba({
      dialect,
      parameters: { 'smb2 max credits': '32', 'smb2 max read': '65536' },
    });
    const content = writeRandomFile(samba, 'Film.mkv', 24 * MEBIBYTE);
    const { downloader, createTransferRequest } = await connectCore(samba);
    const request = await createTransferRequest('Film.mkv');

    await downloader.transferFile(request);

    expect(isSameBytes(fs.readFileSync(request.finalPath), content)).toBe(true);
  },
);

it('browses, crawls, plays and downloads at once on a share that allows one connection', async () => {
  const samba = await startSamba({ shares: { Media: { parameters: { 'max connections': '1' } } } });
  const content = writeRandomFile(samba, 'Film.mkv', 3 * MEBIBYTE);
  const { smb, downloader, getLocation, createTransferRequest } = await connectCore(samba);

  const [stream, request, ...pages] = await Promise.all([
    smb.openStream(getLocation('Film.mkv'), { purpose: 'playback' }),
    createTransferRequest('Film.mkv'),
    ...Array.from({ length: 30 }, () => smb.list(getLocation(''), { priority: 'background' })),
  ]);
  const [streamedBytes] = await Promise.all([
    fetchRange(stream.url, '0-'),
    downloader.transferFile(request),
  ]);

  expect(pages.flatMap(({ entries }) => entries)).toHaveLength(30);
  expect(isSameBytes(streamedBytes, content)).toBe(true);
  expect(isSameBytes(fs.readFileSync(request.finalPath), content)).toBe(true);
});
