import { and, eq, getTableColumns } from 'drizzle-orm';
import type { DirectoryRule, SharePath } from '../../lib/media/types';
import type { Queryable } from '../database';
import { directoryRules } from '../schema/directoryRules';
import { shares } from '../schema/servers';

/** The rules of one share, or of all saved shares. */
export function selectDirectoryRules(
  database: Queryable,
  shareId?: number,
): Promise<(SharePath & { rule: DirectoryRule })[]> {
  return database
    .select(getTableColumns(directoryRules))
    .from(directoryRules)
    .innerJoin(shares, eq(shares.id, directoryRules.shareId))
    .where(shareId === undefined ? undefined : eq(shares.id, shareId))
    .orderBy(directoryRules.shareId, directoryRules.path);
}

/** Deletes the directory's rule when `rule` is null. Resolves to the previous rule. */
export async function replaceDirectoryRule(
  database: Queryable,
  { shareId, path }: SharePath,
  rule: DirectoryRule | null,
): Promise<DirectoryRule | null> {
  const [previous] = await database
    .delete(directoryRules)
    .where(and(eq(directoryRules.shareId, shareId), eq(directoryRules.path, path)))
    .returning();
  if (rule !== null) await database.insert(directoryRules).values({ shareId, path, rule });
  return previous?.rule ?? null;
}
