import type { DownloadRecord } from '../../db/schema/downloads';
import type { FileStore, LocalPath } from '../../platform/storage';

export function getDocumentPath(path: string): LocalPath {
  return { area: 'documents', path };
}

/** A transfer renames its file to `localPath` only after every byte is flushed and verified. */
export async function hasCompleteFile(files: FileStore, record: DownloadRecord): Promise<boolean> {
  return (await files.getFileSize(getDocumentPath(record.localPath))) === record.bytesTotal;
}
