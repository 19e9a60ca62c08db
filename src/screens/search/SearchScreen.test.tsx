import { act, fireEvent, screen } from '@testing-library/react-native';
import { addCleanup } from '../../../test/support/cleanup';
import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { renderApp } from '../../../test/support/renderApp';
import { expectRoute, fillField, openTab, pressButton } from '../../../test/support/screenActions';

const FIELD_LABEL = 'Search the library';
const FILES = [
  'Harbour (2010).mkv',
  ...[1, 2, 3, 4].map((number) => `Harbour Lights/S01E0${number}.mkv`),
  'Harbour walk.mov',
  'Photos/harbour.jpg',
];

async function renderSearch(query) {
  const app = await renderApp(await createCrawledLibrary(FILES));
  await openTab('Search');
  await fillField(FIELD_LABEL, query);
  return app;
}

it('groups the results by kind', async () => {
  await renderSearch('harbour');
  await screen.findByText('Episodes');
  for (const title of ['Movies', 'Shows', 'Home Videos', 'Photos'])
    expect(screen.getByText(title)).toBeOnTheScreen();
});

it('searches only once the text has been unchanged for 250 ms', async () => {
  const app = await renderSearch('');
  const searchLibrary = jest.spyOn(app.services.search, 'searchLibrary');
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  addCleanup(() => void jest.useRealTimers());
  for (const text of ['har', 'harbour']) {
    fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), text);
    await act(() => jest.advanceTimersByTimeAsync(249));
  }
  expect(searchLibrary).not.toHaveBeenCalledWith('harbour');
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(searchLibrary).toHaveBeenCalledWith('harbour');
  expect(searchLibrary).not.toHaveBeenCalledWith('har');
});

it.each([
  ['Harbour, 2010', 'VideoDetail'],
  ['Harbour Lights, 4 episodes', 'ShowDetail'],
  ['harbour.jpg', 'PhotoViewer'],
])('opens the result "%s" in %s', async (name, routeName) => {
  await renderSearch('harbour');
  await pressButton(name);
  await expectRoute(routeName);
});

it('lists a whole group under "See all", also after a corrected typo', async () => {
  await renderSearch('harbuor');
  await screen.findByText('Showing results for “harbour”');
  await pressButton('See all Episodes');
  expect(await screen.findByRole('button', { name: /S1 E4/ })).toBeOnTheScreen();
});

it('lists more than a preview when only one group matches', async () => {
  await renderSearch('S01E0');
  expect(await screen.findAllByRole('button', { name: /^Harbour Lights, S1 E/ })).toHaveLength(4);
});

it('says when nothing matches', async () => {
  await renderSearch('zebra');
  expect(await screen.findByText('No results for “zebra”')).toBeOnTheScreen();
});

it('repeats a recent search', async () => {
  await renderSearch('walk');
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
  await pressButton('Clear search');
  await pressButton('walk');
  expect(await screen.findByRole('button', { name: /^Harbour walk, / })).toBeOnTheScreen();
});

it('forgets the recent searches on Clear', async () => {
  await renderSearch('walk');
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
  await pressButton('Clear search');
  await pressButton('Clear recent searches');
  expect(await screen.findByText('Search your library')).toBeOnTheScreen();
});
