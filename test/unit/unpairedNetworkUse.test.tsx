import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_VIDEO_TEST_ID } from '../../dev/fakes/FakeVideoView';
import { crawlFakeShare } from '../support/crawlFakeShare';
import { buildJpeg } from '../support/photos/photoFixtures';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

const FILM_PATH = 'Movies/Harbour Lights (2019)/Harbour Lights (2019).mkv';
const PHOTO_PATH = 'Photos/with-location.jpg';
const MAP_TEST_ID = /^map-pin/;

/** Every API through which JavaScript on a phone can open a connection by itself. */
const networkApis = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };

beforeAll(() => {
  Object.assign(globalThis, networkApis);
});

/** Image and video components load their sources natively, without those APIs. */
function listRenderedSourceUrls(): string[] {
  return screen.UNSAFE_root.findAll((node) => node.props.source !== undefined).flatMap(
    (node) => JSON.stringify(node.props.source).match(/\w+:\/\/[^"]+/g) ?? [],
  );
}

async function launchUnpairedApp() {
  const content = await buildJpeg();
  const test = await crawlFakeShare({
    [FILM_PATH]: {},
    'Movies/Harbour Lights (2019)/poster.jpg': { content },
    'TV/Neon Straits/S01E01.mkv': {},
    [PHOTO_PATH]: { content },
  });
  test.adapters.videoProbe.extractFrame = () => Promise.reject(new Error('no decoder'));
  const connect = jest.spyOn(test.smb, 'connect');
  return { ...test, ...(await renderApp(test)), connect };
}

it('connects only to the NAS while the user browses, searches, downloads and plays', async () => {
  const { services, adapters, connect, getRemoteFile, navigate } = await launchUnpairedApp();
  const video = await services.crawl.describeVideo(getRemoteFile(FILM_PATH));
  const sourceUrls: string[] = [];

  async function inspectScreen(open: () => unknown, isReady: () => unknown) {
    await open();
    await waitFor(isReady);
    sourceUrls.push(...listRenderedSourceUrls());
    expect(screen.queryByTestId(MAP_TEST_ID, { includeHiddenElements: true })).toBeNull();
  }
  const findText = (text: string | RegExp) => () => screen.getAllByText(text);

  await inspectScreen(
    () => navigate('Tabs', { screen: 'Library' }),
    () => expect(listRenderedSourceUrls()).not.toEqual([]),
  );
  await inspectScreen(
    async () => {
      navigate('Tabs', { screen: 'Search' });
      fireEvent.changeText(await screen.findByRole('searchbox'), 'neon');
    },
    findText(/Neon Straits/),
  );
  await inspectScreen(() => navigate('Tabs', { screen: 'Browse' }), findText(/Home NAS/));
  await inspectScreen(async () => {
    await act(() => services.downloads.enqueueVideos([video]));
    navigate('Tabs', { screen: 'Downloads' });
  }, findText('Harbour Lights'));
  await inspectScreen(() => navigate('Tabs', { screen: 'Settings' }), findText('Sync and backup'));
  await inspectScreen(() => navigate('Sync'), findText('E-mail me a code'));
  await inspectScreen(() => navigate('Servers'), findText('Home NAS'));
  await inspectScreen(
    () => navigate('VideoDetail', { contentKey: video.contentKey }),
    findText('Harbour Lights'),
  );
  await inspectScreen(
    () => navigate('Player', { video }),
    () => screen.getByTestId(FAKE_VIDEO_TEST_ID),
  );
  await act(async () => {
    await services.playback.setWatched([video.contentKey], true);
    adapters.lifecycle.setForeground(false);
    adapters.lifecycle.setForeground(true);
    adapters.network.setNetworkType('cellular');
    await services.crawl.crawlAllShares();
  });

  expect(Object.values(networkApis).flatMap(({ mock }) => mock.calls)).toEqual([]);
  expect(new Set(connect.mock.calls.map(([host]) => host))).toEqual(new Set(['nas.local']));
  expect(sourceUrls.filter((url) => !/^(file:\/\/\/|http:\/\/127\.0\.0\.1:)/.test(url))).toEqual(
    [],
  );
});

it('mounts the map only while the Info sheet of a photo is open', async () => {
  const { getRemoteFile, navigate } = await launchUnpairedApp();
  const queryMap = () => screen.queryByTestId(MAP_TEST_ID, { includeHiddenElements: true });
  navigate('PhotoViewer', { file: getRemoteFile(PHOTO_PATH), scope: 'timeline' });
  await screen.findByRole('button', { name: 'Info' });
  expect(queryMap()).toBeNull();

  await pressButton('Info');
  await waitFor(() => expect(queryMap()).not.toBeNull());
  fireEvent(queryMap(), 'requestClose');
  await waitFor(() => expect(queryMap()).toBeNull());
});
