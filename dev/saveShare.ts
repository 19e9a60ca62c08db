import { isSameShareName } from '../src/lib/servers/address';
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
  const server = await servers.addServer(login, { displayName, serviceName: null }, [
    { name: shareName, selected: true, encrypted },
  ]);
  const share = server.shares.find(({ name }) => isSameShareName(name, shareName));
  if (!share) throw new Error(`share "${shareName}" was not saved`);
  return { serverId: server.id, shareId: share.id };
}
