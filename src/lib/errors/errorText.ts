import type { SmbErrorCode } from './smbError';

export interface ErrorText {
  title: string;
  /** One sentence that says what to do next. */
  hint: string;
}

const TEXT_BY_CODE: Record<SmbErrorCode, ErrorText> = {
  authFailed: {
    title: 'Wrong username or password',
    hint: 'Use the account that you use for file sharing on this server.',
  },
  unreachable: {
    title: 'Server unreachable',
    hint: 'Check that it is switched on and on the same network as this device.',
  },
  refused: {
    title: 'Share refused access',
    hint: 'Check on the server that this account is allowed to read it.',
  },
  notFound: {
    title: 'Not found on the server',
    hint: 'It may have been moved, renamed or deleted.',
  },
  unsupported: {
    title: 'Server not supported',
    hint: 'On the server, allow SMB 2 or 3 and, if it uses encryption, AES-128-CCM.',
  },
  cancelled: { title: 'Cancelled', hint: 'Try again when you are ready.' },
  sourceChanged: {
    title: 'The file changed on the server',
    hint: 'Try again to get the new version.',
  },
  storageFull: {
    title: 'Not enough storage',
    hint: 'Free up some space on this device, then try again.',
  },
  invalidArgument: {
    title: 'That name cannot be used',
    hint: 'Check the spelling and try again.',
  },
  failed: { title: 'Something went wrong', hint: 'Try again in a moment.' },
};

export function getErrorText(code: SmbErrorCode): ErrorText {
  return TEXT_BY_CODE[code];
}
