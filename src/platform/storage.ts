export type SqlValue = string | number | null;

/** One SQLite connection. The caller serialises access. */
export interface SqlDriver {
  /** Runs one or more statements without parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and resolves to its rows, each an array of column values. */
  executeQuery(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Relative to an app directory, because the iOS container path changes on update. */
export interface LocalPath {
  /** The system may empty `cache`. Both are excluded from cloud backups. */
  area: 'documents' | 'cache';
  path: string;
}

export interface LocalEntry {
  name: string;
  isDir: boolean;
  size: number;
}

export interface FileStore {
  /** A plain, unencoded path, for the SMB core. */
  getAbsolutePath(location: LocalPath): string;
  /** An encoded URI, for the image and video components. */
  getUri(location: LocalPath): string;
  /** Resolves to null when the file does not exist. */
  getFileSize(file: LocalPath): Promise<number | null>;
  /** Resolves to an empty array when the directory does not exist. */
  listDirectory(directory: LocalPath): Promise<LocalEntry[]>;
  /** Creates missing parents; succeeds when the directory exists. */
  createDirectory(directory: LocalPath): Promise<void>;
  /** Creates missing parents and replaces an existing file. */
  writeFile(file: LocalPath, bytes: Uint8Array): Promise<void>;
  /** Creates missing parents and replaces an existing file. */
  copyFile(source: LocalPath, destination: LocalPath): Promise<void>;
  /** Recursive; succeeds when nothing exists at `location`. */
  remove(location: LocalPath): Promise<void>;
  getDiskSpace(): Promise<{ freeBytes: number; totalBytes: number }>;
}
