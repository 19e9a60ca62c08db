import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { fillField, pressButton } from '../../../test/support/screenActions';

async function openSettings(prepareServer = () => undefined) {
  const test = await createTestServices({ files: ['Film (2019).mkv', 'Private/notes.txt'] });
  prepareServer(test);
  const app = await renderApp(test);
  app.navigate('Tabs', { screen: 'Settings' });
  return { ...test, ...app };
}

it('stores a changed preference', async () => {
  const { adapters } = await openSettings();

  fireEvent.press(await screen.findByRole('switch', { name: 'Wi-Fi only' }));

  await waitFor(async () =>
    expect(JSON.parse(await adapters.settingsStore.getItem('preferences'))).toMatchObject({
      downloadsOnWifiOnly: false,
    }),
  );
});

it('shows the result of the last crawl and the directories that failed', async () => {
  await openSettings(({ share }) => share.setReadable('Private', false));

  await pressButton('Home NAS, Online');

  expect(await screen.findByText('1 file added')).toBeOnTheScreen();
  expect(screen.getByText('1 folder skipped in Media')).toBeOnTheScreen();
});

it('brings a server back online with a new password', async () => {
  await openSettings(({ server }) => server.passwords.set(TEST_LOGIN.username, 'changed'));
  await pressButton('Home NAS, Password needed');
  await pressButton('Address and login');

  await fillField('Password', 'changed');
  await pressButton('Save');

  expect(await screen.findByText('Online')).toBeOnTheScreen();
});

it('crawls a share that is added to the selection', async () => {
  await openSettings(({ server }) => server.addShare('Archive', ['a.mp4', 'b.mp4', 'c.mp4']));
  await pressButton('Home NAS, Online');
  await pressButton(/^Choose shares/);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Archive' }));
  await pressButton('Save');

  expect(await screen.findByText('3 files added')).toBeOnTheScreen();
});

it('removes a server after a confirmation', async () => {
  const { services } = await openSettings();
  await pressButton('Home NAS, Online');

  await pressButton('Remove server');
  await pressButton('Remove');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(await services.servers.listServers()).toEqual([]);
});
