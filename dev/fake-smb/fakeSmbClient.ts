import { SmbError } from '../../src/lib/errors/smbError';
import { getExtension } from '../../src/lib/media/paths';
import {
  LIST_PAGE_SIZE,
  type ListPage,
  type ListPageRequest,
  type RequestOptions,
  type SmbClient,
  type SmbCredentials,
  type SmbEntry,
  type SmbFileInfo,
  type SmbLocation,
  type SmbSessionId,
  type SmbShareInfo,
  type SmbStream,
  type StreamOptions,
  type StreamStatus,
} from '../../src/platform/smb';
import { waitForDelay, waitUnlessCancelled } from './delay';
import { FakeDiscovery } from './fakeDiscovery';
import type { ChunkSource } from './fakeDownloader';
import { CHUNK_SIZE, readFakeFile, type FakeFile } from './fakeFile';
import { FakeServer } from './fakeServer';
import type { FakeShare } from './fakeShare';
import type { PublishedStream, PublishStream } from './streamPublisher';

export interface FakeRequest extends RequestOptions {
  method: keyof SmbClient;
  path?: string;
  /** The requested byte count of `openRead`. */
  length?: number;
}

interface FakeSession {
  host: string;
  port: number;
  credentials: SmbCredentials;
}

interface FakeStream extends PublishedStream {
  location: SmbLocation;
  /** Returned by `getStreamStatus`; a test may replace it. */
  status: StreamStatus;
}

/** An in-memory `SmbClient` for tests and for the preview. */
export class FakeSmbClient implements SmbClient, ChunkSource {
  latencyMs = 0;
  /** Runs before each request. It may change the servers, throw, or delay the request. */
  onRequest: ((request: FakeRequest) => Promise<void> | void) | null = null;
  readonly requests: FakeRequest[] = [];
  readonly servers: FakeServer[] = [];
  readonly sessions = new Map<SmbSessionId, FakeSession>();
  readonly streams = new Map<number, FakeStream>();
  readonly discovery = new FakeDiscovery();
  readonly discover = this.discovery.discover;
  private readonly remainingEntries = new Map<number, SmbEntry[]>();
  private lastId = 0;

  constructor(private readonly publishStream: PublishStream) {}

  /** Adds a server that accepts `TEST_LOGIN`, and announces it to `discover`. */
  addServer(name: string, host: string): FakeServer {
    const server = new FakeServer(name, host);
    this.servers.push(server);
    this.discovery.announce(server);
    return server;
  }

  countRequests(method: keyof SmbClient): number {
    return this.requests.filter((request) => request.method === method).length;
  }

  /** Resolves `location` without latency or a log entry, and throws as a request would reject. */
  getFile(location: SmbLocation): FakeFile {
    return this.getShare(location).getFile(location.path);
  }

  async inspectFile(location: SmbLocation): Promise<SmbFileInfo> {
    const { size, modifiedAt } = this.getFile(location);
    return { size, modifiedAt };
  }

  async readChunk(location: SmbLocation, offset: number): Promise<Uint8Array> {
    return readFakeFile(this.getFile(location), offset, CHUNK_SIZE);
  }

  async probePort(host: string, port: number): Promise<boolean> {
    await this.beginRequest({ method: 'probePort' });
    return this.findServer(host, port) !== undefined;
  }

  async connect(
    host: string,
    port: number,
    credentials: SmbCredentials,
    options?: RequestOptions,
  ): Promise<SmbSessionId> {
    await this.beginRequest({ method: 'connect', signal: options?.signal });
    const session = { host, port, credentials };
    this.authenticate(session);
    this.sessions.set(++this.lastId, session);
    return this.lastId;
  }

  async disconnect(sessionId: SmbSessionId): Promise<void> {
    this.sessions.delete(sessionId);
  }

  async listShares(sessionId: SmbSessionId): Promise<string[]> {
    await this.beginRequest({ method: 'listShares' });
    const server = this.getServer(sessionId);
    if (!server.allowsShareEnumeration) throw new SmbError('refused');
    return [...server.shares.keys()];
  }

  async getShareInfo(sessionId: SmbSessionId, shareName: string): Promise<SmbShareInfo> {
    await this.beginRequest({ method: 'getShareInfo' });
    const share = this.getServer(sessionId).getShare(shareName);
    share.getDirectory('');
    return { encrypted: share.encrypted };
  }

  async list(
    directory: SmbLocation,
    { cursor, ...options }: ListPageRequest = {},
  ): Promise<ListPage> {
    await this.beginRequest({ ...options, method: 'list', path: directory.path });
    const share = this.getShare(directory);
    const entries =
      cursor === undefined ? share.listEntries(directory.path) : this.takeRemainingEntries(cursor);
    const nextCursor = entries.length > LIST_PAGE_SIZE ? ++this.lastId : null;
    if (nextCursor !== null) this.remainingEntries.set(nextCursor, entries.slice(LIST_PAGE_SIZE));
    const { directoryId } = share.getDirectory(directory.path);
    return { entries: entries.slice(0, LIST_PAGE_SIZE), directoryId, nextCursor };
  }

  async getFileInfo(location: SmbLocation, options?: RequestOptions): Promise<SmbFileInfo> {
    await this.beginRequest({ ...options, method: 'getFileInfo', path: location.path });
    return this.inspectFile(location);
  }

  async openRead(
    location: SmbLocation,
    offset: number,
    length: number,
    options?: RequestOptions,
  ): Promise<Uint8Array> {
    await this.beginRequest({ ...options, method: 'openRead', path: location.path, length });
    return readFakeFile(this.getFile(location), offset, length);
  }

  async openStream(location: SmbLocation, options: StreamOptions): Promise<SmbStream> {
    await this.beginRequest({ ...options, method: 'openStream', path: location.path });
    const file = this.getFile(location);
    const previewOptions = options.purpose === 'preview' ? options : undefined;
    const { offset, length } = previewOptions?.range ?? { offset: 0, length: file.size };
    const size = Math.max(0, Math.min(length, file.size - offset));
    const extension = previewOptions?.extension ?? getExtension(location.path);
    const stream = await this.publishStream({ file, range: { offset, length: size }, extension });
    const status: StreamStatus = {
      state: 'ready',
      errorCode: null,
      bufferedRanges: [{ offset: 0, length: size }],
      fetchedByteCount: 0,
      cacheMissCount: 0,
    };
    this.streams.set(++this.lastId, { ...stream, location, status });
    return { id: this.lastId, url: stream.url, size, modifiedAt: file.modifiedAt };
  }

  async getStreamStatus(streamId: number): Promise<StreamStatus> {
    const stream = this.streams.get(streamId);
    if (!stream) throw new SmbError('notFound', `streamId ${streamId} is not open`);
    const session = this.sessions.get(stream.location.sessionId);
    if (session && this.findServer(session.host, session.port)) return stream.status;
    return { ...stream.status, state: 'failed', errorCode: 'unreachable' };
  }

  async closeStream(streamId: number): Promise<void> {
    this.streams.get(streamId)?.close();
    this.streams.delete(streamId);
  }

  async resumeAfterSuspension(): Promise<void> {
    await this.beginRequest({ method: 'resumeAfterSuspension' });
  }

  private async beginRequest(request: FakeRequest): Promise<void> {
    this.requests.push(request);
    if (this.onRequest) await waitUnlessCancelled(this.onRequest(request), request.signal);
    await waitForDelay(this.latencyMs, request.signal);
  }

  private takeRemainingEntries(cursor: number): SmbEntry[] {
    const entries = this.remainingEntries.get(cursor);
    if (!entries) throw new SmbError('invalidArgument', `cursor ${cursor} has expired`);
    this.remainingEntries.delete(cursor);
    return entries;
  }

  private findServer(host: string, port: number): FakeServer | undefined {
    return this.servers.find(
      (server) => server.isOnline && server.host === host && server.port === port,
    );
  }

  private authenticate({ host, port, credentials }: FakeSession): FakeServer {
    const server = this.findServer(host, port);
    if (!server) throw new SmbError('unreachable', `no server listens on ${host}:${port}`);
    server.verifyCredentials(credentials);
    return server;
  }

  private getServer(sessionId: SmbSessionId): FakeServer {
    const session = this.sessions.get(sessionId);
    if (!session) throw new SmbError('cancelled', `sessionId ${sessionId} is closed`);
    return this.authenticate(session);
  }

  private getShare({ sessionId, share }: SmbLocation): FakeShare {
    return this.getServer(sessionId).getShare(share);
  }
}
