import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver, SqlValue } from '../platform/storage';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

/** The database, or an open transaction on it. */
export type Queryable = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database extends Queryable {
  /**
   * Every other statement waits until `work` settles, so `work` must use only its `transaction`
   * argument: a statement on the database itself would deadlock.
   */
  runTransaction<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// A cache of 16 MB holds the index pages that a crawl writes again and again. Statement journals
// and sorts would otherwise use temporary files.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;
`;

function createQueryable(executeQuery: SqlDriver['executeQuery']): Queryable {
  return drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await executeQuery(statement, parameters);
    // For `get`, Drizzle expects the single row, or undefined, in place of the array of rows.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

/** Applies pending migrations. On failure the file is left as it was. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await driver.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const mutex = new Mutex();
  const transaction = createQueryable((statement, parameters) =>
    driver.executeQuery(statement, parameters),
  );
  const database = createQueryable((statement, parameters) =>
    mutex.runExclusive(() => driver.executeQuery(statement, parameters)),
  );
  return Object.assign(database, {
    runTransaction: <Result>(work: (transaction: Queryable) => Promise<Result>) =>
      mutex.runExclusive(() => runInTransaction(driver, () => work(transaction))),
    close: () => mutex.runExclusive(() => driver.close()),
  });
}
