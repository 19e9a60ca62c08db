import type { ExpoConfig } from 'expo/config';
import appInfo from './src/lib/appInfo.json';

/** A device build needs an identifier that belongs to the builder's own Apple team. */
const APP_ID = process.env.HOMEREEL_APP_ID || 'app.homereel';
/** The dark theme's background in src/ui/tokens.ts. */
const BACKGROUND_COLOR = '#08080D';

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  supportsTablet: true,
  infoPlist: {
    NSLocalNetworkUsageDescription:
      'Homereel finds your NAS or computer on this network and plays your videos and photos from it.',
    // Discovery browses the first type, and checks the Local Network permission with the second.
    NSBonjourServices: ['_smb._tcp', '_homereel._tcp'],
    // The loopback proxy and a home sync server use HTTP. NSAllowsLocalNetworking would override
    // this key, and does not cover the names that routers assign, such as nas.lan.
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    // The download queue's continued-processing task.
    UIBackgroundModes: ['processing'],
    BGTaskSchedulerPermittedIdentifiers: [`${APP_ID}.downloads.*`],
  },
  // Covers the local modules, libsmb2 and MobileVLCKit. Other pods bring their own manifests.
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        // Showing the free space, and checking it before a download.
        NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1'],
      },
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
        // Reading the metadata of the app's own files.
        NSPrivacyAccessedAPITypeReasons: ['C617.1'],
      },
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
        // Measuring elapsed time.
        NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/adaptive-icon.png',
    backgroundColor: BACKGROUND_COLOR,
  },
  // Expo's template and libraries request these. Each module declares those that it uses.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
};

const config: ExpoConfig = {
  name: 'Homereel',
  slug: 'homereel',
  scheme: 'homereel',
  version: appInfo.version,
  platforms: ['ios', 'android'],
  // Every orientation is allowed here, and each screen narrows it through the display adapter.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios,
  android,
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          // Required by libVLC's wrapper.
          minSdkVersion: 26,
          // The SMB core is 64-bit only.
          buildArchs: ['arm64-v8a', 'x86_64'],
          usesCleartextTraffic: true,
          // The development build's inspector would copy every proxy response to the debugger.
          networkInspector: false,
        },
        // Xcode 27 requires the scene lifecycle.
        ios: { enableSceneSupport: true, networkInspector: false },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
    'expo-live-activity',
    './plugins/withoutAndroidBackups.js',
  ],
};

export default config;
