import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { createTestServices } from '../../../test/support/createTestServices';
import { readIndex } from '../../../test/support/libraryIndex';
import { waitUntil } from '../../../test/support/waitUntil';
import { selectShare, updateShare } from '../../db/queries/servers';
import { mediaItems } from '../../db/schema/mediaItems';
import { MAX_DEPTH, MAX_PATH_LENGTH } from '../../lib/crawl/scope';

const MINUTE_MS = 60_000;

/** Holds the listing of `path` until the returned function is called. */
function holdListing(smb, path) {
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  smb.onRequest = (request) => (request.path === path ? gate : undefined);
  return release;
}

describe('an incremental crawl', () => {
  it('counts added, changed and removed files but not directories', async () => {
    const test = await crawlFakeShare(['A/a.mkv', 'A/b.jpg', 'B/c.txt']);
    test.share.addFiles(['A/a.mkv', 'C/d.mkv', 'C/e.srt']);
    test.share.remove('B');
    expect(await test.crawl()).toMatchObject({ added: 2, changed: 1, removed: 1 });
  });

  it('does not classify an unchanged file again when its directory changes', async () => {
    const test = await crawlFakeShare(['Film (2019).mkv']);
    await test.services.database.update(mediaItems).set({ title: 'Stored title' });
    test.share.addFile('Other (2001).mkv');
    await test.crawl();
    expect(await test.getVideo('Film (2019).mkv')).toMatchObject({ title: 'Stored title' });
  });

  it('announces no index change when nothing changed', async () => {
    const test = await crawlFakeShare(['A/a.mkv']);
    const listener = jest.fn();
    test.services.events.on('indexChanged', listener);
    await test.crawl();
    expect(listener).not.toHaveBeenCalled();
  });

  it('handles a directory that is replaced by a file of the same name', async () => {
    const test = await crawlFakeShare(['Film (2019).mkv/inner.mp4']);
    test.share.remove('Film (2019).mkv');
    test.share.addFile('Film (2019).mkv');
    expect(await test.crawl()).toMatchObject({ added: 1, removed: 1 });
    expect(await test.listFilePaths()).toEqual(['Film (2019).mkv']);
  });

  it('leaves the rest of the share alone when it is limited to a subtree', async () => {
    const test = await crawlFakeShare(['A/a.mkv', 'B/b.mkv']);
    test.share.addFiles(['A/new.mkv', 'B/new.mkv']);
    await test.services.crawl.crawlShare(test.shareId, 'A');
    expect(await test.listFilePaths()).toEqual(['A/a.mkv', 'A/new.mkv', 'B/b.mkv']);
  });
});

describe('a running crawl', () => {
  it('shows items and progress before it ends', async () => {
    const { services, smb, shareId } = await createTestServices({
      files: ['Show/S01E01.mkv', 'Slow/a.mkv'],
    });
    const release = holdListing(smb, 'Slow');
    const crawl = services.crawl.crawlShare(shareId);
    await waitUntil(async () => (await readIndex(services).listShows()).length === 1);
    await waitUntil(() => services.crawl.getProgress()[0]?.videoCount === 1);
    release();
    await crawl;
    expect(services.crawl.getProgress()).toEqual([]);
  });

  it('is joined by a second request', async () => {
    const { services, smb, shareId } = await createTestServices({ files: ['a.mkv'] });
    await Promise.all([services.crawl.crawlShare(shareId), services.crawl.crawlAllShares()]);
    expect(smb.countRequests('list')).toBe(1);
  });

  it('fails without removing anything when a batch cannot be written', async () => {
    const test = await crawlFakeShare(['a.mkv']);
    test.share.remove('a.mkv');
    test.share.addFiles(Array.from({ length: 8000 }, (_, index) => `${index % 100}/${index}.txt`));
    jest
      .spyOn(test.services.database, 'runTransaction')
      .mockRejectedValue(new Error('database or disk is full'));
    await expect(test.crawl()).rejects.toThrow('disk is full');
    expect(await test.listFilePaths()).toEqual(['a.mkv']);
  });

  it('lists at background priority', async () => {
    const { smb } = await crawlFakeShare(['A/a.mkv']);
    expect(
      smb.requests.filter(({ method }) => method === 'list').map(({ priority }) => priority),
    ).toEqual(['background', 'background']);
  });

  it('removes the preview of a large directory whose last page has .nomedia', async () => {
    const test = await crawlFakeShare([
      ...Array.from({ length: 600 }, (_, index) => `A/${index}.jpg`),
      'A/.nomedia',
    ]);
    expect(await test.listFilePaths()).toEqual([]);
  });
});

describe('limits', () => {
  it('reports a directory that is too deep and indexes the rest', async () => {
    const deepestPath = Array(MAX_DEPTH).fill('d').join('/');
    const test = await crawlFakeShare([`${deepestPath}/a.mkv`, `${deepestPath}/d/b.mkv`]);
    expect(test.firstResult.failedDirectories).toEqual([
      { path: `${deepestPath}/d`, reason: 'tooDeep' },
    ]);
    expect(await test.listFilePaths()).toEqual([`${deepestPath}/a.mkv`]);
  });

  it('reports a path that is too long and indexes the rest', async () => {
    const longPath = `A/${'n'.repeat(MAX_PATH_LENGTH)}.mkv`;
    const test = await crawlFakeShare([longPath, 'A/a.mkv']);
    expect(test.firstResult.failedDirectories).toEqual([{ path: longPath, reason: 'pathTooLong' }]);
    expect(await test.listFilePaths()).toEqual(['A/a.mkv']);
  });
});

describe('automatic crawls', () => {
  it.each([
    [14, 0],
    [16, 1],
  ])(
    'on foreground %i minutes after the last crawl, runs %i',
    async (minuteCount, expectedCount) => {
      const test = await crawlFakeShare(['a.mkv']);
      const { crawl, database } = test.services;
      await crawl.start();
      test.adapters.lifecycle.setForeground(false);
      await updateShare(database, test.shareId, {
        lastCrawlAt: Date.now() - minuteCount * MINUTE_MS,
      });
      const finishedCrawls = [];
      test.services.events.on('crawlFinished', (event) => finishedCrawls.push(event));

      test.adapters.lifecycle.setForeground(true);
      await waitUntil(() => finishedCrawls.length === expectedCount);
      await crawl.stop();
      expect(test.smb.countRequests('list')).toBe(1 + expectedCount);
    },
  );

  it('resumes an interrupted crawl on launch', async () => {
    const test = await crawlFakeShare(['a.mkv']);
    await updateShare(test.services.database, test.shareId, { crawlState: 'crawling' });
    test.share.addFile('b.mkv');
    await test.services.crawl.start();
    await waitUntil(async () => (await test.listVideos()).length === 2);
  });

  it('repeats a failed crawl when the server is back', async () => {
    const test = await crawlFakeShare(['a.mkv']);
    await test.services.crawl.start();
    test.server.isOnline = false;
    await expect(test.crawl()).rejects.toMatchObject({ code: 'unreachable' });

    test.server.isOnline = true;
    await test.services.servers.checkServer(test.serverId);
    await waitUntil(
      async () => (await selectShare(test.services.database, test.shareId)).crawlState === 'idle',
    );
  });

  it('drops the index of a deselected share and crawls a newly selected one', async () => {
    const test = await crawlFakeShare(['Show/S01E01.mkv']);
    test.server.addShare('Other', ['Film (2019).mkv']);
    await test.services.crawl.start();
    await test.services.servers.selectShares(test.serverId, [
      { name: 'Other', selected: true, encrypted: false },
    ]);
    await waitUntil(async () => (await test.listFilePaths()).join() === 'Film (2019).mkv');
    await waitUntil(async () => (await test.listShows()).length === 0);
  });
});
