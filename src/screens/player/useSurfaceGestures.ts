import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SKIP_INTERVAL_SEC } from '../../lib/playback/timeline';
import { usePlaybackSession } from '../../state/player';
import { haptics } from '../../ui/haptics';
import { durationsMs } from '../../ui/tokens';
import { showControls, useControlsState, useControlsStore } from './controlsStore';
import { usePlayerNavigation } from './usePlayerNavigation';

const DOUBLE_TAP_DELAY_MS = 250;
const TAP_MAX_DISTANCE = 16;
const SWIPE_ACTIVATION_DISTANCE = 20;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;

interface SurfaceGestureOptions {
  width: number;
  isZoomed: boolean;
  /** Follows the finger during a downward swipe. */
  swipeOffset: SharedValue<number>;
}

/** Tap toggles the controls, double tap skips or pauses, and a downward swipe closes. */
export function useSurfaceGestures({
  width,
  isZoomed,
  swipeOffset,
}: SurfaceGestureOptions): ComposedGesture {
  const session = usePlaybackSession();
  const controlsStore = useControlsStore();
  const isLocked = useControlsState((state) => state.isLocked);
  const { closePlayer } = usePlayerNavigation();

  function toggleControls(): void {
    if (controlsStore.getState().areControlsVisible)
      controlsStore.setState({ areControlsVisible: false });
    else showControls(controlsStore);
  }

  function handleDoubleTap(x: number): void {
    haptics.signalSelection();
    if (x > width / 3 && x < (2 * width) / 3) {
      session.togglePause();
      return showControls(controlsStore);
    }
    const offsetSec = x < width / 2 ? -SKIP_INTERVAL_SEC : SKIP_INTERVAL_SEC;
    session.seekBy(offsetSec);
    controlsStore.setState(({ skipFeedbackSec }) => ({
      skipFeedbackSec: skipFeedbackSec * offsetSec > 0 ? skipFeedbackSec + offsetSec : offsetSec,
    }));
  }

  const singleTap = Gesture.Tap()
    .withTestId('player-tap')
    .maxDistance(TAP_MAX_DISTANCE)
    .runOnJS(true)
    .onStart(toggleControls);
  const doubleTap = Gesture.Tap()
    .withTestId('player-double-tap')
    .enabled(!isLocked)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .runOnJS(true)
    .onStart(({ x }) => handleDoubleTap(x));
  const swipe = Gesture.Pan()
    .withTestId('player-swipe')
    .enabled(!isLocked && !isZoomed)
    .maxPointers(1)
    .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
    .failOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => swipeOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY))
        scheduleOnRN(closePlayer);
      else swipeOffset.set(withTiming(0, { duration: durationsMs.normal }));
    });

  return Gesture.Race(swipe, Gesture.Exclusive(doubleTap, singleTap));
}
