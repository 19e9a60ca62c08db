// The offline queue is the set of playback states whose `isSynced` is false.
import { and, count, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database';
import { playbackStates, type PlaybackState } from '../schema/playbackStates';

type ProgressEntry = Omit<PlaybackState, 'isSynced'>;

// The server's limits. One entry beyond them would make it reject every batch that holds it.
const MAX_CONTENT_KEY_LENGTH = 640;
const MAX_DURATION_SEC = 10_000_000;

const { contentKey, positionSec, durationSec, finished, updatedAt, isSynced } = playbackStates;
const entryColumns = { contentKey, positionSec, durationSec, finished, updatedAt };
const isPending = and(
  eq(isSynced, false),
  sql`length(${contentKey}) <= ${MAX_CONTENT_KEY_LENGTH}`,
  sql`max(${positionSec}, ${durationSec}) <= ${MAX_DURATION_SEC}`,
);

/** One JSON parameter holds any number of entries. */
function selectFromJson(entries: ProgressEntry[]): SQL {
  return sql`
    SELECT value ->> 'contentKey' AS contentKey, value ->> 'positionSec' AS positionSec,
      value ->> 'durationSec' AS durationSec, value ->> 'finished' AS finished,
      value ->> 'updatedAt' AS updatedAt
    FROM json_each(${JSON.stringify(entries)})`;
}

/** Inserts the entries, replacing a stored row if `replaceCondition` holds; counts the writes. */
async function upsertEntries(
  database: Queryable,
  entries: ProgressEntry[],
  options: { isSynced: boolean; replaceCondition: SQL },
): Promise<number> {
  // "WHERE true" keeps SQLite from parsing ON CONFLICT as a join constraint.
  const rows = await database.values(sql`
    INSERT INTO ${playbackStates} (contentKey, positionSec, durationSec, finished, updatedAt, isSynced)
    SELECT *, ${Number(options.isSynced)} FROM (${selectFromJson(entries)}) WHERE true
    ON CONFLICT (contentKey) DO UPDATE SET
      positionSec = excluded.positionSec, durationSec = excluded.durationSec,
      finished = excluded.finished, updatedAt = excluded.updatedAt, isSynced = excluded.isSynced
    WHERE ${options.replaceCondition}
    RETURNING 1`);
  return rows.length;
}

export function selectAllEntries(database: Queryable): Promise<ProgressEntry[]> {
  return database.select(entryColumns).from(playbackStates);
}

export function selectPendingEntries(
  database: Queryable,
  page: { afterKey: string; limit: number },
): Promise<ProgressEntry[]> {
  return database
    .select(entryColumns)
    .from(playbackStates)
    .where(and(isPending, gt(contentKey, page.afterKey)))
    .orderBy(contentKey)
    .limit(page.limit);
}

export async function countPendingEntries(database: Queryable): Promise<number> {
  const row = await database.select({ count: count() }).from(playbackStates).where(isPending).get();
  return row?.count ?? 0;
}

export async function markAllPending(database: Queryable): Promise<void> {
  await database.update(playbackStates).set({ isSynced: false });
}

/** A row that changed after it was read for the push stays pending. */
export async function markEntriesSynced(
  database: Queryable,
  entries: ProgressEntry[],
): Promise<void> {
  await database.run(sql`
    UPDATE ${playbackStates} SET isSynced = 1
    FROM (${selectFromJson(entries)}) AS pushed
    WHERE ${contentKey} = pushed.contentKey AND ${updatedAt} = pushed.updatedAt
      AND ${finished} = pushed.finished AND abs(${positionSec} - pushed.positionSec) < 0.001`);
}

/** Pending rows are kept: the server decides their conflicts when they are pushed. */
export function mergeServerEntries(database: Queryable, entries: ProgressEntry[]): Promise<number> {
  return upsertEntries(database, entries, {
    isSynced: true,
    replaceCondition: sql`${isSynced} AND (${updatedAt}, ${positionSec}, ${finished})
      <> (excluded.updatedAt, excluded.positionSec, excluded.finished)`,
  });
}

/** Rows that are later than the backup's are kept. */
export function mergeBackupEntries(database: Queryable, entries: ProgressEntry[]): Promise<number> {
  return upsertEntries(database, entries, {
    isSynced: false,
    replaceCondition: sql`excluded.updatedAt > ${updatedAt}`,
  });
}
