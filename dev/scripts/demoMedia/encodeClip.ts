import { execFileSync } from 'node:child_process';
import type { Clip } from '../../demo/catalogue';
import { cropPhoto } from './cropPhoto';

const WIDTH = 896;
const HEIGHT = 504;
const PAN_DISTANCE = 48;
/** One frame a second for this long; the remaining frames are spread over the rest. */
const DENSE_FRAME_COUNT = 60;
const FRAME_COUNT = 130;

/** Encodes a slow pan over a photograph. Sparse frames keep a clip of two hours under 100 kB. */
export async function encodeClip(
  sourceDirectory: string,
  clip: Clip,
  outputPath: string,
): Promise<void> {
  const image = await cropPhoto(sourceDirectory, {
    ...clip,
    width: WIDTH + PAN_DISTANCE,
    height: HEIGHT,
  });
  const intervalSec =
    (clip.durationMin * 60 - DENSE_FRAME_COUNT) / (FRAME_COUNT - DENSE_FRAME_COUNT - 1);
  const filters = [
    'format=yuv420p',
    `loop=${FRAME_COUNT - 1}:1`,
    `crop=${WIDTH}:${HEIGHT}:'abs(mod(2*n,${2 * PAN_DISTANCE})-${PAN_DISTANCE})':0`,
    `setpts='(min(N,${DENSE_FRAME_COUNT})+max(N-${DENSE_FRAME_COUNT},0)*${intervalSec})/TB'`,
  ];
  const outputArguments =
    '-fps_mode vfr -c:v libx264 -preset veryfast -qp 33 -bf 0 -g 9999 -threads 2 -bitexact -y';
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', '-', '-vf', filters.join(','), ...outputArguments.split(' '), outputPath],
    {
      input: await image.png({ compressionLevel: 1 }).toBuffer(),
    },
  );
}
