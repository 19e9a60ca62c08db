import { and, eq, type SQL } from 'drizzle-orm';
import type { Video } from '../../lib/media/types';
import type { Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems, shows } from '../schema/mediaItems';
import { remoteFileColumns } from './remoteFiles';

/** A row with these columns is a `Video`. It needs left joins of `fileEntries` and `shows`. */
export const videoColumns = {
  contentKey: mediaItems.contentKey,
  type: mediaItems.type,
  title: mediaItems.title,
  year: mediaItems.year,
  showKey: shows.showKey,
  showTitle: shows.title,
  season: mediaItems.season,
  episode: mediaItems.episode,
  endEpisode: mediaItems.endEpisode,
  airDate: mediaItems.airDate,
  part: mediaItems.part,
  durationSec: mediaItems.durationSec,
  file: remoteFileColumns,
};

export const isPrimaryVersion = eq(mediaItems.isPrimary, true);

/** `condition` may refer to `mediaItems`, `fileEntries` and `shows`. */
export function selectVideos(database: Queryable, condition: SQL | undefined): Promise<Video[]> {
  return database
    .select(videoColumns)
    .from(mediaItems)
    .leftJoin(fileEntries, eq(fileEntries.id, mediaItems.fileId))
    .leftJoin(shows, eq(shows.id, mediaItems.showId))
    .where(condition);
}

/** Resolves to the primary version. */
export async function selectVideo(database: Queryable, contentKey: string): Promise<Video | null> {
  const [video] = await selectVideos(
    database,
    and(eq(mediaItems.contentKey, contentKey), isPrimaryVersion),
  );
  return video ?? null;
}
