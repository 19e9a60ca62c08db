import type { ImageSize } from '../../platform/imaging';

interface PictureLayout {
  /** Of the picture on screen, without its black bars. */
  size: ImageSize;
  /** Enlarges an engine view of the viewport's size so that its picture has `size`. */
  scale: number;
}

/** Fits the picture inside `viewport`, or covers it when `fillsViewport` is set. */
export function layOutPicture(
  picture: ImageSize | null,
  viewport: ImageSize,
  fillsViewport: boolean,
): PictureLayout {
  if (picture === null) return { size: viewport, scale: 1 };
  const factors = [viewport.width / picture.width, viewport.height / picture.height];
  const fitFactor = Math.min(...factors);
  const factor = fillsViewport ? Math.max(...factors) : fitFactor;
  return {
    size: { width: picture.width * factor, height: picture.height * factor },
    scale: factor / fitFactor,
  };
}
