import type { FakeFileList } from '../../dev/fake-smb/fakeShare';
import { playbackStates } from '../../src/db/schema/playbackStates';
import type { Video } from '../../src/lib/media/types';
import { createTestServices, type TestServices } from './createTestServices';
import { downloadVideo } from './downloads';

const DURATION_SEC = 1000;

export interface CrawledLibrary extends TestServices {
  getVideo(path: string): Promise<Video>;
  /** The video is 1000 s long. Each call has a later `updatedAt` than the one before. */
  savePosition(path: string, positionSec: number): Promise<void>;
  markWatched(...paths: string[]): Promise<void>;
  /** Resolves when the download is complete. */
  downloadVideo(path: string): Promise<void>;
}

/** The real services over a fake share that has been crawled once. They are not started. */
export async function createCrawledLibrary(files: FakeFileList): Promise<CrawledLibrary> {
  const videoProbe = {
    extractFrame: () => Promise.reject(new Error('the test files hold no frames')),
  };
  const test = await createTestServices({ files, adapters: { videoProbe } });
  await test.services.crawl.crawlShare(test.shareId);
  let updatedAt = 0;

  const getVideo = (path: string): Promise<Video> =>
    test.services.crawl.describeVideo(test.getRemoteFile(path));

  async function saveState(path: string, positionSec: number, finished: boolean): Promise<void> {
    const { contentKey } = await getVideo(path);
    updatedAt += 1;
    const state = { contentKey, positionSec, durationSec: DURATION_SEC, finished, updatedAt };
    await test.services.database
      .insert(playbackStates)
      .values(state)
      .onConflictDoUpdate({ target: playbackStates.contentKey, set: state });
  }

  return Object.assign(test, {
    getVideo,
    savePosition: (path: string, positionSec: number) => saveState(path, positionSec, false),
    async markWatched(...paths: string[]) {
      for (const path of paths) await saveState(path, 0, true);
    },
    async downloadVideo(path: string) {
      const video = await getVideo(path);
      await test.services.downloads.start();
      await downloadVideo(test.services, video);
    },
  });
}
