import { SmbError } from '../../src/lib/errors/smbError';
import { parseServerAddress } from '../../src/lib/servers/address';
import { splitAccountName } from '../../src/lib/servers/loginForm';
import type { SmbCredentials } from '../../src/platform/smb';
import type { LoginRequest } from '../../src/services/servers/login';

const URL_FORMAT = 'smb://[user@]host[:port]/share[/path]';

export interface SmbTarget extends LoginRequest {
  share: string;
  path: string;
}

function createCredentials(account: string | null, password: string): SmbCredentials {
  if (account === null) return { isGuest: true };
  return { isGuest: false, password, ...splitAccountName(account) };
}

function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    throw new SmbError('invalidArgument', 'URL must be percent-encoded: write % as %25');
  }
}

/** Error messages never repeat `url`, which may hold a password by mistake. */
export function parseSmbUrl(
  url: string | undefined,
  password = process.env.SMB_PASSWORD ?? '',
): SmbTarget {
  const [, authority = '', fullPath = ''] = /^smb:\/\/([^/]+)\/(.+)$/is.exec(url ?? '') ?? [];
  const [share, ...pathSegments] = fullPath.split('/').filter(Boolean).map(decodeSegment);
  const result = parseServerAddress(`smb://${authority}`);
  if ('error' in result || share === undefined) {
    throw new SmbError('invalidArgument', `URL must have the form ${URL_FORMAT}`);
  }
  if (/:.*@/.test(authority)) {
    throw new SmbError('invalidArgument', 'URL must not hold a password: set SMB_PASSWORD');
  }
  const { host, port, username } = result.address;
  return {
    host,
    port,
    credentials: createCredentials(username, password),
    share,
    path: pathSegments.join('/'),
  };
}
