import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SharePath } from '../lib/media/types';
import type { RootScreenProps } from './routes';

/** Each level is one entry of the stack, so a breadcrumb returns by popping. */
export type BrowseStackParams = {
  BrowseServers: undefined;
  BrowseShares: { serverId: number };
  BrowseDirectory: SharePath;
};

export type BrowseScreenProps<Name extends keyof BrowseStackParams> = CompositeScreenProps<
  NativeStackScreenProps<BrowseStackParams, Name>,
  RootScreenProps<'Tabs'>
>;
