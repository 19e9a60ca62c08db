export interface ByteSource {
  size: number;
  /** Shorter than `length` only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

/** Holds the whole header of most photos. */
const FIRST_FETCH_LENGTH = 32 * 1024;
const MIN_FETCH_LENGTH = 16 * 1024;
/** A fetch starts at a multiple of this, because related data often lies just before an offset. */
const FETCH_ALIGNMENT = 8 * 1024;

/** No file, however it is corrupted, costs more than this to parse. */
export const READ_LIMITS = {
  fetchCount: 256,
  fetchedByteCount: 2 * 1024 * 1024,
  readCount: 20_000,
};

/**
 * Random access to a remote file through a few cached range requests. Like `DataView`, it throws a
 * `RangeError` for a read outside the file, and it does so too once `READ_LIMITS` are reached.
 */
export class ByteReader {
  readonly size: number;
  private readonly chunks: { offset: number; bytes: Uint8Array }[] = [];
  private fetchedByteCount = 0;
  private readCount = 0;

  constructor(private readonly source: ByteSource) {
    this.size = source.size;
  }

  async readBytes(offset: number, length: number): Promise<Uint8Array> {
    this.readCount += 1;
    if (this.readCount > READ_LIMITS.readCount)
      throw new RangeError(`readCount exceeds ${READ_LIMITS.readCount}`);
    if (offset < 0 || length < 0 || offset + length > this.size) {
      throw new RangeError(`offset ${offset} with length ${length} is outside size ${this.size}`);
    }
    const chunk =
      this.chunks.find(
        (cached) =>
          cached.offset <= offset && offset + length <= cached.offset + cached.bytes.length,
      ) ?? (await this.fetchChunk(offset, length));
    const bytes = chunk.bytes.subarray(offset - chunk.offset, offset - chunk.offset + length);
    if (bytes.length < length)
      throw new RangeError(`the file ends before offset ${offset + length}`);
    return bytes;
  }

  async readView(offset: number, length: number): Promise<DataView> {
    const bytes = await this.readBytes(offset, length);
    return new DataView(bytes.buffer, bytes.byteOffset, length);
  }

  /** One character a byte, for signatures. */
  async readText(offset: number, length: number): Promise<string> {
    return String.fromCharCode(...(await this.readBytes(offset, length)));
  }

  private async fetchChunk(
    requiredOffset: number,
    requiredLength: number,
  ): Promise<{ offset: number; bytes: Uint8Array }> {
    const offset = requiredOffset - (requiredOffset % FETCH_ALIGNMENT);
    const minLength = requiredOffset + requiredLength - offset;
    const preferredLength = this.chunks.length === 0 ? FIRST_FETCH_LENGTH : MIN_FETCH_LENGTH;
    const length = Math.min(Math.max(minLength, preferredLength), this.size - offset);
    if (
      this.chunks.length >= READ_LIMITS.fetchCount ||
      this.fetchedByteCount + length > READ_LIMITS.fetchedByteCount
    ) {
      throw new RangeError(`a fetch of length ${length} exceeds READ_LIMITS`);
    }
    this.fetchedByteCount += length;
    const chunk = { offset, bytes: await this.source.readRange(offset, length) };
    this.chunks.push(chunk);
    return chunk;
  }
}

/** For `catch`: a truncated or corrupt structure counts as absent, and a network error passes. */
export function ignoreMalformedData(error: unknown): undefined {
  if (error instanceof RangeError) return undefined;
  throw error;
}

export function concatenateBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeInteger(value: number, byteLength: number, isLittleEndian = false): number[] {
  const bytes = Array.from(
    { length: byteLength },
    (_, index) => Math.floor(value / 256 ** index) % 256,
  );
  return isLittleEndian ? bytes : bytes.reverse();
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}
