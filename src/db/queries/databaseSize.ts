import { sql } from 'drizzle-orm';
import type { Queryable } from '../database';

export async function selectDatabaseByteCount(database: Queryable): Promise<number> {
  const rows = await database.values<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()`,
  );
  return rows[0]?.[0] ?? 0;
}
