import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

// A batch is bound as one JSON parameter, because binding each value is slow on a phone.

/** The right-hand side of `IN`. */
export function buildJsonList(values: (string | number)[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * An INSERT of `rows`, which all have the same properties in the same order. A row that conflicts
 * on `conflictColumns` updates `updatedColumns` of the existing one.
 */
export function buildBulkUpsert<Table extends SQLiteTable>(
  table: Table,
  rows: Table['$inferInsert'][],
  conflictColumns: string[],
  updatedColumns: string[],
): SQL {
  const columns = Object.keys(rows[0] ?? {});
  const tuples = rows.map((row): unknown[] => Object.values(row));
  const [firstTuple = []] = tuples;
  // Extracting a JSON value costs as much as storing it, so a value that all rows share is bound.
  const varyingIndexes = [...firstTuple.keys()].filter((index) =>
    tuples.some((tuple) => tuple[index] !== firstTuple[index]),
  );
  const values = firstTuple.map((value, index) => {
    if (varyingIndexes.includes(index))
      return sql.raw(`value ->> '$[${varyingIndexes.indexOf(index)}]'`);
    return sql.param(typeof value === 'boolean' ? Number(value) : value);
  });
  const json = JSON.stringify(tuples.map((tuple) => varyingIndexes.map((index) => tuple[index])));
  const assignments = updatedColumns.map((column) => `${column} = excluded.${column}`);
  // Without a WHERE clause, SQLite would read ON as the start of a join constraint.
  return sql`
    INSERT INTO ${table} (${sql.raw(columns.join())})
    SELECT ${sql.join(values, sql.raw(','))} FROM json_each(${json}) WHERE true
    ON CONFLICT (${sql.raw(conflictColumns.join())}) DO UPDATE SET ${sql.raw(assignments.join())}`;
}
