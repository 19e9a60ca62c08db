import { concatenateBytes, encodeAscii, encodeInteger } from '../../../src/lib/photos/byteReader';
import type { ExifOptions } from './exifFixture';

export const FULL_SIZE = { width: 1500, height: 1000 };
export const LARGE_PREVIEW_SIZE = { width: 1200, height: 800 };
export const SMALL_PREVIEW_SIZE = { width: 420, height: 280 };

export interface FixtureOptions extends ExifOptions {
  /** Zeros that stand in for sensor data, to give the file a realistic size. */
  imageDataLength?: number;
}

/** Inserts an application segment at the start of `jpeg`. */
export function insertJpegSegment(
  jpeg: Uint8Array,
  marker: number,
  identifier: string,
  payload: Uint8Array,
): Uint8Array {
  const length = encodeInteger(2 + identifier.length + payload.length, 2);
  return concatenateBytes([
    jpeg.subarray(0, 2),
    [0xff, marker],
    length,
    encodeAscii(identifier),
    payload,
    jpeg.subarray(2),
  ]);
}

export function encodeUint16s(...values: number[]): number[] {
  return values.flatMap((value) => encodeInteger(value, 2));
}

export function encodeUint32s(...values: number[]): number[] {
  return values.flatMap((value) => encodeInteger(value, 4));
}
