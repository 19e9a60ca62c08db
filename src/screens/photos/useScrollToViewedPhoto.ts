import { useEffect, useEffectEvent } from 'react';
import type { RemoteFile } from '../../lib/media/types';
import { findRow, type TimelineRow } from '../../lib/photos/timelineLayout';
import { useAdapters, useServices } from '../../state/services';
import { useViewedPhotoStore } from '../shared/photos/viewedPhoto';
import type { TimelineScroll } from './useTimelineScroll';

interface ScrollToViewedPhotoOptions {
  rows: TimelineRow[];
  photoIds: number[] | undefined;
  /** The height of the list above the tab bar. */
  visibleHeight: number;
  scroll: TimelineScroll;
}

/** Follows the viewer from beneath it, so that closing it reveals the last photo shown. */
export function useScrollToViewedPhoto({
  rows,
  photoIds = [],
  visibleHeight,
  scroll,
}: ScrollToViewedPhotoOptions): void {
  const { photos } = useServices();
  const { logError } = useAdapters();

  const scrollToPhoto = useEffectEvent(async (file: RemoteFile) => {
    const index = photoIds.indexOf((await photos.findPhotoId(file)) ?? NaN);
    const row = index < 0 ? undefined : findRow(rows, 'start', index);
    if (!row) return;
    const rowCentre = row.offset + row.height / 2;
    const position = scroll.getPosition();
    if (rowCentre < position || rowCentre > position + visibleHeight)
      scroll.scrollToPosition(rowCentre - visibleHeight / 2);
  });

  useEffect(
    () =>
      useViewedPhotoStore.subscribe(({ file }) => {
        if (!file) return;
        scrollToPhoto(file).catch((error: unknown) =>
          logError('Scrolling to the viewed photo failed', error),
        );
      }),
    [logError],
  );
}
