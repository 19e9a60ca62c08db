import type { Database, Queryable } from '../../db/database';
import {
  deleteDownload,
  insertDownload,
  selectDownload,
  selectDownloads,
  updateDownload,
} from '../../db/queries/downloads';
import { selectShare } from '../../db/queries/servers';
import type { DownloadRecord } from '../../db/schema/downloads';
import { getVideoPath } from '../../lib/downloads/localPaths';
import type { Video } from '../../lib/media/types';

/** The download table, mirrored in memory so that the queue can read it synchronously. */
export class RecordStore {
  private readonly records = new Map<number, DownloadRecord>();

  constructor(private readonly database: Database) {}

  async loadRecords(): Promise<void> {
    for (const record of await selectDownloads(this.database)) this.records.set(record.id, record);
  }

  listRecords(): DownloadRecord[] {
    return [...this.records.values()];
  }

  getRecord(downloadId: number): DownloadRecord {
    const record = this.records.get(downloadId);
    if (!record) throw new RangeError(`downloadId ${downloadId} has no record`);
    return record;
  }

  /** Resolves to the record of each video, new or existing. A video without a source has none. */
  async addRecords(videos: Video[]): Promise<DownloadRecord[]> {
    const records = await this.database.runTransaction(async (transaction) => {
      const recordsById = new Map<number, DownloadRecord>();
      for (const video of videos) {
        const record =
          (await selectDownload(transaction, video.contentKey)) ??
          (await createRecord(transaction, video));
        if (record) recordsById.set(record.id, record);
      }
      return [...recordsById.values()];
    });
    for (const record of records)
      if (!this.records.has(record.id)) this.records.set(record.id, record);
    return records;
  }

  setUnsavedChanges(downloadId: number, changes: Partial<DownloadRecord>): void {
    const record = this.records.get(downloadId);
    if (record) this.records.set(downloadId, { ...record, ...changes });
  }

  /** The change is visible at once. Writes reach the database in the order of the calls. */
  async updateRecord(downloadId: number, changes: Partial<DownloadRecord>): Promise<void> {
    this.setUnsavedChanges(downloadId, changes);
    await updateDownload(this.database, downloadId, changes);
  }

  async deleteRecord(downloadId: number): Promise<void> {
    this.records.delete(downloadId);
    await deleteDownload(this.database, downloadId);
  }

  /** Reads the columns that a reclassification rewrites. Resolves to whether any of them changed. */
  async reloadVideos(): Promise<boolean> {
    let hasChanged = false;
    for (const { id, contentKey, video } of await selectDownloads(this.database)) {
      const record = this.records.get(id);
      if (
        !record ||
        JSON.stringify([record.contentKey, record.video]) === JSON.stringify([contentKey, video])
      )
        continue;
      this.records.set(id, { ...record, contentKey, video });
      hasChanged = true;
    }
    return hasChanged;
  }
}

async function createRecord(
  transaction: Queryable,
  video: Video,
): Promise<DownloadRecord | undefined> {
  const { contentKey, file: source } = video;
  const share = source && (await selectShare(transaction, source.shareId));
  if (!share) return undefined;
  const record = await insertDownload(transaction, {
    contentKey,
    video,
    source,
    serverId: share.serverId,
    state: 'queued',
    bytesDone: 0,
    bytesTotal: source.size,
    localPath: '',
    createdAt: Date.now(),
  });
  const localPath = getVideoPath(record.id, source.path);
  await updateDownload(transaction, record.id, { localPath });
  return { ...record, localPath };
}
