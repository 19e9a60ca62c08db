import { getFileName, getParentPath } from '../media/paths';
import { hashText } from '../text/hash';

export interface IndexedVideo {
  fileId: number;
  contentKey: string;
  titleKey: string;
  year: number | null;
  /** The type, title and numbers. */
  identity: string;
  shareId: number;
  path: string;
  size: number;
  modifiedAt: number;
  addedInCrawl: number;
  seenInCrawl: number;
}

/** What a file-based content key or a download tells about a video that is no longer indexed. */
export interface OrphanedVideo extends Pick<IndexedVideo, 'contentKey' | 'size' | 'modifiedAt'> {
  nameHash: number;
}

export type MissingVideo = IndexedVideo | OrphanedVideo;

function findOnly(candidates: IndexedVideo[]): IndexedVideo | undefined {
  return candidates.every(({ contentKey }) => contentKey === candidates[0]?.contentKey)
    ? candidates[0]
    : undefined;
}

function isSameContent(first: IndexedVideo, second: IndexedVideo): boolean {
  return (
    first.identity === second.identity &&
    (first.year === second.year || first.year === null || second.year === null)
  );
}

/** Finds the file that `lost` was moved to, renamed to or replaced by, if exactly one fits. */
function findSuccessor(lost: MissingVideo, candidates: IndexedVideo[]): IndexedVideo | undefined {
  const nameHash = 'path' in lost ? hashText(getFileName(lost.path)) : lost.nameHash;
  // IDs only grow, so a file with a lower ID was not the result of this change.
  const newerVideos =
    'path' in lost ? candidates.filter(({ fileId }) => fileId > lost.fileId) : candidates;
  const copies = newerVideos.filter(
    ({ size, modifiedAt }) => size === lost.size && modifiedAt === lost.modifiedAt,
  );
  const movedVideo = findOnly(
    copies.filter(({ path }) => hashText(getFileName(path)) === nameHash),
  );
  if (movedVideo || !('path' in lost)) return movedVideo;

  // A file that was listed together with `lost` is another video, whatever its size and time.
  const renamedCopies = copies.filter(
    ({ shareId, addedInCrawl }) => shareId !== lost.shareId || addedInCrawl > lost.seenInCrawl,
  );
  const isInSameDirectory = ({ shareId, path }: IndexedVideo): boolean =>
    shareId === lost.shareId && getParentPath(path) === getParentPath(lost.path);
  return (
    findOnly(renamedCopies) ??
    findOnly(renamedCopies.filter(isInSameDirectory)) ??
    findOnly(newerVideos.filter((video) => isSameContent(video, lost) && isInSameDirectory(video)))
  );
}

/** Groups `candidates` first, so that the move of a whole library does not take quadratic time. */
export function createSuccessorFinder(
  candidates: IndexedVideo[],
): (lost: MissingVideo) => IndexedVideo | undefined {
  const groups = new Map<number | string, IndexedVideo[]>();
  for (const video of candidates) {
    for (const groupKey of [video.size, video.identity]) {
      const group = groups.get(groupKey) ?? [];
      group.push(video);
      groups.set(groupKey, group);
    }
  }
  return (lost) =>
    findSuccessor(lost, [
      ...(groups.get(lost.size) ?? []),
      ...(('path' in lost && groups.get(lost.identity)) || []),
    ]);
}
