import { createTestServices, type TestServices } from './createTestServices';
import { MEGABYTE } from './downloads';

export const FILE_SIZE = 4 * MEGABYTE;

/** A fake share with a file of `FILE_SIZE` at each of `paths`. Frames are not decoded. */
export function createDownloadTest(paths = ['A.mkv', 'B.mkv', 'C.mkv']): Promise<TestServices> {
  return createTestServices({
    files: Object.fromEntries(paths.map((path) => [path, { size: FILE_SIZE }])),
    adapters: { videoProbe: { extractFrame: () => Promise.reject(new Error('no decoder')) } },
  });
}
