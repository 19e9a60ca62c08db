import type { VideoType } from '../../src/lib/media/types';
import { printJson } from './command';

interface ItemFields {
  type: VideoType | 'photo' | null;
  title?: string;
  year?: number | null;
  season?: number | null;
  episode?: number | null;
  endEpisode?: number | null;
}

/** Prints one line of `classify-paths` or `list-items`. */
export function printItem(
  path: string | null,
  { type, title, year, season, episode, endEpisode }: ItemFields,
): void {
  printJson({
    path,
    type,
    title: title ?? null,
    year: year ?? null,
    season: season ?? null,
    episode: episode ?? null,
    endEpisode: endEpisode ?? null,
  });
}
