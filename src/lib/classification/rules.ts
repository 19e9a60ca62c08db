import {
  BARE_NUMBER_PATTERNS,
  CROSS_PATTERNS,
  DASHED_NUMBER_PATTERNS,
  findAirDateMarker,
  findEpisodeMarker,
  findMarkerBeforeTags,
  LABELLED_NUMBER_PATTERNS,
  LEADING_NUMBER_PATTERNS,
  SEASON_AND_EPISODE_PATTERNS,
  SINGLE_DIGIT_PATTERNS,
  splitSeasonFromEpisode,
  type EpisodeMarker,
} from './episodeMarkers';
import { describeEpisode, describeUnnumberedEpisode } from './episodes';
import { describeMovie, hasBracketedYear, isInMovieDirectory, isMovieRelease } from './movies';
import { pattern, YEAR } from './patterns';
import { hasSourceTag } from './releaseTags';
import { isCameraName, isExtraName } from './specialNames';
import { findBracketedYear } from './titles';
import type { Classification } from './types';
import { createClassification, type VideoFile } from './videoFile';

type Rule = (file: VideoFile) => Classification | null;

const YEAR_PATTERN = pattern`\b${YEAR}\b`;

export function describeHomeVideo({ stem }: VideoFile): Classification {
  const match = findBracketedYear(stem);
  const isOnlyYear = match !== null && match.endIndex - match.index === '(2015)'.length;
  const title = isOnlyYear
    ? `${stem.slice(0, match.index).trim()}${stem.slice(match.endIndex)}`.trim()
    : stem;
  return createClassification({
    type: 'homeVideo',
    title: (title || stem).normalize('NFC'),
    year: match?.year,
    isAmbiguous: true,
  });
}

function describeExtra({ stem }: VideoFile): Classification {
  return createClassification({ type: 'extra', title: stem, isAmbiguous: true });
}

function when(
  condition: (file: VideoFile) => boolean,
  describe: (file: VideoFile) => Classification,
): Rule {
  return (file) => (condition(file) ? describe(file) : null);
}

function whenMarked(findMarker: (file: VideoFile) => EpisodeMarker | null): Rule {
  return (file) => {
    const marker = findMarker(file);
    return marker && describeEpisode(file, marker);
  };
}

function isInShow({ library, directory }: VideoFile): boolean {
  return library === 'tv' || (directory.season !== null && !directory.isPersonal);
}

function isExtra(file: VideoFile): boolean {
  const { name, directory, library } = file;
  if (directory.isExtras)
    return !findEpisodeMarker(name.text, SEASON_AND_EPISODE_PATTERNS) || isExtraName(name.text);
  if (!isExtraName(name.text) || directory.isPersonal) return false;
  // "S01E05 - The Trailer" is an episode.
  if (
    /[a-z] (?:trailer|sample|teaser)$/i.test(name.text) &&
    !name.hasTags &&
    !hasBracketedYear(file) &&
    !directory.movie
  )
    return false;
  return (
    library !== null ||
    directory.movie !== null ||
    isInShow(file) ||
    name.hasTags ||
    hasBracketedYear(file)
  );
}

function findCrossMarker(file: VideoFile): EpisodeMarker | null {
  const marker = findEpisodeMarker(file.name.text, CROSS_PATTERNS);
  if (!marker || isInShow(file)) return marker;
  // "4x4 (2019)" and "10x10 2018" are movies, and "4x4 trip" is a home video.
  const isTitle =
    marker.prefix === '' && (file.library === 'movies' || /^[\s.([]*\d{4}\b/.test(marker.suffix));
  const hasOneDigit = /\b\d[x×]\d\b/i.test(file.name.text);
  const isDimension =
    hasOneDigit &&
    (marker.season === marker.episode || file.library === 'movies' || file.directory.isPersonal);
  return isTitle || isDimension ? null : marker;
}

function findDatedMarker(file: VideoFile): EpisodeMarker | null {
  const { name, library, directory } = file;
  const isRelease = name.hasTags && library !== 'movies' && !directory.isPersonal;
  const marker = isInShow(file) || isRelease ? findAirDateMarker(name.text) : null;
  return marker && (isInShow(file) || marker.prefix !== '') ? marker : null;
}

function findLabelledMarker(file: VideoFile): EpisodeMarker | null {
  const marker = findEpisodeMarker(file.name.text, LABELLED_NUMBER_PATTERNS);
  if (!marker || isInShow(file)) return marker;
  // "Star Voyage Episode 4 (1977)" is a movie.
  const isTitle = YEAR_PATTERN.test(marker.suffix) && /episode[\s.]\d\b/i.test(file.name.text);
  return isTitle || file.library === 'movies' || file.directory.isPersonal ? null : marker;
}

function findNumberInSeason(file: VideoFile): EpisodeMarker | null {
  const { name, directory } = file;
  if (directory.season === null || !isInShow(file)) return null;
  const marker =
    findNumberAfterShowTitle(file) ?? findMarkerBeforeTags(name, SINGLE_DIGIT_PATTERNS);
  return marker && splitSeasonFromEpisode(marker, directory.season);
}

/** Skips the show's title where the name repeats it, because the title can contain a number. */
function findNumberAfterShowTitle({ name, directory }: VideoFile): EpisodeMarker | null {
  const title = directory.show?.title.toLowerCase() ?? '';
  const head = name.text.slice(0, name.tagIndex);
  const hasTitle = title !== '' && head.replace(/\./g, ' ').toLowerCase().startsWith(`${title} `);
  const leadingPatterns = hasTitle || directory.show === null ? [] : LEADING_NUMBER_PATTERNS;
  const patterns = name.isFansub
    ? [...DASHED_NUMBER_PATTERNS, ...BARE_NUMBER_PATTERNS, ...leadingPatterns]
    : [...leadingPatterns, ...DASHED_NUMBER_PATTERNS, ...BARE_NUMBER_PATTERNS];
  const offset = hasTitle ? title.length : 0;
  const marker = findEpisodeMarker(head.slice(offset), patterns);
  return marker && { ...marker, prefix: head.slice(0, offset) + marker.prefix };
}

function findAbsoluteNumber(file: VideoFile): EpisodeMarker | null {
  const { name, library, directory } = file;
  if (library === 'movies' || directory.isPersonal) return null;
  const isRelease = name.isFansub || name.hasTags;
  if (library !== 'tv' && !isRelease) return null;
  const marker =
    library === 'tv' || name.isFansub
      ? findNumberAfterShowTitle(file)
      : findMarkerBeforeTags(name, DASHED_NUMBER_PATTERNS);
  if (!marker) return null;
  // "Room 237 (2012)" is a movie, while "Title - 05 (2012)" is an episode.
  const isDashed = findMarkerBeforeTags(name, DASHED_NUMBER_PATTERNS) !== null;
  const precedesYear =
    YEAR_PATTERN.test(marker.suffix) && !(isDashed && (name.isFansub || library === 'tv'));
  return precedesYear ? null : marker;
}

/** `title.412.hdtv-group`, the compact form of S04E12 in a release name. */
function findCompactNumber({ name, library, directory }: VideoFile): EpisodeMarker | null {
  if (library === 'movies' || directory.movie || name.isFansub || !hasSourceTag(name.text))
    return null;
  const marker = findMarkerBeforeTags(name, [
    pattern`(?<!-)[\s.]()(?!${YEAR})(\d{1,2}[0-3]\d)(?<!00)(?=[\s.]|$)`,
  ]);
  return marker && !YEAR_PATTERN.test(marker.suffix) ? splitSeasonFromEpisode(marker, null) : null;
}

/** The first rule that returns a result wins. A file that no rule matches is a home video. */
export const CLASSIFICATION_RULES: Rule[] = [
  // Home Videos/Wedding (2015).mp4
  when(({ library }) => library === 'homeVideos', describeHomeVideo),
  // Film (2019)/Extras/Interview.mkv, Film (2019)-trailer.mkv
  when(isExtra, describeExtra),
  // Anything in a directory that the user marked as Movies
  when(({ correction }) => correction === 'movies', describeMovie),
  // Show S01E02.mkv, Show Season 1 Episode 2.mkv
  whenMarked(({ name }) => findEpisodeMarker(name.text, SEASON_AND_EPISODE_PATTERNS)),
  // IMG_1234.MOV, 2021-08-14 17.02.11.mp4
  when(({ name, correction }) => correction === null && isCameraName(name.text), describeHomeVideo),
  // Show 3x07.avi
  whenMarked(findCrossMarker),
  // Show.S02E05.1080p-GROUP/a8f3c91b.mkv
  whenMarked(({ directory }) =>
    directory.episodeMarker?.endEpisode === null ? directory.episodeMarker : null,
  ),
  // Show/Episode 11.mkv, Show S2 - 03.mkv, Show E1024.mkv
  whenMarked(findLabelledMarker),
  // Show.2024.03.05.720p.mkv
  whenMarked(findDatedMarker),
  // Show/Season 4/12 - Title.mkv, Show/Season 4/Show 412.avi
  whenMarked(findNumberInSeason),
  // Show.S02E05E06.1080p-GROUP/a8f3c91b.mkv
  whenMarked(({ directory }) => directory.episodeMarker),
  // show.412.hdtv-group.mp4
  whenMarked(findCompactNumber),
  // [Group] Show - 679 [720p].mkv, TV/Show/05.mkv
  whenMarked(findAbsoluteNumber),
  // Show/Specials/Reunion.mkv, or anything else in a directory that the user marked as TV
  when(
    (file) => file.correction === 'tv' || (isInShow(file) && file.directory.season !== null),
    describeUnnumberedEpisode,
  ),
  // Movies/Film.mkv, Film (2019).mp4
  when((file) => file.library === 'movies' || hasBracketedYear(file), describeMovie),
  // Film.1995.BluRay.x264-GROUP.mkv, Film (1995)/movie.mkv
  when((file) => isMovieRelease(file) || isInMovieDirectory(file), describeMovie),
  // TV/Show/Pilot.mkv
  when(
    ({ library, directory }) => library === 'tv' && directory.show !== null,
    describeUnnumberedEpisode,
  ),
];
