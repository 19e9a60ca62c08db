/** Directory levels below the root of a share. */
export const MAX_DEPTH = 128;
/** UTF-16 code units of a share-relative path. */
export const MAX_PATH_LENGTH = 2048;

/** A directory that contains this file is not indexed. */
export const NO_MEDIA_FILE_NAME = '.nomedia';

const IGNORED_DIRECTORY_PATTERN =
  /^(?:@eadir|[#@]recycle|\$recycle\.bin|recycler|network trash folder|temporary items|[#@~]snapshots?|@recently-snapshot|@(?:tmp|sharebin|transcode|__thumb)|system volume information|lost\+found|__macosx)$|\.trickplay$/i;
/** The libraries of Apple Photos and Lightroom keep previews beside their originals. */
const PREVIEW_DIRECTORY_PATTERN =
  /\.lrdata$|\.photoslibrary\/(?:resources|private|scopes|thumbnails|previews)$/i;

/** Hidden files, recycle bins, snapshots and the thumbnails that servers make. */
export function isIgnoredEntry(parentPath: string, name: string, isDir: boolean): boolean {
  // "...And Justice for All (1979).mkv" is not a hidden file.
  if (name.startsWith('.')) return !name.startsWith('...');
  return (
    isDir &&
    (IGNORED_DIRECTORY_PATTERN.test(name) ||
      PREVIEW_DIRECTORY_PATTERN.test(`${parentPath}/${name}`))
  );
}

export function isInSubtree(path: string, rootPath: string): boolean {
  return rootPath === '' || path === rootPath || path.startsWith(`${rootPath}/`);
}
