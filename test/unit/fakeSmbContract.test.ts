import type { CreateFixture } from '../contract/contractFixture';
import { describeDownloaderContract } from '../contract/downloaderContract';
import { describeSmbClientContract } from '../contract/smbClientContract';
import { createTestEnvironment } from '../support/createTestServices';

const createFixture: CreateFixture = async () => {
  const { adapters, server, share } = createTestEnvironment();
  return {
    adapters,
    host: server.host,
    port: server.port,
    writeFile: (path, content) => share.addFile(path, { content }),
    stopServer: async () => void (server.isOnline = false),
  };
};

describe('the fake SmbClient', () => describeSmbClientContract(createFixture));
describe('the fake Downloader', () => describeDownloaderContract(createFixture));
