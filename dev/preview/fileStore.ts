import { del, entries, set } from 'idb-keyval';
import type { LocalEntry, LocalPath } from '../../src/platform/storage';
import type { TransferFileStore } from '../fake-smb/transferFileStore';

const TOTAL_BYTES = 128e9;
const OTHER_APPS_BYTES = 71e9;
const SAVE_DELAY_MS = 200;

/** A chunk that occurs many times, like the fake share's padding, is stored once. */
type Chunks = Uint8Array[];

const blobsByChunk = new WeakMap<Uint8Array, Blob>();

function createBlob(chunks: Chunks): Blob {
  return new Blob(
    chunks.map((chunk) => {
      const blob = blobsByChunk.get(chunk) ?? new Blob([chunk as Uint8Array<ArrayBuffer>]);
      blobsByChunk.set(chunk, blob);
      return blob;
    }),
  );
}

function countBytes(chunks: Chunks): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

function getAbsolutePath({ area, path }: LocalPath): string {
  return `/${area}/${path}`.replace(/\/$/, '');
}

/** Files in memory, saved to IndexedDB so that a reload acts like a relaunch. */
export async function loadBrowserFileStore(): Promise<TransferFileStore> {
  const files = new Map(await entries<string, Chunks>());
  const objectUrls = new Map<string, string>();
  const unsavedPaths = new Set<string>();

  function saveChanges(): void {
    for (const path of unsavedPaths)
      void (files.has(path) ? set(path, files.get(path)) : del(path));
    unsavedPaths.clear();
  }

  function setFile(path: string, chunks: Chunks | null): void {
    if (chunks) files.set(path, chunks);
    else files.delete(path);
    objectUrls.delete(path);
    if (unsavedPaths.size === 0) setTimeout(saveChanges, SAVE_DELAY_MS);
    unsavedPaths.add(path);
  }

  function getChunks(path: string): Chunks {
    const chunks = files.get(path);
    if (!chunks) throw new Error(`path "${path}" does not exist`);
    return chunks;
  }

  const store: TransferFileStore = {
    freeBytes: null,
    getAbsolutePath,
    createDirectory: async () => undefined,
    writeFile: async (file, bytes) => setFile(getAbsolutePath(file), [bytes]),
    copyFile: async (source, destination) =>
      setFile(getAbsolutePath(destination), getChunks(getAbsolutePath(source))),
    appendFile: async (path, bytes) => setFile(path, [...getChunks(path), bytes]),

    getUri(location) {
      const path = getAbsolutePath(location);
      const url = objectUrls.get(path) ?? URL.createObjectURL(createBlob(files.get(path) ?? []));
      objectUrls.set(path, url);
      return url;
    },

    async getFileSize(file) {
      const chunks = files.get(getAbsolutePath(file));
      return chunks ? countBytes(chunks) : null;
    },

    async listDirectory(directory) {
      const prefix = `${getAbsolutePath(directory)}/`;
      const children = new Map<string, LocalEntry>();
      for (const [path, chunks] of files) {
        if (!path.startsWith(prefix)) continue;
        const [name = '', descendant] = path.slice(prefix.length).split('/');
        const isDir = descendant !== undefined;
        children.set(name, { name, isDir, size: isDir ? 0 : countBytes(chunks) });
      }
      return [...children.values()];
    },

    async remove(location) {
      const prefix = `${getAbsolutePath(location)}/`;
      for (const path of files.keys()) if (`${path}/`.startsWith(prefix)) setFile(path, null);
    },

    async getDiskSpace() {
      const usedBytes = OTHER_APPS_BYTES + countBytes([...files.values()].flat());
      return { freeBytes: store.freeBytes ?? TOTAL_BYTES - usedBytes, totalBytes: TOTAL_BYTES };
    },

    async truncateFile(path, size) {
      const retainedChunks: Chunks = [];
      let remainingBytes = size;
      for (const chunk of files.get(path) ?? []) {
        if (remainingBytes <= 0) break;
        retainedChunks.push(chunk.length > remainingBytes ? chunk.slice(0, remainingBytes) : chunk);
        remainingBytes -= chunk.length;
      }
      setFile(path, retainedChunks);
      return countBytes(retainedChunks);
    },

    async renameFile(sourcePath, destinationPath) {
      setFile(destinationPath, getChunks(sourcePath));
      setFile(sourcePath, null);
    },
  };
  return store;
}
