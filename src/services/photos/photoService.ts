import {
  requeueFailedPhotos,
  selectPhoto,
  selectTimeline,
  selectTimelinePhotos,
  updatePhotoMetadata,
  type Timeline,
  type TimelinePhoto,
} from '../../db/queries/photos';
import { selectRemoteFile } from '../../db/queries/remoteFiles';
import { getParentPath, joinPath } from '../../lib/media/paths';
import type { RemoteFile, SharePath } from '../../lib/media/types';
import { readPhotoMetadata, type PhotoMetadata } from '../../lib/photos/photoFile';
import type { Rendition } from '../../lib/photos/previewChoice';
import type { BackgroundService, ServiceContext } from '../context';
import type { CachedImage } from '../thumbnails/thumbnailCache';
import {
  createImageKey,
  type RequestUrgency,
  type ThumbnailService,
} from '../thumbnails/thumbnailService';
import { MetadataIndexer } from './metadataIndexer';
import { renderPhoto } from './photoRenderer';
import { createRemoteSource } from './remoteSource';

/** The other files of the same shot. */
export interface PhotoCompanions {
  rawFile: RemoteFile | null;
  liveClip: RemoteFile | null;
}

/** Once started, it reads pending metadata after each crawl, except while the player is open. */
export interface PhotoService extends BackgroundService {
  /** Resolves to null when the file cannot be decoded; rejects when it cannot be read. */
  getImage(
    file: RemoteFile,
    rendition: Rendition,
    urgency: RequestUrgency,
  ): Promise<CachedImage | null>;
  /** From the index, or else from the file itself, which need not be indexed. */
  getMetadata(file: RemoteFile, signal?: AbortSignal): Promise<PhotoMetadata>;
  getCompanions(file: SharePath): Promise<PhotoCompanions>;
  getTimeline(): Promise<Timeline>;
  /** In the order of `photoIds`, with null for a photo that no longer exists. */
  listPhotos(photoIds: number[]): Promise<(TimelinePhoto | null)[]>;
  findPhotoId(file: SharePath): Promise<number | null>;
  /** Resolves when every indexed photo that can be read now has its metadata. */
  readPendingMetadata(): Promise<void>;
}

export function createPhotoService(
  context: ServiceContext & { thumbnails: ThumbnailService },
): PhotoService {
  const { adapters, database, events, thumbnails } = context;
  const indexer = new MetadataIndexer(context);

  function startIndexing(): void {
    indexer
      .readPendingMetadata()
      .catch((error: unknown) => adapters.logError('Reading photo metadata failed', error));
  }

  function handlePlayerActivity({ isActive }: { isActive: boolean }): void {
    if (isActive) return void indexer.pause();
    indexer.resume();
    startIndexing();
  }

  async function findSibling(
    { shareId, path }: SharePath,
    name: string | null | undefined,
  ): Promise<RemoteFile | null> {
    if (!name) return null;
    return (
      (await selectRemoteFile(database, { shareId, path: joinPath(getParentPath(path), name) })) ??
      null
    );
  }

  return {
    getImage(file, rendition, urgency) {
      const priority = urgency.priority === 'urgent' ? 'interactive' : 'background';
      return thumbnails.getImage({
        key: createImageKey(rendition, file),
        shareId: file.shareId,
        render: (destination, signal) =>
          renderPhoto(context, { file, rendition, destination, options: { priority, signal } }),
        ...urgency,
      });
    },

    async getMetadata(file, signal) {
      const photo = await selectPhoto(database, file);
      if (photo?.metadataState === 'read') return photo.metadata;
      const metadata = await readPhotoMetadata(createRemoteSource(context, file, { signal }));
      if (photo) {
        await updatePhotoMetadata(database, new Map([[photo.id, metadata]]));
        events.emit('photoMetadataChanged');
      }
      return metadata;
    },

    async getCompanions(file) {
      const photo = await selectPhoto(database, file);
      return {
        rawFile: await findSibling(file, photo?.rawName),
        liveClip: await findSibling(file, photo?.liveClipName),
      };
    },

    getTimeline: () => selectTimeline(database),
    listPhotos: (photoIds) => selectTimelinePhotos(database, photoIds),
    findPhotoId: async (file) => (await selectPhoto(database, file))?.id ?? null,
    readPendingMetadata: () => indexer.readPendingMetadata(),

    async start() {
      // A file that the server would not open gets one more attempt at each launch.
      // A full disk must not prevent the launch, after which the user can free space.
      await requeueFailedPhotos(database).catch((error: unknown) =>
        adapters.logError('Requeueing the failed photos failed', error),
      );
      // It follows both the end of a crawl and the recovery of a server.
      events.on('serversChanged', startIndexing);
      events.on('playerActivityChanged', handlePlayerActivity);
      startIndexing();
    },

    async stop() {
      events.off('serversChanged', startIndexing);
      events.off('playerActivityChanged', handlePlayerActivity);
      await indexer.pause();
    },
  };
}
