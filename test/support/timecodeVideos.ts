import { createHash } from 'node:crypto';
import path from 'node:path';
import { BYTES_PER_PIXEL, FRAME_HEIGHT, FRAME_WIDTH } from '../../dev/node/headlessVlcEngine';
import { getCachedDirectory } from './getCachedDirectory';
import { runProgram } from './runProgram';

const BIT_COUNT = 8;
const BRIGHTNESS_THRESHOLD = 128;

export interface VideoRecipe {
  extension: string;
  durationSec: number;
  /** An ffmpeg source. Default: black, 320 x 180, 12 frames a second. */
  background?: string;
  /** Arguments after the picture (input 0) and a tone (input 1), separated by spaces. */
  encoding: string;
}

/** H.264 padded to a constant bit rate: many bytes, but little work to encode or decode. */
export function getPaddedH264Encoding(megabitsPerSecond: number): string {
  const rate = `${megabitsPerSecond}M`;
  return `-c:v libx264 -preset ultrafast -g 48 -b:v ${rate} -maxrate ${rate} -bufsize ${rate} -x264-params filler=1 -c:a aac`;
}

const H264 = '-c:v libx264 -preset veryfast -g 24 -c:a aac -b:a 24k';

export const VIDEO_RECIPES = {
  hevcMkv: {
    extension: 'mkv',
    durationSec: 100,
    encoding:
      '-c:v libx265 -preset ultrafast -pix_fmt yuv420p10le -x265-params keyint=24:log-level=error -c:a aac -b:a 24k',
  },
  mp4WithLeadingIndex: {
    extension: 'mp4',
    durationSec: 100,
    encoding: `${H264} -movflags +faststart`,
  },
  mp4WithTrailingIndex: { extension: 'mp4', durationSec: 100, encoding: H264 },
  avi: {
    extension: 'avi',
    durationSec: 100,
    encoding: '-c:v mpeg4 -g 24 -c:a libmp3lame -b:a 32k',
  },
  mpegTs: { extension: 'ts', durationSec: 100, encoding: H264 },
  twoAudioTracks: {
    extension: 'mkv',
    durationSec: 100,
    encoding: `-map 0 -map 1 -map 1 ${H264} -metadata:s:a:0 language=eng -metadata:s:a:1 language=fre`,
  },
  /** 250 MB, so that most of it is outside every buffer. */
  highBitRate: { extension: 'mkv', durationSec: 20, encoding: getPaddedH264Encoding(100) },
} satisfies Record<string, VideoRecipe>;

/** Draws the current second in binary across the top quarter of the picture. */
function getTimecodeFilter(): string {
  const bits = Array.from(
    { length: BIT_COUNT },
    (_, bit) =>
      `drawbox=x=iw*${bit}/${BIT_COUNT}:w=iw/${BIT_COUNT}:h=ih/4:c=white:t=fill:enable='mod(floor(t/${2 ** bit}),2)'`,
  );
  return ['drawbox=h=ih/4:c=black:t=fill', ...bits].join(',');
}

/** Resolves to the path of a cached video in which every frame shows its own second. */
export async function getTimecodeVideo(recipe: VideoRecipe): Promise<string> {
  const { extension, durationSec, encoding, background = 'color=black:s=320x180:r=12' } = recipe;
  const ffmpegArguments = [
    ...['-v', 'error', '-f', 'lavfi', '-i', `${background},${getTimecodeFilter()}`],
    ...['-f', 'lavfi', '-i', 'sine=r=22050', '-t', String(durationSec), ...encoding.split(' ')],
  ];
  const fileName = `video.${extension}`;
  const hash = createHash('sha1')
    .update([...ffmpegArguments, fileName].join(' '))
    .digest('hex');
  const directory = await getCachedDirectory(`video-${hash.slice(0, 12)}`, (outputDirectory) =>
    runProgram('ffmpeg', [...ffmpegArguments, path.join(outputDirectory, fileName)]),
  );
  return path.join(directory, fileName);
}

function isBright(pixels: Uint8Array, pixelIndex: number): boolean {
  return (pixels[pixelIndex * BYTES_PER_PIXEL + 1] ?? 0) > BRIGHTNESS_THRESHOLD;
}

export function readFrameSecond(pixels: Uint8Array): number {
  const rowStart = (FRAME_HEIGHT / 8) * FRAME_WIDTH;
  let second = 0;
  for (let bit = 0; bit < BIT_COUNT; bit += 1) {
    if (isBright(pixels, rowStart + ((bit + 0.5) * FRAME_WIDTH) / BIT_COUNT)) second += 2 ** bit;
  }
  return second;
}

/** The lower half of the default background is black unless a subtitle is drawn on it. */
export function hasSubtitle(pixels: Uint8Array): boolean {
  const pixelCount = FRAME_WIDTH * FRAME_HEIGHT;
  for (let pixelIndex = pixelCount / 2; pixelIndex < pixelCount; pixelIndex += 1) {
    if (isBright(pixels, pixelIndex)) return true;
  }
  return false;
}
