import { parseISO } from 'date-fns/parseISO';
import type { Video } from '../media/types';
import { formatDate } from './dates';
import { joinDetails } from './units';

type EpisodeNumber = Pick<Video, 'season' | 'episode' | 'endEpisode' | 'airDate'>;

/** `S1 E2`, `S1 E2–3`, `E679` or `5 Mar 2024`; empty for a video that has no number. */
export function formatEpisodeNumber({
  season,
  episode,
  endEpisode,
  airDate,
}: EpisodeNumber): string {
  if (episode === null) return airDate === null ? '' : formatDate(parseISO(airDate));
  const range = endEpisode === null ? `E${episode}` : `E${episode}–${endEpisode}`;
  return season === null ? range : `S${season} ${range}`;
}

export function formatSeason(season: number | null): string {
  if (season === null) return 'Episodes';
  return season === 0 ? 'Specials' : `Season ${season}`;
}

/** The two lines that name a video outside its show: the show or title, then the rest. */
export function getVideoLabels(video: Video): { title: string; subtitle: string } {
  if (video.showTitle === null) {
    return {
      title: video.title,
      subtitle: joinDetails([video.year, video.part !== null && `Part ${video.part}`]),
    };
  }
  const episodeNumber = formatEpisodeNumber(video);
  const episodeTitle = video.title !== episodeNumber && video.title;
  return { title: video.showTitle, subtitle: joinDetails([episodeNumber, episodeTitle]) };
}
