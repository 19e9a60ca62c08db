import type { FakeFileList } from '../../../dev/fake-smb/fakeShare';
import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { createTestServices } from '../../../test/support/createTestServices';
import { FIXTURE_METADATA } from '../../../test/support/photos/exifFixture';
import { buildHeic } from '../../../test/support/photos/heicFixture';
import { buildJpeg } from '../../../test/support/photos/photoFixtures';
import { waitUntil } from '../../../test/support/waitUntil';
import { SmbError } from '../../lib/errors/smbError';
import { fromSortTime } from '../../lib/photos/photoTime';
import { openTimelineSequence } from './fileSequence';
import type { PhotoService } from './photoService';

const listTimeline = async (photos: PhotoService) =>
  photos.listPhotos((await photos.getTimeline()).photoIds);
const listPaths = async (photos: PhotoService) =>
  (await listTimeline(photos)).map(({ file }) => file.path);
const hasFixtureDate = async (photos: PhotoService) =>
  (await listTimeline(photos)).every(
    ({ sortTime }) => fromSortTime(sortTime) === FIXTURE_METADATA.takenAt,
  );

async function crawlPhotos(files: FakeFileList) {
  const test = await crawlFakeShare(files);
  test.smb.requests.length = 0;
  return { ...test, photos: test.services.photos };
}

describe('the timeline', () => {
  it('is empty without photos', async () => {
    const { photos } = await crawlPhotos([]);
    expect(await photos.getTimeline()).toEqual({ photoIds: [], months: [] });
  });

  it('orders by camera time, and by modification time without one', async () => {
    const { photos } = await crawlPhotos({
      'older.jpg': { content: await buildJpeg({ dateTime: '2024:03:05 09:59:59' }) },
      'zero date.jpg': {
        content: await buildJpeg({ dateTime: '0000:00:00 00:00:00' }),
        modifiedAt: Date.UTC(2024, 5, 15),
      },
      'newer.heic': { content: await buildHeic() },
      'no exif.png': { modifiedAt: Date.UTC(2020, 5, 15) },
    });
    await photos.readPendingMetadata();
    expect(await listPaths(photos)).toEqual([
      'zero date.jpg',
      'newer.heic',
      'older.jpg',
      'no exif.png',
    ]);
  });

  it('counts the photos of each month, to the second', async () => {
    const dateTimes = [
      '2024:03:01 00:00:00',
      '2024:02:29 23:59:59',
      '2024:02:01 00:00:00',
      '1965:12:31 23:59:59',
    ];
    const files = {};
    for (const [index, dateTime] of dateTimes.entries())
      files[`${index}.jpg`] = { content: await buildJpeg({ dateTime }) };
    const { photos } = await crawlPhotos(files);
    await photos.readPendingMetadata();
    expect((await photos.getTimeline()).months).toEqual([
      { startTime: Date.UTC(2024, 2), photoCount: 1 },
      { startTime: Date.UTC(2024, 1), photoCount: 2 },
      { startTime: Date.UTC(1965, 11), photoCount: 1 },
    ]);
  });

  it('keeps every photo when a server reports absurd modification times', async () => {
    const years = [1601, 2024, 30828];
    const { photos } = await crawlPhotos(
      Object.fromEntries(
        years.map((year) => [`${year}.jpg`, { modifiedAt: Date.UTC(year, 5, 15) }]),
      ),
    );
    expect((await photos.getTimeline()).months.map(({ photoCount }) => photoCount)).toEqual([
      1, 1, 1,
    ]);
  });

  it('has one entry for a RAW file and its JPEG, and for a Live Photo', async () => {
    const { photos, getRemoteFile } = await crawlPhotos([
      'IMG_1.JPG',
      'IMG_1.CR3',
      'IMG_2.HEIC',
      'IMG_2.MOV',
    ]);
    expect(await listTimeline(photos)).toMatchObject([
      { file: { path: 'IMG_2.HEIC' }, hasRaw: false, hasLiveClip: true },
      { file: { path: 'IMG_1.JPG' }, hasRaw: true, hasLiveClip: false },
    ]);
    expect(await photos.getCompanions(getRemoteFile('IMG_1.JPG'))).toEqual({
      rawFile: getRemoteFile('IMG_1.CR3'),
      liveClip: null,
    });
  });

  it('gives the viewer a window around any photo', async () => {
    const { photos, getRemoteFile } = await crawlPhotos(
      Array.from({ length: 500 }, (_, index) => `${index}.jpg`),
    );
    const sequence = await openTimelineSequence(photos, getRemoteFile('499.jpg'));
    const { files, ...fileWindow } = await sequence.loadWindow(getRemoteFile('100.jpg'));
    expect(fileWindow).toEqual({ startIndex: 199, hasEarlierFiles: true, hasLaterFiles: false });
    expect([files[0].path, files.at(-1).path]).toEqual(['300.jpg', '0.jpg']);
  });
});

describe('metadata', () => {
  it('is read in the background after a crawl, by header reads only', async () => {
    const { services, smb, shareId } = await createTestServices({
      files: { 'a.jpg': { content: await buildJpeg() } },
    });
    await services.photos.start();
    await services.crawl.crawlShare(shareId);
    await waitUntil(() => hasFixtureDate(services.photos));
    expect(smb.requests.filter(({ path }) => path === 'a.jpg')).toMatchObject([
      { method: 'openRead', priority: 'background' },
    ]);
  });

  it('waits while the player is open', async () => {
    const { services, smb, shareId } = await createTestServices({
      files: { 'a.jpg': { content: await buildJpeg() } },
    });
    await services.photos.start();
    services.events.emit('playerActivityChanged', { isActive: true });
    await services.crawl.crawlShare(shareId);
    await services.photos.readPendingMetadata();
    expect(smb.countRequests('openRead')).toBe(0);
    services.events.emit('playerActivityChanged', { isActive: false });
    await waitUntil(() => hasFixtureDate(services.photos));
  });

  it('waits while a thumbnail is being rendered', async () => {
    const { photos, services, smb } = await crawlPhotos({
      'a.jpg': { content: await buildJpeg() },
    });
    const isRendering = jest.spyOn(services.thumbnails, 'isRendering').mockReturnValue(true);
    const completion = photos.readPendingMetadata();
    await waitUntil(() => isRendering.mock.calls.length > 1);
    expect(smb.requests).toEqual([]);
    isRendering.mockRestore();
    await completion;
    expect(await hasFixtureDate(photos)).toBe(true);
  });

  it('continues when a server that went offline returns', async () => {
    const { photos, server, services, serverId } = await crawlPhotos({
      'a.jpg': { content: await buildJpeg() },
    });
    server.isOnline = false;
    await photos.start();
    await photos.readPendingMetadata();
    expect(await hasFixtureDate(photos)).toBe(false);
    server.isOnline = true;
    await services.servers.checkServer(serverId);
    await waitUntil(() => hasFixtureDate(photos));
  });

  it('is not read again from a damaged or refused file', async () => {
    const { photos, smb } = await crawlPhotos(['damaged.jpg', 'refused.jpg']);
    smb.onRequest = ({ path }) =>
      path === 'refused.jpg' ? Promise.reject(new SmbError('refused')) : undefined;
    await photos.readPendingMetadata();
    await photos.readPendingMetadata();
    expect(smb.countRequests('openRead')).toBe(2);
  });

  it('is tried again at the next launch for a file that was refused', async () => {
    const { photos, smb } = await crawlPhotos({ 'a.jpg': { content: await buildJpeg() } });
    smb.onRequest = () => Promise.reject(new SmbError('refused'));
    await photos.readPendingMetadata();
    smb.onRequest = undefined;
    await photos.start();
    await waitUntil(() => hasFixtureDate(photos));
  });

  it('survives a crawl that finds no change, and is then available offline', async () => {
    const { photos, server, crawl, getRemoteFile } = await crawlPhotos({
      'a.jpg': { content: await buildJpeg() },
    });
    await photos.readPendingMetadata();
    await crawl();
    server.isOnline = false;
    expect(await photos.getMetadata(getRemoteFile('a.jpg'))).toMatchObject(FIXTURE_METADATA);
  });

  it('is read again from a file that was edited', async () => {
    const { photos, share, crawl } = await crawlPhotos({
      'a.jpg': { content: await buildJpeg({ dateTime: '2001:01:01 01:01:01' }) },
    });
    await photos.readPendingMetadata();
    share.addFile('a.jpg', { content: await buildJpeg() });
    await crawl();
    await photos.readPendingMetadata();
    expect(await hasFixtureDate(photos)).toBe(true);
  });

  it('has only null fields for a damaged file', async () => {
    const { photos, getRemoteFile } = await crawlPhotos(['damaged.jpg']);
    await photos.readPendingMetadata();
    expect(new Set(Object.values(await photos.getMetadata(getRemoteFile('damaged.jpg'))))).toEqual(
      new Set([null]),
    );
  });

  it('is read on request from a file that is not indexed', async () => {
    const { services, getRemoteFile } = await createTestServices({
      files: { 'a.jpg': { content: await buildJpeg() } },
    });
    expect(await services.photos.getMetadata(getRemoteFile('a.jpg'))).toMatchObject(
      FIXTURE_METADATA,
    );
  });
});
