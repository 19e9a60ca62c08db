import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { GUTTER, spacing, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { TILE_GAP, useTileLayout, type TileShape } from './tileLayout';

interface SectionHeadingProps {
  title: string;
  count?: number;
  /** Controls at the end of the heading. */
  children?: ReactNode;
}

export function SectionHeading({ title, count, children }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titleFrame}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="detail" weight="medium" color="secondaryText" hasTabularDigits>
            {count.toLocaleString('en-GB')}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface ShelfProps<Item> {
  items: Item[];
  shape: TileShape;
  renderTile(item: Item, width: number): ReactElement;
}

/** A horizontally scrolling, virtualised row of tiles. */
export function Shelf<Item>({ items, shape, renderTile }: ShelfProps<Item>): ReactElement {
  const { shelfTileWidth } = useTileLayout(shape);
  return (
    <FlashList
      horizontal
      data={items}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item, shelfTileWidth)}</View>}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // A new first tile must come into view, not keep the others in place.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: GUTTER,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  titleFrame: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  cell: { paddingRight: TILE_GAP },
  content: { paddingLeft: GUTTER, paddingRight: GUTTER - TILE_GAP },
});
