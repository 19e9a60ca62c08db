import type { Scene, SceneContext } from '../scene';

async function pressButtons({ page }: SceneContext, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

export const scenes: Scene[] = [
  {
    name: 'flow',
    async run(context) {
      const { navigate, capture } = context;
      await navigate('Tabs', { screen: 'Browse' });
      await capture('servers');
      await pressButtons(context, /^Home NAS/);
      await capture('shares');
      await pressButtons(context, 'Media', 'Movies, folder');
      await capture('directories');
      await pressButtons(context, /^Across the Red Sand/);
      await capture('files');
      await pressButtons(context, 'Folder options');
      await capture('rules');
      await context.page.getByRole('radio', { name: 'Treat as Home Videos' }).click();
      await pressButtons(context, /^Actions for/);
      await capture('actions');
    },
  },
  {
    name: 'states',
    async run(context) {
      const { app, navigate, capture } = context;
      await app.evaluate(({ share }) =>
        ['Empty', 'Slow', 'Unindexed'].forEach((path) => share.addDirectory(path)),
      );
      await navigate('Tabs', { screen: 'Browse' });
      await pressButtons(context, /^Home NAS/, 'Media', 'Empty, folder');
      await capture('empty');

      await app.evaluate(({ smb }) => {
        smb.onRequest = ({ path }) => (path === 'Slow' ? new Promise(() => {}) : undefined);
      });
      await pressButtons(context, 'Back', 'Slow, folder');
      await capture('loading');

      await app.evaluate(({ server }) => void (server.isOnline = false));
      await pressButtons(context, 'Back', 'Unindexed, folder');
      await capture('offline');
      await pressButtons(context, 'Back', 'TV, folder');
      await capture('offlineIndexed');
    },
  },
];
