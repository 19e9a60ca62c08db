import type { NavigationContainerRef } from '@react-navigation/native';
import type { Video } from '../../src/lib/media/types';
import type { RootStackParams } from '../../src/navigation/routes';
import type { Services } from '../../src/services/createServices';
import type { FakeDownloader } from '../fake-smb/fakeDownloader';
import type { TransferFileStore } from '../fake-smb/transferFileStore';
import type { FakeSystemAdapters } from '../fakes/createFakeSystemAdapters';
import type { DemoNetwork } from './demoNetwork';

/** Available as `window.homereel` once the app has launched, for scenes and the console. */
export interface PreviewHandle
  extends DemoNetwork, Omit<FakeSystemAdapters, 'credentialStore' | 'settingsStore'> {
  services: Services;
  downloader: FakeDownloader;
  files: TransferFileStore;
  navigation: NavigationContainerRef<RootStackParams>;
  hasPendingJobs(): boolean;
  /** Finds a movie, episode or home video by its own title. */
  findVideo(title: string): Promise<Video>;
}

declare global {
  interface Window {
    homereel: PreviewHandle;
    /** Called before the app launches, so that a scene can prepare the fakes. */
    beforeHomereelLaunch?(network: DemoNetwork): void;
  }
}
