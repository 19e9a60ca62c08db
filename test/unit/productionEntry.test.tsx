import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { TEST_LOGIN } from '../../dev/testLogin';
import { addServerManually, submitLogin } from '../support/connectFlow';
import { nativeSqlite, openedDatabasePaths } from '../support/phone/nativeSqlite';
import '../support/phone/nativeZeroconf';
import { pressButton } from '../support/screenActions';

/** A request for any other method stays pending until it is cancelled. */
const CORE_RESULTS = {
  connect: 1,
  disconnect: null,
  listShares: ['Media'],
  getShareInfo: { encrypted: false },
  list: {
    entries: [{ name: 'Harbour Lights (2019).mkv', isDir: false, size: 1e9, modifiedAt: 1e12 }],
    directoryId: null,
    nextCursor: null,
  },
};

const { EventEmitter } = globalThis.expo;
const keychain = new Map();

function createAsyncModule(...functionNames) {
  const functions = functionNames.map((name) => [name, jest.fn(async () => undefined)]);
  return Object.assign(new EventEmitter(), Object.fromEntries(functions));
}

function emitCoreEvent(event) {
  const eventJson = JSON.stringify(event);
  setTimeout(() => nativeModules.Smb.emit('onCoreEvent', { eventJson }));
}

/** Everything above these modules is the code that a phone runs. */
const nativeModules = {
  Smb: Object.assign(new EventEmitter(), {
    submitRequest(requestId, requestJson) {
      const value = CORE_RESULTS[JSON.parse(requestJson).method];
      if (value !== undefined) emitCoreEvent({ requestId, type: 'result', value });
    },
    cancelRequest: (requestId) =>
      emitCoreEvent({ requestId, type: 'error', value: { code: 'cancelled' } }),
  }),
  BackgroundTransfer: createAsyncModule('stopExecution'),
  DeviceStorage: createAsyncModule('excludeFromBackup', 'getAvailableBytes'),
  VideoProbe: createAsyncModule(),
  ExpoLiveActivity: createAsyncModule(),
  ExpoSQLite: nativeSqlite,
  ExpoSplashScreen: createAsyncModule('preventAutoHideAsync', 'hide'),
  ExpoScreenOrientation: createAsyncModule('lockAsync'),
  ExpoNetwork: Object.assign(new EventEmitter(), {
    getNetworkStateAsync: async () => ({ type: 'WIFI' }),
    getIpAddressAsync: async () => '0.0.0.0',
  }),
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => void keychain.set(key, { value, options }),
  },
};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function loadEntry() {
  NativeModules.RNMapsAirModule = {};
  const core = jest.requireMock('expo-modules-core');
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requirePresetModule = core[functionName];
    core[functionName] = (name) => nativeModules[name] ?? requirePresetModule(name);
  }
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  return registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
}

let Root;
let services;

/** The entry has one set of services for the life of the process, so the tests share it. */
async function renderRoot() {
  render(createElement(Root));
  await screen.findByText('Welcome to Homereel');
  const { AppProviders } = jest.requireActual('../../src/AppProviders');
  ({ services } = screen.UNSAFE_getByType(AppProviders).props);
}

beforeAll(() => {
  Root = loadEntry();
});

afterAll(() => services?.close());

it('holds the splash screen until the first screen is ready', async () => {
  const { preventAutoHideAsync, hide } = nativeModules.ExpoSplashScreen;
  expect([preventAutoHideAsync.mock.calls.length, hide.mock.calls.length]).toEqual([1, 0]);

  await renderRoot();

  expect(hide).toHaveBeenCalled();
});

it('opens the database inside the directory that is excluded from backups', async () => {
  await renderRoot();

  const { excludeFromBackup } = nativeModules.DeviceStorage;
  expect(excludeFromBackup).toHaveBeenCalledWith('file:///mock/document/homereel/');
  expect(openedDatabasePaths).toEqual(['/mock/document/homereel/database/homereel.db']);
});

it('connects, keeps the password on this device only and shows the library', async () => {
  await renderRoot();
  await addServerManually('nas.local');
  await submitLogin(TEST_LOGIN);
  await screen.findByRole('checkbox', { name: /Media/ });
  await pressButton('Add to library');

  expect(await screen.findAllByText('Harbour Lights')).not.toHaveLength(0);
  expect([...keychain.values()]).toEqual([
    { value: expect.stringContaining(TEST_LOGIN.password), options: { keychainAccessible: 1 } },
  ]);
});
