import type { ImageSize } from '../../../platform/imaging';
import type { ByteRange } from '../../../platform/smb';
import type { ByteReader } from '../byteReader';
import type { ExifDirectories } from './tiff';

export interface ContainerHeader {
  /** Of the main image, as stored. */
  size?: ImageSize;
  directories?: ExifDirectories;
}

/** A smaller copy of the photo inside its file. */
export interface EmbeddedPreview extends ImageSize {
  range: ByteRange;
  /** Whether a decoder shows it upright without the orientation of its container. */
  isSelfOriented: boolean;
  /** For a HEIF thumbnail, the bytes that make a complete file when `range` follows them. */
  heifHeader?: Uint8Array;
}

/** Both functions may reject with a `RangeError` for a truncated or corrupt file. */
export interface ContainerFormat {
  /** Matches the first 12 bytes, read as one character a byte. */
  signature: RegExp;
  readHeader(reader: ByteReader): Promise<ContainerHeader>;
  listPreviews(reader: ByteReader): Promise<EmbeddedPreview[]>;
}
