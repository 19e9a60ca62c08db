import { and, desc, eq, inArray, isNotNull, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import type { RemoteFile, SharePath } from '../../lib/media/types';
import type { PhotoMetadata } from '../../lib/photos/photoFile';
import { MAX_PHOTO_TIME, toSortTime } from '../../lib/photos/photoTime';
import type { Database, Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';
import { photos } from '../schema/photos';
import { servers, shares } from '../schema/servers';
import { matchFileEntry, remoteFileColumns } from './remoteFiles';

/** The order of every photo at one moment. It stays valid while metadata reorders the table. */
export interface Timeline {
  /** Newest first. */
  photoIds: number[];
  /** Newest first. `startTime` is the first moment of the month, in the terms of `sortTime`. */
  months: { startTime: number; photoCount: number }[];
}

export interface TimelinePhoto {
  id: number;
  file: RemoteFile;
  sortTime: number;
  hasRaw: boolean;
  hasLiveClip: boolean;
}

interface IndexedPhoto extends Pick<
  typeof photos.$inferSelect,
  'id' | 'rawName' | 'liveClipName' | 'metadataState'
> {
  metadata: PhotoMetadata;
}

export interface PendingPhoto {
  id: number;
  file: RemoteFile;
}

const metadataColumns = {
  takenAt: photos.takenAt,
  width: photos.width,
  height: photos.height,
  orientation: photos.orientation,
  cameraMake: photos.cameraMake,
  cameraModel: photos.cameraModel,
  lens: photos.lens,
  aperture: photos.aperture,
  shutter: photos.shutter,
  iso: photos.iso,
  lat: photos.lat,
  lon: photos.lon,
};

// Steps from month to month through the index, instead of formatting the date of every photo.
const MONTHS_QUERY = sql`
  WITH RECURSIVE month(startTime, endTime) AS (
    SELECT ${Number.MAX_SAFE_INTEGER}, NULL
    UNION ALL
    SELECT (
      SELECT 1000 * strftime(
        '%s', min(max(sortTime), ${MAX_PHOTO_TIME}) / 1000.0, 'unixepoch', 'start of month'
      )
      FROM photo WHERE sortTime < month.startTime
    ), startTime
    FROM month WHERE startTime IS NOT NULL
  )
  SELECT startTime, (SELECT count(*) FROM photo WHERE sortTime >= startTime AND sortTime < endTime)
  FROM month WHERE startTime < endTime`;

// One JSON value crosses to JavaScript much faster than a row for each photo.
const PHOTO_IDS_QUERY = sql`SELECT json_group_array(id) FROM (SELECT id FROM photo ORDER BY sortTime DESC, id DESC)`;

export function selectTimeline(database: Database): Promise<Timeline> {
  return database.runTransaction(async (transaction) => {
    const monthRows = await transaction.values<[number, number]>(MONTHS_QUERY);
    const [idRow] = await transaction.values<[string]>(PHOTO_IDS_QUERY);
    return {
      photoIds: JSON.parse(idRow?.[0] ?? '[]') as number[],
      months: monthRows.map(([startTime, photoCount]) => ({ startTime, photoCount })),
    };
  });
}

/** In the order of `photoIds`, with null for a photo that no longer exists. */
export async function selectTimelinePhotos(
  database: Queryable,
  photoIds: number[],
): Promise<(TimelinePhoto | null)[]> {
  const rows = await database
    .select({
      id: photos.id,
      file: remoteFileColumns,
      sortTime: photos.sortTime,
      hasRaw: isNotNull(photos.rawName).mapWith(Boolean),
      hasLiveClip: isNotNull(photos.liveClipName).mapWith(Boolean),
    })
    .from(photos)
    .innerJoin(fileEntries, eq(fileEntries.id, photos.fileId))
    .where(inArray(photos.id, photoIds));
  const photosById = new Map(rows.map((row) => [row.id, row]));
  return photoIds.map((id) => photosById.get(id) ?? null);
}

export function selectPhoto(
  database: Queryable,
  file: SharePath,
): Promise<IndexedPhoto | undefined> {
  const { id, rawName, liveClipName, metadataState } = photos;
  return database
    .select({ id, rawName, liveClipName, metadataState, metadata: metadataColumns })
    .from(fileEntries)
    .innerJoin(photos, eq(photos.fileId, fileEntries.id))
    .where(matchFileEntry(file))
    .get();
}

/** Newest first, from shares that are online and not being crawled. */
export async function selectPendingPhotos(
  database: Queryable,
  skippedShareIds: number[],
  limit: number,
): Promise<PendingPhoto[]> {
  const readableShares = await database
    .select({ id: shares.id })
    .from(shares)
    .innerJoin(servers, eq(servers.id, shares.serverId))
    .where(
      and(
        eq(servers.status, 'online'),
        ne(shares.crawlState, 'crawling'),
        notInArray(shares.id, skippedShareIds),
      ),
    );
  if (readableShares.length === 0) return [];
  // The literal and the cross join make SQLite walk the partial index, not sort every photo.
  return database
    .select({ id: photos.id, file: remoteFileColumns })
    .from(photos)
    .crossJoin(fileEntries)
    .where(
      and(
        sql`${photos.metadataState} = 'pending'`,
        eq(fileEntries.id, photos.fileId),
        inArray(
          fileEntries.shareId,
          readableShares.map(({ id }) => id),
        ),
      ),
    )
    .orderBy(desc(photos.sortTime))
    .limit(limit);
}

/**
 * `results` is keyed by photo ID; null records that the file could not be read. It is one
 * statement, so that a large batch does not keep the screens' queries waiting.
 */
export async function updatePhotoMetadata(
  database: Queryable,
  results: Map<number, PhotoMetadata | null>,
): Promise<void> {
  const rows = [...results].map(([id, metadata]) => ({
    ...metadata,
    id,
    metadataState: metadata ? 'read' : 'failed',
    sortTime: metadata?.takenAt ? toSortTime(metadata.takenAt) : null,
  }));
  const getField = (name: string): SQL => sql`json_extract(result.value, ${`$.${name}`})`;
  const fieldNames = [...Object.keys(metadataColumns), 'metadataState'];
  await database
    .update(photos)
    .set({
      ...Object.fromEntries(fieldNames.map((name) => [name, getField(name)])),
      sortTime: sql`coalesce(${getField('sortTime')}, ${photos.sortTime})`,
    })
    .from(sql`json_each(${JSON.stringify(rows)}) AS result`)
    .where(eq(photos.id, getField('id')));
}

export async function requeueFailedPhotos(database: Queryable): Promise<void> {
  await database
    .update(photos)
    .set({ metadataState: 'pending' })
    .where(eq(photos.metadataState, 'failed'));
}
