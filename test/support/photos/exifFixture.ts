import type { ExifMetadata } from '../../../src/lib/photos/exifMetadata';
import { buildTiff, type TiffDirectory } from './tiffBuilder';

export interface ExifOptions {
  orientation?: number;
  /** As EXIF writes it: `2024:03:05 10:00:00`. */
  dateTime?: string;
  /** Replaces fields of the EXIF directory; undefined removes one. */
  exif?: TiffDirectory;
  /** Null leaves out the GPS directory. */
  gps?: TiffDirectory | null;
}

/** What the default `ExifOptions` decode to. */
export const FIXTURE_METADATA: ExifMetadata = {
  takenAt: '2024-03-05T10:00:00',
  orientation: 1,
  cameraMake: 'Canon',
  cameraModel: 'Canon EOS R6',
  lens: 'RF35mm F1.8 MACRO IS STM',
  aperture: 1.8,
  shutter: '1/250',
  iso: 200,
  lat: -33.875,
  lon: 151.25,
};

export function encodeDegrees(degrees: number, minutes = 0, seconds = 0): TiffDirectory[number] {
  return { rationals: [degrees, minutes, seconds].map((value) => [value, 1]) };
}

export function createExifDirectories({
  orientation = 1,
  dateTime = '2024:03:05 10:00:00',
  exif,
  gps,
}: ExifOptions = {}): Record<'primary' | 'exif' | 'gps', TiffDirectory> {
  return {
    primary: { 0x010f: 'Canon', 0x0110: 'Canon EOS R6', 0x0112: { shorts: [orientation] } },
    exif: {
      0x829a: { rationals: [[1, 250]] },
      0x829d: { rationals: [[18, 10]] },
      0x8827: { shorts: [200] },
      0x9003: dateTime,
      0xa434: 'RF35mm F1.8 MACRO IS STM',
      ...exif,
    },
    gps:
      gps === null
        ? {}
        : { 1: 'S', 2: encodeDegrees(33, 52, 30), 3: 'E', 4: encodeDegrees(151, 15), ...gps },
  };
}

/** The first directory of a TIFF block, with the other two as its children. */
export function createExifRoot(options?: ExifOptions): TiffDirectory {
  const { primary, exif, gps } = createExifDirectories(options);
  return { ...primary, 0x8769: { directories: [exif] }, 0x8825: { directories: [gps] } };
}

export function buildExifBlock(options?: ExifOptions): Uint8Array {
  return buildTiff(createExifRoot(options), { isLittleEndian: false });
}
