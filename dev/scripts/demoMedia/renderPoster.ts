import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import type { PhotoName, PosterDesign } from '../../demo/catalogue';
import { cropPhoto } from './cropPhoto';

const WIDTH = 480;
const HEIGHT = 720;
const MARGIN = 44;
const TAGLINE_GAP = 22;
const PANGO_UNITS_PER_POINT = 1024;

interface Typeface {
  font: string;
  fontFile?: string;
  letterSpacing: number;
  isUpperCase: boolean;
  maxHeight: number;
}

function resolveFigtree(weight: string): string {
  return require.resolve(`@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`);
}

const TYPEFACES: Record<PosterDesign['typeface'] | 'tagline', Typeface> = {
  serif: {
    font: 'Noto Serif Display Bold 60',
    letterSpacing: 1,
    isUpperCase: true,
    maxHeight: 150,
  },
  italic: {
    font: 'Noto Serif Display Italic 60',
    letterSpacing: -1,
    isUpperCase: false,
    maxHeight: 170,
  },
  heavy: {
    font: 'Figtree Heavy 60',
    fontFile: resolveFigtree('900Black'),
    letterSpacing: -1,
    isUpperCase: true,
    maxHeight: 160,
  },
  spaced: {
    font: 'Figtree Medium 60',
    fontFile: resolveFigtree('500Medium'),
    letterSpacing: 16,
    isUpperCase: true,
    maxHeight: 110,
  },
  tagline: {
    font: 'Figtree SemiBold 60',
    fontFile: resolveFigtree('600SemiBold'),
    letterSpacing: 14,
    isUpperCase: true,
    maxHeight: 12,
  },
};

/** Breaks `title` at the space nearest to its middle. */
function breakTitle(title: string): string {
  const getDistance = (index: number): number => Math.abs(index - title.length / 2);
  const [breakIndex] = Array.from(title.matchAll(/ /g), ({ index }) => index).sort(
    (left, right) => getDistance(left) - getDistance(right),
  );
  return breakIndex === undefined
    ? title
    : `${title.slice(0, breakIndex)}\n${title.slice(breakIndex + 1)}`;
}

async function renderText(
  text: string,
  typeface: Typeface,
  color: string,
): Promise<{ input: Buffer; left: number; height: number }> {
  const attributes = `foreground="${color}" letter_spacing="${typeface.letterSpacing * PANGO_UNITS_PER_POINT * 2}" line_height="0.85"`;
  const markup = `<span ${attributes}>${typeface.isUpperCase ? text.toUpperCase() : text}</span>`;
  const { data, info } = await sharp({
    text: {
      text: markup,
      font: typeface.font,
      fontfile: typeface.fontFile,
      align: 'centre',
      dpi: 144,
      rgba: true,
    },
  })
    .resize(WIDTH - 2 * MARGIN, typeface.maxHeight, { fit: 'inside' })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, left: Math.round((WIDTH - info.width) / 2), height: info.height };
}

function createScrim(opacity: number): OverlayOptions {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="fade" x2="0" y2="1">
      <stop offset="0.42" stop-opacity="0"/><stop offset="0.92" stop-opacity="${opacity}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fade)"/>
  </svg>`;
  return { input: Buffer.from(svg) };
}

export async function renderPoster(
  sourceDirectory: string,
  photo: PhotoName,
  title: string,
  design: PosterDesign,
): Promise<Sharp> {
  const isTitleAtTop = design.titlePosition === 'top';
  const heading = await renderText(breakTitle(title), TYPEFACES[design.typeface], design.color);
  const tagline = await renderText(design.tagline, TYPEFACES.tagline, '#FFFFFF');
  const taglineTop = HEIGHT - MARGIN - tagline.height;
  const headingTop = isTitleAtTop
    ? MARGIN + TAGLINE_GAP
    : taglineTop - TAGLINE_GAP - heading.height;
  const image = await cropPhoto(sourceDirectory, { photo, width: WIDTH, height: HEIGHT });
  return image.composite([
    createScrim(isTitleAtTop ? 0.35 : 0.82),
    { input: heading.input, left: heading.left, top: headingTop },
    { input: tagline.input, left: tagline.left, top: taglineTop },
  ]);
}
