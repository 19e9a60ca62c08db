import type { FakeFileList } from '../../dev/fake-smb/fakeShare';
import { selectPlaybackState } from '../../src/db/queries/playbackStates';
import type { PlaybackState } from '../../src/db/schema/playbackStates';
import type { Video } from '../../src/lib/media/types';
import { createTestServices, type TestServices } from './createTestServices';
import { playWithFakeEngine, type FakePlayback } from './playWithFakeEngine';

export const FILM_PATH = 'Movies/Film (2019).mkv';

interface FakePlaybackFixture extends TestServices {
  video: Video;
  openPlayback(startsOver?: boolean): FakePlayback;
  /** Opens a session whose engine has started and has then reached `positionSec`. */
  playTo(positionSec: number): Promise<FakePlayback>;
  getSavedState(): Promise<PlaybackState | undefined>;
}

/** The real services over a fake share that holds `videoPath`. It is not crawled. */
export async function createFakePlaybackFixture(
  files: FakeFileList = [FILM_PATH],
  videoPath = FILM_PATH,
): Promise<FakePlaybackFixture> {
  const test = await createTestServices({ files });
  const video = await test.services.crawl.describeVideo(test.getRemoteFile(videoPath));
  const openPlayback = (startsOver?: boolean): FakePlayback =>
    playWithFakeEngine(test.services, video, startsOver);
  return Object.assign(test, {
    video,
    openPlayback,
    async playTo(positionSec: number) {
      const playback = openPlayback();
      await playback.startEngine();
      playback.reportProgress(positionSec);
      return playback;
    },
    getSavedState: () => selectPlaybackState(test.services.database, video.contentKey),
  });
}

/** Fakes the session's monitor and save intervals only, so that I/O still completes. */
export function installFakeIntervals(): void {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: [
        'Date',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'setTimeout',
        'clearTimeout',
      ],
    });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}
