import { inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { shows } from '../schema/mediaItems';
import { buildBulkUpsert, buildJsonList } from './bulk';

export type ShowRow = typeof shows.$inferInsert;

/** The episodes of a show that name it with the same title and year. */
export interface ShowSpelling {
  titleKey: string;
  title: string;
  year: number | null;
}

export async function selectShowIds(
  database: Queryable,
  showKeys: string[],
): Promise<Map<string, number>> {
  if (showKeys.length === 0) return new Map();
  const rows = await database
    .select({ showKey: shows.showKey, id: shows.id })
    .from(shows)
    .where(inArray(shows.showKey, buildJsonList(showKeys)));
  return new Map(rows.map(({ showKey, id }) => [showKey, id]));
}

export async function selectShowTitleKeys(database: Queryable): Promise<string[]> {
  return (
    await database.values<[string]>(
      sql`SELECT DISTINCT titleKey FROM media_item WHERE showTitle IS NOT NULL`,
    )
  ).flat();
}

export async function selectShowSpellings(
  database: Queryable,
  titleKeys: string[],
): Promise<ShowSpelling[]> {
  const rows = await database.values<[string, string, number | null]>(sql`
    SELECT DISTINCT titleKey, showTitle, showYear FROM media_item
    WHERE showTitle IS NOT NULL AND titleKey IN ${buildJsonList(titleKeys)}`);
  return rows.map(([titleKey, title, year]) => ({ titleKey, title, year }));
}

/** Whether an episode number exists both with and without a show year. */
export async function hasRepeatedEpisodes(database: Queryable, titleKey: string): Promise<boolean> {
  const rows = await database.values(sql`
    SELECT 1 FROM media_item WHERE showTitle IS NOT NULL AND titleKey = ${titleKey} AND episode IS NOT NULL
    GROUP BY season, episode HAVING count(showYear) BETWEEN 1 AND count(*) - 1 LIMIT 1`);
  return rows.length > 0;
}

export async function upsertShows(database: Queryable, rows: ShowRow[]): Promise<void> {
  if (rows.length > 0)
    await database.run(
      buildBulkUpsert(shows, rows, ['showKey'], ['title', 'sortTitle', 'searchText']),
    );
}

/** Each assignment is a title key, the show year of the episodes, and the key of their show. */
export async function assignEpisodesToShows(
  database: Queryable,
  assignments: [string, number | null, string][],
): Promise<void> {
  await database.run(sql`
    WITH target AS MATERIALIZED (
      SELECT item.id, show.id AS showId FROM json_each(${JSON.stringify(assignments)})
      CROSS JOIN show ON show.showKey = value ->> 2
      CROSS JOIN media_item item ON item.showTitle IS NOT NULL
        AND item.titleKey = value ->> 0 AND item.showYear IS value ->> 1
      WHERE item.showId IS NOT show.id)
    UPDATE media_item SET showId = target.showId FROM target WHERE media_item.id = target.id`);
}

/** Recomputes the counts and the artwork. A show without a poster uses that of its first season. */
export async function updateShowSummaries(database: Queryable, showKeys: string[]): Promise<void> {
  await database.run(sql`
    UPDATE show SET
      (seasonCount, episodeCount, addedAt) = (
        SELECT count(DISTINCT coalesce(season, -1)), count(DISTINCT contentKey), coalesce(max(addedAt), 0)
        FROM media_item WHERE showId = show.id),
      (artworkShareId, artworkPath, backdropPath) = (
        SELECT shareId, coalesce(showArtworkPath, item.artworkPath), showBackdropPath
        FROM media_item item JOIN file_entry ON file_entry.id = item.fileId
        WHERE showId = show.id AND coalesce(showArtworkPath, item.artworkPath, showBackdropPath) IS NOT NULL
        ORDER BY showArtworkPath IS NULL, showBackdropPath IS NULL, season = 0, season, path LIMIT 1)
    WHERE showKey IN ${buildJsonList(showKeys)}`);
}

/** `titleKeys` limits the search to the shows of those titles. `;` is the character after `:`. */
export async function deleteEmptyShows(database: Queryable, titleKeys?: string[]): Promise<void> {
  const isCandidate = titleKeys
    ? sql`id IN (SELECT show.id FROM ${buildJsonList(titleKeys)} CROSS JOIN show ON showKey BETWEEN value AND value || ';')`
    : sql`true`;
  await database.run(sql`
    DELETE FROM show WHERE ${isCandidate} AND NOT EXISTS (SELECT 1 FROM media_item WHERE showId = show.id)`);
}
