import type { Database } from '../../db/database';
import { selectServer, updateServer, type ServerWithShares } from '../../db/queries/servers';
import type { Server } from '../../db/schema/servers';
import { getErrorCode, SmbError } from '../../lib/errors/smbError';
import type { ServiceAdapters } from '../../platform/adapters';
import type { DiscoveredServer, SmbCredentials, SmbSessionId } from '../../platform/smb';
import type { EventBus } from '../events';
import { findAnnouncedServer } from './discovery';

export interface ServerDependencies {
  adapters: ServiceAdapters;
  database: Database;
  events: EventBus;
}

/** Holds one SMB session per saved server, and derives each server's status from its requests. */
export class SessionPool {
  private readonly sessions = new Map<number, Promise<SmbSessionId>>();
  private readonly statuses = new Map<number, Server['status']>();
  private readonly closeController = new AbortController();

  constructor(private readonly dependencies: ServerDependencies) {}

  async runInSession<Result>(
    serverId: number,
    operation: (sessionId: SmbSessionId) => Promise<Result>,
  ): Promise<Result> {
    const session = this.getSession(serverId);
    // The outcome on a replaced session says nothing about the current address or login.
    const isCurrent = (): boolean => this.sessions.get(serverId) === session;
    try {
      const result = await operation(await session);
      if (isCurrent()) await this.setStatus(serverId, 'online');
      return result;
    } catch (error) {
      if (isCurrent()) await this.recordFailure(serverId, session, error);
      throw error;
    }
  }

  /** Uses a session that was just verified with new credentials. */
  async adoptSession(serverId: number, sessionId: SmbSessionId): Promise<void> {
    this.closeSession(serverId);
    this.sessions.set(serverId, Promise.resolve(sessionId));
    await this.setStatus(serverId, 'online');
  }

  closeSession(serverId: number): void {
    const session = this.sessions.get(serverId);
    this.sessions.delete(serverId);
    // A session that failed to open has nothing to close, and its callers have the error.
    session?.then((id) => this.dependencies.adapters.smb.disconnect(id)).catch(() => undefined);
  }

  /**
   * An open session reconnects only to its old address, while a new one follows the mDNS name.
   * Resolves to whether the server announces another address, so that its session was closed.
   */
  async closeSessionIfMoved(serverId: number): Promise<boolean> {
    const session = this.sessions.get(serverId);
    if (!session) return false;
    const server = await selectServer(this.dependencies.database, serverId);
    const hasMoved = server && (await this.findNewAddress(server).catch(() => null));
    if (!hasMoved || this.sessions.get(serverId) !== session) return false;
    this.closeSession(serverId);
    return true;
  }

  closeAllSessions(): void {
    this.closeController.abort();
    for (const serverId of [...this.sessions.keys()]) this.closeSession(serverId);
  }

  private getSession(serverId: number): Promise<SmbSessionId> {
    const session = this.sessions.get(serverId) ?? this.openSession(serverId);
    this.sessions.set(serverId, session);
    return session;
  }

  private async openSession(serverId: number): Promise<SmbSessionId> {
    const { adapters, database } = this.dependencies;
    const { signal } = this.closeController;
    if (signal.aborted) throw new SmbError('cancelled', 'the session pool is closed');
    const server = await selectServer(database, serverId);
    if (!server) throw new SmbError('notFound', `serverId ${serverId} is not saved`);
    this.statuses.set(serverId, server.status);

    const credentials = await this.loadCredentials(server);
    const encryptedShares = server.shares
      .filter((share) => share.encrypted)
      .map(({ name }) => name);
    const connectTo = ({ host, port }: Pick<Server, 'host' | 'port'>): Promise<SmbSessionId> =>
      adapters.smb.connect(host, port, credentials, { encryptedShares, signal });
    try {
      return await connectTo(server);
    } catch (error) {
      const announced =
        getErrorCode(error) === 'unreachable' && (await this.findNewAddress(server));
      if (!announced) throw error;
      const sessionId = await connectTo(announced);
      await updateServer(database, serverId, { host: announced.host, port: announced.port });
      return sessionId;
    }
  }

  private async findNewAddress({
    serviceName,
    host,
    port,
  }: Server): Promise<DiscoveredServer | null> {
    if (serviceName === null) return null;
    const { adapters } = this.dependencies;
    const announced = await findAnnouncedServer(adapters, serviceName, this.closeController.signal);
    return announced?.host === host && announced.port === port ? null : announced;
  }

  private async loadCredentials(server: ServerWithShares): Promise<SmbCredentials> {
    if (server.isGuest) return { isGuest: true };
    // Repeating a rejected password could lock the account.
    if (server.status === 'authFailed') {
      throw new SmbError('authFailed', `serverId ${server.id} needs new credentials`);
    }
    const password = await this.dependencies.adapters.credentialStore.getItem(server.credentialRef);
    if (password === null || server.username === null) {
      throw new SmbError('authFailed', `serverId ${server.id} has no stored password`);
    }
    return { isGuest: false, username: server.username, domain: server.domain, password };
  }

  private async recordFailure(
    serverId: number,
    session: Promise<SmbSessionId>,
    error: unknown,
  ): Promise<void> {
    const code = getErrorCode(error);
    const isOpen = await session.then(
      () => true,
      () => false,
    );
    // An open session reconnects by itself, so streams that use it survive an outage.
    if (!isOpen || code === 'authFailed') this.closeSession(serverId);
    if (code === 'unreachable') await this.setStatus(serverId, 'offline');
    if (code === 'authFailed') await this.setStatus(serverId, 'authFailed');
  }

  private async setStatus(serverId: number, status: Server['status']): Promise<void> {
    const previousStatus = this.statuses.get(serverId);
    if (status === previousStatus || this.closeController.signal.aborted) return;
    this.statuses.set(serverId, status);

    const { database, events } = this.dependencies;
    const wasOrIsOnline = status === 'online' || previousStatus === 'online';
    await updateServer(database, serverId, {
      status,
      ...(wasOrIsOnline && { lastSeenAt: Date.now() }),
    });
    events.emit('serversChanged');
    if (status === 'online') events.emit('serverRecovered', { serverId });
  }
}
