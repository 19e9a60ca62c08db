import { useEffect, useRef, useState, type CSSProperties, type SyntheticEvent } from 'react';
import type { VideoEngineProps } from '../../src/platform/video';

const AUDIO_TRACK = { id: 1, name: 'Track 1' };
/** As high as the picture, so that subtitles appear on it as they do in VLC. */
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  margin: 'auto',
  width: '100%',
  maxHeight: '100%',
  pointerEvents: 'none',
};

/** The video element reads WebVTT only, which differs from SRT in its header and timestamps. */
async function loadWebVttUrl(uri: string): Promise<string> {
  const text = await (await fetch(uri)).text();
  const cues = text.replace(/^WEBVTT.*/, '').replace(/(:\d\d),(\d{3})/g, '$1.$2');
  return `data:text/vtt;charset=utf-8,${encodeURIComponent(`WEBVTT\n\n${cues}`)}`;
}

function SidecarTrack({ uri }: { uri: string }): React.JSX.Element | null {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => void loadWebVttUrl(uri).then(setUrl), [uri]);
  const showTrack = (element: HTMLTrackElement | null): void => {
    if (element) element.track.mode = 'showing';
  };
  return url === null ? null : <track ref={showTrack} kind="subtitles" src={url} />;
}

/** The browser's stand-in for VLC. It has no access to embedded tracks. */
export function HtmlVideoView(props: VideoEngineProps): React.JSX.Element {
  const { source, isPaused, rate, seekRequest, subtitle, onEvent } = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (isPaused) video?.pause();
    // A load failure also rejects `play`, and arrives through `onError`.
    else video?.play().catch(() => undefined);
  }, [isPaused]);

  useEffect(() => {
    if (videoRef.current) videoRef.current.playbackRate = rate;
  }, [rate]);

  useEffect(() => {
    if (videoRef.current && seekRequest) videoRef.current.currentTime = seekRequest.positionSec;
  }, [seekRequest]);

  function handleLoadedMetadata({ currentTarget: video }: SyntheticEvent<HTMLVideoElement>): void {
    video.currentTime = source.startPositionSec;
    const { videoWidth: width, videoHeight: height } = video;
    onEvent({
      type: 'mediaInfo',
      info: {
        hasPicture: width > 0,
        videoSize: width > 0 ? { width, height } : null,
        audioTracks: [AUDIO_TRACK],
        subtitleTracks: [],
        activeAudioTrackId: AUDIO_TRACK.id,
        activeSubtitleTrackId: null,
      },
    });
  }

  return (
    <video
      ref={videoRef}
      src={source.uri}
      playsInline
      style={VIDEO_STYLE}
      onLoadedMetadata={handleLoadedMetadata}
      onTimeUpdate={({ currentTarget: { currentTime, duration } }) =>
        onEvent({ type: 'progress', positionSec: currentTime, durationSec: duration || 0 })
      }
      onEnded={() => onEvent({ type: 'ended' })}
      onError={() => onEvent({ type: 'failed' })}
    >
      {subtitle?.type === 'sidecar' && <SidecarTrack key={subtitle.uri} uri={subtitle.uri} />}
    </video>
  );
}
