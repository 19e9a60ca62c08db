import { formatBytes, formatCount, joinDetails } from '../format/units';
import type { Video } from '../media/types';
import { createSortKey } from '../text/normalize';
import { sumBy } from './progress';
import type { Download } from './types';

export interface DownloadGroup {
  key: string;
  title: string;
  /** `3 episodes · 4.2 GB`. */
  summary: string;
  downloads: Download[];
}

function getGroupLabels({ type, showKey, showTitle }: Video): {
  key: string;
  title: string;
  noun: string;
} {
  if (showKey !== null) return { key: `show ${showKey}`, title: showTitle ?? '', noun: 'episode' };
  return type === 'movie'
    ? { key: type, title: 'Movies', noun: 'movie' }
    : { key: type, title: 'Home Videos', noun: 'video' };
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareVideos(first: Video, second: Video): number {
  return (
    (first.season ?? 0) - (second.season ?? 0) ||
    (first.episode ?? 0) - (second.episode ?? 0) ||
    compareText(first.airDate ?? '', second.airDate ?? '') ||
    compareText(createSortKey(first.title), createSortKey(second.title)) ||
    (first.part ?? 0) - (second.part ?? 0)
  );
}

/** `3 episodes · 4.2 GB`. */
export function summarizeDownloads(downloads: Download[], noun: string): string {
  return joinDetails([
    formatCount(downloads.length, noun),
    formatBytes(sumBy(downloads, ({ bytesTotal }) => bytesTotal)),
  ]);
}

/** One group for each show in title order, then movies, then home videos; each in viewing order. */
export function groupDownloads(downloads: Download[]): DownloadGroup[] {
  const groups = new Map<
    string,
    { title: string; noun: string; sortKey: string; members: Download[] }
  >();
  for (const download of downloads) {
    const { key, title, noun } = getGroupLabels(download.video);
    const typeRank = ['episode', 'movie', 'homeVideo'].indexOf(download.video.type);
    const group = groups.get(key) ?? {
      title,
      noun,
      sortKey: `${typeRank} ${createSortKey(title)}`,
      members: [],
    };
    group.members.push(download);
    groups.set(key, group);
  }
  return [...groups]
    .sort(([, first], [, second]) => compareText(first.sortKey, second.sortKey))
    .map(([key, { title, noun, members }]) => ({
      key,
      title,
      summary: summarizeDownloads(members, noun),
      downloads: members.sort((first, second) => compareVideos(first.video, second.video)),
    }));
}
