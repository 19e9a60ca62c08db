import type { ErrorText } from '../errors/errorText';

const TEXT_BY_CODE = {
  unreachable: {
    title: 'Sync server unreachable',
    hint: 'Check that it is running and that this device is on its network.',
  },
  notSyncServer: {
    title: 'No Homereel server at this address',
    hint: 'Use the address that the server shows next to its pairing code.',
  },
  redirected: {
    title: 'This address leads to another one',
    hint: 'Enter the address that it leads to, which usually starts with https://.',
  },
  invalidCode: {
    title: 'Wrong or expired code',
    hint: 'A code works once, for 10 minutes. Check it or get a new one.',
  },
  rateLimited: { title: 'Too many attempts', hint: 'Wait a while, then try again.' },
  mailNotConfigured: {
    title: 'This server cannot send e-mail',
    hint: 'Get a code from a paired device, or run “homereel-server pair” on the server.',
  },
  mailFailed: {
    title: 'The e-mail could not be sent',
    hint: 'Check the mail settings on the server.',
  },
  revoked: {
    title: 'This device is no longer paired',
    hint: 'Pair it again with a new code. Its watch progress is kept.',
  },
  notFound: {
    title: 'No longer on the server',
    hint: 'It may have been removed from another device.',
  },
  cursorAhead: { title: 'The server’s data has changed', hint: 'Try again in a moment.' },
  tooLarge: {
    title: 'Too large for the server',
    hint: 'If the server is behind a proxy, raise its upload limit to 32 MB.',
  },
  invalidBackup: { title: 'This backup is damaged', hint: 'Nothing was changed. Try another one.' },
  newerBackup: {
    title: 'This backup needs a newer Homereel',
    hint: 'Update the app, then restore it.',
  },
  failed: { title: 'Sync failed', hint: 'Try again in a moment.' },
} satisfies Record<string, ErrorText>;

export type SyncErrorCode = keyof typeof TEXT_BY_CODE;

/** `message` is for programmers and never holds a secret, token or code. */
export class SyncError extends Error {
  override readonly name = 'SyncError';

  constructor(
    readonly code: SyncErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : 'failed';
}

export function getSyncErrorText(code: SyncErrorCode): ErrorText {
  return TEXT_BY_CODE[code];
}
