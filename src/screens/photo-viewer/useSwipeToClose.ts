import { useCallback } from 'react';
import type { ViewStyle } from 'react-native';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { VerticalPullOptions } from 'react-native-zoom-toolkit';
import { durationsMs } from '../../ui/tokens';

const CLOSING_DISTANCE = 110;
const CLOSING_VELOCITY = 900;
const FADE_DISTANCE = 320;
const CHROME_FADE_DISTANCE = 40;
const MIN_PAGE_SCALE = 0.8;

interface SwipeToClose {
  /** A worklet. */
  handleVerticalPull(pull: VerticalPullOptions): void;
  backdropStyle: AnimatedStyle<ViewStyle>;
  pagerStyle: AnimatedStyle<ViewStyle>;
  chromeStyle: AnimatedStyle<ViewStyle>;
}

/** A downward drag shrinks the photo and reveals the screen below; a long or fast one closes. */
export function useSwipeToClose(onClose: () => void): SwipeToClose {
  const distance = useSharedValue(0);
  const isClosing = useSharedValue(false);
  // The pager returns a released photo to the centre; this holds it still while the screen fades.
  const returnedDistance = useSharedValue(0);

  const handleVerticalPull = useCallback(
    ({ translateY, released, velocityY }: VerticalPullOptions) => {
      'worklet';
      if (isClosing.get()) {
        returnedDistance.set(distance.get() - translateY);
        return;
      }
      const isFarEnough = translateY > CLOSING_DISTANCE && velocityY >= 0;
      if (!released) {
        distance.set(Math.max(0, translateY));
      } else if (isFarEnough || (translateY > 0 && velocityY > CLOSING_VELOCITY)) {
        isClosing.set(true);
        scheduleOnRN(onClose);
      } else {
        distance.set(withTiming(0, { duration: durationsMs.fast }));
      }
    },
    [distance, isClosing, returnedDistance, onClose],
  );

  return {
    handleVerticalPull,
    backdropStyle: useAnimatedStyle(() => ({
      opacity: interpolate(distance.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
    })),
    chromeStyle: useAnimatedStyle(() => ({
      opacity: interpolate(distance.get(), [0, CHROME_FADE_DISTANCE], [1, 0], 'clamp'),
    })),
    pagerStyle: useAnimatedStyle(() => ({
      transform: [
        { scale: interpolate(distance.get(), [0, FADE_DISTANCE], [1, MIN_PAGE_SCALE], 'clamp') },
        { translateY: returnedDistance.get() },
      ],
    })),
  };
}
