import { mkdirSync } from 'node:fs';
import type { ServiceAdapters } from '../../src/platform/adapters';
import type { TransferFileStore } from '../fake-smb/transferFileStore';
import {
  createFakeSystemAdapters,
  type FakeSystemAdapters,
} from '../fakes/createFakeSystemAdapters';
import { createNodeFileStore } from './fileStore';
import { createFfmpegVideoProbe, createSharpImageResizer } from './imaging';
import { getDatabasePath, openNodeSqlDriver } from './sqlDriver';

export type NodeAdapters = Omit<ServiceAdapters, keyof FakeSystemAdapters> &
  FakeSystemAdapters & { files: TransferFileStore };

interface NodeAdapterOptions extends Pick<ServiceAdapters, 'smb' | 'downloader'> {
  /** Holds the database and the file store. Passwords and settings stay in memory. */
  dataDirectory: string;
  files?: TransferFileStore;
}

export function createNodeAdapters({
  dataDirectory,
  smb,
  downloader,
  files = createNodeFileStore(dataDirectory),
}: NodeAdapterOptions): NodeAdapters {
  mkdirSync(dataDirectory, { recursive: true });
  return {
    ...createFakeSystemAdapters(),
    smb,
    downloader,
    files,
    openSqlDriver: async () => openNodeSqlDriver(getDatabasePath(dataDirectory)),
    imageResizer: createSharpImageResizer(files),
    videoProbe: createFfmpegVideoProbe(files),
    logError: (message, error) => console.error(message, error),
  };
}
