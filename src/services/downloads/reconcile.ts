import type { DownloadRecord } from '../../db/schema/downloads';
import { DOWNLOADS_DIRECTORY, getPartialPath } from '../../lib/downloads/localPaths';
import { joinPath } from '../../lib/media/paths';
import type { FileStore } from '../../platform/storage';
import { getDocumentPath, hasCompleteFile } from './localFiles';
import type { RecordStore } from './recordStore';

async function getCorrections(
  files: FileStore,
  record: DownloadRecord,
): Promise<Partial<DownloadRecord> | null> {
  if (await hasCompleteFile(files, record)) {
    // The process was killed between the rename and the write of the state.
    return record.state === 'done'
      ? null
      : { state: 'done', error: null, bytesDone: record.bytesTotal };
  }
  if (record.state === 'done') return { state: 'failed', error: 'fileMissing', bytesDone: 0 };

  const partialSize = await files.getFileSize(getDocumentPath(getPartialPath(record.id, 'video')));
  const bytesDone = Math.min(record.bytesDone, partialSize ?? 0);
  const state = record.state === 'downloading' ? 'queued' : record.state;
  return state === record.state && bytesDone === record.bytesDone ? null : { state, bytesDone };
}

/** Makes the records and the files agree after a launch. No transfer may be running. */
export async function reconcileDownloads(
  files: FileStore,
  store: RecordStore,
  onError: (error: unknown) => void,
): Promise<void> {
  const directoryNames = new Set(store.listRecords().map(({ id }) => String(id)));
  for (const { name } of await files.listDirectory(getDocumentPath(DOWNLOADS_DIRECTORY))) {
    if (directoryNames.has(name)) continue;
    await files.remove(getDocumentPath(joinPath(DOWNLOADS_DIRECTORY, name))).catch(onError);
  }
  for (const record of store.listRecords()) {
    const corrections = await getCorrections(files, record);
    // A full disk must not prevent the launch: the corrected record is in memory regardless.
    if (corrections) await store.updateRecord(record.id, corrections).catch(onError);
  }
}
