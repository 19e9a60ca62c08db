import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePlayerState } from '../../state/player';
import { useControlsState, useControlsStore } from './controlsStore';

const HIDE_DELAY_MS = 3500;

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

/** Returns whether the controls are shown. They hide only during undisturbed playback. */
export function useAutoHide(): boolean {
  const store = useControlsStore();
  const isVisible = useControlsState((state) => state.areControlsVisible);
  const interactionCount = useControlsState((state) => state.interactionCount);
  const isInUse = useControlsState(
    ({ openMenu, scrubPositionSec }) => openMenu !== null || scrubPositionSec !== null,
  );
  const isPlaying = usePlayerState(({ isPaused, phase }) => !isPaused && phase === 'playing');
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    if (!isVisible || !isPlaying || isInUse) return;
    const timer = setTimeout(() => store.setState({ areControlsVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store, isVisible, isPlaying, isInUse, interactionCount]);

  return isVisible || isScreenReaderEnabled;
}
