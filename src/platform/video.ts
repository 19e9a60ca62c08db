import type { ComponentType } from 'react';
import type { MediaInfo, SubtitleSelection, VideoSource } from '../lib/playback/types';

export type VideoEngineEvent =
  /** About four times a second during playback. `durationSec` is 0 while it is unknown. */
  | { type: 'progress'; positionSec: number; durationSec: number }
  | { type: 'mediaInfo'; info: MediaInfo }
  /** The system paused playback, for example for a phone call. */
  | { type: 'interrupted' }
  /** The input ended, which includes a truncated file and a lost connection. */
  | { type: 'ended' }
  | { type: 'failed' };

export interface SeekRequest {
  /** Increases with each request, so that two seeks to the same position are both performed. */
  id: number;
  positionSec: number;
  durationSec: number;
}

/** Native players drop commands that arrive early, so these are idle until playback has started. */
export interface VideoEngineControls {
  isPaused: boolean;
  rate: number;
  seekRequest: SeekRequest | null;
  /** Null keeps the engine's own choice, as does a null `subtitle`. */
  audioTrackId: number | null;
  subtitle: SubtitleSelection | null;
}

/** The state that an engine must reach. One engine instance plays one `source`, at once. */
export interface VideoEngineProps extends VideoEngineControls {
  source: VideoSource;
  onEvent(event: VideoEngineEvent): void;
}

/** Fills its parent and letterboxes the picture. Mount it with `key={source.id}`. */
export type VideoViewComponent = ComponentType<VideoEngineProps>;
