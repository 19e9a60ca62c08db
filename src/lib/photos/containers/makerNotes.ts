import type { ByteRange } from '../../../platform/smb';
import type { ByteReader } from '../byteReader';
import {
  readChildIfd,
  readDataRanges,
  readFirstIfd,
  readIfd,
  TIFF_TAGS,
  type ExifDirectories,
  type Ifd,
} from './tiff';

/** A field that is read as the standard EXIF `tag` when the camera did not write that one. */
interface FallbackField {
  tag: number;
  ifd: Ifd | undefined;
  makerTag: number;
}

interface MakerNote {
  maker: 'canon' | 'nikon' | 'olympus';
  ifd: Ifd;
}

const LENS_MODEL_TAG = 0xa434;
const LENS_SPECIFICATION_TAG = 0xa432;
const ISO_TAG = 0x8827;
const CANON_TAGS = { lensModel: 0x0095 };
const NIKON_TAGS = { iso: 0x0002, previewIfd: 0x0011, lens: 0x0084 };
const OLYMPUS_TAGS = {
  equipmentIfd: 0x2010,
  lensModel: 0x0203,
  settingsIfd: 0x2020,
  previewOffset: 0x0101,
  previewLength: 0x0102,
};

async function readMakerNote(
  reader: ByteReader,
  { primary, exif }: ExifDirectories,
): Promise<MakerNote | undefined> {
  const offset = exif?.entries.get(TIFF_TAGS.makerNote)?.offset;
  if (!exif || offset === undefined) return undefined;
  const signature = await reader.readText(offset, 14);
  if (signature.startsWith('Nikon\0\x02'))
    return { maker: 'nikon', ifd: await readFirstIfd(reader, offset + 10) };
  if (signature.startsWith('OLYMP\0'))
    return { maker: 'olympus', ifd: await readIfd(reader, exif, offset + 8) };

  const [olympusHeader] = /^(OLYMPUS\0|OM SYSTEM\0\0\0)(II|MM)/.exec(signature) ?? [];
  if (olympusHeader) {
    const origin = { baseOffset: offset, isLittleEndian: olympusHeader.endsWith('II') };
    return {
      maker: 'olympus',
      ifd: await readIfd(reader, origin, offset + olympusHeader.length + 2),
    };
  }
  const make = primary?.entries.get(TIFF_TAGS.make);
  const isCanon = make !== undefined && (await reader.readText(make.offset, 5)) === 'Canon';
  return isCanon ? { maker: 'canon', ifd: await readIfd(reader, exif, offset) } : undefined;
}

export async function listFallbackFields(
  reader: ByteReader,
  directories: ExifDirectories,
): Promise<FallbackField[]> {
  const entries = directories.exif?.entries;
  if (entries?.has(LENS_MODEL_TAG) && entries.has(ISO_TAG)) return [];
  const makerNote = await readMakerNote(reader, directories);
  if (!makerNote) return [];
  const { maker, ifd } = makerNote;
  switch (maker) {
    case 'canon':
      return [{ tag: LENS_MODEL_TAG, ifd, makerTag: CANON_TAGS.lensModel }];
    case 'nikon':
      return [
        { tag: LENS_SPECIFICATION_TAG, ifd, makerTag: NIKON_TAGS.lens },
        { tag: ISO_TAG, ifd, makerTag: NIKON_TAGS.iso },
      ];
    case 'olympus':
      return [
        {
          tag: LENS_MODEL_TAG,
          ifd: await readChildIfd(reader, ifd, OLYMPUS_TAGS.equipmentIfd),
          makerTag: OLYMPUS_TAGS.lensModel,
        },
      ];
  }
}

/** ORF keeps its only preview in the maker note, and NEF a small one. */
export async function listMakerNotePreviews(
  reader: ByteReader,
  directories: ExifDirectories,
): Promise<ByteRange[]> {
  const makerNote = await readMakerNote(reader, directories);
  if (makerNote?.maker === 'nikon') {
    const previewIfd = await readChildIfd(reader, makerNote.ifd, NIKON_TAGS.previewIfd);
    return readDataRanges(reader, previewIfd, TIFF_TAGS.jpegOffset, TIFF_TAGS.jpegLength);
  }
  if (makerNote?.maker === 'olympus') {
    const settingsIfd = await readChildIfd(reader, makerNote.ifd, OLYMPUS_TAGS.settingsIfd);
    return readDataRanges(
      reader,
      settingsIfd,
      OLYMPUS_TAGS.previewOffset,
      OLYMPUS_TAGS.previewLength,
    );
  }
  return [];
}
