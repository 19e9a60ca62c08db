import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { formatMonth } from '../../lib/photos/photoTime';
import { findRow, listYearHeaders, type TimelineRow } from '../../lib/photos/timelineLayout';
import { haptics } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { durationsMs, FLOATING_SHADOW, radii, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';

const HANDLE_HEIGHT = 48;
const YEAR_LABEL_PITCH = 30;

interface DateScrubberProps {
  rows: TimelineRow[];
  /** The scroll position, measured from the first row. */
  position: SharedValue<number>;
  maxPosition: number;
  /** The month at the top of the list. */
  monthTime: number;
  height: number;
  /** While hidden it lets touches through to the photos. */
  isVisible: boolean;
  onScrub(position: number): void;
}

export function DateScrubber({
  rows,
  position,
  maxPosition,
  monthTime,
  height,
  isVisible,
  onScrub,
}: DateScrubberProps): ReactElement {
  const styles = useStyles();
  const [isDragging, setIsDragging] = useState(false);
  const dragStartPosition = useSharedValue(0);
  const positionPerPoint = maxPosition / (height - HANDLE_HEIGHT);
  const yearHeaders = useMemo(
    () => listYearHeaders(rows, YEAR_LABEL_PITCH * positionPerPoint),
    [rows, positionPerPoint],
  );
  const isShown = isVisible || isDragging;

  const drag = Gesture.Pan()
    .withTestId('date-scrubber')
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => {
      dragStartPosition.set(Math.max(0, position.get()));
      setIsDragging(true);
      haptics.signalSelection();
    })
    .onUpdate(({ translationY }) =>
      onScrub(clamp(dragStartPosition.get() + translationY * positionPerPoint, 0, maxPosition)),
    )
    .onFinalize(() => setIsDragging(false));

  const handleStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isShown ? 1 : 0, { duration: durationsMs.normal }),
    transform: [{ translateY: clamp(position.get(), 0, maxPosition) / positionPerPoint }],
  }));

  function stepMonth({ nativeEvent }: AccessibilityActionEvent): void {
    const monthHeaders = rows.filter(({ kind }) => kind === 'monthHeader');
    const currentMonth = findRow(rows, 'offset', position.get() + 1)?.month;
    const index = monthHeaders.findIndex(({ month }) => month === currentMonth);
    const target = monthHeaders[index + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (target) onScrub(Math.min(target.offset, maxPosition));
  }

  return (
    <View style={[styles.track, { height }]}>
      {isDragging &&
        yearHeaders.map(({ year, offset }) => (
          <View
            key={year}
            aria-hidden
            style={[
              styles.label,
              styles.year,
              { top: Math.min(offset, maxPosition) / positionPerPoint + spacing.md },
            ]}
          >
            <Text variant="caption" weight="semibold" allowFontScaling={false} hasTabularDigits>
              {year}
            </Text>
          </View>
        ))}
      <Animated.View pointerEvents="box-none" style={[styles.handleRow, handleStyle]}>
        <View aria-hidden style={[styles.label, styles.month, isDragging && styles.draggedMonth]}>
          <Text
            variant={isDragging ? 'label' : 'detail'}
            weight="bold"
            color={isDragging ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {formatMonth(monthTime)}
          </Text>
        </View>
        <GestureDetector gesture={drag}>
          <View
            accessible
            role="slider"
            aria-label="Date"
            aria-valuetext={formatMonth(monthTime)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={stepMonth}
            style={[styles.target, { pointerEvents: isShown ? 'auto' : 'none' }]}
          >
            <View style={styles.handle}>
              <Icon name="chevron-expand" size={18} />
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => {
  const floatingSurface = {
    backgroundColor: colors.overlaySurface,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  };
  return {
    track: {
      position: 'absolute',
      top: spacing.sm,
      left: 0,
      right: 0,
      alignItems: 'flex-end',
      pointerEvents: 'box-none',
    },
    handleRow: { flexDirection: 'row', alignItems: 'center' },
    target: { width: TOUCH_TARGET_SIZE, height: HANDLE_HEIGHT, alignItems: 'flex-end' },
    handle: {
      ...floatingSurface,
      width: 34,
      height: HANDLE_HEIGHT,
      paddingLeft: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderTopLeftRadius: HANDLE_HEIGHT / 2,
      borderBottomLeftRadius: HANDLE_HEIGHT / 2,
    },
    label: { ...floatingSurface, borderRadius: radii.pill, pointerEvents: 'none' },
    year: {
      position: 'absolute',
      right: TOUCH_TARGET_SIZE,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
    },
    month: { paddingHorizontal: spacing.md, paddingVertical: 6 },
    // Clear of the finger and of the year labels.
    draggedMonth: {
      marginRight: 56,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.accent,
    },
  };
});
