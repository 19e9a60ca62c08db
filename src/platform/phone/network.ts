import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { Platform } from 'react-native';
import { isLinkLocalAddress } from '../../lib/servers/linkLocal';
import type { NetworkMonitor, NetworkType } from '../device';

const UNASSIGNED_ADDRESS = '0.0.0.0';

async function getWifiAddress(): Promise<string | null> {
  const address = await getIpAddressAsync().catch(() => UNASSIGNED_ADDRESS);
  return address === UNASSIGNED_ADDRESS || isLinkLocalAddress(address) ? null : address;
}

/** `type` describes the default route, whether or not it reaches the internet. */
async function classifyNetwork({ type }: NetworkState): Promise<NetworkType> {
  if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return 'wifi';
  // iOS reaches a LAN that is not the default route. Android sends everything over that route.
  if (Platform.OS === 'ios' && (await getWifiAddress()) !== null) return 'wifi';
  return type === NetworkStateType.NONE ? 'none' : 'cellular';
}

export const network: NetworkMonitor = {
  getWifiAddress,
  getNetworkType: async () => classifyNetwork(await getNetworkStateAsync()),

  subscribe(listener) {
    let latestState: NetworkState | null = null;
    let reportedType: NetworkType | null = null;
    const subscription = addNetworkStateListener(async (state) => {
      latestState = state;
      const networkType = await classifyNetwork(state);
      // Android repeats the state whenever the signal strength changes.
      if (state !== latestState || networkType === reportedType) return;
      reportedType = networkType;
      listener(networkType);
    });
    return () => {
      latestState = null;
      subscription.remove();
    };
  },
};
