import { FlashList } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { LibraryVideo } from '../../../lib/library/types';
import type { ArtworkSubject } from '../../../services/artwork/artworkService';
import { Text } from '../../../ui/Text';
import { createStylesHook, useColors } from '../../../ui/theme';
import { GUTTER, spacing, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { useScreenInsets } from '../../../ui/useScreenInsets';
import { Still } from '../artwork/Still';
import { DetailTopBar, TOP_BAR_HEIGHT } from './DetailTopBar';

/** The title starts this far above the bottom of the hero, where the fade is nearly opaque. */
export const TITLE_OVERLAP = 48;

/** A 4:3 picture below the status bar, limited so that the Play button stays on screen. */
export function useHeroHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width * 0.75 + useScreenInsets().top, height * 0.55);
}

function Hero({ subject }: { subject: ArtworkSubject }): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const height = useHeroHeight();
  const { top } = useScreenInsets();
  const { background } = useColors();
  return (
    <View style={styles.hero}>
      <Still subject={subject} width={width} height={height} radius={0} />
      <LinearGradient
        colors={[
          `${background}B3`,
          `${background}80`,
          `${background}40`,
          `${background}14`,
          `${background}00`,
        ]}
        style={[styles.topFade, { height: top * 2.6 }]}
      />
      <LinearGradient
        colors={[
          `${background}00`,
          `${background}38`,
          `${background}A6`,
          `${background}EB`,
          background,
        ]}
        locations={[0, 0.25, 0.55, 0.8, 1]}
        style={[styles.bottomFade, { height: Math.max(height / 2, TITLE_OVERLAP * 2.5) }]}
      />
    </View>
  );
}

/** Keeps its content out of the side insets. */
export function DetailColumn({ children }: { children: ReactNode }): ReactElement {
  const { left, right } = useScreenInsets();
  return <View style={{ paddingLeft: left, paddingRight: right }}>{children}</View>;
}

interface DetailListProps {
  subject: ArtworkSubject;
  title: string;
  subtitle: string;
  /** The controls between the title and the rows. */
  children: ReactNode;
  rows: LibraryVideo[];
  renderRow(item: LibraryVideo): ReactElement;
  footer?: ReactElement;
  onMoreActions(): void;
}

/** The frame of a detail screen: a hero that scrolls away under a bar that then shows the title. */
export function DetailList({
  subject,
  title,
  subtitle,
  children,
  rows,
  renderRow,
  footer,
  onMoreActions,
}: DetailListProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useScreenInsets();
  const scrollOffset = useSharedValue(0);
  const fadeEndOffset = useHeroHeight() - TITLE_OVERLAP - top - TOP_BAR_HEIGHT;
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEndOffset / 2, fadeEndOffset], [0, 1], 'clamp'),
  }));
  const header = (
    <>
      <Hero subject={subject} />
      <DetailColumn>
        <View style={styles.titles}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text weight="medium" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </DetailColumn>
    </>
  );
  return (
    <View style={styles.root}>
      <FlashList
        data={rows}
        renderItem={({ item }) => <DetailColumn>{renderRow(item)}</DetailColumn>}
        ListHeaderComponent={header}
        ListFooterComponent={footer && <DetailColumn>{footer}</DetailColumn>}
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
      <DetailTopBar
        onMoreActions={onMoreActions}
        background={
          <Animated.View aria-hidden style={[styles.barBackground, { paddingTop: top }, barStyle]}>
            <Text variant="heading" isCentered numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          </Animated.View>
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
  hero: { marginBottom: -TITLE_OVERLAP },
  topFade: { position: 'absolute', left: 0, right: 0, top: 0 },
  // One point of overlap hides the seam that rounding leaves below the picture.
  bottomFade: { position: 'absolute', left: 0, right: 0, bottom: -1 },
  titles: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg, gap: 2 },
  barBackground: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: TOUCH_TARGET_SIZE + spacing.xl,
    justifyContent: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
