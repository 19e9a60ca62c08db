import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { LocalEntry, LocalPath } from '../../src/platform/storage';
import type { TransferFileStore } from '../fake-smb/transferFileStore';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Keeps each area in a subdirectory of `dataDirectory`. */
export function createNodeFileStore(dataDirectory: string): TransferFileStore {
  const getAbsolutePath = (location: LocalPath): string =>
    path.resolve(dataDirectory, location.area, location.path);

  async function createParents(file: LocalPath): Promise<string> {
    await fs.mkdir(path.dirname(getAbsolutePath(file)), { recursive: true });
    return getAbsolutePath(file);
  }

  const store: TransferFileStore = {
    freeBytes: null,
    getAbsolutePath,
    getUri: (location) => pathToFileURL(getAbsolutePath(location)).href,
    getFileSize: (file) =>
      fs.stat(getAbsolutePath(file)).then(({ size }) => size, ignoreMissingFile),
    writeFile: async (file, bytes) => fs.writeFile(await createParents(file), bytes),
    copyFile: async (source, destination) =>
      fs.copyFile(getAbsolutePath(source), await createParents(destination)),
    remove: (location) => fs.rm(getAbsolutePath(location), { recursive: true, force: true }),
    appendFile: (absolutePath, bytes) => fs.appendFile(absolutePath, bytes),
    renameFile: (sourcePath, destinationPath) => fs.rename(sourcePath, destinationPath),

    async createDirectory(directory) {
      await fs.mkdir(getAbsolutePath(directory), { recursive: true });
    },

    async listDirectory(directory) {
      const directoryPath = getAbsolutePath(directory);
      const entries: LocalEntry[] = [];
      for (const name of (await fs.readdir(directoryPath).catch(ignoreMissingFile)) ?? []) {
        const stats = await fs.stat(path.join(directoryPath, name)).catch(ignoreMissingFile);
        if (stats)
          entries.push({ name, isDir: stats.isDirectory(), size: stats.isFile() ? stats.size : 0 });
      }
      return entries;
    },

    async getDiskSpace() {
      const { bavail, blocks, bsize } = await fs.statfs(dataDirectory);
      return { freeBytes: store.freeBytes ?? bavail * bsize, totalBytes: blocks * bsize };
    },

    async truncateFile(absolutePath, size) {
      await fs.appendFile(absolutePath, '');
      const truncatedSize = Math.min(size, (await fs.stat(absolutePath)).size);
      await fs.truncate(absolutePath, truncatedSize);
      return truncatedSize;
    },
  };
  return store;
}
