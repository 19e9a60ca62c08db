import { and, eq, notInArray } from 'drizzle-orm';
import type { Queryable } from '../database';
import { servers, shares, type Server, type Share } from '../schema/servers';

export interface ServerWithShares extends Server {
  shares: Share[];
}

export interface ShareSelection {
  name: string;
  selected: boolean;
  encrypted: boolean;
}

export async function selectServers(database: Queryable): Promise<ServerWithShares[]> {
  const serverRows = await database.select().from(servers).orderBy(servers.id);
  const shareRows = await database.select().from(shares).orderBy(shares.name);
  return serverRows.map((server) => ({
    ...server,
    shares: shareRows.filter((share) => share.serverId === server.id),
  }));
}

export async function selectServer(
  database: Queryable,
  serverId: number,
): Promise<ServerWithShares | undefined> {
  return (await selectServers(database)).find((server) => server.id === serverId);
}

export function selectShare(database: Queryable, shareId: number): Promise<Share | undefined> {
  return database.select().from(shares).where(eq(shares.id, shareId)).get();
}

export async function insertServer(
  database: Queryable,
  values: Omit<Server, 'id' | 'credentialRef'>,
): Promise<Server> {
  const { id } = await database
    .insert(servers)
    .values({ ...values, credentialRef: '' })
    .returning({ id: servers.id })
    .get();
  const credentialRef = `smb-password-${id}`;
  await updateServer(database, id, { credentialRef });
  return { ...values, id, credentialRef };
}

export async function updateServer(
  database: Queryable,
  serverId: number,
  changes: Partial<Server>,
): Promise<void> {
  await database.update(servers).set(changes).where(eq(servers.id, serverId));
}

export async function deleteServer(database: Queryable, serverId: number): Promise<void> {
  await database.delete(servers).where(eq(servers.id, serverId));
}

export async function updateShare(
  database: Queryable,
  shareId: number,
  changes: Partial<Share>,
): Promise<void> {
  await database.update(shares).set(changes).where(eq(shares.id, shareId));
}

/** Shares missing from `selections` are deselected, not deleted, so that their IDs stay valid. */
export async function saveShareSelections(
  database: Queryable,
  serverId: number,
  selections: ShareSelection[],
): Promise<void> {
  const names = selections.map(({ name }) => name);
  await database
    .update(shares)
    .set({ selected: false })
    .where(and(eq(shares.serverId, serverId), notInArray(shares.name, names)));
  for (const selection of selections) {
    await database
      .insert(shares)
      .values({ serverId, ...selection })
      .onConflictDoUpdate({ target: [shares.serverId, shares.name], set: selection });
  }
}
