import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type {
  ImageResizer,
  ImageSize,
  ResizeRequest,
  VideoProbe,
} from '../../src/platform/imaging';
import type { FileStore } from '../../src/platform/storage';
import { readUri } from './readUri';

const MAX_FRAME_BYTES = 128 * 1024 * 1024;
// Asynchronous, because this process may itself serve the URL that ffmpeg opens.
const runProgram = promisify(execFile);

interface ProbeOutput {
  streams: ImageSize[];
  format: { duration: string };
}

async function writeResizedImage(
  files: FileStore,
  image: Buffer,
  { maxSize, rotationDegrees = 0, destination }: Omit<ResizeRequest, 'sourceUri'>,
): Promise<ImageSize> {
  // Loaded on first use, since most commands and tests resize nothing.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const sharp = require('sharp') as typeof import('sharp');
  const { data, info } = await sharp(image)
    .autoOrient()
    .rotate(rotationDegrees)
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  await files.writeFile(destination, data);
  return { width: info.width, height: info.height };
}

export function createSharpImageResizer(files: FileStore): ImageResizer {
  return {
    resizeImage: async (request) =>
      writeResizedImage(files, await readUri(request.sourceUri), request),
  };
}

export function createFfmpegVideoProbe(files: FileStore): VideoProbe {
  return {
    async extractFrame({ sourceUri, positionRatio, ...request }) {
      const input = sourceUri.startsWith('file:') ? fileURLToPath(sourceUri) : sourceUri;
      // ffmpeg would send loopback requests to the `http_proxy` of the environment.
      const env = { ...process.env, no_proxy: '127.0.0.1' };
      const probeArguments =
        '-v error -select_streams v:0 -show_entries stream=width,height:format=duration -of json';
      const probe = await runProgram('ffprobe', [...probeArguments.split(' '), input], { env });
      const { streams, format } = JSON.parse(probe.stdout) as ProbeOutput;
      const durationSec = Number(format.duration);
      if (!streams[0] || !(durationSec > 0))
        throw new Error('sourceUri has no video stream with a duration');

      const outputArguments = '-v error -frames:v 1 -c:v png -f image2pipe -';
      const frame = await runProgram(
        'ffmpeg',
        [
          '-nostdin',
          '-ss',
          String(durationSec * positionRatio),
          '-i',
          input,
          ...outputArguments.split(' '),
        ],
        { env, encoding: 'buffer', maxBuffer: MAX_FRAME_BYTES },
      );
      await writeResizedImage(files, frame.stdout, request);
      return { width: streams[0].width, height: streams[0].height, durationSec };
    },
  };
}
