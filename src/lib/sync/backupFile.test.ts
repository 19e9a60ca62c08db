import { parseBackup, serializeBackup } from './backupFile';

const server = {
  displayName: 'NAS',
  host: 'nas.local',
  port: 445,
  discoveredVia: 'manual',
  serviceName: null,
  username: 'media',
  isGuest: false,
  domain: null,
  shares: [],
};
const backup = {
  format: 'homereel-backup',
  version: 1,
  servers: [server],
  preferences: {},
  progress: [],
};

it('writes only the fields of the format', () => {
  const text = serializeBackup({
    ...backup,
    servers: [{ ...server, password: 'hunter2', credentialRef: 'smb-password-1' }],
    preferences: { recentSearches: ['private query'] },
  });
  expect(JSON.parse(text).servers).toEqual([server]);
  expect(text).not.toContain('private query');
});

it('rejects a later version', () => {
  expect(() => parseBackup({ format: 'homereel-backup', version: 2 })).toThrow(
    expect.objectContaining({ code: 'newerBackup' }),
  );
});

it.each([null, {}, { ...backup, servers: [{ ...server, port: 0 }] }])('rejects %j', (json) => {
  expect(() => parseBackup(json)).toThrow(expect.objectContaining({ code: 'invalidBackup' }));
});
