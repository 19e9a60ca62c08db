import { TEST_LOGIN } from '../../dev/testLogin';
import type { ServiceAdapters } from '../../src/platform/adapters';
import type { SmbLocation } from '../../src/platform/smb';

/** A server with the share `Media`, and the implementations under test. */
export interface ContractFixture {
  adapters: Pick<ServiceAdapters, 'smb' | 'downloader' | 'files'>;
  host: string;
  port: number;
  writeFile(path: string, content: Uint8Array | string): void;
  stopServer(): Promise<void>;
}

export type CreateFixture = () => Promise<ContractFixture>;

/** Logs in and resolves to a function that locates a path on the share. */
export async function openShare({
  adapters,
  host,
  port,
}: ContractFixture): Promise<(path: string) => SmbLocation> {
  const sessionId = await adapters.smb.connect(host, port, TEST_LOGIN);
  return (path) => ({ sessionId, share: 'Media', path });
}
