import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';

const dialect = new SQLiteAsyncDialect();

/**
 * Renders a constant `fragment` to text once. Drizzle otherwise renders each of its columns again
 * for every statement, which without a JIT takes longer than most statements run.
 */
export function renderStaticSql(fragment: SQLWrapper): SQL {
  const query = dialect.sqlToQuery(fragment.getSQL());
  if (query.params.length > 0) throw new Error(`fragment has bound parameters: ${query.sql}`);
  return sql.raw(query.sql);
}
