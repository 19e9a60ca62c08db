// Renders assets/mark.svg as the icons and the splash image that app.config.ts names.
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');
const ICON_SIZE = 1024;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

const ICON_BACKGROUND = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">
    <linearGradient id="fill" x2="0" y2="1">
      <stop stop-color="#22202B" /><stop offset="1" stop-color="#08080D" />
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)" />
  </svg>`);

/** The mark, centred on a transparent square. `size - markSize` must be even. */
function renderMark(size: number, markSize: number): Sharp {
  const margin = (size - markSize) / 2;
  return sharp(path.join(ASSET_DIRECTORY, 'mark.svg'))
    .resize(markSize)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT });
}

async function generateIcons(): Promise<void> {
  const iconMark = await renderMark(ICON_SIZE, 720).toBuffer();
  const icon = await sharp(ICON_BACKGROUND)
    .composite([{ input: iconMark }])
    .toBuffer();
  const images = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': sharp(icon).removeAlpha(),
    // Android's masks are sure to keep only the central 61%.
    'adaptive-icon.png': renderMark(ICON_SIZE, 480),
    'splash-icon.png': renderMark(512, 512),
    'liveActivity/mark.png': renderMark(96, 96),
  };
  for (const [name, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, name));
  }
}

void generateIcons();
