import type { ImageSize } from '../../platform/imaging';

/** The factor that enlarges a letterboxed picture until it covers `viewport`. */
export function getFillScale(picture: ImageSize, viewport: ImageSize): number {
  const ratio = picture.width / picture.height / (viewport.width / viewport.height);
  return Math.max(ratio, 1 / ratio);
}
