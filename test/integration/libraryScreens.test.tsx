import { screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/testLogin';
import { addServerManually, submitLogin } from '../support/connectFlow';
import { createCoreEnvironment, createSambaServices } from '../support/createSambaServices';
import { browseTo, pullToRefresh } from '../support/libraryFlow';
import { renderApp } from '../support/renderApp';
import { startSamba } from '../support/samba';
import { expectRoute, fillField, openTab, pressButton } from '../support/screenActions';

async function renderShare(paths) {
  const samba = await startSamba();
  for (const path of paths) samba.writeFile(path, 'content');
  const test = await createSambaServices(samba);
  await test.services.crawl.crawlShare(test.shareId);
  await renderApp(test);
  return samba;
}

it('acceptance check 4: after the first crawl, TV has the show and its episode, and Movies the film', async () => {
  const samba = await startSamba();
  samba.writeFile('Show/S01E02.mkv', 'episode');
  samba.writeFile('Film (2019).mp4', 'movie');
  await renderApp(createCoreEnvironment());
  await addServerManually(`${samba.host}:${samba.port}`);
  await submitLogin(TEST_LOGIN);
  await pressButton('Add to library');

  expect(await screen.findByRole('button', { name: 'Film, 2019' })).toBeOnTheScreen();
  await openTab('TV');
  await pressButton('Show, 1 episode');
  expect(await screen.findByRole('button', { name: 'Season 1', selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Episode 2' })).toBeOnTheScreen();
});

it('finds an NFC and an NFD name without typing their accents', async () => {
  await renderShare([
    'Amélie (2001).mkv'.normalize('NFC'),
    'Amélie Returns (2009).mkv'.normalize('NFD'),
  ]);
  await openTab('Search');
  await fillField('Search the library', 'amelie');
  expect(await screen.findAllByRole('button', { name: /^Am.+lie/ })).toHaveLength(2);
});

describe('Browse', () => {
  it('lists directories first in natural order, including those that the crawl skips', async () => {
    await renderShare(['Episode 10.mkv', 'Episode 2.mkv', 'Zoo/a.jpg', '@eaDir/thumb.jpg']);
    await browseTo();
    await screen.findByText('4 items');
    // The order of recycled rows in the element tree is not their order on screen.
    const [list] = screen.UNSAFE_getAllByProps({ testID: 'entry-list' });
    expect(list.props.data.map(({ name }) => name)).toEqual([
      '@eaDir',
      'Zoo',
      'Episode 2.mkv',
      'Episode 10.mkv',
    ]);
  });

  it('merges the pages of an unindexed directory', async () => {
    await renderShare([
      'Large/.nomedia',
      ...Array.from({ length: 1200 }, (_, index) => `Large/${index}.jpg`),
    ]);
    await browseTo('Large');
    await screen.findByText('1,201 items');
    const names = screen.getAllByText(/^\d+\.jpg$/).map(({ props }) => props.children);
    expect(new Set(names)).toEqual(new Set(names.map((_name, index) => `${index}.jpg`)));
  });

  it('plays an unindexed video whose name has reserved characters', async () => {
    const name = 'Agent #7 100% a+b & c 🎬.mkv';
    await renderShare(['Private/.nomedia', `Private/${name}`]);
    await browseTo('Private');
    await pressButton(name);
    await expectRoute('Player', { video: { file: { path: `Private/${name}` } } });
  });

  it('shows "Server offline" above the known entries when the server stops', async () => {
    const samba = await renderShare(['Clips/a.mkv']);
    await browseTo('Clips');
    await screen.findByRole('button', { name: 'a.mkv' });
    await samba.stop();
    pullToRefresh('entry-list');
    expect(await screen.findByText('Server offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'a.mkv' })).toBeOnTheScreen();
  });
});
