import Sqlite from 'better-sqlite3';

/** The paths that expo-sqlite opened. Every database is in memory. */
export const openedDatabasePaths: string[] = [];

class NativeStatement {
  statement!: Sqlite.Statement;
  private remainingRows: unknown[] = [];

  async runAsync(_database: NativeDatabase, parameters: Record<number, unknown>) {
    const values = Object.values(parameters);
    if (!this.statement.reader) this.statement.run(values);
    const [firstRowValues = [], ...remainingRows] = this.statement.reader
      ? this.statement.raw().all(values)
      : [];
    this.remainingRows = remainingRows;
    return { firstRowValues };
  }

  getAllAsync = async () => this.remainingRows.splice(0);
  getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => undefined;
}

class NativeDatabase {
  private readonly database = new Sqlite(':memory:');

  constructor(path: string) {
    openedDatabasePaths.push(path);
  }

  initAsync = async () => undefined;
  execAsync = async (script: string) => void this.database.exec(script);
  closeAsync = async () => void this.database.close();

  async prepareAsync(statement: NativeStatement, source: string) {
    statement.statement = this.database.prepare(source);
  }
}

/** The native half of expo-sqlite, on better-sqlite3. */
export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async (): Promise<void> => undefined,
};
