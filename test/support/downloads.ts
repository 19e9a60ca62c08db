import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { selectDownloads } from '../../src/db/queries/downloads';
import type { Download, DownloadStatus } from '../../src/lib/downloads/types';
import type { RemoteFile, Video } from '../../src/lib/media/types';
import type { Services } from '../../src/services/createServices';
import type { LocalCopy } from '../../src/services/downloads/downloadService';
import { buildVideo } from './buildVideo';
import { MEBIBYTE } from './units';
import { waitUntil } from './waitUntil';

interface DownloadTest {
  services: Services;
  getRemoteFile(path: string): RemoteFile;
}

export async function hashFile(absolutePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(absolutePath, { highWaterMark: MEBIBYTE }), hash);
  return hash.digest('hex');
}

/** A video that is not indexed, whose `contentKey` and title are its path. */
export function buildVideoAtPath(
  test: DownloadTest,
  path: string,
  overrides?: Partial<Video>,
): Video {
  return buildVideo({
    contentKey: path,
    title: path,
    file: test.getRemoteFile(path),
    ...overrides,
  });
}

/** Starts the download service alone, so that no crawl runs, and queues the files at `paths`. */
export async function startDownloads(test: DownloadTest, ...paths: string[]): Promise<void> {
  await test.services.downloads.enqueueVideos(paths.map((path) => buildVideoAtPath(test, path)));
  await test.services.downloads.start();
}

/** Queues `video` in a download service that is running, and waits until it is complete. */
export async function downloadVideo({ downloads }: Services, video: Video): Promise<LocalCopy> {
  await downloads.enqueueVideos([video]);
  return waitUntil(() => downloads.getLocalCopy(video.contentKey));
}

/** Waits for the download at `index` in the queue. */
export function waitForStatus(
  { services }: Pick<DownloadTest, 'services'>,
  status: DownloadStatus,
  index = 0,
): Promise<Download> {
  return waitUntil(() => {
    const download = services.downloads.getSnapshot().downloads[index];
    return download?.status === status ? download : null;
  });
}

/** Waits until the database has at least `bytesDone` for the first download. */
export async function waitForSavedBytes(
  { services }: Pick<DownloadTest, 'services'>,
  bytesDone: number,
): Promise<void> {
  await waitUntil(
    async () => ((await selectDownloads(services.database))[0]?.bytesDone ?? 0) >= bytesDone,
  );
}

export async function getLocalVideoPath(
  { services }: Pick<DownloadTest, 'services'>,
  contentKey: string,
): Promise<string> {
  const localCopy = await services.downloads.getLocalCopy(contentKey);
  if (!localCopy) throw new Error(`contentKey "${contentKey}" has no local copy`);
  return services.adapters.files.getAbsolutePath(localCopy.video);
}
