import type { SqlDriver } from '../platform/storage';

export async function runInTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the failure of ROLLBACK must not hide `error`.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
