import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BrowseDirectoryScreen } from '../screens/browse/BrowseDirectoryScreen';
import { BrowseServersScreen } from '../screens/browse/BrowseServersScreen';
import { BrowseSharesScreen } from '../screens/browse/BrowseSharesScreen';
import type { BrowseStackParams } from './browseRoutes';

const Stack = createNativeStackNavigator<BrowseStackParams>();

export function BrowseStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="BrowseServers" component={BrowseServersScreen} />
      <Stack.Screen name="BrowseShares" component={BrowseSharesScreen} />
      <Stack.Screen name="BrowseDirectory" component={BrowseDirectoryScreen} />
    </Stack.Navigator>
  );
}
