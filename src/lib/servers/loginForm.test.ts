import { loginFormSchema, shareFormSchema } from './loginForm';

const VALUES = {
  address: 'nas',
  displayName: 'NAS',
  isGuest: false,
  username: 'media',
  password: 'secret',
  domain: '',
};

function parseCredentials(overrides) {
  return loginFormSchema.parse({ ...VALUES, ...overrides }).credentials;
}

describe('loginFormSchema', () => {
  it('takes the domain from the username', () => {
    expect(parseCredentials({ username: 'HOME\\media' })).toMatchObject({
      username: 'media',
      domain: 'HOME',
    });
  });

  it('keeps an e-mail address as the username', () => {
    expect(parseCredentials({ username: 'media@example.com ' })).toMatchObject({
      username: 'media@example.com',
      domain: null,
    });
  });

  it('keeps the spaces of a password', () => {
    expect(parseCredentials({ password: ' two words ' }).password).toBe(' two words ');
  });

  it('drops the account fields of a guest', () => {
    expect(parseCredentials({ isGuest: true })).toEqual({ isGuest: true });
  });

  it('requires a username unless the login is a guest', () => {
    const { error } = loginFormSchema.safeParse({ ...VALUES, username: ' ' });
    expect(error.issues).toMatchObject([{ path: ['username'] }]);
  });
});

describe('shareFormSchema', () => {
  it.each(['Media', ' Media ', '/Media/', '\\\\nas\\Media', 'smb://nas/Media'])(
    'reads %s as Media',
    (name) => {
      expect(shareFormSchema.parse({ name })).toEqual({ name: 'Media' });
    },
  );

  it('rejects a path below the share', () => {
    expect(shareFormSchema.safeParse({ name: 'Media/Movies' }).error.issues[0].message).toMatch(
      /only the share/,
    );
  });
});
