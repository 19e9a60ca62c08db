import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createPlaybackFixture } from '../support/playbackFixture';
import { playWithVlc } from '../support/playWithVlc';
import { VIDEO_RECIPES } from '../support/timecodeVideos';
import { waitUntil } from '../support/waitUntil';

const TEST_TIMEOUT_MS = 180_000;
const SEEK_INTERVAL_MS = 250;
jest.setTimeout(TEST_TIMEOUT_MS);

/** The fixture is 20 s long, and the buffers hold about 4 s of it. */
async function playTo40Percent() {
  const fixture = await createPlaybackFixture(VIDEO_RECIPES.highBitRate);
  const playback = await fixture.startPlayback();
  playback.session.seekTo(8);
  await playback.waitForFrame(({ second }) => second >= 8);
  return { fixture, playback };
}

describe('playback on libVLC over a failing network', () => {
  it('plays on with the same engine when the connection drops at 40%', async () => {
    const { fixture, playback } = await playTo40Percent();
    const engine = playback.getEngine();

    await fixture.proxy.dropConnections();
    await playback.waitForFrame(({ second }) => second >= 15);

    expect(playback.getEngine()).toBe(engine);
  });

  it('keeps the position when the server stays off, and continues from it on Retry', async () => {
    const { fixture, playback } = await playTo40Percent();

    await fixture.samba.kill();
    await playback.waitForPhase('failed');

    const { errorCode, positionSec } = playback.getState();
    expect(errorCode).toBe('unreachable');
    expect([...playback.phases]).toContain('reconnecting');
    expect(positionSec).toBeGreaterThanOrEqual(8);
    expect(await waitUntil(fixture.getSavedState)).toMatchObject({ finished: false });

    await fixture.samba.start();
    const nextFrame = playback.waitForFrame();
    await playback.session.retry();
    expect(Math.abs((await nextFrame).second - positionSec)).toBeLessThanOrEqual(2);
  });

  it('plays the last of 20 seeks when the server stalls for 3 s among them', async () => {
    const { fixture, playback } = await playTo40Percent();

    for (let seekIndex = 0; seekIndex < 19; seekIndex += 1) {
      if (seekIndex === 4) await fixture.proxy.stall();
      if (seekIndex === 16) await fixture.proxy.resume();
      playback.session.seekTo(8 + ((seekIndex * 5) % 8));
      await sleep(SEEK_INTERVAL_MS);
    }
    playback.session.seekTo(2);

    expect((await playback.waitForFrame(({ second }) => second < 7)).second).toBe(2);
    await playback.waitForFrame(({ second }) => second === 4);
    expect([...playback.phases]).not.toContain('failed');
  });

  it('resumes after a suspension during which the connections died silently', async () => {
    const { fixture, playback } = await playTo40Percent();
    const { adapters, services } = fixture.test;
    await services.servers.start();

    adapters.lifecycle.setForeground(false);
    await fixture.proxy.blackHoleConnections();
    adapters.lifecycle.setForeground(true);
    await playback.waitForFrame(({ second }) => second >= 15);

    expect([...playback.phases]).not.toContain('failed');
  });

  it('reports a file that was deleted after it was prefetched', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.highBitRate);
    const video = await fixture.getVideo();
    fixture.test.services.playback.prefetchVideo(video);
    await waitUntil(
      async () => (await fixture.proxy.getTrafficCounts()).downstreamByteCount > 1_000_000,
    );
    rmSync(fixture.samba.getPath(fixture.sharePath));
    await fixture.proxy.dropConnections();

    const playback = playWithVlc(fixture.test.services, video);
    await playback.waitForPhase('failed');

    expect(playback.getState().errorCode).toBe('notFound');
  });
});
