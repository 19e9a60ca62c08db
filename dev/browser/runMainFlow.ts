// Walks from a fresh install to playback, search, a photo and an offline download.
import type { Locator, Page } from 'playwright-core';
import { TEST_LOGIN } from '../testLogin';
import { runScenes } from './runScenes';
import type { SceneContext } from './scene';

const MOVIE_TITLE = 'Beyond the Rings';
const HOME_VIDEO_TITLE = 'Otters at the zoo';
const RESUME_POSITION_SEC = 45;

/** The screens below the current one stay in the document, so the last match is the topmost. */
function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).last();
}

async function waitForPlayback(page: Page, minPositionSec: number): Promise<void> {
  await page.waitForFunction((positionSec) => {
    const video = document.querySelector('video');
    return video !== null && video.videoWidth > 0 && video.currentTime > positionSec;
  }, minPositionSec);
}

async function connectToServer({ page, capture }: SceneContext): Promise<void> {
  await findButton(page, /Home NAS/).click();
  await page.getByRole('textbox', { name: 'Username' }).fill(TEST_LOGIN.username);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_LOGIN.password);
  await findButton(page, /^Connect$/).click();
  await page.getByRole('checkbox', { name: /Media/ }).click();
  await capture('shares');
  await findButton(page, 'Add to library').click();
  await findButton(page, MOVIE_TITLE).locator('img').first().waitFor();
  await capture('library');
}

async function playAndResumeMovie({ page, app, capture }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: MOVIE_TITLE }).first().click();
  await findButton(page, /^Play$/).click();
  await waitForPlayback(page, 0.5);
  await page
    .locator('video')
    .evaluate(
      (video: HTMLVideoElement, positionSec) => (video.currentTime = positionSec),
      RESUME_POSITION_SEC,
    );
  await waitForPlayback(page, RESUME_POSITION_SEC + 1);
  await capture('player');
  await app.evaluate(({ navigation }) => navigation.goBack());

  await findButton(page, /^Resume/).click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState);
  const positionSec = await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
  if (positionSec < RESUME_POSITION_SEC - 5)
    throw new Error(`Playback resumed at positionSec ${positionSec}`);
  await app.evaluate(({ navigation }) => navigation.goBack());
  await findButton(page, /^Back$/).click();
}

async function viewPhoto({ page, capture }: SceneContext): Promise<void> {
  await page.getByRole('tab', { name: 'Photos' }).click();
  await page.getByRole('button', { name: /^IMG_/ }).first().click();
  await findButton(page, /^Info$/).click();
  await page
    .getByText(/X-T5|iPhone/)
    .first()
    .waitFor();
  await capture('photo');
}

async function playDownloadOffline({ page, app, capture }: SceneContext): Promise<void> {
  await app.evaluate(({ navigation }) => navigation.goBack());
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByLabel('Search the library').fill('otters');
  await page.getByRole('button', { name: HOME_VIDEO_TITLE }).first().click();
  await findButton(page, /^Play$/).waitFor();
  await findButton(page, /^Download/).click();
  await findButton(page, /Downloaded/).waitFor();
  await app.evaluate(({ server }) => (server.isOnline = false));
  await findButton(page, /^Play$/).click();
  await waitForPlayback(page, 0.5);
  await capture('offline');
}

async function runMainFlow(context: SceneContext): Promise<void> {
  await connectToServer(context);
  await playAndResumeMovie(context);
  await viewPhoto(context);
  await playDownloadOffline(context);
}

void runScenes('main-flow', [{ name: 'main-flow', start: 'freshInstall', run: runMainFlow }], {
  viewport: 'phone',
  appearance: 'dark',
  textScale: 1,
});
