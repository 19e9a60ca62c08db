import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inspect } from 'node:util';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createSambaServices } from '../support/createSambaServices';
import { startSamba } from '../support/samba';
import { waitUntil } from '../support/waitUntil';

const VIDEO_PATH = 'Film (2019).mkv';

async function createCrawledLibrary() {
  const samba = await startSamba();
  samba.writeFile(VIDEO_PATH);
  const test = await createSambaServices(samba);
  await test.services.start();
  await test.services.crawl.crawlShare(test.shareId);
  return { ...test, samba };
}

it('stores the password in no file and no setting', async () => {
  const { services, adapters, dataDirectory, getRemoteFile } = await createCrawledLibrary();
  const video = await services.crawl.describeVideo(getRemoteFile(VIDEO_PATH));
  await services.downloads.enqueueVideos([video]);
  await waitUntil(() => services.downloads.getLocalCopy(video.contentKey));
  await services.preferences.updatePreferences({ appearance: 'light' });

  const fileContents = readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'));
  const storedText = [...fileContents, ...adapters.settingsStore.items.values()].join();

  expect(storedText).toContain(VIDEO_PATH);
  expect(storedText).not.toContain(TEST_LOGIN.password);
});

it('puts neither the login nor the path in a stream URL', async () => {
  const { services, adapters, shareId } = await createCrawledLibrary();

  const { url } = await services.servers.runAtPath({ shareId, path: VIDEO_PATH }, (location) =>
    adapters.smb.openStream(location, { purpose: 'playback' }),
  );

  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[\da-f]{32,}\.mkv$/);
});

it('puts the password in no error and no log entry', async () => {
  const { services, samba, shareId, loggedErrors } = await createCrawledLibrary();
  const request = { host: samba.host, port: samba.port, credentials: TEST_LOGIN };
  samba.setPassword('changed');
  await samba.restart();

  const results = await Promise.allSettled([
    services.crawl.crawlShare(shareId),
    services.servers.logIn(request),
    samba.stop().then(() => services.servers.logIn(request)),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  expect(inspect([results, loggedErrors], { depth: null })).not.toContain(TEST_LOGIN.password);
});
