import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { findRow, type TimelineRow } from '../../lib/photos/timelineLayout';

const IDLE_DELAY_MS = 1600;

interface TimelineScrollOptions {
  listRef: RefObject<FlatList<TimelineRow> | null>;
  rows: TimelineRow[];
  /** The height of what precedes the first row. */
  headerHeight: number;
  rowHeight: number;
  onScrolledChange(isScrolled: boolean): void;
}

export interface TimelineScroll {
  /** Measured from the first row, so it is negative while the header shows. */
  position: SharedValue<number>;
  /** The month at the top of the list, once it has scrolled. */
  monthTime: number | undefined;
  /** `position`, rounded down to a multiple of the row height so that it changes less often. */
  steppedPosition: number;
  /** Whether it has scrolled among the rows in the last moments. */
  isActive: boolean;
  /** The current `position`, which is also known before the first scroll event. */
  getPosition(): number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToPosition(position: number): void;
}

export function useTimelineScroll({
  listRef,
  rows,
  headerHeight,
  rowHeight,
  onScrolledChange,
}: TimelineScrollOptions): TimelineScroll {
  const position = useSharedValue(0);
  const [monthTime, setMonthTime] = useState<number>();
  const [steppedPosition, setSteppedPosition] = useState(0);
  const [isActive, setIsActive] = useState(false);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const topPhotoIndex = useRef(0);
  const scrollOffset = useRef(0);
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  function scrollToPosition(target: number): void {
    listRef.current?.scrollToOffset({ offset: headerHeight + target, animated: false });
  }

  // A rotation changes the columns, and with them the offset of every photo.
  const restoreTopPhoto = useEffectEvent(() => {
    if (topPhotoIndex.current > 0)
      scrollToPosition(findRow(rows, 'start', topPhotoIndex.current)?.offset ?? 0);
  });
  useEffect(() => restoreTopPhoto(), [rowHeight]);

  function handleScroll({
    nativeEvent: { contentOffset },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const newPosition = contentOffset.y - headerHeight;
    const topRow = findRow(rows, 'offset', newPosition + 1);
    position.set(newPosition);
    scrollOffset.current = contentOffset.y;
    topPhotoIndex.current = topRow?.start ?? 0;
    setSteppedPosition(Math.floor(newPosition / rowHeight) * rowHeight);
    setMonthTime(topRow?.month.startTime);
    onScrolledChange(contentOffset.y > rowHeight);
    setIsActive(newPosition >= 0);
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => setIsActive(false), IDLE_DELAY_MS);
  }

  return {
    position,
    steppedPosition,
    monthTime,
    isActive,
    getPosition: () => scrollOffset.current - headerHeight,
    handleScroll,
    scrollToPosition,
  };
}
