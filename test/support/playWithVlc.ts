import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createStore } from 'zustand/vanilla';
import {
  hostHeadlessEngine,
  type EngineHost,
  type FrameListener,
} from '../../dev/node/headlessVlcEngine';
import type { Video } from '../../src/lib/media/types';
import type { Services } from '../../src/services/createServices';
import type { PlaybackSession } from '../../src/services/playback/playbackSession';
import {
  createPlayerState,
  type PlayerPhase,
  type PlayerState,
} from '../../src/services/playback/playerState';
import { addCleanup } from './cleanup';
import type { Samba } from './samba';
import { getTimecodeVideo, hasSubtitle, readFrameSecond, type VideoRecipe } from './timecodeVideos';
import { waitUntil } from './waitUntil';

interface Frame {
  second: number;
  hasSubtitle: boolean;
  /** On the clock of `performance.now`. */
  displayedAt: number;
}

export interface FrameLog {
  frames: Frame[];
  onFrame: FrameListener;
  /** Resolves to the first matching frame that is displayed after this call. */
  waitForFrame(isMatch?: (frame: Frame) => boolean): Promise<Frame>;
}

export interface VlcPlayback extends FrameLog, EngineHost {
  session: PlaybackSession;
  /** Every phase that the player has been in. */
  phases: Set<PlayerPhase>;
  getState(): PlayerState;
  waitForPhase(phase: PlayerPhase): Promise<unknown>;
}

export function createFrameLog(): FrameLog {
  const frames: Frame[] = [];
  return {
    frames,
    onFrame: (pixels) =>
      void frames.push({
        second: readFrameSecond(pixels),
        hasSubtitle: hasSubtitle(pixels),
        displayedAt: performance.now(),
      }),
    waitForFrame(isMatch = () => true) {
      const firstIndex = frames.length;
      return waitUntil(() => frames.slice(firstIndex).find(isMatch));
    },
  };
}

export async function addTimecodeVideo(
  samba: Samba,
  sharePath: string,
  recipe: VideoRecipe,
): Promise<void> {
  const destination = samba.getPath(sharePath);
  mkdirSync(path.dirname(destination), { recursive: true });
  copyFileSync(await getTimecodeVideo(recipe), destination);
}

/** Plays `video` through the real playback service on headless libVLC. */
export function playWithVlc({ playback }: Services, video: Video): VlcPlayback {
  const log = createFrameLog();
  const store = createStore(() => createPlayerState(video));
  const phases = new Set<PlayerPhase>();
  store.subscribe(({ phase }) => phases.add(phase));
  const host = hostHeadlessEngine(store, log.onFrame);
  const session = playback.openSession(store);
  async function close(): Promise<void> {
    await playback.closeSession(session);
    await host.close();
  }
  addCleanup(close);
  return {
    ...log,
    ...host,
    close,
    session,
    phases,
    getState: store.getState,
    waitForPhase: (phase) => waitUntil(() => store.getState().phase === phase, 50_000),
  };
}
