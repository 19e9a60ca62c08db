import type { Preferences } from '../preferences/preferences';
import type { Video } from '../media/types';

export interface WatchProgress {
  positionSec: number;
  durationSec: number;
  finished: boolean;
}

export interface LibraryVideo {
  video: Video;
  /** Null for a video that was never played or marked. */
  progress: WatchProgress | null;
}

export interface LibraryShow {
  showKey: string;
  title: string;
  year: number | null;
  seasonCount: number;
  episodeCount: number;
  unwatchedCount: number;
  /** The shares that hold its episodes. */
  shareIds: number[];
  hasDownload: boolean;
}

export type LibraryItem = LibraryVideo | LibraryShow;

export type LibrarySection = 'movies' | 'shows' | 'homeVideos';

export type LibrarySort = Preferences['librarySort'];

export type LibraryFilter = 'all' | 'unwatched' | 'downloaded';

export interface LibraryView {
  section: LibrarySection;
  sort: LibrarySort;
  filter: LibraryFilter;
}

export interface PageRange {
  offset: number;
  limit: number;
}

/** One file of a video that the library may have in several encodes. */
export interface VideoVersion {
  video: Video;
  width: number | null;
  height: number | null;
}

export interface VideoDetail {
  progress: WatchProgress | null;
  /** The primary version comes first. */
  versions: [VideoVersion, ...VideoVersion[]];
  /** Every part of a movie that is split into several files; otherwise empty. */
  parts: LibraryVideo[];
}

export interface ShowDetail {
  show: LibraryShow;
  /** In viewing order. Null stands for the episodes that have no season. */
  seasons: (number | null)[];
  /** What the primary button plays. */
  nextEpisode: LibraryVideo;
}
