import { selectDownloads } from '../../src/db/queries/downloads';
import { crawlFakeShare } from '../support/crawlFakeShare';
import { playWithFakeEngine } from '../support/playWithFakeEngine';

async function enqueueDownloads(test, paths) {
  await test.services.downloads.enqueueVideos(await Promise.all(paths.map(test.getVideo)));
}

async function listDownloadKeys({ services }) {
  return (await selectDownloads(services.database)).map(({ contentKey }) => contentKey);
}

async function getContentKey(test, path) {
  return (await test.getVideo(path)).contentKey;
}

describe('the open player', () => {
  async function playFile(test, path) {
    await test.savePosition(path, 100);
    const playback = playWithFakeEngine(test.services, await test.getVideo(path));
    await playback.startEngine();
    return playback;
  }

  it('saves its position for the file after a correction', async () => {
    const test = await crawlFakeShare(['Rips/Film (2019).mkv']);
    const playback = await playFile(test, 'Rips/Film (2019).mkv');

    await test.services.crawl.setDirectoryRule(
      { shareId: test.shareId, path: 'Rips' },
      'homeVideos',
    );
    playback.reportProgress(400);
    await playback.close();

    expect(await test.getPosition('Rips/Film (2019).mkv')).toBe(400);
  });

  it('saves its position for the file after a crawl has found a rename', async () => {
    const test = await crawlFakeShare(['Flim (2019).mkv']);
    const playback = await playFile(test, 'Flim (2019).mkv');

    test.share.move('Flim (2019).mkv', 'Film (2019).mkv');
    await test.crawl();
    playback.reportProgress(400);
    await playback.close();

    expect(await test.getPosition('Film (2019).mkv')).toBe(400);
  });

  it('keeps its key when only another version is renamed', async () => {
    const test = await crawlFakeShare({
      'Film (2019).mkv': { size: 200 },
      'Film (2019).avi': { size: 100 },
    });
    const playback = await playFile(test, 'Film (2019).mkv');

    test.share.move('Film (2019).avi', 'Other (2001).avi');
    await test.crawl();
    playback.reportProgress(400);
    await playback.close();

    expect(await test.getPosition('Film (2019).mkv')).toBe(400);
  });
});

describe('two episodes that swap their numbers', () => {
  const oldPaths = ['Show/S01E01 - Fog.mkv', 'Show/S01E02 - Rain.mkv'];
  const newPaths = ['Show/S01E02 - Fog.mkv', 'Show/S01E01 - Rain.mkv'];
  const crawlEpisodes = () =>
    crawlFakeShare({ [oldPaths[0]]: { size: 100 }, [oldPaths[1]]: { size: 200 } });

  async function swapNumbers(test) {
    oldPaths.forEach((path, index) => test.share.move(path, newPaths[index]));
    await test.crawl();
  }

  it('keep their own positions', async () => {
    const test = await crawlEpisodes();
    await test.savePosition(oldPaths[0], 120);

    await swapNumbers(test);

    expect(await test.getPosition(newPaths[0])).toBe(120);
    expect(await test.getPosition(newPaths[1])).toBeUndefined();
  });

  it('keep their own downloads', async () => {
    const test = await crawlEpisodes();
    await enqueueDownloads(test, oldPaths);

    await swapNumbers(test);

    expect(await listDownloadKeys(test)).toEqual(['episode:show:s1e2', 'episode:show:s1e1']);
  });
});

describe('a download of one of two versions', () => {
  const files = { 'Anna/Party (2019).mkv': { size: 100 }, 'Ben/Party (2019).mkv': { size: 200 } };

  it.each(Object.keys(files))('stays with %s when a correction separates them', async (path) => {
    const test = await crawlFakeShare(files);
    await enqueueDownloads(test, [path]);

    await test.services.crawl.setDirectoryRule({ shareId: test.shareId, path: '' }, 'homeVideos');

    expect(await listDownloadKeys(test)).toEqual([await getContentKey(test, path)]);
  });

  it('follows its file when that is renamed to another movie', async () => {
    const test = await crawlFakeShare(files);
    await enqueueDownloads(test, ['Anna/Party (2019).mkv']);

    test.share.move('Anna/Party (2019).mkv', 'Other (2001).mkv');
    await test.crawl();

    expect(await listDownloadKeys(test)).toEqual(['movie:other:2001']);
  });
});
