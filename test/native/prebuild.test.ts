import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import appInfo from '../../src/lib/appInfo.json';
import { createTemporaryDirectory } from '../support/cleanup';
import {
  BUILD_TIMEOUT_MS,
  listLinkedPackages,
  REPOSITORY_DIRECTORY,
  runBuildTool,
} from './support';

const MAPS_API_KEY = 'maps-key';

let projectDirectory: string;

// A copy of the project, so that the checkout's own android/ and ios/ stay as they are.
beforeAll(() => {
  projectDirectory = createTemporaryDirectory();
  for (const name of [
    'app.config.ts',
    'package.json',
    'assets',
    'plugins',
    'src/lib/appInfo.json',
  ]) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), getProjectPath(name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), getProjectPath('node_modules'));
  runBuildTool('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: MAPS_API_KEY, HOMEREEL_APP_ID: 'org.example.homereel' },
  });
}, BUILD_TIMEOUT_MS);

function getProjectPath(relativePath) {
  return path.join(projectDirectory, relativePath);
}

function readProjectFile(relativePath) {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

it('leaves package.json unchanged', () => {
  expect(JSON.parse(readProjectFile('package.json'))).toEqual(
    jest.requireActual('../../package.json'),
  );
});

describe('iOS', () => {
  const readPlist = (relativePath) => plist.parse(readProjectFile(`ios/${relativePath}`));
  const readInfoPlist = () => readPlist('Homereel/Info.plist');

  it('has the version that Settings shows', () => {
    expect(readInfoPlist().CFBundleShortVersionString).toBe(appInfo.version);
  });

  it('asks only for the local network', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    expect(keys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it('declares the Bonjour types of discovery', () => {
    expect(readInfoPlist().NSBonjourServices).toEqual(
      expect.arrayContaining(['_smb._tcp', '_homereel._tcp']),
    );
  });

  it('allows HTTP, with no key that would override it', () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('allows the background task and the Live Activity of the download queue', () => {
    expect(readInfoPlist()).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['org.example.homereel.downloads.*'],
      NSSupportsLiveActivities: true,
    });
    expect(existsSync(getProjectPath('ios/LiveActivity/Assets.xcassets/mark.imageset'))).toBe(true);
  });

  it('opens homereel:// links', () => {
    expect(IOSConfig.Scheme.getSchemesFromPlist(readInfoPlist())).toContain('homereel');
  });

  it.each(['Homereel', 'LiveActivity'])('gives the %s target no entitlement', (target) => {
    expect(readPlist(`${target}/${target}.entitlements`)).toEqual({});
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('Homereel/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('Android', () => {
  const { Manifest, Properties, Scheme } = AndroidConfig;
  const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
  const readManifest = () =>
    Manifest.readAndroidManifestAsync(getProjectPath(`android/app/${MANIFEST_PATH}`));
  const readApplication = async () => Manifest.getMainApplicationOrThrow(await readManifest());

  /** Merges the app's permissions with those of every linked npm package, as Gradle does. */
  async function listPermissions() {
    const manifestPaths = Object.values(listLinkedPackages('android'))
      .map((directory) => path.join(directory, 'android', MANIFEST_PATH))
      .concat(getProjectPath(`android/app/${MANIFEST_PATH}`))
      .filter(existsSync);
    const files = await Promise.all(manifestPaths.map((path) => XML.readXMLAsync({ path })));
    const entries = files.flatMap(({ manifest }) => manifest?.['uses-permission'] ?? []);
    const names = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) {
      if ($['tools:node'] === 'remove') names.delete($['android:name']);
    }
    return [...names].map((name) => name.replace('android.permission.', '')).sort();
  }

  it('requests only the permissions that the app uses', async () => {
    expect(await listPermissions()).toEqual([
      'ACCESS_NETWORK_STATE', // Downloads on Wi-Fi only
      'ACCESS_WIFI_STATE', // The subnet to probe
      'CHANGE_WIFI_MULTICAST_STATE', // mDNS
      'FOREGROUND_SERVICE', // The download queue
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'POST_NOTIFICATIONS', // Download progress
      'VIBRATE', // Haptics
      'WAKE_LOCK', // Downloads with the screen off
    ]);
  });

  it('disables cloud backups and transfers to another device', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const { 'data-extraction-rules': rules } = await XML.readXMLAsync({
      path: getProjectPath('android/app/src/main/res/xml/data_extraction_rules.xml'),
    });
    for (const [{ exclude }] of [rules['cloud-backup'], rules['device-transfer']]) {
      expect(exclude.map(({ $ }) => $.domain)).toEqual(
        expect.arrayContaining(['file', 'database', 'sharedpref']),
      );
    }
  });

  it('allows HTTP in a release build', async () => {
    expect((await readApplication()).$['android:usesCleartextTraffic']).toBe('true');
  });

  it('opens homereel:// links', async () => {
    expect(Scheme.getSchemesFromManifest(await readManifest())).toContain('homereel');
  });

  it('passes the Google Maps key from the environment', async () => {
    const name = 'com.google.android.geo.API_KEY';
    expect(Manifest.getMainApplicationMetaDataValue(await readManifest(), name)).toBe(MAPS_API_KEY);
  });

  it('builds for 64-bit devices from API level 26', () => {
    expect(Properties.parsePropertiesFile(readProjectFile('android/gradle.properties'))).toEqual(
      expect.arrayContaining([
        { type: 'property', key: 'reactNativeArchitectures', value: 'arm64-v8a,x86_64' },
        { type: 'property', key: 'android.minSdkVersion', value: '26' },
      ]),
    );
  });
});
