import { isCameraName } from './cameraNames';
import type { EpisodeMarker } from './episodeMarkers';
import { describeEpisode, describeUnnumberedEpisode, isUnnumberedInSeason } from './episodes';
import { isExtra } from './extras';
import {
  findAbsoluteNumber,
  findAirDate,
  findCompactNumber,
  findCrossMarker,
  findLabelledNumber,
  findMiniseriesPart,
  findNumberAfterShowTitle,
  findNumberInSeason,
  findReleaseDirectoryMarker,
  findSeasonAndEpisode,
  findSingleEpisodeDirectory,
} from './markerSearch';
import { describeMovie, hasBracketedYear, isInMovieDirectory, isMovieRelease } from './movies';
import { findBracketedYear } from './titles';
import type { Classification } from './types';
import { createClassification, type VideoFile } from './videoFile';

type Rule = (file: VideoFile) => Classification | null;

/** The title is the file name, without a year that stands alone in brackets. */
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

function createRule(
  condition: (file: VideoFile) => boolean,
  describe: (file: VideoFile) => Classification,
): Rule {
  return (file) => (condition(file) ? describe(file) : null);
}

function createEpisodeRule(findMarker: (file: VideoFile) => EpisodeMarker | null): Rule {
  return (file) => {
    const marker = findMarker(file);
    return marker && describeEpisode(file, marker);
  };
}

/** The first rule that returns a result wins. A file that no rule matches is a home video. */
export const CLASSIFICATION_RULES: Rule[] = [
  // Home Videos/Wedding (2015).mp4
  createRule(({ library }) => library === 'homeVideos', describeHomeVideo),
  // Film (2019)/Extras/Interview.mkv, Film (2019)-trailer.mkv
  createRule(isExtra, describeExtra),
  // Anything in a directory that the user marked as Movies
  createRule(({ correction }) => correction === 'movies', describeMovie),
  // Show S01E02.mkv, Show Season 1 Episode 2.mkv
  createEpisodeRule(findSeasonAndEpisode),
  // IMG_1234.MOV, 2021-08-14 17.02.11.mp4
  createRule(
    ({ name, correction }) => correction === null && isCameraName(name.text),
    describeHomeVideo,
  ),
  // Show 3x07.avi
  createEpisodeRule(findCrossMarker),
  // Show.S02E05.1080p-GROUP/a8f3c91b.mkv
  createEpisodeRule(findSingleEpisodeDirectory),
  // Show/Episode 11.mkv, Show S2 - 03.mkv, Show E1024.mkv
  createEpisodeRule(findLabelledNumber),
  // Show.2024.03.05.720p.mkv
  createEpisodeRule(findAirDate),
  // Show/Season 4/12 - Title.mkv, Show/Season 4/Show 412.avi
  createEpisodeRule(findNumberInSeason),
  // Show.S02E05E06.1080p-GROUP/a8f3c91b.mkv
  createEpisodeRule(({ directory }) => directory.episodeMarker),
  // show.412.hdtv-group.mp4
  createEpisodeRule(findCompactNumber),
  // Show.Part.2.HDTV.mkv
  createEpisodeRule(findMiniseriesPart),
  // [Group] Show - 679 [720p].mkv, TV/Show/05.mkv
  createEpisodeRule(findAbsoluteNumber),
  // Show/Show 135.mkv, TV/Show/Show Part 3.mkv
  createEpisodeRule(findNumberAfterShowTitle),
  // Show.2024.03.05.720p.HDTV-GROUP/a8f3c91b.mkv
  createEpisodeRule(findReleaseDirectoryMarker),
  // Show/Specials/Reunion.mkv, or anything else in a directory that the user marked as TV
  createRule(
    (file) => file.correction === 'tv' || isUnnumberedInSeason(file),
    describeUnnumberedEpisode,
  ),
  // Movies/Film.mkv, Film (2019).mp4
  createRule((file) => file.library === 'movies' || hasBracketedYear(file), describeMovie),
  // Film.1995.BluRay.x264-GROUP.mkv, Film (1995)/movie.mkv
  createRule((file) => isMovieRelease(file) || isInMovieDirectory(file), describeMovie),
  // TV/Show/Pilot.mkv
  createRule(
    ({ library, directory }) => library === 'tv' && directory.show !== null,
    describeUnnumberedEpisode,
  ),
];
