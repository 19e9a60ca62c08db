import type { SqlDriver } from '../platform/storage';
import migrationScripts from './migrations/scripts.json';
import { runInTransaction } from './transaction';

/** `PRAGMA user_version` holds the number of applied scripts. Each script is one transaction. */
export async function migrateDatabase(
  driver: SqlDriver,
  scripts: string[] = migrationScripts,
): Promise<void> {
  const rows = await driver.executeQuery('PRAGMA user_version', []);
  const schemaVersion = Number(rows[0]?.[0]);
  if (schemaVersion > scripts.length) {
    throw new Error(
      `schemaVersion ${schemaVersion} is newer than the supported version ${scripts.length}`,
    );
  }
  for (let index = schemaVersion; index < scripts.length; index += 1) {
    await runInTransaction(driver, () =>
      driver.executeScript(`${scripts[index]}\n;PRAGMA user_version = ${index + 1};`),
    );
  }
}
