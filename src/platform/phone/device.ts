import { Linking, Platform } from 'react-native';
import type { DeviceInfo } from '../device';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const device: DeviceInfo = {
  name: getDeviceName(),
  openSettings: () => Linking.openSettings(),
};
