import type { FileStore } from '../../src/platform/storage';

/** A `FileStore` with the operations on absolute paths that the SMB core performs by itself. */
export interface TransferFileStore extends FileStore {
  /** When set, `getDiskSpace` reports it as the free space. */
  freeBytes: number | null;
  /** Creates a missing file. Resolves to its size, which is less than `size` for a shorter file. */
  truncateFile(absolutePath: string, size: number): Promise<number>;
  appendFile(absolutePath: string, bytes: Uint8Array): Promise<void>;
  renameFile(sourcePath: string, destinationPath: string): Promise<void>;
}
