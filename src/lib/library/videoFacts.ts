import { formatBytes } from '../format/units';
import { getExtension, getFileName } from '../media/paths';
import type { VideoVersion } from './types';

/** By the longer side, because widescreen films are cropped in height and phone clips are upright. */
const RESOLUTION_LABELS = [
  { minLongSide: 7000, label: '8K' },
  { minLongSide: 3400, label: '4K' },
  { minLongSide: 2400, label: '1440p' },
  { minLongSide: 1400, label: '1080p' },
  { minLongSide: 1100, label: '720p' },
  { minLongSide: 1, label: 'SD' },
];

const NAMED_HEIGHT_PATTERN = /(?:^|[^\da-z])(\d{3,4})[pi](?![\da-z])/i;

/** Until a file has been probed, a tag such as `1080p` in its name stands for a 16:9 picture. */
function estimateLongSide(path: string): number {
  return (Number(NAMED_HEIGHT_PATTERN.exec(getFileName(path))?.[1] ?? 0) * 16) / 9;
}

/** The known ones of resolution, container and size: `['4K', 'MKV', '14.2 GB']`. */
export function listVideoFacts({ video: { file }, width, height }: VideoVersion): string[] {
  const longSide = Math.max(width ?? 0, height ?? 0) || estimateLongSide(file?.path ?? '');
  const resolution = RESOLUTION_LABELS.find(({ minLongSide }) => longSide >= minLongSide)?.label;
  const fileFacts = file ? [getExtension(file.path).toUpperCase(), formatBytes(file.size)] : [];
  return resolution ? [resolution, ...fileFacts] : fileFacts;
}
