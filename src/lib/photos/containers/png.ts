import { ignoreMalformedData, type ByteReader } from '../byteReader';
import { readExifDirectories } from './tiff';
import type { ContainerFormat, ContainerHeader } from './types';

const FIRST_CHUNK_OFFSET = 8;
/** The length, type and checksum of a chunk. */
const CHUNK_OVERHEAD = 12;
const TAIL_LENGTH = 8 * 1024;

/** Some encoders write `eXIf` after the pixels, whose many chunks would each cost a request. */
async function findTrailingExifOffset(reader: ByteReader): Promise<number | undefined> {
  const tailOffset = Math.max(0, reader.size - TAIL_LENGTH);
  const typeIndex = (await reader.readText(tailOffset, reader.size - tailOffset)).search(
    /eXIf(II|MM)/,
  );
  return typeIndex < 0 ? undefined : tailOffset + typeIndex + 4;
}

async function findExifOffset(reader: ByteReader): Promise<number | undefined> {
  let offset = FIRST_CHUNK_OFFSET;
  for (;;) {
    const type = await reader.readText(offset + 4, 4);
    if (type === 'eXIf') return offset + 8;
    if (type === 'IDAT') return findTrailingExifOffset(reader);
    offset += CHUNK_OVERHEAD + (await reader.readView(offset, 4)).getUint32(0);
  }
}

async function readPngHeader(reader: ByteReader): Promise<ContainerHeader> {
  const imageHeader = await reader.readView(FIRST_CHUNK_OFFSET + 8, 8);
  const exifOffset = await findExifOffset(reader).catch(ignoreMalformedData);
  return {
    size: { width: imageHeader.getUint32(0), height: imageHeader.getUint32(4) },
    directories:
      exifOffset === undefined ? undefined : await readExifDirectories(reader, exifOffset),
  };
}

export const pngFormat: ContainerFormat = {
  signature: /^\x89PNG/,
  readHeader: readPngHeader,
  listPreviews: async () => [],
};
