import type { Scene, SceneContext } from '../scene';

const LONG_TITLE =
  'A Remarkably Long and Entirely Unabridged Account of the Journey to the Other Side of the Mountain and Back Again';

async function pressButtons({ page }: SceneContext, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
}

function enqueueTitles({ app }: SceneContext, titles: string[]): Promise<void> {
  return app.evaluate(
    async ({ findVideo, services }, names) =>
      services.downloads.enqueueVideos(await Promise.all(names.map(findVideo))),
    titles,
  );
}

async function completeTitles(context: SceneContext, titles: string[]): Promise<void> {
  await context.app.evaluate(({ downloader }) => void (downloader.chunkDelayMs = 0));
  await enqueueTitles(context, titles);
  await context.page.waitForFunction(
    () =>
      window.homereel.services.downloads
        .getSnapshot()
        .downloads.every(({ status }) => status === 'done'),
    undefined,
    { timeout: 120_000 },
  );
}

/** Queues `titles`, and holds the first one at 60 MB, by when it has a rate. */
async function holdTitles(context: SceneContext, titles: string[]): Promise<void> {
  await context.app.evaluate(({ downloader }) => {
    downloader.chunkDelayMs = 20;
    downloader.holdAt(60e6);
  });
  await enqueueTitles(context, titles);
  await context.page.waitForFunction(
    () => (window.homereel.services.downloads.getSnapshot().progress?.bytesDone ?? 0) > 45e6,
  );
}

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
      const { navigate, capture } = context;
      await navigate('Tabs', { screen: 'Downloads' });
      await capture('empty');
      await completeTitles(context, ['Low Tide', 'Safe Harbour', 'Otters at the zoo']);
      await holdTitles(context, ['Paper Lanterns', 'Dead Reckoning', 'Cold Water Summit']);
      await pressButtons(context, /^Pause Cold Water Summit/);
      await capture('running');
      await scrollDown(context);
      await capture('complete');
      await pressButtons(context, 'Manage downloads');
      await capture('menu');
      await pressButtons(context, 'Remove watched');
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
      await pressButtons(context, /^Options for Across the Red Sand/);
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
      await pressButtons(context, 'Download Season 1');
      await capture('season');
      await page.keyboard.press('Escape');
      await page.getByRole('button', { name: 'Dismiss' }).waitFor({ state: 'detached' });
      await scrollDown(context);
      await capture('episodes');
      await pressButtons(context, 'Dead Reckoning: Queued');
      await capture('actions');
    },
  },
  {
    name: 'unusual',
    hasUnusualTitles: true,
    async run(context) {
      await context.navigate('Tabs', { screen: 'Downloads' });
      await holdTitles(context, [
        LONG_TITLE,
        '夜明けの港と七つの灯台の物語',
        'رحلة إلى ما وراء الكثبان الحمراء',
      ]);
    },
  },
];
