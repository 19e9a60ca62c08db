import { getErrorCode } from '../../lib/errors/smbError';
import { getFileKind } from '../../lib/media/fileKind';
import { getFileName, getParentPath, joinPath } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import {
  createSidecarMatcher,
  isDirectoryOfVideo,
  isSubtitleDirectory,
} from '../../lib/playback/sidecarNames';
import type { SmbEntry } from '../../platform/smb';
import type { ServiceContext } from '../context';
import { listAllEntries } from '../servers/listAllEntries';

/** Subtitles are read into memory; a larger file is not a text subtitle. */
const MAX_SUBTITLE_BYTES = 32 * 1024 * 1024;

function isSubtitleFile({ name, isDir, size }: SmbEntry): boolean {
  const hasValidSize = size > 0 && size <= MAX_SUBTITLE_BYTES;
  return !isDir && hasValidSize && !name.startsWith('.') && getFileKind(name) === 'subtitle';
}

/** Lists the subtitles beside `file`, in `Subs/`, and in `Subs/<stem of file>/`, sorted by path. */
export async function listSidecarSubtitles(
  { adapters, servers }: ServiceContext,
  file: RemoteFile,
  signal?: AbortSignal,
): Promise<RemoteFile[]> {
  const { shareId } = file;

  function listEntries(path: string): Promise<SmbEntry[]> {
    return servers.runAtPath({ shareId, path }, (directory) =>
      listAllEntries(adapters.smb, directory, { signal }),
    );
  }

  /** An unreadable subdirectory must not hide the subtitles beside the video. */
  function listSubdirectory(path: string): Promise<SmbEntry[]> {
    return listEntries(path).catch((error: unknown) => {
      if (getErrorCode(error) === 'refused') return [];
      throw error;
    });
  }

  function selectSubtitles(path: string, entries: SmbEntry[]): RemoteFile[] {
    return entries.filter(isSubtitleFile).map(({ name, size, modifiedAt }) => ({
      shareId,
      path: joinPath(path, name),
      size,
      modifiedAt,
    }));
  }

  const parentPath = getParentPath(file.path);
  const siblings = await listEntries(parentPath);
  const matchesVideo = createSidecarMatcher(
    file.path,
    siblings.map(({ name }) => name),
  );
  const isSidecar = ({ path }: RemoteFile): boolean => matchesVideo(getFileName(path));
  const subtitles = selectSubtitles(parentPath, siblings).filter(isSidecar);

  for (const sibling of siblings) {
    if (!sibling.isDir || !isSubtitleDirectory(sibling.name)) continue;
    const directoryPath = joinPath(parentPath, sibling.name);
    const entries = await listSubdirectory(directoryPath);
    subtitles.push(...selectSubtitles(directoryPath, entries).filter(isSidecar));

    const videoDirectory = entries.find(
      ({ name, isDir }) => isDir && isDirectoryOfVideo(name, file.path),
    );
    if (!videoDirectory) continue;
    const videoDirectoryPath = joinPath(directoryPath, videoDirectory.name);
    subtitles.push(
      ...selectSubtitles(videoDirectoryPath, await listSubdirectory(videoDirectoryPath)),
    );
  }
  return subtitles.sort((first, second) => (first.path < second.path ? -1 : 1));
}
