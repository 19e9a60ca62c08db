import { useEffect } from 'react';
import { create } from 'zustand';
import type { RemoteFile } from '../../../lib/media/types';

/** The photo on display in a viewer that the timeline opened; otherwise null. */
export const useViewedPhotoStore = create<{ file: RemoteFile | null }>(() => ({ file: null }));

export function usePublishViewedPhoto(file: RemoteFile | null): void {
  useEffect(() => {
    useViewedPhotoStore.setState({ file });
    return () => useViewedPhotoStore.setState({ file: null });
  }, [file]);
}
