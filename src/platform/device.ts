type Unsubscribe = () => void;

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** `wifi` includes Ethernet, and does not imply internet access. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface NetworkMonitor {
  getNetworkType(): Promise<NetworkType>;
  subscribe(listener: (networkType: NetworkType) => void): Unsubscribe;
  /** The device's IPv4 address on Wi-Fi. Only the phone's adapter resolves to an address. */
  getWifiAddress(): Promise<string | null>;
}

/** `default` is portrait on a phone and any orientation on a tablet; `current` freezes it. */
export type OrientationLock = 'default' | 'any' | 'landscape' | 'current';

export interface Display {
  setOrientationLock(lock: OrientationLock): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Hides Android's navigation bar. The status bar is controlled with `expo-status-bar`. */
  setImmersive(isEnabled: boolean): Promise<void>;
}

export interface DeviceInfo {
  /** A default name for this device, such as `iPhone`. */
  name: string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
