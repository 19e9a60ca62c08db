import { getFileKind } from '../media/fileKind';
import { getFileName, getParentPath, getStem } from '../media/paths';
import { getDirectoryContext } from './directories';
import { parseName } from './names';
import { CLASSIFICATION_RULES, describeHomeVideo } from './rules';
import type { Classification, LibraryKind } from './types';
import type { VideoFile } from './videoFile';

/** Increment when a rule changes, so that the next crawl classifies unchanged files again. */
export const CLASSIFIER_VERSION = 1;

/** `path` is separated by `/`. `correction` is the user's rule for the file's directory. */
export function classifyPath(path: string, correction: LibraryKind | null = null): Classification {
  const stem = getFileKind(path) === 'video' ? getStem(path) : getFileName(path);
  const directory = getDirectoryContext(getParentPath(path));
  const file: VideoFile = {
    stem,
    name: parseName(stem),
    directory,
    library: correction ?? directory.library,
    correction,
  };
  for (const rule of CLASSIFICATION_RULES) {
    const classification = rule(file);
    if (classification) return classification;
  }
  return describeHomeVideo(file);
}
