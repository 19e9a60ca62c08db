import {
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Timeline, TimelinePhoto } from '../db/queries/photos';
import type { PhotoService } from '../services/photos/photoService';
import { useServices } from './services';

const TIMELINE_QUERY_KEY = ['photoTimeline'];
const PAGE_RETENTION_MS = 10_000;

function getTimelineQuery(photos: PhotoService) {
  return queryOptions({
    queryKey: TIMELINE_QUERY_KEY,
    queryFn: photos.getTimeline,
    meta: { invalidatedBy: ['indexChanged', 'photoMetadataChanged'] },
  });
}

/** The order that the Photos tab last showed, which may be older than the index. */
export function getDisplayedTimeline(queryClient: QueryClient): Timeline | undefined {
  return queryClient.getQueryData<Timeline>(TIMELINE_QUERY_KEY);
}

/** While `isFrozen`, new photos and new dates are held back, so that nothing on screen moves. */
export function useTimeline(isFrozen: boolean): UseQueryResult<Timeline> {
  return useQuery({ ...getTimelineQuery(useServices().photos), enabled: !isFrozen });
}

/** False until it is known. It loads only while `isEnabled`. */
export function useHasPhotos(isEnabled: boolean): boolean {
  const { photos } = useServices();
  const { data: hasPhotos = false } = useQuery({
    queryKey: ['hasPhotos'],
    queryFn: async () => (await photos.getTimeline()).photoIds.length > 0,
    meta: { invalidatedBy: ['crawlFinished'] },
    enabled: isEnabled,
  });
  return hasPhotos;
}

/** A photo that was removed is null, and makes even a frozen timeline load again. */
export function useTimelinePage(photoIds: number[]): (TimelinePhoto | null)[] | undefined {
  const { photos } = useServices();
  const queryClient = useQueryClient();
  const { data: page } = useQuery({
    queryKey: ['photoTimelinePage', photoIds.join()],
    queryFn: () => photos.listPhotos(photoIds),
    meta: { invalidatedBy: ['indexChanged'] },
    placeholderData: keepPreviousData,
    gcTime: PAGE_RETENTION_MS,
  });
  const hasRemovedPhoto = page?.includes(null) ?? false;
  useEffect(() => {
    if (hasRemovedPhoto) void queryClient.prefetchQuery(getTimelineQuery(photos));
  }, [hasRemovedPhoto, photos, queryClient]);
  return page;
}
