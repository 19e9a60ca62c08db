import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from './theme';
import { durationsMs, mediaColors, radii } from './tokens';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** Only draws the state. The row around it is the control, so its whole width is the target. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const slidingStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.switchTrack }]}>
      <Animated.View style={[styles.thumb, slidingStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.text,
    boxShadow: '0 1px 3px rgba(0,0,0,0.3)',
  },
});
