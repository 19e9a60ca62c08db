import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'crash',
    expectedErrors: /in' operator/,
    async run({ page, app, capture }) {
      await app.evaluate(({ services }) => {
        const { listItems } = services.library;
        services.library.listItems = async (view, range) =>
          view.section === 'shows' ? [null as never] : listItems(view, range);
      });
      await page.getByRole('tab', { name: 'TV' }).click();
      await page.getByText('Something went wrong').waitFor();
      // The development server's own error overlay.
      await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
      await capture();
      await page.getByRole('button', { name: 'Reopen Homereel' }).click();
      await page.getByText('Recently Added').waitFor();
    },
  },
  {
    name: 'launch',
    start: 'freshInstall',
    async run({ page }) {
      // In a browser, the database opens in a worker.
      await page.addInitScript('window.Worker = undefined');
      await page.reload();
      await page.getByText('Your library could not be opened').waitFor();
    },
  },
];
