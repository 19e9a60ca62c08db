import { saveLocalPlaybackState, selectPlaybackState } from '../../db/queries/playbackStates';
import { isFinished, isValidPosition, shouldOfferResume } from '../../lib/playback/resume';
import type { PlaybackPosition } from '../../lib/playback/types';
import type { ServiceContext } from '../context';

/** Reads the saved position of a video, and writes the last recorded one on request. */
export class PositionRecorder {
  private unsavedPosition: PlaybackPosition | null = null;
  private lastSave = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly contentKey: string,
  ) {}

  /** Resolves to null when playback should begin at the start. It does not reject. */
  async loadResumePosition(): Promise<PlaybackPosition | null> {
    try {
      const saved = await selectPlaybackState(this.context.database, this.contentKey);
      if (!saved || !shouldOfferResume(saved)) return null;
      return { positionSec: saved.positionSec, durationSec: saved.durationSec };
    } catch (error) {
      this.context.adapters.logError('Reading the playback position failed', error);
      return null;
    }
  }

  recordPosition({ positionSec, durationSec }: PlaybackPosition): void {
    if (!isValidPosition({ positionSec, durationSec })) return;
    this.unsavedPosition = { positionSec: Math.min(positionSec, durationSec), durationSec };
  }

  /** Resolves when every recorded position is written. It does not reject. */
  savePosition(): Promise<void> {
    const position = this.unsavedPosition;
    if (position === null) return this.lastSave;
    this.unsavedPosition = null;
    const { adapters, database, events } = this.context;
    const state = { ...position, contentKey: this.contentKey, finished: isFinished(position) };
    this.lastSave = saveLocalPlaybackState(database, state).then(
      () => events.emit('playbackStateChanged', { origin: 'local' }),
      (error: unknown) => {
        this.unsavedPosition ??= position;
        adapters.logError('Saving the playback position failed', error);
      },
    );
    return this.lastSave;
  }
}
