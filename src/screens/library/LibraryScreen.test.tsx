import { act, screen, waitFor } from '@testing-library/react-native';
import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { createTestServices } from '../../../test/support/createTestServices';
import { pullToRefresh } from '../../../test/support/libraryFlow';
import { renderApp } from '../../../test/support/renderApp';
import {
  expectRoute,
  longPressButton,
  openTab,
  pressButton,
  selectRadio,
  waitForButtonRemoval,
} from '../../../test/support/screenActions';

const ALPHA = 'Alpha (1990).mkv';
const BETA = 'Beta (2020).mkv';

function getMovieLabels() {
  return screen
    .getAllByRole('button', { name: /^(Alpha|Beta), / })
    .map(({ props }) => props.accessibilityLabel);
}

describe('the tabs', () => {
  it('show each kind of video in its own tab', async () => {
    await renderApp(await createCrawledLibrary([ALPHA, 'Show/S01E02.mkv', 'Birthday.mov']));
    await screen.findByRole('button', { name: 'Alpha, 1990' });
    await openTab('TV');
    await screen.findByRole('button', { name: 'Show, 1 episode' });
    await openTab('Home Videos');
    expect(await screen.findByRole('button', { name: /^Birthday, / })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Alpha, 1990' })).not.toBeOnTheScreen();
  });

  it.each([
    ['Show/S01E02.mkv', 'TV'],
    ['Birthday.mov', 'Home Videos'],
    ['IMG_1.jpg', 'Photos'],
  ])('open a library of only %s on %s', async (path, name) => {
    await renderApp(await createCrawledLibrary([path]));
    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  });

  it('sort by the chosen order', async () => {
    await renderApp(await createCrawledLibrary([ALPHA, BETA]));
    await pressButton('By title');
    await selectRadio('Year');
    await waitFor(() => expect(getMovieLabels()).toEqual(['Beta, 2020', 'Alpha, 1990']));
  });

  it('offer to clear a filter that matches nothing', async () => {
    await renderApp(await createCrawledLibrary([ALPHA]));
    await pressButton('By title');
    await selectRadio('Downloaded');
    await screen.findByText('Nothing downloaded');
    await pressButton('Show all');
    expect(await screen.findByRole('button', { name: 'Alpha, 1990' })).toBeOnTheScreen();
  });

  it('show the newest file first in Recently Added', async () => {
    await renderApp(
      await createCrawledLibrary(
        Array.from({ length: 13 }, (_, index) => `Film ${index} (2000).mkv`),
      ),
    );
    await screen.findByText('Recently Added');
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Film / })[0]).toHaveAccessibleName(
        'Film 12, 2000',
      ),
    );
  });

  it('gain and lose items on pull to refresh', async () => {
    const test = await createCrawledLibrary([ALPHA]);
    await renderApp(test);
    await screen.findByRole('button', { name: 'Alpha, 1990' });
    test.share.remove(ALPHA);
    test.share.addFile(BETA);
    pullToRefresh('tile-grid');
    await waitFor(() => expect(getMovieLabels()).toEqual(['Beta, 2020']));
  });
});

describe('Continue Watching and Next Up', () => {
  it('play a card on a press', async () => {
    const test = await createCrawledLibrary([ALPHA]);
    await test.savePosition(ALPHA, 400);
    await renderApp(test);
    await pressButton('Continue Alpha, 1990, 10 min left');
    await expectRoute('Player', { video: { title: 'Alpha' } });
  });

  it('lose a card that is removed by its long-press action', async () => {
    const test = await createCrawledLibrary([ALPHA]);
    await test.savePosition(ALPHA, 400);
    await renderApp(test);
    await longPressButton(/^Continue Alpha/);
    await pressButton('Remove from Continue Watching');
    await waitForButtonRemoval(/^Continue Alpha/);
    expect(getMovieLabels()).toEqual(['Alpha, 1990']);
  });

  it('advance when the next episode is marked as watched', async () => {
    const test = await createCrawledLibrary([
      'Show/S01E01.mkv',
      'Show/S01E02.mkv',
      'Show/S01E03.mkv',
    ]);
    await test.markWatched('Show/S01E01.mkv');
    await renderApp(test);
    await openTab('TV');
    await longPressButton(/^Play Show, S1 E2/);
    await pressButton('Mark as watched');
    expect(await screen.findByRole('button', { name: /^Play Show, S1 E3/ })).toBeOnTheScreen();
  });
});

describe('long-press actions', () => {
  it('download a movie', async () => {
    await renderApp(await createCrawledLibrary([ALPHA]));
    await longPressButton('Alpha, 1990');
    await pressButton('Download');
    expect(
      await screen.findByRole('button', { name: 'Alpha, 1990, downloaded' }),
    ).toBeOnTheScreen();
  });

  it('mark every episode of a show', async () => {
    await renderApp(await createCrawledLibrary(['Show/S01E01.mkv', 'Show/S02E01.mkv']));
    await openTab('TV');
    await longPressButton('Show, 2 seasons');
    await pressButton('Mark show as watched');
    expect(
      await screen.findByRole('button', { name: 'Show, 2 seasons, watched' }),
    ).toBeOnTheScreen();
  });
});

describe('the empty state', () => {
  it('says that the first crawl is running, until its items appear', async () => {
    const test = await createTestServices({ files: [ALPHA] });
    let releaseListing;
    const listing = new Promise((resolve) => (releaseListing = resolve));
    test.smb.onRequest = ({ method }) => (method === 'list' ? listing : undefined);
    await renderApp(test);
    await screen.findByText(/^Indexing is under way/);
    expect(screen.getByText('Nothing indexed yet')).toBeOnTheScreen();
    releaseListing();
    expect(await screen.findByRole('button', { name: 'Alpha, 1990' })).toBeOnTheScreen();
  });

  it('offers to add a server when the last one is removed', async () => {
    const test = await createCrawledLibrary([ALPHA]);
    const app = await renderApp(test);
    await act(() => app.services.servers.removeServer(test.serverId));
    await pressButton('Add a server');
    await expectRoute('Servers');
  });
});
