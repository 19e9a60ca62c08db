import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { createTestServices } from '../../../test/support/createTestServices';
import { readIndex } from '../../../test/support/libraryIndex';

const getPaths = (rows) => rows.map(({ path }) => path);

describe('versions', () => {
  const files = {
    'Film (2019) - 1080p.mkv': { size: 100 },
    'UHD/Film.2019.2160p.mkv': { size: 400 },
  };

  it('makes the largest file the only primary version', async () => {
    const test = await crawlFakeShare(files);
    expect(await test.listVideos()).toMatchObject([{ file: { path: 'UHD/Film.2019.2160p.mkv' } }]);
  });

  it('promotes another version when the primary is deleted', async () => {
    const test = await crawlFakeShare(files);
    test.share.remove('UHD');
    await test.crawl();
    expect(await test.listVideos()).toMatchObject([{ file: { path: 'Film (2019) - 1080p.mkv' } }]);
  });

  it('keeps recordings with equal size and modification time apart', async () => {
    const file = { size: 4_000_000_000, modifiedAt: 1_600_000_000_000 };
    const test = await crawlFakeShare({ 'GoPro/GX010457.MP4': file, 'GoPro/GX020457.MP4': file });
    expect(await test.listVideos()).toHaveLength(2);
  });

  it('takes only the largest title set of a DVD as the movie', async () => {
    const test = await crawlFakeShare({
      'Film (1995)/VIDEO_TS/VIDEO_TS.VOB': { size: 5 },
      'Film (1995)/VIDEO_TS/VTS_01_1.VOB': { size: 900 },
      'Film (1995)/VIDEO_TS/VTS_01_2.VOB': { size: 300 },
      'Film (1995)/VIDEO_TS/VTS_02_1.VOB': { size: 400 },
    });
    expect(await test.listVideos()).toMatchObject([
      { title: 'Film', part: 1 },
      { title: 'Film', part: 2 },
    ]);
  });
});

describe('shows', () => {
  it('adds episodes without a year to the only show of that title', async () => {
    const test = await crawlFakeShare([
      'TV/Night Shift (2021)/S01E01.mkv',
      'downloads/night.shift.s02e05.mkv',
    ]);
    expect(await test.listShows()).toMatchObject([
      { title: 'Night Shift', year: 2021, seasonCount: 2, episodeCount: 2 },
    ]);
  });

  it('keeps a show without a year apart from its remake', async () => {
    const test = await crawlFakeShare([
      'TV/Night Shift/S01E01.mkv',
      'TV/Night Shift (2021)/S01E01.mkv',
    ]);
    expect(await test.listShows()).toMatchObject([{ year: null }, { year: 2021 }]);
  });

  it('deletes a show with its last episode', async () => {
    const test = await crawlFakeShare(['Show/S01E01.mkv', 'Film (2019).mkv']);
    test.share.remove('Show');
    await test.crawl();
    expect(await test.listShows()).toEqual([]);
  });
});

describe('artwork', () => {
  it('finds the sidecars of a movie in any letter case', async () => {
    const test = await crawlFakeShare([
      'Movies/Film (2019).mkv',
      'Movies/FILM (2019)-Poster.PNG',
      'Movies/film (2019)-fanart.jpg',
      'Movies/Other (2001).mkv',
    ]);
    expect(await test.listItems()).toMatchObject([
      {
        artworkPath: 'Movies/FILM (2019)-Poster.PNG',
        backdropPath: 'Movies/film (2019)-fanart.jpg',
      },
      { artworkPath: null, backdropPath: null },
    ]);
  });

  it('finds the posters of a show and of its seasons, and the still of an episode', async () => {
    const test = await crawlFakeShare([
      'Show/Folder.jpg',
      'Show/fanart.jpg',
      'Show/season01-poster.jpg',
      'Show/Season 1/S01E01.mkv',
      'Show/Season 1/S01E01-thumb.jpg',
      'Show/Season 2/S02E01.mkv',
      'Show/Season 2/cover.png',
    ]);
    expect(await test.listShows()).toMatchObject([
      {
        artworkShareId: test.shareId,
        artworkPath: 'Show/Folder.jpg',
        backdropPath: 'Show/fanart.jpg',
      },
    ]);
    expect(await test.listItems()).toMatchObject([
      { artworkPath: 'Show/season01-poster.jpg', backdropPath: 'Show/Season 1/S01E01-thumb.jpg' },
      { artworkPath: 'Show/Season 2/cover.png', backdropPath: null },
    ]);
    expect(await test.listPhotos()).toEqual([]);
  });

  it('picks up a poster that is added above unchanged episodes', async () => {
    const test = await crawlFakeShare(['Show/Season 1/S01E01.mkv']);
    test.share.addFile('Show/poster.jpg');
    await test.crawl();
    expect(await test.listShows()).toMatchObject([{ artworkPath: 'Show/poster.jpg' }]);
  });

  it('treats cover.jpg as a photo among photos and as artwork in an album', async () => {
    const test = await crawlFakeShare([
      'Wedding/cover.jpg',
      'Music/Album/cover.jpg',
      'Music/Album/01.flac',
    ]);
    expect(getPaths(await test.listPhotos())).toEqual(['Wedding/cover.jpg']);
  });
});

describe('photos', () => {
  it('pairs a RAW file with its JPEG', async () => {
    const test = await crawlFakeShare(['DSC_1.NEF', 'dsc_1.jpg', 'DSC_2.NEF']);
    expect(await test.listPhotos()).toMatchObject([
      { path: 'DSC_2.NEF', rawName: null },
      { path: 'dsc_1.jpg', rawName: 'DSC_1.NEF' },
    ]);
  });

  it('shows a RAW file again when its JPEG is deleted', async () => {
    const test = await crawlFakeShare(['DSC_1.NEF', 'DSC_1.JPG']);
    test.share.remove('DSC_1.JPG');
    await test.crawl();
    expect(getPaths(await test.listPhotos())).toEqual(['DSC_1.NEF']);
  });

  it('does not list the clip of a Live Photo as a home video', async () => {
    const test = await crawlFakeShare(['IMG_0001.HEIC', 'IMG_0001.MOV', 'IMG_0002.MOV']);
    expect(await test.listPhotos()).toMatchObject([
      { path: 'IMG_0001.HEIC', liveClipName: 'IMG_0001.MOV' },
    ]);
    expect(await test.listVideos()).toMatchObject([{ title: 'IMG_0002' }]);
  });

  it('keeps a long video that has the name of a photo', async () => {
    const test = await crawlFakeShare({
      'IMG_0001.JPG': {},
      'IMG_0001.MOV': { size: 500_000_000 },
    });
    expect(await test.listVideos()).toHaveLength(1);
  });

  it('replaces the row of a changed photo and keeps that of its neighbour', async () => {
    const test = await crawlFakeShare(['a.jpg', 'b.jpg']);
    const [first, second] = await test.listPhotos();
    test.share.addFile('b.jpg');
    await test.crawl();
    const [keptPhoto, replacedPhoto] = await test.listPhotos();
    expect(keptPhoto.id).toBe(first.id);
    expect(replacedPhoto.id).not.toBe(second.id);
  });

  it('pairs files that arrive on different pages of a large directory', async () => {
    const stems = Array.from({ length: 700 }, (_, index) => `Shoot/DSC_${index}`);
    const test = await crawlFakeShare([
      ...stems.map((stem) => `${stem}.NEF`),
      ...stems.map((stem) => `${stem}.JPG`),
    ]);
    const photos = await test.listPhotos();
    expect(test.firstResult).toMatchObject({ added: 1400, removed: 0 });
    expect(photos).toHaveLength(700);
    expect(photos.every(({ rawName }) => rawName !== null)).toBe(true);
  });
});

it('treats a share named Movies like a directory of that name', async () => {
  const test = await createTestServices();
  test.server.addShare('Movies', ['Cold Front.mkv']);
  await test.services.servers.selectShares(test.serverId, [
    { name: 'Movies', selected: true, encrypted: false },
  ]);
  await test.services.crawl.crawlAllShares();
  expect(await readIndex(test.services).listVideos()).toMatchObject([
    { type: 'movie', title: 'Cold Front' },
  ]);
});
