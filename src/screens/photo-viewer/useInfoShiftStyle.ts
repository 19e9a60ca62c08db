import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useAnimatedStyle, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { durationsMs } from '../../ui/tokens';

/** A fraction of the window's height. */
const SHIFT_RATIO = 0.3;

/** Moves the photo up while the Info sheet is open. In landscape, the sheet leaves no room above. */
export function useInfoShiftStyle(isInfoOpen: boolean): AnimatedStyle<ViewStyle> {
  const { width, height } = useWindowDimensions();
  const offset = isInfoOpen && height > width ? -height * SHIFT_RATIO : 0;
  return useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: durationsMs.slow }) }],
  }));
}
