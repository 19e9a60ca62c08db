import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { ChooseSharesScreen } from '../screens/connect/ChooseSharesScreen';
import { EditServerScreen } from '../screens/connect/EditServerScreen';
import { PhotoViewerScreen } from '../screens/photo-viewer/PhotoViewerScreen';
import { PlayerScreen } from '../screens/player/PlayerScreen';
import { SearchGroupScreen } from '../screens/search/SearchGroupScreen';
import { ServersScreen } from '../screens/servers/ServersScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ServerDetailScreen } from '../screens/settings/ServerDetailScreen';
import { ShowDetailScreen } from '../screens/show-detail/ShowDetailScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { VideoDetailScreen } from '../screens/video-detail/VideoDetailScreen';
import { ColorSchemeContext, useColors, useColorSchemeName } from '../ui/theme';
import { navigationRef } from './navigationRef';
import type { RootStackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

// Transparent, so that the screen below shows while a swipe closes it.
const MEDIA_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: 'transparent' },
};

function renderInDarkScheme({ children }: { children: ReactNode }): ReactElement {
  return <ColorSchemeContext value="dark">{children}</ColorSchemeContext>;
}

function useNavigationTheme(): Theme {
  const baseTheme = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

interface RootNavigatorProps {
  initialRouteName: 'Tabs' | 'Servers';
  onReady(): void;
}

export function RootNavigator({ initialRouteName, onReady }: RootNavigatorProps): ReactElement {
  const linking: LinkingOptions<RootStackParams> = {
    prefixes: ['homereel://'],
    config: {
      initialRouteName,
      screens: { Sync: 'pair', Tabs: { screens: { Downloads: 'downloads' } } },
    },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      onReady={onReady}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Servers" component={ServersScreen} />
        <Stack.Screen name="Connect" component={ConnectScreen} />
        <Stack.Screen name="EditServer" component={EditServerScreen} />
        <Stack.Screen name="ServerDetail" component={ServerDetailScreen} />
        <Stack.Screen name="ChooseShares" component={ChooseSharesScreen} />
        <Stack.Screen name="VideoDetail" component={VideoDetailScreen} />
        <Stack.Screen name="ShowDetail" component={ShowDetailScreen} />
        <Stack.Screen name="SearchGroup" component={SearchGroupScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Group screenOptions={MEDIA_SCREEN_OPTIONS} screenLayout={renderInDarkScheme}>
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
