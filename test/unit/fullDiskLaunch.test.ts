import { sql } from 'drizzle-orm';
import { photos } from '../../src/db/schema/photos';
import { crawlFakeShare } from '../support/crawlFakeShare';

it('launches although failed photos cannot be queued again on a full disk', async () => {
  const { services } = await crawlFakeShare(['Trip/beach.jpg']);
  await services.database.update(photos).set({ metadataState: 'failed' });
  await services.database.run(sql`
    CREATE TRIGGER full_disk BEFORE UPDATE ON photo
    BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);

  await expect(services.start()).resolves.toBeUndefined();
});
