import { statSync } from 'node:fs';
import { createNodeAdapters, type NodeAdapters } from '../../dev/node/createNodeAdapters';
import { saveShare, type SavedShare } from '../../dev/saveShare';
import { TEST_LOGIN } from '../../dev/testLogin';
import type { RemoteFile } from '../../src/lib/media/types';
import type { ServiceAdapters } from '../../src/platform/adapters';
import { createTemporaryDirectory } from './cleanup';
import { startCore } from './coreSession';
import { launchServices, type LaunchedServices } from './launchServices';
import { recordLoggedErrors, type LoggedError } from './recordLoggedErrors';
import type { Samba } from './samba';

export interface CoreEnvironment {
  adapters: NodeAdapters;
  dataDirectory: string;
  loggedErrors: LoggedError[];
}

export interface SambaServiceOptions {
  /** Default: the first share. */
  share?: string;
  /** The port of a delay proxy. Default: Samba's own. */
  port?: number;
  /** Replaces single adapters. */
  adapters?: Partial<ServiceAdapters>;
}

export interface SambaServices extends CoreEnvironment, LaunchedServices, SavedShare {
  getRemoteFile(path: string): RemoteFile;
}

/** A fresh install over the real SMB core. */
export function createCoreEnvironment(overrides?: Partial<ServiceAdapters>): CoreEnvironment {
  const dataDirectory = createTemporaryDirectory();
  const { smb, downloader } = startCore();
  const adapters = createNodeAdapters({ dataDirectory, smb, downloader });
  const loggedErrors = recordLoggedErrors(adapters);
  return { adapters: Object.assign(adapters, overrides), dataDirectory, loggedErrors };
}

/** The real services over the real core, with one share saved but not crawled. Not started. */
export async function createSambaServices(
  samba: Samba,
  { share = samba.shareName, port = samba.port, adapters }: SambaServiceOptions = {},
): Promise<SambaServices> {
  const environment = createCoreEnvironment(adapters);
  const launched = await launchServices(environment.adapters);
  const savedShare = await saveShare(
    launched.services.servers,
    { host: samba.host, port, credentials: TEST_LOGIN },
    share,
  );

  function getRemoteFile(path: string): RemoteFile {
    const { size, mtimeMs } = statSync(samba.getPath(path, share), { bigint: true });
    return { shareId: savedShare.shareId, path, size: Number(size), modifiedAt: Number(mtimeMs) };
  }

  return Object.assign(launched, environment, savedShare, { getRemoteFile });
}
