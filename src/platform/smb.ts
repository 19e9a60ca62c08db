import type { SmbErrorCode } from '../lib/errors/smbError';

export const LIST_PAGE_SIZE = 500;

export type SmbCredentials =
  { isGuest: true } | { isGuest: false; username: string; password: string; domain: string | null };

/** A login on one server. The core opens, pools and reopens the connections behind it. */
export type SmbSessionId = number;

export interface SmbLocation {
  sessionId: SmbSessionId;
  share: string;
  /** Share-relative, separated by `/`, exactly as listed. The root is the empty string. */
  path: string;
}

export interface SmbShareInfo {
  /** Whether the share accepts encrypted requests only. */
  encrypted: boolean;
}

export interface SmbFileInfo {
  size: number;
  /** Whole milliseconds since the Unix epoch. */
  modifiedAt: number;
}

export interface SmbEntry extends SmbFileInfo {
  name: string;
  isDir: boolean;
  /** The server's file ID of a directory, used to detect link loops. Absent for files. */
  directoryId?: string;
}

export interface ListPage {
  /** At most `LIST_PAGE_SIZE` entries, in the server's order, without `.` and `..`. */
  entries: SmbEntry[];
  /** The file ID of the listed directory itself, when the server reports one. */
  directoryId: string | null;
  /** Identifies the next page; null after the last one. An unused cursor expires. */
  nextCursor: number | null;
}

export interface RequestOptions {
  /** Rejects the request with `cancelled`. */
  signal?: AbortSignal;
  /** Background requests yield to playback and to interactive requests. Default: interactive. */
  priority?: 'interactive' | 'background';
}

export interface ListPageRequest extends RequestOptions {
  /** `nextCursor` of the previous page; absent for the first page. */
  cursor?: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export type StreamOptions =
  /** Prefetches the container's head and tail at once, then reads ahead of each HTTP request. */
  | { purpose: 'playback'; signal?: AbortSignal }
  /** Reads only what is requested. With `range`, the URL serves that slice as a whole file. */
  | ({ purpose: 'preview'; range?: ByteRange; extension?: string } & RequestOptions);

export interface SmbStream extends SmbFileInfo {
  id: number;
  /** On the loopback proxy. Valid until `closeStream`; not a stable cache key. */
  url: string;
}

export interface StreamStatus {
  state: 'ready' | 'reconnecting' | 'failed';
  /** Set when `state` is `failed`. */
  errorCode: SmbErrorCode | null;
  /** Ascending and disjoint. */
  bufferedRanges: ByteRange[];
  /** Bytes read from the server since the stream opened. */
  fetchedByteCount: number;
  /** How many times an HTTP response had to wait for the server. */
  cacheMissCount: number;
}

export interface DiscoveredServer {
  /** The mDNS service name, which stays the same when the address changes. */
  name: string;
  host: string;
  port: number;
}

export type DiscoveryEvent =
  | { type: 'found'; server: DiscoveredServer }
  | { type: 'lost'; name: string }
  | { type: 'permissionDenied' }
  | { type: 'failed' };

/** Starts mDNS browsing and returns the function that stops it. */
export type DiscoverServers = (listener: (event: DiscoveryEvent) => void) => () => void;

/** Read-only access to SMB servers. Every method rejects with an `SmbError`. */
export interface SmbClient {
  discover: DiscoverServers;
  /** Resolves to whether `host` accepts a TCP connection on `port` within `timeoutMs`. */
  probePort(host: string, port: number, timeoutMs: number): Promise<boolean>;
  /** Verifies the login. `encryptedShares` saves the reconnect that detects their encryption. */
  connect(
    host: string,
    port: number,
    credentials: SmbCredentials,
    options?: { signal?: AbortSignal; encryptedShares?: string[] },
  ): Promise<SmbSessionId>;
  disconnect(sessionId: SmbSessionId): Promise<void>;
  /** Disk shares only, without `IPC$`, printers and administrative shares. */
  listShares(sessionId: SmbSessionId): Promise<string[]>;
  /** Opens the root of `share`, which also verifies that the login may read it. */
  getShareInfo(sessionId: SmbSessionId, share: string): Promise<SmbShareInfo>;
  list(directory: SmbLocation, page?: ListPageRequest): Promise<ListPage>;
  getFileInfo(file: SmbLocation, options?: RequestOptions): Promise<SmbFileInfo>;
  /** Resolves to the requested range with no read-ahead; shorter only at the end of the file. */
  openRead(
    file: SmbLocation,
    offset: number,
    length: number,
    options?: RequestOptions,
  ): Promise<Uint8Array>;
  openStream(file: SmbLocation, options: StreamOptions): Promise<SmbStream>;
  getStreamStatus(streamId: number): Promise<StreamStatus>;
  closeStream(streamId: number): Promise<void>;
  /** Call on foreground: reopens the proxy's socket and drops connections that may be stale. */
  resumeAfterSuspension(): Promise<void>;
}
