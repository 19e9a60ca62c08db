import type { SmbEntry } from '../../platform/smb';

import { pattern } from '../classification/patterns';
import { findSeasonMarker } from '../classification/seasons';
import { getFileName, getStem, joinPath } from '../media/paths';
import type { DirectoryArtwork } from './types';

const IMAGE_PATTERN = /\.(?:jpe?g|png)$/i;
const SIDECAR_SUFFIX_PATTERN =
  /[-.](poster|cover|fanart|backdrop|landscape|thumb|banner|clearart|clearlogo|logo|discart|disc|keyart)$/;
const SEASON_IMAGE_PATTERN = /^season[\s_-]?(\d{1,4}|specials|all)(?:-([a-z]+))?$/;
const TITLE_MARKER_PATTERN =
  /^(?:tvshow\.nfo|movie\.nfo|video_ts|bdmv|cd ?1)$|\.(?:mp3|flac|m4[ab]|ogg|opus|wma|epub|iso)$/i;

/** Names that no one gives to a photo. */
const ARTWORK_STEM_PATTERN = pattern`^(?:folder|fanart-?\d*|clearart|clearlogo|discart|albumart.*)$|-fanart\d*$`;
/** Names that mean artwork only beside a movie, a show or an album. */
const CONTEXTUAL_STEM_PATTERN = pattern`^(?:
  poster|cover|movie|show|default|backdrop|background|art|banner|landscape|thumb|logo|disc|cd|cdart|keyart|front|back
)-?\d{0,2}$`;

/** In descending order of preference. */
const POSTER_STEMS = ['poster', 'folder', 'cover', 'movie', 'show', 'default'];
const BACKDROP_STEMS = ['fanart', 'backdrop', 'background', 'landscape'];
export const POSTER_SUFFIXES = ['poster', '', 'cover'];
export const BACKDROP_SUFFIXES = ['fanart', 'backdrop', 'landscape', 'thumb'];

export function canBeArtwork(name: string): boolean {
  return IMAGE_PATTERN.test(name);
}

function foldName(name: string): string {
  return name.toLowerCase().normalize('NFC');
}

export function getFoldedStem(name: string): string {
  return foldName(getStem(name));
}

/** Splits `Film-poster.jpg` into `film` and `poster`. Related files have the same `baseStem`. */
export function parseSidecarName(name: string): { baseStem: string; suffix: string } {
  const stem = getFoldedStem(name);
  const match = SIDECAR_SUFFIX_PATTERN.exec(stem);
  return { baseStem: stem.slice(0, match?.index), suffix: match?.[1] ?? '' };
}

/** Whether an image is artwork by its name alone. `hasTitle`: it is beside a movie or a show. */
export function isArtworkName(directoryPath: string, name: string, hasTitle: boolean): boolean {
  const stem = getFoldedStem(name);
  if (ARTWORK_STEM_PATTERN.test(stem) || /extra(?:fanart|thumbs)$/i.test(directoryPath))
    return true;
  return (
    hasTitle &&
    (CONTEXTUAL_STEM_PATTERN.test(stem) ||
      SEASON_IMAGE_PATTERN.test(stem) ||
      SIDECAR_SUFFIX_PATTERN.test(stem) ||
      stem === foldName(getFileName(directoryPath)))
  );
}

export function isTitleMarker({ name, isDir }: SmbEntry): boolean {
  return (
    TITLE_MARKER_PATTERN.test(name) || (isDir && findSeasonMarker(name.replace(/_/g, ' ')) !== null)
  );
}

const DIRECTORY_ARTWORK_PATTERN = new RegExp(
  `^(?:${[...POSTER_STEMS, ...BACKDROP_STEMS].join('|')}|season)`,
  'i',
);

/** A quick filter for the entries that `findDirectoryArtwork` needs. */
export function selectArtworkCandidates(directoryPath: string, entries: SmbEntry[]): string[] {
  const prefix = getFileName(directoryPath).slice(0, 1).toLowerCase();
  const directoryStem = foldName(getFileName(directoryPath));
  return entries
    .filter(({ name, isDir }) => !isDir && canBeArtwork(name))
    .map(({ name }) => name)
    .filter(
      (name) =>
        DIRECTORY_ARTWORK_PATTERN.test(name) ||
        (name.slice(0, 1).toLowerCase() === prefix &&
          parseSidecarName(name).baseStem === directoryStem),
    );
}

export function findDirectoryArtwork(
  directoryPath: string,
  imageNames: string[],
): DirectoryArtwork {
  const artwork: DirectoryArtwork = {};
  if (imageNames.length === 0) return artwork;
  const pathsByStem = new Map(
    [...imageNames].sort().map((name) => [getFoldedStem(name), joinPath(directoryPath, name)]),
  );
  const findPath = (stems: string[]): string | undefined =>
    stems.map((stem) => pathsByStem.get(stem)).find(Boolean);

  const directoryStem = foldName(getFileName(directoryPath));
  artwork.poster = findPath([...POSTER_STEMS, `${directoryStem}-poster`, directoryStem]);
  artwork.backdrop = findPath([...BACKDROP_STEMS, `${directoryStem}-fanart`]);
  for (const [stem, path] of pathsByStem) {
    const [, label, suffix = 'poster'] = SEASON_IMAGE_PATTERN.exec(stem) ?? [];
    if (label === undefined || label === 'all' || suffix !== 'poster') continue;
    artwork[`season${label === 'specials' ? 0 : Number(label)}`] = path;
  }
  return artwork;
}
