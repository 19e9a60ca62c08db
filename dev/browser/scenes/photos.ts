import type { DemoNetwork } from '../../preview/demoNetwork';
import type { Scene, SceneContext } from '../scene';
import { takeServerOffline } from '../steps';
import { openTouchScreen, type Point } from '../touchScreen';

const ALBUM = 'Photos/2025/Mountain lakes';

/** Adds a RAW file, a Live Photo clip, a video, a damaged photo and a long name to one album. */
function addSpecialFiles({ share }: DemoNetwork): void {
  const album = 'Photos/2025/Mountain lakes';
  const photo = share.getFile(`${album}/IMG_4906.jpg`);
  const clip = {
    ...share.getFile('Home Videos/2025/Otters at the zoo.mp4'),
    size: 4_000_000,
    modifiedAt: photo.modifiedAt,
  };
  share.addFile(`${album}/IMG_4906.dng`, photo);
  share.addFile(`${album}/IMG_4905.mov`, clip);
  share.addFile(`${album}/IMG_4908.mp4`, clip);
  share.addFile(`${album}/IMG_4909.jpg`, {
    content: 'damaged',
    modifiedAt: photo.modifiedAt - 20_000_000,
  });
  share.addFile(
    `${album}/湖のほとりで迎えた朝 the morning we walked all the way around the lake (edited copy).jpg`,
    share.getFile(`${album}/IMG_4900.jpg`),
  );
}

/** Copies of movie backdrops, which have no EXIF date to override their modification time. */
function addYearsOfPhotos({ share }: DemoNetwork): void {
  const backdrops = [
    'Across the Red Sand (2021)',
    'Afterglow Avenue (2019)',
    'Blue Hour Crossing (2022)',
    'Cold Water Summit (2018)',
    'Monsoon Harvest (2019)',
    'Otter Island (2020)',
    'The Courtyard Sun (2023)',
  ].map((movie) => share.getFile(`Movies/${movie}/fanart.jpg`));
  for (let index = 0; index < 4000; index += 1) {
    const source = backdrops[index % backdrops.length];
    const modifiedAt = Date.UTC(2023, 8, 1) - index * 86_400_000;
    share.addFile(`Photos/Archive/${Math.floor(index / 500)}/Scan ${index}.jpg`, {
      ...source,
      modifiedAt,
    });
  }
}

/** Crawls first, to index what `beforeLaunch` changed. */
async function openTimeline({ page, app }: SceneContext): Promise<void> {
  await app.evaluate(({ services }) => services.crawl.crawlAllShares());
  await page.getByRole('tab', { name: 'Photos' }).click();
}

/** Thumbnails are rendered on demand, which can outlast the wait for a settled screen. */
async function waitForThumbnail({ page }: SceneContext, name: RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().locator('img').waitFor();
}

async function scrollTimeline({ page }: SceneContext, offset: number): Promise<void> {
  await page.getByTestId('photo-timeline').evaluate((list, top) => (list.scrollTop = top), offset);
}

async function openViewer(
  { app, navigate }: SceneContext,
  name: string,
  scope: 'timeline' | 'directory' = 'timeline',
): Promise<void> {
  const file = await app.evaluate(({ share }, path) => {
    const { size, modifiedAt } = share.getFile(path);
    return { shareId: 1, path, size, modifiedAt };
  }, `${ALBUM}/${name}`);
  await navigate('PhotoViewer', { file, scope });
}

/** Waits until the page of the photo `name` is zoomed to `scale`. */
async function waitForZoomScale(
  { page }: SceneContext,
  name: string,
  scale: number,
): Promise<void> {
  const element = await page.getByTestId(`photo-page ${name}`).elementHandle();
  await page.waitForFunction(
    ({ element, scale }) =>
      element instanceof HTMLElement &&
      Math.abs(element.getBoundingClientRect().width / element.offsetWidth - scale) < 0.01,
    { element, scale },
  );
}

export const scenes: Scene[] = [
  {
    name: 'timeline',
    beforeLaunch: addSpecialFiles,
    async run(context) {
      await openTimeline(context);
      await waitForThumbnail(context, /^IMG_4640/);
      await context.capture('top');
      await scrollTimeline(context, 700);
      await waitForThumbnail(context, /^IMG_4250/);
      await context.capture('scrolled');
    },
  },
  {
    name: 'scrubber',
    beforeLaunch: addYearsOfPhotos,
    async run(context) {
      const { page, capture } = context;
      await openTimeline(context);
      await page.getByRole('heading', { name: 'September 2025' }).waitFor();
      await scrollTimeline(context, 900);
      await page.getByRole('slider', { name: 'Date' }).hover();
      await page.mouse.down();
      await page.mouse.move((page.viewportSize()?.width ?? 0) - 20, 290, { steps: 8 });
      await page.waitForFunction(
        () => document.querySelectorAll('[aria-label^="Scan"] img').length >= 12,
      );
      await capture('dragging');
    },
  },
  {
    name: 'states',
    beforeLaunch: ({ share }) => share.remove('Photos'),
    async run(context) {
      await openTimeline(context);
      await context.page
        .getByRole('progressbar', { name: 'Loading photos' })
        .waitFor({ state: 'detached' });
      await context.capture('empty');
    },
  },
  {
    name: 'viewer',
    beforeLaunch: addSpecialFiles,
    async run(context) {
      const { page, capture } = context;
      await openTimeline(context);
      await page.getByRole('button', { name: /^IMG_4906/ }).click();
      await waitForThumbnail(context, /^IMG_4903.jpg$/);
      await capture('raw');
      await page.getByRole('button', { name: 'Info' }).click();
      await capture('info');
      await page.keyboard.press('Escape');
      await page.getByText('Aperture').waitFor({ state: 'detached' });
      await page.getByRole('button', { name: 'IMG_4905.jpg', exact: true }).click();
      await page.getByRole('button', { name: 'Play Live Photo' }).waitFor();
      await capture('live');
    },
  },
  {
    name: 'return',
    async run(context) {
      const { page, capture } = context;
      await openTimeline(context);
      await page.getByRole('button', { name: /^IMG_4907/ }).click();
      const filmstrip = page.getByTestId('filmstrip');
      while ((await page.locator('[aria-valuetext^="IMG_37"]').count()) === 0)
        await filmstrip.getByRole('button').last().dispatchEvent('click');
      await page.getByRole('button', { name: 'Close' }).click();
      await filmstrip.waitFor({ state: 'detached' });
      await page.getByTestId('photo-timeline').evaluate((list) => {
        if (list.scrollTop === 0) throw new Error('The timeline did not follow the viewer');
      });
      await capture();
    },
  },
  {
    name: 'gestures',
    async run(context) {
      const { page, capture } = context;
      const touch = await openTouchScreen(page);
      const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
      const getPoint = (offsetX: number, offsetY = 0): Point => ({
        x: width / 2 + offsetX,
        y: height / 2 + offsetY,
      });
      await openTimeline(context);
      await page.getByRole('button', { name: /^IMG_4907/ }).click();
      await waitForThumbnail(context, /^IMG_4906.jpg$/);

      await touch.dragFingers([getPoint(70), getPoint(-70)]);
      await touch.liftFingers();
      await page.locator('[aria-valuetext="IMG_4906.jpg"]').waitFor();
      // A double tap straight after the swipe does not zoom, so this also waits for the page to settle.
      await capture('swiped');
      await touch.doubleTap(getPoint(0, -80));
      await waitForZoomScale(context, 'IMG_4906.jpg', 2.5);
      await capture('double-tap');

      await touch.dragFingers([getPoint(-8), getPoint(-150)], [getPoint(8), getPoint(150)]);
      await touch.liftFingers();
      await waitForZoomScale(context, 'IMG_4906.jpg', 8);
      await capture('pinch');
      await touch.doubleTap(getPoint(0));
      await waitForZoomScale(context, 'IMG_4906.jpg', 1);
      await capture('reset');

      await touch.dragFingers([getPoint(0), getPoint(0, 150)]);
      await capture('closing');
      await touch.liftFingers();
      await page.getByTestId('filmstrip').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'directory',
    beforeLaunch: addSpecialFiles,
    async run(context) {
      const { page, capture } = context;
      await openViewer(context, 'IMG_4908.mp4', 'directory');
      await waitForThumbnail(context, /^IMG_4908.mp4$/);
      await capture('video');
      await page.getByRole('button', { name: 'IMG_4909.jpg' }).click();
      await capture('damaged');
      await page.getByRole('button', { name: /^湖/ }).click();
      await page.getByRole('button', { name: 'Info' }).click();
      await capture('long-name');
    },
  },
  {
    name: 'offline',
    async run(context) {
      const { page, app, capture } = context;
      await app.evaluate(({ smb }) => (smb.onRequest = () => new Promise(() => {})));
      await openViewer(context, 'IMG_4903.jpg');
      await capture('loading');
      await page.getByRole('button', { name: 'Close' }).click();
      await app.evaluate(({ smb }) => (smb.onRequest = () => undefined));
      await openTimeline(context);
      await waitForThumbnail(context, /^IMG_4903/);
      await takeServerOffline(context);
      await openViewer(context, 'IMG_4903.jpg');
      await page.getByText('The full photo is on').waitFor();
      await capture('thumbnail');
      await app.evaluate(({ services }) => services.thumbnails.clearCache());
      await capture('uncached');
      await page.getByRole('button', { name: 'Close' }).click();
      await capture('timeline');
    },
  },
];
