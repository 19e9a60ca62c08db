import { truncateSync, statSync } from 'node:fs';
import { downloadVideo } from '../support/downloads';
import { createPlaybackFixture } from '../support/playbackFixture';
import { playWithVlc } from '../support/playWithVlc';
import { VIDEO_RECIPES } from '../support/timecodeVideos';
import { waitUntil } from '../support/waitUntil';

const TEST_TIMEOUT_MS = 180_000;
jest.setTimeout(TEST_TIMEOUT_MS);

const ENGLISH_SUBTITLES = '1\n00:00:00,000 --> 00:01:39,000\n████████████████\n';

describe('playback on libVLC through the proxy and Samba', () => {
  it('acceptance check 6: an HEVC MKV plays, and a seek to the midpoint shows the frame there', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.hevcMkv);
    const playback = await fixture.startPlayback();
    expect(playback.frames[0].second).toBe(0);

    const { second: secondAtSeek } = playback.frames.at(-1);
    playback.session.seekTo(playback.getState().durationSec / 2);

    expect((await playback.waitForFrame(({ second }) => second > secondAtSeek + 20)).second).toBe(
      50,
    );
    await playback.waitForFrame(({ second }) => second > 50);
  });

  it('acceptance check 7: a movie stopped at 40% is in Continue Watching after a relaunch and resumes there', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.hevcMkv);
    await fixture.test.services.crawl.crawlShare(fixture.test.shareId);
    const playback = await fixture.startPlayback();
    playback.session.seekTo(40);
    await playback.waitForFrame(({ second }) => second >= 40);
    await playback.close();

    const services = await fixture.test.relaunch();
    const [item] = await services.library.listContinueWatching();
    const firstFrame = await playWithVlc(services, item.video).waitForFrame();

    expect(Math.abs(firstFrame.second - 40)).toBeLessThanOrEqual(5);
  });

  it('acceptance check 8: playback repeats from 10 s to 20 s until the loop is cleared', async () => {
    const playback = await (await createPlaybackFixture(VIDEO_RECIPES.hevcMkv)).startPlayback();
    const { session, frames } = playback;
    session.seekTo(10);
    session.tapLoop();
    session.seekTo(20);
    session.tapLoop();
    await playback.waitForFrame(({ second }) => second >= 10 && second < 15);
    const firstLoopFrameIndex = frames.length;

    for (let repeatCount = 0; repeatCount < 3; repeatCount += 1) {
      await playback.waitForFrame(({ second }) => second >= 18);
      await playback.waitForFrame(({ second }) => second <= 11);
    }
    const seconds = frames.slice(firstLoopFrameIndex).map(({ second }) => second);
    session.tapLoop();

    expect(Math.min(...seconds)).toBeGreaterThanOrEqual(9);
    expect(Math.max(...seconds)).toBeLessThanOrEqual(21);
    await playback.waitForFrame(({ second }) => second >= 23);
  });

  it.each(['mp4WithLeadingIndex', 'mp4WithTrailingIndex', 'avi', 'mpegTs'])(
    'plays, seeks and resumes %s with no frame from the start',
    async (recipeName) => {
      const fixture = await createPlaybackFixture(VIDEO_RECIPES[recipeName]);
      const playback = await fixture.startPlayback();
      expect(playback.getState().durationSec).toBeCloseTo(100, 0);

      playback.session.seekTo(60);
      const seekFrame = await playback.waitForFrame(({ second }) => second > 30);
      await playback.close();
      const [resumeFrame] = (await fixture.startPlayback()).frames;

      expect(Math.abs(seekFrame.second - 60)).toBeLessThanOrEqual(2);
      expect(Math.abs(resumeFrame.second - 60)).toBeLessThanOrEqual(5);
    },
  );

  it('marks a video finished when it plays to its end', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.hevcMkv);
    const playback = await fixture.startPlayback();

    playback.session.seekTo(98);
    await playback.waitForPhase('ended');
    await playback.close();

    expect(await fixture.getSavedState()).toMatchObject({ finished: true });
  });

  it('decodes in software when hardware decoding is turned off', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.hevcMkv);
    await fixture.test.services.preferences.updatePreferences({ usesHardwareDecoding: false });

    const playback = await fixture.startPlayback();

    expect(playback.getState().engine.source.usesHardwareDecoding).toBe(false);
    await playback.waitForFrame(({ second }) => second > 0);
  });

  it('plays a download with its sidecar while the server is off', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.mp4WithTrailingIndex);
    fixture.samba.writeFile(fixture.sharePath.replace(/mp4$/, 'srt'), ENGLISH_SUBTITLES);
    const { services } = fixture.test;
    await services.downloads.start();
    await downloadVideo(services, await fixture.getVideo());
    await fixture.samba.stop();

    const playback = await fixture.startPlayback();

    expect(playback.getState().isDownloaded).toBe(true);
    await playback.waitForFrame(({ hasSubtitle }) => hasSubtitle);
  });
});

describe('tracks on libVLC', () => {
  it('selects the remembered audio language', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.twoAudioTracks);
    await fixture.test.services.preferences.updatePreferences({ audioLanguage: 'fr' });

    const playback = await fixture.startPlayback();

    const engine = playback.getEngine();
    const frenchTrack = await waitUntil(() =>
      engine.readMediaInfo().audioTracks.find(({ name }) => name.includes('French')),
    );
    await waitUntil(() => engine.readMediaInfo().activeAudioTrackId === frenchTrack.id);
    expect(playback.getState().audioOptions.map(({ label }) => label)).toEqual([
      'English',
      'French',
    ]);
  });

  it('draws a sidecar subtitle, hides it and draws it again', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.hevcMkv);
    fixture.samba.writeFile('Movies/Subs/2_English.srt', ENGLISH_SUBTITLES);
    const playback = await fixture.startPlayback();
    const option = await waitUntil(() => playback.getState().subtitleOptions[0]);

    for (const selection of [option, null, option]) {
      await playback.session.tracks.selectSubtitle(selection);
      await playback.waitForFrame(({ hasSubtitle }) => hasSubtitle === (selection !== null));
    }

    expect(playback.getState().subtitleOptions.map(({ label }) => label)).toEqual(['English']);
  });
});

describe('damaged files on libVLC', () => {
  async function playUntilFailure(fixture) {
    const playback = playWithVlc(fixture.test.services, await fixture.getVideo());
    await playback.waitForPhase('failed');
    await playback.close();
    return playback.getState().errorCode;
  }

  function truncateVideo({ samba, sharePath }, keptRatio) {
    const filePath = samba.getPath(sharePath);
    truncateSync(filePath, Math.floor(statSync(filePath).size * keptRatio));
  }

  it('reports an empty file', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.hevcMkv);
    truncateVideo(fixture, 0);
    expect(await playUntilFailure(fixture)).toBe('emptyFile');
  });

  it('reports an MP4 that lost its trailing index', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.mp4WithTrailingIndex);
    truncateVideo(fixture, 0.5);
    expect(await playUntilFailure(fixture)).toBe('cannotDecode');
  });

  it('reports a file that holds no video', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.hevcMkv);
    fixture.samba.writeFile(fixture.sharePath, 'not a video\n'.repeat(1000));
    expect(await playUntilFailure(fixture)).toBe('cannotDecode');
  });

  it('reports a truncated MKV where it stops, and does not mark it finished', async () => {
    const fixture = await createPlaybackFixture(VIDEO_RECIPES.hevcMkv);
    truncateVideo(fixture, 0.05);
    expect(await playUntilFailure(fixture)).toBe('incomplete');
    expect(await fixture.getSavedState()).toMatchObject({ finished: false });
  });
});
