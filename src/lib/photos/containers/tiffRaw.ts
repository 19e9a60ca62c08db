import type { ImageSize } from '../../../platform/imaging';
import type { ByteRange } from '../../../platform/smb';
import { ignoreMalformedData, type ByteReader } from '../byteReader';
import { inspectJpegPreviews } from './jpeg';
import { listMakerNotePreviews } from './makerNotes';
import {
  readDataRanges,
  readExifDirectories,
  readIfd,
  readInteger,
  readIntegers,
  readNextIfd,
  readSize,
  TIFF_TAGS,
  type ExifDirectories,
  type Ifd,
} from './tiff';
import type { ContainerFormat, ContainerHeader, EmbeddedPreview } from './types';

const MAX_IMAGE_COUNT = 16;
const FULL_RESOLUTION_SUBFILE = 0;
const JPEG_COMPRESSIONS = [6, 7];
/** RGB and YCbCr. Sensor data, masks and depth maps can be JPEG-compressed too. */
const PICTURE_INTERPRETATIONS = [2, 6];

async function readLinkedIfds(reader: ByteReader, ifd: Ifd): Promise<Ifd[]> {
  const linkedIfds = [await readNextIfd(reader, ifd).catch(ignoreMalformedData)];
  for (const offset of (await readIntegers(reader, ifd, TIFF_TAGS.subIfds).catch(
    ignoreMalformedData,
  )) ?? []) {
    linkedIfds.push(await readIfd(reader, ifd, ifd.baseOffset + offset).catch(ignoreMalformedData));
  }
  return linkedIfds.filter((linkedIfd) => linkedIfd !== undefined);
}

/** Breadth first. The limit ends a cycle of directories. */
async function listImageIfds(reader: ByteReader, { primary }: ExifDirectories): Promise<Ifd[]> {
  const ifds = primary ? [primary] : [];
  for (const ifd of ifds) {
    if (ifds.length >= MAX_IMAGE_COUNT) break;
    ifds.push(...(await readLinkedIfds(reader, ifd)));
  }
  return ifds;
}

async function readMainImageSize(
  reader: ByteReader,
  directories: ExifDirectories,
): Promise<ImageSize | undefined> {
  const { imageWidth, imageHeight, pixelWidth, pixelHeight, subfileType } = TIFF_TAGS;
  for (const ifd of await listImageIfds(reader, directories)) {
    if ((await readInteger(reader, ifd, subfileType)) !== FULL_RESOLUTION_SUBFILE) continue;
    const size = await readSize(reader, ifd, imageWidth, imageHeight);
    if (size) return size;
  }
  // CR2 and ORF do not mark their main image.
  return (
    (await readSize(reader, directories.exif, pixelWidth, pixelHeight)) ??
    readSize(reader, directories.primary, imageWidth, imageHeight)
  );
}

async function readTiffHeader(reader: ByteReader): Promise<ContainerHeader> {
  const directories = await readExifDirectories(reader, 0);
  return {
    directories,
    size: await readMainImageSize(reader, directories).catch(ignoreMalformedData),
  };
}

async function listJpegRanges(reader: ByteReader, ifd: Ifd): Promise<ByteRange[]> {
  const ranges = await readDataRanges(reader, ifd, TIFF_TAGS.jpegOffset, TIFF_TAGS.jpegLength);
  if (ranges.length > 0) return ranges;
  const compression = await readInteger(reader, ifd, TIFF_TAGS.compression);
  const interpretation = await readInteger(reader, ifd, TIFF_TAGS.photometricInterpretation);
  const isPicture =
    interpretation === undefined || PICTURE_INTERPRETATIONS.includes(interpretation);
  if (!isPicture || !JPEG_COMPRESSIONS.includes(compression ?? 0)) return [];
  return readDataRanges(reader, ifd, TIFF_TAGS.stripOffsets, TIFF_TAGS.stripByteCounts);
}

async function listTiffPreviews(reader: ByteReader): Promise<EmbeddedPreview[]> {
  const directories = await readExifDirectories(reader, 0);
  const ranges =
    (await listMakerNotePreviews(reader, directories).catch(ignoreMalformedData)) ?? [];
  for (const ifd of await listImageIfds(reader, directories)) {
    ranges.push(...((await listJpegRanges(reader, ifd).catch(ignoreMalformedData)) ?? []));
  }
  return inspectJpegPreviews(reader, ranges);
}

/** DNG, CR2, NEF, ARW and ORF. */
export const tiffRawFormat: ContainerFormat = {
  signature: /^(II|MM)/,
  readHeader: readTiffHeader,
  listPreviews: listTiffPreviews,
};
