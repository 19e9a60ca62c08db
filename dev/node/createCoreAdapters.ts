import { createDownloader } from '../../modules/smb/src/createDownloader';
import { createSmbClient } from '../../modules/smb/src/createSmbClient';
import type { Downloader } from '../../src/platform/downloader';
import type { DiscoverServers, SmbClient } from '../../src/platform/smb';
import { createCoreBinding } from './coreBinding';

export interface CoreAdapters {
  smb: SmbClient;
  downloader: Downloader;
  /** The process keeps running until this is called. */
  close(): Promise<void>;
}

const discoverNoServers: DiscoverServers = () => () => {};

/** The phone's `SmbClient` and `Downloader` over the core that `npm run build:core` builds. */
export function createCoreAdapters(): CoreAdapters {
  const binding = createCoreBinding();
  return {
    smb: createSmbClient(binding, discoverNoServers),
    downloader: createDownloader(binding),
    close: binding.close,
  };
}
