import { screen } from '@testing-library/react-native';
import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { browseTo, pullToRefresh } from '../../../test/support/libraryFlow';
import { renderApp } from '../../../test/support/renderApp';
import {
  expectRoute,
  longPressButton,
  openTab,
  pressButton,
  selectRadio,
} from '../../../test/support/screenActions';

/** The crawl does not index a directory that holds `.nomedia`. */
const UNINDEXED_FILES = ['Private/.nomedia', 'Private/Film (2019).mkv'];

async function renderDirectory(files, ...directoryNames) {
  const test = await createCrawledLibrary(files);
  await renderApp(test);
  await browseTo(...directoryNames);
  return test;
}

it('shows the size and date of a file, and no action for one that cannot open', async () => {
  await renderDirectory({
    'notes.txt': { size: 12_000, modifiedAt: new Date(2024, 2, 5, 12).getTime() },
  });
  expect(await screen.findByText('12 KB · 5 Mar 2024')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /notes/ })).not.toBeOnTheScreen();
});

it('returns to an ancestor through the breadcrumb', async () => {
  await renderDirectory(['A/B/C/notes.txt'], 'A', 'B', 'C');
  await pressButton('Go to A');
  await expectRoute('BrowseDirectory', { path: 'A' });
});

it('plays a video that is not indexed', async () => {
  await renderDirectory(UNINDEXED_FILES, 'Private');
  await pressButton('Film (2019).mkv');
  await expectRoute('Player', { video: { title: 'Film', file: { path: UNINDEXED_FILES[1] } } });
});

it('downloads a video that is not indexed', async () => {
  await renderDirectory(UNINDEXED_FILES, 'Private');
  await pressButton('Actions for Film (2019).mkv');
  await pressButton('Download');
  await openTab('Library');
  expect(await screen.findByRole('button', { name: 'Film, 2019, downloaded' })).toBeOnTheScreen();
});

it('opens a photo in the viewer, scoped to its directory', async () => {
  await renderDirectory(['Trip/a.jpg'], 'Trip');
  await pressButton('a.jpg');
  await expectRoute('PhotoViewer', { file: { path: 'Trip/a.jpg' }, scope: 'directory' });
});

it('lists the directory again on pull to refresh', async () => {
  const test = await renderDirectory(['a.jpg']);
  await screen.findByText('1 item');
  test.share.addFile('b.jpg');
  pullToRefresh('entry-list');
  expect(await screen.findByRole('button', { name: 'b.jpg' })).toBeOnTheScreen();
});

it('lists the directory on Retry once the server is back', async () => {
  const test = await renderDirectory(UNINDEXED_FILES);
  await screen.findByRole('button', { name: 'Private, folder' });
  test.server.isOnline = false;
  await pressButton('Private, folder');
  await screen.findByText('Server offline');
  test.server.isOnline = true;
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Film (2019).mkv' })).toBeOnTheScreen();
});

it('moves the videos of a directory that is treated as Movies into that tab', async () => {
  await renderDirectory(['Stuff/Metropolis.mkv']);
  await longPressButton('Stuff, folder');
  await selectRadio('Treat as Movies');
  await screen.findByText(/^Treated as Movies/);
  await openTab('Library');
  expect(await screen.findByRole('button', { name: 'Metropolis' })).toBeOnTheScreen();
});

it('keeps an excluded directory in Browse but not in the library', async () => {
  await renderDirectory(['Stuff/Film (2019).mkv'], 'Stuff');
  await pressButton('Folder options');
  await selectRadio('Exclude from library');
  await openTab('Library');
  await screen.findByText('Nothing indexed yet');
  await openTab('Browse');
  expect(await screen.findByRole('button', { name: 'Film (2019).mkv' })).toBeOnTheScreen();
});
