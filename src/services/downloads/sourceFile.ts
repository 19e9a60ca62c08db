import { selectVideo } from '../../db/queries/videos';
import type { DownloadRecord } from '../../db/schema/downloads';
import { isSameFile } from '../../lib/media/fileIdentity';
import type { RemoteFile, SharePath } from '../../lib/media/types';
import type { ServiceContext } from '../context';

/** Resolves to the indexed file with the record's `contentKey`, if it is not the record's source. */
export async function findMovedSource(
  { database }: ServiceContext,
  { contentKey, source }: DownloadRecord,
): Promise<RemoteFile | null> {
  const file = (await selectVideo(database, contentKey))?.file;
  return file && !isSameFile(file, source) ? file : null;
}

/** Asks the server, because the index may be older than the file. */
export async function fetchCurrentVersion(
  { adapters, servers }: ServiceContext,
  { shareId, path }: SharePath,
  signal: AbortSignal,
): Promise<RemoteFile> {
  const { size, modifiedAt } = await servers.runAtPath({ shareId, path }, (location) =>
    adapters.smb.getFileInfo(location, { signal }),
  );
  return { shareId, path, size, modifiedAt };
}
