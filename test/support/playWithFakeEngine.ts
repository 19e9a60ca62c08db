import { createStore } from 'zustand/vanilla';
import type { Video } from '../../src/lib/media/types';
import type { MediaInfo } from '../../src/lib/playback/types';
import type { VideoEngineProps } from '../../src/platform/video';
import type { Services } from '../../src/services/createServices';
import type { PlaybackSession } from '../../src/services/playback/playbackSession';
import {
  createPlayerState,
  selectEngineProps,
  type PlayerState,
} from '../../src/services/playback/playerState';
import { waitUntil } from './waitUntil';

export const FAKE_DURATION_SEC = 1000;

export const FAKE_MEDIA_INFO: MediaInfo = {
  hasPicture: true,
  videoSize: { width: 1920, height: 1080 },
  audioTracks: [
    { id: 1, name: 'Track 1 - [English]' },
    { id: 2, name: 'Track 2 - [French]' },
  ],
  subtitleTracks: [{ id: 3, name: 'Track 1 - [German]' }],
  activeAudioTrackId: 1,
  activeSubtitleTrackId: null,
};

export interface FakePlayback {
  session: PlaybackSession;
  getState(): PlayerState;
  /** Throws when no engine is loaded. */
  getEngine(): VideoEngineProps;
  waitForEngine(): Promise<VideoEngineProps>;
  /** Waits for an engine and reports its tracks and its first position. */
  startEngine(info?: MediaInfo): Promise<VideoEngineProps>;
  reportProgress(positionSec: number, durationSec?: number): void;
  close(): Promise<void>;
}

/** Opens a session of the real playback service, for which the test plays the engine's part. */
export function playWithFakeEngine(
  { playback }: Services,
  video: Video,
  startsOver = false,
): FakePlayback {
  const store = createStore(() => createPlayerState(video));
  const session = playback.openSession(store, startsOver);
  const waitForEngine = (): Promise<VideoEngineProps> =>
    waitUntil(() => selectEngineProps(store.getState()));

  function getEngine(): VideoEngineProps {
    const engine = selectEngineProps(store.getState());
    if (engine === null) throw new Error(`no engine is loaded in phase ${store.getState().phase}`);
    return engine;
  }

  function reportProgress(positionSec: number, durationSec = FAKE_DURATION_SEC): void {
    getEngine().onEvent({ type: 'progress', positionSec, durationSec });
  }

  return {
    session,
    getState: store.getState,
    getEngine,
    waitForEngine,
    reportProgress,
    async startEngine(info = FAKE_MEDIA_INFO) {
      const { source, onEvent } = await waitForEngine();
      onEvent({ type: 'mediaInfo', info });
      reportProgress(source.startPositionSec + 0.25);
      return getEngine();
    },
    close: () => playback.closeSession(session),
  };
}
