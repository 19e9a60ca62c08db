import type {
  FrameRequest,
  ImageResizer,
  ImageSize,
  ResizeRequest,
  VideoProbe,
} from '../../src/platform/imaging';
import type { FileStore } from '../../src/platform/storage';
import { trackJob } from './pendingJobs';

async function writeResizedImage(
  files: FileStore,
  image: ImageBitmap,
  { maxSize, rotationDegrees = 0, destination }: Omit<ResizeRequest, 'sourceUri'>,
): Promise<ImageSize> {
  const scale = Math.min(1, maxSize / Math.max(image.width, image.height));
  const [width, height] = [Math.round(image.width * scale), Math.round(image.height * scale)];
  const canvas =
    rotationDegrees % 180 === 0
      ? new OffscreenCanvas(width, height)
      : new OffscreenCanvas(height, width);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(image, -width / 2, -height / 2, width, height);
  image.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  await files.writeFile(destination, new Uint8Array(await blob.arrayBuffer()));
  return { width: canvas.width, height: canvas.height };
}

function waitForVideoEvent(video: HTMLVideoElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(`The video cannot be decoded: ${video.error?.message}`));
  });
}

export function createCanvasImageResizer(files: FileStore): ImageResizer {
  return {
    resizeImage: trackJob(async (request: ResizeRequest) => {
      const blob = await (await fetch(request.sourceUri)).blob();
      return writeResizedImage(files, await createImageBitmap(blob), request);
    }),
  };
}

export function createVideoElementProbe(files: FileStore): VideoProbe {
  return {
    extractFrame: trackJob(async ({ sourceUri, positionRatio, ...request }: FrameRequest) => {
      const video = Object.assign(document.createElement('video'), {
        crossOrigin: 'anonymous',
        // With the default, Chromium suspends the decoder after the metadata and can lose the frame.
        preload: 'auto',
        src: sourceUri,
      });
      try {
        await waitForVideoEvent(video, 'loadeddata');
        video.currentTime = video.duration * positionRatio;
        await waitForVideoEvent(video, 'seeked');
        await writeResizedImage(files, await createImageBitmap(video), request);
        return { width: video.videoWidth, height: video.videoHeight, durationSec: video.duration };
      } finally {
        video.removeAttribute('src');
        video.load();
      }
    }),
  };
}
