import type { ImageSize } from '../../../platform/imaging';
import {
  concatenateBytes,
  encodeAscii,
  encodeInteger,
  ignoreMalformedData,
  type ByteReader,
} from '../byteReader';
import { readHeifItems, type HeifItems, type HeifProperty } from './heifItems';
import { BOX_HEADER_LENGTH, encodeBox, FULL_BOX_PREFIX_LENGTH, getBox } from './isoBoxes';
import { readExifDirectories, type ExifDirectories } from './tiff';
import type { ContainerFormat, ContainerHeader, EmbeddedPreview } from './types';

const MAX_THUMBNAIL_LENGTH = 1024 * 1024;
const MAX_PROPERTY_COUNT = 16;
const VERSION_0 = [0, 0, 0, 0];
const VERSION_2 = [2, 0, 0, 0];
const ITEM_ID = encodeInteger(1, 2);

async function readItemSize(
  reader: ByteReader,
  properties: HeifProperty[] = [],
): Promise<ImageSize> {
  const view = await reader.readView(getBox(properties, 'ispe').offset + FULL_BOX_PREFIX_LENGTH, 8);
  return { width: view.getUint32(0), height: view.getUint32(4) };
}

/** The item may be anywhere in the file. It starts with the offset of its TIFF header. */
async function readExifItem(
  reader: ByteReader,
  { types, locations }: HeifItems,
): Promise<ExifDirectories | undefined> {
  const [exifId] = [...types].find(([, type]) => type === 'Exif') ?? [];
  const location = exifId === undefined ? undefined : locations.get(exifId);
  if (!location) return undefined;
  const headerOffset = (await reader.readView(location.offset, 4)).getUint32(0);
  return readExifDirectories(reader, location.offset + 4 + headerOffset);
}

async function readHeifHeader(reader: ByteReader): Promise<ContainerHeader> {
  const items = await readHeifItems(reader);
  return {
    size: await readItemSize(reader, items.properties.get(items.primaryId)).catch(
      ignoreMalformedData,
    ),
    directories: await readExifItem(reader, items).catch(ignoreMalformedData),
  };
}

/** Describes the rotation and mirroring of an item, for comparison with another. */
async function readTransform(reader: ByteReader, properties: HeifProperty[] = []): Promise<string> {
  let transform = '';
  for (const { type, offset } of properties.filter(
    ({ type }) => type === 'irot' || type === 'imir',
  )) {
    const value = (await reader.readView(offset, 1)).getUint8(0);
    if (type === 'imir' || value !== 0) transform += `${type}${value}`;
  }
  return transform;
}

/** Everything in a single-image HEIC file that precedes its `dataLength` bytes of HEVC data. */
function encodeHeifHeader(
  properties: { box: Uint8Array; isEssential: boolean }[],
  dataLength: number,
): Uint8Array {
  const associations = properties.map(
    ({ isEssential }, index) => (isEssential ? 0x80 : 0) | (index + 1),
  );
  const encodeWithDataOffset = (dataOffset: number): Uint8Array =>
    concatenateBytes([
      encodeBox('ftyp', encodeAscii('heic'), VERSION_0, encodeAscii('mif1heic')),
      encodeBox(
        'meta',
        VERSION_0,
        encodeBox('hdlr', VERSION_0, encodeInteger(0, 4), encodeAscii('pict'), new Uint8Array(13)),
        encodeBox('pitm', VERSION_0, ITEM_ID),
        encodeBox(
          'iinf',
          VERSION_0,
          encodeInteger(1, 2),
          encodeBox('infe', VERSION_2, ITEM_ID, [0, 0], encodeAscii('hvc1\0')),
        ),
        encodeBox(
          'iprp',
          encodeBox('ipco', ...properties.map(({ box }) => box)),
          encodeBox(
            'ipma',
            VERSION_0,
            encodeInteger(1, 4),
            ITEM_ID,
            [associations.length],
            associations,
          ),
        ),
        // Offsets and lengths of 4 bytes; one item, in this file, with one extent.
        encodeBox(
          'iloc',
          VERSION_0,
          [0x44, 0],
          encodeInteger(1, 2),
          ITEM_ID,
          [0, 0],
          encodeInteger(1, 2),
          encodeInteger(dataOffset, 4),
          encodeInteger(dataLength, 4),
        ),
      ),
      encodeInteger(BOX_HEADER_LENGTH + dataLength, 4),
      encodeAscii('mdat'),
    ]);
  return encodeWithDataOffset(encodeWithDataOffset(0).length);
}

async function readThumbnail(
  reader: ByteReader,
  items: HeifItems,
  id: number,
): Promise<EmbeddedPreview | undefined> {
  const range = items.locations.get(id);
  const properties = items.properties.get(id) ?? [];
  if (items.types.get(id) !== 'hvc1' || !range || properties.length > MAX_PROPERTY_COUNT)
    return undefined;
  if (
    range.length === 0 ||
    range.length > MAX_THUMBNAIL_LENGTH ||
    range.offset + range.length > reader.size
  )
    return undefined;
  const primaryTransform = await readTransform(reader, items.properties.get(items.primaryId));
  if ((await readTransform(reader, properties)) !== primaryTransform) return undefined;

  const encodedProperties = [];
  for (const { type, offset, length, isEssential } of properties) {
    encodedProperties.push({
      box: encodeBox(type, await reader.readBytes(offset, length)),
      isEssential,
    });
  }
  const heifHeader = encodeHeifHeader(encodedProperties, range.length);
  return { ...(await readItemSize(reader, properties)), range, isSelfOriented: true, heifHeader };
}

async function listHeifPreviews(reader: ByteReader): Promise<EmbeddedPreview[]> {
  const items = await readHeifItems(reader);
  const previews: EmbeddedPreview[] = [];
  for (const id of items.thumbnailIds) {
    const preview = await readThumbnail(reader, items, id);
    if (preview) previews.push(preview);
  }
  return previews;
}

export const heifFormat: ContainerFormat = {
  signature: /^[^]{4}ftyp/,
  readHeader: readHeifHeader,
  listPreviews: listHeifPreviews,
};
