import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../ui/Skeleton';
import { GUTTER, spacing, typeScale } from '../../ui/tokens';
import { TILE_GAP } from './PhotoRow';

const ROW_COUNT = 6;

export function TimelineSkeleton({
  columnCount,
  rowHeight,
}: {
  columnCount: number;
  rowHeight: number;
}): ReactElement {
  const tileSize = rowHeight - TILE_GAP;
  return (
    <View accessible role="progressbar" aria-label="Loading photos">
      <Skeleton width={140} height={typeScale.heading.lineHeight} style={styles.month} />
      {Array.from({ length: ROW_COUNT }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: columnCount }, (_, column) => (
            <Skeleton key={column} width={tileSize} height={tileSize} radius={0} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { marginTop: spacing.xl, marginBottom: spacing.sm, marginLeft: GUTTER },
  row: { marginBottom: TILE_GAP, flexDirection: 'row', gap: TILE_GAP },
});
