import type { CreateFixture } from '../contract/contractFixture';
import { describeDownloaderContract } from '../contract/downloaderContract';
import { describeSmbClientContract } from '../contract/smbClientContract';
import { createCoreEnvironment } from '../support/createSambaServices';
import { startSamba } from '../support/samba';

const createFixture: CreateFixture = async () => {
  const samba = await startSamba();
  return {
    adapters: createCoreEnvironment().adapters,
    host: samba.host,
    port: samba.port,
    writeFile: (path, content) => samba.writeFile(path, content),
    stopServer: () => samba.stop(),
  };
};

describe("the core's SmbClient", () => describeSmbClientContract(createFixture));
describe("the core's Downloader", () => describeDownloaderContract(createFixture));
