import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { RemoteFile, SharePath, Video } from '../lib/media/types';
import type { OpenDirectory } from '../services/browse/browseService';
import { INITIAL_LISTING, type ListingSnapshot } from '../services/browse/directoryListing';
import { useServices } from './services';

interface Listing extends ListingSnapshot {
  /** Lists the directory again, and is pending until that ends. */
  refresh: UseMutationResult<void, Error, void>;
}

export function useDirectoryListing({ shareId, path }: SharePath): Listing {
  const { browse } = useServices();
  const [snapshot, setSnapshot] = useState(INITIAL_LISTING);
  const openDirectory = useRef<OpenDirectory>(null);
  useEffect(() => {
    const directory = browse.openDirectory({ shareId, path }, setSnapshot);
    openDirectory.current = directory;
    return directory.close;
  }, [browse, shareId, path]);
  const refresh = useMutation({ mutationFn: async () => openDirectory.current?.refresh() });
  return { ...snapshot, refresh };
}

/** Resolves to the video of a file, whether it is indexed or not. */
export function useDescribeVideo(): UseMutationResult<Video, Error, RemoteFile> {
  const { crawl } = useServices();
  return useMutation({ mutationFn: (file) => crawl.describeVideo(file) });
}
