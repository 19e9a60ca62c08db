/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';
import type { VideoProbe } from '../../src/platform/imaging';
import { listDemoFiles, type DemoFile } from '../demo/listDemoFiles';
import { CHUNK_SIZE, readFakeFile } from '../fake-smb/fakeFile';
import type { FakeServer } from '../fake-smb/fakeServer';
import type { FakeShare } from '../fake-smb/fakeShare';
import { FakeSmbClient } from '../fake-smb/fakeSmbClient';
import type { PublishStream } from '../fake-smb/streamPublisher';
import { trackJob } from './pendingJobs';

export const DEMO_SHARE_NAME = 'Media';
const GUEST_PATH_PATTERN = /^(Movies\/[A-C]|TV\/Wild|Home Videos\/2025|Photos\/2025)/;
const LATENCY_MS = 4;
const demoMedia = require.context('../demo/media');

/** The demo clips are small, so their probed size is that of the video that they stand for. */
const FULL_HD_SIZE = { width: 1920, height: 1080 };

export interface DemoNetwork {
  smb: FakeSmbClient;
  server: FakeServer;
  share: FakeShare;
}

/** Every demo file has its content in the first chunk; the rest is padding. */
const publishBlobStream: PublishStream = async ({ file, range }) => {
  const length = Math.min(range.length, Math.max(CHUNK_SIZE, file.content?.length ?? 0));
  const bytes = await readFakeFile(file, range.offset, length);
  const contentLength = (file.content?.length ?? file.size) - range.offset;
  // The URL is never revoked, because Chromium logs an error for an element that still loads it.
  const url = URL.createObjectURL(new Blob([bytes.slice(0, contentLength)]));
  return { url, close: () => undefined };
};

export function addDemoFiles(share: FakeShare, files: DemoFile[]): void {
  for (const { path, mediaFileName, ...options } of files) {
    const url = mediaFileName && Asset.fromModule(demoMedia(`./${mediaFileName}`)).uri;
    share.addFile(path, { ...options, url });
  }
}

export function reportFullHd(probe: VideoProbe): VideoProbe {
  return {
    extractFrame: async (request) => ({ ...(await probe.extractFrame(request)), ...FULL_HD_SIZE }),
  };
}

/** A NAS with the demo share, and a computer that shares a part of it with guests. */
export function createDemoNetwork(): DemoNetwork {
  const smb = new FakeSmbClient(trackJob(publishBlobStream));
  smb.latencyMs = LATENCY_MS;

  const server = smb.addServer('Home NAS', 'nas.local');
  const share = server.addShare(DEMO_SHARE_NAME);
  addDemoFiles(share, listDemoFiles());
  server.addShare('Documents', ['Manuals/Dishwasher.pdf', 'Recipes.txt']).encrypted = true;
  server.addShare('Public');

  const guestServer = smb.addServer('Study PC', 'study-pc.local');
  guestServer.allowsGuest = true;
  addDemoFiles(
    guestServer.addShare('Shared'),
    listDemoFiles().filter(({ path }) => GUEST_PATH_PATTERN.test(path)),
  );
  return { smb, server, share };
}
