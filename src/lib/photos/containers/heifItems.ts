import type { ByteRange } from '../../../platform/smb';
import type { ByteReader } from '../byteReader';
import {
  findBox,
  FULL_BOX_PREFIX_LENGTH,
  getBox,
  listBoxes,
  openFullBox,
  skipBytes,
  type Box,
  FieldCursor,
} from './isoBoxes';

export interface HeifProperty extends Box {
  isEssential: boolean;
}

export interface HeifItems {
  primaryId: number;
  types: Map<number, string>;
  /** Only items that are one contiguous range of the file. */
  locations: Map<number, ByteRange>;
  properties: Map<number, HeifProperty[]>;
  thumbnailIds: number[];
}

async function readTypes(reader: ByteReader, box: Box): Promise<HeifItems['types']> {
  const { version } = await openFullBox(reader, box);
  const types = new Map<number, string>();
  for (const entry of await listBoxes(
    reader,
    skipBytes(box, FULL_BOX_PREFIX_LENGTH + (version === 0 ? 2 : 4)),
  )) {
    const { version: entryVersion, cursor } = await openFullBox(reader, entry);
    const idLength = entryVersion < 3 ? 2 : 4;
    types.set(
      cursor.readInteger(idLength),
      await reader.readText(entry.offset + FULL_BOX_PREFIX_LENGTH + idLength + 2, 4),
    );
  }
  return types;
}

async function readLocations(reader: ByteReader, box: Box): Promise<HeifItems['locations']> {
  const { version, cursor } = await openFullBox(reader, box);
  const fieldLengths = cursor.readInteger(2);
  const offsetLength = fieldLengths >> 12;
  const lengthLength = (fieldLengths >> 8) & 0xf;
  const baseOffsetLength = (fieldLengths >> 4) & 0xf;
  const indexLength = version === 0 ? 0 : fieldLengths & 0xf;
  const idLength = version < 2 ? 2 : 4;
  const locations = new Map<number, ByteRange>();
  // Without a length field no extent is usable, and extents of no bytes would never end the loop.
  if (lengthLength === 0) return locations;

  for (let itemCount = cursor.readInteger(idLength); itemCount > 0; itemCount -= 1) {
    const id = cursor.readInteger(idLength);
    const constructionMethod = version === 0 ? 0 : cursor.readInteger(2) & 0xf;
    const dataReferenceIndex = cursor.readInteger(2);
    const baseOffset = cursor.readInteger(baseOffsetLength);
    const extentCount = cursor.readInteger(2);
    for (let index = 0; index < extentCount; index += 1) {
      cursor.readInteger(indexLength);
      const extent = {
        offset: baseOffset + cursor.readInteger(offsetLength),
        length: cursor.readInteger(lengthLength),
      };
      if (extentCount === 1 && constructionMethod === 0 && dataReferenceIndex === 0)
        locations.set(id, extent);
    }
  }
  return locations;
}

async function readProperties(reader: ByteReader, box: Box): Promise<HeifItems['properties']> {
  const children = await listBoxes(reader, box);
  const propertyBoxes = await listBoxes(reader, getBox(children, 'ipco'));
  const { version, flags, cursor } = await openFullBox(reader, getBox(children, 'ipma'));
  const associationLength = flags & 1 ? 2 : 1;
  const essentialBit = 1 << (associationLength * 8 - 1);
  const properties = new Map<number, HeifProperty[]>();
  for (let itemCount = cursor.readInteger(4); itemCount > 0; itemCount -= 1) {
    const id = cursor.readInteger(version === 0 ? 2 : 4);
    const associations = Array.from({ length: cursor.readInteger(1) }, () =>
      cursor.readInteger(associationLength),
    );
    const itemProperties = associations.flatMap((association) => {
      const propertyBox = propertyBoxes[(association & ~essentialBit) - 1];
      return propertyBox ? [{ ...propertyBox, isEssential: association >= essentialBit }] : [];
    });
    properties.set(id, itemProperties);
  }
  return properties;
}

async function readThumbnailIds(
  reader: ByteReader,
  box: Box | undefined,
  primaryId: number,
): Promise<number[]> {
  if (!box) return [];
  const idLength = (await openFullBox(reader, box)).version === 0 ? 2 : 4;
  const thumbnailIds: number[] = [];
  for (const reference of await listBoxes(reader, skipBytes(box, FULL_BOX_PREFIX_LENGTH))) {
    if (reference.type !== 'thmb') continue;
    const cursor = new FieldCursor(await reader.readView(reference.offset, reference.length));
    const thumbnailId = cursor.readInteger(idLength);
    const hasTarget = cursor.readInteger(2) > 0;
    if (hasTarget && cursor.readInteger(idLength) === primaryId) thumbnailIds.push(thumbnailId);
  }
  return thumbnailIds;
}

export async function readHeifItems(reader: ByteReader): Promise<HeifItems> {
  const metaBox = await findBox(reader, { offset: 0, length: reader.size }, ['meta']);
  // One request for the whole box, however many reads follow.
  await reader.readBytes(metaBox.offset, metaBox.length);
  const boxes = await listBoxes(reader, skipBytes(metaBox, FULL_BOX_PREFIX_LENGTH));
  const { version, cursor } = await openFullBox(reader, getBox(boxes, 'pitm'));
  const primaryId = cursor.readInteger(version === 0 ? 2 : 4);
  return {
    primaryId,
    types: await readTypes(reader, getBox(boxes, 'iinf')),
    locations: await readLocations(reader, getBox(boxes, 'iloc')),
    properties: await readProperties(reader, getBox(boxes, 'iprp')),
    thumbnailIds: await readThumbnailIds(
      reader,
      boxes.find(({ type }) => type === 'iref'),
      primaryId,
    ),
  };
}
