import type { ImageSize } from '../../../platform/imaging';
import type { ByteRange } from '../../../platform/smb';
import { ignoreMalformedData, type ByteReader } from '../byteReader';
import { inspectJpegPreviews, readJpegHeader } from './jpeg';
import type { ContainerFormat, ContainerHeader } from './types';

const JPEG_POINTER_OFFSET = 84;
const DIRECTORY_POINTER_OFFSET = 92;
const CROPPED_SIZE_TAG = 0x0111;

async function readPointer(reader: ByteReader, pointerOffset: number): Promise<ByteRange> {
  const pointer = await reader.readView(pointerOffset, 8);
  return { offset: pointer.getUint32(0), length: pointer.getUint32(4) };
}

async function readSensorSize(reader: ByteReader): Promise<ImageSize | undefined> {
  const directory = await readPointer(reader, DIRECTORY_POINTER_OFFSET);
  let offset = directory.offset + 4;
  while (offset < directory.offset + directory.length) {
    const record = await reader.readView(offset, 8);
    if (record.getUint16(0) === CROPPED_SIZE_TAG)
      return { height: record.getUint16(4), width: record.getUint16(6) };
    offset += 4 + record.getUint16(2);
  }
  return undefined;
}

/** A RAF file keeps its EXIF data in its preview. */
async function readRafHeader(reader: ByteReader): Promise<ContainerHeader> {
  const jpegHeader = await readJpegHeader(
    reader,
    (await readPointer(reader, JPEG_POINTER_OFFSET)).offset,
  );
  const sensorSize = await readSensorSize(reader).catch(ignoreMalformedData);
  return { ...jpegHeader, size: sensorSize ?? jpegHeader.size };
}

export const rafFormat: ContainerFormat = {
  signature: /^FUJIFILM/,
  readHeader: readRafHeader,
  listPreviews: async (reader) =>
    inspectJpegPreviews(reader, [await readPointer(reader, JPEG_POINTER_OFFSET)]),
};
