const MIN_LOOP_LENGTH_SEC = 1;

/** `endSec` is null between the first and the second tap. */
export interface AbLoop {
  startSec: number;
  endSec: number | null;
}

/** The first tap sets A, the second sets B or resets A, and the third clears the loop. */
export function applyLoopTap(loop: AbLoop | null, positionSec: number): AbLoop | null {
  if (loop !== null && loop.endSec !== null) return null;
  if (loop !== null && positionSec > loop.startSec + MIN_LOOP_LENGTH_SEC) {
    return { startSec: loop.startSec, endSec: positionSec };
  }
  return { startSec: positionSec, endSec: null };
}

/** Returns A when `positionSec` has reached B, otherwise null. */
export function getLoopRestartSec(loop: AbLoop | null, positionSec: number): number | null {
  if (loop === null || loop.endSec === null) return null;
  return positionSec >= loop.endSec ? loop.startSec : null;
}
