import AsyncStorage from '@react-native-async-storage/async-storage';
import { coreBinding } from '../../../modules/smb';
import { createDownloader } from '../../../modules/smb/src/createDownloader';
import { createSmbClient } from '../../../modules/smb/src/createSmbClient';
import type { PlatformAdapters } from '../adapters';
import type { LocalPath, SqlDriver } from '../storage';
import { credentialStore } from './credentialStore';
import { device } from './device';
import { discoverServers } from './discovery';
import { display } from './display';
import { createDownloadActivity } from './downloadActivity';
import { excludeDocumentsFromBackup, fileStore } from './fileStore';
import { imageResizer } from './imageResizer';
import { lifecycle } from './lifecycle';
import { logError } from './logError';
import { createMapView } from './mapView';
import { network } from './network';
import { openSqlDriver } from './sqlDriver';
import { videoProbe } from './videoProbe';
import { VlcVideoView } from './VlcVideoView';

const DATABASE_DIRECTORY: LocalPath = { area: 'documents', path: 'database' };

/** Opening the database is the first write of every launch. */
async function openPhoneSqlDriver(): Promise<SqlDriver> {
  await fileStore.createDirectory(DATABASE_DIRECTORY);
  await excludeDocumentsFromBackup();
  return openSqlDriver(fileStore.getAbsolutePath(DATABASE_DIRECTORY));
}

export function createPhoneAdapters(): PlatformAdapters {
  return {
    smb: createSmbClient(coreBinding, discoverServers),
    downloader: createDownloader(coreBinding),
    openSqlDriver: openPhoneSqlDriver,
    credentialStore,
    settingsStore: AsyncStorage,
    files: fileStore,
    imageResizer,
    videoProbe,
    downloadActivity: createDownloadActivity(),
    lifecycle,
    network,
    device,
    logError,
    display,
    VideoView: VlcVideoView,
    MapView: createMapView(),
  };
}
