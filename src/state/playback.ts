import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { getFileVersionKey } from '../lib/media/fileVersion';
import type { Video } from '../lib/media/types';
import { useServices } from './services';

interface WatchedChange {
  contentKeys: string[];
  isWatched: boolean;
}

/** Keeps the start of `video` in the proxy's cache while the calling component is mounted. */
export function usePrefetchVideo(video: Video | null): void {
  const { playback } = useServices();
  const prefetchVideo = useEffectEvent(() => (video ? playback.prefetchVideo(video) : undefined));
  // A refetched query yields a new `video` object for the same file.
  const fileVersionKey = video?.file && getFileVersionKey(video.file);
  useEffect(() => prefetchVideo(), [fileVersionKey]);
}

export function useSetWatched(): UseMutationResult<void, Error, WatchedChange> {
  const { playback } = useServices();
  return useMutation({
    mutationFn: ({ contentKeys, isWatched }: WatchedChange) =>
      playback.setWatched(contentKeys, isWatched),
  });
}
