import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { selectDirectoryRules } from '../../db/queries/directoryRules';
import { matchFileEntry } from '../../db/queries/remoteFiles';
import { selectShare } from '../../db/queries/servers';
import { selectVideos } from '../../db/queries/videos';
import { fileEntries } from '../../db/schema/fileEntries';
import { classifyPath } from '../../lib/classification/classifyPath';
import { isInSubtree } from '../../lib/crawl/scope';
import { createVideo } from '../../lib/crawl/videoFields';
import { joinPath } from '../../lib/media/paths';
import type { RemoteFile, Video } from '../../lib/media/types';

/** An unindexed file gets the content key that a crawl would give it. An extra is a home video. */
export async function describeVideo(database: Queryable, file: RemoteFile): Promise<Video> {
  const isSameVersion = and(
    eq(fileEntries.size, file.size),
    eq(fileEntries.modifiedAt, file.modifiedAt),
  );
  const [indexedVideo] = await selectVideos(database, and(matchFileEntry(file), isSameVersion));
  if (indexedVideo) return indexedVideo;

  const share = await selectShare(database, file.shareId);
  const rules = await selectDirectoryRules(database, file.shareId);
  const nearestRule = rules.filter(({ path }) => isInSubtree(file.path, path)).pop()?.rule ?? null;
  const classification = classifyPath(
    joinPath(share?.name ?? '', file.path),
    nearestRule === 'excluded' ? null : nearestRule,
  );
  return createVideo(classification, file);
}
