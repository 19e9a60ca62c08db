import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { addServerManually, submitLogin } from '../../../test/support/connectFlow';
import { createTestEnvironment } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { fillField, pressButton } from '../../../test/support/screenActions';

async function openConnect(address = 'nas.local') {
  const environment = createTestEnvironment();
  const app = await renderApp(environment);
  await addServerManually(address);
  return { ...environment, ...app };
}

it('shows "Server unreachable" for a host that does not answer', async () => {
  await openConnect('other.local');

  await submitLogin(TEST_LOGIN);

  expect(await screen.findByText('Server unreachable')).toBeVisible();
});

it('says so when the server does not allow guests', async () => {
  const { server } = await openConnect();
  server.allowsGuest = false;

  fireEvent.press(await screen.findByRole('switch', { name: 'Connect as guest' }));
  await pressButton('Connect');

  expect(await screen.findByText('This server does not allow guests')).toBeVisible();
});

it('moves a domain from the username to its own field', async () => {
  await openConnect();

  await fillField('Username', 'HOME\\media');
  fireEvent(screen.getByLabelText('Username'), 'blur');

  expect(await screen.findByDisplayValue('HOME')).toBe(screen.getByLabelText('Domain (optional)'));
});

it('ticks the share that the typed address names', async () => {
  const { server } = await openConnect('\\\\NAS.local\\photos');
  server.addShare('Photos');

  await submitLogin(TEST_LOGIN);

  expect(await screen.findByRole('checkbox', { name: 'Photos' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Media' })).not.toBeChecked();
});

it('accepts a typed share name when the server does not list its shares', async () => {
  const { server } = await openConnect();
  server.allowsShareEnumeration = false;
  await submitLogin(TEST_LOGIN);

  await fillField('Share name', 'Media');
  await pressButton('Add share');

  expect(await screen.findByRole('checkbox', { name: 'Media' })).toBeChecked();
});
