import { findPart, splitTrailingPart } from './parts';
import { pattern } from './patterns';
import { findTagIndex, hasEditionOrLanguageTag, hasSourceTag } from './releaseTags';
import {
  cleanTitle,
  createTitleKey,
  DISC_TITLE_SUFFIX_PATTERN,
  findBracketedYear,
  parseMovieTitle,
} from './titles';
import type { Classification } from './types';
import { createClassification, type VideoFile } from './videoFile';

/** Names that only say that the file is the main video of its directory. */
const PLACEHOLDER_PATTERN = pattern`^(?:movie|film|video|main|feature|full[\s.]?movie)?$`;
/** The streams of a DVD or Blu-ray, and the titles of a disc rip. */
const DISC_STREAM_PATTERN = pattern`^(?:vts\s\d\d\s\d|\d{5}|title\s?t?\d\d)$`;
/** A number or letter that tells apart the files of one directory. */
const SEQUENCE_PATTERN = pattern`(?:^|[\s.(-])(?:t?\d{1,2}|[a-d])\)?$ | \b(?:vol(?:ume)?|day|tape|reel|act)[\s.]?\d`;
/** `group-title-1080p`, the abbreviated file name in the directory of a release. */
const SCENE_FILE_PATTERN = /^[a-z\d]+-[a-z\d.-]+$/;

/** What marks another video even in a release name: a bonus feature, or the letter of a part. */
const OTHER_VIDEO_PATTERN = pattern`\b(?:making[\s.]of|behind[\s.]the[\s.]scenes|extras|bonus)\b | [\s.-][a-d]$`;

function isSameTitle(fileTitle: string, directoryTitle: string): boolean {
  return (
    PLACEHOLDER_PATTERN.test(fileTitle) ||
    createTitleKey(fileTitle) === createTitleKey(directoryTitle)
  );
}

/** `Wedding (2015) - Speeches` is another video than `Wedding (2015)`, while an edition is not. */
function hasUnknownLabel(suffix: string): boolean {
  if (OTHER_VIDEO_PATTERN.test(suffix)) return true;
  const label = cleanTitle(
    suffix.slice(0, findTagIndex(suffix)).replace(/^\s*\[([a-z ]+)\]$/i, '$1'),
  );
  if (label === '' || hasSourceTag(suffix)) return false;
  return !hasEditionOrLanguageTag(label) && !/\b(?:cut|edition|version)\b/i.test(label);
}

function describeMovieByDirectory(
  { name, directory, isRipContainer }: VideoFile,
  movie: { title: string; year: number | null },
  fileTitle: string,
): Classification {
  const { text } = name;
  const isNamedAfterMovie =
    !DISC_TITLE_SUFFIX_PATTERN.test(text) &&
    (isSameTitle(fileTitle, movie.title) || isSameTitle(text.slice(0, name.tagIndex), movie.title));
  const isOnlyVideo =
    directory.movie?.isRelease === true &&
    !DISC_STREAM_PATTERN.test(text) &&
    !SEQUENCE_PATTERN.test(text) &&
    (isRipContainer || !/[a-d]$/.test(text));
  return createClassification({
    type: 'movie',
    title: movie.title,
    year: movie.year,
    part: isNamedAfterMovie ? null : findPart(text),
    isAmbiguous: movie.year === null || !(isOnlyVideo || isNamedAfterMovie),
  });
}

/** The file name wins when it has a title and a year; otherwise the movie's directory does. */
export function describeMovie(file: VideoFile): Classification {
  const { name, stem, directory } = file;
  const parsed = parseMovieTitle(name.text, name.tagIndex);
  const { title, part: titlePart } =
    parsed.year === null ? splitTrailingPart(parsed.title) : { title: parsed.title, part: null };
  const part = titlePart ?? findPart(parsed.suffix) ?? (directory.movie && directory.disc);
  // A directory without a year can be a genre, so it names only the files that tools call `movie`.
  const isUntitled = /^(?:movie)?$/i.test(title) || DISC_STREAM_PATTERN.test(name.text);
  const movie = directory.movie ?? (isUntitled && parsed.year === null ? directory.show : null);
  const isSceneFile = directory.movie?.isRelease === true && SCENE_FILE_PATTERN.test(name.text);

  // The year can be a part of the directory's title.
  const nameBeforeTags = name.text.slice(0, name.tagIndex);
  if (
    movie &&
    (parsed.year === null ||
      title === '' ||
      isSceneFile ||
      isSameTitle(nameBeforeTags, movie.title))
  ) {
    const classification = describeMovieByDirectory(file, movie, title);
    return { ...classification, part: part ?? classification.part };
  }

  return createClassification({
    type: 'movie',
    title: title || parsed.title || stem,
    year: parsed.year,
    part,
    isAmbiguous:
      parsed.year === null ||
      title === '' ||
      (directory.isPersonal && !name.hasTags) ||
      (part === null && hasUnknownLabel(parsed.suffix)),
  });
}

export function hasBracketedYear({ name }: VideoFile): boolean {
  return findBracketedYear(name.text) !== null;
}

export function isMovieRelease({ name, directory, isRipContainer }: VideoFile): boolean {
  if (name.hasTags && (name.isFansub || hasSourceTag(name.text)) && !directory.isPersonal)
    return true;
  const { year, suffix } = parseMovieTitle(name.text, name.tagIndex);
  if (year === null || /^[\s.-]\d\d[\s.-]\d\d\b/.test(suffix)) return false;
  if (directory.isPersonal) return hasSourceTag(name.text);
  const wordCount = name.text.includes(' ') ? 0 : name.text.split('.').length;
  const isDotted = wordCount >= (isRipContainer ? 2 : 3);
  return (
    name.hasTags ||
    isDotted ||
    (isRipContainer && suffix === '') ||
    hasEditionOrLanguageTag(suffix.replace(/\b(?:4k|hd)\b/gi, ''))
  );
}

/** `Holiday (2019)/beach.mp4` is not a movie, so the file's name must agree with its directory. */
export function isInMovieDirectory({
  name,
  directory: { movie, isPersonal },
  stem,
  isRipContainer,
}: VideoFile): boolean {
  if (movie === null || isPersonal) return false;
  if (movie.isRelease || isRipContainer || /^vts_/i.test(stem)) return true;
  return isSameTitle(
    splitTrailingPart(parseMovieTitle(name.text, name.tagIndex).title).title,
    movie.title,
  );
}
