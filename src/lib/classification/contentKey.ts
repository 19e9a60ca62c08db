import { getFileName, getParentPath } from '../media/paths';
import type { RemoteFile } from '../media/types';
import { hashText } from '../text/hash';
import { createTitleKey } from './titles';
import type { Classification } from './types';

export const FILE_KEY_PREFIX = 'file:';

type FileIdentity = Omit<RemoteFile, 'shareId'>;

export function createShowKey(titleKey: string, year: number | null): string {
  return year === null ? titleKey : `${titleKey}:${year}`;
}

/**
 * Different files can have one size and modification time, as the chunks of a recording do, so
 * the key includes the path. The crawl moves user data when only that part of the key changes.
 */
function createFileKey({ path, size, modifiedAt }: FileIdentity): string {
  const hashes = [getFileName(path), getParentPath(path)].map((text) =>
    hashText(text).toString(36),
  );
  return `${FILE_KEY_PREFIX}${size}:${modifiedAt}:${hashes.join(':')}`;
}

export function parseFileKey(contentKey: string): {
  size: number;
  modifiedAt: number;
  nameHash: number;
} {
  const [, size, modifiedAt, nameHash = ''] = contentKey.split(':');
  return { size: Number(size), modifiedAt: Number(modifiedAt), nameHash: parseInt(nameHash, 36) };
}

/** Equal for the versions of one movie or episode, and different for different videos. */
export function createContentKey(classification: Classification, file: FileIdentity): string {
  const { type, title, year, season, episode, endEpisode, episodeTitle, airDate, part } =
    classification;
  if (classification.isAmbiguous) return createFileKey(file);
  const titleAndYear = createShowKey(createTitleKey(title), year);
  const partSuffix = part === null ? '' : `:p${part}`;
  if (type === 'movie') return `movie:${titleAndYear}${partSuffix}`;
  // A show can air several programmes on one day.
  if (airDate !== null)
    return `episode:${titleAndYear}:${airDate}:${createTitleKey(episodeTitle ?? '')}${partSuffix}`;
  return `episode:${titleAndYear}:s${season ?? ''}e${episode}${endEpisode === null ? '' : `-${endEpisode}`}${partSuffix}`;
}
