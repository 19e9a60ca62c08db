import {
  keepPreviousData,
  useMutation,
  useQuery,
  type QueryKey,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  LibraryItem,
  LibrarySection,
  LibraryVideo,
  LibraryView,
  ShowDetail,
  VideoDetail,
} from '../lib/library/types';
import type { LibraryService } from '../services/library/libraryService';
import { useDownloadedKeys } from './downloads';
import { usePagedQuery, type PagedList } from './pagedQuery';
import { useUnavailableShareIds } from './servers';
import { useServices } from './services';

const RECENTLY_ADDED_RANGE = { offset: 0, limit: 15 };

/** For a query whose result holds a `LibraryItem`. */
export const ITEM_QUERY_META: QueryMeta = {
  invalidatedBy: ['indexChanged', 'playbackStateChanged', 'downloadsChanged'],
};

/** For one whose durations or resolutions are displayed. They arrive with each extracted frame. */
export const VIDEO_INFO_QUERY_META: QueryMeta = {
  invalidatedBy: [...ITEM_QUERY_META.invalidatedBy, 'videoInfoChanged'],
};

function getSectionMeta(section: LibrarySection): QueryMeta {
  return section === 'homeVideos' ? VIDEO_INFO_QUERY_META : ITEM_QUERY_META;
}

function useLibraryQuery<Result>(
  key: QueryKey,
  meta: QueryMeta,
  fetchResult: (library: LibraryService) => Promise<Result>,
): UseQueryResult<Result> {
  const { library } = useServices();
  return useQuery({
    queryKey: ['library', ...key],
    queryFn: () => fetchResult(library),
    meta,
  });
}

export function useLibraryItems(view: LibraryView): PagedList<LibraryItem> {
  const { library } = useServices();
  return usePagedQuery(['library', 'items', view], getSectionMeta(view.section), (range) =>
    library.listItems(view, range),
  );
}

export function useItemCount({
  section,
  filter,
}: Omit<LibraryView, 'sort'>): UseQueryResult<number> {
  return useLibraryQuery(['count', section, filter], ITEM_QUERY_META, (library) =>
    library.countItems({ section, filter }),
  );
}

export function useRecentlyAdded(section: LibrarySection): UseQueryResult<LibraryItem[]> {
  return useLibraryQuery(['recentlyAdded', section], getSectionMeta(section), (library) =>
    library.listItems({ section, sort: 'dateAdded', filter: 'all' }, RECENTLY_ADDED_RANGE),
  );
}

export function useContinueWatching(): UseQueryResult<LibraryVideo[]> {
  return useLibraryQuery(['continueWatching'], ITEM_QUERY_META, (library) =>
    library.listContinueWatching(),
  );
}

export function useNextUp(): UseQueryResult<LibraryVideo[]> {
  return useLibraryQuery(['nextUp'], VIDEO_INFO_QUERY_META, (library) => library.listNextUp());
}

export function useVideoDetail(contentKey: string): UseQueryResult<VideoDetail | null> {
  return useLibraryQuery(['video', contentKey], VIDEO_INFO_QUERY_META, (library) =>
    library.getVideoDetail(contentKey),
  );
}

export function useShowDetail(showKey: string): UseQueryResult<ShowDetail | null> {
  return useLibraryQuery(['show', showKey], ITEM_QUERY_META, (library) =>
    library.getShowDetail(showKey),
  );
}

/** Keeps the previous season's episodes while another loads, so that the list does not jump. */
export function useEpisodes(
  showKey: string,
  season: number | null,
): UseQueryResult<LibraryVideo[]> {
  const { library } = useServices();
  return useQuery({
    queryKey: ['library', 'episodes', showKey, season],
    queryFn: () => library.listEpisodes(showKey, season),
    meta: VIDEO_INFO_QUERY_META,
    placeholderData: keepPreviousData,
  });
}

export function useSetShowWatched(): UseMutationResult<
  void,
  Error,
  { showKey: string; isWatched: boolean }
> {
  const { library, playback } = useServices();
  return useMutation({
    mutationFn: async ({ showKey, isWatched }) =>
      playback.setWatched(await library.listEpisodeKeys(showKey), isWatched),
  });
}

function listShareIds(item: LibraryItem): number[] {
  if (!('video' in item)) return item.shareIds;
  return item.video.file ? [item.video.file.shareId] : [];
}

/** An item can play when it is downloaded, or when a server that holds it is online. */
export function useAvailability(item: LibraryItem): { isDownloaded: boolean; isPlayable: boolean } {
  const downloadedKeys = useDownloadedKeys();
  const unavailableShareIds = useUnavailableShareIds();
  const isDownloaded =
    'video' in item ? downloadedKeys.has(item.video.contentKey) : item.hasDownload;

  return {
    isDownloaded,
    isPlayable:
      isDownloaded || listShareIds(item).some((shareId) => !unavailableShareIds.has(shareId)),
  };
}
