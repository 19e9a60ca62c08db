import { parseSmbUrl } from './smbUrl';

it('connects as guest on port 445 by default', () => {
  expect(parseSmbUrl('smb://nas/Media/')).toEqual({
    host: 'nas',
    port: 445,
    credentials: { isGuest: true },
    share: 'Media',
    path: '',
  });
});

it('decodes the share and the path', () => {
  expect(parseSmbUrl('smb://nas/My%20Media/Agent%20%237%20100%25%20a+b.mkv')).toMatchObject({
    share: 'My Media',
    path: 'Agent #7 100% a+b.mkv',
  });
});

it.each(['HOME;media', 'HOME%5Cmedia'])('splits the domain from the user %s', (account) => {
  expect(parseSmbUrl(`smb://${account}@[::1]:1445/Media`, 'secret')).toMatchObject({
    host: '::1',
    port: 1445,
    credentials: { isGuest: false, domain: 'HOME', username: 'media', password: 'secret' },
  });
});

it.each([
  undefined,
  'nas/Media',
  'http://nas/Media',
  'smb://nas',
  'smb://nas:0/Media',
  'smb://nas/100%',
  'smb://media:secret@nas/Media',
])('rejects %s', (url) => {
  expect(() => parseSmbUrl(url)).toThrow(expect.objectContaining({ code: 'invalidArgument' }));
});
