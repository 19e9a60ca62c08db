import type { ImageSize } from '../../../platform/imaging';
import type { ByteRange } from '../../../platform/smb';
import { ignoreMalformedData, type ByteReader } from '../byteReader';
import { readExifDirectories, readFirstIfd, readInteger, TIFF_TAGS } from './tiff';
import type { ContainerFormat, ContainerHeader, EmbeddedPreview } from './types';

const MARKERS = {
  startOfImage: 0xffd8,
  startOfScan: 0xffda,
  fill: 0xffff,
  app1: 0xffe1,
  app2: 0xffe2,
};
/** Baseline, extended and progressive. A lossless frame holds sensor data and cannot be shown. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MPF_ENTRY_TAG = 0xb002;
const MPF_ENTRY_LENGTH = 16;
/** The multi-picture class of previews. Gain maps and depth maps have other classes. */
const MPF_PREVIEW_CLASS = 0x01;
const MAX_MPF_ENTRY_COUNT = 8;

interface JpegSegments {
  size?: ImageSize;
  /** The offsets of the TIFF headers in the EXIF and multi-picture segments. */
  exifOffset?: number;
  mpfOffset?: number;
}

/** Adds to `segments` as it goes, so that a truncated file keeps what precedes the cut. */
async function scanSegments(
  reader: ByteReader,
  startOffset: number,
  segments: JpegSegments,
): Promise<void> {
  if ((await reader.readView(startOffset, 2)).getUint16(0) !== MARKERS.startOfImage) return;
  let offset = startOffset + 2;
  for (;;) {
    const header = await reader.readView(offset, 10);
    const marker = header.getUint16(0);
    if (marker === MARKERS.startOfScan) return;
    if (marker === MARKERS.fill || marker <= 0xff00) {
      // Decoders skip padding between segments.
      offset += 1;
      continue;
    }
    if (FRAME_MARKERS.includes(marker)) {
      segments.size = { height: header.getUint16(5), width: header.getUint16(7) };
      return;
    }
    const identifier = await reader.readText(offset + 4, 4);
    if (marker === MARKERS.app1 && identifier === 'Exif') segments.exifOffset ??= offset + 10;
    if (marker === MARKERS.app2 && identifier === 'MPF\0') segments.mpfOffset ??= offset + 8;
    offset += 2 + header.getUint16(2);
  }
}

async function readSegments(reader: ByteReader, startOffset: number): Promise<JpegSegments> {
  const segments: JpegSegments = {};
  await scanSegments(reader, startOffset, segments).catch(ignoreMalformedData);
  return segments;
}

export async function readJpegHeader(
  reader: ByteReader,
  startOffset = 0,
): Promise<ContainerHeader> {
  const { size, exifOffset } = await readSegments(reader, startOffset);
  return {
    size,
    directories:
      exifOffset === undefined ? undefined : await readExifDirectories(reader, exifOffset),
  };
}

/** Keeps the ranges that hold a complete JPEG that a phone can decode. */
export async function inspectJpegPreviews(
  reader: ByteReader,
  ranges: ByteRange[],
): Promise<EmbeddedPreview[]> {
  const previews: EmbeddedPreview[] = [];
  for (const range of ranges) {
    if (range.length === 0 || range.offset + range.length > reader.size) continue;
    const { size, directories } = await readJpegHeader(reader, range.offset);
    if (!size?.width || !size.height) continue;
    const orientation = await readInteger(
      reader,
      directories?.primary,
      TIFF_TAGS.orientation,
    ).catch(ignoreMalformedData);
    previews.push({ ...size, range, isSelfOriented: (orientation ?? 1) > 1 });
  }
  return previews;
}

/** The EXIF thumbnail is left out: at 160 pixels it is too small for any view. */
async function listMultiPicturePreviews(reader: ByteReader): Promise<EmbeddedPreview[]> {
  const { mpfOffset } = await readSegments(reader, 0);
  if (mpfOffset === undefined) return [];
  const { entries, isLittleEndian } = await readFirstIfd(reader, mpfOffset);
  const entry = entries.get(MPF_ENTRY_TAG);
  if (!entry) return [];
  const table = await reader.readView(
    entry.offset,
    Math.min(entry.length, MAX_MPF_ENTRY_COUNT * MPF_ENTRY_LENGTH),
  );
  const ranges: ByteRange[] = [];
  for (let position = 0; position < table.byteLength; position += MPF_ENTRY_LENGTH) {
    const pictureClass = (table.getUint32(position, isLittleEndian) >>> 16) & 0xff;
    const length = table.getUint32(position + 4, isLittleEndian);
    const offset = mpfOffset + table.getUint32(position + 8, isLittleEndian);
    if (pictureClass === MPF_PREVIEW_CLASS) ranges.push({ offset, length });
  }
  return inspectJpegPreviews(reader, ranges);
}

export const jpegFormat: ContainerFormat = {
  signature: /^\xff\xd8/,
  readHeader: readJpegHeader,
  listPreviews: listMultiPicturePreviews,
};
