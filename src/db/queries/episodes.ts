import { and, asc, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { LibraryVideo } from '../../lib/library/types';
import type { Queryable } from '../database';
import { mediaItems, shows } from '../schema/mediaItems';
import { playbackStates } from '../schema/playbackStates';
import { buildJsonList } from './bulk';
import { selectLibraryVideos } from './libraryVideoRows';
import { isUnwatched, selectVideoPage } from './libraryVideos';
import { renderStaticSql } from './staticSql';
import { isPrimaryVersion } from './videos';

const FIRST_ROW = { offset: 0, limit: 1 };
/** Next Up looks for shows among this many of the latest watched videos. */
const RECENT_STATE_LIMIT = 1500;

const isSpecial = sql`(${mediaItems.season} is 0)`;

/** Text that sorts a show's episodes in viewing order, with the specials last. Unnumbered ones sort by title. */
const episodePosition = renderStaticSql(sql`printf(
  '%d %05d %06d %10s %02d %s  %d',
  ${isSpecial}, ${mediaItems.season}, ${mediaItems.episode}, ${mediaItems.airDate}, ${mediaItems.part},
  ${mediaItems.sortTitle}, ${mediaItems.id}
)`);

function createShowId(showKey: string): SQL {
  return sql`(select ${shows.id} from ${shows} where ${shows.showKey} = ${showKey})`;
}

export function createEpisodeCondition(showKey: string): SQL | undefined {
  return and(eq(mediaItems.showId, createShowId(showKey)), isPrimaryVersion);
}

export async function selectSeasons(
  database: Queryable,
  showKey: string,
): Promise<(number | null)[]> {
  const rows = await database
    .selectDistinct({ season: mediaItems.season })
    .from(mediaItems)
    .where(createEpisodeCondition(showKey))
    .orderBy(isSpecial, mediaItems.season);
  return rows.map(({ season }) => season);
}

export function selectSeasonEpisodes(
  database: Queryable,
  showKey: string,
  season: number | null,
): Promise<LibraryVideo[]> {
  const condition = and(createEpisodeCondition(showKey), sql`${mediaItems.season} is ${season}`);
  return selectLibraryVideos(database, condition, [episodePosition]);
}

export async function selectEpisodeKeys(database: Queryable, showKey: string): Promise<string[]> {
  const rows = await database
    .select({ contentKey: mediaItems.contentKey })
    .from(mediaItems)
    .where(createEpisodeCondition(showKey));
  return rows.map(({ contentKey }) => contentKey);
}

/** The first unwatched episode, or the first of all when every one is watched. */
export async function selectFirstEpisode(
  database: Queryable,
  showKey: string,
): Promise<LibraryVideo | null> {
  const order = [desc(isUnwatched), episodePosition];
  const [episode] = await selectVideoPage(
    database,
    createEpisodeCondition(showKey),
    order,
    FIRST_ROW,
  );
  return episode ?? null;
}

/** Regular episodes and specials are separate sequences: a finale does not lead into a special. */
export async function selectAdjacentEpisode(
  database: Queryable,
  { showKey, contentKey, season }: { showKey: string; contentKey: string; season: number | null },
  direction: 'previous' | 'next',
): Promise<LibraryVideo | null> {
  const ownPosition = sql`(
    select ${episodePosition} from ${mediaItems}
    where ${mediaItems.contentKey} = ${contentKey} and ${isPrimaryVersion}
  )`;
  const isNext = direction === 'next';
  const condition = and(
    createEpisodeCondition(showKey),
    eq(isSpecial, Number(season === 0)),
    isNext ? sql`${episodePosition} > ${ownPosition}` : sql`${episodePosition} < ${ownPosition}`,
  );
  const order = [isNext ? asc(episodePosition) : desc(episodePosition)];
  const [episode] = await selectVideoPage(database, condition, order, FIRST_ROW);
  return episode ?? null;
}

/** The ID of the regular episode after the furthest watched one of a show, or null. */
function createNextEpisodeId(showId: SQL): SQL {
  const isRegularEpisode = sql`${mediaItems.showId} = ${showId} and ${isPrimaryVersion} and not ${isSpecial}`;
  // The derived table is computed once per show, where a scalar subquery would run per episode.
  return sql`(
    select ${mediaItems.id}
    from (
      select max(${episodePosition}) as position from ${mediaItems} where ${isRegularEpisode} and not ${isUnwatched}
    ) as furthest cross join ${mediaItems}
    where ${isRegularEpisode} and ${episodePosition} > furthest.position
    order by ${episodePosition} limit 1
  )`;
}

export async function selectNextEpisode(
  database: Queryable,
  showKey: string,
): Promise<LibraryVideo | null> {
  const [episode] = await selectLibraryVideos(
    database,
    eq(mediaItems.id, createNextEpisodeId(createShowId(showKey))),
  );
  return episode ?? null;
}

/** The next episodes of the `showLimit` most recently watched shows, most recent first. */
export async function selectNextEpisodes(
  database: Queryable,
  showLimit: number,
): Promise<LibraryVideo[]> {
  // Unlike GROUP BY, DISTINCT streams in recency order and stops at `showLimit`. The cross joins keep that order.
  const rows = await database.values<[number | null, string]>(sql`
    with recent_state as (
      select contentKey from ${playbackStates} where ${playbackStates.finished}
      order by ${playbackStates.updatedAt} desc limit ${RECENT_STATE_LIMIT}
    ), watched_show as materialized (
      select distinct ${mediaItems.showId} as id
      from recent_state cross join ${mediaItems} using (contentKey)
      where ${mediaItems.showId} is not null limit ${showLimit}
    )
    select ${createNextEpisodeId(sql`watched_show.id`)}, ${shows.showKey}
    from watched_show cross join ${shows} using (id)
  `);
  const episodeIds = rows.flatMap(([episodeId]) => episodeId ?? []);
  const episodes = await selectLibraryVideos(
    database,
    inArray(mediaItems.id, buildJsonList(episodeIds)),
  );
  return rows.flatMap(([, showKey]) => episodes.filter(({ video }) => video.showKey === showKey));
}
