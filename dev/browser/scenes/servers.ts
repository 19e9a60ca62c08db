import type { Page } from 'playwright-core';
import { TEST_LOGIN } from '../../testLogin';
import type { Scene } from '../scene';

async function submitLogin(page: Page, password: string): Promise<void> {
  await page.getByLabel('Username').fill(TEST_LOGIN.username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}

export const scenes: Scene[] = [
  {
    name: 'connect',
    start: 'freshInstall',
    async run({ page, capture }) {
      await page.getByRole('button', { name: /^Home NAS/ }).waitFor();
      await capture('found');
      await page.getByRole('button', { name: /^Home NAS/ }).click();
      await capture('form');
      await submitLogin(page, 'wrong');
      await page.getByText('Wrong username or password').waitFor();
      await capture('wrong-password');
      await submitLogin(page, TEST_LOGIN.password);
      await page.getByRole('checkbox', { name: 'Media' }).click();
      await capture('shares');
      await page.getByRole('button', { name: 'Add a share by name' }).click();
      await page.getByLabel('Share name').fill('Missing');
      await page.getByRole('button', { name: 'Add share' }).click();
      await capture('unknown-share');
    },
  },
  {
    name: 'empty',
    start: 'freshInstall',
    beforeLaunch: ({ smb }) => {
      smb.discovery.failure = 'failed';
    },
    async run({ page, app, capture }) {
      await capture('scanning');
      await page.getByRole('button', { name: 'Add a server manually' }).click();
      await page.getByLabel('Name or IP address').fill('http://nas.local');
      await page.getByRole('button', { name: 'Continue' }).click();
      await capture('invalid-address');
      await page.getByLabel('Name or IP address').fill('nas.local');
      await page.getByRole('button', { name: 'Continue' }).click();
      await app.evaluate(({ smb }) => {
        smb.onRequest = () => new Promise(() => undefined);
      });
      await submitLogin(page, TEST_LOGIN.password);
      await page.getByText(/disks may be waking up/).waitFor();
      await capture('waiting');
    },
  },
  {
    name: 'permission-denied',
    start: 'freshInstall',
    beforeLaunch: ({ smb }) => {
      smb.discovery.failure = 'permissionDenied';
    },
  },
];
