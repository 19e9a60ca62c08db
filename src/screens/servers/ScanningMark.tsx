import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { AppMark } from '../../ui/AppMark';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';

const RING_SIZE = 184;
const RING_PHASES = [0.1, 0.43, 0.76];
const CYCLE_DURATION_MS = 4200;

function Ring({ cycle, phase }: { cycle: SharedValue<number>; phase: number }): ReactElement {
  const expandingStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + phase) % 1;
    return {
      opacity: Math.min(1, progress * 10) * (1 - progress),
      transform: [{ scale: 0.52 + 0.48 * progress }],
    };
  });
  return <Animated.View style={[useStyles().ring, expandingStyle]} />;
}

/** The app mark inside rings that spread while a scan runs. */
export function ScanningMark({ isScanning }: { isScanning: boolean }): ReactElement {
  const styles = useStyles();
  const cycle = useSharedValue(0);
  const isAnimated = !useReducedMotion() && isScanning;

  useEffect(() => {
    cycle.set(0);
    if (isAnimated)
      cycle.set(
        withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1),
      );
  }, [cycle, isAnimated]);

  return (
    <View aria-hidden style={styles.frame}>
      {RING_PHASES.map((phase) => (
        <Ring key={phase} cycle={cycle} phase={phase} />
      ))}
      <View style={styles.mark}>
        <AppMark size={64} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: RING_SIZE,
    height: RING_SIZE - 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  mark: { marginTop: -4 },
}));
