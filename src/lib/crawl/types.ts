import type { SmbEntry } from '../../platform/smb';
import type { LibraryKind } from '../classification/types';
import type { SmbErrorCode } from '../errors/smbError';

export interface FailedDirectory {
  path: string;
  reason: SmbErrorCode | 'tooDeep' | 'pathTooLong';
}

/** The share-relative paths of images such as `poster.jpg`, which name no video. */
export interface DirectoryArtwork {
  poster?: string;
  backdrop?: string;
  [seasonPoster: `season${number}`]: string | undefined;
}

export interface ListedDirectory {
  path: string;
  /** `path` with the share's name in front, because a share named Movies counts as a directory. */
  qualifiedPath: string;
  parent: ListedDirectory | null;
  correction: LibraryKind | null;
  artwork: DirectoryArtwork;
  /** Whether an entry such as `Season 1` or an audio file shows that `cover.jpg` is no photo. */
  hasTitleMarker: boolean;
}

/** A directory's entries, or for a large directory a part that keeps related files together. */
export interface ListingSlice {
  directory: ListedDirectory;
  entries: SmbEntry[];
  isWholeDirectory: boolean;
  /**
   * Covers everything that the slice's rows are derived from. Null for a preview, which shows the
   * first page of a large directory early and is replaced when the listing is complete.
   */
  hash: number | null;
}
