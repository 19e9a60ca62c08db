import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as ScreenOrientation from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';
import type { Display, OrientationLock } from '../device';
import { logError } from './logError';

const KEEP_AWAKE_TAG = 'playback';
const MIN_TABLET_WIDTH = 600;
/** `ActivityInfo.SCREEN_ORIENTATION_LOCKED`. */
const ANDROID_ORIENTATION_LOCKED = 14;
/** Longer than the transition between two screens. */
const LOCK_REPEAT_DELAY_MS = 700;

let lockRepeatTimer: ReturnType<typeof setTimeout> | undefined;

function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH;
}

/** iOS can ignore a rotation that is requested during a screen transition (expo/expo#43692). */
function scheduleLockRepeat(nativeLock: ScreenOrientation.OrientationLock): void {
  lockRepeatTimer = setTimeout(() => {
    ScreenOrientation.lockAsync(nativeLock).catch((error: unknown) =>
      logError('Repeating the orientation lock failed', error),
    );
  }, LOCK_REPEAT_DELAY_MS);
}

async function setOrientationLock(lock: OrientationLock): Promise<void> {
  clearTimeout(lockRepeatTimer);
  if (lock === 'current') {
    return ScreenOrientation.lockPlatformAsync({
      screenOrientationConstantAndroid: ANDROID_ORIENTATION_LOCKED,
      screenOrientationArrayIOS: [await ScreenOrientation.getOrientationAsync()],
    });
  }
  // ALL and PORTRAIT include upside down, which an iPhone with a notch rejects.
  const { DEFAULT, LANDSCAPE, PORTRAIT_UP } = ScreenOrientation.OrientationLock;
  const locks = { any: DEFAULT, landscape: LANDSCAPE, default: isTablet() ? DEFAULT : PORTRAIT_UP };
  if (Platform.OS === 'ios') scheduleLockRepeat(locks[lock]);
  return ScreenOrientation.lockAsync(locks[lock]);
}

export const display: Display = {
  setOrientationLock,

  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),

  async setImmersive(isEnabled) {
    if (Platform.OS === 'android') NavigationBar.setHidden(isEnabled);
  },
};
