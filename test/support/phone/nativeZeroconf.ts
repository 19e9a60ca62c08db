import { DeviceEventEmitter, NativeModules } from 'react-native';

export const POLICY_DENIED_ERROR = { code: -65570, domain: 'DNSSD', message: 'access denied' };

export const NAS_SERVICE = {
  name: 'Home NAS',
  host: 'nas.local.',
  port: 445,
  addresses: ['fe80::1', '192.168.1.20'],
};

/** The native half of react-native-zeroconf on iOS. Import this file before the library. */
export const nativeZeroconf = {
  activeScanIds: new Set<string>(),
  scan: jest.fn((scanId: string) => void nativeZeroconf.activeScanIds.add(scanId)),
  stop: jest.fn((scanId: string) => void nativeZeroconf.activeScanIds.delete(scanId)),
  checkLocalNetworkAccess: jest.fn(),
};

NativeModules.RNZeroconf = nativeZeroconf;

beforeEach(() => {
  nativeZeroconf.activeScanIds.clear();
  nativeZeroconf.scan.mockClear();
  nativeZeroconf.checkLocalNetworkAccess.mockReset().mockResolvedValue('denied');
});

export function emitScanEvent(type: 'Resolved' | 'Remove' | 'Error', payload: object): void {
  for (const scanId of [...nativeZeroconf.activeScanIds]) {
    DeviceEventEmitter.emit(`RNZeroconf${type}`, { ...payload, scanId });
  }
}

/** A browse error also ends the scan. */
export function failScans(error: object): void {
  emitScanEvent('Error', error);
  nativeZeroconf.activeScanIds.clear();
}
