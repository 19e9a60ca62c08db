import {
  concatenateBytes,
  encodeAscii,
  encodeInteger,
  ignoreMalformedData,
  type ByteReader,
} from './byteReader';
import { listFallbackFields } from './containers/makerNotes';
import {
  IFD_ENTRY_LENGTH,
  INLINE_VALUE_LENGTH,
  TIFF_TAGS,
  type ExifDirectories,
  type Ifd,
} from './containers/tiff';

// prettier-ignore
const MAIN_TAGS = [
  0x010f, 0x0110, 0x0112, // Make, Model, Orientation
  0x829a, 0x829d, 0x9201, 0x9202, // ExposureTime, FNumber, ShutterSpeedValue, ApertureValue
  0x8827, 0x8832, // ISOSpeedRatings, RecommendedExposureIndex
  0x9003, 0x9004, // DateTimeOriginal, DateTimeDigitized
  0xa432, 0xa434, // LensSpecification, LensModel
];
/** Latitude and longitude, each with its hemisphere. */
const GPS_TAGS = [1, 2, 3, 4];
const MAX_VALUE_LENGTH = 256;
const TIFF_HEADER_LENGTH = 8;
const TIFF_MAGIC_NUMBER = 42;
const LONG_TYPE = 4;

export interface TiffField {
  tag: number;
  type: number;
  count: number;
  value: ArrayLike<number>;
}

/** A directory that starts at `ifdOffset`, followed by the values that do not fit in it. */
export function encodeIfd(
  fields: TiffField[],
  ifdOffset: number,
  isLittleEndian: boolean,
): Uint8Array {
  const encodeNumber = (value: number, byteLength: number): number[] =>
    encodeInteger(value, byteLength, isLittleEndian);
  const longValues: ArrayLike<number>[] = [];
  let valueOffset = ifdOffset + 2 + fields.length * IFD_ENTRY_LENGTH + 4;
  const entries = fields.flatMap(({ tag, type, count, value }) => {
    const entryHeader = [encodeNumber(tag, 2), encodeNumber(type, 2), encodeNumber(count, 4)];
    if (value.length <= INLINE_VALUE_LENGTH)
      return [...entryHeader, value, new Uint8Array(INLINE_VALUE_LENGTH - value.length)];
    const pointer = encodeNumber(valueOffset, 4);
    longValues.push(value);
    valueOffset += value.length;
    return [...entryHeader, pointer];
  });
  return concatenateBytes([
    encodeNumber(fields.length, 2),
    ...entries,
    encodeNumber(0, 4),
    ...longValues,
  ]);
}

function encodeTiff(
  mainFields: TiffField[],
  gpsFields: TiffField[],
  isLittleEndian: boolean,
): Uint8Array {
  const gpsIfd = encodeIfd(gpsFields, TIFF_HEADER_LENGTH, isLittleEndian);
  const gpsPointer = {
    tag: TIFF_TAGS.gpsIfd,
    type: LONG_TYPE,
    count: 1,
    value: encodeInteger(TIFF_HEADER_LENGTH, 4, isLittleEndian),
  };
  const mainOffset = TIFF_HEADER_LENGTH + gpsIfd.length;
  return concatenateBytes([
    encodeAscii(isLittleEndian ? 'II' : 'MM'),
    encodeInteger(TIFF_MAGIC_NUMBER, 2, isLittleEndian),
    encodeInteger(mainOffset, 4, isLittleEndian),
    gpsIfd,
    encodeIfd([...mainFields, gpsPointer], mainOffset, isLittleEndian),
  ]);
}

/**
 * Copies the fields that the app shows into one small TIFF file. The EXIF decoder needs a file
 * from its first byte, whereas a photo can keep these fields megabytes in, or in separate blocks.
 */
export async function extractExifBlock(
  reader: ByteReader,
  directories: ExifDirectories,
): Promise<Uint8Array> {
  const { primary, exif, gps } = directories;
  const isLittleEndian = (exif ?? primary)?.isLittleEndian ?? true;

  async function copyField(
    fields: Map<number, TiffField>,
    tag: number,
    ifd: Ifd | undefined,
    sourceTag = tag,
  ): Promise<void> {
    const entry = ifd?.entries.get(sourceTag);
    if (!entry || entry.length > MAX_VALUE_LENGTH || fields.has(tag)) return;
    const isText = entry.length === entry.count;
    if (!isText && ifd?.isLittleEndian !== isLittleEndian) return;
    const value = await reader.readBytes(entry.offset, entry.length).catch(ignoreMalformedData);
    if (value) fields.set(tag, { tag, type: entry.type, count: entry.count, value });
  }

  const mainFields = new Map<number, TiffField>();
  for (const tag of MAIN_TAGS) {
    await copyField(mainFields, tag, exif);
    await copyField(mainFields, tag, primary);
  }
  const fallbackFields = await listFallbackFields(reader, directories).catch(ignoreMalformedData);
  for (const { tag, ifd, makerTag } of fallbackFields ?? [])
    await copyField(mainFields, tag, ifd, makerTag);

  const gpsFields = new Map<number, TiffField>();
  for (const tag of GPS_TAGS) await copyField(gpsFields, tag, gps);
  return encodeTiff([...mainFields.values()], [...gpsFields.values()], isLittleEndian);
}
