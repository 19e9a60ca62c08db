import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { usePlaybackSession, usePlayerState } from '../../state/player';
import { useControlsState, useControlsStore } from './controlsStore';

const PREVIEW_INTERVAL_MS = 300;

/** Seeks on release, and at an interval during the drag so that the picture follows. */
export function useScrubGesture(trackWidth: number): PanGesture {
  const session = usePlaybackSession();
  const store = useControlsStore();
  const durationSec = usePlayerState((state) => state.durationSec);
  const isHeld = useControlsState(({ scrubPositionSec }) => scrubPositionSec !== null);

  useEffect(() => {
    if (!isHeld) return;
    let previewedSec: number | null = null;
    const timer = setInterval(() => {
      const { scrubPositionSec } = store.getState();
      if (scrubPositionSec !== null && scrubPositionSec !== previewedSec)
        session.seekTo(scrubPositionSec);
      previewedSec = scrubPositionSec;
    }, PREVIEW_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      // Unmounting in mid-drag ends the gesture without `onFinalize`.
      store.setState({ scrubPositionSec: null });
    };
  }, [isHeld, session, store]);

  function moveKnob({ x }: { x: number }): void {
    store.setState({ scrubPositionSec: Math.min(1, Math.max(0, x / trackWidth)) * durationSec });
  }

  function releaseKnob(): void {
    const { scrubPositionSec } = store.getState();
    if (scrubPositionSec !== null) session.seekTo(scrubPositionSec);
    store.setState({ scrubPositionSec: null });
  }

  return Gesture.Pan()
    .withTestId('player-scrub')
    .enabled(durationSec > 0 && trackWidth > 0)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(moveKnob)
    .onUpdate(moveKnob)
    .onFinalize(releaseKnob);
}
