import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { FakeFileOptions } from '../../../dev/fake-smb/fakeShare';
import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { buildJpeg, RAW_BUILDERS } from '../../../test/support/photos/photoFixtures';
import {
  getCurrentRoute,
  stepViewer,
  waitForViewerFile,
} from '../../../test/support/photos/photoScreens';
import { drawPicture } from '../../../test/support/photos/pictures';
import { pressTopmostButton } from '../../../test/support/pressTopmostButton';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenActions';
import type { PlatformAdapters } from '../../platform/adapters';

const JUNE = new Date(2024, 5, 15, 14, 30).getTime();

async function launchApp(
  files: Record<string, FakeFileOptions>,
  adapters: Partial<PlatformAdapters> = {},
) {
  const test = await crawlFakeShare(files);
  test.adapters.videoProbe.extractFrame = () => Promise.reject(new Error('no decoder'));
  const app = await renderApp({ ...test, adapters: { ...test.adapters, ...adapters } });

  async function openViewer(path: string, scope: 'timeline' | 'directory' = 'timeline') {
    app.navigate('PhotoViewer', { file: test.getRemoteFile(path), scope });
    await screen.findByRole('button', { name: 'Info' });
  }

  async function takeServerOffline() {
    test.server.isOnline = false;
    await act(() => app.services.servers.checkServer(test.serverId));
  }

  return { ...test, ...app, openViewer, takeServerOffline };
}

/** `0.jpg` is the newest. */
async function createPhotos(count: number) {
  const content = await drawPicture({ width: 60, height: 40 });
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `${index}.jpg`,
      { content, modifiedAt: JUNE - index * 60_000 },
    ]),
  );
}

/** The source of each image on a page, from the bottom up. */
function listPageLayers(fileName: string) {
  return screen
    .getByTestId(`photo-page ${fileName}`)
    .findAllByType(Image)
    .map(({ props }) => props.source);
}

describe('moving between files', () => {
  it('follows the timeline across directories', async () => {
    const { openViewer } = await launchApp({
      'b/new.jpg': { modifiedAt: JUNE },
      'a/old.jpg': { modifiedAt: JUNE - 1000 },
    });
    await openViewer('b/new.jpg');
    await screen.findByTestId('filmstrip');
    await stepViewer('increment');
    await waitForViewerFile('old.jpg');
  });

  it('jumps to a photo on the filmstrip', async () => {
    const { openViewer } = await launchApp(await createPhotos(5));
    await openViewer('0.jpg');
    await pressButton('3.jpg');
    await waitForViewerFile('3.jpg');
    expect(screen.getByRole('button', { name: '3.jpg' })).toBeSelected();
  });

  it('prefetches further in the direction of the last swipe', async () => {
    const { openViewer, services } = await launchApp(await createPhotos(20));
    const getImage = jest.spyOn(services.photos, 'getImage');
    const listLoadedPaths = () => [
      ...new Set(
        getImage.mock.calls
          .filter(([, rendition]) => rendition === 'screen')
          .map(([{ path }]) => path),
      ),
    ];
    await openViewer('10.jpg');
    await waitFor(() =>
      expect(listLoadedPaths()).toEqual(['10.jpg', '11.jpg', '9.jpg', '12.jpg', '13.jpg']),
    );
    await stepViewer('decrement');
    await waitFor(() => expect(listLoadedPaths().slice(5)).toEqual(['8.jpg', '7.jpg', '6.jpg']));
  });

  it('includes the videos of a directory, and opens them in the Player', async () => {
    const { openViewer } = await launchApp({
      'Trip/a.jpg': {},
      'Trip/b.mp4': {},
      'Other/c.jpg': {},
    });
    await openViewer('Trip/a.jpg', 'directory');
    await pressButton('b.mp4');
    expect(screen.queryByRole('button', { name: 'c.jpg' })).toBeNull();
    await pressButton('Play b.mp4');
    expect(getCurrentRoute()).toMatchObject({
      name: 'Player',
      params: { video: { file: { path: 'Trip/b.mp4' } } },
    });
  });
});

describe('files of one shot', () => {
  it('switches between a JPEG and its RAW file', async () => {
    const { openViewer } = await launchApp({
      'IMG_1.JPG': { content: await buildJpeg() },
      'IMG_1.CR3': { content: await RAW_BUILDERS.cr3() },
    });
    await openViewer('IMG_1.JPG');
    await pressButton('Show RAW');
    await waitForViewerFile('IMG_1.CR3');
    await pressButton('Show JPEG');
    await waitForViewerFile('IMG_1.JPG');
  });

  it('plays the clip of a Live Photo', async () => {
    const { openViewer } = await launchApp({ 'IMG_2.HEIC': {}, 'IMG_2.MOV': {} });
    await openViewer('IMG_2.HEIC');
    await pressButton('Play Live Photo');
    expect(getCurrentRoute()).toMatchObject({
      name: 'Player',
      params: { video: { file: { path: 'IMG_2.MOV' } } },
    });
  });
});

describe('the Info sheet', () => {
  it('hides the fields and the map that a photo has no values for', async () => {
    const { openViewer } = await launchApp(await createPhotos(1));
    await openViewer('0.jpg');
    await pressButton('Info');
    expect(await screen.findByText(/^60 × 40 · /)).toBeOnTheScreen();
    expect(screen.getByText('Modified on Saturday at 14:30')).toBeOnTheScreen();
    expect(screen.queryByText(/Aperture|Shutter|ISO|°/)).toBeNull();
    expect(screen.queryByTestId(/^map-pin/)).toBeNull();
  });

  it('shows the coordinates as text in a build without a map', async () => {
    const { openViewer } = await launchApp(
      { 'a.jpg': { content: await buildJpeg() } },
      { MapView: null },
    );
    await openViewer('a.jpg');
    await pressButton('Info');
    expect(await screen.findByText('33.8750° S, 151.2500° E')).toBeOnTheScreen();
    expect(screen.queryByTestId(/^map-pin/)).toBeNull();
  });
});

describe('problems', () => {
  it('names a photo that cannot be decoded', async () => {
    const { openViewer } = await launchApp({ 'a.jpg': { content: 'damaged' } });
    await openViewer('a.jpg');
    expect(await screen.findByText(/^a\.jpg is damaged/)).toBeOnTheScreen();
  });

  it('keeps a cached thumbnail and says that the server is offline', async () => {
    const { openViewer, services, getRemoteFile, takeServerOffline } = await launchApp(
      await createPhotos(1),
    );
    const thumbnail = await services.photos.getImage(getRemoteFile('0.jpg'), 'thumbnail', {
      priority: 'visible',
    });
    await takeServerOffline();
    await openViewer('0.jpg');
    expect(await screen.findByRole('alert', { name: /Server offline/ })).toBeOnTheScreen();
    await waitFor(() => expect(listPageLayers('0.jpg')).toEqual([{ uri: thumbnail.uri }]));
  });

  it('does not retry an offline photo by itself', async () => {
    const { openViewer, services, takeServerOffline } = await launchApp(await createPhotos(1));
    await takeServerOffline();
    const getImage = jest.spyOn(services.photos, 'getImage');
    await openViewer('0.jpg');
    await screen.findByRole('heading', { name: 'Server offline' });
    await pressButton('Info');
    await screen.findByText('Home NAS');
    // The second request is possible when the page mounts again with the rest of the timeline.
    expect(
      getImage.mock.calls.filter(([, rendition]) => rendition === 'screen').length,
    ).toBeLessThanOrEqual(2);
  });

  it('loads the photo when the server is back', async () => {
    const { openViewer, server, takeServerOffline } = await launchApp(await createPhotos(1));
    await takeServerOffline();
    await openViewer('0.jpg');
    await screen.findByRole('heading', { name: 'Server offline' });
    server.isOnline = true;
    pressTopmostButton('Retry');
    await waitFor(() => expect(listPageLayers('0.jpg')).toHaveLength(2));
  });
});

it('allows rotation only while it is open', async () => {
  const { openViewer, adapters } = await launchApp(await createPhotos(1));
  await openViewer('0.jpg');
  expect(adapters.display.orientationLock).toBe('any');
  await pressButton('Close');
  await waitFor(() => expect(adapters.display.orientationLock).toBe('default'));
});
