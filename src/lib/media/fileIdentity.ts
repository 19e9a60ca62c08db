import type { SharePath } from './types';

export function isSameFile(left: SharePath, right: SharePath): boolean {
  return left.shareId === right.shareId && left.path === right.path;
}

export function getFileId({ shareId, path }: SharePath): string {
  return `${shareId}/${path}`;
}
