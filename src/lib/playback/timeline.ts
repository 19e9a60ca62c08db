import type { ByteRange } from '../../platform/smb';
import { isFinished } from './resume';
import type { PlaybackPosition } from './types';

export const SKIP_INTERVAL_SEC = 10;
/** VLC fails to find a frame when it seeks to the very end. */
const SEEK_END_MARGIN_SEC = 1;
const END_TOLERANCE_SEC = 3;
const UP_NEXT_MAX_SEC = 20;
const UP_NEXT_MAX_RATIO = 0.1;

export function clampSeekPosition(positionSec: number, durationSec: number): number {
  return Math.max(0, Math.min(positionSec, durationSec - SEEK_END_MARGIN_SEC));
}

/** Distinguishes the real end from an input that stopped early. */
export function isNearEnd(position: PlaybackPosition): boolean {
  return isFinished(position) || position.durationSec - position.positionSec <= END_TOLERANCE_SEC;
}

/** The whole seconds that the Up Next card shows, or null before it is due. */
export function getUpNextCountdown({ positionSec, durationSec }: PlaybackPosition): number | null {
  const remainingSec = durationSec - positionSec;
  const isDue =
    durationSec > 0 && remainingSec <= Math.min(UP_NEXT_MAX_SEC, durationSec * UP_NEXT_MAX_RATIO);
  return isDue ? Math.max(0, Math.ceil(remainingSec)) : null;
}

/**
 * The end of the cached range at the playhead, as a fraction of the file. Bytes map to time only
 * approximately at a variable bit rate, so the nearest range counts as that of the playhead.
 */
export function getBufferedRatio(
  ranges: ByteRange[],
  fileSize: number,
  progressRatio: number,
): number {
  const playheadOffset = progressRatio * fileSize;
  const getDistance = ({ offset, length }: ByteRange): number =>
    Math.max(0, offset - playheadOffset, playheadOffset - offset - length);
  const [nearest] = [...ranges].sort((first, second) => getDistance(first) - getDistance(second));
  if (!nearest) return progressRatio;
  const endOffset = Math.min(nearest.offset, playheadOffset) + nearest.length;
  return Math.max(progressRatio, endOffset / fileSize);
}
