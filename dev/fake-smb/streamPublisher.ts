import type { ByteRange } from '../../src/platform/smb';
import type { FakeFile } from './fakeFile';

export interface StreamSource {
  file: FakeFile;
  /** The slice of `file` that the URL serves as a whole file. */
  range: ByteRange;
  extension: string;
}

export interface PublishedStream {
  url: string;
  close(): void;
}

/** Stands in for the loopback proxy: gives a fake file a URL that this runtime can open. */
export type PublishStream = (source: StreamSource) => Promise<PublishedStream>;
