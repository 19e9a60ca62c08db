import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

// A batch is bound as one JSON parameter, because binding each value is slow on a phone.

/** The right-hand side of `IN`. */
export function jsonList(values: (string | number)[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * An INSERT of `rows`, which all have the same properties in the same order. With
 * `conflictColumns`, an existing row gets the values of `updatedColumns`.
 */
export function buildBulkInsert<Table extends SQLiteTable>(
  table: Table,
  rows: Table['$inferInsert'][],
  conflictColumns: string[] = [],
  updatedColumns: string[] = [],
): SQL {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((_column, index) => `value ->> ${index}`);
  const assignments = updatedColumns.map((column) => `${column} = excluded.${column}`);
  const conflictClause =
    conflictColumns.length === 0
      ? ''
      : `ON CONFLICT (${conflictColumns.join()}) DO UPDATE SET ${assignments.join()}`;
  // Without a WHERE clause, SQLite would read ON as the start of a join constraint.
  return sql`
    INSERT INTO ${table} (${sql.raw(columns.join())})
    SELECT ${sql.raw(values.join())} FROM json_each(${JSON.stringify(rows.map(Object.values))})
    WHERE true ${sql.raw(conflictClause)}`;
}
