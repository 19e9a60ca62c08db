import { FakeDownloader } from '../../dev/fake-smb/fakeDownloader';
import type { FakeServer } from '../../dev/fake-smb/fakeServer';
import type { FakeFileList, FakeShare } from '../../dev/fake-smb/fakeShare';
import { FakeSmbClient } from '../../dev/fake-smb/fakeSmbClient';
import { createNodeAdapters, type NodeAdapters } from '../../dev/node/createNodeAdapters';
import { createNodeFileStore } from '../../dev/node/fileStore';
import { publishHttpStream } from '../../dev/node/streamServer';
import { saveShare, type SavedShare } from '../../dev/saveShare';
import { TEST_LOGIN } from '../../dev/testLogin';
import type { RemoteFile } from '../../src/lib/media/types';
import type { ServiceAdapters } from '../../src/platform/adapters';
import { addCleanup, createTemporaryDirectory } from './cleanup';
import { launchServices, type LaunchedServices } from './launchServices';
import { recordLoggedErrors, type LoggedError } from './recordLoggedErrors';

const MAX_RETRY_DELAY_MS = 20;

export interface TestOptions {
  /** The contents of the share `Media`. */
  files?: FakeFileList;
  /** Replaces single adapters. */
  adapters?: Partial<ServiceAdapters>;
}

export interface TestEnvironment {
  adapters: NodeAdapters;
  dataDirectory: string;
  smb: FakeSmbClient;
  downloader: FakeDownloader;
  server: FakeServer;
  share: FakeShare;
  loggedErrors: LoggedError[];
}

export interface TestServices extends TestEnvironment, LaunchedServices, SavedShare {
  getRemoteFile(path: string): RemoteFile;
}

/** A fresh install beside the fake server `Home NAS` at `nas.local`, which shares `Media`. */
export function createTestEnvironment(options: TestOptions = {}): TestEnvironment {
  const dataDirectory = createTemporaryDirectory();
  const smb = new FakeSmbClient(publishHttpStream);
  addCleanup(() => smb.streams.forEach((stream) => stream.close()));
  const server = smb.addServer('Home NAS', 'nas.local');
  const share = server.addShare('Media', options.files);
  const files = createNodeFileStore(dataDirectory);
  const downloader = new FakeDownloader(smb, files);
  downloader.maxDelayMs = MAX_RETRY_DELAY_MS;

  const adapters = createNodeAdapters({ dataDirectory, smb, downloader, files });
  const loggedErrors = recordLoggedErrors(adapters);
  Object.assign(adapters, options.adapters);
  return { adapters, dataDirectory, smb, downloader, server, share, loggedErrors };
}

/** The real services over a fake share that is saved but not crawled. They are not started. */
export async function createTestServices(options: TestOptions = {}): Promise<TestServices> {
  const environment = createTestEnvironment(options);
  const { host, port, name } = environment.server;
  const launched = await launchServices(environment.adapters);
  const savedShare = await saveShare(
    launched.services.servers,
    { host, port, credentials: TEST_LOGIN },
    'Media',
    name,
  );
  environment.smb.requests.length = 0;

  function getRemoteFile(path: string): RemoteFile {
    const { size, modifiedAt } = environment.share.getFile(path);
    return { shareId: savedShare.shareId, path, size, modifiedAt };
  }

  return Object.assign(launched, environment, savedShare, { getRemoteFile });
}
