import { and, desc, eq, lte } from 'drizzle-orm';
import type { Queryable } from '../database';
import { crawlRuns, type CrawlRun } from '../schema/crawlRuns';

const RETAINED_RUN_COUNT = 20;

export function selectLastCrawlRun(
  database: Queryable,
  shareId: number,
): Promise<CrawlRun | undefined> {
  return database
    .select()
    .from(crawlRuns)
    .where(eq(crawlRuns.shareId, shareId))
    .orderBy(desc(crawlRuns.generation))
    .limit(1)
    .get();
}

export async function insertCrawlRun(
  database: Queryable,
  values: Pick<CrawlRun, 'shareId' | 'generation' | 'aliasPaths'>,
): Promise<CrawlRun> {
  await database
    .delete(crawlRuns)
    .where(
      and(
        eq(crawlRuns.shareId, values.shareId),
        lte(crawlRuns.generation, values.generation - RETAINED_RUN_COUNT),
      ),
    );
  return database
    .insert(crawlRuns)
    .values({
      ...values,
      startedAt: Date.now(),
      added: 0,
      changed: 0,
      removed: 0,
      failedDirectories: [],
    })
    .returning()
    .get();
}

export async function updateCrawlRun(
  database: Queryable,
  { id, ...values }: CrawlRun,
): Promise<void> {
  await database.update(crawlRuns).set(values).where(eq(crawlRuns.id, id));
}

export async function deleteCrawlRuns(database: Queryable, shareId: number): Promise<void> {
  await database.delete(crawlRuns).where(eq(crawlRuns.shareId, shareId));
}
