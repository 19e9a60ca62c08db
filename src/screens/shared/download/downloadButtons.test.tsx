import { screen, waitFor } from '@testing-library/react-native';
import { createDownloadTest } from '../../../../test/support/createDownloadTest';
import { buildVideoAtPath } from '../../../../test/support/downloads';
import { renderWithServices } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/screenActions';
import { MEBIBYTE } from '../../../../test/support/units';
import { DownloadButton } from './DownloadButton';
import { SeasonDownloadButton } from './SeasonDownloadButton';

describe('DownloadButton', () => {
  it('downloads a video, then offers to remove it', async () => {
    const test = await createDownloadTest();
    await test.services.downloads.start();
    renderWithServices(
      <DownloadButton video={buildVideoAtPath(test, 'A.mkv', { title: 'Film' })} />,
      test,
    );
    await pressButton('Download Film');
    await pressButton('Film: Downloaded');
    await pressButton('Remove download');
    expect(await screen.findByRole('button', { name: 'Download Film' })).toBeOnTheScreen();
  });

  it('is absent for a video that has neither a source nor a download', async () => {
    const test = await createDownloadTest();
    renderWithServices(
      <DownloadButton video={buildVideoAtPath(test, 'A.mkv', { file: null })} />,
      test,
    );
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('SeasonDownloadButton', () => {
  async function openSeasonSheet(freeBytes = 1000 * MEBIBYTE) {
    const test = await createDownloadTest();
    test.adapters.files.freeBytes = freeBytes;
    await test.services.playback.setWatched(['A.mkv'], true);
    const videos = ['A.mkv', 'B.mkv', 'C.mkv'].map((path) => buildVideoAtPath(test, path));
    renderWithServices(<SeasonDownloadButton videos={videos} label="Season 1" />, test);
    await pressButton('Download Season 1');
    return () =>
      test.services.downloads.getSnapshot().downloads.map(({ video }) => video.contentKey);
  }

  it('shows the total size before it queues anything', async () => {
    const listQueuedKeys = await openSeasonSheet();
    expect(await screen.findByText('3 episodes · 12.6 MB')).toBeOnTheScreen();
    expect(await screen.findByText('2 episodes · 8.4 MB')).toBeOnTheScreen();
    expect(listQueuedKeys()).toEqual([]);
  });

  it('queues the unwatched episodes in order', async () => {
    const listQueuedKeys = await openSeasonSheet();
    await pressButton('Download unwatched episodes');
    await waitFor(() => expect(listQueuedKeys()).toEqual(['B.mkv', 'C.mkv']));
  });

  it('warns when the season exceeds the free space', async () => {
    await openSeasonSheet(210 * MEBIBYTE);
    expect(await screen.findByText('3 episodes · 12.6 MB · Not all will fit')).toBeOnTheScreen();
  });
});
