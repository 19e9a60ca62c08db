import { formatServerAddress, parseServerAddress } from './address';

describe('parseServerAddress', () => {
  it.each([
    ['NAS.local ', { host: 'nas.local', port: 445, share: null, username: null }],
    ['nas.local.', { host: 'nas.local' }],
    ['smb://nas/Media', { host: 'nas', share: 'Media' }],
    ['SMB://nas/My%20Media/Movies/', { host: 'nas', share: 'My Media' }],
    ['smb://nas/100%', { share: '100%' }],
    ['\\\\nas\\Media', { host: 'nas', share: 'Media' }],
    ['"\\\\nas\\My Media\\Movies"', { host: 'nas', share: 'My Media' }],
    ['//nas/Media', { host: 'nas', share: 'Media' }],
    ['192.168.1.5:1445', { host: '192.168.1.5', port: 1445 }],
    ['１９２．１６８．１．５', { host: '192.168.1.5' }],
    ['fd00::5', { host: 'fd00::5', port: 445 }],
    ['[fd00::5]:1445', { host: 'fd00::5', port: 1445 }],
    ['fe80::1%en0', { host: 'fe80::1%en0' }],
    ['smb://HOME;media@nas', { host: 'nas', username: 'HOME\\media' }],
  ])('accepts %s', (input, expected) => {
    expect(parseServerAddress(input)).toMatchObject({ address: expected });
  });

  it('drops a password in the address', () => {
    expect(JSON.stringify(parseServerAddress('smb://media:s3cret@nas/Media'))).not.toContain(
      's3cret',
    );
  });

  it.each([
    ['  ', /Enter the name/],
    ['http://nas:5000', /without “http:\/\/”/],
    ['my nas', /does not look like/],
    ['192.168.1', /does not look like/],
    ['192.168.1.300', /does not look like/],
    ['nas:70000', /port must be/],
    ['nas:smb', /port must be/],
    ['a'.repeat(5000), /too long/],
  ])('names the cause of an invalid address (case %#)', (input, expected) => {
    expect(parseServerAddress(input)).toEqual({ error: expect.stringMatching(expected) });
  });
});

describe('formatServerAddress', () => {
  it.each(['nas.local', '192.168.1.5:1445', 'fd00::5', '[fd00::5]:1445'])('restores %s', (text) => {
    expect(formatServerAddress(parseServerAddress(text).address)).toBe(text);
  });
});
