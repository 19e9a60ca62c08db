import { concatenateBytes, encodeAscii } from '../../../src/lib/photos/byteReader';
import { encodeBox } from '../../../src/lib/photos/containers/isoBoxes';
import { TIFF_TAGS } from '../../../src/lib/photos/containers/tiff';
import { encodeIfd } from '../../../src/lib/photos/exifBlock';
import { buildExifBlock, createExifDirectories, createExifRoot } from './exifFixture';
import { drawPicture } from './pictures';
import {
  encodeUint16s,
  encodeUint32s,
  FULL_SIZE,
  insertJpegSegment,
  LARGE_PREVIEW_SIZE,
  SMALL_PREVIEW_SIZE,
  type FixtureOptions,
} from './sharedParts';
import {
  buildTiff,
  encodeDirectoryTree,
  type TiffDirectory,
  type TiffOptions,
} from './tiffBuilder';

// Each file has a preview of `LARGE_PREVIEW_SIZE`; DNG, NEF and CR3 also a small one. Only the
// preview of a RAF file has an orientation tag of its own.

const SIZE_FIELDS = {
  [TIFF_TAGS.imageWidth]: FULL_SIZE.width,
  [TIFF_TAGS.imageHeight]: FULL_SIZE.height,
};
const SENSOR_DIRECTORY = { [TIFF_TAGS.subfileType]: 0, ...SIZE_FIELDS };
const CANON_UUID = Buffer.from('85c0b687820f11e08111f4ce462b6a48', 'hex');
const PREVIEW_UUID = Buffer.from('eaf42b5e1c984b88b9fbb7dc406e4d16', 'hex');

function pointToJpeg(jpeg: Uint8Array): TiffDirectory {
  return { [TIFF_TAGS.jpegOffset]: { data: jpeg }, [TIFF_TAGS.jpegLength]: jpeg.length };
}

function pointToStrip(
  jpeg: Uint8Array,
  compression: number,
  interpretation?: number,
): TiffDirectory {
  return {
    [TIFF_TAGS.compression]: compression,
    [TIFF_TAGS.photometricInterpretation]: interpretation,
    [TIFF_TAGS.stripOffsets]: { data: jpeg },
    [TIFF_TAGS.stripByteCounts]: jpeg.length,
  };
}

/** The directories follow the sensor data, which is the harder layout for a ranged reader. */
function buildTiffRaw(
  fields: TiffDirectory,
  options: FixtureOptions,
  tiffOptions?: TiffOptions,
): Uint8Array {
  return buildTiff(
    { ...createExifRoot(options), ...fields },
    { paddingLength: options.imageDataLength, ...tiffOptions },
  );
}

function addMakerNote(options: FixtureOptions, ...parts: ArrayLike<number>[]): FixtureOptions {
  return {
    ...options,
    exif: { [TIFF_TAGS.makerNote]: { bytes: concatenateBytes(parts) }, ...options.exif },
  };
}

/** Its sensor data is JPEG-compressed too, and must not be taken for a preview. */
export async function buildDng(options: FixtureOptions = {}): Promise<Uint8Array> {
  const directories = [
    { ...SENSOR_DIRECTORY, ...pointToStrip(await drawPicture(FULL_SIZE), 7, 32803) },
    { [TIFF_TAGS.subfileType]: 1, ...pointToStrip(await drawPicture(LARGE_PREVIEW_SIZE), 7, 6) },
  ];
  const smallPreview = pointToStrip(await drawPicture(SMALL_PREVIEW_SIZE), 7, 6);
  return buildTiffRaw(
    { [TIFF_TAGS.subfileType]: 1, ...smallPreview, [TIFF_TAGS.subIfds]: { directories } },
    options,
  );
}

export async function buildCr2(options: FixtureOptions = {}): Promise<Uint8Array> {
  const exif = {
    [TIFF_TAGS.pixelWidth]: FULL_SIZE.width,
    [TIFF_TAGS.pixelHeight]: FULL_SIZE.height,
    ...options.exif,
  };
  return buildTiffRaw(pointToStrip(await drawPicture(LARGE_PREVIEW_SIZE), 6), { ...options, exif });
}

/** Its maker note also holds a lens range and the ISO. */
export async function buildNef(options: FixtureOptions = {}): Promise<Uint8Array> {
  const makerNote = buildTiff(
    {
      0x0002: { shorts: [0, 640] },
      0x0011: { directories: [pointToJpeg(await drawPicture(SMALL_PREVIEW_SIZE))] },
      0x0084: { rationals: [180, 550, 35, 56].map((tenths) => [tenths, 10]) },
    },
    { isLittleEndian: false },
  );
  const directories = [pointToJpeg(await drawPicture(LARGE_PREVIEW_SIZE)), SENSOR_DIRECTORY];
  const fields = { [TIFF_TAGS.subfileType]: 1, [TIFF_TAGS.subIfds]: { directories } };
  return buildTiffRaw(
    fields,
    addMakerNote(options, encodeAscii('Nikon\0\x02\x10\0\0'), makerNote),
    { isLittleEndian: false },
  );
}

export async function buildArw(options: FixtureOptions = {}): Promise<Uint8Array> {
  const preview = pointToJpeg(await drawPicture(LARGE_PREVIEW_SIZE));
  return buildTiffRaw(
    {
      [TIFF_TAGS.subfileType]: 1,
      ...preview,
      [TIFF_TAGS.subIfds]: { directories: [SENSOR_DIRECTORY] },
    },
    options,
  );
}

export async function buildOrf(options: FixtureOptions = {}): Promise<Uint8Array> {
  const jpeg = await drawPicture(LARGE_PREVIEW_SIZE);
  const header = encodeAscii('OLYMPUS\0II\x03\0');
  const rootLength = 18;
  const settings = encodeDirectoryTree(
    { 0x0101: { data: jpeg }, 0x0102: jpeg.length },
    header.length + rootLength,
    true,
  );
  const settingsPointer = {
    tag: 0x2020,
    type: 13,
    count: 1,
    value: encodeUint32s(settings.rootOffset).reverse(),
  };
  const root = encodeIfd([settingsPointer], header.length, true);
  return buildTiffRaw(SIZE_FIELDS, addMakerNote(options, header, root, settings.body), {
    magicNumber: 0x4f52,
  });
}

export async function buildRaf(options: FixtureOptions = {}): Promise<Uint8Array> {
  const jpeg = insertJpegSegment(
    await drawPicture(LARGE_PREVIEW_SIZE),
    0xe1,
    'Exif\0\0',
    buildExifBlock(options),
  );
  const directory = [
    ...encodeUint32s(2),
    ...encodeUint16s(0x0100, 4, 1010, 1520, 0x0111, 4, FULL_SIZE.height, FULL_SIZE.width),
  ];
  const headerLength = 108;
  const pointers = encodeUint32s(
    headerLength,
    jpeg.length,
    headerLength + jpeg.length,
    directory.length,
    0,
    0,
  );
  const signature = encodeAscii('FUJIFILMCCD-RAW 0201'.padEnd(84, '\0'));
  return concatenateBytes([
    signature,
    pointers,
    jpeg,
    directory,
    new Uint8Array(options.imageDataLength ?? 0),
  ]);
}

export async function buildCr3(options: FixtureOptions = {}): Promise<Uint8Array> {
  const { primary, exif, gps } = createExifDirectories(options);
  const [smallJpeg, largeJpeg] = [
    await drawPicture(SMALL_PREVIEW_SIZE),
    await drawPicture(LARGE_PREVIEW_SIZE),
  ];
  const canonBox = encodeBox(
    'uuid',
    CANON_UUID,
    encodeBox('CMT1', buildTiff({ ...primary, ...SIZE_FIELDS })),
    encodeBox('CMT2', buildTiff(exif)),
    encodeBox('CMT4', buildTiff(gps)),
  );
  const previewHeader = [
    ...encodeUint16s(0, 0, 1, SMALL_PREVIEW_SIZE.width, SMALL_PREVIEW_SIZE.height, 1),
    ...encodeUint32s(smallJpeg.length),
  ];

  function encodeHeader(jpegOffset: number): Uint8Array {
    const sampleTable = encodeBox(
      'stbl',
      encodeBox('stsz', encodeUint32s(0, 0, 1, largeJpeg.length)),
      encodeBox('co64', encodeUint32s(0, 1, 0, jpegOffset)),
    );
    return concatenateBytes([
      encodeBox('ftyp', encodeAscii('crx \0\0\0\x01crx isom')),
      encodeBox(
        'moov',
        canonBox,
        encodeBox('trak', encodeBox('mdia', encodeBox('minf', sampleTable))),
      ),
      encodeBox(
        'uuid',
        PREVIEW_UUID,
        encodeUint32s(0, 1),
        encodeBox('PRVW', previewHeader, smallJpeg),
      ),
    ]);
  }

  return concatenateBytes([
    encodeHeader(encodeHeader(0).length + 8),
    encodeBox('mdat', largeJpeg, new Uint8Array(options.imageDataLength ?? 0)),
  ]);
}
