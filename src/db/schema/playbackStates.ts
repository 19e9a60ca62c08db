import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** User data: it has no foreign key, so that no crawl can delete it. */
export const playbackStates = sqliteTable(
  'playback_state',
  {
    contentKey: text().primaryKey(),
    positionSec: real().notNull(),
    durationSec: real().notNull(),
    finished: integer({ mode: 'boolean' }).notNull(),
    updatedAt: integer().notNull(),
    /** False from a local change until the sync server has acknowledged it. */
    isSynced: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('playback_state_updated_at').on(table.updatedAt)],
);

export type PlaybackState = typeof playbackStates.$inferSelect;
