import { and, desc, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import type { RemoteFile, Video, VideoType } from '../../lib/media/types';
import type { VideoInfo } from '../../platform/imaging';
import type { Queryable } from '../database';
import { downloads } from '../schema/downloads';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems, shows } from '../schema/mediaItems';
import { pinnedArtwork, type PinnedArtwork } from '../schema/thumbnails';
import { remoteFileColumns } from './remoteFiles';

export interface ArtworkItem {
  /** Null for a video that is not indexed. */
  id: number | null;
  contentKey: string;
  type: VideoType;
  width: number | null;
  artworkPath: string | null;
  backdropPath: string | null;
  file: RemoteFile | null;
}

type ShowArtwork = Pick<
  typeof shows.$inferSelect,
  'id' | 'artworkShareId' | 'artworkPath' | 'backdropPath'
>;

const itemColumns = {
  id: mediaItems.id,
  contentKey: mediaItems.contentKey,
  type: mediaItems.type,
  width: mediaItems.width,
  artworkPath: mediaItems.artworkPath,
  backdropPath: mediaItems.backdropPath,
  file: remoteFileColumns,
};

/** Resolves to the version whose file is `video.file`, or else to the primary version. */
export async function selectArtworkItem(
  database: Queryable,
  { contentKey, file }: Video,
): Promise<ArtworkItem | undefined> {
  const versions = await database
    .select(itemColumns)
    .from(mediaItems)
    .leftJoin(fileEntries, eq(fileEntries.id, mediaItems.fileId))
    .where(eq(mediaItems.contentKey, contentKey))
    .orderBy(desc(mediaItems.isPrimary));
  return (
    versions.find(
      (version) => version.file?.shareId === file?.shareId && version.file?.path === file?.path,
    ) ?? versions[0]
  );
}

export function selectShowArtwork(
  database: Queryable,
  showKey: string,
): Promise<ShowArtwork | undefined> {
  const { id, artworkShareId, artworkPath, backdropPath } = shows;
  return database
    .select({ id, artworkShareId, artworkPath, backdropPath })
    .from(shows)
    .where(eq(shows.showKey, showKey))
    .get();
}

/** Specials come last. */
export function selectFirstEpisodeArtwork(
  database: Queryable,
  showId: number,
): Promise<ArtworkItem | undefined> {
  return database
    .select(itemColumns)
    .from(mediaItems)
    .leftJoin(fileEntries, eq(fileEntries.id, mediaItems.fileId))
    .where(eq(mediaItems.showId, showId))
    .orderBy(
      sql`${mediaItems.season} is 0`,
      mediaItems.season,
      mediaItems.episode,
      mediaItems.airDate,
      desc(mediaItems.isPrimary),
    )
    .limit(1)
    .get();
}

export async function updateVideoInfo(
  database: Queryable,
  mediaItemId: number,
  { durationSec, width, height }: VideoInfo,
): Promise<void> {
  await database
    .update(mediaItems)
    .set({ width, height, ...(durationSec > 0 && { durationSec }) })
    .where(eq(mediaItems.id, mediaItemId));
}

export function selectPinnedArtwork(
  database: Queryable,
  subject: { contentKey: string } | { showKey: string },
  shape: PinnedArtwork['shape'],
): Promise<PinnedArtwork | undefined> {
  const isOfSubject =
    'showKey' in subject
      ? eq(pinnedArtwork.showKey, subject.showKey)
      : and(eq(downloads.contentKey, subject.contentKey), isNull(pinnedArtwork.showKey));
  return database
    .select(getTableColumns(pinnedArtwork))
    .from(pinnedArtwork)
    .innerJoin(downloads, eq(downloads.id, pinnedArtwork.downloadId))
    .where(and(isOfSubject, eq(pinnedArtwork.shape, shape)))
    .limit(1)
    .get();
}

/** The pins of the download of `contentKey`, and those whose download no longer exists. */
export function selectReleasablePins(
  database: Queryable,
  contentKey: string,
): Promise<PinnedArtwork[]> {
  return database
    .select(getTableColumns(pinnedArtwork))
    .from(pinnedArtwork)
    .leftJoin(downloads, eq(downloads.id, pinnedArtwork.downloadId))
    .where(or(eq(downloads.contentKey, contentKey), isNull(downloads.id)));
}

export function insertPinnedArtwork(
  database: Queryable,
  values: Omit<PinnedArtwork, 'id'>,
): Promise<PinnedArtwork> {
  return database.insert(pinnedArtwork).values(values).returning().get();
}

export async function deletePinnedArtwork(database: Queryable, id: number): Promise<void> {
  await database.delete(pinnedArtwork).where(eq(pinnedArtwork.id, id));
}
