import { z } from 'zod';
import { preferencesSchema } from '../preferences/preferences';
import { SyncError } from './syncError';

export const BACKUP_HEADER = { format: 'homereel-backup', version: 1 } as const;

const headerSchema = z.object({ format: z.literal(BACKUP_HEADER.format), version: z.int() });

const shareSchema = z.object({
  name: z.string().min(1),
  selected: z.boolean(),
  encrypted: z.boolean(),
  directoryRules: z.array(
    z.object({ path: z.string(), rule: z.enum(['movies', 'tv', 'homeVideos', 'excluded']) }),
  ),
});

const serverSchema = z.object({
  displayName: z.string(),
  host: z.string().min(1),
  port: z.int().min(1).max(65_535),
  discoveredVia: z.enum(['mdns', 'manual']),
  serviceName: z.string().nullable(),
  username: z.string().nullable(),
  isGuest: z.boolean(),
  domain: z.string().nullable(),
  shares: z.array(shareSchema),
});

const progressEntrySchema = z.object({
  contentKey: z.string().min(1),
  positionSec: z.number().min(0),
  durationSec: z.number().min(0),
  finished: z.boolean(),
  updatedAt: z.int().min(0),
});

/** Parsing drops every field that is not listed here, so this is all that a backup can contain. */
const backupSchema = headerSchema.extend({
  servers: z.array(serverSchema),
  preferences: preferencesSchema.omit({ recentSearches: true }),
  progress: z.array(progressEntrySchema),
});

export type BackupFile = z.output<typeof backupSchema>;

export function serializeBackup(backup: BackupFile): string {
  return JSON.stringify(backupSchema.parse(backup));
}

/** Throws a `SyncError` with the code `newerBackup` or `invalidBackup`. */
export function parseBackup(json: unknown): BackupFile {
  const version = headerSchema.safeParse(json).data?.version;
  if (version !== undefined && version > BACKUP_HEADER.version) {
    throw new SyncError('newerBackup', `version ${version} exceeds ${BACKUP_HEADER.version}`);
  }
  const { data, error } = backupSchema.safeParse(json);
  if (error) throw new SyncError('invalidBackup', `invalid ${error.issues[0]?.path.join('.')}`);
  return data;
}
