import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { FOCAL_POINTS, type PhotoName } from '../../demo/catalogue';

export interface Crop {
  photo: PhotoName;
  width: number;
  height: number;
  zoom?: number;
}

/** Crops a source photograph around its subject and scales it to `width` and `height`. */
export async function cropPhoto(
  sourceDirectory: string,
  { photo, width, height, zoom = 1 }: Crop,
): Promise<Sharp> {
  const image = sharp(path.join(sourceDirectory, `${photo}.jpg`));
  const source = await image.metadata();
  const scale = Math.min(source.width / width, source.height / height) / zoom;
  const region = { width: Math.floor(width * scale), height: Math.floor(height * scale) };
  const [focalX, focalY] = FOCAL_POINTS[photo];
  const getOffset = (sourceSize: number, regionSize: number, focalRatio: number): number =>
    Math.round(
      Math.max(0, Math.min(sourceSize - regionSize, sourceSize * focalRatio - regionSize / 2)),
    );
  return image
    .extract({
      ...region,
      left: getOffset(source.width, region.width, focalX),
      top: getOffset(source.height, region.height, focalY),
    })
    .resize(width, height);
}
