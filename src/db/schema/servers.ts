import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { SmbErrorCode } from '../../lib/errors/smbError';

export const servers = sqliteTable('server', {
  id: integer().primaryKey({ autoIncrement: true }),
  displayName: text().notNull(),
  host: text().notNull(),
  port: integer().notNull().default(445),
  discoveredVia: text({ enum: ['mdns', 'manual'] }).notNull(),
  /** The mDNS service name, by which a changed address is found. */
  serviceName: text(),
  username: text(),
  isGuest: integer({ mode: 'boolean' }).notNull(),
  domain: text(),
  credentialRef: text().notNull(),
  lastSeenAt: integer(),
  status: text({ enum: ['online', 'offline', 'authFailed'] }).notNull(),
});

export const shares = sqliteTable(
  'share',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    serverId: integer()
      .notNull()
      .references(() => servers.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** Only selected shares are crawled. Browse lists the others too. */
    selected: integer({ mode: 'boolean' }).notNull(),
    encrypted: integer({ mode: 'boolean' }).notNull().default(false),
    lastCrawlAt: integer(),
    crawlState: text({ enum: ['idle', 'queued', 'crawling', 'error'] })
      .notNull()
      .default('idle'),
    /** `emptyShare`: an indexed share listed as empty, and the removal awaits confirmation. */
    crawlError: text().$type<SmbErrorCode | 'emptyShare'>(),
  },
  (table) => [uniqueIndex('share_server_name').on(table.serverId, table.name)],
);

export type Server = typeof servers.$inferSelect;
export type Share = typeof shares.$inferSelect;
