import { act, fireEvent, screen } from '@testing-library/react-native';
import { addCleanup } from '../../../test/support/cleanup';
import { addServerManually } from '../../../test/support/connectFlow';
import { createTestEnvironment } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenActions';

it('shows the empty state until a server announces itself', async () => {
  const environment = createTestEnvironment();
  environment.smb.discovery.withdraw('Home NAS');
  await renderApp(environment);
  expect(await screen.findByText('No servers found yet')).toBeVisible();

  act(() => environment.smb.discovery.announce(environment.server));

  expect(screen.getByRole('button', { name: 'Home NAS, nas.local · Available' })).toBeOnTheScreen();
});

it('offers to search again when the scan has finished with a server', async () => {
  const environment = createTestEnvironment();
  await renderApp(environment);
  await screen.findByRole('button', { name: /^Home NAS/ });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  addCleanup(() => void jest.useRealTimers());
  // The return to the foreground starts a scan on the fake clock.
  act(() => environment.adapters.lifecycle.setForeground(false));
  act(() => environment.adapters.lifecycle.setForeground(true));
  act(() => jest.advanceTimersByTime(10_000));
  const discover = jest.spyOn(environment.smb, 'discover');

  fireEvent.press(screen.getByRole('button', { name: 'Search again' }));

  expect(discover).toHaveBeenCalledTimes(1);
});

it('stops scanning when another screen opens', async () => {
  const environment = createTestEnvironment();
  await renderApp(environment);

  await addServerManually('nas.local');
  await screen.findByLabelText('Username');

  expect(environment.smb.discovery.listeners.size).toBe(0);
});

it('links to the system settings when the permission is denied', async () => {
  const environment = createTestEnvironment();
  environment.smb.discovery.failure = 'permissionDenied';
  await renderApp(environment);

  await pressButton('Open Settings');

  expect(environment.adapters.device.settingsOpenCount).toBe(1);
});

it('shows the cause beside an invalid address', async () => {
  await renderApp(createTestEnvironment());

  await addServerManually('nas:99999');

  expect(await screen.findByText('The port must be a number from 1 to 65535.')).toBeOnTheScreen();
});
