import { createTestServices, type TestServices } from './createTestServices';
import { startDownloads, waitForSavedBytes } from './downloads';
import { MEBIBYTE } from './units';

export const FILE_SIZE = 4 * MEBIBYTE;

/** A fake share with a file of `FILE_SIZE` at each of `paths`. Frames are not decoded. */
export function createDownloadTest(paths = ['A.mkv', 'B.mkv', 'C.mkv']): Promise<TestServices> {
  return createTestServices({
    files: Object.fromEntries(paths.map((path) => [path, { size: FILE_SIZE }])),
    adapters: { videoProbe: { extractFrame: () => Promise.reject(new Error('no decoder')) } },
  });
}

/** Starts the downloads of `paths`, and holds the first one at half of its file until `release`. */
export async function startHeldDownloads(
  ...paths: string[]
): Promise<{ test: TestServices; release(): void }> {
  const test = await createDownloadTest();
  const release = test.downloader.holdAt(FILE_SIZE / 2);
  await startDownloads(test, ...paths);
  await waitForSavedBytes(test, FILE_SIZE / 2);
  return { test, release };
}
