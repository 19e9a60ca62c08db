import { CJK_TITLE, LONG_TITLE, RIGHT_TO_LEFT_TITLE } from '../../demo/listDemoFiles';
import type { Scene, SceneContext } from '../scene';
import { completeTitles, holdTitles, pressButtons } from '../steps';

async function scrollDown({ page }: SceneContext): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 4000);
}

export const scenes: Scene[] = [
  {
    name: 'queue',
    hasProgress: true,
    async run(context) {
      const { page, navigate, capture } = context;
      await navigate('Tabs', { screen: 'Downloads' });
      await capture('empty');
      await completeTitles(context, ['Low Tide', 'Safe Harbour', 'Otters at the zoo']);
      await holdTitles(context, ['Paper Lanterns', 'Dead Reckoning', 'Cold Water Summit']);
      await pressButtons(page, /^Pause Cold Water Summit/);
      await capture('running');
      await scrollDown(context);
      await capture('complete');
      await pressButtons(page, 'Manage downloads');
      await capture('menu');
      await pressButtons(page, 'Remove watched');
      await context.page.getByRole('alertdialog').waitFor();
      await capture('removal');
    },
  },
  {
    name: 'errors',
    async run(context) {
      const { app, page, navigate, capture } = context;
      await navigate('Tabs', { screen: 'Downloads' });
      await app.evaluate(({ downloader }) => {
        downloader.cutAt(10e6, 'storageFull');
        downloader.cutAt(10e6, 'notFound');
      });
      await holdTitles(context, [
        'Across the Red Sand',
        'Deep Current',
        'Low Tide',
        'The Night Ferry',
      ]);
      await app.evaluate(({ network }) => network.setNetworkType('cellular'));
      await capture('wifi');
      await app.evaluate(({ network, server }) => {
        server.isOnline = false;
        network.setNetworkType('wifi');
      });
      await page.getByText('Waiting for Home NAS').first().waitFor();
      await capture('server');
      await app.evaluate(({ server, downloader }) => {
        server.isOnline = true;
        downloader.cutAt(0, 'authFailed');
      });
      await page.getByText('Home NAS needs your password').first().waitFor();
      await capture('password');
      await pressButtons(page, /^Options for Across the Red Sand/);
      await capture('actions');
    },
  },
  {
    name: 'buttons',
    hasProgress: true,
    async run(context) {
      const { app, page, navigate, capture } = context;
      await completeTitles(context, ['Low Tide']);
      await app.evaluate(({ downloader }) => downloader.cutAt(0, 'refused'));
      await holdTitles(context, ['The Night Ferry', 'Paper Lanterns', 'Dead Reckoning']);
      const { showKey } = await app.evaluate(({ findVideo }) => findVideo('Low Tide'));
      await navigate('ShowDetail', { showKey: showKey ?? '' });
      await pressButtons(page, 'Download Season 1');
      await capture('season');
      await page.keyboard.press('Escape');
      await page.getByRole('button', { name: 'Dismiss' }).waitFor({ state: 'detached' });
      await scrollDown(context);
      await capture('episodes');
      await pressButtons(page, 'Dead Reckoning: Queued');
      await capture('actions');
    },
  },
  {
    name: 'unusual',
    hasUnusualTitles: true,
    async run(context) {
      await context.navigate('Tabs', { screen: 'Downloads' });
      await holdTitles(context, [LONG_TITLE, CJK_TITLE, RIGHT_TO_LEFT_TITLE]);
    },
  },
];
