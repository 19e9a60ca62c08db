import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { waitUntil } from '../../../test/support/waitUntil';
import { downloads } from '../../db/schema/downloads';
import { playbackStates } from '../../db/schema/playbackStates';

async function insertDownload({ services, serverId, getVideo }, path) {
  const video = await getVideo(path);
  await services.database.insert(downloads).values({
    contentKey: video.contentKey,
    video,
    source: video.file,
    serverId,
    state: 'done',
    bytesDone: 1,
    bytesTotal: 1,
    localPath: 'downloads/1.mkv',
    createdAt: 1,
  });
}

describe('the position', () => {
  it.each([
    ['a move', 'Film (2019).mkv', 'Movies/F/Film (2019).mkv'],
    ['a corrected title', 'Flim (2019).mkv', 'Film (2019).mkv'],
    ['a corrected episode number', 'Show/S01E02.mkv', 'Show/S01E03.mkv'],
    ['the rename of a home video', 'Phone/IMG_0001.MOV', 'Family/First steps.mov'],
  ])('survives %s', async (_change, oldPath, newPath) => {
    const test = await crawlFakeShare([oldPath]);
    await test.savePosition(oldPath, 120);
    test.share.move(oldPath, newPath);
    await test.crawl();
    expect(await test.getPosition(newPath)).toBe(120);
  });

  it.each([
    ['Movies/Film.avi', 'Movies/Film.avi'],
    ['Movies/Film.avi', 'Movies/Film.1080p.mkv'],
    ['Film (2019).avi', 'Movies/Film.2019.2160p.mkv'],
    ['Show/Show 1x02.avi', 'Show/Show (2019) - S01E02 - Fog.mkv'],
  ])('survives the replacement of %s by the encode %s', async (oldPath, newPath) => {
    const test = await crawlFakeShare([oldPath]);
    await test.savePosition(oldPath, 120);
    test.share.remove(oldPath);
    test.share.addFile(newPath, { size: 9999 });
    await test.crawl();
    expect(await test.getPosition(newPath)).toBe(120);
  });

  it('follows a home video that returns elsewhere in a later crawl', async () => {
    const test = await crawlFakeShare(['Party.mp4']);
    await test.savePosition('Party.mp4', 120);
    test.share.move('Party.mp4', '#recycle/Party.mp4');
    await test.crawl();
    test.share.move('#recycle/Party.mp4', 'Family/Party.mp4');
    await test.crawl();
    expect(await test.getPosition('Family/Party.mp4')).toBe(120);
  });

  it('stays with both videos when a version turns out to be another video', async () => {
    const test = await crawlFakeShare(['Film (2019).mkv', 'Film (2019).avi']);
    await test.savePosition('Film (2019).mkv', 120);
    test.share.move('Film (2019).mkv', 'Other (2001).mkv');
    await test.crawl();
    expect(await test.getPosition('Other (2001).mkv')).toBe(120);
    expect(await test.getPosition('Film (2019).avi')).toBe(120);
  });

  it('is not given to another video when its own is deleted', async () => {
    const file = { size: 100, modifiedAt: 1000 };
    const test = await crawlFakeShare({ 'a.mp4': file, 'b.mp4': file });
    await test.savePosition('a.mp4', 120);
    test.share.remove('a.mp4');
    test.share.addFile('c.mp4');
    await test.crawl();
    test.share.addFile('d.mp4');
    await test.crawl();
    expect(await test.getPosition('b.mp4')).toBeUndefined();
  });

  it('is sent to the sync server again under its new key', async () => {
    const test = await crawlFakeShare(['Flim (2019).mkv']);
    await test.savePosition('Flim (2019).mkv', 120);
    test.share.move('Flim (2019).mkv', 'Film (2019).mkv');
    await test.crawl();
    expect(await test.services.database.select().from(playbackStates)).toMatchObject([
      { contentKey: 'movie:film:2019', isSynced: false },
    ]);
  });
});

describe('a download', () => {
  it('follows a renamed file', async () => {
    const test = await crawlFakeShare(['Flim (2019).mkv']);
    await insertDownload(test, 'Flim (2019).mkv');
    test.share.move('Flim (2019).mkv', 'Film (2019).mkv');
    await test.crawl();
    expect(await test.services.database.select().from(downloads)).toMatchObject([
      { contentKey: 'movie:film:2019', video: { title: 'Film' } },
    ]);
    expect(await test.listItems()).toHaveLength(1);
  });

  it('stays in its show when the source is deleted', async () => {
    const test = await crawlFakeShare(['Show (2020)/S01E02.mkv', 'notes.txt']);
    await insertDownload(test, 'Show (2020)/S01E02.mkv');
    test.share.remove('Show (2020)');
    await test.crawl();
    expect(await test.listVideos()).toMatchObject([
      { showKey: 'show:2020', episode: 2, file: null },
    ]);
  });

  it('is one item again when the source returns', async () => {
    const test = await crawlFakeShare(['Film (2019).mkv']);
    await insertDownload(test, 'Film (2019).mkv');
    test.share.remove('Film (2019).mkv');
    await test.crawl();
    test.share.addFile('Film (2019).mkv');
    await test.crawl();
    expect(await test.listItems()).toMatchObject([{ path: 'Film (2019).mkv', isPrimary: true }]);
  });

  it('stays in the library when its server is removed, until it is deleted', async () => {
    const test = await crawlFakeShare(['Film (2019).mkv', 'Show/S01E01.mkv']);
    await insertDownload(test, 'Film (2019).mkv');
    await test.services.crawl.start();

    await test.services.servers.removeServer(test.serverId);
    await waitUntil(async () => (await test.listShows()).length === 0);
    expect(await test.listVideos()).toMatchObject([{ title: 'Film', file: null }]);

    await test.services.database.delete(downloads);
    test.services.events.emit('downloadsChanged');
    await waitUntil(async () => (await test.listVideos()).length === 0);
  });
});
