import { eq, inArray } from 'drizzle-orm';
import { isSameShareName } from '../../lib/servers/address';
import type { Queryable } from '../database';
import { directoryRules } from '../schema/directoryRules';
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

export async function selectShareStatus(
  database: Queryable,
  shareId: number,
): Promise<Server['status'] | undefined> {
  const row = await database
    .select({ status: servers.status })
    .from(shares)
    .innerJoin(servers, eq(servers.id, shares.serverId))
    .where(eq(shares.id, shareId))
    .get();
  return row?.status;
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

/** Also deletes its shares with their index and their corrections. */
export async function deleteServer(database: Queryable, serverId: number): Promise<void> {
  const shareIds = database
    .select({ id: shares.id })
    .from(shares)
    .where(eq(shares.serverId, serverId));
  await database.delete(directoryRules).where(inArray(directoryRules.shareId, shareIds));
  await database.delete(servers).where(eq(servers.id, serverId));
}

export async function updateShare(
  database: Queryable,
  shareId: number,
  changes: Partial<Share>,
): Promise<void> {
  await database.update(shares).set(changes).where(eq(shares.id, shareId));
}

/**
 * Shares missing from `selections` are deselected, not deleted, so that their IDs stay valid. Names
 * that differ only in case are one share, which is selected if any of them is.
 */
export async function saveShareSelections(
  database: Queryable,
  serverId: number,
  selections: ShareSelection[],
): Promise<void> {
  const savedShares = await database
    .update(shares)
    .set({ selected: false })
    .where(eq(shares.serverId, serverId))
    .returning();
  for (const { name, selected, encrypted } of selections) {
    const share = savedShares.find((saved) => isSameShareName(saved.name, name));
    if (share) {
      await updateShare(database, share.id, { encrypted, ...(selected && { selected }) });
    } else {
      const values = { serverId, name, selected, encrypted };
      savedShares.push(await database.insert(shares).values(values).returning().get());
    }
  }
}
