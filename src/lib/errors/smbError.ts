export const SMB_ERROR_CODES = [
  /** The server rejected the credentials, or mapped a named user to guest. */
  'authFailed',
  /** Name resolution, the socket or the 10 s timeout failed. */
  'unreachable',
  /** The server denied access to a share, directory or file. */
  'refused',
  /** The share, directory or file does not exist. */
  'notFound',
  /** The server requires a dialect or cipher that the core does not have. */
  'unsupported',
  'cancelled',
  /** The size or modification time of a file differs from the expected value. */
  'sourceChanged',
  /** A write to the device's own storage failed for lack of space. */
  'storageFull',
  'invalidArgument',
  'failed',
] as const;

export type SmbErrorCode = (typeof SMB_ERROR_CODES)[number];

/** `message` is for programmers and never holds a credential. */
export class SmbError extends Error {
  override readonly name = 'SmbError';

  constructor(
    readonly code: SmbErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): SmbErrorCode {
  return error instanceof SmbError ? error.code : 'failed';
}

/** Whether `code` concerns the server, so that a request for another path would fail too. */
export function isConnectionError(code: SmbErrorCode): boolean {
  return ['unreachable', 'authFailed', 'unsupported', 'cancelled'].includes(code);
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new SmbError('cancelled');
}
