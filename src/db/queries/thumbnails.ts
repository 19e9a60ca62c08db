import { eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database';
import { thumbnails, type Thumbnail } from '../schema/thumbnails';

export function selectThumbnail(database: Queryable, key: string): Promise<Thumbnail | undefined> {
  return database.select().from(thumbnails).where(eq(thumbnails.key, key)).get();
}

/** Resolves to the ID of the row for `key`, which is created or reset to `rendering`. */
export async function reserveThumbnail(
  database: Queryable,
  key: string,
  lastUsedAt: number,
): Promise<number> {
  const values = { state: 'rendering', byteCount: 0, lastUsedAt } as const;
  const { id } = await database
    .insert(thumbnails)
    .values({ key, ...values })
    .onConflictDoUpdate({ target: thumbnails.key, set: values })
    .returning({ id: thumbnails.id })
    .get();
  return id;
}

export async function updateThumbnails(
  database: Queryable,
  ids: number[],
  changes: Partial<Thumbnail>,
): Promise<void> {
  await database.update(thumbnails).set(changes).where(inArray(thumbnails.id, ids));
}

export async function sumThumbnailBytes(database: Queryable): Promise<number> {
  const row = await database
    .select({ byteCount: sql<number>`total(${thumbnails.byteCount})` })
    .from(thumbnails)
    .get();
  return row?.byteCount ?? 0;
}

export function selectLeastRecentlyUsed(
  database: Queryable,
  limit: number,
): Promise<Pick<Thumbnail, 'id' | 'byteCount'>[]> {
  return database
    .select({ id: thumbnails.id, byteCount: thumbnails.byteCount })
    .from(thumbnails)
    .where(eq(thumbnails.state, 'ready'))
    .orderBy(thumbnails.lastUsedAt)
    .limit(limit);
}

async function deleteWhere(database: Queryable, condition: SQL): Promise<void> {
  await database.delete(thumbnails).where(condition);
}

export function deleteThumbnails(database: Queryable, ids: number[]): Promise<void> {
  return deleteWhere(database, inArray(thumbnails.id, ids));
}

export function deleteReadyThumbnails(database: Queryable): Promise<void> {
  return deleteWhere(database, eq(thumbnails.state, 'ready'));
}

export function deleteFinishedThumbnails(database: Queryable): Promise<void> {
  return deleteWhere(database, ne(thumbnails.state, 'rendering'));
}
