import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/testLogin';
import { addServerManually, submitLogin } from '../support/connectFlow';
import { createCoreEnvironment, createSambaServices } from '../support/createSambaServices';
import { renderApp } from '../support/renderApp';
import { startSamba } from '../support/samba';
import { pressButton } from '../support/screenActions';

async function openConnect(samba) {
  const environment = createCoreEnvironment();
  const app = await renderApp(environment);
  await addServerManually(`${samba.host}:${samba.port}`);
  return { ...environment, ...app };
}

it('acceptance check 3: a wrong password is reported and nothing is saved', async () => {
  const { services, adapters } = await openConnect(await startSamba());

  await submitLogin({ ...TEST_LOGIN, password: 'wrong' });

  expect(await screen.findByText('Wrong username or password')).toBeVisible();
  expect(await services.servers.listServers()).toEqual([]);
  expect(adapters.credentialStore.items.size).toBe(0);
});

it('does not accept a wrong login that the server maps to guest', async () => {
  await openConnect(await startSamba({ shares: { Media: { allowsGuest: true } } }));

  await submitLogin({ username: 'unknown', password: 'wrong' });

  expect(await screen.findByText('Wrong username or password')).toBeVisible();
});

it('marks a share that refuses the login', async () => {
  await openConnect(await startSamba({ shares: { Media: {}, Private: { refusesLogin: true } } }));

  await submitLogin(TEST_LOGIN);

  expect(await screen.findByRole('checkbox', { name: 'Private' })).toBeDisabled();
  expect(screen.getByText('Share refused access')).toBeVisible();
});

it('saves an encrypted share, crawls it and opens the Library', async () => {
  const samba = await startSamba({
    dialect: 'SMB3_02',
    shares: { Media: {}, Vault: { requiresEncryption: true } },
  });
  samba.writeFile('Film (2019).mp4', 'content', 'Vault');
  const { services } = await openConnect(samba);
  await submitLogin(TEST_LOGIN);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Vault' }));
  await pressButton('Add to library');

  expect(await screen.findByRole('button', { name: /^Film/ })).toBeOnTheScreen();
  expect((await services.servers.listServers())[0].shares).toMatchObject([
    { name: 'Media', selected: false, encrypted: false },
    { name: 'Vault', selected: true, encrypted: true },
  ]);
});

it('reports a password that changed on the server', async () => {
  const samba = await startSamba();
  const { services, serverId } = await createSambaServices(samba);
  samba.setPassword('changed');
  await samba.restart();

  await services.servers.checkServer(serverId);

  expect(await services.servers.listServers()).toMatchObject([{ status: 'authFailed' }]);
});
