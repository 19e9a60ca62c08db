import {
  encodeDegrees,
  FIXTURE_METADATA,
  type ExifOptions,
} from '../../../test/support/photos/exifFixture';
import { HEIC_THUMBNAIL_DATA, buildHeic } from '../../../test/support/photos/heicFixture';
import {
  buildJpeg,
  buildMultiPictureJpeg,
  buildPng,
  createMemorySource,
  PHOTO_BUILDERS,
  RAW_BUILDERS,
} from '../../../test/support/photos/photoFixtures';
import { drawPicture } from '../../../test/support/photos/pictures';
import {
  FULL_SIZE,
  insertJpegSegment,
  LARGE_PREVIEW_SIZE,
  SMALL_PREVIEW_SIZE,
} from '../../../test/support/photos/sharedParts';
import { SmbError } from '../errors/smbError';
import { concatenateBytes } from './byteReader';
import { readPhotoContents, readPhotoMetadata } from './photoFile';

const readMetadata = (bytes: Uint8Array) => readPhotoMetadata(createMemorySource(bytes));
const readPreviews = async (bytes: Uint8Array) =>
  (await readPhotoContents(createMemorySource(bytes))).previews;

describe.each(Object.entries(PHOTO_BUILDERS))('a %s file', (_extension, buildPhoto) => {
  it('yields every field', async () => {
    expect(await readMetadata(await buildPhoto())).toEqual({ ...FIXTURE_METADATA, ...FULL_SIZE });
  });

  it('costs at most 128 KiB, wherever its metadata lies', async () => {
    const source = createMemorySource(await buildPhoto({ imageDataLength: 3_000_000 }));
    expect(await readPhotoMetadata(source)).toMatchObject(FIXTURE_METADATA);
    expect(source.requestedLengths.reduce((sum, length) => sum + length)).toBeLessThanOrEqual(
      128 * 1024,
    );
  });
});

describe('metadata', () => {
  it.each<[string, ExifOptions, object]>([
    ['a zero date', { dateTime: '0000:00:00 00:00:00' }, { takenAt: null }],
    ['a blank date', { dateTime: '    :  :     :  :  ' }, { takenAt: null }],
    ['an impossible date', { dateTime: '2023:02:30 10:00:00' }, { takenAt: null }],
    ['a date with dashes', { dateTime: '2023-02-03T04:05:06' }, { takenAt: '2023-02-03T04:05:06' }],
    [
      'only a digitised date',
      { exif: { 0x9003: undefined, 0x9004: '2001:02:03 04:05:06' } },
      { takenAt: '2001-02-03T04:05:06' },
    ],
    ['a long exposure', { exif: { 0x829a: { rationals: [[25, 10]] } } }, { shutter: '2.5' }],
    [
      'an unreduced exposure',
      { exif: { 0x829a: { rationals: [[10, 1250]] } } },
      { shutter: '1/125' },
    ],
    [
      'only APEX values',
      {
        exif: {
          0x829a: undefined,
          0x829d: undefined,
          0x9201: { rationals: [[7, 1]] },
          0x9202: { rationals: [[4, 1]] },
        },
      },
      { shutter: '1/128', aperture: 4 },
    ],
    [
      'a manual lens',
      { exif: { 0x829d: { rationals: [[0, 0]] }, 0xa434: '----' } },
      { aperture: null, lens: null },
    ],
    ['a padded lens name', { exif: { 0xa434: 'XF23mm  \0\0\0' } }, { lens: 'XF23mm' }],
    [
      'an ISO above 16 bits',
      { exif: { 0x8827: { shorts: [65535] }, 0x8832: 102400 } },
      { iso: 102400 },
    ],
    ['the western hemisphere', { gps: { 1: 'N', 3: 'W' } }, { lat: 33.875, lon: -151.25 }],
    ['no GPS values', { gps: null }, { lat: null, lon: null }],
    [
      'no satellite fix',
      { gps: { 2: encodeDegrees(0), 4: encodeDegrees(0) } },
      { lat: null, lon: null },
    ],
    ['an impossible latitude', { gps: { 2: encodeDegrees(200) } }, { lat: null, lon: null }],
  ])('handles %s', async (_name, options, expected) => {
    expect(await readMetadata(await buildJpeg(options))).toMatchObject(expected);
  });

  it('has only dimensions for a photo without EXIF', async () => {
    const { width, height, ...exifFields } = await readMetadata(await drawPicture(FULL_SIZE));
    expect({ width, height }).toEqual(FULL_SIZE);
    expect(new Set(Object.values(exifFields))).toEqual(new Set([null]));
  });

  it('takes the lens and ISO from the maker note when EXIF lacks them', async () => {
    const nef = await RAW_BUILDERS.nef({ exif: { 0xa434: undefined, 0x8827: undefined } });
    expect(await readMetadata(nef)).toMatchObject({ lens: '18-55mm f/3.5-5.6', iso: 640 });
  });

  it('finds EXIF that follows the pixels of a PNG', async () => {
    expect(await readMetadata(await buildPng({ isExifLast: true }))).toMatchObject(
      FIXTURE_METADATA,
    );
  });

  it('skips large JPEG segments without reading them', async () => {
    let jpeg = await buildJpeg();
    for (let index = 0; index < 10; index += 1)
      jpeg = insertJpegSegment(jpeg, 0xe9, 'data', new Uint8Array(65_000));
    const source = createMemorySource(jpeg);
    expect(await readPhotoMetadata(source)).toEqual({ ...FIXTURE_METADATA, ...FULL_SIZE });
    expect(Math.max(...source.requestedLengths.slice(1))).toBe(16 * 1024);
  });

  it('passes on a network error', async () => {
    const readRange = () => Promise.reject(new SmbError('unreachable'));
    await expect(readPhotoMetadata({ size: 1000, readRange })).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('previews', () => {
  it.each(Object.entries(RAW_BUILDERS))(
    'locates the largest JPEG of a %s file',
    async (_extension, buildRaw) => {
      const raw = await buildRaw();
      const [largest] = (await readPreviews(raw)).sort((left, right) => right.width - left.width);
      expect(largest).toMatchObject(LARGE_PREVIEW_SIZE);
      const jpeg = raw.subarray(largest.range.offset, largest.range.offset + largest.range.length);
      expect([...jpeg.subarray(0, 2), ...jpeg.subarray(-2)]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
    },
  );

  it('leaves out a preview that a truncated file has lost part of', async () => {
    expect(await readPreviews((await RAW_BUILDERS.raf()).subarray(0, 2000))).toEqual([]);
  });

  it('locates the preview of a multi-picture JPEG', async () => {
    expect(await readPreviews(await buildMultiPictureJpeg(0x010001))).toMatchObject([
      SMALL_PREVIEW_SIZE,
    ]);
  });

  it('does not take a gain map for a preview', async () => {
    expect(await readPreviews(await buildMultiPictureJpeg(0))).toEqual([]);
  });

  it('turns the thumbnail of a HEIC file into a HEIC file of its own', async () => {
    const heic = await buildHeic();
    const [{ range, heifHeader }] = await readPreviews(heic);
    const imageData = heic.slice(range.offset, range.offset + range.length);
    expect(imageData).toEqual(HEIC_THUMBNAIL_DATA);
    expect(await readMetadata(concatenateBytes([heifHeader, imageData]))).toMatchObject(
      SMALL_PREVIEW_SIZE,
    );
  });
});
