import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SmbError } from '../../src/lib/errors/smbError';
import type { SharePath } from '../../src/lib/media/types';
import type { SqlDriver } from '../../src/platform/storage';
import type { Services } from '../../src/services/createServices';
import { openThreadedSqlDriver } from '../node/threadedSqlDriver';
import { saveShare } from '../saveShare';
import { parseSmbUrl } from './smbUrl';

export interface CommandArguments {
  url: string | undefined;
  dataDirectory: string | undefined;
}

/** Each file in commands/ exports one as `runCommand`. */
export type Command = (commandArguments: CommandArguments) => Promise<void>;

export function printJson(value: unknown): void {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

export function requireDataDirectory({ dataDirectory }: CommandArguments): string {
  if (!dataDirectory) throw new SmbError('invalidArgument', '--data-dir is required');
  return dataDirectory;
}

async function runWithCore(
  dataDirectory: string,
  sqlDriver: SqlDriver,
  work: (services: Services) => Promise<void>,
): Promise<void> {
  // Loaded here, so that a command without services starts sooner.
  const loadModule = createRequire(__filename);
  const { createCoreAdapters } = loadModule(
    '../node/createCoreAdapters',
  ) as typeof import('../node/createCoreAdapters');
  const { createNodeAdapters } = loadModule(
    '../node/createNodeAdapters',
  ) as typeof import('../node/createNodeAdapters');
  const { createServices } = loadModule(
    '../../src/services/createServices',
  ) as typeof import('../../src/services/createServices');

  const core = createCoreAdapters();
  try {
    const services = await createServices({
      ...createNodeAdapters({ dataDirectory, smb: core.smb, downloader: core.downloader }),
      openSqlDriver: async () => sqlDriver,
    });
    await work(services).finally(() => services.close());
  } finally {
    await core.close();
  }
}

/**
 * Runs `work` with the real services, which are not started. Without `dataDirectory` their data is
 * temporary. The password stays in memory.
 */
export async function runWithServices(
  dataDirectory: string | undefined,
  work: (services: Services) => Promise<void>,
): Promise<void> {
  const directory = dataDirectory ?? mkdtempSync(path.join(tmpdir(), 'homereel-cli-'));
  mkdirSync(directory, { recursive: true });
  // The driver's thread starts while the services load.
  const sqlDriver = openThreadedSqlDriver(directory);
  try {
    await runWithCore(directory, sqlDriver, work);
  } finally {
    await sqlDriver.close();
    if (dataDirectory === undefined) rmSync(directory, { recursive: true, force: true });
  }
}

/** Like `runWithServices`, after logging in and saving the server and share of `url`. */
export async function runWithShare(
  { url, dataDirectory }: CommandArguments,
  work: (services: Services, target: SharePath) => Promise<void>,
): Promise<void> {
  const { share, path: targetPath, ...loginRequest } = parseSmbUrl(url);
  await runWithServices(dataDirectory, async (services) => {
    const { shareId } = await saveShare(services.servers, loginRequest, share);
    await work(services, { shareId, path: targetPath });
  });
}
