import { and, eq, type SQL } from 'drizzle-orm';
import { getFileName, getParentPath } from '../../lib/media/paths';
import type { RemoteFile, SharePath } from '../../lib/media/types';
import type { Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';

export const remoteFileColumns = {
  shareId: fileEntries.shareId,
  path: fileEntries.path,
  size: fileEntries.size,
  modifiedAt: fileEntries.modifiedAt,
};

/** The condition that finds a file entry by its unique index. */
export function matchFileEntry({ shareId, path }: SharePath): SQL | undefined {
  return and(
    eq(fileEntries.shareId, shareId),
    eq(fileEntries.parentPath, getParentPath(path)),
    eq(fileEntries.name, getFileName(path)),
  );
}

export function matchFileVersion({ size, modifiedAt }: RemoteFile): SQL | undefined {
  return and(eq(fileEntries.size, size), eq(fileEntries.modifiedAt, modifiedAt));
}

export function selectRemoteFile(
  database: Queryable,
  file: SharePath,
): Promise<RemoteFile | undefined> {
  return database.select(remoteFileColumns).from(fileEntries).where(matchFileEntry(file)).get();
}
