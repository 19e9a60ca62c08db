import type { VideoType } from '../media/types';

export interface Classification {
  /** An extra is a trailer, sample or bonus feature. It is not a library item. */
  type: VideoType | 'extra';
  /** For an episode, the title of its show. */
  title: string;
  /** For an episode, the year of its show. */
  year: number | null;
  season: number | null;
  episode: number | null;
  endEpisode: number | null;
  episodeTitle: string | null;
  /** A year that follows the episode's number. It can differ between the episodes of a show. */
  episodeYear: number | null;
  /** `YYYY-MM-DD`. */
  airDate: string | null;
  part: number | null;
  /** True when a different video can have the same values in all other fields. */
  isAmbiguous: boolean;
}

export interface TitleAndYear {
  title: string;
  year: number | null;
}

export type LibraryKind = 'movies' | 'tv' | 'homeVideos';
