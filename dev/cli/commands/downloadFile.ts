import { eq } from 'drizzle-orm';
import { selectDownload } from '../../../src/db/queries/downloads';
import { matchFileEntry } from '../../../src/db/queries/remoteFiles';
import { selectVideos } from '../../../src/db/queries/videos';
import { mediaItems } from '../../../src/db/schema/mediaItems';
import { SmbError } from '../../../src/lib/errors/smbError';
import type { SharePath, Video } from '../../../src/lib/media/types';
import type { Services } from '../../../src/services/createServices';
import type { DownloadService } from '../../../src/services/downloads/downloadService';
import { printJson, requireDataDirectory, runWithShare, type Command } from '../command';

/** The app waits for a server indefinitely; a command has to end. */
const OUTAGE_TIMEOUT_MS = 20_000;

async function findVideo({ database }: Services, { shareId, path }: SharePath): Promise<Video> {
  const [video] = await selectVideos(database, matchFileEntry({ shareId, path }));
  if (!video)
    throw new SmbError('notFound', `path "${path}" is not an indexed video: run crawl-share first`);

  const source = (await selectDownload(database, video.contentKey))?.source;
  const versions = await selectVideos(database, eq(mediaItems.contentKey, video.contentKey));
  if (source && source.path !== path && versions.some(({ file }) => file?.path === source.path)) {
    throw new SmbError(
      'invalidArgument',
      `another version of this video has a download: "${source.path}"`,
    );
  }
  return video;
}

/** Resolves to the number of bytes that were already on the device and did not have to be read again. */
function waitForCompletion(downloads: DownloadService, downloadId: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let resumedFromBytes = Infinity;
    let outageTimer: NodeJS.Timeout | undefined;

    function checkSnapshot(): void {
      const { downloads: queue, progress } = downloads.getSnapshot();
      const download = queue.find(({ id }) => id === downloadId);
      if (progress?.downloadId === downloadId)
        resumedFromBytes = Math.min(resumedFromBytes, progress.resumedFromBytes);
      if (progress && progress.bytesDone > progress.resumedFromBytes) {
        clearTimeout(outageTimer);
        outageTimer = undefined;
      }
      switch (download?.status) {
        case 'done':
          return resolve(Math.min(resumedFromBytes, download.bytesTotal));
        case 'failed':
          return reject(
            new SmbError(
              download.error === 'fileMissing' ? 'failed' : (download.error ?? 'failed'),
            ),
          );
        case 'needsPassword':
          return reject(new SmbError('authFailed'));
        case 'waitingForServer':
          outageTimer ??= setTimeout(
            () => reject(new SmbError('unreachable')),
            OUTAGE_TIMEOUT_MS,
          ).unref();
      }
    }

    downloads.subscribe(checkSnapshot);
    checkSnapshot();
  });
}

export const runCommand: Command = (commandArguments) => {
  requireDataDirectory(commandArguments);
  return runWithShare(commandArguments, async (services, target) => {
    const { adapters, downloads } = services;
    const video = await findVideo(services, target);
    await downloads.enqueueVideos([video]);
    const download = downloads
      .getSnapshot()
      .downloads.find(({ video: { contentKey } }) => contentKey === video.contentKey);
    if (!download) throw new SmbError('failed', `contentKey "${video.contentKey}" was not queued`);
    await downloads.prioritizeDownload(download.id);

    const [resumedFromBytes] = await Promise.all([
      waitForCompletion(downloads, download.id),
      downloads.start(),
    ]);
    const localCopy = await downloads.getLocalCopy(video.contentKey);
    if (!localCopy) throw new SmbError('failed', `downloadId ${download.id} has no local file`);
    printJson({ localPath: adapters.files.getAbsolutePath(localCopy.video), resumedFromBytes });
  });
};
