import { render, screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeSqlDriver } from '../dev/node/sqlDriver';
import { addCleanup } from '../test/support/cleanup';
import { createTestEnvironment, createTestServices } from '../test/support/createTestServices';
import { renderApp } from '../test/support/renderApp';
import { pressButton } from '../test/support/screenActions';
import { App } from './App';

it('opens the Library on a cold start without a network', async () => {
  const test = await createTestServices({ files: ['Film (2019).mkv'] });
  await test.services.crawl.crawlShare(test.shareId);
  test.server.isOnline = false;

  await renderApp(test);

  expect(await screen.findByRole('button', { name: /^Film/ })).toBeOnTheScreen();
});

it('keeps a database that cannot be opened', async () => {
  const { adapters, dataDirectory } = createTestEnvironment();
  const databasePath = join(dataDirectory, 'damaged.db');
  const content = 'not a database '.repeat(100);
  writeFileSync(databasePath, content);

  render(
    <App adapters={{ ...adapters, openSqlDriver: async () => openNodeSqlDriver(databasePath) }} />,
  );

  await screen.findByText('Your library could not be opened');
  expect(readFileSync(databasePath, 'utf8')).toBe(content);
});

it('launches again after a failure', async () => {
  const { adapters } = createTestEnvironment();
  const openSqlDriver = jest
    .fn(adapters.openSqlDriver)
    .mockRejectedValueOnce(new Error('disk is full'));
  render(
    <App
      adapters={{ ...adapters, openSqlDriver }}
      onReady={(services) => addCleanup(services.close)}
    />,
  );

  await pressButton('Retry');

  expect(await screen.findByText('Welcome to Homereel')).toBeVisible();
});

it('recovers from a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { navigate } = await renderApp(await createTestServices());
  navigate('Connect', { address: null });

  await pressButton('Reopen Homereel');

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
  consoleError.mockRestore();
});
