import type { ImageSize, ResizeRequest } from '../../platform/imaging';
import type { EmbeddedPreview } from './containers/types';
import type { PhotoContents } from './photoFile';

/** `thumbnail` fills a grid cell, `screen` the viewer, and `zoom` the viewer while it is zoomed. */
export type Rendition = 'thumbnail' | 'screen' | 'zoom';

/** The longer side in pixels. Android cannot draw a bitmap much larger than `zoom`. */
export const RENDITION_SIZES: Record<Rendition, number> = {
  thumbnail: 480,
  screen: 2048,
  zoom: 4096,
};

export interface ImageCandidate {
  /** Null for the whole file. */
  preview: EmbeddedPreview | null;
  rotationDegrees: NonNullable<ResizeRequest['rotationDegrees']>;
}

/** The shorter side that is sharp enough for a square grid cell. */
const MIN_THUMBNAIL_SIDE = 240;
/** A preview that differs more than this from the shape of its photo has black bars. */
const ASPECT_RATIO_TOLERANCE = 0.04;
/** By EXIF orientation. The mirrored ones are rotated like their unmirrored counterparts. */
const ROTATIONS: Record<number, ImageCandidate['rotationDegrees']> = {
  3: 180,
  4: 180,
  5: 270,
  6: 90,
  7: 90,
  8: 270,
};
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

function getAspectRatio({ width, height }: ImageSize): number {
  return Math.max(width, height) / Math.min(width, height);
}

function isThumbnailOf(preview: EmbeddedPreview, photo: ImageSize): boolean {
  const hasSameShape =
    Math.abs(getAspectRatio(preview) / getAspectRatio(photo) - 1) <= ASPECT_RATIO_TOLERANCE;
  return hasSameShape && Math.min(preview.width, preview.height) >= MIN_THUMBNAIL_SIDE;
}

/**
 * Lists what to decode, in the order in which to try it. A thumbnail comes from the smallest
 * preview that is sharp enough. Otherwise a RAW file shows its largest preview, and any other
 * file itself.
 */
export function listImageCandidates(
  { metadata, previews }: PhotoContents,
  rendition: Rendition,
  isRaw: boolean,
): ImageCandidate[] {
  const { width, height, orientation } = metadata;
  const largestFirst = [...previews].sort(
    (left, right) => right.width * right.height - left.width * left.height,
  );
  const fullView = isRaw ? largestFirst[0] : width && height ? { width, height } : undefined;
  const isMirrored = MIRRORED_ORIENTATIONS.includes(orientation ?? 1);
  const thumbnail =
    rendition === 'thumbnail' && fullView
      ? largestFirst.findLast(
          (preview) =>
            isThumbnailOf(preview, fullView) && (isRaw || preview.isSelfOriented || !isMirrored),
        )
      : undefined;

  const sources = new Set([
    ...(thumbnail ? [thumbnail] : []),
    ...(isRaw ? largestFirst.slice(0, 2) : []),
  ]);
  const candidates = [...sources].map((preview) => ({
    preview,
    rotationDegrees: preview.isSelfOriented ? 0 : (ROTATIONS[orientation ?? 1] ?? 0),
  }));
  return [...candidates, { preview: null, rotationDegrees: 0 }];
}
