import type { RemoteFile } from './types';

type FileVersion = Pick<RemoteFile, 'size' | 'modifiedAt'>;

export function isSameVersion(left: FileVersion, right: FileVersion): boolean {
  return left.size === right.size && left.modifiedAt === right.modifiedAt;
}

/** Identifies one version of one file. The keys of stored thumbnails contain it. */
export function getFileVersionKey({ shareId, path, size, modifiedAt }: RemoteFile): string {
  return `${shareId}:${size}:${modifiedAt}:${path}`;
}
