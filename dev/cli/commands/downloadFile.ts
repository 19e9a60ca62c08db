import { selectDownload } from '../../../src/db/queries/downloads';
import { matchFileEntry, selectRemoteFile } from '../../../src/db/queries/remoteFiles';
import { selectVideos } from '../../../src/db/queries/videos';
import { SmbError } from '../../../src/lib/errors/smbError';
import { getFileKind } from '../../../src/lib/media/fileKind';
import type { SharePath, Video } from '../../../src/lib/media/types';
import type { Services } from '../../../src/services/createServices';
import type { DownloadService } from '../../../src/services/downloads/downloadService';
import { printJson, requireDataDirectory, runWithShare, type Command } from '../command';
import { findEntry } from '../findEntry';

/** The app waits for a server indefinitely; a command has to end. */
const OUTAGE_TIMEOUT_MS = 20_000;

/** A video that is not indexed, such as a trailer, is described as Browse does it. */
async function findVideo(services: Services, target: SharePath): Promise<Video> {
  const [indexedVideo] = await selectVideos(services.database, matchFileEntry(target));
  if (indexedVideo) return indexedVideo;
  const { isDir, ...file } = await findEntry(services, target);
  if (isDir || getFileKind(file.path) !== 'video')
    throw new SmbError('invalidArgument', `path "${file.path}" is not a video`);
  return services.crawl.describeVideo(file);
}

/** A video has one download, whose bytes must not be reported as those of another version. */
async function assertNoOtherDownload({ database }: Services, video: Video): Promise<void> {
  const source = (await selectDownload(database, video.contentKey))?.source;
  if (!source || (source.shareId === video.file?.shareId && source.path === video.file.path))
    return;
  if (!(await selectRemoteFile(database, source))) return;
  throw new SmbError(
    'invalidArgument',
    `another version of this video has a download: "${source.path}"`,
  );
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
    await assertNoOtherDownload(services, video);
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
