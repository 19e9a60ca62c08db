import { inspect } from 'node:util';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createSambaServices } from '../support/createSambaServices';
import { downloadVideo } from '../support/downloads';
import { readStoredText } from '../support/readStoredText';
import { startSamba } from '../support/samba';

const VIDEO_PATH = 'Film (2019).mkv';

async function startCrawledServices() {
  const samba = await startSamba();
  samba.writeFile(VIDEO_PATH);
  const test = await createSambaServices(samba);
  await test.services.start();
  await test.services.crawl.crawlShare(test.shareId);
  return { ...test, samba };
}

it('stores the password in no file and no setting', async () => {
  const { services, adapters, dataDirectory, getRemoteFile } = await startCrawledServices();
  const video = await services.crawl.describeVideo(getRemoteFile(VIDEO_PATH));
  await downloadVideo(services, video);
  await services.preferences.updatePreferences({ appearance: 'light' });

  const storedText = [
    readStoredText(dataDirectory),
    ...adapters.settingsStore.items.values(),
  ].join();

  expect(storedText).toContain(VIDEO_PATH);
  expect(storedText).not.toContain(TEST_LOGIN.password);
});

it('puts neither the login nor the path in a stream URL', async () => {
  const { services, adapters, shareId } = await startCrawledServices();

  const { url } = await services.servers.runAtPath({ shareId, path: VIDEO_PATH }, (location) =>
    adapters.smb.openStream(location, { purpose: 'playback' }),
  );

  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[\da-f]{32,}\.mkv$/);
});

it('puts the password in no error and no log entry', async () => {
  const { services, samba, shareId, loggedErrors } = await startCrawledServices();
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
