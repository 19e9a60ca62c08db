import { addCleanup } from '../../../test/support/cleanup';
import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { createTestServices } from '../../../test/support/createTestServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { LIST_PAGE_SIZE } from '../../platform/smb';

const LARGE_DIRECTORY_NAMES = Array.from(
  { length: LIST_PAGE_SIZE * 2 + 100 },
  (_, index) => `file ${index}.txt`,
);

function openDirectory(test, path = '') {
  const snapshots = [];
  const directory = test.services.browse.openDirectory(
    { shareId: test.shareId, path },
    (snapshot) => snapshots.push(snapshot),
  );
  addCleanup(directory.close);
  async function waitForState(state) {
    const snapshot = await waitUntil(() => snapshots.at(-1)?.state === state && snapshots.at(-1));
    return { ...snapshot, names: snapshot.entries.map(({ name }) => name) };
  }
  return { ...directory, snapshots, waitForState };
}

/** Holds every request after the first `allowedCount`. Returns the function that releases them. */
function holdRequests(test, allowedCount = 0) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let requestCount = 0;
  test.smb.onRequest = () => ((requestCount += 1) > allowedCount ? released : undefined);
  return release;
}

describe('an unindexed directory', () => {
  it('shows its first page before the second has arrived', async () => {
    const test = await createTestServices({ files: LARGE_DIRECTORY_NAMES });
    const release = holdRequests(test, 1);
    const { snapshots } = openDirectory(test);
    await waitUntil(() => snapshots.at(-1)?.entries.length);
    expect(snapshots.at(-1).state).toBe('loading');
    expect(snapshots.at(-1).entries).toHaveLength(LIST_PAGE_SIZE);
    release();
  });

  it('merges all pages in natural order', async () => {
    const test = await createTestServices({ files: [...LARGE_DIRECTORY_NAMES].reverse() });
    expect((await openDirectory(test).waitForState('complete')).names).toEqual(
      LARGE_DIRECTORY_NAMES,
    );
  });

  it('requests no more pages after it is closed', async () => {
    const test = await createTestServices({ files: LARGE_DIRECTORY_NAMES });
    const directory = openDirectory(test);
    test.smb.onRequest = directory.close;
    await directory.refresh();
    expect(test.smb.countRequests('list')).toBe(1);
  });

  it('fails with unreachable, then lists by itself when the server recovers', async () => {
    const test = await createTestServices({ files: ['a.txt'] });
    test.server.isOnline = false;
    const directory = openDirectory(test);
    expect((await directory.waitForState('failed')).errorCode).toBe('unreachable');

    test.server.isOnline = true;
    await test.services.servers.checkServer(test.serverId);
    expect((await directory.waitForState('complete')).names).toEqual(['a.txt']);
  });
});

describe('an indexed directory', () => {
  it("shows the index before the server answers, then the server's listing", async () => {
    const test = await createCrawledLibrary(['Clips/old.mkv']);
    test.share.move('Clips/old.mkv', 'Clips/new.mkv');
    const release = holdRequests(test);
    const directory = openDirectory(test, 'Clips');
    expect((await directory.waitForState('refreshing')).names).toEqual(['old.mkv']);
    release();
    expect((await directory.waitForState('complete')).names).toEqual(['new.mkv']);
  });

  it('keeps every indexed page while the server is offline', async () => {
    const test = await createCrawledLibrary(LARGE_DIRECTORY_NAMES);
    test.server.isOnline = false;
    expect(await openDirectory(test).waitForState('failed')).toMatchObject({
      errorCode: 'unreachable',
      names: LARGE_DIRECTORY_NAMES,
    });
  });

  it('drops the indexed entries when the directory no longer exists', async () => {
    const test = await createCrawledLibrary(['Clips/old.mkv']);
    test.share.remove('Clips');
    expect(await openDirectory(test, 'Clips').waitForState('failed')).toMatchObject({
      errorCode: 'notFound',
      names: [],
    });
  });

  it('lists what the crawl skips', async () => {
    const test = await createCrawledLibrary(['a.mkv', '.hidden', '@eaDir/thumb.jpg']);
    expect((await openDirectory(test).waitForState('complete')).names).toEqual([
      '@eaDir',
      '.hidden',
      'a.mkv',
    ]);
  });
});

describe('listMediaFiles', () => {
  const FILES = ['Trip/10.jpg', 'Trip/2.mov', 'Trip/1.gif', 'Trip/notes.txt', 'Trip/raw.jpg/3.jpg'];

  it('lists photos, images and videos in natural order', async () => {
    const test = await createTestServices({ files: FILES });
    const files = await test.services.browse.listMediaFiles({
      shareId: test.shareId,
      path: 'Trip',
    });
    expect(files).toEqual(['Trip/1.gif', 'Trip/2.mov', 'Trip/10.jpg'].map(test.getRemoteFile));
  });

  it('sends no request for a directory that is open', async () => {
    const test = await createTestServices({ files: FILES });
    await openDirectory(test, 'Trip').waitForState('complete');
    await test.services.browse.listMediaFiles({ shareId: test.shareId, path: 'Trip' });
    expect(test.smb.countRequests('list')).toBe(1);
  });
});
