import type { DownloadRecord, StoredSubtitle } from '../../db/schema/downloads';
import { getPartialPath, getSubtitlePath } from '../../lib/downloads/localPaths';
import { getErrorCode } from '../../lib/errors/smbError';
import { getFileName } from '../../lib/media/paths';
import type { ServiceContext } from '../context';
import { listSidecarSubtitles } from '../playback/sidecarSubtitles';
import { copyFile } from './copyFile';
import { fetchCurrentVersion } from './sourceFile';

/** A subtitle that is gone or unreadable must not prevent the download of its video. */
function ignoreUnavailableFile(error: unknown): undefined {
  if (!['notFound', 'refused'].includes(getErrorCode(error))) throw error;
  return undefined;
}

export async function copySubtitles(
  context: ServiceContext,
  { id, source }: DownloadRecord,
  signal: AbortSignal,
): Promise<StoredSubtitle[]> {
  const sidecars = await listSidecarSubtitles(context, source, signal).catch(ignoreUnavailableFile);
  const subtitles: StoredSubtitle[] = [];
  for (const [index, sidecar] of (sidecars ?? []).entries()) {
    const localPath = getSubtitlePath(id, index, sidecar.path);
    try {
      await copyFile(context, await fetchCurrentVersion(context, sidecar, signal), {
        partialPath: getPartialPath(id, 'subtitle'),
        finalPath: localPath,
        offset: 0,
        onProgress: () => undefined,
        signal,
      });
      subtitles.push({ name: getFileName(sidecar.path), localPath });
    } catch (error) {
      ignoreUnavailableFile(error);
    }
  }
  return subtitles;
}
