import { and, asc, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { LibraryVideo } from '../../lib/library/types';
import type { Queryable } from '../database';
import { mediaItems, shows } from '../schema/mediaItems';
import { playbackStates } from '../schema/playbackStates';
import { isUnwatched, selectLibraryVideos, selectVideoPage } from './libraryVideos';
import { isPrimaryVersion } from './videos';

const FIRST_ROW = { offset: 0, limit: 1 };

const isSpecial = sql`(${mediaItems.season} is 0)`;

/** Text that sorts a show's episodes in viewing order, with the specials last. */
const episodePosition = sql`printf(
  '%d %05d %06d %10s %02d %d',
  ${isSpecial}, ${mediaItems.season}, ${mediaItems.episode}, ${mediaItems.airDate}, ${mediaItems.part}, ${mediaItems.id}
)`;

export function createEpisodeCondition(showKey: string): SQL | undefined {
  const showId = sql`(select ${shows.id} from ${shows} where ${shows.showKey} = ${showKey})`;
  return and(eq(mediaItems.showId, showId), isPrimaryVersion);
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

/**
 * For each of the `showLimit` most recently watched shows, the episode after the furthest watched
 * one, most recent first. Specials do not count. `condition` may refer to `mediaItems`.
 */
export async function selectNextEpisodes(
  database: Queryable,
  showLimit: number,
  condition?: SQL,
): Promise<LibraryVideo[]> {
  const isRegularEpisode = sql`${isPrimaryVersion} and not ${isSpecial}`;
  const rows = await database.values<[number | null, string]>(sql`
    with watched_show as materialized (
      select ${mediaItems.showId} as id, max(${playbackStates.updatedAt}) as watched_at
      from ${playbackStates} cross join ${mediaItems} using (${sql.identifier(mediaItems.contentKey.name)})
      where ${and(eq(playbackStates.finished, true), sql`${mediaItems.showId} is not null`, condition)}
      group by ${mediaItems.showId} order by watched_at desc limit ${showLimit}
    ), furthest as materialized (
      select id, watched_at, (
        select max(${episodePosition}) from ${mediaItems}
        where ${mediaItems.showId} = watched_show.id and ${isRegularEpisode} and not ${isUnwatched}
      ) as position from watched_show
    )
    select (
      select ${mediaItems.id} from ${mediaItems}
      where ${mediaItems.showId} = furthest.id and ${isRegularEpisode} and ${episodePosition} > position
      order by ${episodePosition} limit 1
    ), (select ${shows.showKey} from ${shows} where ${shows.id} = furthest.id)
    from furthest order by watched_at desc
  `);
  const episodeIds = rows.flatMap(([episodeId]) => episodeId ?? []);
  const episodes = await selectLibraryVideos(database, inArray(mediaItems.id, episodeIds));
  return rows.flatMap(([, showKey]) => episodes.filter(({ video }) => video.showKey === showKey));
}
