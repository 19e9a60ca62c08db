import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row while the device is paired. The device's secret is in the keystore. */
export const syncPairing = sqliteTable('sync_pairing', {
  deviceId: text().primaryKey(),
  serverUrl: text().notNull(),
  /** The server's revision up to which progress has been pulled. */
  cursor: integer().notNull(),
  lastSyncAt: integer(),
});

export type SyncPairing = typeof syncPairing.$inferSelect;
