import { crc32 } from 'node:zlib';
import {
  concatenateBytes,
  encodeAscii,
  encodeInteger,
  type ByteSource,
} from '../../../src/lib/photos/byteReader';
import { buildExifBlock, type ExifOptions } from './exifFixture';
import { buildHeic } from './heicFixture';
import { drawPicture } from './pictures';
import {
  buildArw,
  buildCr2,
  buildCr3,
  buildDng,
  buildNef,
  buildOrf,
  buildRaf,
} from './rawFixtures';
import {
  FULL_SIZE,
  insertJpegSegment,
  SMALL_PREVIEW_SIZE,
  type FixtureOptions,
} from './sharedParts';
import { buildTiff } from './tiffBuilder';

const PNG_HEADER_LENGTH = 33;

export async function buildJpeg(options: FixtureOptions = {}): Promise<Uint8Array> {
  const jpeg = insertJpegSegment(
    await drawPicture(FULL_SIZE),
    0xe1,
    'Exif\0\0',
    buildExifBlock(options),
  );
  return concatenateBytes([jpeg, new Uint8Array(options.imageDataLength ?? 0)]);
}

/** A JPEG followed by a second picture of the multi-picture `pictureType`, as cameras write it. */
export async function buildMultiPictureJpeg(
  pictureType: number,
  options: FixtureOptions = {},
): Promise<Uint8Array> {
  const [jpeg, preview] = [await buildJpeg(options), await drawPicture(SMALL_PREVIEW_SIZE)];
  const encodeIndex = (previewOffset: number): Uint8Array => {
    const entry = [pictureType, preview.length, previewOffset, 0].map((value) =>
      encodeInteger(value, 4, true),
    );
    return buildTiff({ 0xb002: { bytes: concatenateBytes(entry) } });
  };
  // The offset is relative to the index, which the segment puts just before the rest of `jpeg`.
  const index = encodeIndex(encodeIndex(0).length + jpeg.length - 2);
  return concatenateBytes([insertJpegSegment(jpeg, 0xe2, 'MPF\0', index), preview]);
}

export async function buildPng(
  options: ExifOptions & { isExifLast?: boolean } = {},
): Promise<Uint8Array> {
  const png = await drawPicture(FULL_SIZE, 'png');
  const typeAndData = concatenateBytes([encodeAscii('eXIf'), buildExifBlock(options)]);
  const offset = options.isExifLast ? png.length - 12 : PNG_HEADER_LENGTH;
  const chunk = [
    encodeInteger(typeAndData.length - 4, 4),
    typeAndData,
    encodeInteger(crc32(typeAndData), 4),
  ];
  return concatenateBytes([png.subarray(0, offset), ...chunk, png.subarray(offset)]);
}

export const RAW_BUILDERS = {
  dng: buildDng,
  cr2: buildCr2,
  cr3: buildCr3,
  nef: buildNef,
  arw: buildArw,
  orf: buildOrf,
  raf: buildRaf,
};

/** One builder for each photo extension. Every file has the size `FULL_SIZE`. */
export const PHOTO_BUILDERS: Record<string, (options?: FixtureOptions) => Promise<Uint8Array>> = {
  jpg: buildJpeg,
  jpeg: buildJpeg,
  png: buildPng,
  heic: buildHeic,
  heif: buildHeic,
  ...RAW_BUILDERS,
};

export function createMemorySource(bytes: Uint8Array): ByteSource & { requestedLengths: number[] } {
  const requestedLengths: number[] = [];
  return {
    size: bytes.length,
    requestedLengths,
    async readRange(offset, length) {
      requestedLengths.push(length);
      return bytes.slice(offset, offset + length);
    },
  };
}
