import path from 'node:path';
import { addCleanup, createTemporaryDirectory } from '../../test/support/cleanup';
import { openThreadedSqlDriver } from './threadedSqlDriver';

function openDriver(dataDirectory = createTemporaryDirectory()) {
  const driver = openThreadedSqlDriver(dataDirectory);
  addCleanup(() => driver.close());
  return driver;
}

it('gives each of several concurrent statements its own result', async () => {
  const driver = openDriver();
  const results = await Promise.allSettled([
    driver.executeQuery('SELECT ?', ['first']),
    driver.executeScript('DROP TABLE missing'),
    driver.executeQuery('SELECT ?', ['third']),
  ]);
  expect(results).toMatchObject([
    { value: [['first']] },
    { reason: { message: 'no such table: missing' } },
    { value: [['third']] },
  ]);
});

it('rejects a statement when the database cannot be opened', async () => {
  const driver = openDriver(path.join(createTemporaryDirectory(), 'missing'));
  await expect(driver.executeQuery('SELECT 1', [])).rejects.toMatchObject({
    message: expect.stringContaining('directory does not exist'),
  });
});

it('rejects a statement after close', async () => {
  const driver = openDriver();
  await driver.close();
  await expect(driver.executeQuery('SELECT 1', [])).rejects.toThrow('the database is closed');
});
