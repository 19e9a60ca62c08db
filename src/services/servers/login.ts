import type { ShareSelection } from '../../db/queries/servers';
import { getErrorCode } from '../../lib/errors/smbError';
import type { SmbClient, SmbCredentials, SmbSessionId } from '../../platform/smb';

export interface LoginRequest {
  host: string;
  port: number;
  credentials: SmbCredentials;
}

/** A verified login that is not saved yet. */
export interface Login extends LoginRequest {
  sessionId: SmbSessionId;
}

export interface AvailableShare extends Omit<ShareSelection, 'selected'> {
  isReadable: boolean;
}

/** Rejects with `notFound` or `refused` when the login cannot read the share. */
export async function inspectShare(
  smb: SmbClient,
  sessionId: SmbSessionId,
  name: string,
): Promise<AvailableShare> {
  const { encrypted } = await smb.getShareInfo(sessionId, name);
  return { name, encrypted, isReadable: true };
}

/** Resolves to an empty array when the server does not enumerate its shares. */
export async function listAvailableShares(
  smb: SmbClient,
  sessionId: SmbSessionId,
): Promise<AvailableShare[]> {
  const names = await smb.listShares(sessionId).catch((error: unknown) => {
    if (getErrorCode(error) === 'unreachable') throw error;
    return [];
  });
  return Promise.all(
    names.map((name) =>
      inspectShare(smb, sessionId, name).catch((error: unknown) => {
        if (getErrorCode(error) === 'unreachable') throw error;
        return { name, encrypted: false, isReadable: false };
      }),
    ),
  );
}
