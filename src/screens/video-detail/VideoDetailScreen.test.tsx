import { screen, waitFor } from '@testing-library/react-native';
import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { renderApp } from '../../../test/support/renderApp';
import { expectRoute, pressButton, selectRadio } from '../../../test/support/screenActions';

const FILM = 'Movies/Film (2019).mkv';

async function renderDetail(test, path = FILM) {
  const { contentKey } = await test.getVideo(path);
  const app = await renderApp(test);
  app.navigate('VideoDetail', { contentKey });
  await screen.findByRole('button', { name: 'More actions' });
}

it('shows the year, duration, time left, size and path', async () => {
  const test = await createCrawledLibrary({ [FILM]: { size: 1_400_000_000 } });
  await test.savePosition(FILM, 400);
  await renderDetail(test);
  for (const text of ['2019 · 17 min · 10 min left', 'MKV', '1.4 GB', FILM]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it.each([
  [30, 'Play'],
  [31, 'Resume'],
  [950, 'Play'],
])('at position %i s, labels the primary button %s', async (positionSec, expected) => {
  const test = await createCrawledLibrary([FILM]);
  await test.savePosition(FILM, positionSec);
  await renderDetail(test);
  expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
});

it('can play a started movie from the start', async () => {
  const test = await createCrawledLibrary([FILM]);
  await test.savePosition(FILM, 400);
  await renderDetail(test);
  await pressButton('Play from the start');
  await expectRoute('Player', { startsOver: true });
});

it('opens a stream before Play is pressed', async () => {
  const test = await createCrawledLibrary([FILM]);
  const openStream = jest.spyOn(test.smb, 'openStream');
  await renderDetail(test);
  await waitFor(() =>
    expect(openStream).toHaveBeenCalledWith(
      expect.objectContaining({ path: FILM }),
      expect.objectContaining({ purpose: 'playback' }),
    ),
  );
});

it('plays the chosen version', async () => {
  const path = 'Movies/Film (2019) DVDRip.avi';
  await renderDetail(
    await createCrawledLibrary({ [FILM]: { size: 9_000_000 }, [path]: { size: 1_000_000 } }),
  );
  await selectRadio('AVI · 1 MB');
  await pressButton('Play');
  await expectRoute('Player', { video: { file: { path } } });
});

it('plays the chosen part', async () => {
  const parts = ['Film (2019) CD1.avi', 'Film (2019) CD2.avi'];
  await renderDetail(await createCrawledLibrary(parts), parts[0]);
  await pressButton('Part 2');
  await expectRoute('Player', { video: { part: 2 } });
});

it('opens another movie from the shelf and returns on Back', async () => {
  await renderDetail(await createCrawledLibrary([FILM, 'Movies/Other (2020).mkv']));
  await pressButton('Other, 2020');
  await screen.findByText('Movies/Other (2020).mkv');
  await pressButton('Back');
  expect(await screen.findByText(FILM)).toBeOnTheScreen();
});

it('can be left while it loads', async () => {
  const app = await renderApp(await createCrawledLibrary([FILM]));
  jest.spyOn(app.services.library, 'getVideoDetail').mockReturnValue(new Promise(() => {}));
  app.navigate('VideoDetail', { contentKey: 'pending' });
  await pressButton('Back');
  await expectRoute('Library');
});

it('says why the video cannot play while the server is offline', async () => {
  const test = await createCrawledLibrary([FILM]);
  test.server.isOnline = false;
  await renderDetail(test);
  expect(await screen.findByText('Home NAS is offline')).toBeOnTheScreen();
});

it('says so when the video has left the library', async () => {
  const app = await renderApp(await createCrawledLibrary([FILM]));
  app.navigate('VideoDetail', { contentKey: 'removed' });
  expect(await screen.findByText('No longer in the library')).toBeOnTheScreen();
});
