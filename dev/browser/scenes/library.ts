import type { Page } from 'playwright-core';
import type { Scene } from '../scene';

const LONG_PRESS_MS = 700;

async function scrollBy(page: Page, distance: number): Promise<void> {
  await page
    .getByTestId('tile-grid')
    .evaluate((list, offset) => list.scrollBy(0, offset), distance);
}

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export const scenes: Scene[] = [
  {
    name: 'tabs',
    hasProgress: true,
    async run({ page, capture }) {
      await page.getByText('Recently Added').waitFor();
      await capture('movies');
      await scrollBy(page, 600);
      await capture('grid');
      await openTab(page, 'TV');
      await capture('tv');
      await openTab(page, 'Home Videos');
      await capture('homeVideos');
    },
  },
  {
    name: 'sheets',
    hasProgress: true,
    async run({ page, capture }) {
      await page
        .getByRole('button', { name: /^Continue Across the Red Sand/ })
        .click({ delay: LONG_PRESS_MS });
      await capture('actions');
      await page.getByRole('button', { name: 'Remove from Continue Watching' }).click();
      await openTab(page, 'Home Videos');
      await page.getByRole('button', { name: 'By title' }).click();
      await capture('sort');
      await page.getByRole('radio', { name: 'Downloaded' }).click();
      await capture('emptyFilter');
    },
  },
  {
    name: 'titles',
    hasUnusualTitles: true,
    async run({ page, capture }) {
      await capture('movies');
      await openTab(page, 'TV');
      await capture('tv');
    },
  },
  {
    name: 'notices',
    async run({ page, app, capture }) {
      await app.evaluate(({ share, services }) => {
        share.setReadable('Movies/Private', false);
        return services.crawl.crawlAllShares();
      });
      await page.getByRole('button', { name: 'Details' }).click();
      await capture('skipped');
      await page.getByRole('button', { name: 'Exclude' }).click();

      await app.evaluate(({ share, services }) => {
        share.setReadable('', false);
        return services.crawl.crawlAllShares();
      });
      await capture('crawlError');

      await app.evaluate(({ share, services }) => {
        share.setReadable('', true);
        share.remove('');
        return services.crawl.crawlAllShares();
      });
      await capture('emptyShare');

      await app.evaluate(({ server, services }) => {
        server.isOnline = false;
        return services.servers.checkServer(1);
      });
      await capture('offline');

      await app.evaluate(({ server, services }) => {
        server.isOnline = true;
        server.passwords.clear();
        return services.servers.checkServer(1);
      });
      await capture('authFailed');
    },
  },
  {
    name: 'empty',
    async run({ app, capture }) {
      await app.evaluate(({ services }) => services.servers.selectShares(1, []));
      await capture('noShare');
      await app.evaluate(({ smb, services }) => {
        smb.onRequest = ({ path }) => (path === 'Movies' ? new Promise(() => {}) : undefined);
        return services.servers.selectShares(1, [
          { name: 'Media', selected: true, encrypted: false },
        ]);
      });
      await capture('crawling');
      await app.evaluate(({ services }) => services.servers.removeServer(1));
      await capture('noServer');
    },
  },
  {
    name: 'query',
    async run({ page, app, capture }) {
      await app.evaluate(({ services }) => {
        services.library.listItems = ({ section }) =>
          section === 'shows'
            ? new Promise(() => {})
            : Promise.reject(new Error('simulated SQLITE_IOERR'));
      });
      await openTab(page, 'TV');
      await capture('loading');
      await openTab(page, 'Home Videos');
      await capture('error');
    },
  },
];
