import { and, asc, desc, eq, gt, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type {
  LibraryFilter,
  LibrarySort,
  LibraryVideo,
  PageRange,
  VideoVersion,
} from '../../lib/library/types';
import type { Video, VideoType } from '../../lib/media/types';
import { FINISHED_RATIO } from '../../lib/playback/resume';
import type { Queryable } from '../database';
import { downloads } from '../schema/downloads';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems, shows } from '../schema/mediaItems';
import { playbackStates } from '../schema/playbackStates';
import { buildJsonList } from './bulk';
import { selectLibraryVideos } from './libraryVideoRows';
import { countRows, selectPageIds } from './pages';
import { renderStaticSql } from './staticSql';
import { isPrimaryVersion, videoColumns } from './videos';

export const isUnwatched = renderStaticSql(sql`not exists (
  select 1 from ${playbackStates}
  where ${playbackStates.contentKey} = ${mediaItems.contentKey} and ${playbackStates.finished}
)`);

export const isDownloaded = renderStaticSql(sql`${mediaItems.contentKey} in (
  select ${downloads.contentKey} from ${downloads} where ${downloads.state} = 'done'
)`);

const isInProgress = and(
  eq(playbackStates.finished, false),
  gt(playbackStates.positionSec, 0),
  lt(playbackStates.positionSec, sql`${playbackStates.durationSec} * ${FINISHED_RATIO}`),
);

const CONDITION_BY_FILTER: Record<LibraryFilter, SQL | undefined> = {
  all: undefined,
  unwatched: isUnwatched,
  downloaded: isDownloaded,
};

// Each order ends in `id`, so that pages never overlap.
export const VIDEO_ORDER_BY_SORT: Record<LibrarySort, SQL[]> = {
  title: [asc(mediaItems.sortTitle), asc(mediaItems.searchText), asc(mediaItems.id)],
  year: [desc(mediaItems.year), asc(mediaItems.sortTitle), asc(mediaItems.id)],
  dateAdded: [desc(mediaItems.addedAt), desc(mediaItems.id)],
};

export function createVideoCondition(type: VideoType, filter: LibraryFilter): SQL | undefined {
  return and(eq(mediaItems.type, type), isPrimaryVersion, CONDITION_BY_FILTER[filter]);
}

export async function selectLibraryVideo(
  database: Queryable,
  contentKey: string,
): Promise<LibraryVideo | null> {
  const [item] = await selectLibraryVideos(
    database,
    and(eq(mediaItems.contentKey, contentKey), isPrimaryVersion),
  );
  return item ?? null;
}

/** `condition` and `order` refer to `mediaItems` only: the joins then cover just the page. */
export async function selectVideoPage(
  database: Queryable,
  condition: SQL | undefined,
  order: SQL[],
  range: PageRange,
): Promise<LibraryVideo[]> {
  const pageIds = await selectPageIds(database, mediaItems, condition, order, range);
  if (pageIds.length === 0) return [];
  return selectLibraryVideos(database, inArray(mediaItems.id, buildJsonList(pageIds)), order);
}

export function countVideos(database: Queryable, condition: SQL | undefined): Promise<number> {
  return countRows(database, mediaItems, condition);
}

/** The most recently played comes first. `condition` may refer to `mediaItems`. */
export function selectVideosInProgress(
  database: Queryable,
  limit: number,
  condition?: SQL,
): Promise<LibraryVideo[]> {
  // Few states are in progress: the unary plus sorts those instead of reading all in index order.
  const order = desc(sql`+${playbackStates.updatedAt}`);
  // A cross join keeps `playbackStates`, which is the smaller table, as the outer loop.
  const ids = database
    .select({ id: mediaItems.id })
    .from(playbackStates)
    .crossJoin(mediaItems)
    .where(
      and(
        eq(mediaItems.contentKey, playbackStates.contentKey),
        isPrimaryVersion,
        isInProgress,
        // The unary plus keeps the join on the `contentKey` index, whatever `condition` refers to.
        sql`+(${condition})`.if(condition),
      ),
    )
    .orderBy(order)
    .limit(limit);
  return selectLibraryVideos(database, inArray(mediaItems.id, ids), [order]);
}

/** The primary version comes first, then the others by descending size. */
export async function selectVersions(
  database: Queryable,
  contentKey: string,
): Promise<VideoVersion[]> {
  const rows = await database
    .select({ ...videoColumns, width: mediaItems.width, height: mediaItems.height })
    .from(mediaItems)
    .leftJoin(fileEntries, eq(fileEntries.id, mediaItems.fileId))
    .leftJoin(shows, eq(shows.id, mediaItems.showId))
    .where(eq(mediaItems.contentKey, contentKey))
    .orderBy(desc(mediaItems.isPrimary), desc(fileEntries.size));
  return rows.map(({ width, height, ...video }) => ({ video, width, height }));
}

/** Resolves to an empty array unless `video` is one part of a movie. */
export async function selectParts(database: Queryable, video: Video): Promise<LibraryVideo[]> {
  if (video.type !== 'movie' || video.part === null) return [];
  const sortTitles = database
    .select({ sortTitle: mediaItems.sortTitle })
    .from(mediaItems)
    .where(eq(mediaItems.contentKey, video.contentKey));
  const isPart = and(
    createVideoCondition('movie', 'all'),
    inArray(mediaItems.sortTitle, sortTitles),
    sql`${mediaItems.year} is ${video.year}`,
    isNotNull(mediaItems.part),
  );
  return selectLibraryVideos(database, isPart, [asc(mediaItems.part)]);
}
