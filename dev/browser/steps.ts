// Steps that the scenes of several features share.
import type { Page } from 'playwright-core';
import type { SceneContext } from './scene';

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
}

export async function openVideo({ app, navigate }: SceneContext, title: string): Promise<void> {
  const { contentKey } = await app.evaluate((handle, name) => handle.findVideo(name), title);
  await navigate('VideoDetail', { contentKey });
}

export async function openPlayer({ app, navigate }: SceneContext, title: string): Promise<void> {
  const video = await app.evaluate((handle, videoTitle) => handle.findVideo(videoTitle), title);
  await navigate('Player', { video });
}

/** Pausing keeps the controls on screen. */
export async function openPausedPlayer(context: SceneContext, title: string): Promise<void> {
  await openPlayer(context, title);
  await pressButtons(context.page, 'Pause');
  await context.page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video !== null && video.played.length > 0 && video.paused;
  });
}

export async function scrubTo(page: Page, ratio: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
  await slider.click({ position: { x: width * ratio, y: height / 2 } });
}

export async function takeServerOffline({ app }: SceneContext): Promise<void> {
  await app.evaluate(({ server, services }) => {
    server.isOnline = false;
    return services.servers.checkServer(1);
  });
}

function enqueueTitles({ app }: SceneContext, titles: string[]): Promise<void> {
  return app.evaluate(
    async ({ findVideo, services }, names) =>
      services.downloads.enqueueVideos(await Promise.all(names.map(findVideo))),
    titles,
  );
}

export async function completeTitles(context: SceneContext, titles: string[]): Promise<void> {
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
export async function holdTitles(context: SceneContext, titles: string[]): Promise<void> {
  await context.app.evaluate(({ downloader }) => {
    downloader.chunkDelayMs = 20;
    downloader.holdAt(60e6);
  });
  await enqueueTitles(context, titles);
  await context.page.waitForFunction(
    () => (window.homereel.services.downloads.getSnapshot().progress?.bytesDone ?? 0) > 45e6,
  );
}
