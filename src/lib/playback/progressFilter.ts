/** An inexact seek lands on a nearby keyframe. */
const SEEK_TOLERANCE_SEC = 5;
/** After this many distant reports, the engine has evidently ignored the seek. */
const MAX_STALE_REPORT_COUNT = 8;

/** A seek or start position that the engine has not confirmed yet. */
export interface PendingSeek {
  targetSec: number;
  /** Where the engine was before; 0 for a start position. */
  originSec: number;
  staleReportCount: number;
}

/**
 * Reports from before a seek can arrive after it. Returns the seek that is still pending, or null
 * when `positionSec` is accepted.
 */
export function filterProgress(
  pendingSeek: PendingSeek | null,
  positionSec: number,
): PendingSeek | null {
  if (pendingSeek === null || pendingSeek.staleReportCount >= MAX_STALE_REPORT_COUNT) return null;
  const targetDistance = Math.abs(positionSec - pendingSeek.targetSec);
  const originDistance = Math.abs(positionSec - pendingSeek.originSec);
  if (targetDistance <= Math.min(SEEK_TOLERANCE_SEC, originDistance)) return null;
  return { ...pendingSeek, staleReportCount: pendingSeek.staleReportCount + 1 };
}
