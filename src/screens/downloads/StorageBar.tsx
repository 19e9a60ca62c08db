import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCompletionRatio } from '../../lib/downloads/progress';
import { formatBytes } from '../../lib/format/units';
import { useDiskSpace, useDownloadedByteCount } from '../../state/downloads';
import { Text } from '../../ui/Text';
import { createStylesHook, useColors } from '../../ui/theme';
import { GUTTER, radii, spacing, type ColorName } from '../../ui/tokens';

interface Segment {
  label: string;
  byteCount: number;
  color: ColorName;
}

/** Shows the downloads, everything else, and the free space of the device. */
export function StorageBar(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const downloadedByteCount = useDownloadedByteCount();
  const { data: space } = useDiskSpace();
  const segments: Segment[] = [
    { label: 'Downloads', byteCount: downloadedByteCount, color: 'accent' },
  ];
  if (space) {
    // Bytes that arrived after the measurement have come out of the free space.
    const freeBytes = Math.max(0, space.freeBytes - (downloadedByteCount - space.usedByteCount));
    segments.push(
      {
        label: 'Other',
        byteCount: Math.max(0, space.totalBytes - freeBytes - downloadedByteCount),
        color: 'switchTrack',
      },
      { label: 'Free', byteCount: freeBytes, color: 'fill' },
    );
  }
  const labels = segments.map(({ label, byteCount }) => `${label} ${formatBytes(byteCount)}`);

  return (
    <View
      accessible
      role="summary"
      aria-label={`Storage: ${labels.join(', ')}`}
      style={styles.root}
    >
      <View style={styles.bar}>
        {segments
          .filter(({ byteCount }) => space && byteCount > 0)
          .map(({ label, byteCount, color }) => (
            <View
              key={label}
              style={[
                styles.segment,
                {
                  flexGrow: getCompletionRatio(byteCount, space?.totalBytes ?? 0) * 1000,
                  backgroundColor: colors[color],
                },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, color }, index) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="secondaryText" hasTabularDigits>
              {labels[index]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, gap: spacing.sm },
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { minWidth: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
