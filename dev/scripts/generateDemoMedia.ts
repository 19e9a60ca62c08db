// Derives dev/demo/media from the photographs that dev/demo/README.md names.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Sharp } from 'sharp';
import {
  DEMO_HOME_VIDEOS,
  DEMO_MOVIES,
  DEMO_SHOWS,
  getClipFileName,
  getEpisodeClip,
  getFanartFileName,
  getPosterFileName,
} from '../demo/catalogue';
import { DEMO_PHOTOS } from '../demo/photoCatalogue';
import { createExif } from './demoMedia/createExif';
import { cropPhoto } from './demoMedia/cropPhoto';
import { encodeClip } from './demoMedia/encodeClip';
import { renderPoster } from './demoMedia/renderPoster';

const OUTPUT_DIRECTORY = path.join(__dirname, '../demo/media');

async function writeJpeg(image: Sharp, fileName: string, quality: number): Promise<void> {
  await image.jpeg({ quality, mozjpeg: true }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function generateDemoMedia(sourceDirectory: string): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);

  const shows = DEMO_SHOWS.map((show) => ({ ...show, photo: show.photos[0] }));
  for (const { title, photo, poster } of [...DEMO_MOVIES, ...shows]) {
    if (!poster) continue;
    await writeJpeg(
      await renderPoster(sourceDirectory, photo, title, poster),
      getPosterFileName(photo),
      78,
    );
    await writeJpeg(
      await cropPhoto(sourceDirectory, { photo, width: 1152, height: 648 }),
      getFanartFileName(photo),
      64,
    );
  }

  for (const [index, photo] of DEMO_PHOTOS.entries()) {
    const size = photo.isPortrait ? { width: 720, height: 960 } : { width: 1140, height: 760 };
    const image = await cropPhoto(sourceDirectory, { ...photo, ...size });
    await writeJpeg(image.withExif(createExif(photo, index)), photo.fileName, 64);
  }

  const episodeClips = DEMO_SHOWS.flatMap((show) =>
    show.photos.map((_, index) => getEpisodeClip(show, index)),
  );
  for (const clip of [...DEMO_MOVIES, ...episodeClips, ...DEMO_HOME_VIDEOS]) {
    await encodeClip(sourceDirectory, clip, path.join(OUTPUT_DIRECTORY, getClipFileName(clip)));
  }
}

const [sourceDirectory] = process.argv.slice(2);
if (sourceDirectory === undefined) throw new Error('Usage: generateDemoMedia.ts SOURCE_DIRECTORY');
void generateDemoMedia(sourceDirectory);
