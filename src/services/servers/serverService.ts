import {
  deleteServer,
  insertServer,
  saveShareSelections,
  selectServer,
  selectServers,
  selectShare,
  updateServer,
  type ServerWithShares,
  type ShareSelection,
} from '../../db/queries/servers';
import type { Server } from '../../db/schema/servers';
import { SmbError } from '../../lib/errors/smbError';
import type { SharePath } from '../../lib/media/types';
import type { SmbCredentials, SmbLocation, SmbSessionId } from '../../platform/smb';
import type { BackgroundService } from '../context';
import {
  inspectShare,
  listAvailableShares,
  type AvailableShare,
  type Login,
  type LoginRequest,
} from './login';
import { startServerMonitor } from './serverMonitor';
import { SessionPool, type ServerDependencies } from './sessionPool';

type ServerNames = Pick<Server, 'displayName' | 'serviceName'>;
type RestoredServer = Omit<Server, 'id' | 'credentialRef' | 'status' | 'lastSeenAt'>;

export interface ServerService extends BackgroundService {
  listServers(): Promise<ServerWithShares[]>;
  /**
   * Connects if necessary, runs `operation`, and updates the server's status from the outcome.
   * Rejects with `notFound` for a removed share, and with `authFailed`, without any request, until
   * a rejected login has been replaced.
   */
  runAtPath<Result>(
    target: SharePath,
    operation: (location: SmbLocation) => Promise<Result>,
  ): Promise<Result>;
  /** Resolves to whether the server answers, and updates its status. */
  checkServer(serverId: number): Promise<boolean>;

  /** Verifies a login and saves nothing. Pass the result to `addServer` or `discardLogin`. */
  logIn(request: LoginRequest): Promise<Login>;
  discardLogin(login: Login): Promise<void>;
  /** `target` is a login that is not saved yet, or the ID of a saved server. */
  listAvailableShares(target: Login | number): Promise<AvailableShare[]>;
  inspectShare(target: Login | number, name: string): Promise<AvailableShare>;

  /** Updates the saved server with the same address and user, if any, and deselects no share. */
  addServer(login: Login, names: ServerNames, shares: ShareSelection[]): Promise<ServerWithShares>;
  /**
   * Saves a server without its password; a user's login then has the status `authFailed`. A saved
   * server with the same user and the same address or mDNS name only gains shares.
   */
  restoreServer(server: RestoredServer, shares: ShareSelection[]): Promise<ServerWithShares>;
  /**
   * Verifies the new address and login, then saves them. The library is kept. An empty password
   * stands for the stored one, unless that was rejected or belongs to another user.
   */
  updateLogin(serverId: number, request: LoginRequest, displayName?: string): Promise<void>;
  selectShares(serverId: number, shares: ShareSelection[]): Promise<void>;
  /** Removes the server, its password and its index. Watch progress and downloads are kept. */
  removeServer(serverId: number): Promise<void>;
}

function getAccountFields(
  credentials: SmbCredentials,
): Pick<Server, 'isGuest' | 'username' | 'domain'> {
  return credentials.isGuest
    ? { isGuest: true, username: null, domain: null }
    : { isGuest: false, username: credentials.username, domain: credentials.domain };
}

export function createServerService(dependencies: ServerDependencies): ServerService {
  const { adapters, database, events } = dependencies;
  const { smb, credentialStore } = adapters;
  const pool = new SessionPool(dependencies);
  // A share's name and server never change, and every SMB request needs them.
  const shareCache = new Map<number, { serverId: number; name: string }>();
  let stopMonitor: (() => void) | undefined;

  async function getServer(serverId: number): Promise<ServerWithShares> {
    const server = await selectServer(database, serverId);
    if (!server) throw new SmbError('notFound', `serverId ${serverId} is not saved`);
    return server;
  }

  async function findSameAccount(
    { host, port, username }: RestoredServer,
    serviceName: string | null = null,
  ): Promise<ServerWithShares | undefined> {
    const accounts = (await selectServers(database)).filter(
      (server) => server.username?.toLowerCase() === username?.toLowerCase(),
    );
    return (
      accounts.find((server) => server.host === host && server.port === port) ??
      accounts.find((server) => serviceName !== null && server.serviceName === serviceName)
    );
  }

  function runOnTarget<Result>(
    target: Login | number,
    operation: (sessionId: SmbSessionId) => Promise<Result>,
  ): Promise<Result> {
    return typeof target === 'number'
      ? pool.runInSession(target, operation)
      : operation(target.sessionId);
  }

  async function logIn(request: LoginRequest): Promise<Login> {
    const sessionId = await smb.connect(request.host, request.port, request.credentials);
    return { ...request, sessionId };
  }

  async function saveLogin(
    server: Server,
    { host, port, credentials, sessionId }: Login,
  ): Promise<void> {
    if (credentials.isGuest) await credentialStore.removeItem(server.credentialRef);
    else await credentialStore.setItem(server.credentialRef, credentials.password);
    await updateServer(database, server.id, { host, port, ...getAccountFields(credentials) });
    await pool.adoptSession(server.id, sessionId);
  }

  async function fillInStoredPassword(
    server: Server,
    credentials: SmbCredentials,
  ): Promise<SmbCredentials> {
    if (credentials.isGuest || credentials.password !== '') return credentials;
    if (server.status === 'authFailed' || server.username !== credentials.username)
      return credentials;
    return {
      ...credentials,
      password: (await credentialStore.getItem(server.credentialRef)) ?? '',
    };
  }

  async function selectShares(serverId: number, shares: ShareSelection[]): Promise<void> {
    await database.runTransaction((transaction) =>
      saveShareSelections(transaction, serverId, shares),
    );
    events.emit('serversChanged');
    events.emit('shareSelectionChanged');
  }

  async function addShares(serverId: number, shares: ShareSelection[]): Promise<ServerWithShares> {
    await selectShares(serverId, [...(await getServer(serverId)).shares, ...shares]);
    return getServer(serverId);
  }

  function saveNewServer(values: RestoredServer): Promise<Server> {
    const status = values.isGuest ? 'offline' : 'authFailed';
    return database.runTransaction((transaction) =>
      insertServer(transaction, { ...values, status, lastSeenAt: null }),
    );
  }

  async function checkServer(serverId: number): Promise<boolean> {
    const server = await selectServer(database, serverId);
    const share = server?.shares.find(({ selected }) => selected) ?? server?.shares[0];
    const probe = async (sessionId: SmbSessionId): Promise<void> => {
      if (share) await smb.getShareInfo(sessionId, share.name).catch(ignoreShareError);
    };
    const isAnswering = (): Promise<boolean> =>
      pool.runInSession(serverId, probe).then(
        () => true,
        () => false,
      );
    return (await isAnswering()) || ((await pool.closeSessionIfMoved(serverId)) && isAnswering());
  }

  return {
    listServers: () => selectServers(database),
    checkServer,
    logIn,
    selectShares,
    discardLogin: (login) => smb.disconnect(login.sessionId),
    listAvailableShares: (target) => runOnTarget(target, (id) => listAvailableShares(smb, id)),
    inspectShare: (target, name) => runOnTarget(target, (id) => inspectShare(smb, id, name)),

    async runAtPath({ shareId, path }, operation) {
      const share = shareCache.get(shareId) ?? (await selectShare(database, shareId));
      if (!share) throw new SmbError('notFound', `shareId ${shareId} is not saved`);
      shareCache.set(shareId, share);
      return pool.runInSession(share.serverId, (sessionId) =>
        operation({ sessionId, share: share.name, path }),
      );
    },

    async addServer(login, names, shares) {
      const values: RestoredServer = {
        ...names,
        host: login.host,
        port: login.port,
        discoveredVia: names.serviceName === null ? 'manual' : 'mdns',
        ...getAccountFields(login.credentials),
      };
      const server = (await findSameAccount(values)) ?? (await saveNewServer(values));
      await saveLogin(server, login);
      return addShares(server.id, shares);
    },

    async restoreServer(values, shares) {
      const savedServer = await findSameAccount(values, values.serviceName);
      return addShares((savedServer ?? (await saveNewServer(values))).id, shares);
    },

    async updateLogin(serverId, request, displayName) {
      const server = await getServer(serverId);
      const credentials = await fillInStoredPassword(server, request.credentials);
      await saveLogin(server, await logIn({ ...request, credentials }));
      if (displayName !== undefined) await updateServer(database, serverId, { displayName });
      events.emit('serversChanged');
    },

    async removeServer(serverId) {
      const server = await getServer(serverId);
      await credentialStore.removeItem(server.credentialRef);
      await database.runTransaction((transaction) => deleteServer(transaction, serverId));
      // Not earlier, because a running crawl or download would open a new session.
      pool.closeSession(serverId);
      events.emit('serversChanged');
      events.emit('shareSelectionChanged');
    },

    async start() {
      stopMonitor = startServerMonitor(dependencies, checkServer);
    },

    async stop() {
      stopMonitor?.();
      pool.closeAllSessions();
    },
  };
}

/** A server that refuses or lacks one share has still answered. */
function ignoreShareError(error: unknown): void {
  if (!(error instanceof SmbError) || !['refused', 'notFound'].includes(error.code)) throw error;
}
