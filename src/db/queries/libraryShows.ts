import { and, asc, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { LibraryFilter, LibraryShow, LibrarySort, PageRange } from '../../lib/library/types';
import type { Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems, shows } from '../schema/mediaItems';
import { buildJsonList } from './bulk';
import { isDownloaded, isUnwatched } from './libraryVideos';
import { countRows, selectPageIds } from './pages';
import { isPrimaryVersion } from './videos';

const isEpisodeOfShow = and(eq(mediaItems.showId, shows.id), isPrimaryVersion);

const hasDownload = sql`${shows.id} in (
  select ${mediaItems.showId} from ${mediaItems} where ${isDownloaded}
)`;

export const SHOW_CONDITION_BY_FILTER: Record<LibraryFilter, SQL | undefined> = {
  all: undefined,
  // SQLite would rewrite EXISTS as a join that visits every episode.
  unwatched: sql`(select 1 from ${mediaItems} where ${isEpisodeOfShow} and ${isUnwatched} limit 1)`,
  downloaded: hasDownload,
};

export const SHOW_ORDER_BY_SORT: Record<LibrarySort, SQL[]> = {
  title: [asc(shows.sortTitle), asc(shows.year), asc(shows.id)],
  year: [desc(shows.year), asc(shows.sortTitle), asc(shows.id)],
  dateAdded: [desc(shows.addedAt), desc(shows.id)],
};

/** `condition` and `order` refer to `shows` only. */
export async function selectShowPage(
  database: Queryable,
  condition: SQL | undefined,
  order: SQL[],
  range: PageRange,
): Promise<LibraryShow[]> {
  const pageIds = await selectPageIds(database, shows, condition, order, range);
  if (pageIds.length === 0) return [];
  return database
    .select({
      showKey: shows.showKey,
      title: shows.title,
      year: shows.year,
      seasonCount: shows.seasonCount,
      episodeCount: shows.episodeCount,
      unwatchedCount: sql<number>`sum(${isUnwatched})`,
      shareIds: sql`json_group_array(distinct ${fileEntries.shareId})
        filter (where ${fileEntries.shareId} is not null)`.mapWith((json: string): number[] =>
        JSON.parse(json),
      ),
      hasDownload: sql`coalesce(${hasDownload}, 0)`.mapWith(Boolean),
    })
    .from(shows)
    .crossJoin(mediaItems)
    .leftJoin(fileEntries, eq(fileEntries.id, mediaItems.fileId))
    .where(and(inArray(shows.id, buildJsonList(pageIds)), isEpisodeOfShow))
    .groupBy(shows.id)
    .orderBy(...order);
}

export async function selectShow(
  database: Queryable,
  showKey: string,
): Promise<LibraryShow | null> {
  const [show] = await selectShowPage(database, eq(shows.showKey, showKey), [], {
    offset: 0,
    limit: 1,
  });
  return show ?? null;
}

export function countShows(database: Queryable, condition: SQL | undefined): Promise<number> {
  return countRows(database, shows, condition);
}
