import { SmbError } from '../../src/lib/errors/smbError';
import { getFileName, getParentPath } from '../../src/lib/media/paths';
import type { SmbEntry } from '../../src/platform/smb';
import type { FakeFile } from './fakeFile';

const DEFAULT_FILE_SIZE = 4096;
const FIRST_MODIFICATION_TIME = Date.UTC(2024, 0, 1, 12);

export type FakeFileOptions = Partial<Omit<FakeFile, 'content'>> & {
  content?: Uint8Array | string;
};

/** Paths, or the options of each path. */
export type FakeFileList = string[] | Record<string, FakeFileOptions>;

interface FakeDirectory {
  directoryId: string;
  isReadable: boolean;
  children: Map<string, FakeNode>;
}

type FakeNode = FakeDirectory | FakeFile;

function splitPath(path: string): string[] {
  return path === '' ? [] : path.split('/');
}

/** An in-memory directory tree. Paths are relative to the share and separated by `/`. */
export class FakeShare {
  encrypted = false;
  private directoryCount = 0;
  private writeCount = 0;
  private readonly root = this.createDirectory();

  /** Creates missing parents and replaces an existing file. Each call has a later default time. */
  addFile(path: string, { content, ...options }: FakeFileOptions = {}): FakeFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.writeCount += 1;
    const file: FakeFile = {
      url: options.url,
      content: bytes,
      size: options.size ?? bytes?.length ?? DEFAULT_FILE_SIZE,
      modifiedAt: options.modifiedAt ?? FIRST_MODIFICATION_TIME + this.writeCount * 1000,
    };
    this.insertNode(path, file);
    return file;
  }

  addFiles(files: FakeFileList): void {
    if (Array.isArray(files)) files.forEach((path) => this.addFile(path));
    else Object.entries(files).forEach(([path, options]) => this.addFile(path, options));
  }

  addDirectory(path: string): void {
    this.ensureDirectory(path);
  }

  /** Keeps size and modification time, as a rename on a server does. */
  move(sourcePath: string, destinationPath: string): void {
    const node = this.getNode(sourcePath);
    this.remove(sourcePath);
    this.insertNode(destinationPath, node);
  }

  /** Recursive. The empty path empties the share, like an unmounted volume. */
  remove(path: string): void {
    if (path === '') this.root.children.clear();
    else this.getDirectory(getParentPath(path)).children.delete(getFileName(path));
  }

  /** Requests in an unreadable directory reject with `refused`. The empty path is the share. */
  setReadable(directoryPath: string, isReadable: boolean): void {
    this.ensureDirectory(directoryPath).isReadable = isReadable;
  }

  getFile(path: string): FakeFile {
    const node = this.getNode(path);
    if ('children' in node) throw new SmbError('notFound', `path "${path}" is a directory`);
    return node;
  }

  getDirectory(path: string): FakeDirectory {
    const node = this.getNode(path);
    if (!('children' in node)) throw new SmbError('notFound', `path "${path}" is a file`);
    if (!node.isReadable) throw new SmbError('refused', `path "${path}" is not readable`);
    return node;
  }

  listEntries(path: string): SmbEntry[] {
    return Array.from(this.getDirectory(path).children, ([name, node]) =>
      'children' in node
        ? {
            name,
            isDir: true,
            size: 0,
            modifiedAt: FIRST_MODIFICATION_TIME,
            directoryId: node.directoryId,
          }
        : { name, isDir: false, size: node.size, modifiedAt: node.modifiedAt },
    );
  }

  private getNode(path: string): FakeNode {
    if (path === '') return this.root;
    const node = this.getDirectory(getParentPath(path)).children.get(getFileName(path));
    if (!node) throw new SmbError('notFound', `path "${path}" does not exist`);
    return node;
  }

  private insertNode(path: string, node: FakeNode): void {
    this.ensureDirectory(getParentPath(path)).children.set(getFileName(path), node);
  }

  private ensureDirectory(path: string): FakeDirectory {
    let directory = this.root;
    for (const name of splitPath(path)) {
      const child = directory.children.get(name) ?? this.createDirectory();
      if (!('children' in child)) throw new Error(`"${name}" in path "${path}" is a file`);
      directory.children.set(name, child);
      directory = child;
    }
    return directory;
  }

  private createDirectory(): FakeDirectory {
    this.directoryCount += 1;
    return { directoryId: String(this.directoryCount), isReadable: true, children: new Map() };
  }
}
