import {
  AFTER_SHOW_TITLE_PATTERNS,
  BARE_NUMBER_PATTERNS,
  COMPACT_NUMBER_PATTERNS,
  CROSS_PATTERNS,
  DASHED_NUMBER_PATTERNS,
  findEpisodeMarker,
  LABELLED_NUMBER_PATTERNS,
  LEADING_NUMBER_PATTERNS,
  LEADING_SEASON_PATTERNS,
  MINISERIES_PATTERNS,
  PADDED_NUMBER_PATTERNS,
  REPEATED_SEASON_PATTERNS,
  SEASON_AND_EPISODE_PATTERNS,
  SINGLE_DIGIT_PATTERNS,
  splitSeasonFromEpisode,
  type EpisodeMarker,
} from './episodeMarkers';
import { findAirDateMarker } from './airDates';
import { findPart } from './parts';
import { pattern, YEAR } from './patterns';
import { hasBroadcastTag, hasSourceTag } from './releaseTags';
import { createTitleKey, findBracketedYear } from './titles';
import { isInShow, type VideoFile } from './videoFile';

// Each function finds one kind of episode marker, where the file's context makes it credible.

const YEAR_PATTERN = pattern`\b${YEAR}\b`;

/** `Film.1995.1of2`. */
const MOVIE_PART_PATTERN = pattern`${YEAR}\W+\d\s?of\s?\d\b`;

/** The distance of a relay race, such as `4x50` and `4x100m`, or the aspect ratio of an export. */
const MEASUREMENT_PATTERN = pattern`\b(?:4\s?[x×]\s?(?:50|[1248]00) | \d\d?[x×]\d{2,3}m | (?:16|21)[x×]9 | 4[x×][35])\b`;

/** A random name, or the `group-abbreviation` of a file whose directory has the full name. */
const OBFUSCATED_NAME_PATTERN = /^(?:(?=.*\d)(?=.*[a-z])[A-Za-z\d]{8,}|[a-z\d]+-[a-z\d.-]+)$/;

const AFTER_TITLE_PATTERNS = [...DASHED_NUMBER_PATTERNS, ...BARE_NUMBER_PATTERNS];
const NUMBER_FIRST_PATTERNS = [
  ...LEADING_SEASON_PATTERNS,
  ...LEADING_NUMBER_PATTERNS,
  ...AFTER_TITLE_PATTERNS,
];
const TITLE_FIRST_PATTERNS = [
  ...LEADING_SEASON_PATTERNS,
  ...AFTER_TITLE_PATTERNS,
  ...LEADING_NUMBER_PATTERNS,
];

function getTextBeforeTags({ name }: VideoFile): string {
  return name.text.slice(0, name.tagIndex);
}

/** Outside a show's directory, a bare number or a date can belong to a movie or a home video. */
function canBeLooseEpisode({ name, library, directory }: VideoFile): boolean {
  return (
    library === 'tv' ||
    (library === null && !directory.isPersonal && !MOVIE_PART_PATTERN.test(name.text))
  );
}

export function findSeasonAndEpisode({ name }: VideoFile): EpisodeMarker | null {
  return findEpisodeMarker(name.text, SEASON_AND_EPISODE_PATTERNS);
}

export function findCrossMarker(file: VideoFile): EpisodeMarker | null {
  const marker = findEpisodeMarker(file.name.text, CROSS_PATTERNS);
  if (!marker || isInShow(file)) return marker;
  // "4x4 (2019)" and "10x10 2018" are movies, and "4x4 trip" is a home video.
  const isTitle =
    marker.prefix === '' && (file.library === 'movies' || /^[\s.([]*\d{4}\b/.test(marker.suffix));
  const isDimension =
    /\b[2-9][x×]\d\b/i.test(file.name.text) &&
    (marker.season === marker.episode || !canBeLooseEpisode(file));
  const isMeasurement =
    !file.isRipContainer &&
    !hasSourceTag(file.name.text) &&
    (MEASUREMENT_PATTERN.test(file.name.text) ||
      /[a-z]$/i.test(marker.prefix) ||
      (file.directory.isPersonal && !/[x×]0\d/i.test(file.name.text)));
  return isTitle || isDimension || isMeasurement ? null : marker;
}

/** The directory of a release names its episode, while a pack names a range of other files. */
export function findSingleEpisodeDirectory({
  directory: { episodeMarker },
}: VideoFile): EpisodeMarker | null {
  return episodeMarker?.endEpisode === null ? episodeMarker : null;
}

export function findLabelledNumber(file: VideoFile): EpisodeMarker | null {
  const marker = findEpisodeMarker(file.name.text, LABELLED_NUMBER_PATTERNS);
  if (!marker || isInShow(file)) return marker;
  // "Star Voyage Episode 4 (1977)" is a movie.
  const isTitle = YEAR_PATTERN.test(marker.suffix) && /episode[\s.]\d\b/i.test(file.name.text);
  return isTitle || !canBeLooseEpisode(file) ? null : marker;
}

export function findAirDate(file: VideoFile): EpisodeMarker | null {
  const { name } = file;
  if (!isInShow(file) && !canBeLooseEpisode(file)) return null;
  const marker = findAirDateMarker(name.text, hasBroadcastTag(name.text));
  if (!marker || isInShow(file)) return marker;
  const isRelease =
    hasSourceTag(name.text) || file.isRipContainer || findBracketedYear(marker.prefix) !== null;
  if (marker.prefix === '') return hasBroadcastTag(name.text) ? marker : null;
  return isRelease || (name.hasTags && !name.text.includes(' ')) ? marker : null;
}

/** With a year, `Title Part 2` is a movie that was recorded from television. */
export function findMiniseriesPart(file: VideoFile): EpisodeMarker | null {
  const { text } = file.name;
  if (!hasBroadcastTag(text) || !canBeLooseEpisode(file) || YEAR_PATTERN.test(text)) return null;
  return findEpisodeMarker(getTextBeforeTags(file), MINISERIES_PATTERNS);
}

/** Skips the show's title where the name repeats it, because the title can contain a number. */
function findBareNumber(file: VideoFile): EpisodeMarker | null {
  const { show, season } = file.directory;
  const text = getTextBeforeTags(file);
  const title = show?.title.toLowerCase() ?? '';
  const offset =
    title !== '' && text.replace(/\./g, ' ').toLowerCase().startsWith(`${title} `)
      ? title.length
      : 0;
  const isNumberFirst = (show !== null || season !== null) && !file.name.isFansub;

  const remainder = text.slice(offset);
  const marker =
    findEpisodeMarker(remainder, isNumberFirst ? NUMBER_FIRST_PATTERNS : TITLE_FIRST_PATTERNS) ??
    (offset > 0 && season !== null
      ? findEpisodeMarker(remainder, AFTER_SHOW_TITLE_PATTERNS)
      : null);
  return marker && { ...marker, prefix: text.slice(0, offset) + marker.prefix };
}

export function findNumberInSeason(file: VideoFile): EpisodeMarker | null {
  const { season } = file.directory;
  if (season === null || !isInShow(file)) return null;
  const seasonMarker = findEpisodeMarker(getTextBeforeTags(file), REPEATED_SEASON_PATTERNS);
  // In Season 4, "04-05" is two episodes.
  const isRange = seasonMarker?.episode === season + 1 && file.name.text.includes(`0${season}-`);
  if (seasonMarker?.season === season && !isRange) return seasonMarker;
  const marker =
    findBareNumber(file) ?? findEpisodeMarker(getTextBeforeTags(file), SINGLE_DIGIT_PATTERNS);
  if (marker?.prefix === '' && marker.season !== null && marker.season !== season) {
    // In Season 1, "02-03" is two episodes.
    return { ...marker, season, episode: marker.season, endEpisode: marker.episode };
  }
  return marker && splitSeasonFromEpisode(marker, season);
}

/** Anime counts past 100, so its numbers are never split into a season and an episode. */
export function findCompactNumber(file: VideoFile): EpisodeMarker | null {
  const { name, directory, library } = file;
  if (!canBeLooseEpisode(file) || name.isFansub || directory.isAnime) return null;
  const isRelease =
    hasSourceTag(name.text) || (file.isRipContainer && /^\w+\.\S+$/.test(name.text));
  if (library !== 'tv' && (directory.movie || !isRelease)) return null;
  const text = getTextBeforeTags(file);
  const marker = findEpisodeMarker(text, COMPACT_NUMBER_PATTERNS);
  if (
    !marker ||
    YEAR_PATTERN.test(marker.suffix) ||
    findEpisodeMarker(text, DASHED_NUMBER_PATTERNS)
  )
    return null;
  // The number can be part of the title, as in "Room 104 03".
  const isInTitle =
    marker.prefix === '' ? directory.show === null : /^[\s.]\d\d\b/.test(marker.suffix);
  return isInTitle ? null : marker;
}

/** Outside a TV library, `Rome/Rome 01.mp4` is a home video, so only a rip qualifies. */
export function findNumberAfterShowTitle(file: VideoFile): EpisodeMarker | null {
  const { directory, library, isRipContainer } = file;
  if (directory.show === null || !canBeLooseEpisode(file)) return null;
  if (library !== 'tv' && (!isRipContainer || directory.movie !== null)) return null;
  const marker =
    findBareNumber(file) ??
    (library === 'tv' ? findEpisodeMarker(getTextBeforeTags(file), SINGLE_DIGIT_PATTERNS) : null);
  if (!marker || YEAR_PATTERN.test(marker.suffix)) return null;
  return createTitleKey(marker.prefix) === createTitleKey(directory.show.title) ? marker : null;
}

export function findAbsoluteNumber(file: VideoFile): EpisodeMarker | null {
  const { name, library } = file;
  if (!canBeLooseEpisode(file)) return null;
  const text = getTextBeforeTags(file);
  const isRelease = name.hasTags || /\[.*\]/.test(name.text);
  // "Rome 02 1080p.mp4" can come from a video editor.
  const isExport = !file.isRipContainer && !hasSourceTag(name.text) && !name.text.includes('[');
  const dashedMarker = findEpisodeMarker(text, DASHED_NUMBER_PATTERNS);
  // "Room 237 (2012)" and "Rocky - 2 (1979)" are movies, while "Title - 05 (2012)" is an episode.
  const acceptsYear =
    dashedMarker !== null &&
    (name.isFansub || library === 'tv' || (isRelease && /-[\s.]\d\d/.test(text)));

  let marker: EpisodeMarker | null = null;
  if (library === 'tv' || name.isFansub || hasBroadcastTag(name.text))
    marker = findBareNumber(file);
  else if (isRelease)
    marker = dashedMarker ?? (isExport ? null : findEpisodeMarker(text, PADDED_NUMBER_PATTERNS));
  else if (file.isRipContainer && /-\s\d\d/.test(text)) marker = dashedMarker;
  else if (/\s-\s\d{3}\s-\s/.test(text)) marker = dashedMarker;
  if (!marker && file.isRipContainer && !file.directory.movie?.isRelease && /^0\d+\s-\s/.test(text))
    marker = findBareNumber(file);

  if (!marker || (YEAR_PATTERN.test(marker.suffix) && !acceptsYear)) return null;
  // Without a show to be the first episode of, "300" and "12 Angry Men" are titles.
  const isNumberedFansub = name.isFansub && name.hasTags && /^\d+\s-\s/.test(text);
  const isTitle =
    marker.prefix === '' && library !== 'tv' && !/^0\d/.test(text) && !isNumberedFansub;
  return isTitle ? null : marker;
}

/** Reads the date or the absolute number of an obfuscated file from the name of its directory. */
export function findReleaseDirectoryMarker(file: VideoFile): EpisodeMarker | null {
  const { releaseName } = file.directory;
  const { text } = file.name;
  if (releaseName === null || !OBFUSCATED_NAME_PATTERN.test(text) || findPart(text) !== null)
    return null;
  // The show's title in the context still contains the number.
  const release = { ...file, name: releaseName, directory: { ...file.directory, show: null } };
  const marker = findLabelledNumber(release) ?? findAirDate(release) ?? findAbsoluteNumber(release);
  return marker?.endEpisode === null ? marker : null;
}
