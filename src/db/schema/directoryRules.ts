import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DirectoryRule } from '../../lib/media/types';

/** User data: the user's corrections. A rule covers its directory and everything below it. */
export const directoryRules = sqliteTable(
  'directory_rule',
  {
    shareId: integer().notNull(),
    path: text().notNull(),
    rule: text().$type<DirectoryRule>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shareId, table.path] })],
);
