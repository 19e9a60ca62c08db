import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createCoreAdapters, type CoreAdapters } from '../../dev/node/createCoreAdapters';
import { TEST_LOGIN } from '../../dev/testLogin';
import type { TransferRequest } from '../../src/platform/downloader';
import type { SmbCredentials, SmbLocation } from '../../src/platform/smb';
import { addCleanup, createTemporaryDirectory } from './cleanup';
import type { Samba } from './samba';

export type SambaAddress = Pick<Samba, 'host' | 'port' | 'shareName'>;

export interface CoreSession extends CoreAdapters {
  sessionId: number;
  getLocation(relativePath: string): SmbLocation;
  /** A request for the current version of a file, into a new temporary directory. */
  createTransferRequest(relativePath: string): Promise<TransferRequest>;
}

interface CoreSessionOptions {
  /** The port of a delay proxy. Default: Samba's own. */
  port?: number;
  credentials?: SmbCredentials;
  encryptedShares?: string[];
}

export function startCore(): CoreAdapters {
  const core = createCoreAdapters();
  addCleanup(() => core.close());
  return core;
}

/** The real core, without services, logged in to `samba`. Locations are on its first share. */
export async function connectCore(
  samba: SambaAddress,
  { port = samba.port, credentials = TEST_LOGIN, encryptedShares }: CoreSessionOptions = {},
): Promise<CoreSession> {
  const core = startCore();
  const sessionId = await core.smb.connect(samba.host, port, credentials, { encryptedShares });
  const getLocation = (relativePath: string) => ({
    sessionId,
    share: samba.shareName,
    path: relativePath,
  });

  async function createTransferRequest(relativePath: string): Promise<TransferRequest> {
    const directory = createTemporaryDirectory();
    const source = getLocation(relativePath);
    return {
      source,
      expected: await core.smb.getFileInfo(source),
      partialPath: path.join(directory, 'file.part'),
      finalPath: path.join(directory, 'file'),
      offset: 0,
      onProgress: () => {},
    };
  }

  return { ...core, sessionId, getLocation, createTransferRequest };
}

export function writeRandomFile(samba: Samba, relativePath: string, size: number): Buffer {
  const content = randomBytes(size);
  samba.writeFile(relativePath, content);
  return content;
}

/** Writes `ending` as the last bytes of a file of `size` bytes that takes no disk space. */
export function writeSparseFile(
  samba: Samba,
  relativePath: string,
  size: number,
  ending = '',
): void {
  const filePath = samba.writeFile(relativePath, '');
  fs.truncateSync(filePath, size - ending.length);
  fs.appendFileSync(filePath, ending);
}

/** Jest's own comparison takes seconds for a few megabytes. */
export function isSameBytes(actual: Uint8Array, expected: Uint8Array): boolean {
  return Buffer.compare(actual, expected) === 0;
}

/** `range` is the value of the Range header after `bytes=`. */
export async function fetchRange(
  url: string,
  range: string,
  signal?: AbortSignal,
): Promise<Buffer> {
  const response = await fetch(url, { headers: { Range: `bytes=${range}` }, signal });
  return Buffer.from(await response.arrayBuffer());
}
