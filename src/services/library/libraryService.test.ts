import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { selectVideo } from '../../db/queries/videos';
import { getItemLabels } from '../../lib/library/itemLabels';

const ALL_ROWS = { offset: 0, limit: 100 };
const MOVIES = [
  'Movies/The Matrix (1999).mkv',
  'Movies/Rocky 10 (1990).mkv',
  'Movies/Rocky 2 (2005).mkv',
  'Movies/Amélie (2001).mkv',
];

async function listTitles(test, view = {}, range = ALL_ROWS) {
  const items = await test.services.library.listItems(
    { section: 'movies', sort: 'title', filter: 'all', ...view },
    range,
  );
  return items.map((item) => getItemLabels(item).title);
}

describe('listItems', () => {
  it.each([
    ['title', ['Amélie', 'The Matrix', 'Rocky 2', 'Rocky 10']],
    ['year', ['Rocky 2', 'Amélie', 'The Matrix', 'Rocky 10']],
    ['dateAdded', ['Amélie', 'Rocky 2', 'Rocky 10', 'The Matrix']],
  ])('sorts movies by %s', async (sort, expected) => {
    expect(await listTitles(await createCrawledLibrary(MOVIES), { sort })).toEqual(expected);
  });

  it('returns the requested range', async () => {
    const test = await createCrawledLibrary(MOVIES);
    expect(await listTitles(test, {}, { offset: 1, limit: 2 })).toEqual(['The Matrix', 'Rocky 2']);
  });

  it('keeps movies, shows and home videos in separate sections', async () => {
    const test = await createCrawledLibrary(['Film (2019).mp4', 'Show/S01E02.mkv', 'Birthday.mov']);
    expect(await listTitles(test)).toEqual(['Film']);
    expect(await listTitles(test, { section: 'shows' })).toEqual(['Show']);
    expect(await listTitles(test, { section: 'homeVideos' })).toEqual(['Birthday']);
  });

  it('lists several versions of a movie once', async () => {
    const test = await createCrawledLibrary(['Film (2019) 1080p.mkv', 'Film (2019) 2160p.mkv']);
    expect(await listTitles(test)).toEqual(['Film']);
  });

  it('omits watched movies, but not started ones, under the unwatched filter', async () => {
    const test = await createCrawledLibrary(MOVIES);
    await test.markWatched(MOVIES[0], MOVIES[1]);
    await test.savePosition(MOVIES[2], 400);
    expect(await listTitles(test, { filter: 'unwatched' })).toEqual(['Amélie', 'Rocky 2']);
    expect(await test.services.library.countItems({ section: 'movies', filter: 'unwatched' })).toBe(
      2,
    );
  });

  it('omits a show under the unwatched filter once every episode is watched', async () => {
    const test = await createCrawledLibrary([
      'Done/S01E01.mkv',
      'Started/S01E01.mkv',
      'Started/S01E02.mkv',
    ]);
    await test.markWatched('Done/S01E01.mkv', 'Started/S01E01.mkv');
    expect(await listTitles(test, { section: 'shows', filter: 'unwatched' })).toEqual(['Started']);
  });

  it('lists downloaded movies, and shows with a downloaded episode, under the downloaded filter', async () => {
    const test = await createCrawledLibrary([...MOVIES, 'Kept/S01E01.mkv', 'Other/S01E01.mkv']);
    await test.downloadVideo(MOVIES[0]);
    await test.downloadVideo('Kept/S01E01.mkv');
    expect(await listTitles(test, { filter: 'downloaded' })).toEqual(['The Matrix']);
    expect(await listTitles(test, { section: 'shows', filter: 'downloaded' })).toEqual(['Kept']);
  });

  it('summarises the episodes of a show', async () => {
    const test = await createCrawledLibrary([
      'Show/S01E01.mkv',
      'Show/S01E02.mkv',
      'Show/S02E01.mkv',
    ]);
    await test.markWatched('Show/S01E01.mkv');
    const [show] = await test.services.library.listItems(
      { section: 'shows', sort: 'title', filter: 'all' },
      ALL_ROWS,
    );
    expect(show).toMatchObject({
      seasonCount: 2,
      episodeCount: 3,
      unwatchedCount: 2,
      shareIds: [test.shareId],
      hasDownload: false,
    });
  });
});

describe('listContinueWatching', () => {
  it.each([
    [0, false],
    [1, true],
    [949, true],
    [950, false],
  ])('with position %i s of 1000 s, includes the video: %s', async (positionSec, isExpected) => {
    const test = await createCrawledLibrary(MOVIES);
    await test.savePosition(MOVIES[0], positionSec);
    expect(await test.services.library.listContinueWatching()).toHaveLength(isExpected ? 1 : 0);
  });

  it('lists the most recently played video first, with its position', async () => {
    const test = await createCrawledLibrary(MOVIES);
    await test.savePosition(MOVIES[0], 100);
    await test.savePosition(MOVIES[3], 400);
    expect(await test.services.library.listContinueWatching()).toMatchObject([
      { video: { title: 'Amélie' }, progress: { positionSec: 400 } },
      { video: { title: 'The Matrix' }, progress: { positionSec: 100 } },
    ]);
  });
});

describe('getVideoDetail', () => {
  it('resolves to null for an unknown contentKey', async () => {
    const test = await createCrawledLibrary([]);
    expect(await test.services.library.getVideoDetail('unknown')).toBeNull();
  });

  it('lists every version, the primary one first', async () => {
    const test = await createCrawledLibrary({
      'Film (2019) 720p.mkv': { size: 1000 },
      'Film (2019) 2160p.mkv': { size: 9000 },
    });
    const { database, library } = test.services;
    const { contentKey } = await test.getVideo('Film (2019) 720p.mkv');
    const { versions } = await library.getVideoDetail(contentKey);
    expect(versions).toHaveLength(2);
    expect(versions[0].video).toEqual(await selectVideo(database, contentKey));
  });

  it('lists the parts of a movie with separate positions, without those of a remake', async () => {
    const test = await createCrawledLibrary([
      'Film (2019) CD2.avi',
      'Film (2019) CD1.avi',
      'Film (1960) CD1.avi',
    ]);
    await test.savePosition('Film (2019) CD2.avi', 300);
    const { contentKey } = await test.getVideo('Film (2019) CD1.avi');
    expect((await test.services.library.getVideoDetail(contentKey)).parts).toMatchObject([
      { video: { part: 1, year: 2019 }, progress: null },
      { video: { part: 2, year: 2019 }, progress: { positionSec: 300 } },
    ]);
  });
});
