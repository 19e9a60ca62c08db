import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { PageRange } from '../../lib/library/types';
import type { Queryable } from '../database';

export function createWhereClause(condition: SQL | undefined): SQL | undefined {
  return sql`where ${condition}`.if(condition);
}

export function createOrderClause(order: SQL[]): SQL | undefined {
  return sql`order by ${sql.join(order, sql`, `)}`.if(order.length > 0);
}

/** `condition` and `order` refer to `table` only, so that an index can cover the statement. */
export async function selectPageIds(
  database: Queryable,
  table: SQLiteTable,
  condition: SQL | undefined,
  order: SQL[],
  { offset, limit }: PageRange,
): Promise<number[]> {
  const rows = await database.values<[number]>(sql`
    select id from ${table} ${createWhereClause(condition)} ${createOrderClause(order)}
    limit ${limit} offset ${offset}
  `);
  return rows.flat();
}

export async function countRows(
  database: Queryable,
  table: SQLiteTable,
  condition: SQL | undefined,
): Promise<number> {
  const [row] = await database.values<[number]>(
    sql`select count(*) from ${table} ${createWhereClause(condition)}`,
  );
  return row?.[0] ?? 0;
}
