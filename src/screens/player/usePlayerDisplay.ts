import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { usePlayerState } from '../../state/player';
import { useAdapters } from '../../state/services';
import { useControlsState } from './controlsStore';

/** Sets the orientation, immersive mode and keep-awake, and restores them with the screen. */
export function usePlayerDisplay(): void {
  const { display, logError } = useAdapters();
  const rotation = useControlsState((state) => state.rotation);
  const keepsAwake = usePlayerState(({ isPaused, phase }) => !isPaused && phase !== 'failed');
  const logFailure = useCallback(
    (error: unknown) => logError('Configuring the display failed', error),
    [logError],
  );

  useFocusEffect(
    useCallback(() => {
      display.setImmersive(true).catch(logFailure);
      return () => {
        display.setImmersive(false).catch(logFailure);
        display.setOrientationLock('default').catch(logFailure);
      };
    }, [display, logFailure]),
  );

  // No cleanup: passing through `default` would turn the screen before `current` freezes it.
  useFocusEffect(
    useCallback(() => {
      display.setOrientationLock(rotation).catch(logFailure);
    }, [display, logFailure, rotation]),
  );

  useEffect(() => {
    if (!keepsAwake) return;
    display.setKeepAwake(true).catch(logFailure);
    return () => void display.setKeepAwake(false).catch(logFailure);
  }, [display, keepsAwake, logFailure]);
}
