import { findPart, splitTrailingPart } from './parts';
import { hasEditionOrLanguageTag, hasSourceTag } from './releaseTags';
import { isPlaceholderName } from './specialNames';
import { createTitleKey, findBracketedYear, parseMovieTitle } from './titles';
import type { Classification } from './types';
import { createClassification, type VideoFile } from './videoFile';

/** The streams of a DVD or Blu-ray, and the titles of a disc rip. */
const DISC_STREAM_PATTERN = /^(?:vts \d\d \d|\d{5}|title ?t?\d\d)$/i;
/** A number or letter after the year, which tells the files of one directory apart. */
const SEQUENCE_SUFFIX_PATTERN =
  /^[\s.(-]*(?:\d{1,2}|[a-d])\)?$|\b(?:vol(?:ume)?|day|tape|reel)[\s.]?\d/i;

function isSameTitle(fileTitle: string, directoryTitle: string): boolean {
  return (
    isPlaceholderName(fileTitle) || createTitleKey(fileTitle) === createTitleKey(directoryTitle)
  );
}

export function describeMovie({ name, stem, directory }: VideoFile): Classification {
  const parsed = parseMovieTitle(name.text, name.tagIndex);
  const { title, part: titlePart } = splitTrailingPart(parsed.title);
  const part = titlePart ?? findPart(parsed.suffix) ?? directory.disc;
  const { movie } = directory;
  const isScenePrefixed = movie?.isRelease === true && /^[a-z\d]+-[a-z\d.-]+$/.test(name.text);
  if (
    movie === null ||
    (parsed.year !== null &&
      title !== '' &&
      !isScenePrefixed &&
      !isSameTitle(name.text, movie.title))
  ) {
    const isAmbiguous = parsed.year === null || SEQUENCE_SUFFIX_PATTERN.test(parsed.suffix);
    return createClassification({
      type: 'movie',
      title: title || parsed.title || stem,
      year: parsed.year,
      part,
      isAmbiguous,
    });
  }
  const isOnlyVideo =
    movie.isRelease &&
    !DISC_STREAM_PATTERN.test(name.text) &&
    !/[\s.-](?:\d|[a-d])$|\d[a-d]$/.test(title);
  return createClassification({
    type: 'movie',
    title: movie.title,
    year: movie.year,
    part: part ?? (isSameTitle(title, movie.title) ? null : findPart(name.text)),
    isAmbiguous:
      movie.year === null ||
      !(isOnlyVideo || isSameTitle(title, movie.title) || isSameTitle(name.text, movie.title)),
  });
}

export function hasBracketedYear({ name }: VideoFile): boolean {
  return findBracketedYear(name.text) !== null;
}

export function isMovieRelease({ name, directory }: VideoFile): boolean {
  if (name.hasTags && (name.isFansub || hasSourceTag(name.text)) && !directory.isPersonal)
    return true;
  const { year, suffix } = parseMovieTitle(name.text, name.tagIndex);
  if (year === null) return false;
  if (directory.isPersonal) return hasSourceTag(name.text);
  const isDate = /^[\s.-]\d\d[\s.-]\d\d\b/.test(suffix);
  const isDotted = /^[^\s.]+(?:\.[^\s.]+){2,}$/.test(name.text);
  return (
    !isDate &&
    (name.hasTags || isDotted || hasEditionOrLanguageTag(suffix.replace(/\b(?:4k|hd)\b/gi, '')))
  );
}

/** `Holiday (2019)/beach.mp4` is not a movie, so the file's name must agree with its directory. */
export function isInMovieDirectory({ name, directory: { movie, isPersonal } }: VideoFile): boolean {
  if (movie === null || isPersonal) return false;
  if (movie.isRelease || DISC_STREAM_PATTERN.test(name.text)) return true;
  return isSameTitle(
    splitTrailingPart(parseMovieTitle(name.text, name.tagIndex).title).title,
    movie.title,
  );
}
