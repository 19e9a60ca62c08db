import { createContext, use, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Video } from '../lib/media/types';
import type { VideoEngineProps } from '../platform/video';
import type { PlaybackSession } from '../services/playback/playbackSession';
import {
  createPlayerState,
  selectEngineProps,
  type PlayerState,
  type PlayerStore,
} from '../services/playback/playerState';
import { useServices } from './services';

interface Player {
  store: PlayerStore;
  session: PlaybackSession;
}

export const PlayerContext = createContext<Player | null>(null);

/** Plays `video` while the calling component is mounted. Null during the first render. */
export function useOpenPlayer(video: Video, startsOver: boolean): Player | null {
  const { playback } = useServices();
  const [holder] = useState(() => createStore<{ player: Player | null }>(() => ({ player: null })));
  useEffect(() => {
    const store = createStore(() => createPlayerState(video));
    const session = playback.openSession(store, startsOver);
    holder.setState({ player: { store, session } });
    return () => void playback.closeSession(session);
  }, [holder, playback, video, startsOver]);
  return useStore(holder).player;
}

function usePlayer(): Player {
  const player = use(PlayerContext);
  if (!player) throw new Error('PlayerContext has no provider');
  return player;
}

export function usePlaybackSession(): PlaybackSession {
  return usePlayer().session;
}

/** The state changes four times a second, so select only what the component displays. */
export function usePlayerState<Selected>(select: (state: PlayerState) => Selected): Selected {
  return useStore(usePlayer().store, select);
}

export function useEngineProps(): VideoEngineProps | null {
  return usePlayerState(useShallow(selectEngineProps));
}
