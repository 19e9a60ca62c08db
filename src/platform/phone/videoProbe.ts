import { Semaphore } from 'async-mutex';
import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import { videoProbeModule } from '../../../modules/video-probe';
import type { FrameRequest, VideoInfo, VideoProbe } from '../imaging';
import { imageResizer } from './imageResizer';

type ExtractedFrame = VideoInfo & { frameUri: string };

const FRAME_QUALITY = 0.9;

/** VLC's thumbnailer decodes in software, and its timeout includes the wait for other requests. */
const vlcSemaphore = new Semaphore(2);

async function extractWithSystem({
  sourceUri,
  positionRatio,
}: FrameRequest): Promise<ExtractedFrame> {
  const info = await videoProbeModule.readVideoInfo(sourceUri);
  const timeMs = Math.round(info.durationSec * positionRatio * 1000);
  const { uri } = await getThumbnailAsync(sourceUri, { time: timeMs, quality: FRAME_QUALITY });
  return { ...info, frameUri: uri };
}

async function extractWithAnyDecoder(request: FrameRequest): Promise<ExtractedFrame> {
  try {
    return await extractWithSystem(request);
  } catch (error) {
    if (Platform.OS !== 'ios') throw error;
    // AVFoundation opens neither MKV nor most older containers.
    const { sourceUri, positionRatio, maxSize } = request;
    return vlcSemaphore.runExclusive(() =>
      videoProbeModule.extractFrameWithVlc(sourceUri, positionRatio, maxSize),
    );
  }
}

export const videoProbe: VideoProbe = {
  async extractFrame(request) {
    const { frameUri, ...info } = await extractWithAnyDecoder(request);
    try {
      const { maxSize, destination } = request;
      await imageResizer.resizeImage({ sourceUri: frameUri, maxSize, destination });
      return info;
    } finally {
      new File(frameUri).delete();
    }
  },
};
