import type { VideoSource } from './types';

/** The proxy holds the read-ahead, so a longer buffer in VLC would only delay starts and seeks. */
const CACHING_MS = 300;

/** The libVLC media options of `source`, the same on iOS, Android and Linux. */
export function getVlcMediaOptions({
  startPositionSec,
  usesHardwareDecoding,
}: VideoSource): string[] {
  return [
    `:network-caching=${CACHING_MS}`,
    `:file-caching=${CACHING_MS}`,
    ':no-sub-autodetect-file',
    ':no-mkv-preload-local-dir',
    ...(startPositionSec > 0 ? [`:start-time=${startPositionSec.toFixed(3)}`] : []),
    ...(usesHardwareDecoding ? [] : [':codec=avcodec,all', ':avcodec-hw=none']),
  ];
}
