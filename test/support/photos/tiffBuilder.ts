import { concatenateBytes, encodeAscii, encodeInteger } from '../../../src/lib/photos/byteReader';
import { encodeIfd, type TiffField } from '../../../src/lib/photos/exifBlock';

/** A number is a LONG and a string ASCII. `data` and `directories` are stored as offsets. */
export type TiffValue =
  | number
  | string
  | { shorts: number[] }
  | { rationals: [numerator: number, denominator: number][] }
  | { bytes: Uint8Array }
  | { data: Uint8Array }
  | { directories: TiffDirectory[] };

export type TiffDirectory = Record<number, TiffValue | undefined>;

export interface TiffOptions {
  isLittleEndian?: boolean;
  magicNumber?: number;
  /** Unused bytes between the header and everything else. */
  paddingLength?: number;
}

const TYPES = { ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 };

/** Writes children before their parent after `startOffset` bytes, so the root comes last. */
export function encodeDirectoryTree(
  root: TiffDirectory,
  startOffset: number,
  isLittleEndian: boolean,
): { body: Uint8Array; rootOffset: number } {
  const parts: Uint8Array[] = [];
  let endOffset = startOffset;
  const encodeAll = (values: number[], length: number): number[] =>
    values.flatMap((value) => encodeInteger(value, length, isLittleEndian));

  function appendBytes(bytes: Uint8Array): number {
    parts.push(bytes);
    endOffset += bytes.length;
    return endOffset - bytes.length;
  }

  function encodeLongs(values: number[]): Omit<TiffField, 'tag'> {
    return { type: TYPES.long, count: values.length, value: encodeAll(values, 4) };
  }

  function encodeValue(value: TiffValue): Omit<TiffField, 'tag'> {
    if (typeof value === 'number') return encodeLongs([value]);
    if (typeof value === 'string')
      return { type: TYPES.ascii, count: value.length + 1, value: encodeAscii(`${value}\0`) };
    if ('shorts' in value)
      return { type: TYPES.short, count: value.shorts.length, value: encodeAll(value.shorts, 2) };
    if ('rationals' in value)
      return {
        type: TYPES.rational,
        count: value.rationals.length,
        value: encodeAll(value.rationals.flat(), 4),
      };
    if ('bytes' in value)
      return { type: TYPES.undefined, count: value.bytes.length, value: value.bytes };
    return encodeLongs(
      'data' in value ? [appendBytes(value.data)] : value.directories.map(appendDirectory),
    );
  }

  function appendDirectory(directory: TiffDirectory): number {
    const fields = Object.entries(directory).flatMap(([tag, value]) =>
      value === undefined ? [] : [{ tag: Number(tag), ...encodeValue(value) }],
    );
    return appendBytes(encodeIfd(fields, endOffset, isLittleEndian));
  }

  const rootOffset = appendDirectory(root);
  return { body: concatenateBytes(parts), rootOffset };
}

export function buildTiff(
  root: TiffDirectory,
  { isLittleEndian = true, magicNumber = 42, paddingLength = 0 }: TiffOptions = {},
): Uint8Array {
  const { body, rootOffset } = encodeDirectoryTree(root, 8 + paddingLength, isLittleEndian);
  return concatenateBytes([
    encodeAscii(isLittleEndian ? 'II' : 'MM'),
    encodeInteger(magicNumber, 2, isLittleEndian),
    encodeInteger(rootOffset, 4, isLittleEndian),
    new Uint8Array(paddingLength),
    body,
  ]);
}
