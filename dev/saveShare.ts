import type { LoginRequest } from '../src/services/servers/login';
import type { ServerService } from '../src/services/servers/serverService';

export interface SavedShare {
  serverId: number;
  shareId: number;
}

/** Does what the Connect screen does for one share. Shares that were saved earlier are kept. */
export async function saveShare(
  servers: ServerService,
  request: LoginRequest,
  shareName: string,
  displayName: string = request.host,
): Promise<SavedShare> {
  const login = await servers.logIn(request);
  const { encrypted } = await servers.inspectShare(login, shareName);
  const username = request.credentials.isGuest
    ? undefined
    : request.credentials.username.toLowerCase();
  const savedServer = (await servers.listServers()).find(
    (server) =>
      server.host === request.host &&
      server.port === request.port &&
      server.username?.toLowerCase() === username,
  );
  const savedShares = savedServer?.shares ?? [];
  const name =
    savedShares.find((share) => share.name.toLowerCase() === shareName.toLowerCase())?.name ??
    shareName;
  const otherShares = savedShares
    .filter((share) => share.selected && share.name !== name)
    .map((share) => ({ name: share.name, selected: true, encrypted: share.encrypted }));

  const server = await servers.addServer(login, { displayName, serviceName: null }, [
    ...otherShares,
    { name, selected: true, encrypted },
  ]);
  const share = server.shares.find((candidate) => candidate.name === name);
  if (!share) throw new Error(`share "${name}" was not saved`);
  return { serverId: server.id, shareId: share.id };
}
