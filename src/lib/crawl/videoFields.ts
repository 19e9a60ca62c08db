import type { mediaItems } from '../../db/schema/mediaItems';
import { createContentKey, createShowKey } from '../classification/contentKey';
import { createTitleKey } from '../classification/titles';
import type { Classification } from '../classification/types';
import { formatEpisodeNumber } from '../format/videoLabels';
import { getStem } from '../media/paths';
import type { RemoteFile, Video } from '../media/types';
import { createSortKey, normalizeSearchText } from '../text/normalize';

type NamedFields =
  | 'contentKey'
  | 'type'
  | 'title'
  | 'year'
  | 'season'
  | 'episode'
  | 'endEpisode'
  | 'airDate'
  | 'part'
  | 'showTitle';

/** The columns of a media item that follow from the file alone. */
export type VideoFields = Pick<
  typeof mediaItems.$inferSelect,
  NamedFields | 'showYear' | 'titleKey' | 'sortTitle' | 'searchText'
>;

function getEpisodeLabel(classification: Classification): string {
  const { episode, endEpisode } = classification;
  if (episode === null) return formatEpisodeNumber(classification);
  return endEpisode === null ? `Episode ${episode}` : `Episodes ${episode}–${endEpisode}`;
}

/** The year of a dated episode is that of its air date. */
export function getVideoYear({ airDate, year, episodeYear }: Classification): number | null {
  return airDate === null ? (year ?? episodeYear) : Number(airDate.slice(0, 4));
}

/** An extra, which is played only from Browse, becomes a home video. */
export function createVideo(classification: Classification, file: RemoteFile): Video {
  const { type, title, year, season, episode, endEpisode, episodeTitle, airDate, part } =
    classification;
  const isEpisode = type === 'episode';
  return {
    contentKey: createContentKey(classification, file),
    type: type === 'extra' ? 'homeVideo' : type,
    title: isEpisode ? (episodeTitle ?? getEpisodeLabel(classification)) : title,
    year: getVideoYear(classification),
    showKey: isEpisode ? createShowKey(createTitleKey(title), year) : null,
    showTitle: isEpisode ? title : null,
    season,
    episode,
    endEpisode,
    airDate,
    part,
    durationSec: null,
    file,
  };
}

export function createVideoFields(video: Video): VideoFields {
  const { title, year, season, episode, airDate, showTitle } = video;
  const showYear = /:(\d{4})$/.exec(video.showKey ?? '')?.[1];
  const stem = video.file === null ? title : getStem(video.file.path);
  return {
    contentKey: video.contentKey,
    type: video.type,
    title,
    year,
    season,
    episode,
    endEpisode: video.endEpisode,
    airDate,
    part: video.part,
    showTitle,
    showYear: showYear === undefined ? null : Number(showYear),
    titleKey: createTitleKey(showTitle ?? title),
    sortTitle: createSortKey(
      showTitle === null ? title : `${showTitle} ${season ?? 0} ${episode ?? airDate ?? title}`,
    ),
    searchText: normalizeSearchText(
      `${title} ${showTitle ?? ''} ${year ?? ''} ${stem === title ? '' : stem}`,
    ),
  };
}
