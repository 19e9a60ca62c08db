import type { Scene } from '../scene';
import { pressButtons } from '../steps';

export const scenes: Scene[] = [
  {
    name: 'flow',
    async run(context) {
      const { page, navigate, capture } = context;
      await navigate('Tabs', { screen: 'Browse' });
      await capture('servers');
      await pressButtons(page, /^Home NAS/);
      await capture('shares');
      await pressButtons(page, 'Media', 'Movies, folder');
      await capture('directories');
      await pressButtons(page, /^Across the Red Sand/);
      await capture('files');
      await pressButtons(page, 'Folder options');
      await capture('rules');
      await context.page.getByRole('radio', { name: 'Treat as Home Videos' }).click();
      await pressButtons(page, /^Actions for/);
      await capture('actions');
    },
  },
  {
    name: 'states',
    async run(context) {
      const { page, app, navigate, capture } = context;
      await app.evaluate(({ share }) =>
        ['Empty', 'Slow', 'Unindexed'].forEach((path) => share.addDirectory(path)),
      );
      await navigate('Tabs', { screen: 'Browse' });
      await pressButtons(page, /^Home NAS/, 'Media', 'Empty, folder');
      await capture('empty');

      await app.evaluate(({ smb }) => {
        smb.onRequest = ({ path }) => (path === 'Slow' ? new Promise(() => {}) : undefined);
      });
      await pressButtons(page, 'Back', 'Slow, folder');
      await capture('loading');

      await app.evaluate(({ server }) => void (server.isOnline = false));
      await pressButtons(page, 'Back', 'Unindexed, folder');
      await capture('offline');
      await pressButtons(page, 'Back', 'TV, folder');
      await capture('offlineIndexed');
    },
  },
  {
    name: 'large',
    async run(context) {
      const { page, app, navigate, capture } = context;
      const releasePages = await app.evaluateHandle(({ share, smb }) => {
        // 7919 is prime, so the names are distinct and each page spans the whole order.
        for (let index = 0; index < 5000; index += 1)
          share.addFile(`Large/Scan ${(index * 7919) % 5000}.jpg`);
        const { promise, resolve } = Promise.withResolvers<void>();
        let pageCount = 0;
        smb.onRequest = ({ path }) => (path === 'Large' && ++pageCount > 1 ? promise : undefined);
        return resolve;
      });
      await navigate('Tabs', { screen: 'Browse' });
      await pressButtons(page, /^Home NAS/, 'Media', 'Large, folder');
      await page.getByText('500 items so far').waitFor();
      await page
        .getByTestId('entry-list')
        .last()
        .evaluate((list) => list.scrollBy(0, 3000));
      await capture('firstPage');
      await releasePages.evaluate((release) => release());
      await page.getByText('5,000 items').waitFor();
      await capture('merged');
    },
  },
];
