import { getErrorCode, SmbError } from '../../lib/errors/smbError';
import { getExtension, getFileName } from '../../lib/media/paths';
import type { RemoteFile, Video } from '../../lib/media/types';
import type { StreamStatus } from '../../platform/smb';
import type { LocalPath } from '../../platform/storage';
import type { LocalCopy } from '../downloads/downloadService';
import type { PlaybackContext } from './playbackContext';
import { listSidecarSubtitles } from './sidecarSubtitles';
import type { StreamPrefetcher } from './streamPrefetcher';

export const SUBTITLE_CACHE_DIRECTORY: LocalPath = { area: 'cache', path: 'subtitles' };

export interface Sidecar {
  name: string;
  /** Resolves to the URI of a local file. */
  loadUri(): Promise<string>;
}

/** The bytes of one video: a download, or a stream on the loopback proxy. */
export interface MediaInput {
  uri: string;
  /** Null for a download. */
  streamSize: number | null;
  /** Resolves to null for a download. */
  getStatus(): Promise<StreamStatus | null>;
  listSidecars(): Promise<Sidecar[]>;
  close(): Promise<void>;
}

function createLocalInput(
  { adapters: { files } }: PlaybackContext,
  localCopy: LocalCopy,
): MediaInput {
  return {
    uri: files.getUri(localCopy.video),
    streamSize: null,
    getStatus: async () => null,
    listSidecars: async () =>
      localCopy.subtitles.map(({ name, file }) => ({
        name,
        loadUri: async () => files.getUri(file),
      })),
    close: async () => undefined,
  };
}

async function copySubtitle(
  { adapters: { smb, files }, servers }: PlaybackContext,
  subtitle: RemoteFile,
  localStem: string,
  signal: AbortSignal,
): Promise<string> {
  const bytes = await servers.runAtPath(subtitle, (location) =>
    smb.openRead(location, 0, subtitle.size, { signal }),
  );
  const path = `${SUBTITLE_CACHE_DIRECTORY.path}/${localStem}.${getExtension(subtitle.path)}`;
  const localFile = { ...SUBTITLE_CACHE_DIRECTORY, path };
  await files.writeFile(localFile, bytes);
  return files.getUri(localFile);
}

function createFailedStatus(error: unknown): StreamStatus {
  const errorCode = getErrorCode(error);
  return { state: 'failed', errorCode, bufferedRanges: [], fetchedByteCount: 0, cacheMissCount: 0 };
}

/** Prefers the download, even while the server is reachable. Rejects with an `SmbError`. */
export async function openMediaInput(
  context: PlaybackContext,
  prefetcher: StreamPrefetcher,
  { contentKey, file }: Video,
  signal: AbortSignal,
): Promise<MediaInput> {
  const localCopy = await context.downloads.getLocalCopy(contentKey);
  if (localCopy) return createLocalInput(context, localCopy);
  if (file === null)
    throw new SmbError('notFound', `contentKey ${contentKey} has no file and no download`);

  const stream = await prefetcher.takeStream(file, signal);
  return {
    uri: stream.url,
    streamSize: stream.size,
    getStatus: () => context.adapters.smb.getStreamStatus(stream.id).catch(createFailedStatus),
    async listSidecars() {
      const subtitles = await listSidecarSubtitles(context, file, signal);
      return subtitles.map((subtitle, index) => ({
        name: getFileName(subtitle.path),
        loadUri: () => copySubtitle(context, subtitle, `${stream.id}-${index}`, signal),
      }));
    },
    close: () => prefetcher.closeStream(stream),
  };
}
