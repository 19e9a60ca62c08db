import { act, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { createDownloadTest } from '../../../test/support/createDownloadTest';
import {
  buildVideoAtPath,
  startDownloads,
  waitForSavedBytes,
  waitForStatus,
} from '../../../test/support/downloads';
import { renderApp, renderWithServices } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenActions';
import { MEBIBYTE } from '../../../test/support/units';
import { DownloadsScreen } from './DownloadsScreen';

async function renderRunningQueue() {
  const test = await createDownloadTest();
  test.downloader.holdAt(MEBIBYTE);
  await startDownloads(test, 'A.mkv', 'B.mkv', 'C.mkv');
  await waitForSavedBytes(test, MEBIBYTE);
  renderWithServices(<DownloadsScreen />, test);
  return test;
}

async function renderCompleteDownloads() {
  const test = await createDownloadTest();
  const show = { type: 'episode', showKey: 'harbour', showTitle: 'Harbour', season: 1 } as const;
  await test.services.downloads.enqueueVideos([
    buildVideoAtPath(test, 'A.mkv', { title: 'Film' }),
    buildVideoAtPath(test, 'B.mkv', { ...show, episode: 10, title: 'Tenth' }),
    buildVideoAtPath(test, 'C.mkv', { ...show, episode: 2, title: 'Second' }),
  ]);
  await test.services.downloads.start();
  await waitForStatus(test, 'done', 2);
  await test.services.playback.setWatched(['C.mkv'], true);
  renderWithServices(<DownloadsScreen />, test);
  await screen.findByText(/Watched/);
}

it('says that there are no downloads', async () => {
  renderWithServices(<DownloadsScreen />, await createDownloadTest());
  expect(await screen.findByText('No downloads')).toBeOnTheScreen();
});

it('shows the percentage of the running download and the rest of the queue', async () => {
  await renderRunningQueue();
  expect(await screen.findByText('25% · 1 MB of 4.2 MB')).toBeOnTheScreen();
  expect(screen.getAllByText('Queued · 4.2 MB')).toHaveLength(2);
});

it('pauses the running download and resumes it from its row', async () => {
  await renderRunningQueue();
  await pressButton(/^Pause$/);
  expect(await screen.findByText('Paused · 25% of 4.2 MB')).toBeOnTheScreen();
  await pressButton(/^Resume A\.mkv/);
  expect(await screen.findByText('3 movies · 12.6 MB')).toBeOnTheScreen();
});

it('pauses all downloads from the menu', async () => {
  await renderRunningQueue();
  await pressButton('Manage downloads');
  await pressButton('Pause all');
  expect(await screen.findAllByText(/^Paused/)).toHaveLength(3);
});

it('cancels the running download after a confirmation', async () => {
  await renderRunningQueue();
  await pressButton(/^Cancel$/);
  await pressButton('Cancel download');
  expect(await screen.findByText('2 movies · 8.4 MB')).toBeOnTheScreen();
});

it('groups complete downloads by show, with their sizes, in episode order', async () => {
  await renderCompleteDownloads();
  const lines = screen
    .getAllByText(/^(Harbour|Movies|Second|Tenth|Film|\d (episodes|movie) .*)$/)
    .map(({ props }) => props.children);
  expect(lines).toEqual([
    'Harbour',
    '2 episodes · 8.4 MB',
    'Second',
    'Tenth',
    'Movies',
    '1 movie · 4.2 MB',
    'Film',
  ]);
});

it('removes the watched downloads after a confirmation', async () => {
  await renderCompleteDownloads();
  await pressButton('Manage downloads');
  await pressButton('Remove watched');
  await pressButton(/^Remove$/);
  expect(await screen.findByText('1 episode · 4.2 MB')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

it('shows "Not enough storage" with a Retry that works once there is space', async () => {
  const test = await createDownloadTest();
  test.adapters.files.freeBytes = 100 * MEBIBYTE;
  await startDownloads(test, 'A.mkv');
  await waitForStatus(test, 'failed');
  renderWithServices(<DownloadsScreen />, test);
  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  test.adapters.files.freeBytes = null;
  await pressButton('Retry');
  expect(await screen.findByText('1 movie · 4.2 MB')).toBeOnTheScreen();
});

it('names the server that it is waiting for', async () => {
  const test = await createDownloadTest();
  test.server.isOnline = false;
  await startDownloads(test, 'A.mkv');
  await waitForStatus(test, 'waitingForServer');
  renderWithServices(<DownloadsScreen />, test);
  expect(await screen.findByText('Waiting for Home NAS')).toBeOnTheScreen();
});

it('opens the login of a server that has rejected its password', async () => {
  const test = await createDownloadTest();
  await test.services.downloads.enqueueVideos([buildVideoAtPath(test, 'A.mkv')]);
  test.server.passwords.set(TEST_LOGIN.username, 'changed');
  const app = await renderApp(test);
  await act(() => waitForStatus(app, 'needsPassword'));
  app.navigate('Tabs', { screen: 'Downloads' });
  expect(await screen.findByText('Home NAS needs your password')).toBeOnTheScreen();
  await pressButton('Sign in');
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
