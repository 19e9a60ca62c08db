import { updateVideoInfo, type ArtworkItem } from '../../db/queries/artwork';
import { selectDownload } from '../../db/queries/downloads';
import { selectRemoteFile } from '../../db/queries/remoteFiles';
import type { SharePath } from '../../lib/media/types';
import type { LocalPath } from '../../platform/storage';
import type { ServiceContext } from '../context';
import { decodeRemoteFile } from '../thumbnails/decodeRemoteFile';
import type { CachedImage } from '../thumbnails/thumbnailCache';
import {
  createImageKey,
  ignoreSmbError,
  type ImageRequest,
  type RequestUrgency,
  type ThumbnailService,
} from '../thumbnails/thumbnailService';
import type { Artwork, ArtworkShape } from './artworkService';

export type ArtworkContext = ServiceContext & { thumbnails: ThumbnailService };

export interface ArtworkFiles {
  origin: Artwork['origin'];
  image: LocalPath;
  blurredImage: LocalPath | null;
}

const MAX_SIZES: Record<ArtworkShape, number> = { poster: 720, landscape: 1280 };
const BLURRED_SIZE = 12;
const FRAME_POSITION_RATIO = 0.1;

/** Resolves to the first of `sidecars` that is cached or can be read. */
export async function renderSidecar(
  context: ArtworkContext,
  sidecars: SharePath[],
  shape: ArtworkShape,
  urgency: RequestUrgency,
): Promise<ArtworkFiles | null> {
  for (const sidecar of sidecars) {
    const file = await selectRemoteFile(context.database, sidecar);
    if (!file) continue;
    const render: ImageRequest['render'] = (destination, signal) =>
      decodeRemoteFile(context, file, { signal }, (sourceUri) =>
        context.adapters.imageResizer.resizeImage({
          sourceUri,
          destination,
          maxSize: MAX_SIZES[shape],
        }),
      );
    const image = await context.thumbnails
      .getImage({ key: createImageKey(shape, file), shareId: file.shareId, render, ...urgency })
      .catch(ignoreSmbError);
    if (image) return { origin: 'sidecar', image: image.file, blurredImage: null };
  }
  return null;
}

async function findDownloadedFile(
  { adapters, database }: ArtworkContext,
  contentKey: string,
): Promise<LocalPath | null> {
  const download = await selectDownload(database, contentKey);
  if (download?.state !== 'done') return null;
  const file: LocalPath = { area: 'documents', path: download.localPath };
  return (await adapters.files.getFileSize(file)) === null ? null : file;
}

async function createFrameRequest(
  context: ArtworkContext,
  { contentKey, file }: ArtworkItem,
): Promise<Omit<ImageRequest, keyof RequestUrgency> | null> {
  const { files, videoProbe } = context.adapters;
  const key = file ? createImageKey('frame', file) : `frame:${contentKey}`;
  const options = { positionRatio: FRAME_POSITION_RATIO, maxSize: MAX_SIZES.landscape };
  const downloadedFile = await findDownloadedFile(context, contentKey);
  if (downloadedFile) {
    const sourceUri = files.getUri(downloadedFile);
    return {
      key,
      shareId: null,
      render: (destination) => videoProbe.extractFrame({ sourceUri, destination, ...options }),
    };
  }
  if (!file) return null;
  return {
    key,
    shareId: file.shareId,
    render: (destination, signal) =>
      decodeRemoteFile(context, file, { signal }, (sourceUri) =>
        videoProbe.extractFrame({ sourceUri, destination, ...options }),
      ),
  };
}

function renderBlurredCopy(
  { adapters, thumbnails }: ArtworkContext,
  frame: CachedImage,
  signal?: AbortSignal,
): Promise<CachedImage | null> {
  const render: ImageRequest['render'] = (destination) =>
    adapters.imageResizer.resizeImage({ sourceUri: frame.uri, destination, maxSize: BLURRED_SIZE });
  // It is quick, and its frame is not shown until it exists.
  return thumbnails
    .getImage({
      key: `blurred:${frame.file.path}`,
      shareId: null,
      render,
      priority: 'urgent',
      signal,
    })
    .catch(ignoreSmbError);
}

/** Also stores the duration and dimensions of an indexed video that has none. */
export async function renderFrame(
  context: ArtworkContext,
  item: ArtworkItem,
  shape: ArtworkShape,
  urgency: RequestUrgency,
): Promise<ArtworkFiles | null> {
  const request = await createFrameRequest(context, item);
  const frame =
    request &&
    (await context.thumbnails.getImage({ ...request, ...urgency }).catch(ignoreSmbError));
  if (!frame) return null;
  if (item.id !== null && item.width === null) {
    await updateVideoInfo(context.database, item.id, {
      ...frame,
      durationSec: frame.durationSec ?? 0,
    });
    context.events.emit('videoInfoChanged');
  }
  const blurredCopy =
    shape === 'poster' ? await renderBlurredCopy(context, frame, urgency.signal) : null;
  return { origin: 'frame', image: frame.file, blurredImage: blurredCopy?.file ?? null };
}
