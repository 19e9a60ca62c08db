import { buildPairingLink, parseServerUrl } from './serverUrl';

it.each([
  [' NAS.local ', 'http://nas.local:8484'],
  ['nas', 'http://nas:8484'],
  ['192.168.1.5', 'http://192.168.1.5:8484'],
  ['192.168.1.5:9000/', 'http://192.168.1.5:9000'],
  ['１９２.１６８.１.５：９０００', 'http://192.168.1.5:9000'],
  ['nas:80', 'http://nas'],
  ['[fd00::5]', 'http://[fd00::5]:8484'],
  ['sync.example.com', 'https://sync.example.com'],
  ['HTTPS://Example.com/homereel/?a=1#b', 'https://example.com/homereel'],
  ['http://nas.local', 'http://nas.local'],
])('parses %j as %s', (address, expectedUrl) => {
  expect(parseServerUrl(address)).toBe(expectedUrl);
});

it.each(['', 'my nas', 'smb://nas', 'nas:99999', 'https://nas.local@example.com'])(
  'rejects %j',
  (address) => {
    expect(parseServerUrl(address)).toBeNull();
  },
);

it('builds a link whose parameters decode to the URL and code', () => {
  const { searchParams } = new URL(buildPairingLink('https://example.com/a&b', 'AB12-CD34'));
  expect(Object.fromEntries(searchParams)).toEqual({
    url: 'https://example.com/a&b',
    code: 'AB12-CD34',
  });
});
