import { saveLocalPlaybackState } from '../../db/queries/playbackStates';
import type { Video } from '../../lib/media/types';
import type { BackgroundService } from '../context';
import { SUBTITLE_CACHE_DIRECTORY } from './mediaInput';
import type { PlaybackContext } from './playbackContext';
import { PlaybackSession } from './playbackSession';
import type { PlayerStore } from './playerState';
import { StreamPrefetcher } from './streamPrefetcher';

export interface PlaybackService extends BackgroundService {
  /** Connects and prefetches the head and tail of `video` until the returned function is called. */
  prefetchVideo(video: Video): () => void;
  /** Either way the position returns to 0, which also removes an item from Continue Watching. */
  setWatched(contentKeys: string[], isWatched: boolean): Promise<void>;
  /** Starts playing the video of `store`, from its saved position unless `startsOver` is set. */
  openSession(store: PlayerStore, startsOver?: boolean): PlaybackSession;
  /** Saves the position and releases the stream. */
  closeSession(session: PlaybackSession): Promise<void>;
}

export function createPlaybackService(context: PlaybackContext): PlaybackService {
  const { adapters, database, events } = context;
  const prefetcher = new StreamPrefetcher(context);
  const sessions = new Set<PlaybackSession>();

  function setPlayerActive(isActive: boolean): void {
    events.emit('playerActivityChanged', { isActive });
    prefetcher.setPlayerActive(isActive);
  }

  async function closeSession(session: PlaybackSession): Promise<void> {
    await session.close();
    if (sessions.delete(session) && sessions.size === 0) setPlayerActive(false);
  }

  return {
    prefetchVideo: (video) => prefetcher.prefetchVideo(video),
    closeSession,

    openSession(store, startsOver = false) {
      const session = new PlaybackSession(context, prefetcher, store);
      sessions.add(session);
      if (sessions.size === 1) setPlayerActive(true);
      session.start(startsOver);
      return session;
    },

    async setWatched(contentKeys, isWatched) {
      await database.runTransaction(async (transaction) => {
        for (const contentKey of contentKeys) {
          await saveLocalPlaybackState(transaction, {
            contentKey,
            positionSec: 0,
            durationSec: 0,
            finished: isWatched,
          });
        }
      });
      events.emit('playbackStateChanged', { origin: 'local' });
    },

    start: () => adapters.files.remove(SUBTITLE_CACHE_DIRECTORY),

    async stop() {
      await prefetcher.closeAllPrefetches();
      await Promise.all([...sessions].map(closeSession));
    },
  };
}
