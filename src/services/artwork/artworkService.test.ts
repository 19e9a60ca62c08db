import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { downloadVideo } from '../../../test/support/downloads';
import { drawPicture, inspectPicture } from '../../../test/support/photos/pictures';
import { waitUntil } from '../../../test/support/waitUntil';
import { selectVideo } from '../../db/queries/videos';
import type { FrameRequest } from '../../platform/imaging';

const MOVIE = 'Movies/Film (2019)/Film (2019).mkv';
const POSTER = 'Movies/Film (2019)/poster.jpg';
const FANART = 'Movies/Film (2019)/fanart.jpg';
const EPISODES = ['TV/Show/Season 1/Show S01E01.mkv', 'TV/Show/Season 1/Show S01E02.mkv'];
const FRAME_WIDTH = 640;

/** Each image is recognised by its width. */
async function createArtworkTest(videoPaths: string[], imageWidths: Record<string, number> = {}) {
  const files = Object.fromEntries(videoPaths.map((path) => [path, {}]));
  for (const [path, width] of Object.entries(imageWidths))
    files[path] = { content: await drawPicture({ width, height: 300 }) };
  const test = await crawlFakeShare(files);
  const extractFrame = jest.fn(async ({ destination }: FrameRequest) => {
    await test.adapters.files.writeFile(
      destination,
      await drawPicture({ width: FRAME_WIDTH, height: 360 }),
    );
    return { width: 1920, height: 1080, durationSec: 5400 };
  });
  test.adapters.videoProbe.extractFrame = extractFrame;
  const { artwork, crawl, database, downloads } = test.services;
  const video = await crawl.describeVideo(test.getRemoteFile(videoPaths.at(-1)));

  async function getArtworkWidth(...parameters: Parameters<typeof artwork.getArtwork>) {
    const result = await artwork.getArtwork(...parameters);
    return result && (await inspectPicture(result.uri)).width;
  }

  async function completeDownload() {
    await downloads.start();
    await downloadVideo(test.services, video);
    await downloads.stop();
  }

  async function takeServerOffline() {
    test.server.isOnline = false;
    await test.services.servers.checkServer(test.serverId);
  }

  const getDuration = async () => (await selectVideo(database, video.contentKey)).durationSec;
  return {
    ...test,
    artwork,
    video,
    extractFrame,
    getArtworkWidth,
    completeDownload,
    takeServerOffline,
    getDuration,
  };
}

it('uses the sidecar of each shape', async () => {
  const { video, getArtworkWidth } = await createArtworkTest([MOVIE], {
    [POSTER]: 200,
    [FANART]: 500,
  });
  expect([
    await getArtworkWidth({ video }, 'poster'),
    await getArtworkWidth({ video }, 'landscape'),
  ]).toEqual([200, 500]);
});

it('extracts one frame at 10% for both shapes when there is no sidecar', async () => {
  const { video, artwork, extractFrame } = await createArtworkTest([MOVIE]);
  const poster = await artwork.getArtwork({ video }, 'poster');
  expect(await artwork.getArtwork({ video }, 'landscape')).toMatchObject({
    origin: 'frame',
    uri: poster.uri,
  });
  expect(extractFrame.mock.calls).toMatchObject([[{ positionRatio: 0.1 }]]);
});

it('adds a blurred copy to a frame that serves as a poster', async () => {
  const { video, artwork } = await createArtworkTest([MOVIE]);
  const { blurredUri } = await artwork.getArtwork({ video }, 'poster');
  expect((await inspectPicture(blurredUri)).width).toBe(12);
});

it('stores the duration that came with a frame', async () => {
  const { video, artwork, getDuration } = await createArtworkTest([MOVIE]);
  await artwork.getArtwork({ video }, 'poster');
  expect(await getDuration()).toBe(5400);
});

it('reads the duration of a movie with sidecars only once its landscape image is requested', async () => {
  const { video, artwork, extractFrame, getDuration } = await createArtworkTest([MOVIE], {
    [POSTER]: 200,
    [FANART]: 500,
  });
  await artwork.getArtwork({ video }, 'poster');
  expect(extractFrame).not.toHaveBeenCalled();
  await artwork.getArtwork({ video }, 'landscape');
  expect(await waitUntil(getDuration)).toBe(5400);
});

it('falls back to a frame when the sidecar is damaged', async () => {
  const { video, share, crawl, getArtworkWidth } = await createArtworkTest([MOVIE]);
  share.addFile(POSTER, { content: 'damaged' });
  await crawl();
  expect(await getArtworkWidth({ video }, 'poster')).toBe(FRAME_WIDTH);
});

it('shows a poster that was replaced on the server', async () => {
  const { video, share, crawl, getArtworkWidth } = await createArtworkTest([MOVIE], {
    [POSTER]: 200,
  });
  await getArtworkWidth({ video }, 'poster');
  share.addFile(POSTER, { content: await drawPicture({ width: 220, height: 300 }) });
  await crawl();
  expect(await getArtworkWidth({ video }, 'poster')).toBe(220);
});

it('gives an episode the poster of its show', async () => {
  const { video, getArtworkWidth } = await createArtworkTest(EPISODES, {
    'TV/Show/poster.jpg': 200,
  });
  expect(await getArtworkWidth({ video }, 'poster')).toBe(200);
});

it('gives a show without a poster the frame of its first episode', async () => {
  const { video, smb, artwork } = await createArtworkTest([
    'TV/Show/Specials/Show S00E01.mkv',
    ...EPISODES,
  ]);
  await artwork.getArtwork({ showKey: video.showKey }, 'poster');
  expect(smb.requests.filter(({ method }) => method === 'openStream')).toMatchObject([
    { path: EPISODES[0], priority: 'background' },
  ]);
});

it('does not probe an undecodable video twice', async () => {
  const { video, artwork, extractFrame } = await createArtworkTest([MOVIE]);
  extractFrame.mockRejectedValue(new Error('no video stream'));
  expect([
    await artwork.getArtwork({ video }, 'poster'),
    await artwork.getArtwork({ video }, 'poster'),
  ]).toEqual([null, null]);
  expect(extractFrame).toHaveBeenCalledTimes(1);
});

it('probes again after a failure that a lost connection caused', async () => {
  const { video, server, services, serverId, extractFrame, getArtworkWidth } =
    await createArtworkTest([MOVIE]);
  extractFrame.mockImplementationOnce(async () => {
    server.isOnline = false;
    throw new Error('unexpected end of stream');
  });
  expect(await getArtworkWidth({ video }, 'poster')).toBeNull();
  server.isOnline = true;
  await services.servers.checkServer(serverId);
  expect(await getArtworkWidth({ video }, 'poster')).toBe(FRAME_WIDTH);
});

it('closes the stream of a request that is cancelled, and remembers no failure', async () => {
  const { video, smb, artwork, extractFrame, getArtworkWidth } = await createArtworkTest([MOVIE]);
  const controller = new AbortController();
  extractFrame.mockImplementationOnce(async () => {
    controller.abort();
    await waitUntil(() => smb.streams.size === 0);
    throw new Error('the stream closed');
  });
  expect(await artwork.getArtwork({ video }, 'poster', controller.signal)).toBeNull();
  expect(await getArtworkWidth({ video }, 'poster')).toBe(FRAME_WIDTH);
});

describe('a downloaded video', () => {
  it('keeps its own and its show’s artwork offline after the cache is cleared', async () => {
    const test = await createArtworkTest(EPISODES, { 'TV/Show/poster.jpg': 200 });
    await test.completeDownload();
    await test.artwork.pinArtwork(test.video);
    await test.services.thumbnails.clearCache();
    await test.takeServerOffline();
    test.extractFrame.mockClear();
    expect(await test.getArtworkWidth({ showKey: test.video.showKey }, 'poster')).toBe(200);
    expect(await test.getArtworkWidth({ video: test.video }, 'landscape')).toBe(FRAME_WIDTH);
    expect(test.extractFrame).not.toHaveBeenCalled();
  });

  it('keeps a pinned poster when it is pinned again offline', async () => {
    const test = await createArtworkTest([MOVIE], { [POSTER]: 200 });
    await test.completeDownload();
    await test.artwork.pinArtwork(test.video);
    await test.services.thumbnails.clearCache();
    await test.takeServerOffline();
    await test.artwork.pinArtwork(test.video);
    expect(await test.getArtworkWidth({ video: test.video }, 'poster')).toBe(200);
  });

  it('has its frame extracted from the local file', async () => {
    const test = await createArtworkTest([MOVIE]);
    await test.completeDownload();
    await test.artwork.unpinArtwork(test.video);
    await test.services.thumbnails.clearCache();
    await test.takeServerOffline();
    expect(await test.getArtworkWidth({ video: test.video }, 'landscape')).toBe(FRAME_WIDTH);
    expect(test.extractFrame.mock.lastCall[0].sourceUri).toMatch(/^file:/);
  });

  it('leaves no file behind when it is unpinned', async () => {
    const test = await createArtworkTest([MOVIE]);
    await test.completeDownload();
    await test.artwork.pinArtwork(test.video);
    await test.artwork.pinArtwork(test.video);
    await test.artwork.unpinArtwork(test.video);
    expect(await test.adapters.files.listDirectory({ area: 'documents', path: 'artwork' })).toEqual(
      [],
    );
  });
});
