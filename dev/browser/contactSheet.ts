import path from 'node:path';
import sharp from 'sharp';

const SHEET_WIDTH = 2100;
const GAP = 12;
const CAPTION_HEIGHT = 24;

/** Writes the screenshots, each at `width` by `height` under its name, to one image. */
export async function writeContactSheet(
  screenshotPaths: string[],
  { width, height }: { width: number; height: number },
  outputPath: string,
): Promise<void> {
  const cellWidth = width + GAP;
  const cellHeight = height + CAPTION_HEIGHT + GAP;
  const columnCount = Math.min(screenshotPaths.length, Math.floor(SHEET_WIDTH / cellWidth));
  const layers = await Promise.all(
    screenshotPaths.map(async (screenshotPath, index) => {
      const left = GAP + (index % columnCount) * cellWidth;
      const top = GAP + Math.floor(index / columnCount) * cellHeight;
      const caption = { text: path.parse(screenshotPath).name, font: 'sans 13', width, rgba: true };
      const image = await sharp(screenshotPath).resize(width, height, { fit: 'inside' }).toBuffer();
      return [
        { input: { text: caption }, left, top },
        { input: image, left, top: top + CAPTION_HEIGHT },
      ];
    }),
  );
  const rowCount = Math.ceil(screenshotPaths.length / columnCount);
  const size = { width: GAP + columnCount * cellWidth, height: GAP + rowCount * cellHeight };
  await sharp({ create: { ...size, channels: 3, background: '#A1A1AA' } })
    .composite(layers.flat())
    .toFile(outputPath);
}
