import { formatDate } from '../format/dates';
import { formatCount, formatDuration, joinDetails } from '../format/units';
import { getVideoLabels } from '../format/videoLabels';
import { isFinished } from '../playback/resume';
import type { LibraryItem, LibraryShow, LibraryVideo, WatchProgress } from './types';

export function getItemKey(item: LibraryItem): string {
  return 'video' in item ? item.video.contentKey : item.showKey;
}

export function isWatched(item: LibraryItem): boolean {
  return 'video' in item ? item.progress?.finished === true : item.unwatchedCount === 0;
}

/** Returns the progress of a video that is partly watched, otherwise null. */
export function getPartialProgress(item: LibraryItem): WatchProgress | null {
  const progress = 'video' in item ? item.progress : null;
  return progress && progress.positionSec > 0 && !progress.finished && !isFinished(progress)
    ? progress
    : null;
}

/** The probed duration, or else the one that the player reported. */
export function getDurationSec({ video, progress }: LibraryVideo): number | null {
  return video.durationSec || progress?.durationSec || null;
}

export function formatTimeLeft({ positionSec, durationSec }: WatchProgress): string {
  return `${formatDuration(durationSec - positionSec)} left`;
}

/** The time left of a partly watched video, otherwise its duration; empty when that is unknown. */
export function formatRunningTime(item: LibraryVideo): string {
  const progress = getPartialProgress(item);
  if (progress) return formatTimeLeft(progress);
  const durationSec = getDurationSec(item);
  return durationSec === null ? '' : formatDuration(durationSec);
}

function formatShowExtent({ seasonCount, episodeCount }: LibraryShow): string {
  return seasonCount > 1
    ? formatCount(seasonCount, 'season')
    : formatCount(episodeCount, 'episode');
}

/** The two caption lines of an item. */
export function getItemLabels(item: LibraryItem): { title: string; subtitle: string } {
  if (!('video' in item))
    return { title: item.title, subtitle: joinDetails([item.year, formatShowExtent(item)]) };
  const { video } = item;
  if (video.type === 'homeVideo' && video.file)
    return { title: video.title, subtitle: formatDate(video.file.modifiedAt) };
  return getVideoLabels(video);
}
