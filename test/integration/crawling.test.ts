import fs from 'node:fs';
import path from 'node:path';
import { selectShare } from '../../src/db/queries/servers';
import { crawlRuns } from '../../src/db/schema/crawlRuns';
import { createTemporaryDirectory } from '../support/cleanup';
import { createSambaServices } from '../support/createSambaServices';
import { readIndex } from '../support/libraryIndex';
import { startSamba } from '../support/samba';

async function crawlSamba(paths, { beforeCrawl = (_samba) => {}, options = {} } = {}) {
  const samba = await startSamba(options);
  for (const filePath of paths) samba.writeFile(filePath);
  beforeCrawl(samba);
  const test = await createSambaServices(samba);
  const crawl = () => test.services.crawl.crawlShare(test.shareId);
  const firstResult = await crawl();

  function moveFile(sourcePath, destinationPath) {
    fs.mkdirSync(path.dirname(samba.getPath(destinationPath)), { recursive: true });
    fs.renameSync(samba.getPath(sourcePath), samba.getPath(destinationPath));
  }

  const removePath = (filePath) => fs.rmSync(samba.getPath(filePath), { recursive: true });
  const getShare = () => selectShare(test.services.database, test.shareId);
  return {
    ...test,
    ...readIndex(test.services),
    samba,
    crawl,
    firstResult,
    moveFile,
    removePath,
    getShare,
  };
}

const createMoviePaths = (count) =>
  Array.from(
    { length: count },
    (_, index) => `Movies/Film ${index} (2000)/Film ${index} (2000).mkv`,
  );

it('acceptance check 4: a first crawl finds the show and the movie', async () => {
  const test = await crawlSamba(['Show/S01E02.mkv', 'Film (2019).mp4']);
  expect(await test.listShows()).toMatchObject([{ title: 'Show', seasonCount: 1 }]);
  expect(await test.listVideos()).toMatchObject([
    { type: 'movie', title: 'Film', year: 2019 },
    { type: 'episode', showTitle: 'Show', season: 1, episode: 2 },
  ]);
});

it('acceptance check 5: a deleted file disappears, and the run has removed 1 and added 0', async () => {
  const test = await crawlSamba(['Show/S01E02.mkv', 'Film (2019).mp4']);
  test.removePath('Film (2019).mp4');
  await test.services.crawl.crawlAllShares();
  expect(await test.listVideos()).toMatchObject([{ type: 'episode' }]);
  expect((await test.services.database.select().from(crawlRuns))[1]).toMatchObject({
    generation: 2,
    added: 0,
    changed: 0,
    removed: 1,
  });
});

it('detects a file that is edited in place', async () => {
  const test = await crawlSamba(['Movies/Film (2019).mp4']);
  fs.appendFileSync(test.samba.getPath('Movies/Film (2019).mp4'), 'more');
  expect(await test.crawl()).toMatchObject({ added: 0, changed: 1, removed: 0 });
});

describe('entries that are not indexed', () => {
  it('skips system directories, hidden files and directories with .nomedia', async () => {
    const directories = [
      '@eaDir',
      '#recycle',
      '@Recycle',
      '$RECYCLE.BIN',
      '#snapshot',
      'System Volume Information',
      '.hidden',
      'Private/Deep',
    ];
    const test = await crawlSamba([
      ...directories.map((name) => `${name}/a.jpg`),
      'Private/.nomedia',
      '._b.jpg',
      'b.jpg',
    ]);
    expect(await test.listFilePaths()).toEqual(['b.jpg']);
  });

  it('counts a file that is moved to a recycle bin as removed', async () => {
    const test = await crawlSamba(['Film (2019).mkv', 'b.jpg']);
    test.moveFile('Film (2019).mkv', '#recycle/Film (2019).mkv');
    expect(await test.crawl()).toMatchObject({ added: 0, removed: 1 });
  });
});

describe('a share that lists as empty', () => {
  it('keeps its library until the removal is confirmed', async () => {
    const test = await crawlSamba(createMoviePaths(10));
    test.removePath('Movies');
    await expect(test.crawl()).rejects.toThrow('lists no file');
    expect(await test.getShare()).toMatchObject({ crawlState: 'error', crawlError: 'emptyShare' });
    expect(await test.listVideos()).toHaveLength(10);

    await test.services.crawl.confirmEmptyShare(test.shareId);
    expect(await test.getShare()).toMatchObject({ crawlState: 'idle', crawlError: null });
    expect(await test.listVideos()).toEqual([]);
  });

  it('is emptied at once when it had fewer than 10 items', async () => {
    const test = await crawlSamba(createMoviePaths(9));
    test.removePath('Movies');
    expect(await test.crawl()).toMatchObject({ removed: 9 });
  });
});

it('keeps the entries of an unreadable directory, reports it and crawls the rest', async () => {
  const directory = createTemporaryDirectory();
  fs.chmodSync(directory, 0o755);
  // Permissions do not restrict root.
  const parameters = process.getuid() === 0 ? { 'force user': 'nobody' } : {};
  const test = await crawlSamba(['Locked/Deep/a.mkv', 'Open/b.mkv'], {
    options: { shares: { Media: { directory, parameters } } },
  });
  const lockedPath = test.samba.getPath('Locked');
  fs.chmodSync(lockedPath, 0);
  test.samba.writeFile('Open/c.mkv');

  const result = await test.crawl().finally(() => fs.chmodSync(lockedPath, 0o755));
  expect(result).toMatchObject({
    added: 1,
    removed: 0,
    failedDirectories: [{ path: 'Locked', reason: 'refused' }],
  });
  expect(await test.listFilePaths()).toEqual(['Locked/Deep/a.mkv', 'Open/b.mkv', 'Open/c.mkv']);
});

it('indexes each file once when symbolic links form loops', async () => {
  const test = await crawlSamba(['A/a.mkv', 'B/b.mkv'], {
    beforeCrawl(samba) {
      fs.symlinkSync('..', samba.getPath('A/up'));
      fs.symlinkSync('.', samba.getPath('A/self'));
      fs.symlinkSync('../B', samba.getPath('A/toB'));
      fs.symlinkSync('../A', samba.getPath('B/toA'));
    },
  });
  expect(await test.listFilePaths()).toEqual(['A/a.mkv', 'B/b.mkv']);
  expect(await test.crawl()).toMatchObject({ added: 0, removed: 0 });
});

it('removes nothing when the server stops mid-crawl, and completes the next crawl', async () => {
  const test = await crawlSamba(createMoviePaths(20));
  test.removePath('Movies/Film 0 (2000)');
  const { smb } = test.adapters;
  const list = smb.list.bind(smb);
  const listSpy = jest.spyOn(smb, 'list').mockImplementation(async (directory, page) => {
    const result = await list(directory, page);
    if (directory.path === 'Movies') await test.samba.kill();
    return result;
  });

  await expect(test.crawl()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await test.getShare()).toMatchObject({ crawlState: 'error', crawlError: 'unreachable' });
  expect(await test.listVideos()).toHaveLength(20);

  listSpy.mockRestore();
  await test.samba.start();
  expect(await test.crawl()).toMatchObject({ added: 0, removed: 1 });
});

it('keeps one item with its position through a move, a rename and a better encode', async () => {
  const test = await crawlSamba(['Flim (2019).avi']);
  await test.savePosition('Flim (2019).avi', 120);
  test.moveFile('Flim (2019).avi', 'Movies/Flim (2019).avi');
  await test.crawl();
  test.moveFile('Movies/Flim (2019).avi', 'Movies/Film (2019).avi');
  await test.crawl();
  test.removePath('Movies/Film (2019).avi');
  test.samba.writeFile('Movies/Film.2019.2160p.mkv');
  await test.crawl();
  expect(await test.listItems()).toHaveLength(1);
  expect(await test.getPosition('Movies/Film.2019.2160p.mkv')).toBe(120);
});

describe('unusual names', () => {
  const paths = [
    'Amélie (2001).mkv'.normalize('NFC'),
    'Café/Amélie 2 (2002).mkv'.normalize('NFD'),
    '🎬/Party 🎉.mp4',
    "Agent #7 100% a+b & c's.mkv",
  ];

  it('stores each path so that its file can be read', async () => {
    const test = await crawlSamba(paths);
    const videos = await test.listVideos();
    expect(videos.map(({ file }) => file.path).sort()).toEqual([...paths].sort());
    for (const { file } of videos) {
      const bytes = await test.services.servers.runAtPath(file, (location) =>
        test.adapters.smb.openRead(location, 0, file.size),
      );
      expect(new TextDecoder().decode(bytes)).toBe(file.path);
    }
  });

  it('makes both Unicode forms searchable without accents', async () => {
    const test = await crawlSamba(paths);
    expect(
      (await test.listItems()).filter(({ searchText }) => searchText.includes('amelie')),
    ).toHaveLength(2);
  });
});

describe('sidecar files', () => {
  it('takes poster.jpg, fanart.jpg and <name>.jpg as artwork and not as photos', async () => {
    const test = await crawlSamba([
      'A (2001)/A (2001).mkv',
      'A (2001)/poster.jpg',
      'A (2001)/fanart.jpg',
      'B (2002).mkv',
      'B (2002).jpg',
      'Show/poster.jpg',
      'Show/Season 1/S01E01.mkv',
    ]);
    expect(await test.listPhotos()).toEqual([]);
    expect(await test.listItems()).toMatchObject([
      { artworkPath: 'A (2001)/poster.jpg', backdropPath: 'A (2001)/fanart.jpg' },
      { artworkPath: 'B (2002).jpg' },
      { showArtworkPath: 'Show/poster.jpg' },
    ]);
  });

  it('does not use the folder.jpg of many movies as the poster of each', async () => {
    const test = await crawlSamba([
      'Movies/A (2001).mkv',
      'Movies/B (2002).mkv',
      'Movies/folder.jpg',
    ]);
    expect(await test.listItems()).toMatchObject([{ artworkPath: null }, { artworkPath: null }]);
  });

  it('does not list trailers, samples and extras as movies', async () => {
    const names = ['A (2001).mkv', 'A (2001)-trailer.mkv', 'sample.mkv', 'Extras/Making of.mkv'];
    const test = await crawlSamba(names.map((name) => `Movies/A (2001)/${name}`));
    expect(await test.listItems()).toMatchObject([{ path: 'Movies/A (2001)/A (2001).mkv' }]);
  });
});

describe('identity', () => {
  it('groups two spellings of a show', async () => {
    const test = await crawlSamba([
      "TV/The Keeper's Light/S01E01.mkv",
      'downloads/keepers.light.s01e02.mkv',
    ]);
    expect(await test.listShows()).toMatchObject([
      { title: "The Keeper's Light", episodeCount: 2 },
    ]);
  });

  it('keeps a remake apart', async () => {
    const test = await crawlSamba([
      'TV/Night Shift (1985)/S01E01.mkv',
      'TV/Night Shift (2021)/S01E01.mkv',
    ]);
    expect(await test.listShows()).toMatchObject([{ year: 1985 }, { year: 2021 }]);
  });

  it('gives dated episodes and the parts of a movie their own positions', async () => {
    const test = await crawlSamba([
      'TV/News/News 2024-03-05.mkv',
      'TV/News/News 2024-03-06.mkv',
      'Film (1995) CD1.avi',
      'Film (1995) CD2.avi',
    ]);
    expect(new Set((await test.listVideos()).map(({ contentKey }) => contentKey)).size).toBe(4);
  });

  it('sorts Episode 2 before Episode 10', async () => {
    const test = await crawlSamba(['Show/Season 1/Episode 10.mkv', 'Show/Season 1/Episode 2.mkv']);
    const [tenth, second] = await test.listItems();
    expect(second.sortTitle < tenth.sortTitle).toBe(true);
  });
});
