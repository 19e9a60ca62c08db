import type { DemoNetwork } from '../../preview/demoNetwork';
import type { Scene, SceneContext } from '../scene';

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

/** Holds the button down at the end. The offsets are relative to the centre of the screen. */
async function dragFromCentre(
  { page }: SceneContext,
  offsetX: number,
  offsetY: number,
): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2 - offsetX / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + offsetX / 2, height / 2 + offsetY, { steps: 12 });
}

async function takeServerOffline({ app }: SceneContext): Promise<void> {
  await app.evaluate(({ server, services }) => {
    server.isOnline = false;
    return services.servers.checkServer(1);
  });
}

export const scenes: Scene[] = [
  {
    name: 'timeline',
    beforeLaunch: addSpecialFiles,
    async run(context) {
      await openTimeline(context);
      await context.capture('top');
      await scrollTimeline(context, 700);
      await context.capture('scrolled');
    },
  },
  {
    name: 'scrubber',
    beforeLaunch: addYearsOfPhotos,
    async run(context) {
      const { page, app, capture } = context;

      await openTimeline(context);
      await page.getByRole('heading', { name: 'September 2025' }).waitFor();
      await scrollTimeline(context, 900);
      await page.getByRole('slider', { name: 'Date' }).hover();
      await page.mouse.down();
      await page.mouse.move((page.viewportSize()?.width ?? 0) - 20, 290, { steps: 8 });
      await capture('dragging');
    },
  },
  {
    name: 'states',
    beforeLaunch: ({ share }) => share.remove('Photos'),
    async run(context) {
      await openTimeline(context);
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
      await capture('raw');
      await page.getByRole('button', { name: 'Info' }).click();
      await capture('info');
      await page.keyboard.press('Escape');
      await page.getByText('Aperture').waitFor({ state: 'detached' });
      await dragFromCentre(context, -(page.viewportSize()?.width ?? 0) * 0.7, 0);
      await page.mouse.up();
      await page.getByRole('button', { name: 'Play Live Photo' }).waitFor();
      await capture('live');
      await dragFromCentre(context, 0, 100);
      await capture('closing');
      await page.mouse.move(200, (page.viewportSize()?.height ?? 0) / 2, { steps: 4 });
      await page.mouse.up();
      await page.waitForTimeout(500);
      await page.mouse.dblclick(150, 250, { delay: 30 });
      await capture('zoomed');
    },
  },
  {
    name: 'directory',
    beforeLaunch: addSpecialFiles,
    async run(context) {
      const { page, capture } = context;
      await openViewer(context, 'IMG_4908.mp4', 'directory');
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
      await page
        .getByRole('button', { name: /^IMG_4903/ })
        .locator('img')
        .waitFor();
      await takeServerOffline(context);
      await openViewer(context, 'IMG_4903.jpg');
      await capture('thumbnail');
      await app.evaluate(({ services }) => services.thumbnails.clearCache());
      await capture('uncached');
      await page.getByRole('button', { name: 'Close' }).click();
      await capture('timeline');
    },
  },
];
