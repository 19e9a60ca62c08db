import { mergeBackupEntries, selectAllEntries } from '../../db/queries/progressSync';
import type { Server } from '../../db/schema/servers';
import { isSameShareName } from '../../lib/servers/address';
import { BACKUP_HEADER, type BackupFile } from '../../lib/sync/backupFile';
import type { ServiceContext } from '../context';
import type { CrawlService } from '../crawl/crawlService';

export type BackupContext = ServiceContext & { crawl: CrawlService };

export interface RestoreResult {
  serverCount: number;
  /** The restored servers that cannot connect until the user enters their password. */
  serverIdsWithoutPassword: number[];
}

/** Never reads the keystore, so no password can reach the result. */
export async function collectBackup(context: BackupContext): Promise<BackupFile> {
  const servers = await context.servers.listServers();
  const rules = await context.crawl.listDirectoryRules();
  return {
    ...BACKUP_HEADER,
    servers: servers.map((server) => ({
      ...server,
      shares: server.shares.map((share) => ({
        ...share,
        directoryRules: rules.filter(({ shareId }) => shareId === share.id),
      })),
    })),
    preferences: context.preferences.getPreferences(),
    progress: await selectAllEntries(context.database),
  };
}

async function restoreServer(
  { servers, crawl }: BackupContext,
  { shares, ...values }: BackupFile['servers'][number],
): Promise<Server> {
  const selections = shares.map(({ name, selected, encrypted }) => ({ name, selected, encrypted }));
  const server = await servers.restoreServer(values, selections);
  for (const { id: shareId, name } of server.shares) {
    const rules = shares.find((share) => isSameShareName(share.name, name))?.directoryRules ?? [];
    for (const { path, rule } of rules) await crawl.setDirectoryRule({ shareId, path }, rule);
  }
  return server;
}

/** Adds to what the device has: it removes no server and keeps later watch progress. */
export async function applyBackup(
  context: BackupContext,
  backup: BackupFile,
): Promise<RestoreResult> {
  await context.preferences.updatePreferences(backup.preferences);
  const servers: Server[] = [];
  for (const server of backup.servers) servers.push(await restoreServer(context, server));
  await mergeBackupEntries(context.database, backup.progress);
  context.events.emit('playbackStateChanged', { origin: 'local' });
  return {
    serverCount: servers.length,
    serverIdsWithoutPassword: servers
      .filter(({ status }) => status === 'authFailed')
      .map(({ id }) => id),
  };
}
