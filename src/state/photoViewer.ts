import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { RemoteFile, Video } from '../lib/media/types';
import {
  openDirectorySequence,
  openTimelineSequence,
  type FileWindow,
} from '../services/photos/fileSequence';
import { getDisplayedTimeline } from './photoTimeline';
import { useServices } from './services';

/**
 * The files around `anchor`, in the order that `scope` had when the viewer opened on `openedFile`.
 * Until they are known, and when they cannot be listed, it holds `openedFile` alone.
 */
export function useFileWindow(
  openedFile: RemoteFile,
  scope: 'timeline' | 'directory',
  anchor: RemoteFile,
): FileWindow {
  const { browse, photos } = useServices();
  const queryClient = useQueryClient();
  const { data: sequence } = useQuery({
    queryKey: ['fileSequence', scope, openedFile],
    queryFn: () =>
      scope === 'timeline'
        ? openTimelineSequence(photos, openedFile, getDisplayedTimeline(queryClient))
        : openDirectorySequence(browse, openedFile),
    gcTime: 0,
  });
  const { data: fileWindow } = useQuery({
    queryKey: ['fileWindow', scope, openedFile, anchor],
    queryFn: sequence ? () => sequence.loadWindow(anchor) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return useMemo(
    () =>
      fileWindow ?? {
        files: [openedFile],
        startIndex: -1,
        hasEarlierFiles: false,
        hasLaterFiles: false,
      },
    [fileWindow, openedFile],
  );
}

/** Null while it loads, and for a null `file`. */
export function useFileVideo(file: RemoteFile | null): Video | null {
  const { crawl } = useServices();
  const { data: video } = useQuery({
    queryKey: ['fileVideo', file],
    queryFn: file ? () => crawl.describeVideo(file) : skipToken,
    meta: { invalidatedBy: ['crawlFinished', 'videoInfoChanged'] },
  });
  return video ?? null;
}
