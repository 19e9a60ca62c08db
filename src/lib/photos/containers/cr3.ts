import type { ByteRange } from '../../../platform/smb';
import { ignoreMalformedData, type ByteReader } from '../byteReader';
import { FieldCursor, findBox, listBoxes, skipBytes } from './isoBoxes';
import { inspectJpegPreviews } from './jpeg';
import { readFirstIfd, readSize, TIFF_TAGS, type Ifd } from './tiff';
import type { ContainerFormat, ContainerHeader, EmbeddedPreview } from './types';

const UUID_LENGTH = 16;
const PREVIEW_UUID_PREFIX = '\xea\xf4\x2b\x5e';
/** In the preview's `uuid` box: the UUID, 8 reserved bytes, and the header of a `PRVW` box. */
const PREVIEW_JPEG_OFFSET = UUID_LENGTH + 8 + 24;

function findMovieBox(reader: ByteReader): Promise<ByteRange> {
  return findBox(reader, { offset: 0, length: reader.size }, ['moov']);
}

/** Each EXIF directory is a TIFF block of its own in a `CMT` box. */
async function readCr3Header(reader: ByteReader): Promise<ContainerHeader> {
  const canonBox = await findBox(reader, await findMovieBox(reader), ['uuid']);
  const boxes = await listBoxes(reader, skipBytes(canonBox, UUID_LENGTH), 'CMT4');
  async function readDirectory(type: string): Promise<Ifd | undefined> {
    const box = boxes.find((candidate) => candidate.type === type);
    return box && readFirstIfd(reader, box.offset).catch(ignoreMalformedData);
  }
  const directories = {
    primary: await readDirectory('CMT1'),
    exif: await readDirectory('CMT2'),
    gps: await readDirectory('CMT4'),
  };
  return {
    directories,
    size: await readSize(reader, directories.primary, TIFF_TAGS.imageWidth, TIFF_TAGS.imageHeight),
  };
}

async function findScreenPreview(reader: ByteReader): Promise<ByteRange | undefined> {
  for (const box of await listBoxes(reader, { offset: 0, length: reader.size }, 'mdat')) {
    const isPreview =
      box.type === 'uuid' && (await reader.readText(box.offset, 4)) === PREVIEW_UUID_PREFIX;
    if (isPreview) return skipBytes(box, PREVIEW_JPEG_OFFSET);
  }
  return undefined;
}

/** The only sample of the first track. */
async function findFullSizePreview(reader: ByteReader): Promise<ByteRange> {
  const sampleTable = await findBox(reader, await findMovieBox(reader), [
    'trak',
    'mdia',
    'minf',
    'stbl',
  ]);
  const readField = async (type: string, position: number, byteLength: number): Promise<number> => {
    const { offset } = await findBox(reader, sampleTable, [type]);
    return new FieldCursor(await reader.readView(offset + position, byteLength)).readInteger(
      byteLength,
    );
  };
  const commonSampleLength = await readField('stsz', 4, 4);
  return {
    offset: await readField('co64', 8, 8),
    length: commonSampleLength || (await readField('stsz', 12, 4)),
  };
}

async function listCr3Previews(reader: ByteReader): Promise<EmbeddedPreview[]> {
  const ranges = [
    await findScreenPreview(reader).catch(ignoreMalformedData),
    await findFullSizePreview(reader).catch(ignoreMalformedData),
  ];
  return inspectJpegPreviews(
    reader,
    ranges.filter((range) => range !== undefined),
  );
}

export const cr3Format: ContainerFormat = {
  signature: /^[^]{4}ftypcrx /,
  readHeader: readCr3Header,
  listPreviews: listCr3Previews,
};
