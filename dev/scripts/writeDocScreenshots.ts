// Writes the pictures in docs/screenshots/. Set PREVIEW_URL to use a running server.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { runScenes } from '../browser/runScenes';
import type { SceneContext } from '../browser/scene';
import {
  completeTitles,
  holdTitles,
  openPausedPlayer,
  openVideo,
  pressButtons,
  scrubTo,
} from '../browser/steps';
import { waitUntilSettled } from '../browser/waitUntilSettled';

const DOCS_DIRECTORY = path.join(__dirname, '../../docs/screenshots');
const SHORT_SIDE = 590;
const JPEG_QUALITY = 82;
const MOVIE_TITLE = 'Across the Red Sand';

async function writeScreenshot({ page }: SceneContext, name: string): Promise<void> {
  await waitUntilSettled(page);
  await sharp(await page.screenshot())
    .resize(SHORT_SIDE, SHORT_SIDE, { fit: 'outside' })
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
    .toFile(path.join(DOCS_DIRECTORY, `${name}.jpg`));
}

async function captureVideos(context: SceneContext): Promise<void> {
  const { page, app, navigate } = context;
  await page.getByText('Recently Added').waitFor();
  await writeScreenshot(context, 'library');
  await openVideo(context, MOVIE_TITLE);
  await writeScreenshot(context, 'movie');
  const { showKey } = await app.evaluate(({ findVideo }) => findVideo('Paper Lanterns'));
  await navigate('ShowDetail', { showKey: showKey ?? '' });
  await writeScreenshot(context, 'show');
}

async function capturePlayer(context: SceneContext): Promise<void> {
  const { page } = context;
  await openPausedPlayer(context, MOVIE_TITLE);
  await pressButtons(page, 'Fill screen');
  await scrubTo(page, 0.3);
  await pressButtons(page, 'Set loop start');
  await scrubTo(page, 0.5);
  await pressButtons(page, 'Set loop end');
  await scrubTo(page, 0.42);
  await writeScreenshot(context, 'player');
}

async function captureSearchAndDownloads(context: SceneContext): Promise<void> {
  const { page, navigate } = context;
  await navigate('Tabs', { screen: 'Search' });
  await page.getByRole('searchbox').fill('the');
  await page.getByRole('heading', { name: 'Episodes' }).waitFor();
  await writeScreenshot(context, 'search');
  await navigate('Tabs', { screen: 'Downloads' });
  await completeTitles(context, ['Low Tide', 'Otters at the zoo']);
  await holdTitles(context, ['The Night Ferry', 'Dead Reckoning']);
  await writeScreenshot(context, 'downloads');
}

async function capturePhotos(context: SceneContext): Promise<void> {
  const { page } = context;
  await page.getByRole('tab', { name: 'Photos' }).click();
  await writeScreenshot(context, 'photos');
  await page.getByRole('button', { name: /^IMG_4904/ }).click();
  await pressButtons(page, 'Info');
  await page.getByText('Aperture').waitFor();
  await writeScreenshot(context, 'photo-info');
}

async function writeDocScreenshots(): Promise<void> {
  const variant = { appearance: 'dark', textScale: 1 } as const;
  mkdirSync(DOCS_DIRECTORY, { recursive: true });
  await runScenes(
    'docs',
    [
      { name: 'docs-videos', hasProgress: true, run: captureVideos },
      { name: 'docs-downloads', hasProgress: true, run: captureSearchAndDownloads },
      { name: 'docs-photos', run: capturePhotos },
    ],
    { ...variant, viewport: 'phone' },
  );
  await runScenes('docs', [{ name: 'docs-player', run: capturePlayer }], {
    ...variant,
    viewport: 'landscape',
  });
}

void writeDocScreenshots();
