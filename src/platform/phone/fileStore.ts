import { Directory, File, Paths } from 'expo-file-system';
import { deviceStorage } from '../../../modules/device-storage';
import type { FileStore, LocalPath } from '../storage';

const DOCUMENTS_ROOT: LocalPath = { area: 'documents', path: '' };

/** The documents area is one subdirectory, so that one attribute excludes it from iOS backups. */
function getAreaUri(area: LocalPath['area']): string {
  return area === 'cache' ? Paths.cache.uri : `${Paths.document.uri}homereel/`;
}

/** `Paths.join` leaves characters such as `[` unencoded, which Android's URI parser rejects. */
function getUri({ area, path }: LocalPath): string {
  return getAreaUri(area) + path.split('/').map(encodeURIComponent).join('/');
}

function createDirectoryAt(uri: string): void {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

/** Creates the missing parents of `location`. */
export function prepareDestination(location: LocalPath): File {
  const uri = getUri(location);
  createDirectoryAt(uri.slice(0, uri.lastIndexOf('/')));
  return new File(uri);
}

/** The documents area must exist. Neither system backs up the cache area. */
export async function excludeDocumentsFromBackup(): Promise<void> {
  await deviceStorage?.excludeFromBackup(getUri(DOCUMENTS_ROOT));
}

export const fileStore: FileStore = {
  getUri,

  getAbsolutePath: (location) => decodeURIComponent(getUri(location).slice('file://'.length)),

  async getFileSize(location) {
    const file = new File(getUri(location));
    return file.exists ? file.size : null;
  },

  async listDirectory(location) {
    const directory = new Directory(getUri(location));
    if (!directory.exists) return [];
    return directory.list().map((entry) => {
      const isDir = entry instanceof Directory;
      return { name: entry.name, isDir, size: isDir ? 0 : entry.size };
    });
  },

  createDirectory: async (location) => createDirectoryAt(getUri(location)),

  writeFile: async (location, bytes) => prepareDestination(location).write(bytes),

  copyFile: async (source, destination) =>
    new File(getUri(source)).copy(prepareDestination(destination), { overwrite: true }),

  async remove(location) {
    const uri = getUri(location);
    [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
  },

  getDiskSpace: async () => ({
    freeBytes: (await deviceStorage?.getAvailableBytes()) ?? Paths.availableDiskSpace,
    totalBytes: Paths.totalDiskSpace,
  }),
};
