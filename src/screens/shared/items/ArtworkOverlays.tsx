import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPartialProgress, isWatched } from '../../../lib/library/itemLabels';
import type { LibraryItem } from '../../../lib/library/types';
import { getProgressRatio } from '../../../lib/playback/resume';
import { Icon } from '../../../ui/Icon';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { mediaColors, radii, spacing } from '../../../ui/tokens';

const BADGE_SIZE = 22;
const BADGE_INSET = 6;
const SCRIM_COLORS = ['rgba(0,0,0,0)', 'rgba(0,0,0,0.78)'] as const;

function BadgeText({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="caption"
      weight="bold"
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.overArtwork}
    >
      {text}
    </Text>
  );
}

/** At most one of: downloaded, watched, or the unwatched episodes of a show that was started. */
export function StatusBadge({
  item,
  isDownloaded,
}: {
  item: LibraryItem;
  isDownloaded?: boolean;
}): ReactElement | null {
  if (isDownloaded || isWatched(item)) {
    return (
      <View style={[styles.badge, styles.topCorner]}>
        <Icon
          name={isDownloaded ? 'arrow-down' : 'checkmark'}
          size={14}
          style={styles.overArtwork}
        />
      </View>
    );
  }
  if ('video' in item || item.unwatchedCount === item.episodeCount) return null;
  return (
    <View style={[styles.badge, styles.textBadge, styles.topCorner]}>
      <BadgeText text={`${item.unwatchedCount} left`} />
    </View>
  );
}

export function DurationBadge({ text }: { text: string }): ReactElement {
  return (
    <View style={[styles.badge, styles.textBadge, styles.bottomCorner]}>
      <BadgeText text={text} />
    </View>
  );
}

function WatchedBar({ item }: { item: LibraryItem }): ReactElement | null {
  const progress = getPartialProgress(item);
  return (
    progress && (
      <ProgressBar
        ratio={getProgressRatio(progress)}
        label="Watched so far"
        isOverArtwork
        style={styles.bar}
      />
    )
  );
}

/** Draws nothing unless `item` is partly watched. */
export function ProgressOverlay({ item }: { item: LibraryItem }): ReactElement {
  return (
    <View style={styles.progressFrame}>
      <WatchedBar item={item} />
    </View>
  );
}

/** The bottom edge of a card that plays on a tap. */
export function PlayOverlay({ item, text }: { item: LibraryItem; text: string }): ReactElement {
  return (
    <LinearGradient colors={SCRIM_COLORS} style={styles.scrim}>
      <View style={styles.playRow}>
        <Icon name="play" size={13} style={styles.overArtwork} />
        <WatchedBar item={item} />
        <BadgeText text={text} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: mediaColors.badge,
  },
  textBadge: { paddingHorizontal: 7 },
  topCorner: { top: BADGE_INSET, right: BADGE_INSET },
  bottomCorner: { bottom: BADGE_INSET, right: BADGE_INSET },
  overArtwork: { color: mediaColors.text },
  progressFrame: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 7,
    flexDirection: 'row',
  },
  bar: { flex: 1 },
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 10,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  playRow: { flexDirection: 'row', alignItems: 'center', gap: 7 },
});
