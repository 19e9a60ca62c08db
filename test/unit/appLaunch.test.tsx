import { screen } from '@testing-library/react-native';
import { createTestEnvironment, createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';

it('opens on the discovered servers after a fresh install', async () => {
  await renderApp(createTestEnvironment());

  expect(await screen.findByText('Home NAS')).toBeOnTheScreen();
});

it('opens on the library when a server is saved', async () => {
  await renderApp(await createTestServices({ files: ['Movies/Harbour Lights (2019).mkv'] }));

  expect(await screen.findAllByText('Harbour Lights')).not.toHaveLength(0);
});
