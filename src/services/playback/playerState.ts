import type { StoreApi } from 'zustand/vanilla';
import type { Video } from '../../lib/media/types';
import type { AbLoop } from '../../lib/playback/abLoop';
import type { PlaybackErrorCode } from '../../lib/playback/recovery';
import { SUBTITLES_OFF, type TrackOption } from '../../lib/playback/tracks';
import type { MediaInfo, PlaybackPosition } from '../../lib/playback/types';
import type { VideoEngineControls, VideoEngineProps } from '../../platform/video';

export type PlayerPhase =
  'starting' | 'playing' | 'buffering' | 'reconnecting' | 'ended' | 'failed';

export interface PlayerState extends PlaybackPosition, VideoEngineControls {
  video: Video;
  /** Independent of `isPaused`. */
  phase: PlayerPhase;
  errorCode: PlaybackErrorCode | null;
  engine: Pick<VideoEngineProps, 'source' | 'onEvent'> | null;
  /** Whether the current engine has reported a position. */
  hasEngineStarted: boolean;
  /** The saved position at which this session began, if it resumed. */
  resumedFromSec: number | null;
  bufferedRatio: number;
  isDownloaded: boolean;
  loop: AbLoop | null;
  /** Whether any engine of this session has shown a picture. */
  hasPicture: boolean;
  videoSize: MediaInfo['videoSize'];
  audioOptions: TrackOption[];
  audioKey: string | null;
  subtitleOptions: TrackOption[];
  subtitleKey: string;
  previousVideo: Video | null;
  nextVideo: Video | null;
  /** Whether `nextVideo` follows by itself at the end. */
  autoplaysNext: boolean;
}

export type PlayerStore = StoreApi<PlayerState>;

const IDLE_CONTROLS: VideoEngineControls = {
  isPaused: false,
  rate: 1,
  seekRequest: null,
  audioTrackId: null,
  subtitle: null,
};

export function createPlayerState(video: Video): PlayerState {
  return {
    ...IDLE_CONTROLS,
    video,
    phase: 'starting',
    errorCode: null,
    engine: null,
    hasEngineStarted: false,
    positionSec: 0,
    durationSec: video.durationSec ?? 0,
    resumedFromSec: null,
    bufferedRatio: 0,
    isDownloaded: false,
    loop: null,
    hasPicture: false,
    videoSize: null,
    audioOptions: [],
    audioKey: null,
    subtitleOptions: [],
    subtitleKey: SUBTITLES_OFF,
    previousVideo: null,
    nextVideo: null,
    autoplaysNext: false,
  };
}

/** Shallowly equal across playback ticks. */
export function selectEngineProps(state: PlayerState): VideoEngineProps | null {
  if (state.engine === null) return null;
  const { isPaused, rate, seekRequest, audioTrackId, subtitle } = state.hasEngineStarted
    ? state
    : IDLE_CONTROLS;
  return { ...state.engine, isPaused, rate, seekRequest, audioTrackId, subtitle };
}
