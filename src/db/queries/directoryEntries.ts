import { and, eq, gt } from 'drizzle-orm';
import type { DirectoryEntry } from '../../lib/browse/entries';
import type { SharePath } from '../../lib/media/types';
import type { Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';

/** The indexed entries of `directory` whose names follow `afterName` in byte order. */
export function selectDirectoryPage(
  database: Queryable,
  { shareId, path }: SharePath,
  afterName: string,
  limit: number,
): Promise<DirectoryEntry[]> {
  const { name, isDir, size, modifiedAt } = fileEntries;
  return database
    .select({ name, isDir, size, modifiedAt })
    .from(fileEntries)
    .where(
      and(eq(fileEntries.shareId, shareId), eq(fileEntries.parentPath, path), gt(name, afterName)),
    )
    .orderBy(name)
    .limit(limit);
}
