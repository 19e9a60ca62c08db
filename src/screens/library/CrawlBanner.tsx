import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatCount, joinDetails } from '../../lib/format/units';
import { useCrawlProgress } from '../../state/crawl';
import { Text } from '../../ui/Text';
import { createStylesHook, useColors } from '../../ui/theme';
import { GUTTER, radii, spacing } from '../../ui/tokens';

/** The only part of the Library that subscribes to crawl progress. */
export function CrawlBanner(): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const crawls = useCrawlProgress();
  if (crawls.length === 0) return null;

  const sumCounts = (key: 'videoCount' | 'photoCount'): number =>
    crawls.reduce((sum, crawl) => sum + crawl[key], 0);
  const counts = joinDetails([
    formatCount(sumCounts('videoCount'), 'video'),
    // The count includes artwork, which is told from photos only after the listing.
    formatCount(sumCounts('photoCount'), 'image'),
  ]);
  return (
    <View accessible role="progressbar" aria-label={`Indexing, ${counts}`} style={styles.banner}>
      <ActivityIndicator
        aria-hidden
        size="small"
        color={colors.accentText}
        style={styles.spinner}
      />
      <Text variant="detail" weight="semibold" color="accentText">
        Indexing
      </Text>
      <Text variant="detail" weight="medium" hasTabularDigits style={styles.counts}>
        {counts}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: 36,
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  spinner: { transform: [{ scale: 0.8 }] },
  counts: { marginLeft: 'auto' },
}));
