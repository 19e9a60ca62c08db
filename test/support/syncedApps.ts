import { saveLocalPlaybackState, selectPlaybackState } from '../../src/db/queries/playbackStates';
import type { Services } from '../../src/services/createServices';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';
import { startRecordingProxy, type RecordingProxy } from './recordingProxy';
import type { SyncServer } from './syncServer';
import { waitUntil } from './waitUntil';

const DURATION_SEC = 6000;

interface App {
  services: Services;
}

/** An app with a crawled fake share, paired through its own proxy. */
export async function createPairedApp(
  server: SyncServer,
  deviceName: string,
  options?: TestOptions,
): Promise<TestServices & { proxy: RecordingProxy }> {
  const proxy = await startRecordingProxy(server.port);
  const app = await createTestServices(options);
  await app.services.crawl.crawlShare(app.shareId);
  await server.pairApp(app.services.sync, deviceName, proxy.url);
  return Object.assign(app, { proxy });
}

/** Saves a position as the player does. */
export async function savePosition(
  { services }: App,
  contentKey: string,
  positionSec: number,
): Promise<void> {
  const state = { contentKey, positionSec, durationSec: DURATION_SEC, finished: false };
  await saveLocalPlaybackState(services.database, state);
  services.events.emit('playbackStateChanged', { origin: 'local' });
}

export async function getPosition(app: App, contentKey: string): Promise<number | undefined> {
  return (await selectPlaybackState(app.services.database, contentKey))?.positionSec;
}

export async function waitForPosition(
  app: App,
  contentKey: string,
  expectedSec: number,
): Promise<void> {
  await waitUntil(async () => (await getPosition(app, contentKey)) === expectedSec);
}
