import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { network } from './network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

function subscribeToNetwork() {
  const types = [];
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: jest.fn() });
  network.subscribe((type) => types.push(type));
  const [handleState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  return { types, emitType: (type) => handleState({ type }) };
}

it.each([
  ['android', 'WIFI', '192.168.1.5', 'wifi'],
  ['android', 'ETHERNET', '0.0.0.0', 'wifi'],
  ['android', 'CELLULAR', '192.168.1.5', 'cellular'],
  ['ios', 'CELLULAR', '192.168.1.5', 'wifi'],
  ['ios', 'NONE', '192.168.1.5', 'wifi'],
  ['ios', 'CELLULAR', '169.254.3.4', 'cellular'],
  ['ios', 'NONE', '0.0.0.0', 'none'],
])('on %s without internet, %s with address %s is %s', async (os, type, address, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type, isInternetReachable: false });
  jest.mocked(getIpAddressAsync).mockResolvedValue(address);
  expect(await network.getNetworkType()).toBe(expected);
});

it('does not repeat an unchanged type', async () => {
  const { types, emitType } = subscribeToNetwork();
  await emitType('WIFI');
  await emitType('WIFI');
  expect(types).toEqual(['wifi']);
});

it('drops a state that a later one has replaced', async () => {
  jest.mocked(getIpAddressAsync).mockResolvedValue('0.0.0.0');
  const { types, emitType } = subscribeToNetwork();
  await Promise.all([emitType('NONE'), emitType('WIFI')]);
  expect(types).toEqual(['wifi']);
});
