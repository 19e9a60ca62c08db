import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VLCPlayer, type VideoInfo } from 'react-native-vlc-media-player';
import type { MediaInfo } from '../../lib/playback/types';
import {
  createVlcMediaInfo,
  getVlcMediaOptions,
  getVlcSubtitleTrackId,
  VLC_IGNORED_TRACK_ID,
} from '../../lib/playback/vlc';
import type { SeekRequest, VideoEngineProps } from '../video';

// The library runs with patches/react-native-vlc-media-player+1.0.98.patch, which adds
// `mediaOptions` and the error event on iOS, file URIs and audio focus on Android, and more of
// `VideoInfo`.

/** Both native views ignore a `seek` outside 0 to 1. */
const NO_SEEK = -1;
/** Survives the comparison of props as doubles, and vanishes in the native float. */
const SEEK_ID_WEIGHT = 1e-12;
/** Uses the default libVLC instance, which starts faster than one with its own options. */
const DEFAULT_INIT_TYPE = 1;
/** From this value on, `libvlc_video_orient_t` turns the picture by a quarter. */
const FIRST_TRANSPOSED_ORIENTATION = 4;

/** An unchanged prop is not sent, so each request gets a value of its own. */
function getSeekProp(request: SeekRequest | null): number {
  if (request === null) return NO_SEEK;
  return request.positionSec / request.durationSec + request.id * SEEK_ID_WEIGHT;
}

/** The native views omit the size until there is a picture, and each track list that is empty. */
function parseVideoInfo(info: Partial<VideoInfo>): MediaInfo {
  const { width = 0, height = 0 } = info.videoSize ?? {};
  const isTransposed = (info.orientation ?? 0) >= FIRST_TRANSPOSED_ORIENTATION;
  return createVlcMediaInfo({
    hasPicture: info.videoSize !== undefined,
    videoSize: isTransposed ? { width: height, height: width } : { width, height },
    audioTracks: info.audioTracks ?? [],
    subtitleTracks: info.textTracks ?? [],
    activeAudioTrackId: info.audioTrack ?? null,
    activeSubtitleTrackId: info.textTrack ?? null,
  });
}

export function VlcVideoView(props: VideoEngineProps): ReactElement {
  const { source, isPaused, rate, seekRequest, audioTrackId, subtitle, onEvent } = props;
  // The echo of a requested pause can arrive after playback has been resumed.
  const isPauseEchoDue = useRef(false);
  useEffect(() => {
    if (isPaused) isPauseEchoDue.current = true;
  }, [isPaused]);

  function handlePaused(): void {
    if (!isPauseEchoDue.current) onEvent({ type: 'interrupted' });
    isPauseEchoDue.current = false;
  }

  return (
    // On iOS, libVLC adds a tap recogniser to its parent view, which would cancel the app's taps.
    <View collapsable={false} pointerEvents="none" style={StyleSheet.absoluteFill}>
      <VLCPlayer
        style={StyleSheet.absoluteFill}
        // The library's `render` mutates `source`, which React Native freezes once it is sent. A new
        // but deeply equal object is not sent again, so it does not restart the player.
        source={{
          uri: source.uri,
          initType: DEFAULT_INIT_TYPE,
          mediaOptions: getVlcMediaOptions(source),
        }}
        paused={isPaused}
        rate={rate}
        seek={getSeekProp(seekRequest)}
        audioTrack={audioTrackId ?? VLC_IGNORED_TRACK_ID}
        textTrack={getVlcSubtitleTrackId(subtitle)}
        subtitleUri={subtitle?.type === 'sidecar' ? subtitle.uri : undefined}
        onProgress={({ currentTime, duration }) =>
          onEvent({
            type: 'progress',
            positionSec: currentTime / 1000,
            durationSec: Math.max(0, duration) / 1000,
          })
        }
        onLoad={(info) => onEvent({ type: 'mediaInfo', info: parseVideoInfo(info) })}
        onPaused={handlePaused}
        onPlaying={() => {
          if (!isPaused) isPauseEchoDue.current = false;
        }}
        onEnd={() => onEvent({ type: 'ended' })}
        onStopped={() => onEvent({ type: 'ended' })}
        onError={({ title }) => {
          // iOS also forwards VLC's dialogs, such as one for an audio codec, while the video plays on.
          if (title === undefined) onEvent({ type: 'failed' });
        }}
      />
    </View>
  );
}
