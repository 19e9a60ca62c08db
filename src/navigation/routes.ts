import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RemoteFile, Video } from '../lib/media/types';
import type { ServerAddress } from '../lib/servers/address';

export type TabParams = {
  Library: undefined;
  Search: undefined;
  Browse: undefined;
  Downloads: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Servers: undefined;
  Connect: { address: ServerAddress; displayName: string; serviceName: string | null };
  /** Edits the address and login of a saved server; also the prompt after `authFailed`. */
  EditServer: { serverId: number };
  ServerDetail: { serverId: number };
  ChooseShares: { serverId: number };
  VideoDetail: { contentKey: string };
  ShowDetail: { showKey: string };
  SearchGroup: { query: string; group: 'movies' | 'shows' | 'episodes' | 'homeVideos' | 'photos' };
  Player: { video: Video; startsOver?: boolean };
  /** Swipes move through all photos, or through the photos and videos of the file's directory. */
  PhotoViewer: {
    file: RemoteFile;
    scope: 'timeline' | 'directory';
    /** The timeline beneath the viewer follows its swipes. */
    scrollsTimeline?: boolean;
  };
  /** The link `homereel://pair?url=…&code=…` opens it with both parameters. */
  Sync: { url?: string; code?: string } | undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends RootStackParams {}
  }
}
