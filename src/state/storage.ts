import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { selectDatabaseByteCount } from '../db/queries/databaseSize';
import { useServices } from './services';

export interface StorageUsage {
  downloadBytes: number;
  thumbnailBytes: number;
  indexBytes: number;
}

/** Measured again each time `isVisible` becomes true, because thumbnails grow without an event. */
export function useStorageUsage(isVisible: boolean): UseQueryResult<StorageUsage> {
  const { database, downloads, thumbnails } = useServices();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      downloadBytes: await downloads.getUsedByteCount(),
      thumbnailBytes: await thumbnails.getCacheByteCount(),
      indexBytes: await selectDatabaseByteCount(database),
    }),
    enabled: isVisible,
    staleTime: 0,
    meta: { invalidatedBy: ['downloadsChanged', 'thumbnailsCleared', 'crawlFinished'] },
  });
}

export function useClearCache(): UseMutationResult<void, Error, void> {
  const { thumbnails } = useServices();
  return useMutation({ mutationFn: () => thumbnails.clearCache() });
}
