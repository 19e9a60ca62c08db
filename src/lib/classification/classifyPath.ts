import { getFileKind } from '../media/fileKind';
import { getFileName, getParentPath, getStem } from '../media/paths';
import { getDirectoryContext } from './directories';
import { parseName } from './names';
import { CLASSIFICATION_RULES, describeHomeVideo } from './rules';
import type { Classification, LibraryKind } from './types';
import type { VideoFile } from './videoFile';

/** Increment when a rule changes, so that the next crawl classifies unchanged files again. */
export const CLASSIFIER_VERSION = 2;

const RIP_CONTAINER_PATTERN = /\.(?:mkv|ogm|divx|rmvb|m2ts)$/i;

/** `path` is separated by `/`. `correction` is the user's rule for the file's directory. */
export function classifyPath(path: string, correction: LibraryKind | null = null): Classification {
  const stem = getFileKind(path) === 'video' ? getStem(path) : getFileName(path);
  const directory = getDirectoryContext(getParentPath(path), correction);
  const file: VideoFile = {
    stem,
    name: parseName(stem),
    directory,
    library: directory.library,
    correction,
    isRipContainer: RIP_CONTAINER_PATTERN.test(path),
  };
  for (const rule of CLASSIFICATION_RULES) {
    const classification = rule(file);
    if (classification) return classification;
  }
  return describeHomeVideo(file);
}
