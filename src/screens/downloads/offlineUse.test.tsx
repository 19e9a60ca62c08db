import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_VIDEO_TEST_ID } from '../../../dev/fakes/FakeVideoView';
import { createDownloadTest } from '../../../test/support/createDownloadTest';
import { waitForStatus } from '../../../test/support/downloads';
import { renderApp } from '../../../test/support/renderApp';
import { saveLocalPlaybackState } from '../../db/queries/playbackStates';
import { selectVideos } from '../../db/queries/videos';

/** Downloads a season of two episodes, of which the first is partly watched, but not the film. */
async function downloadSeason() {
  const test = await createDownloadTest([
    'Harbour/S01E01.mkv',
    'Harbour/S01E02.mkv',
    'Film (2019).mkv',
  ]);
  const { crawl, database, downloads } = test.services;
  await crawl.crawlShare(test.shareId);
  const episodes = (await selectVideos(database, undefined)).filter(
    ({ type }) => type === 'episode',
  );
  const { contentKey } = episodes.find(({ episode }) => episode === 1)!;
  await saveLocalPlaybackState(database, {
    contentKey,
    positionSec: 600,
    durationSec: 2400,
    finished: false,
  });
  await test.services.start();
  await downloads.enqueueVideos(episodes);
  await waitForStatus(test, 'done', 1);
  return test;
}

async function expectLocalPlayback() {
  await waitFor(() =>
    expect(screen.getByTestId(FAKE_VIDEO_TEST_ID).props.source.uri).toMatch(
      /^file:.*\/downloads\/\d+\/video\.mkv$/,
    ),
  );
}

it('plays a download from Continue Watching with the server off, and dims the other items', async () => {
  const test = await downloadSeason();
  test.server.isOnline = false;
  await renderApp(test);
  expect(await screen.findByRole('button', { name: /^Film.*unavailable$/ })).toBeOnTheScreen();
  fireEvent.press(
    await screen.findByRole('button', { name: /^Continue Harbour.*S1 E1.*downloaded$/ }),
  );
  await expectLocalPlayback();
});

it('plays a download from the Downloads tab after its server is removed', async () => {
  const test = await downloadSeason();
  await test.services.servers.removeServer(test.serverId);
  const app = await renderApp(test);
  app.navigate('Tabs', { screen: 'Downloads' });
  fireEvent.press(await screen.findByRole('button', { name: /^Episode 2, S1 E2/ }));
  await expectLocalPlayback();
});
