import { useQuery } from '@tanstack/react-query';
import type { RemoteFile } from '../lib/media/types';
import { IMAGE_QUERY_OPTIONS } from './imageQueries';
import { useServices } from './services';

export function usePhotoThumbnail(file: RemoteFile): string | null {
  const { photos } = useServices();
  const { data } = useQuery({
    queryKey: ['photoThumbnail', file],
    queryFn: ({ signal }) => photos.getThumbnailUri(file, signal),
    meta: { invalidatedBy: ['thumbnailsCleared', 'serverRecovered'] },
    ...IMAGE_QUERY_OPTIONS,
  });
  return data ?? null;
}
