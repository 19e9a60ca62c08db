import type { SmbCredentials } from '../src/platform/smb';

/** The login of the fake servers and of the Samba fixture. */
export const TEST_LOGIN = {
  isGuest: false,
  username: 'media',
  password: 'popcorn-42',
  domain: null,
} as const satisfies SmbCredentials;
