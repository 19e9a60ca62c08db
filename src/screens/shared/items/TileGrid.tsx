import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Fragment, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedList } from '../../../state/pagedQuery';
import { Skeleton } from '../../../ui/Skeleton';
import { GUTTER, radii, spacing } from '../../../ui/tokens';
import { useScreenInsets } from '../../../ui/useScreenInsets';
import { LoadError } from './LoadError';
import { TILE_GAP, useTileLayout, type TileShape } from './tileLayout';

const SKELETON_ROW_COUNT = 3;
/** The next page loads this many screens before the end. */
const PREFETCH_SCREEN_COUNT = 2;

function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

interface TileRowsProps<Item> {
  items: Item[];
  shape: TileShape;
  renderTile(item: Item, width: number): ReactElement;
}

/** A grid of a few items, which is not virtualised. */
export function TileRows<Item>({ items, shape, renderTile }: TileRowsProps<Item>): ReactElement[] {
  const { columnCount, gridTileWidth } = useTileLayout(shape);
  return splitIntoRows(items, columnCount).map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {row.map((item, columnIndex) => (
        <Fragment key={columnIndex}>{renderTile(item, gridTileWidth)}</Fragment>
      ))}
    </View>
  ));
}

function GridSkeleton({ shape }: { shape: TileShape }): ReactElement {
  const { columnCount, gridTileWidth, heightRatio } = useTileLayout(shape);
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.skeletonTile}>
              <Skeleton
                width={gridTileWidth}
                height={gridTileWidth * heightRatio}
                radius={radii.md}
              />
              <Skeleton width="80%" height={12} />
              <Skeleton width="40%" height={12} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface TileGridProps<Item> extends Pick<FlashListProps<unknown>, 'refreshControl'> {
  list: PagedList<Item>;
  shape: TileShape;
  renderTile(item: Item, width: number): ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A virtualised, paged grid with its loading, empty and error states. */
export function TileGrid<Item>({
  list,
  shape,
  renderTile,
  header,
  emptyState,
  refreshControl,
}: TileGridProps<Item>): ReactElement {
  const { columnCount } = useTileLayout(shape);
  const { bottom } = useScreenInsets();
  const listRef = useRef<FlashListRef<Item[]>>(null);
  useScrollToTop(listRef);
  const { items } = list;
  // Whole rows as items let the header reach the screen's edges while the tiles keep the gutter.
  const rows = useMemo(() => splitIntoRows(items ?? [], columnCount), [items, columnCount]);
  const loadingState = list.isError ? (
    <LoadError onRetry={list.retry} />
  ) : (
    <GridSkeleton shape={shape} />
  );
  return (
    <FlashList
      ref={listRef}
      testID="tile-grid"
      data={rows}
      getItemType={() => shape}
      renderItem={({ item: row }) => <TileRows items={row} shape={shape} renderTile={renderTile} />}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? emptyState : loadingState}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.lg,
    flexDirection: 'row',
    gap: TILE_GAP,
  },
  skeletonTile: { gap: spacing.sm },
});
