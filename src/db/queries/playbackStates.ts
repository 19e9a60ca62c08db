import { eq, sql } from 'drizzle-orm';
import type { PlaybackPosition } from '../../lib/playback/types';
import type { Queryable } from '../database';
import { playbackStates, type PlaybackState } from '../schema/playbackStates';

export function selectPlaybackState(
  database: Queryable,
  contentKey: string,
): Promise<PlaybackState | undefined> {
  return database
    .select()
    .from(playbackStates)
    .where(eq(playbackStates.contentKey, contentKey))
    .get();
}

/** A `durationSec` of 0 keeps the stored duration. */
export async function saveLocalPlaybackState(
  database: Queryable,
  state: PlaybackPosition & { contentKey: string; finished: boolean },
): Promise<void> {
  const now = Date.now();
  await database
    .insert(playbackStates)
    .values({ ...state, updatedAt: now, isSynced: false })
    .onConflictDoUpdate({
      target: playbackStates.contentKey,
      set: {
        positionSec: state.positionSec,
        finished: state.finished,
        ...(state.durationSec > 0 && { durationSec: state.durationSec }),
        // The change must supersede a row from a device whose clock runs ahead.
        updatedAt: sql`max(${now}, ${playbackStates.updatedAt} + 1)`,
        isSynced: false,
      },
    });
}
