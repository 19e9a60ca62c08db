import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getFileVersionKey } from '../lib/media/fileVersion';
import type { RemoteFile } from '../lib/media/types';
import type { PhotoMetadata } from '../lib/photos/photoFile';
import type { Rendition } from '../lib/photos/previewChoice';
import type { PhotoCompanions, PhotoService } from '../services/photos/photoService';
import type { RenderPriority } from '../services/thumbnails/renderScheduler';
import type { CachedImage } from '../services/thumbnails/thumbnailCache';
import { IMAGE_QUERY_OPTIONS } from './imageQueries';
import { useServices } from './services';

function getImageQuery(
  photos: PhotoService,
  file: RemoteFile,
  rendition: Rendition,
  priority: RenderPriority,
) {
  return queryOptions({
    queryKey: ['photoImage', rendition, getFileVersionKey(file)],
    queryFn: ({ signal }) => photos.getImage(file, rendition, { priority, signal }),
    meta: { invalidatedBy: ['thumbnailsCleared', 'serverRecovered'] },
    ...IMAGE_QUERY_OPTIONS,
  });
}

function getMetadataQuery(photos: PhotoService, file: RemoteFile) {
  return queryOptions({
    queryKey: ['photoMetadata', getFileVersionKey(file)],
    queryFn: ({ signal }) => photos.getMetadata(file, signal),
    meta: { invalidatedBy: ['serverRecovered'] },
  });
}

interface PhotoImage {
  /** Null for a file that cannot be decoded; undefined while it loads and after an `error`. */
  image: CachedImage | null | undefined;
  error: Error | null;
  isLoading: boolean;
  retry(): void;
}

function useImageQuery(query: ReturnType<typeof getImageQuery>, isEnabled: boolean): PhotoImage {
  const { data, error, isLoading, refetch } = useQuery({ ...query, enabled: isEnabled });
  // A cached image never fails to load, so an earlier result names a file that is gone.
  return { image: error ? undefined : data, error, isLoading, retry: () => void refetch() };
}

/**
 * Unmounting or a new file cancels the work. While it is not enabled, it still returns what
 * another hook has loaded.
 */
export function usePhotoImage(
  file: RemoteFile,
  rendition: Rendition,
  isEnabled = true,
): PhotoImage {
  const priority = rendition === 'thumbnail' ? 'visible' : 'urgent';
  return useImageQuery(getImageQuery(useServices().photos, file, rendition, priority), isEnabled);
}

/** For a list that also mounts cells beyond the screen, whose thumbnails come last. */
export function useCellThumbnail(file: RemoteFile, isOnScreen: boolean): PhotoImage {
  const { photos } = useServices();
  const thumbnail = useImageQuery(getImageQuery(photos, file, 'thumbnail', 'prefetch'), true);
  const isAwaited = isOnScreen && thumbnail.isLoading;
  useEffect(() => {
    if (!isAwaited) return;
    // A second request for the same image raises its priority. The query reports the outcome.
    const controller = new AbortController();
    photos
      .getImage(file, 'thumbnail', { priority: 'visible', signal: controller.signal })
      .catch(() => undefined);
    return () => controller.abort();
  }, [file, isAwaited, photos]);
  return thumbnail;
}

/** Null while it loads and when there is none. */
export function usePhotoThumbnail(file: RemoteFile): string | null {
  return usePhotoImage(file, 'thumbnail').image?.uri ?? null;
}

/** Loads what the viewer shows of `files`. Disabling it does not cancel work that has started. */
export function usePhotoPrefetch(files: RemoteFile[], isEnabled: boolean): void {
  const { photos } = useServices();
  const queries = files.flatMap((file) => [
    getImageQuery(photos, file, 'screen', 'visible'),
    getMetadataQuery(photos, file),
  ]);
  useQueries({
    queries: queries.map((query) => ({ ...query, enabled: isEnabled })),
    combine: () => null,
  });
}

export function usePhotoMetadata(
  file: RemoteFile,
  isEnabled: boolean,
): UseQueryResult<PhotoMetadata> {
  return useQuery({ ...getMetadataQuery(useServices().photos, file), enabled: isEnabled });
}

export function usePhotoCompanions(file: RemoteFile): PhotoCompanions | undefined {
  const { photos } = useServices();
  return useQuery({
    queryKey: ['photoCompanions', getFileVersionKey(file)],
    queryFn: () => photos.getCompanions(file),
    meta: { invalidatedBy: ['crawlFinished'] },
  }).data;
}
