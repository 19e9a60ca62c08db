import {
  createFakePlaybackFixture,
  FILM_PATH,
  installFakeIntervals,
} from '../../../test/support/fakePlaybackFixture';
import { FAKE_MEDIA_INFO } from '../../../test/support/playWithFakeEngine';
import { waitUntil } from '../../../test/support/waitUntil';
import { STALL_TIMEOUT_MS } from '../../lib/playback/engineMonitor';

installFakeIntervals();

const waitForErrorCode = (playback) => waitUntil(() => playback.getState().errorCode);

function setStreamStatus({ smb }, changes) {
  smb.streams.forEach((stream) => Object.assign(stream.status, changes));
}

async function waitForNewEngine(playback, previous) {
  await waitUntil(
    () => (playback.getState().engine?.source ?? previous.source) !== previous.source,
  );
  return playback.getEngine();
}

describe('opening', () => {
  it.each([
    ['unreachable', (test) => (test.server.isOnline = false)],
    ['notFound', (test) => test.share.remove(FILM_PATH)],
    ['emptyFile', (test) => test.share.addFile(FILM_PATH, { size: 0 })],
  ])('fails with %s', async (errorCode, breakSource) => {
    const test = await createFakePlaybackFixture();
    breakSource(test);
    expect(await waitForErrorCode(test.openPlayback())).toBe(errorCode);
  });

  it('leaves no stream open when the player closes while it connects', async () => {
    const test = await createFakePlaybackFixture();
    let playback;
    test.smb.onRequest = ({ method }) => (method === 'openStream' ? playback.close() : undefined);
    playback = test.openPlayback();

    await waitUntil(() => test.smb.countRequests('openStream'));
    await test.close();

    expect(test.smb.streams.size).toBe(0);
    expect(playback.getState().engine).toBeNull();
  });
});

describe('decoding', () => {
  it('tries hardware, then software, then reports that it cannot decode', async () => {
    const playback = (await createFakePlaybackFixture()).openPlayback();
    const hardwareEngine = await playback.waitForEngine();
    hardwareEngine.onEvent({ type: 'failed' });
    const softwareEngine = await waitForNewEngine(playback, hardwareEngine);
    softwareEngine.onEvent({ type: 'failed' });

    expect(
      [hardwareEngine, softwareEngine].map(({ source }) => source.usesHardwareDecoding),
    ).toEqual([true, false]);
    expect(await waitForErrorCode(playback)).toBe('cannotDecode');
  });

  it('ignores the events of a replaced engine', async () => {
    const playback = (await createFakePlaybackFixture()).openPlayback();
    const hardwareEngine = await playback.waitForEngine();
    hardwareEngine.onEvent({ type: 'failed' });
    const softwareEngine = await waitForNewEngine(playback, hardwareEngine);

    hardwareEngine.onEvent({ type: 'ended' });

    expect(playback.getEngine().source).toBe(softwareEngine.source);
  });

  it('switches to software when the sound plays without a picture', async () => {
    const playback = (await createFakePlaybackFixture()).openPlayback();
    const engine = await playback.startEngine({ ...FAKE_MEDIA_INFO, hasPicture: false });

    for (let positionSec = 0.5; positionSec < 7; positionSec += 0.25) {
      engine.onEvent({ type: 'progress', positionSec, durationSec: 1000 });
      await jest.advanceTimersByTimeAsync(250);
    }

    expect((await waitForNewEngine(playback, engine)).source.usesHardwareDecoding).toBe(false);
  });

  it('times out when no engine ever reports anything', async () => {
    const playback = (await createFakePlaybackFixture()).openPlayback();
    await playback.waitForEngine();

    await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS + 2000);

    expect(await waitForErrorCode(playback)).toBe('timeout');
  });

  it('does not time out while paused', async () => {
    const playback = await (await createFakePlaybackFixture()).playTo(100);
    const { source } = playback.getEngine();
    playback.session.setPaused(true);

    await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);

    expect(playback.getEngine().source).toBe(source);
  });
});

describe('a lost connection', () => {
  it.each([
    ['ready', 'buffering'],
    ['reconnecting', 'reconnecting'],
  ])('shows a stall on a %s stream as %s', async (state, phase) => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(400);
    setStreamStatus(test, { state });

    await jest.advanceTimersByTimeAsync(2000);

    expect(playback.getState().phase).toBe(phase);
  });

  it('plays on from the buffer although the stream has failed', async () => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(400);
    setStreamStatus(test, { state: 'failed', errorCode: 'unreachable' });

    for (let positionSec = 401; positionSec < 410; positionSec += 1) {
      playback.reportProgress(positionSec);
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(playback.getState().phase).toBe('playing');
  });

  it('opens a new stream at the same position when the input ends early', async () => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(400);
    const engine = playback.getEngine();
    setStreamStatus(test, { state: 'failed', errorCode: 'unreachable' });

    engine.onEvent({ type: 'ended' });

    const { source } = await waitForNewEngine(playback, engine);
    expect(source).toMatchObject({ startPositionSec: 400, usesHardwareDecoding: true });
    expect(source.uri).not.toBe(engine.source.uri);
  });

  it('keeps the position unfinished when the reconnection fails', async () => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(400);
    test.server.isOnline = false;
    setStreamStatus(test, { state: 'failed', errorCode: 'unreachable' });

    playback.getEngine().onEvent({ type: 'ended' });

    expect(await waitForErrorCode(playback)).toBe('unreachable');
    await playback.close();
    expect(await test.getSavedState()).toMatchObject({ positionSec: 400, finished: false });
  });

  it('opens a new stream when the engine lost the proxy during a suspension', async () => {
    const test = await createFakePlaybackFixture();
    const playback = await test.playTo(400);
    const engine = playback.getEngine();
    test.adapters.lifecycle.setForeground(false);
    test.adapters.lifecycle.setForeground(true);

    engine.onEvent({ type: 'ended' });

    const { source } = await waitForNewEngine(playback, engine);
    expect(source).toMatchObject({ startPositionSec: 400, usesHardwareDecoding: true });
    expect(source.uri).not.toBe(engine.source.uri);
  });
});
