import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import type { ImageSize } from '../../../src/platform/imaging';

/** Red on the left and blue on the right, so that a test can tell how it was turned. */
export async function drawPicture(
  { width, height }: ImageSize,
  format: 'jpeg' | 'png' = 'jpeg',
): Promise<Uint8Array> {
  const picture = sharp({
    create: { width: width / 2, height, channels: 3, background: 'red' },
  }).extend({ right: width / 2, background: 'blue' });
  return new Uint8Array(await picture.toFormat(format).toBuffer());
}

/** Resolves to the size of a rendered picture and the edge to which its red half has turned. */
export async function inspectPicture(fileUri: string): Promise<ImageSize & { redEdge: string }> {
  const { data, info } = await sharp(fileURLToPath(fileUri))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const isRed = (x: number): boolean => (data[x * channels] ?? 0) > 128;
  const edgesByTopCorners: Record<string, string> = {
    'true,false': 'left',
    'true,true': 'top',
    'false,true': 'right',
    'false,false': 'bottom',
  };
  return { width, height, redEdge: edgesByTopCorners[[isRed(0), isRed(width - 1)].join()] ?? '' };
}
