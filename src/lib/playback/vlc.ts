import { getExtension } from '../media/paths';
import type { MediaInfo, SubtitleSelection, VideoSource } from './types';

/** The "Disable" entry that starts each of VLC's track lists. */
const DISABLED_TRACK_ID = -1;
/** libVLC ignores the selection of a track that does not exist. */
export const VLC_IGNORED_TRACK_ID = -2;

/** The proxy holds the read-ahead, so a longer buffer in VLC would only delay starts and seeks. */
const CACHING_MS = 300;

/**
 * Over HTTP, VLC's own MPEG-TS demuxer finds no duration and cannot seek by time, and its AVI
 * demuxer reports a position more than 2 s ahead of the picture.
 */
const FFMPEG_DEMUXED_EXTENSIONS = ['ts', 'm2ts', 'mts', 'avi', 'divx'];
const FFMPEG_DEMUXER_OPTIONS = [
  // Phone builds of libVLC merge the `avformat` module into `avcodec`.
  ':demux=avformat,avcodec,any',
  // A seek in MPEG-TS lands between keyframes, and the frames before the next one are garbage.
  ':no-avcodec-corrupted',
];

/** The libVLC media options of `source`, the same on iOS, Android and Linux. */
export function getVlcMediaOptions({
  uri,
  startPositionSec,
  usesHardwareDecoding,
}: VideoSource): string[] {
  return [
    `:network-caching=${CACHING_MS}`,
    `:file-caching=${CACHING_MS}`,
    ':no-sub-autodetect-file',
    ':no-mkv-preload-local-dir',
    ...(FFMPEG_DEMUXED_EXTENSIONS.includes(getExtension(uri)) ? FFMPEG_DEMUXER_OPTIONS : []),
    ...(startPositionSec > 0 ? [`:start-time=${startPositionSec.toFixed(3)}`] : []),
    ...(usesHardwareDecoding ? [] : [':codec=avcodec,all', ':avcodec-hw=none']),
  ];
}

/** Attaching a sidecar selects it, so no track ID may override that. */
export function getVlcSubtitleTrackId(subtitle: SubtitleSelection | null): number {
  if (subtitle?.type === 'embedded') return subtitle.trackId;
  return subtitle?.type === 'off' ? DISABLED_TRACK_ID : VLC_IGNORED_TRACK_ID;
}

/** Removes VLC's placeholders: the "Disable" entries and a size of 0. */
export function createVlcMediaInfo(reported: MediaInfo): MediaInfo {
  const getActiveId = (id: number | null): number | null => (id === DISABLED_TRACK_ID ? null : id);
  return {
    hasPicture: reported.hasPicture,
    videoSize: reported.videoSize?.width ? reported.videoSize : null,
    audioTracks: reported.audioTracks.filter(({ id }) => id !== DISABLED_TRACK_ID),
    subtitleTracks: reported.subtitleTracks.filter(({ id }) => id !== DISABLED_TRACK_ID),
    activeAudioTrackId: getActiveId(reported.activeAudioTrackId),
    activeSubtitleTrackId: getActiveId(reported.activeSubtitleTrackId),
  };
}
