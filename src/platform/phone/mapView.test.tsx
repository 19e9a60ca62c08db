import { Platform } from 'react-native';
import { createMapView } from './mapView';

jest.mock('react-native-maps', () => ({}));

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY;
});

it.each([
  ['ios', '', true],
  ['android', 'key', true],
  ['android', '', false],
] as const)('on %s with the API key "%s", has a map: %s', (os, apiKey, hasMap) => {
  jest.replaceProperty(Platform, 'OS', os);
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = apiKey;
  expect(createMapView() !== null).toBe(hasMap);
});
