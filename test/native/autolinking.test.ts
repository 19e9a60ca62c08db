import { listLinkedPackages } from './support';

/** None of these contains analytics, push or advertising code. Check a package before adding it. */
const REVIEWED_PACKAGES = `
  @expo/dom-webview @expo/log-box @react-native-async-storage/async-storage expo expo-asset
  expo-blur expo-constants expo-dev-client expo-dev-launcher expo-dev-menu expo-dev-menu-interface
  expo-file-system expo-font expo-haptics expo-image expo-image-loader expo-image-manipulator
  expo-json-utils expo-keep-awake expo-linear-gradient expo-live-activity expo-manifests
  expo-modules-core expo-modules-jsi expo-navigation-bar expo-network expo-screen-orientation
  expo-secure-store expo-splash-screen expo-sqlite expo-status-bar expo-system-ui
  expo-updates-interface expo-video-thumbnails react-native-gesture-handler
  react-native-keyboard-controller react-native-maps react-native-reanimated
  react-native-safe-area-context react-native-screens react-native-svg
  react-native-vlc-media-player react-native-worklets react-native-zeroconf
`
  .trim()
  .split(/\s+/);

it.each([
  ['ios', ['background-transfer', 'device-storage', 'smb', 'video-probe']],
  ['android', ['background-transfer', 'smb', 'video-probe']],
])('links only reviewed packages and the local modules on %s', (platform, localModules) => {
  const names = Object.keys(listLinkedPackages(platform));

  expect(names.filter((name) => !REVIEWED_PACKAGES.includes(name)).sort()).toEqual(localModules);
  expect(names).toEqual(
    expect.arrayContaining(['react-native-vlc-media-player', 'react-native-zeroconf']),
  );
});
