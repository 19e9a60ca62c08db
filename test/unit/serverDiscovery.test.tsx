import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/testLogin';
import { addServerManually, submitLogin } from '../support/connectFlow';
import { createTestEnvironment } from '../support/createTestServices';
import {
  emitScanEvent,
  failScans,
  NAS_SERVICE,
  nativeZeroconf,
  POLICY_DENIED_ERROR,
} from '../support/phone/nativeZeroconf';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

async function launchFreshInstall() {
  // The library reads its native module on import, which must follow nativeZeroconf.ts.
  const { discoverServers } = jest.requireActual('../../src/platform/phone/discovery');
  const environment = createTestEnvironment();
  Object.assign(environment.adapters.smb, { discover: discoverServers });
  await renderApp(environment);
  await waitFor(() => expect(nativeZeroconf.activeScanIds.size).toBe(1));
  return environment;
}

it('acceptance check 1: lists a server as soon as mDNS resolves it', async () => {
  await launchFreshInstall();
  expect(screen.getByText('No servers found yet')).toBeOnTheScreen();

  act(() => emitScanEvent('Resolved', NAS_SERVICE));

  expect(screen.getByRole('button', { name: /^Home NAS, 192\.168\.1\.20/ })).toBeOnTheScreen();
});

it('acceptance check 2: explains a denied permission and links to the settings', async () => {
  const { adapters } = await launchFreshInstall();

  act(() => failScans(POLICY_DENIED_ERROR));

  expect(await screen.findByText('Local network access is off')).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(adapters.device.settingsOpenCount).toBe(1);
});

it('acceptance check 2: still adds a server manually when the permission is denied', async () => {
  await launchFreshInstall();
  act(() => failScans(POLICY_DENIED_ERROR));
  await screen.findByText('Local network access is off');

  await addServerManually('nas.local');
  await submitLogin(TEST_LOGIN);

  expect(await screen.findByRole('checkbox', { name: /Media/ })).toBeOnTheScreen();
});
