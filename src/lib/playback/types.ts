export interface VideoSource {
  /** Unique for each load. */
  id: number;
  /** A proxy URL or a `FileStore` URI. */
  uri: string;
  startPositionSec: number;
  usesHardwareDecoding: boolean;
}

export interface EmbeddedTrack {
  id: number;
  /** In VLC's format: `Track 1`, `Track 1 - [English]` or `Commentary - [English]`. */
  name: string;
}

export interface MediaInfo {
  /** Whether a decoder has accepted the video track. */
  hasPicture: boolean;
  /** As displayed. Null while it is unknown, which it can remain for MPEG streams on Android. */
  videoSize: { width: number; height: number } | null;
  audioTracks: EmbeddedTrack[];
  subtitleTracks: EmbeddedTrack[];
  activeAudioTrackId: number | null;
  activeSubtitleTrackId: number | null;
}

export type SubtitleSelection =
  { type: 'off' } | { type: 'embedded'; trackId: number } | { type: 'sidecar'; uri: string };

export interface PlaybackPosition {
  positionSec: number;
  durationSec: number;
}
