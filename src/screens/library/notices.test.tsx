import { screen, waitFor } from '@testing-library/react-native';
import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { pullToRefresh } from '../../../test/support/libraryFlow';
import { renderApp } from '../../../test/support/renderApp';
import {
  expectRoute,
  pressButton,
  waitForButtonRemoval,
} from '../../../test/support/screenActions';

const FILES = ['Alpha (1990).mkv', 'Beta (2020).mkv'];

async function renderLibrary(files = FILES) {
  const test = await createCrawledLibrary(files);
  await renderApp(test);
  await screen.findByRole('button', { name: 'Alpha, 1990' });
  return test;
}

it('dims only the items that are not downloaded while the server is offline', async () => {
  const test = await createCrawledLibrary(FILES);
  await test.downloadVideo(FILES[0]);
  test.server.isOnline = false;
  await renderApp(test);
  expect(await screen.findByRole('button', { name: 'Beta, 2020, unavailable' })).toHaveStyle({
    opacity: 0.55,
  });
  expect(screen.getByRole('button', { name: 'Alpha, 1990, downloaded' })).not.toHaveStyle({
    opacity: 0.55,
  });
});

it('clears the offline notice when Retry finds the server', async () => {
  const test = await createCrawledLibrary(FILES);
  test.server.isOnline = false;
  await renderApp(test);
  await screen.findByText('Home NAS is offline');
  test.server.isOnline = true;
  await pressButton('Retry');
  await waitFor(() => expect(screen.queryByText('Home NAS is offline')).not.toBeOnTheScreen());
});

it('prompts for a new login when the password has changed', async () => {
  const test = await createCrawledLibrary(FILES);
  test.server.passwords.clear();
  await renderApp(test);
  await pressButton('Sign in');
  await expectRoute('EditServer', { serverId: test.serverId });
});

it('reports a failed crawl and keeps the library', async () => {
  const test = await renderLibrary();
  test.share.setReadable('', false);
  pullToRefresh('tile-grid');
  expect(await screen.findByText('Share refused access. Your library was kept.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alpha, 1990' })).toBeOnTheScreen();
});

it('removes the items of a share that lists as empty only after confirmation', async () => {
  const test = await renderLibrary([
    ...FILES,
    ...Array.from({ length: 10 }, (_, index) => `Film ${index} (2000).mkv`),
  ]);
  test.share.remove('');
  pullToRefresh('tile-grid');
  await pressButton('Remove');
  expect(screen.getByRole('button', { name: 'Alpha, 1990' })).toBeOnTheScreen();
  await pressButton('Remove from library');
  expect(await screen.findByText('Nothing indexed yet')).toBeOnTheScreen();
});

it('names an unreadable directory until it is excluded', async () => {
  const test = await renderLibrary();
  test.share.setReadable('Private', false);
  pullToRefresh('tile-grid');
  await pressButton('Details');
  expect(await screen.findByText('Private')).toBeOnTheScreen();
  await pressButton('Exclude');
  await waitForButtonRemoval('Details');
});
