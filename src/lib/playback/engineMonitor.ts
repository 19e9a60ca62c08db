import type { StreamStatus } from '../../platform/smb';
import type { EngineFailure } from './recovery';

export const MONITOR_INTERVAL_MS = 250;
const BUFFERING_DELAY_MS = 1250;
/** Without a new position or a new byte for this long, the engine has hung. */
export const STALL_TIMEOUT_MS = 15_000;
/** Playback without a picture for this long means that no decoder accepted the video. */
const PICTURE_TIMEOUT_MS = 6000;

/** Counts monitor intervals, not clock time, so that a pause or a suspension is no stall. */
interface MonitorState {
  positionSec: number;
  fetchedByteCount: number;
  /** Since the position last changed. */
  stalledMs: number;
  /** Since the position last changed or the stream last showed activity. */
  inactiveMs: number;
  picturelessMs: number;
}

interface MonitorSample {
  positionSec: number;
  hasPicture: boolean;
  /** Null for a download. */
  status: StreamStatus | null;
}

export function createMonitorState(positionSec: number): MonitorState {
  return { positionSec, fetchedByteCount: 0, stalledMs: 0, inactiveMs: 0, picturelessMs: 0 };
}

export function advanceMonitor(
  state: MonitorState,
  { positionSec, hasPicture, status }: MonitorSample,
): MonitorState {
  const hasAdvanced = positionSec !== state.positionSec;
  const fetchedByteCount = status?.fetchedByteCount ?? 0;
  // The core bounds its own reconnection, and then reports `failed`.
  const isStreamActive =
    fetchedByteCount !== state.fetchedByteCount || status?.state === 'reconnecting';
  return {
    positionSec,
    fetchedByteCount,
    stalledMs: hasAdvanced ? 0 : state.stalledMs + MONITOR_INTERVAL_MS,
    inactiveMs: hasAdvanced || isStreamActive ? 0 : state.inactiveMs + MONITOR_INTERVAL_MS,
    picturelessMs: hasPicture ? 0 : state.picturelessMs + (hasAdvanced ? MONITOR_INTERVAL_MS : 0),
  };
}

export function isStalled({ stalledMs }: MonitorState): boolean {
  return stalledMs >= BUFFERING_DELAY_MS;
}

/** A failed stream is no failure while the engine still plays from the buffer. */
export function detectFailure(
  state: MonitorState,
  status: StreamStatus | null,
): EngineFailure | null {
  if (state.picturelessMs >= PICTURE_TIMEOUT_MS) return 'cannotDecode';
  const isStarved = isStalled(state) && status?.state === 'failed';
  return isStarved || state.inactiveMs >= STALL_TIMEOUT_MS ? 'timeout' : null;
}
