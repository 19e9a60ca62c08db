import { createStore } from 'zustand/vanilla';
import type {
  AppLifecycle,
  DeviceInfo,
  Display,
  NetworkMonitor,
  NetworkType,
  OrientationLock,
} from '../../src/platform/device';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isInForeground: boolean): void;
}

export interface FakeNetwork extends NetworkMonitor {
  wifiAddress: string | null;
  setNetworkType(networkType: NetworkType): void;
}

export interface FakeDisplay extends Display {
  orientationLock: OrientationLock;
  isKeptAwake: boolean;
  isImmersive: boolean;
}

export interface FakeDevice extends DeviceInfo {
  settingsOpenCount: number;
}

export function createFakeLifecycle(): FakeLifecycle {
  const store = createStore(() => true);
  return {
    isInForeground: store.getState,
    subscribe: (listener) => store.subscribe((isInForeground) => listener(isInForeground)),
    setForeground: (isInForeground) => store.setState(isInForeground),
  };
}

export function createFakeNetwork(): FakeNetwork {
  const store = createStore<NetworkType>(() => 'wifi');
  const network: FakeNetwork = {
    wifiAddress: null,
    getWifiAddress: async () => network.wifiAddress,
    getNetworkType: async () => store.getState(),
    subscribe: (listener) => store.subscribe((networkType) => listener(networkType)),
    setNetworkType: (networkType) => store.setState(networkType),
  };
  return network;
}

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    orientationLock: 'default',
    isKeptAwake: false,
    isImmersive: false,
    setOrientationLock: async (lock) => void (display.orientationLock = lock),
    setKeepAwake: async (isEnabled) => void (display.isKeptAwake = isEnabled),
    setImmersive: async (isEnabled) => void (display.isImmersive = isEnabled),
  };
  return display;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    name: 'Test phone',
    settingsOpenCount: 0,
    openSettings: async () => void (device.settingsOpenCount += 1),
  };
  return device;
}
