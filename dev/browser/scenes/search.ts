import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'flow',
    hasProgress: true,
    async run({ page, navigate, capture }) {
      const field = page.getByRole('searchbox');
      async function submitQuery(query: string, expectedText: string): Promise<void> {
        await field.fill(query);
        await field.press('Enter');
        await page.getByRole('heading', { name: expectedText }).waitFor();
      }
      await navigate('Tabs', { screen: 'Search' });
      await capture('empty');
      await submitQuery('neon striats', 'Shows');
      await capture('typo');
      await submitQuery('zebra', 'No results');
      await capture('noResults');
      await submitQuery('img', 'Photos');
      await capture('photos');
      await submitQuery('the', 'Movies');
      await capture('groups');
      await page.getByRole('button', { name: 'See all Episodes' }).click();
      await capture('seeAll');
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await page.getByRole('button', { name: 'Clear search' }).click();
      await capture('recent');
    },
  },
];
