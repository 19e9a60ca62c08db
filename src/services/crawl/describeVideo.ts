import type { Queryable } from '../../db/database';
import { selectDirectoryRules } from '../../db/queries/directoryRules';
import { selectShare } from '../../db/queries/servers';
import { selectVideoOfFile } from '../../db/queries/userDataMoves';
import { classifyPath } from '../../lib/classification/classifyPath';
import { isInSubtree } from '../../lib/crawl/scope';
import { createVideo } from '../../lib/crawl/videoFields';
import { joinPath } from '../../lib/media/paths';
import type { RemoteFile, Video } from '../../lib/media/types';

/** An unindexed file gets the content key that a crawl would give it. An extra is a home video. */
export async function describeVideo(database: Queryable, file: RemoteFile): Promise<Video> {
  const indexedVideo = await selectVideoOfFile(database, file, []);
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
