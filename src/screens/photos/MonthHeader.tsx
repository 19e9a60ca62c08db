import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../lib/format/units';
import { formatMonth } from '../../lib/photos/photoTime';
import type { TimelineRow } from '../../lib/photos/timelineLayout';
import { MAX_FONT_SCALE, Text } from '../../ui/Text';
import { GUTTER, spacing, typeScale } from '../../ui/tokens';

export function getMonthHeaderHeight(fontScale: number): number {
  return (
    spacing.xl +
    Math.ceil(typeScale.heading.lineHeight * Math.min(fontScale, MAX_FONT_SCALE)) +
    spacing.sm
  );
}

export const MonthHeader = memo(function MonthHeader({
  row: { month, height },
}: {
  row: TimelineRow;
}): ReactElement {
  return (
    <View style={[styles.header, { height }]}>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {formatMonth(month.startTime)}
      </Text>
      <Text variant="detail" color="secondaryText" numberOfLines={1} style={styles.count}>
        {formatCount(month.photoCount, 'photo')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.xl,
    paddingHorizontal: GUTTER,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  count: { flexShrink: 1 },
});
