import { concatenateBytes, encodeAscii } from '../../../src/lib/photos/byteReader';
import { encodeBox } from '../../../src/lib/photos/containers/isoBoxes';
import type { ImageSize } from '../../../src/platform/imaging';
import { buildExifBlock } from './exifFixture';
import {
  encodeUint16s,
  encodeUint32s,
  FULL_SIZE,
  SMALL_PREVIEW_SIZE,
  type FixtureOptions,
} from './sharedParts';

export const HEIC_THUMBNAIL_DATA = new Uint8Array(encodeAscii('the HEVC data of the thumbnail'));
const VERSION_0 = [0, 0, 0, 0];

function encodeItemInfo(id: number, type: string): Uint8Array {
  return encodeBox('infe', [2, 0, 0, 0], encodeUint16s(id, 0), encodeAscii(`${type}\0`));
}

function encodeImageSize({ width, height }: ImageSize): Uint8Array {
  return encodeBox('ispe', VERSION_0, encodeUint32s(width, height));
}

/** An image (item 1), its thumbnail (2) and, at the end, EXIF (3). The pixels do not decode. */
export async function buildHeic(options: FixtureOptions = {}): Promise<Uint8Array> {
  const exifItem = concatenateBytes([
    encodeUint32s(6),
    encodeAscii('Exif\0\0'),
    buildExifBlock(options),
  ]);
  const itemData = [new Uint8Array(options.imageDataLength ?? 16), HEIC_THUMBNAIL_DATA, exifItem];

  function encodeHeader(dataOffset: number): Uint8Array {
    let offset = dataOffset;
    const locations = itemData.flatMap(({ length }, index) => {
      offset += length;
      return [...encodeUint16s(index + 1, 0, 1), ...encodeUint32s(offset - length, length)];
    });
    return concatenateBytes([
      encodeBox('ftyp', encodeAscii('heic'), VERSION_0, encodeAscii('mif1heic')),
      encodeBox(
        'meta',
        VERSION_0,
        encodeBox('hdlr', VERSION_0, VERSION_0, encodeAscii('pict'), new Uint8Array(13)),
        encodeBox('pitm', VERSION_0, encodeUint16s(1)),
        encodeBox(
          'iinf',
          VERSION_0,
          encodeUint16s(3),
          encodeItemInfo(1, 'hvc1'),
          encodeItemInfo(2, 'hvc1'),
          encodeItemInfo(3, 'Exif'),
        ),
        encodeBox(
          'iref',
          VERSION_0,
          encodeBox('thmb', encodeUint16s(2, 1, 1)),
          encodeBox('cdsc', encodeUint16s(3, 1, 1)),
        ),
        encodeBox(
          'iprp',
          encodeBox('ipco', encodeImageSize(SMALL_PREVIEW_SIZE), encodeImageSize(FULL_SIZE)),
          encodeBox(
            'ipma',
            VERSION_0,
            encodeUint32s(2),
            encodeUint16s(1),
            [1, 2],
            encodeUint16s(2),
            [1, 1],
          ),
        ),
        encodeBox('iloc', VERSION_0, [0x44, 0], encodeUint16s(3), locations),
      ),
    ]);
  }

  return concatenateBytes([
    encodeHeader(encodeHeader(0).length + 8),
    encodeBox('mdat', ...itemData),
  ]);
}
