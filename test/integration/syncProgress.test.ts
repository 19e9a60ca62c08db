import { cpSync, rmSync } from 'node:fs';
import { createStore } from 'zustand';
import { startDelayProxy } from '../../bench/delayProxy/startDelayProxy';
import { selectPlaybackState } from '../../src/db/queries/playbackStates';
import { mergeBackupEntries, selectAllEntries } from '../../src/db/queries/progressSync';
import { createPlayerState } from '../../src/services/playback/playerState';
import { createTemporaryDirectory } from '../support/cleanup';
import { createTestServices } from '../support/createTestServices';
import { createPairedApp, getPosition, savePosition, waitForPosition } from '../support/syncedApps';
import { startSyncServer } from '../support/syncServer';
import { waitUntil } from '../support/waitUntil';

const FILM_PATH = 'Movies/Film (2019).mkv';

async function createTwoApps(settings?: Record<string, string>) {
  const server = await startSyncServer(settings);
  const phone = await createPairedApp(server, 'Phone', { files: [FILM_PATH] });
  const tablet = await createPairedApp(server, 'Tablet', { files: [FILM_PATH] });
  const video = await tablet.services.crawl.describeVideo(tablet.getRemoteFile(FILM_PATH));
  return { server, phone, tablet, video, key: video.contentKey };
}

it('shows a position saved on one device in Continue Watching of the other', async () => {
  const { phone, tablet, key } = await createTwoApps();
  await savePosition(phone, key, 2400.125);
  await waitForPosition(tablet, key, 2400.125);
  expect(await tablet.services.library.listContinueWatching()).toMatchObject([
    { video: { title: 'Film' } },
  ]);
});

it('synchronises other positions beside one whose duration the server would reject', async () => {
  const { phone, tablet, key } = await createTwoApps();
  await mergeBackupEntries(phone.services.database, [
    { contentKey: 'broken', positionSec: 1, durationSec: 2 ** 32, finished: false, updatedAt: 1 },
  ]);
  await savePosition(phone, key, 100);
  await phone.services.sync.synchronize();
  await waitForPosition(tablet, key, 100);
  expect(await getPosition(tablet, 'broken')).toBeUndefined();
});

it('synchronises the position of a home video, also after each device has seen it move', async () => {
  const server = await startSyncServer();
  const files = { 'Party.mp4': { size: 100, modifiedAt: 1000 } };
  const phone = await createPairedApp(server, 'Phone', { files });
  const tablet = await createPairedApp(server, 'Tablet', { files });
  async function moveVideo(app) {
    app.share.move('Party.mp4', 'Family/Party.mp4');
    await app.services.crawl.crawlShare(app.shareId);
    return (await app.services.crawl.describeVideo(app.getRemoteFile('Family/Party.mp4')))
      .contentKey;
  }
  const { contentKey } = await phone.services.crawl.describeVideo(phone.getRemoteFile('Party.mp4'));
  await savePosition(phone, contentKey, 100);
  await waitForPosition(tablet, contentKey, 100);

  const newKey = await moveVideo(tablet);
  await savePosition(phone, contentKey, 200);
  await moveVideo(phone);

  await waitForPosition(tablet, newKey, 200);
  expect(await getPosition(phone, newKey)).toBe(200);
});

it('synchronises "mark unwatched"', async () => {
  const { phone, tablet, key } = await createTwoApps();
  const getState = () => selectPlaybackState(phone.services.database, key);
  await tablet.services.playback.setWatched([key], true);
  await waitUntil(async () => (await getState())?.finished);
  await tablet.services.playback.setWatched([key], false);
  await waitUntil(async () => !(await getState())?.finished);
  expect(await getState()).toMatchObject({ positionSec: 0, finished: false });
});

it('converges on the later of the edits that both devices made offline', async () => {
  const { phone, tablet } = await createTwoApps();
  phone.proxy.setOnline(false);
  tablet.proxy.setOnline(false);
  await savePosition(phone, 'later on tablet', 100);
  await savePosition(tablet, 'later on phone', 200);
  const firstEditsAt = Date.now();
  await waitUntil(() => Date.now() > firstEditsAt);
  await savePosition(tablet, 'later on tablet', 300);
  await savePosition(phone, 'later on phone', 400);

  tablet.proxy.setOnline(true);
  await tablet.services.sync.synchronize().catch(tablet.services.sync.synchronize);
  phone.proxy.setOnline(true);
  for (const app of [phone, tablet]) {
    await waitForPosition(app, 'later on tablet', 300);
    await waitForPosition(app, 'later on phone', 400);
    expect(await app.services.sync.getStatus()).toMatchObject({ pendingCount: 0 });
  }
});

it('sends an offline change after a relaunch', async () => {
  const { phone, tablet, key } = await createTwoApps();
  phone.proxy.setOnline(false);
  await savePosition(phone, key, 100);
  await waitUntil(async () => (await phone.services.sync.getStatus())?.errorCode);
  expect(await phone.services.sync.getStatus()).toMatchObject({
    errorCode: 'unreachable',
    pendingCount: 1,
  });
  await phone.relaunch();
  phone.proxy.setOnline(true);
  await phone.services.sync.start();
  await waitForPosition(tablet, key, 100);
});

it('sends the last of many rapid changes', async () => {
  const { phone, tablet, key } = await createTwoApps();
  for (let positionSec = 1; positionSec <= 200; positionSec += 1) {
    await savePosition(phone, key, positionSec);
    await new Promise(setImmediate);
  }
  await waitForPosition(tablet, key, 200);
  expect(await getPosition(phone, key)).toBe(200);
});

it('transfers progress from before the pairing, in several batches', async () => {
  const server = await startSyncServer();
  const phone = await createTestServices();
  const entries = Array.from({ length: 6000 }, (_, index) => ({
    contentKey: `movie:"東京" 🎬 ${index}`,
    positionSec: index / 3,
    durationSec: 6000,
    finished: index % 2 === 0,
    updatedAt: 1_700_000_000_000 + index,
  }));
  await mergeBackupEntries(phone.services.database, entries);
  await server.pairApp(phone.services.sync, 'Phone');
  const tablet = await createPairedApp(server, 'Tablet');
  const receivedEntries = await selectAllEntries(tablet.services.database);
  expect(receivedEntries.sort((left, right) => left.updatedAt - right.updatedAt)).toEqual(entries);
  expect(await phone.services.sync.getStatus()).toMatchObject({ pendingCount: 0 });
});

it('does not let a key that is too long for the server block the others', async () => {
  const { phone, tablet, key } = await createTwoApps();
  await savePosition(phone, 'k'.repeat(700), 100);
  await savePosition(phone, key, 200);
  await waitForPosition(tablet, key, 200);
  expect(await phone.services.sync.getStatus()).toMatchObject({ errorCode: null });
});

it('catches up when the app returns to the foreground', async () => {
  const { phone, tablet, key } = await createTwoApps();
  tablet.adapters.lifecycle.setForeground(false);
  await tablet.services.sync.synchronize();
  await savePosition(phone, key, 100);
  await phone.services.sync.synchronize();
  expect(await getPosition(tablet, key)).toBeUndefined();
  tablet.adapters.lifecycle.setForeground(true);
  await waitForPosition(tablet, key, 100);
});

it('renews its token and keeps receiving changes', async () => {
  const { phone, tablet, key } = await createTwoApps({ HOMEREEL_TOKEN_LIFETIME_SEC: '3' });
  await waitUntil(() => tablet.proxy.getSentText().split('POST /v1/tokens').length > 2);
  await savePosition(phone, key, 100);
  await waitForPosition(tablet, key, 100);
  expect(tablet.loggedErrors).toEqual([]);
});

it('sends everything again to a server that was restored from an older copy', async () => {
  const server = await startSyncServer();
  const phone = await createPairedApp(server, 'Phone');
  const copyDirectory = createTemporaryDirectory();
  await server.stop();
  cpSync(server.dataDirectory, copyDirectory, { recursive: true });
  await server.start();
  await savePosition(phone, 'key', 100);
  await waitUntil(() =>
    phone.services.sync.synchronize().then(
      () => true,
      () => false,
    ),
  );

  await server.stop();
  rmSync(server.dataDirectory, { recursive: true });
  cpSync(copyDirectory, server.dataDirectory, { recursive: true });
  await server.start();
  const tablet = await createPairedApp(server, 'Tablet');
  await waitForPosition(tablet, 'key', 100);
  expect(await getPosition(phone, 'key')).toBe(100);
});

it('does not move a video that is playing', async () => {
  const { phone, tablet, video, key } = await createTwoApps();
  await savePosition(tablet, key, 600);
  await waitForPosition(phone, key, 600);
  const store = createStore(() => createPlayerState(video));
  tablet.services.playback.openSession(store);
  const engine = await waitUntil(() => store.getState().engine);

  await savePosition(phone, key, 3000);
  await waitForPosition(tablet, key, 3000);
  expect(store.getState()).toMatchObject({ positionSec: 600, seekRequest: null });
  expect(store.getState().engine).toBe(engine);
});

it('launches, saves and closes while the server never answers', async () => {
  const server = await startSyncServer();
  const proxy = await startDelayProxy(server.port);
  const phone = await createTestServices();
  await server.pairApp(phone.services.sync, 'Phone', `http://127.0.0.1:${proxy.port}`);
  await proxy.stall();

  await (await phone.relaunch()).start();
  await savePosition(phone, 'key', 100);
  // A null `errorCode` shows that no step waited for the request's timeout.
  expect(await phone.services.sync.getStatus()).toMatchObject({ pendingCount: 1, errorCode: null });
  await phone.close();
});
