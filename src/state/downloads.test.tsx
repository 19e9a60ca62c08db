import { act } from '@testing-library/react-native';
import { createDownloadTest } from '../../test/support/createDownloadTest';
import { startDownloads, waitForStatus } from '../../test/support/downloads';
import { renderWithServices } from '../../test/support/renderApp';
import { MEBIBYTE } from '../../test/support/units';
import { waitUntil } from '../../test/support/waitUntil';
import {
  useDownload,
  useDownloadedKeys,
  useDownloadProgress,
  useDownloads,
  usePendingDownloadCount,
} from './downloads';

/** Renders one component for each hook, and records the name of each one that renders again. */
async function renderHooksBeforeFirstByte() {
  const test = await createDownloadTest();
  const releaseFirstChunk = test.downloader.holdAt(0);
  test.downloader.holdAt(MEBIBYTE);
  await startDownloads(test, 'A.mkv', 'B.mkv', 'C.mkv');
  await waitUntil(() => test.downloader.transfers.length > 0);
  const [running, queued] = test.services.downloads.getSnapshot().downloads;
  const hooks = {
    useDownloads,
    usePendingDownloadCount,
    useDownloadedKeys,
    useRunningStatus: () => useDownload('A.mkv'),
    useRunningProgress: () => useDownloadProgress(running),
    useQueuedStatus: () => useDownload('B.mkv'),
    useQueuedProgress: () => useDownloadProgress(queued),
  };
  const onRender = jest.fn();
  function Probe({ name, useValue }) {
    useValue();
    onRender(name);
    return null;
  }
  renderWithServices(
    <>
      {Object.entries(hooks).map(([name, useValue]) => (
        <Probe key={name} name={name} useValue={useValue} />
      ))}
    </>,
    test,
  );
  await act(async () => undefined);
  onRender.mockClear();
  return {
    test,
    releaseFirstChunk,
    listRenderedNames: () => [...new Set(onRender.mock.calls.flat())],
  };
}

it('re-renders only the progress of the running download on a progress event', async () => {
  const { test, releaseFirstChunk, listRenderedNames } = await renderHooksBeforeFirstByte();
  await act(async () => {
    releaseFirstChunk();
    await waitUntil(() => test.services.downloads.getSnapshot().progress?.bytesDone === MEBIBYTE);
  });
  expect(listRenderedNames()).toEqual(['useRunningProgress']);
});

it('re-renders no other download when one changes its status', async () => {
  const { test, listRenderedNames } = await renderHooksBeforeFirstByte();
  await act(async () => {
    await test.services.downloads.pauseDownloads([2]);
    await waitForStatus(test, 'paused', 1);
  });
  expect(listRenderedNames()).toEqual(['useDownloads', 'useQueuedStatus']);
});
