import { createDownloadTest, startHeldDownloads } from '../../../test/support/createDownloadTest';
import { startDownloads, waitForStatus } from '../../../test/support/downloads';
import { MEBIBYTE } from '../../../test/support/units';
import { waitUntil } from '../../../test/support/waitUntil';

it('sends no request on mobile data by default', async () => {
  const test = await createDownloadTest();
  test.adapters.network.setNetworkType('cellular');
  await startDownloads(test, 'A.mkv');
  await waitForStatus(test, 'waitingForWifi');
  expect(test.smb.requests).toEqual([]);
});

it('downloads on mobile data once the preference is off', async () => {
  const test = await createDownloadTest();
  test.adapters.network.setNetworkType('cellular');
  await startDownloads(test, 'A.mkv');
  await test.services.preferences.updatePreferences({ downloadsOnWifiOnly: false });
  expect(await waitForStatus(test, 'done')).toMatchObject({ error: null });
});

it('interrupts a transfer when Wi-Fi is lost, and resumes it when Wi-Fi returns', async () => {
  const { test } = await startHeldDownloads('A.mkv');
  test.adapters.network.setNetworkType('cellular');
  expect(test.downloader.transfers[0].signal?.aborted).toBe(true);
  test.adapters.network.setNetworkType('wifi');
  await waitForStatus(test, 'done');
  expect(test.downloader.transfers[1].offset).toBe(2 * MEBIBYTE);
});

it('shows a pause when the background time expires, and resumes on foreground', async () => {
  const { test } = await startHeldDownloads('A.mkv');
  const { downloadActivity, lifecycle } = test.adapters;
  lifecycle.setForeground(false);
  downloadActivity.emitEvent('backgroundTimeExpired');
  await waitUntil(
    () =>
      downloadActivity.getContent()?.phase === 'suspended' &&
      downloadActivity.getContent()?.progressRatio === 0.5,
  );
  expect(downloadActivity.getContent()?.subtitle).toBe('Paused · Open Homereel to continue');
  lifecycle.setForeground(true);
  await waitForStatus(test, 'done');
});

it('ignores an expiry that arrives in the foreground', async () => {
  const { test } = await startHeldDownloads('A.mkv');
  test.adapters.downloadActivity.emitEvent('backgroundTimeExpired');
  expect(test.downloader.transfers[0].signal?.aborted).toBe(false);
});
