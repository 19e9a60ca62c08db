import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { durationsMs, MAX_READING_WIDTH, radii, spacing } from './tokens';

const CLOSING_DRAG_DISTANCE = 80;
const CLOSING_DRAG_VELOCITY = 800;

export interface SheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
  /** Scrolls when it is taller than the screen. */
  children: ReactNode;
}

function SheetPanel({
  title,
  subtitle,
  children,
  onClose,
  progress,
}: SheetProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const dragOffset = useSharedValue(0);
  const slidingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragOffset.get() }],
  }));
  const drag = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSING_DRAG_DISTANCE || event.velocityY > CLOSING_DRAG_VELOCITY)
        scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, { duration: durationsMs.fast }));
    });
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { marginTop: insets.top + spacing.lg }, slidingStyle]}
    >
      <GestureDetector gesture={drag}>
        <View style={styles.header}>
          <View style={styles.handle} />
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay {...props} alignment="flex-end">
      {(progress) => <SheetPanel {...props} progress={progress} />}
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.overlaySurface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md, gap: 2 },
  handle: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  content: { paddingHorizontal: spacing.xl },
}));
