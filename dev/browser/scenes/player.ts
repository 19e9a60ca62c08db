import type { Page } from 'playwright-core';
import { CJK_TITLE, LONG_TITLE, RIGHT_TO_LEFT_TITLE } from '../../demo/listDemoFiles';
import type { Scene, SceneContext } from '../scene';
import { openPausedPlayer, openPlayer, pressButtons, scrubTo } from '../steps';

const PINCH_STEP_COUNT = 10;
const MOVIE_TITLE = 'Across the Red Sand';
const EPISODE_TITLE = 'Paper Lanterns';

function getViewport(page: Page): { width: number; height: number } {
  return page.viewportSize() ?? { width: 0, height: 0 };
}

/** Holds the picture still without telling the player, as an empty buffer does. */
function stallVideo(page: Page): Promise<void> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => void (video.playbackRate = 0));
}

async function captureError(
  context: SceneContext,
  errorTitle: string,
  step: string,
): Promise<void> {
  await context.page.getByRole('heading', { name: errorTitle }).waitFor();
  await context.capture(step);
}

/** Moves two fingers apart at the centre of the screen, to three times their distance. */
async function pinchOut(page: Page): Promise<void> {
  const { width, height } = getViewport(page);
  const session = await page.context().newCDPSession(page);
  const y = height * 0.35;
  for (let step = 0; step <= PINCH_STEP_COUNT; step += 1) {
    const distance = 40 + (80 * step) / PINCH_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side) => ({ x: width / 2 + side * distance, y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function dragDown(page: Page): Promise<void> {
  const { width, height } = getViewport(page);
  await page.mouse.move(width / 2, height * 0.2);
  await page.mouse.down();
  await page.mouse.move(width / 2, height * 0.7, { steps: 8 });
}

export const scenes: Scene[] = [
  {
    name: 'movie',
    hasProgress: true,
    async run(context) {
      const { page, app, capture } = context;
      await openPausedPlayer(context, MOVIE_TITLE);
      await app.evaluate(({ smb }) =>
        smb.streams.forEach(({ status }) =>
          status.bufferedRanges.forEach((range) => (range.length *= 0.55)),
        ),
      );
      await capture('resumed');
      await pressButtons(page, 'Subtitles');
      await capture('subtitles');
      await page.getByRole('radio', { name: /English/ }).click();
      await pressButtons(page, 'Options');
      await capture('options');
      await pressButtons(page, /^Speed/);
      await capture('speed');
      await page.getByRole('radio', { name: '1.5×' }).click();
      await scrubTo(page, 0.2);
      await pressButtons(page, 'Set loop start');
      await scrubTo(page, 0.35);
      await pressButtons(page, 'Set loop end');
      await scrubTo(page, 0.26);
      await pressButtons(page, 'Fill screen');
      await capture('loop');
      await pressButtons(page, 'Lock controls');
      await capture('locked');
    },
  },
  {
    name: 'episode',
    async run(context) {
      const { page, capture } = context;
      await openPausedPlayer(context, EPISODE_TITLE);
      await scrubTo(page, 0.995);
      await page.getByRole('button', { name: 'Cancel Up Next' }).waitFor();
      await capture('up-next');
      await pressButtons(page, /^Play next/);
      await page.getByText(/S1 E4/).last().waitFor();
      await page.getByRole('button', { name: 'Pause' }).waitFor({ state: 'detached' });
      const { width, height } = getViewport(page);
      await page.mouse.dblclick(width * 0.85, height / 2, { delay: 40 });
      await page.waitForFunction(() => document.body.innerText.includes('10 sec'));
      await capture('controls-hidden');

      await dragDown(page);
      await capture('swipe');
      await page.mouse.up();
      await page.locator('video').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'zoom',
    async run(context) {
      const { page, capture } = context;
      await openPausedPlayer(context, MOVIE_TITLE);
      await pinchOut(page);
      await page.waitForFunction(
        () =>
          (document.querySelector('video')?.getBoundingClientRect().width ?? 0) >
          1.5 * window.innerWidth,
      );
      await capture('pinched');
      await dragDown(page);
      await page.mouse.up();
      await capture('panned');
      await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
    },
  },
  {
    name: 'waiting',
    hasUnusualTitles: true,
    async run(context) {
      const { page, app, capture } = context;
      await app.evaluate(({ smb }) => {
        smb.onRequest = () =>
          new Promise((resolve) => window.addEventListener('release', () => resolve()));
      });
      await openPlayer(context, LONG_TITLE);
      await page.getByText('Starting…').waitFor();
      await capture('starting');
      await app.evaluate(({ smb }) => {
        smb.onRequest = () => undefined;
        window.dispatchEvent(new Event('release'));
      });
      await page.getByText('Starting…').waitFor({ state: 'detached' });
      await stallVideo(page);
      await page.getByText('Buffering…').waitFor();
      await capture('buffering');
      await app.evaluate(({ smb }) =>
        smb.streams.forEach(({ status }) => (status.state = 'reconnecting')),
      );
      await page.getByText(/^Reconnecting/).waitFor();
      await capture('reconnecting');
    },
  },
  {
    name: 'titles',
    hasUnusualTitles: true,
    async run(context) {
      await openPausedPlayer(context, CJK_TITLE);
      await context.capture('cjk');
      await pressButtons(context.page, 'Close player');
      await openPausedPlayer(context, RIGHT_TO_LEFT_TITLE);
      await context.capture('right-to-left');
    },
  },
  {
    name: 'error',
    hasProgress: true,
    async run(context) {
      const { page, app } = context;
      const path = await app.evaluate(
        async (handle, title) => (await handle.findVideo(title)).file?.path ?? '',
        MOVIE_TITLE,
      );
      await app.evaluate(({ server }) => (server.isOnline = false));
      await openPlayer(context, MOVIE_TITLE);
      await captureError(context, 'Server offline', 'offline');

      await app.evaluate(({ server, share }, filePath) => {
        server.isOnline = true;
        share.addFile(filePath, { size: 4096 });
      }, path);
      await pressButtons(page, 'Retry');
      await captureError(context, 'Can’t play this video', 'cannot-decode');

      await app.evaluate(({ share }, filePath) => share.remove(filePath), path);
      await pressButtons(page, 'Retry');
      await captureError(context, 'Not found on the server', 'missing');

      await app.evaluate(({ server }) => server.passwords.clear());
      await pressButtons(page, 'Retry');
      await captureError(context, 'Password needed', 'sign-in');
    },
  },
];
