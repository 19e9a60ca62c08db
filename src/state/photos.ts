import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RemoteFile } from '../lib/media/types';
import type { PhotoMetadata } from '../lib/photos/photoFile';
import type { Rendition } from '../lib/photos/previewChoice';
import type { PhotoCompanions, PhotoService } from '../services/photos/photoService';
import type { RenderPriority } from '../services/thumbnails/renderScheduler';
import type { CachedImage } from '../services/thumbnails/thumbnailCache';
import { IMAGE_QUERY_OPTIONS } from './imageQueries';
import { useServices } from './services';

function getFileKey({ shareId, path, size, modifiedAt }: RemoteFile): unknown[] {
  return [shareId, path, size, modifiedAt];
}

function getImageQuery(
  photos: PhotoService,
  file: RemoteFile,
  rendition: Rendition,
  priority: RenderPriority,
) {
  return queryOptions({
    queryKey: ['photoImage', rendition, ...getFileKey(file)],
    queryFn: ({ signal }) => photos.getImage(file, rendition, { priority, signal }),
    meta: { invalidatedBy: ['thumbnailsCleared', 'serverRecovered'] },
    ...IMAGE_QUERY_OPTIONS,
  });
}

/**
 * `data` is null for a file that cannot be decoded. Unmounting or a new file cancels the work.
 * While it is not enabled, it still returns what another hook has loaded.
 */
export function usePhotoImage(
  file: RemoteFile,
  rendition: Rendition,
  isEnabled = true,
): UseQueryResult<CachedImage | null> {
  const priority = rendition === 'thumbnail' ? 'visible' : 'urgent';
  return useQuery({
    ...getImageQuery(useServices().photos, file, rendition, priority),
    enabled: isEnabled,
  });
}

/** Null while it loads and when there is none. */
export function usePhotoThumbnail(file: RemoteFile): string | null {
  return usePhotoImage(file, 'thumbnail').data?.uri ?? null;
}

/** Loads the `screen` rendition of `files`. Disabling it does not cancel work that has started. */
export function usePhotoPrefetch(files: RemoteFile[], isEnabled: boolean): void {
  const { photos } = useServices();
  useQueries({
    queries: files.map((file) => ({
      ...getImageQuery(photos, file, 'screen', 'visible'),
      enabled: isEnabled,
    })),
    combine: () => null,
  });
}

export function usePhotoMetadata(
  file: RemoteFile,
  isEnabled = true,
): UseQueryResult<PhotoMetadata> {
  const { photos } = useServices();
  return useQuery({
    queryKey: ['photoMetadata', ...getFileKey(file)],
    queryFn: ({ signal }) => photos.getMetadata(file, signal),
    meta: { invalidatedBy: ['serverRecovered'] },
    enabled: isEnabled,
  });
}

export function usePhotoCompanions(file: RemoteFile): PhotoCompanions | undefined {
  const { photos } = useServices();
  return useQuery({
    queryKey: ['photoCompanions', ...getFileKey(file)],
    queryFn: () => photos.getCompanions(file),
    meta: { invalidatedBy: ['crawlFinished'] },
  }).data;
}
