import type { Scene } from '../scene';
import { openVideo, takeServerOffline } from '../steps';

export const scenes: Scene[] = [
  {
    name: 'video',
    hasProgress: true,
    async run(context) {
      const { capture } = context;
      await openVideo(context, 'Across the Red Sand');
      await capture('resume');
      await openVideo(context, 'Beyond the Rings');
      await capture('versions');
      await openVideo(context, 'Otters at the zoo');
      await capture('homeVideo');
      await takeServerOffline(context);
      await capture('offline');
    },
  },
  {
    name: 'show',
    hasProgress: true,
    async run({ page, app, navigate, capture }) {
      const { showKey } = await app.evaluate(({ findVideo }) => findVideo('Paper Lanterns'));
      await navigate('ShowDetail', { showKey: showKey ?? '' });
      await capture('top');
      await page.getByRole('button', { name: 'Season 1', exact: true }).hover();
      await page.mouse.wheel(0, 600);
      await capture('scrolled');
      await page.getByRole('button', { name: 'More actions' }).click();
      await capture('actions');
    },
  },
  {
    name: 'unusual',
    hasUnusualTitles: true,
    async run(context) {
      const { page, app, navigate, capture } = context;
      await page
        .getByRole('button', { name: /^A Remarkably Long/ })
        .first()
        .click();
      await capture('longTitle');
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await page.getByRole('tab', { name: 'TV' }).click();
      await page.getByRole('button', { name: /^夜明け/ }).click();
      await capture('cjk');
      await app.evaluate(({ share, services }) => {
        for (const part of [1, 2])
          share.addFile(`Movies/Long Night (1962) CD${part}.mkv`, share.getFile('Read me.txt'));
        return services.crawl.crawlAllShares();
      });
      await openVideo(context, 'Long Night');
      await capture('parts');
      await navigate('VideoDetail', { contentKey: 'removed' });
      await capture('removed');
      await app.evaluate(({ services }) => {
        services.library.getVideoDetail = () => new Promise(() => {});
      });
      await navigate('VideoDetail', { contentKey: 'pending' });
      await capture('loading');
    },
  },
];
