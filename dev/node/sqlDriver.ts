import path from 'node:path';
import Database from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../../src/platform/storage';

const MAX_CACHED_STATEMENT_COUNT = 256;

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'homereel.db');
}

export function openNodeSqlDriver(filePath: string): SqlDriver {
  const database = new Database(filePath);
  const statements = new Map<string, Database.Statement<[SqlValue[]], SqlValue[]>>();

  function prepareStatement(source: string): Database.Statement<[SqlValue[]], SqlValue[]> {
    const cachedStatement = statements.get(source);
    if (cachedStatement) return cachedStatement;
    if (statements.size >= MAX_CACHED_STATEMENT_COUNT) statements.clear();
    const statement = database.prepare<[SqlValue[]], SqlValue[]>(source);
    if (statement.reader) statement.raw();
    statements.set(source, statement);
    return statement;
  }

  return {
    async executeScript(script) {
      database.exec(script);
    },
    async executeQuery(source, parameters) {
      const statement = prepareStatement(source);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
