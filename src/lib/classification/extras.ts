import { findEpisodeMarker, SEASON_AND_EPISODE_PATTERNS } from './episodeMarkers';
import { fragment, pattern, YEAR } from './patterns';
import { createTitleKey } from './titles';
import { isInShow, type VideoFile } from './videoFile';

const EXTRA_WORD = fragment`(?:trailer|sample|teaser|featurette)`;
/** The other suffixes of Plex and Jellyfin. They are common words, so they need a dash. */
const EXTRA_SUFFIX = fragment`(?:behindthescenes|deleted(?:scene)?|interview|scene|short|clip|extra|other)`;

/** `sample`, a DVD menu, a release group's advertisement, and the opening and ending of an anime without credits. */
const STANDALONE_PATTERN = pattern`^${EXTRA_WORD}[\s-]?\d*$ | ^sample-\w | ^(?:rarbg(?:\.com)?|etrg)$ | ^(?:video\sts|vts\s\d\d\s0)$ | \bnc(?:op|ed)\s?\d*\b`;
const LABEL_PATTERN = pattern`[\s.([-]${EXTRA_WORD}[\s.]?\d?(?:[\])]|[\s.-]*$) | (?<=\S)-${EXTRA_SUFFIX}\d*$`;
const YEAR_PATTERN = pattern`.\b${YEAR}\b`;
/** `S01-x01`, the bonus features of a season. */
const BONUS_NUMBER_PATTERN = /\bs\d\d?-x\d\d\b/i;

/** Whether the name ends with a label such as `-trailer` that is not a word of its title. */
function hasExtraLabel(file: VideoFile): boolean {
  const { name, directory, library } = file;
  const head = name.text.slice(0, name.tagIndex);
  const labelIndex = LABEL_PATTERN.exec(name.text)?.index ?? LABEL_PATTERN.exec(head)?.index;
  if (labelIndex === undefined) return false;
  if (labelIndex > name.tagIndex) return true;

  const text = name.text.slice(0, labelIndex);
  const isAttached = name.text[labelIndex] === '-' && /[\s.]/.test(text);
  const marker = findEpisodeMarker(text, SEASON_AND_EPISODE_PATTERNS);
  // "S01E05 - The Trailer" is an episode, and "the-big-short" is a movie.
  if (marker) return isAttached || marker.suffix === '';
  if (YEAR_PATTERN.test(text)) return true;
  const title = directory.movie ?? (library === null ? null : directory.show);
  if (title !== null && createTitleKey(title.title) === createTitleKey(head)) return false;
  return (
    directory.movie !== null ||
    (library !== null &&
      (isAttached || createTitleKey(text) === createTitleKey(title?.title ?? '')))
  );
}

/** Whether the file is a trailer, a sample or a bonus feature of a movie or show. */
export function isExtra(file: VideoFile): boolean {
  const { name, directory, library } = file;
  if (directory.isPersonal && library === null) return false;
  if (STANDALONE_PATTERN.test(name.text)) {
    return (
      library !== null ||
      directory.movie !== null ||
      directory.isExtras ||
      isInShow(file) ||
      name.hasTags
    );
  }
  // A numbered special can be filed under Extras.
  if (directory.isExtras && findEpisodeMarker(name.text, SEASON_AND_EPISODE_PATTERNS)?.season !== 0)
    return true;
  return hasExtraLabel(file) || BONUS_NUMBER_PATTERN.test(name.text);
}
