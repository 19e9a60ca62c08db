import type { Queryable } from '../database';
import { syncPairing, type SyncPairing } from '../schema/syncPairing';

export function selectPairing(database: Queryable): Promise<SyncPairing | undefined> {
  return database.select().from(syncPairing).get();
}

export async function insertPairing(database: Queryable, pairing: SyncPairing): Promise<void> {
  await database.insert(syncPairing).values(pairing);
}

export async function updatePairing(
  database: Queryable,
  changes: Partial<SyncPairing>,
): Promise<void> {
  await database.update(syncPairing).set(changes);
}

export async function deletePairing(database: Queryable): Promise<void> {
  await database.delete(syncPairing);
}
