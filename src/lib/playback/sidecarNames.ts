import { getFileKind } from '../media/fileKind';
import { getStem } from '../media/paths';

const SUBTITLE_DIRECTORY_PATTERN = /^(subs|subtitles)$/i;
const SAMPLE_PATTERN = /(^|[ ._-])(sample|trailer)$/;

function normalizeName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

function getNormalizedStem(path: string): string {
  return normalizeName(getStem(path));
}

function startsWithStem(subtitleStem: string, videoStem: string): boolean {
  return (
    subtitleStem.startsWith(videoStem) && /^([ ._-]|$)/.test(subtitleStem.slice(videoStem.length))
  );
}

export function isSubtitleDirectory(directoryName: string): boolean {
  return SUBTITLE_DIRECTORY_PATTERN.test(directoryName);
}

/** Matches the inner directory of `Subs/Show.S01E02/2_English.srt`. */
export function isDirectoryOfVideo(directoryName: string, videoPath: string): boolean {
  return normalizeName(directoryName) === getNormalizedStem(videoPath);
}

/**
 * Returns the predicate for subtitle names that belong to `videoPath`. A name belongs to the video
 * in `siblingNames` with the longest matching stem, so `Film 2.srt` is not a sidecar of `Film.mkv`
 * beside `Film 2.mkv`. The only video of a directory owns every subtitle.
 */
export function createSidecarMatcher(
  videoPath: string,
  siblingNames: string[],
): (subtitleName: string) => boolean {
  const videoStem = getNormalizedStem(videoPath);
  const otherStems = siblingNames
    .filter((name) => getFileKind(name) === 'video' && !name.startsWith('.'))
    .map(getNormalizedStem)
    .filter((stem) => stem !== videoStem && !SAMPLE_PATTERN.test(stem));
  const longerStems = otherStems.filter((stem) => startsWithStem(stem, videoStem));

  return (subtitleName) => {
    const stem = getNormalizedStem(subtitleName);
    if (otherStems.length === 0) return true;
    return (
      startsWithStem(stem, videoStem) && !longerStems.some((other) => startsWithStem(stem, other))
    );
  };
}

/** The words after the video's stem: `['en', 'forced']` for `Film.en.forced.srt`. */
export function getSidecarTags(subtitleName: string, videoPath: string): string[] {
  const stem = getNormalizedStem(subtitleName);
  const videoStem = getNormalizedStem(videoPath);
  const splitWords = (text: string): string[] => text.split(/[ ._()[\]-]+/).filter(Boolean);
  // Of an unrelated name only the end can be a tag; `It` or `No` at its start is a title.
  return startsWithStem(stem, videoStem)
    ? splitWords(stem.slice(videoStem.length))
    : splitWords(stem).slice(-2);
}
