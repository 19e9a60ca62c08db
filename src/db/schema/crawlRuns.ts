import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { FailedDirectory } from '../../lib/crawl/types';
import { shares } from './servers';

export const crawlRuns = sqliteTable(
  'crawl_run',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    shareId: integer()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    generation: integer().notNull(),
    startedAt: integer().notNull(),
    /** Null while the crawl runs, and after it failed or was interrupted. */
    finishedAt: integer(),
    /** Counts of files, not directories. */
    added: integer().notNull(),
    changed: integer().notNull(),
    removed: integer().notNull(),
    failedDirectories: text({ mode: 'json' }).$type<FailedDirectory[]>().notNull(),
    /** Directories that were skipped as links to another. The next crawl lists them last. */
    aliasPaths: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [uniqueIndex('crawl_run_generation').on(table.shareId, table.generation)],
);

export type CrawlRun = typeof crawlRuns.$inferSelect;
