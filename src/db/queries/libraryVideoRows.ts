import { sql, type SQL } from 'drizzle-orm';
import type { LibraryVideo, WatchProgress } from '../../lib/library/types';
import type { RemoteFile, Video } from '../../lib/media/types';
import type { Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems, shows } from '../schema/mediaItems';
import { playbackStates } from '../schema/playbackStates';
import { createOrderClause, createWhereClause } from './pages';
import { renderStaticSql } from './staticSql';
import { videoColumns } from './videos';

// Drizzle's row mapping takes over 20 ms for 1,000 videos without a JIT, so these rows bypass it.

const { file: fileColumns, ...itemColumns } = videoColumns;
const { positionSec, durationSec, finished } = playbackStates;
const progressColumns = { positionSec, durationSec, finished };

const ITEM_FIELD_NAMES = Object.keys(itemColumns);
const FILE_FIELD_NAMES = Object.keys(fileColumns);
const PROGRESS_FIELD_NAMES = Object.keys(progressColumns);

const selectClause = renderStaticSql(sql`
  select ${sql.join([itemColumns, fileColumns, progressColumns].flatMap(Object.values), sql`, `)}
  from ${mediaItems}
  left join ${fileEntries} on ${fileEntries.id} = ${mediaItems.fileId}
  left join ${shows} on ${shows.id} = ${mediaItems.showId}
  left join ${playbackStates} on ${playbackStates.contentKey} = ${mediaItems.contentKey}
`);

/** Removes one leading value from `row` for each of `fieldNames`. */
function shiftFields<Fields>(row: unknown[], fieldNames: string[]): Fields {
  const fields: Record<string, unknown> = {};
  for (const fieldName of fieldNames) fields[fieldName] = row.shift();
  return fields as Fields;
}

function parseRow(row: unknown[]): LibraryVideo {
  const video = shiftFields<Video>(row, ITEM_FIELD_NAMES);
  const file = shiftFields<RemoteFile>(row, FILE_FIELD_NAMES);
  const progress = shiftFields<WatchProgress>(row, PROGRESS_FIELD_NAMES);
  // A left join without a match yields null in every column.
  video.file = file.path === null ? null : file;
  if (progress.finished === null) return { video, progress: null };
  return { video, progress: { ...progress, finished: Boolean(progress.finished) } };
}

/** `condition` and `order` may refer to `mediaItems`, `fileEntries`, `shows` and `playbackStates`. */
export async function selectLibraryVideos(
  database: Queryable,
  condition: SQL | undefined,
  order: SQL[] = [],
): Promise<LibraryVideo[]> {
  const rows = await database.values(
    sql`${selectClause} ${createWhereClause(condition)} ${createOrderClause(order)}`,
  );
  return rows.map(parseRow);
}
