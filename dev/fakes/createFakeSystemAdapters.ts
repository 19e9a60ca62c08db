import {
  createFakeDevice,
  createFakeDisplay,
  createFakeLifecycle,
  createFakeNetwork,
  type FakeDevice,
  type FakeDisplay,
  type FakeLifecycle,
  type FakeNetwork,
} from './fakeDevice';
import { createFakeDownloadActivity } from './fakeDownloadActivity';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakeKeyValueStore';

export interface FakeSystemAdapters {
  credentialStore: FakeKeyValueStore;
  settingsStore: FakeKeyValueStore;
  downloadActivity: ReturnType<typeof createFakeDownloadActivity>;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  display: FakeDisplay;
  device: FakeDevice;
}

/** The stand-ins for the phone's operating system that Node and the browser share. */
export function createFakeSystemAdapters(): FakeSystemAdapters {
  return {
    credentialStore: createFakeKeyValueStore(),
    settingsStore: createFakeKeyValueStore(),
    downloadActivity: createFakeDownloadActivity(),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(),
    display: createFakeDisplay(),
    device: createFakeDevice(),
  };
}
