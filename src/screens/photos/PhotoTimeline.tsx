import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
  type ListRenderItem,
} from 'react-native';
import {
  getContentHeight,
  layOutTimeline,
  type TimelineRow,
} from '../../lib/photos/timelineLayout';
import { useTimeline } from '../../state/photoTimeline';
import { useColors } from '../../ui/theme';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { LoadError } from '../shared/items/LoadError';
import { DateScrubber } from './DateScrubber';
import { getMonthHeaderHeight, MonthHeader } from './MonthHeader';
import { PhotoRow, TILE_GAP } from './PhotoRow';
import { TimelineSkeleton } from './TimelineSkeleton';
import { useScrollToViewedPhoto } from './useScrollToViewedPhoto';
import { useTimelineScroll } from './useTimelineScroll';

const MIN_COLUMN_COUNT = 4;
const MAX_TILE_SIZE = 140;
/** A timeline of fewer screenfuls than this needs no scrubber. */
const MIN_SCRUBBER_SCREEN_COUNT = 2;

interface PhotoTimelineProps {
  header: ReactElement;
  emptyState: ReactElement;
  isRefreshing: boolean;
  onRefresh(): void;
}

function getRowKey({ kind, month, start }: TimelineRow): string {
  return `${kind}:${kind === 'photos' ? start : month.startTime}`;
}

/** A `FlatList`, because `getItemLayout` lets the scrubber land on any of 20,000 rows exactly. */
export function PhotoTimeline({
  header,
  emptyState,
  isRefreshing,
  onRefresh,
}: PhotoTimelineProps): ReactElement {
  const colors = useColors();
  const insets = useScreenInsets();
  const { fontScale, ...windowSize } = useWindowDimensions();
  const [{ width, height }, setListSize] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const { data: timeline, isError, refetch } = useTimeline(isScrolled);
  const listRef = useRef<FlatList<TimelineRow>>(null);
  useScrollToTop(listRef);

  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_TILE_SIZE));
  const rowHeight = (width + TILE_GAP) / columnCount;
  const monthHeaderHeight = getMonthHeaderHeight(fontScale);
  const { months, photoIds } = timeline ?? {};
  const rows = useMemo(
    () => layOutTimeline(months ?? [], { columnCount, rowHeight, monthHeaderHeight }),
    [months, columnCount, rowHeight, monthHeaderHeight],
  );
  const scroll = useTimelineScroll({
    listRef,
    rows,
    headerHeight,
    rowHeight,
    onScrolledChange: setIsScrolled,
  });
  const visibleHeight = height - insets.bottom;
  useScrollToViewedPhoto({ rows, photoIds, visibleHeight, scroll });
  const { steppedPosition } = scroll;
  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item: row }) => {
      if (row.kind === 'monthHeader') return <MonthHeader row={row} />;
      const top = row.offset - steppedPosition;
      const isOnScreen = top + row.height > 0 && top < height + row.height;
      return <PhotoRow row={row} photoIds={photoIds ?? []} isOnScreen={isOnScreen} />;
    },
    [photoIds, steppedPosition, height],
  );

  function renderEmptyList(): ReactElement {
    if (timeline) return emptyState;
    if (!isError) return <TimelineSkeleton columnCount={columnCount} rowHeight={rowHeight} />;
    return <LoadError onRetry={() => void refetch()} />;
  }

  const contentHeight = getContentHeight(rows);
  const hasScrubber = contentHeight > visibleHeight * MIN_SCRUBBER_SCREEN_COUNT;
  return (
    <View
      style={styles.root}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setListSize(layout)}
    >
      <FlatList
        ref={listRef}
        testID="photo-timeline"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemLayout={(_, index) => ({
          index,
          length: rows[index]?.height ?? 0,
          offset: headerHeight + (rows[index]?.offset ?? 0),
        })}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.secondaryText}
          />
        }
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
        showsVerticalScrollIndicator={!hasScrubber}
        windowSize={3}
        onScroll={scroll.handleScroll}
        scrollEventThrottle={16}
      />
      {hasScrubber && (
        <DateScrubber
          rows={rows}
          position={scroll.position}
          maxPosition={contentHeight - visibleHeight}
          monthTime={scroll.monthTime ?? months?.[0]?.startTime ?? 0}
          height={visibleHeight}
          isVisible={scroll.isActive}
          onScrub={scroll.scrollToPosition}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { flexGrow: 1 },
});
