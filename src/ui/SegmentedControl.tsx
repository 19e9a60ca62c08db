import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { haptics } from './haptics';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { durationsMs, spacing, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface SegmentFrame {
  x: number;
  width: number;
}

function Indicator({ x, width }: SegmentFrame): ReactElement {
  const slidingStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durationsMs.normal }),
    transform: [{ translateX: withTiming(x, { duration: durationsMs.normal }) }],
  }));
  return <Animated.View style={[useStyles().indicator, slidingStyle]} />;
}

/** Segments share the spare width, so a long label is not cut on a narrow phone. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const [frames, setFrames] = useState<Partial<Record<Value, SegmentFrame>>>({});
  const selectedFrame = frames[value];
  return (
    <View role="tablist" style={styles.track}>
      {selectedFrame && <Indicator x={selectedFrame.x} width={selectedFrame.width} />}
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          style={styles.segment}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrames((current) => ({ ...current, [option.value]: layout }))
          }
          onPress={() => {
            haptics.signalSelection();
            onChange(option.value);
          }}
        >
          <Text
            variant="detail"
            weight="semibold"
            color={option.value === value ? 'text' : 'secondaryText'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.25}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    borderRadius: 14,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    left: 0,
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: 10,
    backgroundColor: colors.selectedSegment,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
