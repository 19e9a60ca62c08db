import type { SmbFileInfo } from '../../src/platform/smb';

export const CHUNK_SIZE = 1024 * 1024;
const PATTERN_MODULUS = 251;
/** Shared by every padded chunk, so that a multi-gigabyte demo download needs no memory. */
const ZERO_CHUNK = new Uint8Array(CHUNK_SIZE);

/**
 * With neither `content` nor `url`, the bytes are a pattern derived from offset and `modifiedAt`.
 * Otherwise zeros pad the content to `size`.
 */
export interface FakeFile extends SmbFileInfo {
  content?: Uint8Array;
  /** Fetched into `content` on the first read. */
  url?: string;
}

export async function readFakeFile(
  file: FakeFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const byteCount = Math.max(0, Math.min(length, file.size - offset));
  if (file.url !== undefined) {
    file.content ??= new Uint8Array(await (await fetch(file.url)).arrayBuffer());
  }
  if (file.content && offset >= file.content.length && byteCount === CHUNK_SIZE) return ZERO_CHUNK;

  const bytes = new Uint8Array(byteCount);
  if (file.content) {
    bytes.set(file.content.subarray(offset, offset + byteCount));
    return bytes;
  }
  const firstValue = (offset + file.modifiedAt) % PATTERN_MODULUS;
  for (let index = 0; index < byteCount; index += 1) {
    bytes[index] = (firstValue + index) % PATTERN_MODULUS;
  }
  return bytes;
}
