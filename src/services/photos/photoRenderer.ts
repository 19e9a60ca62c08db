import { SmbError } from '../../lib/errors/smbError';
import { isRawPhoto } from '../../lib/media/fileKind';
import type { RemoteFile } from '../../lib/media/types';
import { concatenateBytes } from '../../lib/photos/byteReader';
import { readPhotoContents } from '../../lib/photos/photoFile';
import {
  listImageCandidates,
  RENDITION_SIZES,
  type ImageCandidate,
  type Rendition,
} from '../../lib/photos/previewChoice';
import type { ImageSize } from '../../platform/imaging';
import type { RequestOptions } from '../../platform/smb';
import type { LocalPath } from '../../platform/storage';
import type { ServiceContext } from '../context';
import { decodeRemoteFile } from '../thumbnails/decodeRemoteFile';
import { createRemoteSource } from './remoteSource';

interface RenderTask {
  file: RemoteFile;
  rendition: Rendition;
  destination: LocalPath;
  options: RequestOptions & { signal: AbortSignal };
}

/** Reading a smaller file whole is quicker than the extra requests that find its preview. */
const MIN_PREVIEW_LOOKUP_SIZE = 256 * 1024;

async function listCandidates(
  context: ServiceContext,
  { file, rendition, options }: RenderTask,
): Promise<ImageCandidate[]> {
  const isRaw = isRawPhoto(file.path);
  const mayUsePreview =
    isRaw || (rendition === 'thumbnail' && file.size >= MIN_PREVIEW_LOOKUP_SIZE);
  if (!mayUsePreview) return [{ preview: null, rotationDegrees: 0 }];
  return listImageCandidates(
    await readPhotoContents(createRemoteSource(context, file, options)),
    rendition,
    isRaw,
  );
}

async function renderCandidate(
  context: ServiceContext,
  task: RenderTask,
  { preview, rotationDegrees }: ImageCandidate,
): Promise<ImageSize> {
  const { files, imageResizer } = context.adapters;
  const { file, rendition, destination, options } = task;
  const resizeImage = (sourceUri: string): Promise<ImageSize> =>
    imageResizer.resizeImage({
      sourceUri,
      destination,
      rotationDegrees,
      maxSize: RENDITION_SIZES[rendition],
    });
  if (!preview) return decodeRemoteFile(context, file, options, resizeImage);

  const { range, heifHeader } = preview;
  if (!heifHeader)
    return decodeRemoteFile(context, file, { ...options, range, extension: 'jpg' }, resizeImage);

  const imageData = await createRemoteSource(context, file, options).readRange(
    range.offset,
    range.length,
  );
  const heifFile = { ...destination, path: `${destination.path}.heic` };
  try {
    await files.writeFile(heifFile, concatenateBytes([heifHeader, imageData]));
    return await resizeImage(files.getUri(heifFile));
  } finally {
    await files.remove(heifFile);
  }
}

/** Writes the photo upright, from the first of its candidate images that can be decoded. */
export async function renderPhoto(context: ServiceContext, task: RenderTask): Promise<ImageSize> {
  let decodeError: unknown;
  for (const candidate of await listCandidates(context, task)) {
    try {
      return await renderCandidate(context, task, candidate);
    } catch (error) {
      if (error instanceof SmbError) throw error;
      decodeError = error;
    }
  }
  throw decodeError;
}
