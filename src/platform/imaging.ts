import type { LocalPath } from './storage';

export interface ImageSize {
  width: number;
  height: number;
}

export interface ResizeRequest {
  /** A proxy URL or a `FileStore` URI. The image's own orientation tag is applied. */
  sourceUri: string;
  /** The longer side of the result, in pixels. A smaller image is not enlarged. */
  maxSize: number;
  /** Clockwise, applied after the image's own orientation. */
  rotationDegrees?: 0 | 90 | 180 | 270;
  /** Written as JPEG. Missing parents are created. */
  destination: LocalPath;
}

export interface ImageResizer {
  /** Rejects when the image cannot be decoded. */
  resizeImage(request: ResizeRequest): Promise<ImageSize>;
}

export interface FrameRequest {
  /** A proxy URL or a `FileStore` URI. */
  sourceUri: string;
  /** The position of the frame as a fraction of the duration. */
  positionRatio: number;
  /** The longer side of the result, in pixels. */
  maxSize: number;
  /** Written as JPEG. Missing parents are created. */
  destination: LocalPath;
}

/** `width` and `height` are those of the video, not of the written frame. */
export interface VideoInfo extends ImageSize {
  durationSec: number;
}

export interface VideoProbe {
  /** Rejects when the video cannot be decoded. */
  extractFrame(request: FrameRequest): Promise<VideoInfo>;
}
