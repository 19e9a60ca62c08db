import { eq } from 'drizzle-orm';
import type { Queryable } from '../../src/db/database';
import { isPrimaryVersion, selectVideos } from '../../src/db/queries/videos';
import { fileEntries } from '../../src/db/schema/fileEntries';
import { mediaItems, shows } from '../../src/db/schema/mediaItems';
import { photos } from '../../src/db/schema/photos';
import { playbackStates } from '../../src/db/schema/playbackStates';
import type { Video } from '../../src/lib/media/types';

/** Reads what a crawl stored. Every list is in a stable order. */
export function readIndex({ database }: { database: Queryable }) {
  const { path } = fileEntries;

  async function getVideo(filePath: string): Promise<Video> {
    const [video] = await selectVideos(database, eq(path, filePath));
    if (!video) throw new Error(`filePath "${filePath}" has no media item`);
    return video;
  }

  return {
    getVideo,
    listVideos: async () =>
      (await selectVideos(database, isPrimaryVersion)).sort((first, second) =>
        (first.file?.path ?? '') < (second.file?.path ?? '') ? -1 : 1,
      ),
    listFilePaths: async () =>
      (
        await database
          .select({ path })
          .from(fileEntries)
          .where(eq(fileEntries.isDir, false))
          .orderBy(path)
      ).map((row) => row.path),
    listItems: async () =>
      (
        await database
          .select({ path, item: mediaItems })
          .from(mediaItems)
          .leftJoin(fileEntries, eq(fileEntries.id, mediaItems.fileId))
          .orderBy(path)
      ).map((row) => ({ ...row.item, path: row.path })),
    listShows: () => database.select().from(shows).orderBy(shows.showKey),
    listPhotos: () =>
      database
        .select({ id: photos.id, path, rawName: photos.rawName, liveClipName: photos.liveClipName })
        .from(photos)
        .innerJoin(fileEntries, eq(fileEntries.id, photos.fileId))
        .orderBy(path),

    async savePosition(filePath: string, positionSec: number): Promise<void> {
      const { contentKey } = await getVideo(filePath);
      const state = {
        contentKey,
        positionSec,
        durationSec: 6000,
        finished: false,
        updatedAt: Date.now(),
        isSynced: true,
      };
      await database
        .insert(playbackStates)
        .values(state)
        .onConflictDoUpdate({ target: playbackStates.contentKey, set: state });
    },

    async getPosition(filePath: string): Promise<number | undefined> {
      const { contentKey } = await getVideo(filePath);
      return (
        await database
          .select()
          .from(playbackStates)
          .where(eq(playbackStates.contentKey, contentKey))
          .get()
      )?.positionSec;
    },
  };
}
