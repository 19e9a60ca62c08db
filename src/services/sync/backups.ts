import type { ApiSchemas } from '../../api/client';
import { jsonFileUploadOptions } from '../../api/multipart';
import { parseBackup, serializeBackup } from '../../lib/sync/backupFile';
import {
  applyBackup,
  collectBackup,
  type BackupContext,
  type RestoreResult,
} from './backupContent';
import type { SyncLoop } from './syncLoop';

const TRANSFER_TIMEOUT_MS = 120_000;

export type BackupSummary = ApiSchemas['BackupSummary'];

export interface BackupOperations {
  /** The backups of all devices, newest first. */
  listBackups(): Promise<BackupSummary[]>;
  createBackup(): Promise<BackupSummary>;
  /** Validates the whole file before it changes anything. */
  restoreBackup(backupId: string): Promise<RestoreResult>;
  deleteBackup(backupId: string): Promise<void>;
}

export function createBackupOperations(
  context: BackupContext,
  getLoop: () => SyncLoop,
): BackupOperations {
  return {
    listBackups: async () =>
      getLoop().session.sendRequest((client, signal) => client.GET('/v1/backups', { signal })),

    async createBackup() {
      const body = { file: serializeBackup(await collectBackup(context)) };
      const summary = await getLoop().session.sendRequest(
        (client, signal) => client.POST('/v1/backups', { ...jsonFileUploadOptions, body, signal }),
        TRANSFER_TIMEOUT_MS,
      );
      context.events.emit('syncChanged');
      return summary;
    },

    async restoreBackup(backupId) {
      const params = { path: { backup_id: backupId } };
      const json = await getLoop().session.sendRequest(
        (client, signal) => client.GET('/v1/backups/{backup_id}', { params, signal }),
        TRANSFER_TIMEOUT_MS,
      );
      const backup = parseBackup(json);
      // The backup's progress is compared with the server's latest, not pushed over it.
      await getLoop().synchronize();
      return applyBackup(context, backup);
    },

    async deleteBackup(backupId) {
      const params = { path: { backup_id: backupId } };
      await getLoop().session.sendRequest((client, signal) =>
        client.DELETE('/v1/backups/{backup_id}', { params, signal }),
      );
      context.events.emit('syncChanged');
    },
  };
}
