import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '../storage';

const DATABASE_NAME = 'homereel.db';
const MAX_CACHED_STATEMENT_COUNT = 128;

/** `directory` is an absolute path, and defaults to expo-sqlite's own directory. */
export async function openSqlDriver(directory?: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, directory);
  // Ordered from least to most recently used. A hit saves two native calls.
  const statements = new Map<string, SQLiteStatement>();

  async function finalizeOldStatements(retainedCount: number): Promise<void> {
    for (const [source, statement] of statements) {
      if (statements.size <= retainedCount) return;
      statements.delete(source);
      // SQLite repeats the error of the statement's last run, which its caller has received.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    executeScript: (script) => database.execAsync(script),

    async executeQuery(source, parameters) {
      const statement = statements.get(source) ?? (await database.prepareAsync(source));
      statements.delete(source);
      statements.set(source, statement);
      await finalizeOldStatements(MAX_CACHED_STATEMENT_COUNT);
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return result.getAllAsync();
    },

    async close() {
      await finalizeOldStatements(0);
      await database.closeAsync();
    },
  };
}
