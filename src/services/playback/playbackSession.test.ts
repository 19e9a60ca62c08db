import {
  createFakePlaybackFixture,
  installFakeIntervals,
} from '../../../test/support/fakePlaybackFixture';
import { waitUntil } from '../../../test/support/waitUntil';

installFakeIntervals();

describe('saving the position', () => {
  it('saves every 5 s, as a row that awaits sync', async () => {
    const test = await createFakePlaybackFixture();
    const onChange = jest.fn();
    test.services.events.on('playbackStateChanged', onChange);
    await test.playTo(100);

    jest.advanceTimersByTime(4999);
    expect(await test.getSavedState()).toBeUndefined();
    jest.advanceTimersByTime(1);

    await waitUntil(() => onChange.mock.calls.length);
    expect(onChange).toHaveBeenCalledWith({ origin: 'local' });
    expect(await test.getSavedState()).toMatchObject({
      positionSec: 100,
      durationSec: 1000,
      finished: false,
      isSynced: false,
    });
  });

  it('saves on exit, also for a file that is not indexed', async () => {
    const test = await createFakePlaybackFixture();
    await (await test.playTo(400)).close();
    expect(await test.getSavedState()).toMatchObject({ positionSec: 400 });
  });

  it('pauses and saves in the background, and plays again on foreground', async () => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(200);

    test.adapters.lifecycle.setForeground(false);
    expect(playback.getEngine().isPaused).toBe(true);
    expect(await waitUntil(test.getSavedState)).toMatchObject({ positionSec: 200 });

    test.adapters.lifecycle.setForeground(true);
    expect(playback.getEngine().isPaused).toBe(false);
  });

  it('stays paused on foreground when the user had paused', async () => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(200);
    playback.session.setPaused(true);

    test.adapters.lifecycle.setForeground(false);
    test.adapters.lifecycle.setForeground(true);

    expect(playback.getEngine().isPaused).toBe(true);
  });

  it.each([
    ['duration 0', 500, 0],
    ['a position past the end', 5000, 1000],
    ['a negative position', -1, 1000],
    ['NaN', NaN, 1000],
  ])('does not save a report with %s', async (_description, positionSec, durationSec) => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(100);

    playback.reportProgress(positionSec, durationSec);
    await playback.close();

    expect(await test.getSavedState()).toMatchObject({ positionSec: 100, durationSec: 1000 });
  });

  it('keeps the earlier position when the player closes before its first frame', async () => {
    const test = await createFakePlaybackFixture();
    await (await test.playTo(400)).close();

    const playback = test.openPlayback(true);
    await playback.waitForEngine();
    playback.reportProgress(0);
    await playback.close();

    expect(await test.getSavedState()).toMatchObject({ positionSec: 400 });
  });

  it('marks the video finished at 95%', async () => {
    const test = await createFakePlaybackFixture();
    await (await test.playTo(950)).close();
    expect(await test.getSavedState()).toMatchObject({ finished: true });
  });
});

describe('resuming', () => {
  it.each([
    [30, 0],
    [31, 31],
    [949, 949],
    [950, 0],
  ])('after a stop at %d s starts at %d s', async (savedSec, expectedSec) => {
    const test = await createFakePlaybackFixture();
    await (await test.playTo(savedSec)).close();

    const { source } = await test.openPlayback().waitForEngine();

    expect(source.startPositionSec).toBe(expectedSec);
  });

  it('ignores a report from the start of the file while the engine moves to the saved position', async () => {
    const test = await createFakePlaybackFixture();
    await (await test.playTo(400)).close();
    const playback = test.openPlayback();
    await playback.waitForEngine();

    playback.reportProgress(0.2);
    await playback.close();

    expect(await test.getSavedState()).toMatchObject({ positionSec: 400 });
  });
});

describe('commands', () => {
  it('adds up quick skips although stale reports arrive between them', async () => {
    const playback = await (await createFakePlaybackFixture()).playTo(100);

    playback.session.seekBy(10);
    playback.reportProgress(100.25);
    playback.session.seekBy(10);

    expect(playback.getEngine().seekRequest.positionSec).toBe(120);
  });

  it('requests a new seek to A each time playback reaches B', async () => {
    const playback = await (await createFakePlaybackFixture()).playTo(10);
    playback.session.tapLoop();
    playback.reportProgress(20);
    playback.session.tapLoop();

    const requests = [1, 2, 3].map(() => {
      [10.1, 20.1, 20.3].forEach((positionSec) => playback.reportProgress(positionSec));
      return playback.getEngine().seekRequest;
    });

    expect(requests.map(({ positionSec }) => positionSec)).toEqual([10, 10, 10]);
    expect(new Set(requests.map(({ id }) => id)).size).toBe(3);
  });

  it('restarts the engine at A when the input ends before B is reported', async () => {
    const playback = await (await createFakePlaybackFixture()).playTo(990);
    playback.session.tapLoop();
    playback.reportProgress(999.9);
    playback.session.tapLoop();

    playback.getEngine().onEvent({ type: 'ended' });

    expect(playback.getEngine().source.startPositionSec).toBe(990);
  });

  it('holds back the rate until the engine has started', async () => {
    const playback = (await createFakePlaybackFixture()).openPlayback();
    playback.session.setRate(1.5);

    expect((await playback.waitForEngine()).rate).toBe(1);
    expect((await playback.startEngine()).rate).toBe(1.5);
  });

  it('shows as paused after an interruption by the system', async () => {
    const playback = await (await createFakePlaybackFixture()).playTo(100);
    playback.getEngine().onEvent({ type: 'interrupted' });
    expect(playback.getState().isPaused).toBe(true);
  });
});
