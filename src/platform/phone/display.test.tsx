import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { display } from './display';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
}));

jest.useFakeTimers();

it.each([
  ['phone', { width: 393, height: 852 }, 'PORTRAIT_UP'],
  ['phone in landscape', { width: 852, height: 393 }, 'PORTRAIT_UP'],
  ['tablet', { width: 820, height: 1180 }, 'DEFAULT'],
])('gives a %s of %j the default lock %s', async (_device, size, expectedLock) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue(size);
  await display.setOrientationLock('default');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[expectedLock]);
});

it('repeats only the latest lock after the screen transition on iOS', async () => {
  await display.setOrientationLock('any');
  await display.setOrientationLock('landscape');
  jest.mocked(lockAsync).mockClear();

  jest.runOnlyPendingTimers();

  expect(jest.mocked(lockAsync).mock.calls).toEqual([[OrientationLock.LANDSCAPE]]);
});
