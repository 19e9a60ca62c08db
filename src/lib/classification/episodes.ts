import type { DirectoryContext } from './directories';
import type { EpisodeMarker } from './episodeMarkers';
import { findPart } from './parts';
import { pattern, SEASON_WORD, SEPARATOR } from './patterns';
import { cleanTitle, createTitleKey, parseEpisodeTitle, parseShowTitle } from './titles';
import type { Classification, TitleAndYear } from './types';
import { createClassification, type VideoFile } from './videoFile';

const UNKNOWN_SHOW_TITLE = 'Unknown Show';
const TRAILING_SEASON_PATTERN = pattern`(?:^|[\s.([-])(?:${SEASON_WORD}${SEPARATOR}?|s)(\d{1,2})[\s.\])-]*$`;
/** `S01E01a` and `05.5` are videos of their own beside `S01E01` and `05`. */
const SUBDIVISION_PATTERN = /^(?:[a-d]|\.\d)(?![\da-z])/i;

/** Whether `key` is `directoryKey` shortened, or prefixed with a release group. */
function isAbbreviation(title: string, key: string, directoryKey: string): boolean {
  if (/^[a-z\d]+-/.test(title)) return true;
  if (!/^[a-z\d]{2,8}$/.test(key) || title.includes(' ')) return false;
  return new RegExp([...key].join('.*?')).test(`the${directoryKey}`);
}

function resolveShow(named: TitleAndYear, { show, season }: DirectoryContext): TitleAndYear {
  if (show === null || show.title === '') return named;
  if (named.title === '') return show;
  const key = createTitleKey(named.title);
  const directoryKey = createTitleKey(show.title);
  if (key === directoryKey)
    return {
      title: named.title.length > show.title.length ? named.title : show.title,
      year: named.year ?? show.year,
    };
  if (key === `${directoryKey}${show.year}` || `${key}${named.year}` === directoryKey) return show;
  const isQualified = directoryKey.startsWith(key) && /\(\w+\)$/.test(show.title);
  const isShortened =
    season !== null &&
    (directoryKey.startsWith(key) || isAbbreviation(named.title, key, directoryKey));
  return isQualified || isShortened ? show : named;
}

export function describeEpisode({ directory }: VideoFile, marker: EpisodeMarker): Classification {
  const seasonMatch = TRAILING_SEASON_PATTERN.exec(marker.prefix);
  const show = resolveShow(parseShowTitle(marker.prefix.slice(0, seasonMatch?.index)), directory);
  const namedSeason = marker.season ?? (seasonMatch ? Number(seasonMatch[1]) : null);
  const isNumberedPerDisc = marker.season === null && directory.disc !== null;
  return createClassification({
    type: 'episode',
    title: show.title || UNKNOWN_SHOW_TITLE,
    year: show.year,
    season: namedSeason ?? directory.season,
    episode: marker.episode,
    endEpisode: marker.endEpisode,
    episodeTitle: parseEpisodeTitle(marker.suffix),
    airDate: marker.airDate,
    part: findPart(marker.suffix),
    isAmbiguous:
      show.title === '' ||
      marker.episode === 0 ||
      isNumberedPerDisc ||
      SUBDIVISION_PATTERN.test(marker.suffix),
  });
}

export function describeUnnumberedEpisode({ name, stem, directory }: VideoFile): Classification {
  const show = directory.show ?? parseShowTitle(name.text);
  return createClassification({
    type: 'episode',
    title: show.title || UNKNOWN_SHOW_TITLE,
    year: show.year,
    season: directory.season,
    episodeTitle: cleanTitle(name.text.slice(0, name.tagIndex)) || stem,
    isAmbiguous: true,
  });
}
