import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'main',
    async run({ page, navigate, capture }) {
      await navigate('Tabs', { screen: 'Settings' });
      await capture('top');
      await page.getByRole('button', { name: /^Subtitles/ }).click();
      await capture('languages');
      await page.getByRole('radio', { name: 'English' }).click();
      await page.getByRole('button', { name: 'Clear cache' }).click();
      await page.getByText('Cache cleared').waitFor();
      await page.getByText(/^Homereel \d/).scrollIntoViewIfNeeded();
      await capture('bottom');
      await navigate('Privacy');
      await capture('privacy');
      await navigate('Licences');
      await capture('licences');
      await page.getByRole('button', { name: 'cpp-httplib' }).click();
      await capture('licence-text');
    },
  },
  {
    name: 'server',
    async run({ page, app, navigate, capture }) {
      await app.evaluate(async ({ services, share }) => {
        share.setReadable('Photos', false);
        await services.crawl.setDirectoryRule({ shareId: 1, path: 'Home Videos' }, 'homeVideos');
        await services.crawl.crawlShare(1);
      });
      await navigate('ServerDetail', { serverId: 1 });
      await capture('detail');
      await page.getByRole('button', { name: /^Choose shares/ }).click();
      await capture('shares');
      await app.evaluate(({ navigation }) => navigation.goBack());
      await page.getByRole('button', { name: 'Remove server' }).click();
      await capture('remove');
    },
  },
  {
    name: 'failures',
    async run({ app, navigate, capture }) {
      await app.evaluate(({ server, services }) => {
        server.isOnline = false;
        return services.servers.checkServer(1);
      });
      await navigate('ChooseShares', { serverId: 1 });
      await capture('shares-offline');
      await app.evaluate(({ server, services }) => {
        server.isOnline = true;
        server.passwords.clear();
        return services.servers.checkServer(1);
      });
      await navigate('ServerDetail', { serverId: 1 });
      await capture('password-needed');
      await navigate('EditServer', { serverId: 1 });
      await capture('edit');
    },
  },
];
