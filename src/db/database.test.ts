import { sql } from 'drizzle-orm';
import { openNodeSqlDriver } from '../../dev/node/sqlDriver';
import { openDatabase } from './database';
import { migrateDatabase } from './migrate';

const FIRST_SCRIPT = "CREATE TABLE item (name text); INSERT INTO item VALUES ('kept');";

describe('migrateDatabase', () => {
  it('applies only the scripts that are pending', async () => {
    const driver = await openNodeSqlDriver(':memory:');
    await migrateDatabase(driver, [FIRST_SCRIPT]);

    await migrateDatabase(driver, [FIRST_SCRIPT, 'ALTER TABLE item ADD size integer DEFAULT 7']);

    expect(await driver.executeQuery('SELECT * FROM item', [])).toEqual([['kept', 7]]);
  });

  it('leaves data and version unchanged when a script fails', async () => {
    const driver = await openNodeSqlDriver(':memory:');

    await expect(
      migrateDatabase(driver, [FIRST_SCRIPT, 'DELETE FROM item; INVALID']),
    ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

    expect(
      await driver.executeQuery('SELECT name, user_version FROM item, pragma_user_version()', []),
    ).toEqual([['kept', 1]]);
  });

  it('refuses a database from a newer release', async () => {
    const driver = await openNodeSqlDriver(':memory:');
    await driver.executeScript('PRAGMA user_version = 2');

    await expect(migrateDatabase(driver, [FIRST_SCRIPT])).rejects.toThrow(
      'schemaVersion 2 is newer',
    );
  });
});

describe('runTransaction', () => {
  it('does not roll back a statement that was issued outside the failing transaction', async () => {
    const database = await openDatabase(await openNodeSqlDriver(':memory:'));
    await database.run(sql`CREATE TABLE item (name text)`);

    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.run(sql`INSERT INTO item VALUES ('inside')`);
        await new Promise((resolve) => setImmediate(resolve));
        throw new Error('expected failure');
      }),
      database.run(sql`INSERT INTO item VALUES ('outside')`),
    ]);

    expect(await database.values(sql`SELECT name FROM item`)).toEqual([['outside']]);
  });
});
