import { screen } from '@testing-library/react-native';
import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { renderApp } from '../../../test/support/renderApp';
import {
  expectRoute,
  openTab,
  pressButton,
  waitForButtonRemoval,
} from '../../../test/support/screenActions';

const [PILOT, SECOND, RETURN] = ['S01E01 - Pilot', 'S01E02', 'S02E01 - Return'].map(
  (name) => `Show/Show - ${name}.mkv`,
);

async function renderShow(prepare) {
  const test = await createCrawledLibrary([PILOT, SECOND, RETURN]);
  await prepare?.(test);
  await renderApp(test);
  await openTab('TV');
  await pressButton(/^Show, 2 seasons/);
}

it('plays the episode that the primary button names', async () => {
  await renderShow((test) => test.markWatched(PILOT));
  await pressButton('Play S1 E2');
  await expectRoute('Player', { video: { season: 1, episode: 2 } });
});

it('opens on the season of the episode in progress, with its progress bar', async () => {
  await renderShow((test) => test.savePosition(RETURN, 400));
  await screen.findByRole('button', { name: 'Episode 1, Return, 10 min left' });
  expect(screen.getByRole('button', { name: 'Resume S2 E1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Watched so far')).toHaveProp('aria-valuenow', 40);
});

it('lists the episodes of the chosen season', async () => {
  await renderShow();
  await screen.findByRole('button', { name: 'Episode 1, Pilot' });
  await pressButton('Season 2');
  await waitForButtonRemoval('Episode 1, Pilot');
  expect(screen.getByRole('button', { name: 'Episode 1, Return' })).toBeOnTheScreen();
});

it('plays an episode on a press of its row', async () => {
  await renderShow();
  await pressButton('Episode 2');
  await expectRoute('Player', { video: { episode: 2 } });
});

it('moves on to the next season when one is marked as watched', async () => {
  await renderShow();
  await screen.findByRole('button', { name: 'Episode 1, Pilot' });
  await pressButton('More actions');
  await pressButton('Mark Season 1 as watched');
  expect(await screen.findByRole('button', { name: 'Play S2 E1' })).toBeOnTheScreen();
});
