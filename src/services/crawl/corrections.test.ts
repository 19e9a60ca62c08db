import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { waitUntil } from '../../../test/support/waitUntil';

const setRule = ({ services, shareId }, path, rule) =>
  services.crawl.setDirectoryRule({ shareId, path }, rule);

it.each([
  ['movies', 'Stuff/Cold Front.mkv', { type: 'movie', title: 'Cold Front' }],
  [
    'tv',
    'Stuff/Harbour Lights/03.mkv',
    { type: 'episode', showTitle: 'Harbour Lights', episode: 3 },
  ],
  ['homeVideos', 'Stuff/Wedding (2015).mkv', { type: 'homeVideo', title: 'Wedding' }],
])('applies the rule %s while the server is offline', async (rule, path, expected) => {
  const test = await crawlFakeShare([path]);
  test.server.isOnline = false;
  await setRule(test, 'Stuff', rule);
  expect(await test.listVideos()).toMatchObject([expected]);
});

it('applies a rule to the files of later crawls', async () => {
  const test = await crawlFakeShare(['Stuff/One.mkv']);
  await setRule(test, 'Stuff', 'movies');
  test.share.addFile('Stuff/New/Two.mkv');
  expect(await test.crawl()).toMatchObject({ added: 1, changed: 0, removed: 0 });
  expect(await test.listVideos()).toMatchObject([{ type: 'movie' }, { type: 'movie' }]);
});

it('lets the nearest rule win', async () => {
  const test = await crawlFakeShare(['Stuff/One.mkv', 'Stuff/Ours/Two.mkv']);
  await setRule(test, 'Stuff/Ours', 'homeVideos');
  await setRule(test, '', 'movies');
  expect(await test.listVideos()).toMatchObject([{ type: 'movie' }, { type: 'homeVideo' }]);
});

it('keeps the position when a rule is set and removed', async () => {
  const path = 'Stuff/Wedding (2015).mkv';
  const test = await crawlFakeShare([path]);
  await test.savePosition(path, 120);
  await setRule(test, 'Stuff', 'homeVideos');
  expect(await test.getPosition(path)).toBe(120);
  await setRule(test, 'Stuff', null);
  expect(await test.getPosition(path)).toBe(120);
});

it('neither keeps nor lists an excluded directory', async () => {
  const test = await crawlFakeShare(['Stuff/a.jpg', 'Stuff/Show/S01E01.mkv', 'Stuff 2/b.jpg']);
  await setRule(test, 'Stuff', 'excluded');
  expect(await test.listFilePaths()).toEqual(['Stuff 2/b.jpg']);
  expect(await test.listShows()).toEqual([]);

  test.smb.requests.length = 0;
  await test.crawl();
  expect(test.smb.requests.map(({ path }) => path)).not.toContain('Stuff');
});

it('indexes a directory again when its exclusion is removed', async () => {
  const test = await crawlFakeShare(['Stuff/a.jpg']);
  await setRule(test, 'Stuff', 'excluded');
  await setRule(test, 'Stuff', null);
  await waitUntil(async () => (await test.listPhotos()).length === 1);
});

it('gives an unindexed video the key that a crawl gives it', async () => {
  const test = await crawlFakeShare([]);
  await setRule(test, 'Stuff', 'movies');
  test.share.addFile('Stuff/Cold Front.mkv');
  const video = await test.services.crawl.describeVideo(test.getRemoteFile('Stuff/Cold Front.mkv'));
  await test.crawl();
  expect(video).toEqual(await test.getVideo('Stuff/Cold Front.mkv'));
});
