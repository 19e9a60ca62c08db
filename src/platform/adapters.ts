import type { AppLifecycle, DeviceInfo, Display, NetworkMonitor } from './device';
import type { DownloadActivity } from './downloadActivity';
import type { Downloader } from './downloader';
import type { ImageResizer, VideoProbe } from './imaging';
import type { MapViewComponent } from './map';
import type { SmbClient } from './smb';
import type { FileStore, KeyValueStore, SqlDriver } from './storage';
import type { VideoViewComponent } from './video';

/** What the services need from the platform. */
export interface ServiceAdapters {
  smb: SmbClient;
  downloader: Downloader;
  openSqlDriver(): Promise<SqlDriver>;
  /** The secure keystore. Keys may hold letters, digits, `.`, `-` and `_`. */
  credentialStore: KeyValueStore;
  settingsStore: KeyValueStore;
  files: FileStore;
  imageResizer: ImageResizer;
  videoProbe: VideoProbe;
  downloadActivity: DownloadActivity;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  device: DeviceInfo;
  /** Records an error that no screen shows, in the device's own log. */
  logError(message: string, error: unknown): void;
}

/** Everything that an entry point passes to `<App>`. */
export interface PlatformAdapters extends ServiceAdapters {
  display: Display;
  VideoView: VideoViewComponent;
  /** Null when the build has no map, as on Android without an API key. */
  MapView: MapViewComponent | null;
}
