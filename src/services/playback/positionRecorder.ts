import { saveLocalPlaybackState, selectPlaybackState } from '../../db/queries/playbackStates';
import { selectVideoOfFile } from '../../db/queries/userDataMoves';
import type { Video } from '../../lib/media/types';
import { isFinished, isValidPosition, shouldOfferResume } from '../../lib/playback/resume';
import type { PlaybackPosition } from '../../lib/playback/types';
import type { ServiceContext } from '../context';
import type { AppEvents } from '../events';

/** Reads the saved position of a video, and writes the last recorded one on request. */
export class PositionRecorder {
  private unsavedPosition: PlaybackPosition | null = null;
  private lastSave = Promise.resolve();
  private contentKey: string;

  constructor(
    private readonly context: ServiceContext,
    private readonly video: Video,
  ) {
    this.contentKey = video.contentKey;
  }

  /** Follows the video through renames and reclassifications until the returned function is called. */
  followContentKey(): () => void {
    const { adapters, events } = this.context;
    const handleChange = ({ newKeysByOldKey }: AppEvents['contentKeysChanged']): void => {
      this.lastSave = this.lastSave
        .then(() => this.updateContentKey(newKeysByOldKey))
        .catch((error: unknown) =>
          adapters.logError('Following a changed contentKey failed', error),
        );
    };
    events.on('contentKeysChanged', handleChange);
    return () => events.off('contentKeysChanged', handleChange);
  }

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
    const state = { ...position, finished: isFinished(position) };
    const saveState = (): Promise<void> =>
      saveLocalPlaybackState(database, { ...state, contentKey: this.contentKey });
    this.lastSave = this.lastSave.then(saveState).then(
      () => events.emit('playbackStateChanged', { origin: 'local' }),
      (error: unknown) => {
        this.unsavedPosition ??= position;
        adapters.logError('Saving the playback position failed', error);
      },
    );
    return this.lastSave;
  }

  private async updateContentKey(newKeysByOldKey: ReadonlyMap<string, string>): Promise<void> {
    const newKey = newKeysByOldKey.get(this.contentKey);
    if (newKey === undefined) return;
    // The change may concern another version, so the file that is playing decides.
    const { file } = this.video;
    const video =
      file && (await selectVideoOfFile(this.context.database, file, [this.contentKey, newKey]));
    this.contentKey = video?.contentKey ?? newKey;
  }
}
