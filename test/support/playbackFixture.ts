import {
  startDelayProxy,
  WIFI_LINK,
  type DelayProxy,
} from '../../bench/delayProxy/startDelayProxy';
import { selectPlaybackState } from '../../src/db/queries/playbackStates';
import type { PlaybackState } from '../../src/db/schema/playbackStates';
import type { Video } from '../../src/lib/media/types';
import { createSambaServices, type SambaServices } from './createSambaServices';
import { addTimecodeVideo, playWithVlc, type VlcPlayback } from './playWithVlc';
import { startSamba, type Samba } from './samba';
import type { VideoRecipe } from './timecodeVideos';

interface PlaybackFixture {
  samba: Samba;
  proxy: DelayProxy;
  test: SambaServices;
  sharePath: string;
  /** Describes the file as Browse does, so it need not be indexed. */
  getVideo(): Promise<Video>;
  /** Resolves when the first frame is displayed and the engine accepts commands. */
  startPlayback(): Promise<VlcPlayback>;
  getSavedState(): Promise<PlaybackState | undefined>;
}

/** One movie on Samba behind a Wi-Fi link, with the real services and core. It is not crawled. */
export async function createPlaybackFixture(recipe: VideoRecipe): Promise<PlaybackFixture> {
  const samba = await startSamba();
  const sharePath = `Movies/Agent #7 100% a+b & é (2019).${recipe.extension}`;
  await addTimecodeVideo(samba, sharePath, recipe);
  const proxy = await startDelayProxy(samba.port, WIFI_LINK);
  const test = await createSambaServices(samba, { port: proxy.port });
  const getVideo = (): Promise<Video> =>
    test.services.crawl.describeVideo(test.getRemoteFile(sharePath));
  const { contentKey } = await getVideo();
  return {
    samba,
    proxy,
    test,
    sharePath,
    getVideo,
    async startPlayback() {
      const playback = playWithVlc(test.services, await getVideo());
      await Promise.all([playback.waitForFrame(), playback.waitForPhase('playing')]);
      return playback;
    },
    getSavedState: () => selectPlaybackState(test.services.database, contentKey),
  };
}
