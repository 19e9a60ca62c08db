import AsyncStorage from '@react-native-async-storage/async-storage';
import mitt from 'mitt';
import { AccessibilityInfo } from 'react-native';
import { selectVideos } from '../../src/db/queries/videos';
import type { Video } from '../../src/lib/media/types';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { openSqlDriver } from '../../src/platform/phone/sqlDriver';
import type { SqlDriver } from '../../src/platform/storage';
import type { Services } from '../../src/services/createServices';
import { loadPreferenceService } from '../../src/services/preferences/preferenceService';
import { listUnusualTitleFiles } from '../demo/listDemoFiles';
import { FakeDownloader } from '../fake-smb/fakeDownloader';
import { createFakeSystemAdapters } from '../fakes/createFakeSystemAdapters';
import { FakeMapView } from '../fakes/FakeMapView';
import { connectToBridge } from './connectToBridge';
import { addDemoFiles, createDemoNetwork, reportFullHd } from './demoNetwork';
import { loadBrowserFileStore } from './fileStore';
import { HtmlVideoView } from './HtmlVideoView';
import { createCanvasImageResizer, createVideoElementProbe } from './imaging';
import { showLoginHint } from './loginHint';
import { hasPendingJobs, trackJob } from './pendingJobs';
import { seedLibrary } from './seedLibrary';
import { simulateTextScale } from './textScale';

/** About 40 MB/s. */
const DOWNLOAD_CHUNK_DELAY_MS = 25;

interface Preview {
  adapters: PlatformAdapters;
  exposeHandle(services: Services): void;
}

async function findVideo({ database }: Services, title: string): Promise<Video> {
  const video = (await selectVideos(database, undefined)).find(
    (candidate) => candidate.title === title,
  );
  if (!video) throw new Error(`No video has the title "${title}"`);
  return video;
}

async function openBrowserSqlDriver(): Promise<SqlDriver> {
  const driver = await openSqlDriver();
  // A browser has no shared memory for WAL; without this, every write is flushed to disk.
  await driver.executeScript('PRAGMA locking_mode = EXCLUSIVE');
  return { ...driver, executeQuery: trackJob(driver.executeQuery) };
}

/** Builds the browser's adapters. docs/development.md lists the query `parameters`. */
export async function preparePreview(parameters: URLSearchParams): Promise<Preview> {
  // A browser cannot detect a screen reader, and react-native-web always reports one.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  const demoNetwork = createDemoNetwork();
  const bridgeToken = parameters.get('bridgeToken');
  const smb = bridgeToken
    ? await connectToBridge(Number(parameters.get('bridgePort')), bridgeToken)
    : demoNetwork.smb;
  const files = await loadBrowserFileStore();
  const downloader = new FakeDownloader(smb, files);
  downloader.chunkDelayMs = bridgeToken ? 0 : DOWNLOAD_CHUNK_DELAY_MS;
  const videoProbe = createVideoElementProbe(files);
  const systemAdapters = createFakeSystemAdapters();

  const adapters: PlatformAdapters = {
    ...systemAdapters,
    // The password of a real server stays in memory, because a browser has no keystore.
    credentialStore: bridgeToken ? systemAdapters.credentialStore : AsyncStorage,
    settingsStore: AsyncStorage,
    smb,
    downloader,
    files,
    openSqlDriver: openBrowserSqlDriver,
    imageResizer: createCanvasImageResizer(files),
    videoProbe: bridgeToken ? videoProbe : reportFullHd(videoProbe),
    VideoView: HtmlVideoView,
    MapView: FakeMapView,
    logError: (message, error) => console.warn(message, error),
  };

  if (parameters.has('unusualTitles')) addDemoFiles(demoNetwork.share, listUnusualTitleFiles());
  if (parameters.has('library'))
    await seedLibrary(adapters, demoNetwork.server, parameters.has('progress'));
  if (parameters.has('light')) {
    const preferences = await loadPreferenceService(adapters.settingsStore, mitt());
    await preferences.updatePreferences({ appearance: 'light' });
  }
  if (parameters.has('textScale')) simulateTextScale(Number(parameters.get('textScale')));
  if (!bridgeToken && !parameters.has('noHint')) showLoginHint();
  window.beforeHomereelLaunch?.(demoNetwork);

  return {
    adapters,
    exposeHandle(services) {
      window.homereel = {
        ...systemAdapters,
        ...demoNetwork,
        services,
        downloader,
        files,
        hasPendingJobs,
        navigation: navigationRef,
        findVideo: (title) => findVideo(services, title),
      };
    },
  };
}
