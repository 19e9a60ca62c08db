import { downloadVideo } from '../../../test/support/downloads';
import { createFakePlaybackFixture } from '../../../test/support/fakePlaybackFixture';
import { playWithFakeEngine } from '../../../test/support/playWithFakeEngine';
import { waitUntil } from '../../../test/support/waitUntil';
import { playbackStates } from '../../db/schema/playbackStates';

describe('prefetching', () => {
  it('hands the prefetched stream to the player', async () => {
    const test = await createFakePlaybackFixture();
    test.services.playback.prefetchVideo(test.video);

    await test.openPlayback().waitForEngine();

    expect(test.smb.countRequests('openStream')).toBe(1);
  });

  it('closes the stream when its last holder releases it', async () => {
    const test = await createFakePlaybackFixture();
    const releases = [1, 2].map(() => test.services.playback.prefetchVideo(test.video));
    await waitUntil(() => test.smb.streams.size);

    releases.forEach((release) => release());

    await waitUntil(() => test.smb.streams.size === 0);
    expect(test.smb.countRequests('openStream')).toBe(1);
  });

  it('postpones other prefetches until the player closes', async () => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(100);
    test.services.playback.prefetchVideo(test.video);
    await waitUntil(() => test.smb.countRequests('list'));
    expect(test.smb.countRequests('openStream')).toBe(1);

    await playback.close();

    await waitUntil(() => test.smb.countRequests('openStream') === 2);
  });

  it('replaces a prefetched stream that has failed', async () => {
    const test = await createFakePlaybackFixture();
    test.services.playback.prefetchVideo(test.video);
    const stream = await waitUntil(() => [...test.smb.streams.values()][0]);
    stream.status.state = 'failed';

    await test.openPlayback().waitForEngine();

    expect([...test.smb.streams.values()]).toEqual([
      expect.objectContaining({ status: expect.objectContaining({ state: 'ready' }) }),
    ]);
  });

  it('prefetches the next episode near the end, for the session that follows', async () => {
    const paths = ['Show/S01E01.mkv', 'Show/S01E02.mkv'];
    const test = await createFakePlaybackFixture(paths, paths[0]);
    await test.services.crawl.crawlShare(test.shareId);
    const listOpenedPaths = () =>
      test.smb.requests.filter(({ method }) => method === 'openStream').map(({ path }) => path);
    const playback = await test.playTo(500);
    const nextVideo = await waitUntil(() => playback.getState().nextVideo);
    expect(listOpenedPaths()).toEqual([paths[0]]);

    playback.reportProgress(945);
    await waitUntil(() => listOpenedPaths().length === 2);
    void playback.close();
    await playWithFakeEngine(test.services, nextVideo).waitForEngine();

    expect(listOpenedPaths()).toEqual(paths);
  });
});

describe('sessions', () => {
  it('plays the download although the server is reachable', async () => {
    const test = await createFakePlaybackFixture();
    await test.services.downloads.start();
    const localCopy = await downloadVideo(test.services, test.video);

    const { source } = await test.openPlayback().waitForEngine();

    expect(source.uri).toBe(test.adapters.files.getUri(localCopy.video));
  });

  it('announces one period of activity across two overlapping sessions', async () => {
    const test = await createFakePlaybackFixture();
    const onActivity = jest.fn();
    test.services.events.on('playerActivityChanged', onActivity);

    const closing = test.openPlayback().close();
    const second = test.openPlayback();
    await closing;
    await second.close();

    expect(onActivity.mock.calls).toEqual([[{ isActive: true }], [{ isActive: false }]]);
  });
});

describe('setWatched', () => {
  it.each([true, false])(
    'sets finished to %s, resets the position and keeps the duration',
    async (isWatched) => {
      const test = await createFakePlaybackFixture();
      await (await test.playTo(400)).close();

      await test.services.playback.setWatched([test.video.contentKey], isWatched);

      expect(await test.getSavedState()).toMatchObject({
        finished: isWatched,
        positionSec: 0,
        durationSec: 1000,
      });
    },
  );

  it('supersedes a synced row whose timestamp is in the future', async () => {
    const test = await createFakePlaybackFixture();
    const { contentKey } = test.video;
    const updatedAt = Date.now() + 3_600_000;
    await test.services.database.insert(playbackStates).values({
      contentKey,
      positionSec: 50,
      durationSec: 100,
      finished: false,
      updatedAt,
      isSynced: true,
    });

    await test.services.playback.setWatched([contentKey], true);

    expect(await test.getSavedState()).toMatchObject({ updatedAt: updatedAt + 1, isSynced: false });
  });
});
