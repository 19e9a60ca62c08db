import { ByteReader, ignoreMalformedData, type ByteSource } from './byteReader';
import { cr3Format } from './containers/cr3';
import { heifFormat } from './containers/heif';
import { jpegFormat } from './containers/jpeg';
import { pngFormat } from './containers/png';
import { rafFormat } from './containers/raf';
import { tiffRawFormat } from './containers/tiffRaw';
import type { ContainerFormat, EmbeddedPreview } from './containers/types';
import { extractExifBlock } from './exifBlock';
import { decodeExifBlock, type ExifMetadata } from './exifMetadata';

export interface PhotoMetadata extends ExifMetadata {
  /** As stored, before `orientation` is applied. */
  width: number | null;
  height: number | null;
}

export interface PhotoContents {
  metadata: PhotoMetadata;
  previews: EmbeddedPreview[];
}

/** CR3 precedes HEIF, whose signature it also matches. */
const FORMATS = [jpegFormat, pngFormat, rafFormat, cr3Format, heifFormat, tiffRawFormat];
const SIGNATURE_LENGTH = 12;

/** By content, because apps save HEIC and PNG files under the extension `jpg`. */
async function detectFormat(reader: ByteReader): Promise<ContainerFormat | undefined> {
  const signature = await reader.readText(0, SIGNATURE_LENGTH).catch(ignoreMalformedData);
  return FORMATS.find((format) => format.signature.test(signature ?? ''));
}

async function readMetadata(
  reader: ByteReader,
  format: ContainerFormat | undefined,
): Promise<PhotoMetadata> {
  const { size, directories = {} } =
    (await format?.readHeader(reader).catch(ignoreMalformedData)) ?? {};
  const exifMetadata = decodeExifBlock(await extractExifBlock(reader, directories));
  return { ...exifMetadata, width: size?.width || null, height: size?.height || null };
}

/** Whatever a truncated, corrupt or unknown file lacks is null. Rejects only when a read does. */
export async function readPhotoMetadata(source: ByteSource): Promise<PhotoMetadata> {
  const reader = new ByteReader(source);
  return readMetadata(reader, await detectFormat(reader));
}

/** Like `readPhotoMetadata`, and also locates the embedded previews. */
export async function readPhotoContents(source: ByteSource): Promise<PhotoContents> {
  const reader = new ByteReader(source);
  const format = await detectFormat(reader);
  const metadata = await readMetadata(reader, format);
  return {
    metadata,
    previews: (await format?.listPreviews(reader).catch(ignoreMalformedData)) ?? [],
  };
}
