import { getExtension } from '../media/paths';

/**
 * Each download has a directory named by its ID, which is never reused. Only the extension comes
 * from the server, so no name can collide with another or leave the directory.
 */
export const DOWNLOADS_DIRECTORY = 'downloads';

function getSafeExtension(sourcePath: string): string {
  const extension = getExtension(sourcePath);
  return /^[a-z0-9]{1,8}$/.test(extension) ? extension : 'bin';
}

export function getDownloadDirectory(downloadId: number): string {
  return `${DOWNLOADS_DIRECTORY}/${downloadId}`;
}

export function getVideoPath(downloadId: number, sourcePath: string): string {
  return `${getDownloadDirectory(downloadId)}/video.${getSafeExtension(sourcePath)}`;
}

export function getSubtitlePath(downloadId: number, index: number, sourcePath: string): string {
  return `${getDownloadDirectory(downloadId)}/subtitle-${index}.${getSafeExtension(sourcePath)}`;
}

export function getPartialPath(downloadId: number, kind: 'video' | 'subtitle'): string {
  return `${getDownloadDirectory(downloadId)}/${kind}-partial`;
}
