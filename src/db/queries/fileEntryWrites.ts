import { and, count, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { SharePath } from '../../lib/media/types';
import type { Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems } from '../schema/mediaItems';
import { photos } from '../schema/photos';
import { buildBulkUpsert, buildJsonList } from './bulk';

type FileEntry = typeof fileEntries.$inferSelect;
export type FileEntryRow = Omit<FileEntry, 'path' | 'contentHash'>;

export interface StoredEntry extends Pick<
  FileEntry,
  'id' | 'path' | 'isDir' | 'size' | 'modifiedAt' | 'classifierKey'
> {
  item: typeof mediaItems.$inferSelect | null;
  photo: Pick<typeof photos.$inferSelect, 'id' | 'rawName' | 'liveClipName'> | null;
}

/** Matches the entries below `directory`. `0` is the character after `/`. */
export function isBelow({ shareId, path }: SharePath): SQL {
  const { parentPath } = fileEntries;
  if (path === '') return eq(fileEntries.shareId, shareId);
  return sql`(${fileEntries.shareId} = ${shareId} AND ${parentPath} >= ${path} AND ${parentPath} < ${`${path}0`}
    AND (${parentPath} = ${path} OR ${parentPath} >= ${`${path}/`}))`;
}

export function isUnseenBelow(directory: SharePath, generation: number): SQL {
  return sql`(${isBelow(directory)} AND ${lt(fileEntries.seenInCrawl, generation)})`;
}

export async function countEntriesBySliceHash(
  database: Queryable,
  hashes: number[],
): Promise<Map<number, number>> {
  const rows = await database
    .select({ hash: fileEntries.sliceHash, entryCount: count() })
    .from(fileEntries)
    .where(inArray(fileEntries.sliceHash, buildJsonList(hashes)))
    .groupBy(fileEntries.sliceHash);
  return new Map(rows.map(({ hash, entryCount }) => [hash, entryCount]));
}

export async function markSlicesSeen(
  database: Queryable,
  hashes: number[],
  generation: number,
): Promise<void> {
  if (hashes.length === 0) return;
  await database
    .update(fileEntries)
    .set({ seenInCrawl: generation })
    .where(inArray(fileEntries.sliceHash, buildJsonList(hashes)));
}

export async function markSubtreeSeen(
  database: Queryable,
  directory: SharePath,
  generation: number,
): Promise<void> {
  await database.update(fileEntries).set({ seenInCrawl: generation }).where(isBelow(directory));
}

/** `rowSource` yields the columns of file entries. One JSON value crosses the bridge faster than rows. */
async function selectIds(database: Queryable, rowSource: SQL): Promise<number[]> {
  const [row] = await database.values<[string]>(
    sql`SELECT json_group_array(file_entry.id) FROM ${rowSource}`,
  );
  return JSON.parse(row?.[0] ?? '[]') as number[];
}

/** `namesByDirectory` has pairs of a directory's path and names of its entries. */
export function selectIdsByName(
  database: Queryable,
  shareId: number,
  namesByDirectory: [string, string[]][],
): Promise<number[]> {
  // The LIMIT keeps SQLite from extracting a directory's path again for each of its names.
  return selectIds(
    database,
    sql`
    (SELECT value ->> 0 AS path, value -> 1 AS names FROM json_each(${JSON.stringify(namesByDirectory)}) LIMIT -1) directory
    CROSS JOIN json_each(directory.names) child CROSS JOIN file_entry
    WHERE shareId = ${shareId} AND parentPath = directory.path AND name = child.value`,
  );
}

/** The IDs from `firstId` to `lastId` that match `condition`. */
export function selectIdsInRange(
  database: Queryable,
  condition: SQL,
  firstId: number,
  lastId: number,
): Promise<number[]> {
  return selectIds(
    database,
    sql`file_entry NOT INDEXED WHERE id BETWEEN ${firstId} AND ${lastId} AND ${condition}`,
  );
}

/** The highest ID that an entry has ever had. */
export async function selectMaxEntryId(database: Queryable): Promise<number> {
  const [row] = await database.values<[number]>(
    sql`SELECT seq FROM sqlite_sequence WHERE name = 'file_entry'`,
  );
  return row?.[0] ?? 0;
}

export function selectStoredEntries(database: Queryable, ids: number[]): Promise<StoredEntry[]> {
  const { id, path, isDir, size, modifiedAt, classifierKey } = fileEntries;
  return database
    .select({
      id,
      path,
      isDir,
      size,
      modifiedAt,
      classifierKey,
      item: mediaItems,
      photo: { id: photos.id, rawName: photos.rawName, liveClipName: photos.liveClipName },
    })
    .from(fileEntries)
    .leftJoin(mediaItems, eq(mediaItems.fileId, id))
    .leftJoin(photos, eq(photos.fileId, id))
    .where(inArray(id, buildJsonList(ids)));
}

/** An existing entry keeps its location and `addedInCrawl`. */
export async function upsertFileEntries(database: Queryable, rows: FileEntryRow[]): Promise<void> {
  await database.run(
    buildBulkUpsert(
      fileEntries,
      rows,
      ['id'],
      ['isDir', 'size', 'modifiedAt', 'kind', 'seenInCrawl', 'sliceHash', 'classifierKey'],
    ),
  );
}

/** Also deletes their media items and photos. Resolves to the number of deleted files. */
export async function deleteFileEntries(database: Queryable, ids: number[]): Promise<number> {
  const rows = await database
    .delete(fileEntries)
    .where(inArray(fileEntries.id, buildJsonList(ids)))
    .returning({ isDir: fileEntries.isDir });
  return rows.filter(({ isDir }) => !isDir).length;
}

/** Counts media items and photos, up to `limit`. */
export async function countLibraryItems(
  database: Queryable,
  directory: SharePath,
  limit: number,
): Promise<number> {
  const rows = await database
    .select({ id: fileEntries.id })
    .from(fileEntries)
    .leftJoin(mediaItems, eq(mediaItems.fileId, fileEntries.id))
    .leftJoin(photos, eq(photos.fileId, fileEntries.id))
    .where(and(isBelow(directory), sql`coalesce(${mediaItems.id}, ${photos.id}) IS NOT NULL`))
    .limit(limit);
  return rows.length;
}
