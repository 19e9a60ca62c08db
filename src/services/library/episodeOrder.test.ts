import { createCrawledLibrary } from '../../../test/support/crawledLibrary';

const [SPECIAL, FIRST, SECOND, TENTH, FINALE] = [
  'S00E01',
  'S01E01',
  'S01E02',
  'S01E10',
  'S02E01',
].map((number) => `Show/Show ${number}.mkv`);
const FILES = [FINALE, TENTH, SPECIAL, SECOND, FIRST];

function getPaths(items) {
  return items.map(({ video }) => video.file.path);
}

async function getShowDetail(test) {
  return test.services.library.getShowDetail((await test.getVideo(FIRST)).showKey);
}

describe('listEpisodes', () => {
  it('lists unnumbered episodes in natural order, whenever they were added', async () => {
    const paths = ['Fog', 'Fog Returns', 'Rain'].map((title) => `TV/Show/${title}.mkv`);
    const test = await createCrawledLibrary([paths[2]]);
    for (const path of [paths[1], paths[0]]) {
      test.share.addFile(path);
      await test.services.crawl.crawlShare(test.shareId);
    }
    expect(getPaths(await test.services.library.listEpisodes('show', null))).toEqual(paths);
  });
});

describe('listNextUp', () => {
  it.each([
    ['nothing for a show that was never watched', [], []],
    ['the episode after the watched one', [FIRST], [SECOND]],
    ['the episode after the furthest watched one', [SECOND, FIRST], [TENTH]],
    ['the first episode of the next season', [TENTH], [FINALE]],
    ['no special after the finale', [FINALE], []],
    ['nothing when only a special is watched', [SPECIAL], []],
  ])('lists %s', async (_description, watchedPaths, expected) => {
    const test = await createCrawledLibrary(FILES);
    await test.markWatched(...watchedPaths);
    expect(getPaths(await test.services.library.listNextUp())).toEqual(expected);
  });

  it('leaves a show with an episode in progress to Continue Watching', async () => {
    const test = await createCrawledLibrary(FILES);
    await test.markWatched(FIRST);
    await test.savePosition(SECOND, 200);
    expect(await test.services.library.listNextUp()).toEqual([]);
  });

  it('lists the most recently watched show first', async () => {
    const test = await createCrawledLibrary([...FILES, 'Other/S01E01.mkv', 'Other/S01E02.mkv']);
    await test.markWatched(FIRST, 'Other/S01E01.mkv');
    expect(getPaths(await test.services.library.listNextUp())).toEqual([
      'Other/S01E02.mkv',
      SECOND,
    ]);
  });

  it('orders each show by its latest watched episode', async () => {
    const test = await createCrawledLibrary([...FILES, 'Other/S01E01.mkv', 'Other/S01E02.mkv']);
    await test.markWatched(FIRST, 'Other/S01E01.mkv', SECOND);
    expect(getPaths(await test.services.library.listNextUp())).toEqual([TENTH, 'Other/S01E02.mkv']);
  });
});

describe('getShowDetail', () => {
  it('orders the seasons with the specials last', async () => {
    expect((await getShowDetail(await createCrawledLibrary(FILES))).seasons).toEqual([1, 2, 0]);
  });

  it.each([
    ['the first regular episode of an unwatched show', [], FIRST],
    ['the episode after the furthest watched one', [SECOND], TENTH],
    ['a skipped episode once the finale is watched', [FIRST, TENTH, FINALE], SECOND],
    ['the first episode when all are watched', FILES, FIRST],
  ])('offers %s', async (_description, watchedPaths, expected) => {
    const test = await createCrawledLibrary(FILES);
    await test.markWatched(...watchedPaths);
    expect((await getShowDetail(test)).nextEpisode.video.file.path).toBe(expected);
  });

  it('offers the episode in progress before any other', async () => {
    const test = await createCrawledLibrary(FILES);
    await test.markWatched(TENTH);
    await test.savePosition(FIRST, 200);
    expect((await getShowDetail(test)).nextEpisode.video.file.path).toBe(FIRST);
  });

  it('resolves to null for an unknown showKey', async () => {
    const test = await createCrawledLibrary(FILES);
    expect(await test.services.library.getShowDetail('unknown')).toBeNull();
  });
});

describe('listEpisodes', () => {
  it.each([
    ['numbered', [FIRST, SECOND, TENTH]],
    [
      'dated',
      ['TV/News/News 2024-01-30.mkv', 'TV/News/News 2024-02-01.mkv', 'TV/News/News 2024-11-05.mkv'],
    ],
  ])('lists %s episodes in viewing order', async (_description, paths) => {
    const test = await createCrawledLibrary([...paths].reverse());
    const { showKey, season } = await test.getVideo(paths[0]);
    expect(getPaths(await test.services.library.listEpisodes(showKey, season))).toEqual(paths);
  });
});

describe('getAdjacentVideos', () => {
  const PARTS = ['Film (2019) CD1.avi', 'Film (2019) CD2.avi'];

  it.each([
    [FIRST, undefined, SECOND],
    [TENTH, SECOND, FINALE],
    [FINALE, TENTH, undefined],
    [SPECIAL, undefined, undefined],
    [PARTS[0], undefined, PARTS[1]],
    [PARTS[1], PARTS[0], undefined],
    ['Single (2001).mkv', undefined, undefined],
  ])('places %s between %s and %s', async (path, previousPath, nextPath) => {
    const test = await createCrawledLibrary([...FILES, ...PARTS, 'Single (2001).mkv']);
    const { previous, next } = await test.services.library.getAdjacentVideos(
      await test.getVideo(path),
    );
    expect([previous?.file.path, next?.file.path]).toEqual([previousPath, nextPath]);
  });
});
