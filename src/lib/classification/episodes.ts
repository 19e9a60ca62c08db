import { normalizeSearchText } from '../text/normalize';
import type { DirectoryContext } from './directories';
import { splitSeasonFromEpisode, type EpisodeMarker } from './episodeMarkers';
import { findPart } from './parts';
import { pattern, SEPARATOR, YEAR } from './patterns';
import { findSeasonMarker } from './seasons';
import {
  cleanTitle,
  createTitleKey,
  parseEpisodeTitle,
  parseMovieTitle,
  parseShowTitle,
} from './titles';
import type { Classification, TitleAndYear } from './types';
import { createClassification, isInShow, type VideoFile } from './videoFile';

const UNKNOWN_SHOW_TITLE = 'Unknown Show';
/** An absolute number between the show's title and the season and episode. */
const SECOND_NUMBER_PATTERN = pattern`(?:\s-\s\d{2,4}(?:-\d+)?|\s(?!${YEAR})\d{2,4}-\d{2,4})[\s([-]*$`;
/** An air date, or the `Ep` of `Ep 2x03`, between the show's title and the marker. */
const TITLE_SUFFIX_PATTERN = pattern`${SEPARATOR}(?:${YEAR}${SEPARATOR}?[01]\d${SEPARATOR}?[0-3]\d\b.* | ep(?:isode)?[\s.]+)$`;
/** A bonus feature that repeats the number of its episode. */
const BONUS_LABEL_PATTERN = pattern`\b(?:
  behind[\s.-]?the[\s.-]?scenes | making[\s.-]of | deleted[\s.-]scenes? | commentary | featurettes? | bloopers | outtakes |
  gag[\s.-]reel | bonus | extras | recap | preview | promo | inside[\s.]the[\s.]episode | cast[\s.]interviews?
)\b`;
/** `S01E01a` and `05.5` are videos of their own beside `S01E01` and `05`. */
const SUBDIVISION_PATTERN = /^(?:[a-d]|\.\d)(?![\da-z])/i;
const EPISODE_YEAR_PATTERN = pattern`^[\s.]\(?(${YEAR})(?:[.)]|\s\d|$)`;
const FIRST_YEAR_SEASON = 1900;

/** Whether `title` is the directory's title shortened, or prefixed with a release group. */
function isAbbreviation(title: string, directoryKey: string): boolean {
  if (/^[a-z\d]+-/.test(title)) return true;
  return (
    /^[a-z\d]{2,8}$/i.test(title) &&
    new RegExp([...title].join('.*?'), 'i').test(`the${directoryKey}`)
  );
}

/** The title in the file name wins, unless its directory has a fuller form of it. */
function resolveShow(named: TitleAndYear, { show, season }: DirectoryContext): TitleAndYear {
  if (show === null || show.title === '') return named;
  if (named.title === '' || named.title === show.title)
    return { title: show.title, year: named.year ?? show.year };
  const key = createTitleKey(named.title);
  const directoryKey = createTitleKey(show.title);
  if (key === directoryKey) {
    return {
      title: named.title.length > show.title.length ? named.title : show.title,
      year: named.year ?? show.year,
    };
  }
  if (key === `${directoryKey}${show.year}` || `${key}${named.year}` === directoryKey) return show;
  const isQualified = directoryKey.startsWith(key) && /\([\w ]+\)$/.test(show.title);
  const isShortened =
    season !== null && (directoryKey.startsWith(key) || isAbbreviation(named.title, directoryKey));
  return isQualified || isShortened ? show : named;
}

/** Reads the show, and the season in `Title Season 2 (2019) - 11`, from the text before a marker. */
function parsePrefix({ prefix, season }: EpisodeMarker): {
  show: TitleAndYear;
  season: number | null;
} {
  const seasonMarker = findSeasonMarker(prefix);
  // In "Series 13 - S01E01", the title only looks like a season.
  if (
    !seasonMarker ||
    (seasonMarker.prefix === '' && season !== null && season !== seasonMarker.season)
  ) {
    const title = prefix.replace(TITLE_SUFFIX_PATTERN, '');
    return {
      show: parseShowTitle(season === null ? title : title.replace(SECOND_NUMBER_PATTERN, '')),
      season,
    };
  }
  // The year after a season is that of the season, which must not split the show.
  return { show: parseShowTitle(seasonMarker.prefix), season: season ?? seasonMarker.season };
}

/** Reads the season of `Title Episode 2 Season 1`. */
function findTrailingSeason({ suffix }: EpisodeMarker): number | null {
  const seasonMarker = findSeasonMarker(suffix);
  return seasonMarker && /^[\s.,]*$/.test(seasonMarker.prefix) ? seasonMarker.season : null;
}

/** In `TV/Show/Season 1/The Storm - S01E02`, the text before the marker titles the episode. */
function isEpisodeTitleFirst({ directory, library }: VideoFile, marker: EpisodeMarker): boolean {
  const { show, season, isNested } = directory;
  if (library !== 'tv' || show === null || season === null || isNested) return false;
  if (marker.suffix !== '' || !marker.prefix.endsWith(' - ')) return false;
  const showWords = normalizeSearchText(show.title).split(' ');
  return !normalizeSearchText(marker.prefix)
    .split(' ')
    .some((word) => word !== 'the' && showWords.includes(word));
}

export function describeEpisode(file: VideoFile, foundMarker: EpisodeMarker): Classification {
  const { directory } = file;
  const marker = isEpisodeTitleFirst(file, foundMarker)
    ? { ...foundMarker, prefix: '', suffix: ` ${foundMarker.prefix}` }
    : foundMarker;
  const parsed = parsePrefix(marker);
  // "[Group] 05 - Title" has no other place for the show.
  const isTitleLast =
    parsed.show.title === '' &&
    directory.show === null &&
    parsed.season === null &&
    directory.season === null;
  const show = isTitleLast ? parseShowTitle(marker.suffix) : resolveShow(parsed.show, directory);
  const season = parsed.season ?? directory.season ?? findTrailingSeason(marker);
  const { episode, endEpisode } =
    season === null || marker.season !== null ? marker : splitSeasonFromEpisode(marker, season);
  // Each disc, each kind of special and each story arc can count from 1.
  const isNamedByDirectory = parsed.show.title === '' && !isTitleLast;
  const isInSubdirectory =
    directory.isNested &&
    createTitleKey(directory.show?.title ?? '') !== createTitleKey(show.title);
  const isArc = season === null && (isNamedByDirectory || isInSubdirectory);
  const isNumberedLocally =
    marker.season === null &&
    marker.airDate === null &&
    (directory.disc !== null || season === 0 || isArc);
  const episodeTitle = isTitleLast ? null : parseEpisodeTitle(marker.suffix);
  // The number of a special, and the key of a dated episode, already identify a bonus feature.
  const isBonus =
    season !== 0 && marker.airDate === null && BONUS_LABEL_PATTERN.test(episodeTitle ?? '');
  return createClassification({
    type: 'episode',
    title: show.title || UNKNOWN_SHOW_TITLE,
    year: show.year,
    season,
    episode,
    endEpisode,
    episodeTitle,
    episodeYear: Number(EPISODE_YEAR_PATTERN.exec(marker.suffix)?.[1]) || null,
    airDate: marker.airDate,
    part: findPart(marker.suffix),
    isAmbiguous:
      show.title === '' ||
      episode === 0 ||
      isNumberedLocally ||
      isBonus ||
      SUBDIVISION_PATTERN.test(marker.suffix),
  });
}

/** Outside a TV library, `Football/Season 2019` and `Open Season 2 (2008)` are no seasons. */
export function isUnnumberedInSeason(file: VideoFile): boolean {
  const {
    name,
    library,
    directory: { season },
  } = file;
  if (season === null || !isInShow(file)) return false;
  return (
    library === 'tv' ||
    (season < FIRST_YEAR_SEASON && parseMovieTitle(name.text, name.tagIndex).year === null)
  );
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
