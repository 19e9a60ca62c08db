import type { ByteRange } from '../../../platform/smb';
import { concatenateBytes, encodeAscii, encodeInteger, type ByteReader } from '../byteReader';

export const BOX_HEADER_LENGTH = 8;
/** The version and flags that start the payload of a full box. */
export const FULL_BOX_PREFIX_LENGTH = 4;

/** A box of the ISO base media file format. `offset` and `length` are those of its payload. */
export interface Box extends ByteRange {
  type: string;
}

/** Reads consecutive big-endian integers. */
export class FieldCursor {
  private position = 0;

  constructor(private readonly view: DataView) {}

  readInteger(byteLength: number): number {
    let value = 0;
    for (let index = 0; index < byteLength; index += 1)
      value = value * 256 + this.view.getUint8(this.position++);
    return value;
  }
}

export async function openFullBox(
  reader: ByteReader,
  box: Box,
): Promise<{ version: number; flags: number; cursor: FieldCursor }> {
  const cursor = new FieldCursor(await reader.readView(box.offset, box.length));
  return { version: cursor.readInteger(1), flags: cursor.readInteger(3), cursor };
}

async function readBox(reader: ByteReader, offset: number, parentEnd: number): Promise<Box> {
  const declaredLength = (await reader.readView(offset, BOX_HEADER_LENGTH)).getUint32(0);
  const type = await reader.readText(offset + 4, 4);
  const hasLongLength = declaredLength === 1;
  const headerLength = hasLongLength ? BOX_HEADER_LENGTH + 8 : BOX_HEADER_LENGTH;
  const boxLength = hasLongLength
    ? new FieldCursor(await reader.readView(offset + BOX_HEADER_LENGTH, 8)).readInteger(8)
    : declaredLength || parentEnd - offset;
  if (boxLength < headerLength)
    throw new RangeError(`boxLength ${boxLength} at offset ${offset} is too small`);
  return { type, offset: offset + headerLength, length: boxLength - headerLength };
}

/** Lists the boxes in `parent`, and reads nothing past the first one of `lastType`. */
export async function listBoxes(
  reader: ByteReader,
  parent: ByteRange,
  lastType?: string,
): Promise<Box[]> {
  const boxes: Box[] = [];
  const parentEnd = parent.offset + parent.length;
  for (let offset = parent.offset; offset + BOX_HEADER_LENGTH <= parentEnd;) {
    const box = await readBox(reader, offset, parentEnd);
    boxes.push(box);
    if (box.type === lastType) break;
    offset = box.offset + box.length;
  }
  return boxes;
}

/** Descends from `parent` through the first box of each type in `path`. */
export async function findBox(
  reader: ByteReader,
  parent: ByteRange,
  path: string[],
): Promise<ByteRange> {
  let current = parent;
  for (const type of path) current = getBox(await listBoxes(reader, current, type), type);
  return current;
}

export function getBox(boxes: Box[], type: string): Box {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new RangeError(`no box of type ${type}`);
  return box;
}

export function skipBytes({ offset, length }: ByteRange, byteCount: number): ByteRange {
  return { offset: offset + byteCount, length: length - byteCount };
}

export function encodeBox(type: string, ...parts: ArrayLike<number>[]): Uint8Array {
  const payload = concatenateBytes(parts);
  return concatenateBytes([
    encodeInteger(BOX_HEADER_LENGTH + payload.length, 4),
    encodeAscii(type),
    payload,
  ]);
}
