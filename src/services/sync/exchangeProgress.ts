import type { Queryable } from '../../db/database';
import {
  markAllPending,
  markEntriesSynced,
  mergeServerEntries,
  selectPendingEntries,
} from '../../db/queries/progressSync';
import { selectPairing, updatePairing } from '../../db/queries/syncPairing';
import { getSyncErrorCode } from '../../lib/sync/syncError';
import type { ServiceContext } from '../context';
import type { DeviceSession } from './deviceSession';

/** Keeps a request under the server's size limit, and each database transaction short. */
const BATCH_SIZE = 2_500;

/** `merge` resolves to the number of playback states that it changed. */
async function commitMerge(
  { database, events }: ServiceContext,
  merge: (transaction: Queryable) => Promise<number>,
): Promise<void> {
  const changedCount = await database.runTransaction(merge);
  if (changedCount > 0) events.emit('playbackStateChanged', { origin: 'sync' });
}

async function pushPendingEntries(context: ServiceContext, session: DeviceSession): Promise<void> {
  let afterKey = '';
  for (;;) {
    const changes = await selectPendingEntries(context.database, { afterKey, limit: BATCH_SIZE });
    const lastChange = changes.at(-1);
    if (!lastChange) return;
    const { newerEntries } = await session.sendRequest((client, signal) =>
      client.POST('/v1/progress', { body: { sentAt: Date.now(), changes }, signal }),
    );
    await commitMerge(context, async (transaction) => {
      await markEntriesSynced(transaction, changes);
      return mergeServerEntries(transaction, newerEntries);
    });
    afterKey = lastChange.contentKey;
  }
}

async function pullEntries(context: ServiceContext, session: DeviceSession): Promise<void> {
  let cursor = (await selectPairing(context.database))?.cursor ?? 0;
  for (;;) {
    const params = { query: { cursor, limit: BATCH_SIZE } };
    const page = await session.sendRequest((client, signal) =>
      client.GET('/v1/progress', { params, signal }),
    );
    await commitMerge(context, async (transaction) => {
      await updatePairing(transaction, { cursor: page.cursor });
      return mergeServerEntries(transaction, page.changes);
    });
    if (!page.hasMore) return;
    cursor = page.cursor;
  }
}

/** Pushes the pending changes, then pulls those of other devices. Calls must not overlap. */
export async function exchangeProgress(
  context: ServiceContext,
  session: DeviceSession,
): Promise<void> {
  try {
    await pushPendingEntries(context, session);
    await pullEntries(context, session);
  } catch (error) {
    if (getSyncErrorCode(error) !== 'cursorAhead') throw error;
    // The server's database was replaced by an older copy, so it may lack any entry.
    await context.database.runTransaction(async (transaction) => {
      await markAllPending(transaction);
      await updatePairing(transaction, { cursor: 0 });
    });
    return exchangeProgress(context, session);
  }
  await updatePairing(context.database, { lastSyncAt: Date.now() });
}
