import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createFakePlaybackFixture, FILM_PATH } from '../../../test/support/fakePlaybackFixture';
import { FAKE_MEDIA_INFO } from '../../../test/support/playWithFakeEngine';
import { waitUntil } from '../../../test/support/waitUntil';

const SPANISH_TEXT = '1\n00:00:01,000 --> 00:00:02,000\n¿Qué?\n';
const FILES = {
  [FILM_PATH]: {},
  'Movies/Film (2019).es.srt': { content: Buffer.from(SPANISH_TEXT) },
};

const waitForSpanishOption = (playback) =>
  waitUntil(() => playback.getState().subtitleOptions.find(({ language }) => language === 'es'));

it('applies the chosen audio language to the next video', async () => {
  const test = await createFakePlaybackFixture();
  const first = await test.playTo(1);
  first.session.tracks.selectAudio(first.getState().audioOptions[1]);
  await first.close();

  const audioTracks = [
    { id: 7, name: 'Track 1 - [English]' },
    { id: 9, name: 'Track 2 - [French]' },
  ];
  const engine = await test.openPlayback().startEngine({ ...FAKE_MEDIA_INFO, audioTracks });

  expect(engine.audioTrackId).toBe(9);
});

it('copies the sidecar in the remembered language to a local file', async () => {
  const test = await createFakePlaybackFixture(FILES);
  await test.services.preferences.updatePreferences({ subtitleLanguage: 'es' });

  const playback = await test.playTo(1);

  const uri = await waitUntil(() => playback.getEngine().subtitle?.uri);
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe(SPANISH_TEXT);
});

it('remembers that subtitles were turned off, also for a file that selects them', async () => {
  const test = await createFakePlaybackFixture();
  const first = await test.playTo(1);
  await first.session.tracks.selectSubtitle(null);
  await first.close();

  const playback = test.openPlayback();
  await playback.startEngine({ ...FAKE_MEDIA_INFO, activeSubtitleTrackId: 3 });

  expect(await waitUntil(() => playback.getEngine().subtitle)).toEqual({ type: 'off' });
});

it('keeps the earlier subtitle when a sidecar cannot be read', async () => {
  const test = await createFakePlaybackFixture(FILES);
  const playback = await test.playTo(1);
  const spanish = await waitForSpanishOption(playback);
  const [german] = playback.getState().subtitleOptions;
  await playback.session.tracks.selectSubtitle(german);
  test.server.isOnline = false;

  await expect(playback.session.tracks.selectSubtitle(spanish)).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(playback.getState()).toMatchObject({ subtitleKey: german.key, subtitle: { trackId: 3 } });
});

it('does not list an attached sidecar a second time', async () => {
  const playback = await (await createFakePlaybackFixture(FILES)).playTo(1);
  await playback.session.tracks.selectSubtitle(await waitForSpanishOption(playback));

  const subtitleTracks = [...FAKE_MEDIA_INFO.subtitleTracks, { id: 4, name: 'Track 2' }];
  playback.getEngine().onEvent({ type: 'mediaInfo', info: { ...FAKE_MEDIA_INFO, subtitleTracks } });

  expect(playback.getState().subtitleOptions.map(({ label }) => label)).toEqual([
    'German',
    'Spanish',
  ]);
});
