import type { ImageSize } from '../../../platform/imaging';
import type { ByteRange } from '../../../platform/smb';
import { ignoreMalformedData, type ByteReader } from '../byteReader';

export const TIFF_TAGS = {
  subfileType: 0x00fe,
  imageWidth: 0x0100,
  imageHeight: 0x0101,
  compression: 0x0103,
  photometricInterpretation: 0x0106,
  make: 0x010f,
  stripOffsets: 0x0111,
  orientation: 0x0112,
  stripByteCounts: 0x0117,
  subIfds: 0x014a,
  jpegOffset: 0x0201,
  jpegLength: 0x0202,
  exifIfd: 0x8769,
  gpsIfd: 0x8825,
  makerNote: 0x927c,
  pixelWidth: 0xa002,
  pixelHeight: 0xa003,
} as const;

export const IFD_ENTRY_LENGTH = 12;
/** A value of at most this length is stored in its entry, in place of an offset. */
export const INLINE_VALUE_LENGTH = 4;
const MAX_ENTRY_COUNT = 1000;
const MAX_INTEGER_COUNT = 16;
/** Indexed by TIFF field type. */
const TYPE_LENGTHS = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

interface TiffOrigin {
  /** The file offset to which the offsets in a directory are relative. */
  baseOffset: number;
  isLittleEndian: boolean;
}

/** `offset` and `length` locate the value in the file. */
interface IfdEntry extends ByteRange {
  type: number;
  count: number;
}

/** An image file directory. */
export interface Ifd extends TiffOrigin {
  entries: Map<number, IfdEntry>;
  /** Where the offset of the next directory is stored. */
  endOffset: number;
}

export interface ExifDirectories {
  primary?: Ifd;
  exif?: Ifd;
  gps?: Ifd;
}

export async function readIfd(
  reader: ByteReader,
  { baseOffset, isLittleEndian }: TiffOrigin,
  fileOffset: number,
): Promise<Ifd> {
  const entryCount = (await reader.readView(fileOffset, 2)).getUint16(0, isLittleEndian);
  if (entryCount > MAX_ENTRY_COUNT)
    throw new RangeError(`entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  const tableOffset = fileOffset + 2;
  const table = await reader.readView(tableOffset, entryCount * IFD_ENTRY_LENGTH);
  const entries = new Map<number, IfdEntry>();
  for (let position = 0; position < table.byteLength; position += IFD_ENTRY_LENGTH) {
    const type = table.getUint16(position + 2, isLittleEndian);
    const count = table.getUint32(position + 4, isLittleEndian);
    const length = count * (TYPE_LENGTHS[type] ?? 0);
    const offset =
      length <= INLINE_VALUE_LENGTH
        ? tableOffset + position + 8
        : baseOffset + table.getUint32(position + 8, isLittleEndian);
    if (length > 0)
      entries.set(table.getUint16(position, isLittleEndian), { type, count, offset, length });
  }
  return { baseOffset, isLittleEndian, entries, endOffset: tableOffset + table.byteLength };
}

/** The magic number is not checked, because RAW formats such as ORF have their own. */
export async function readFirstIfd(reader: ByteReader, baseOffset: number): Promise<Ifd> {
  const byteOrder = await reader.readText(baseOffset, 2);
  if (byteOrder !== 'II' && byteOrder !== 'MM')
    throw new RangeError(`no TIFF header at baseOffset ${baseOffset}`);
  const isLittleEndian = byteOrder === 'II';
  const ifdOffset = (await reader.readView(baseOffset + 4, 4)).getUint32(0, isLittleEndian);
  return readIfd(reader, { baseOffset, isLittleEndian }, baseOffset + ifdOffset);
}

export async function readNextIfd(reader: ByteReader, ifd: Ifd): Promise<Ifd | undefined> {
  const ifdOffset = (await reader.readView(ifd.endOffset, 4)).getUint32(0, ifd.isLittleEndian);
  return ifdOffset === 0 ? undefined : readIfd(reader, ifd, ifd.baseOffset + ifdOffset);
}

/** The first values of a 16-bit or 32-bit field; empty for any other type. */
export async function readIntegers(
  reader: ByteReader,
  ifd: Ifd | undefined,
  tag: number,
): Promise<number[]> {
  const entry = ifd?.entries.get(tag);
  const valueLength = entry ? entry.length / entry.count : 0;
  if (!ifd || !entry || (valueLength !== 2 && valueLength !== 4)) return [];
  const count = Math.min(entry.count, MAX_INTEGER_COUNT);
  const view = await reader.readView(entry.offset, count * valueLength);
  return Array.from({ length: count }, (_, index) =>
    valueLength === 2
      ? view.getUint16(index * 2, ifd.isLittleEndian)
      : view.getUint32(index * 4, ifd.isLittleEndian),
  );
}

export async function readInteger(
  reader: ByteReader,
  ifd: Ifd | undefined,
  tag: number,
): Promise<number | undefined> {
  return (await readIntegers(reader, ifd, tag))[0];
}

/** The directory that `tag` points to, or that its value holds. */
export async function readChildIfd(
  reader: ByteReader,
  ifd: Ifd | undefined,
  tag: number,
): Promise<Ifd | undefined> {
  const entry = ifd?.entries.get(tag);
  if (!ifd || !entry) return undefined;
  const pointer = await readInteger(reader, ifd, tag).catch(ignoreMalformedData);
  if (pointer === 0) return undefined;
  return readIfd(
    reader,
    ifd,
    pointer === undefined ? entry.offset : ifd.baseOffset + pointer,
  ).catch(ignoreMalformedData);
}

export async function readSize(
  reader: ByteReader,
  ifd: Ifd | undefined,
  widthTag: number,
  heightTag: number,
): Promise<ImageSize | undefined> {
  const width = await readInteger(reader, ifd, widthTag);
  const height = await readInteger(reader, ifd, heightTag);
  return width && height ? { width, height } : undefined;
}

/** The data that one tag points to and another gives the length of, unless it is in pieces. */
export async function readDataRanges(
  reader: ByteReader,
  ifd: Ifd | undefined,
  offsetTag: number,
  lengthTag: number,
): Promise<ByteRange[]> {
  if (ifd?.entries.get(offsetTag)?.count !== 1) return [];
  const offset = await readInteger(reader, ifd, offsetTag);
  const length = await readInteger(reader, ifd, lengthTag);
  return offset && length ? [{ offset: ifd.baseOffset + offset, length }] : [];
}

export async function readExifDirectories(
  reader: ByteReader,
  baseOffset: number,
): Promise<ExifDirectories> {
  const primary = await readFirstIfd(reader, baseOffset).catch(ignoreMalformedData);
  const exif = await readChildIfd(reader, primary, TIFF_TAGS.exifIfd);
  const gps = await readChildIfd(reader, primary, TIFF_TAGS.gpsIfd);
  return { primary, exif, gps };
}
