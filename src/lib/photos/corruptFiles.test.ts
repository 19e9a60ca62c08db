import fc from 'fast-check';
import {
  buildMultiPictureJpeg,
  createMemorySource,
  PHOTO_BUILDERS,
} from '../../../test/support/photos/photoFixtures';
import { buildTiff } from '../../../test/support/photos/tiffBuilder';
import { concatenateBytes, encodeAscii, READ_LIMITS } from './byteReader';
import { readPhotoContents } from './photoFile';

const PARAMETERS = { seed: 20240305, numRuns: 150 };
const { jpeg: _jpeg, heif: _heif, ...distinctBuilders } = PHOTO_BUILDERS;
const BUILDERS = { ...distinctBuilders, 'multi-picture': () => buildMultiPictureJpeg(0x010001) };
/** The fixtures keep their structures this close to one of their ends. */
const STRUCTURE_LENGTH = 900;

async function expectBoundedParse(bytes: Uint8Array) {
  const source = createMemorySource(bytes);
  const { metadata, previews } = await readPhotoContents(source);

  expect(source.requestedLengths.length).toBeLessThanOrEqual(READ_LIMITS.fetchCount);
  expect(source.requestedLengths.reduce((sum, length) => sum + length, 0)).toBeLessThanOrEqual(
    READ_LIMITS.fetchedByteCount,
  );
  const isStorable = (value: unknown) =>
    value === null || typeof value === 'string' || Number.isFinite(value);
  expect(Object.values(metadata).filter((value) => !isStorable(value))).toEqual([]);
  expect(
    previews.filter(({ range }) => range.length <= 0 || range.offset + range.length > bytes.length),
  ).toEqual([]);
}

function createOffsetArbitrary(size: number) {
  const distance = fc.nat(Math.min(STRUCTURE_LENGTH, size - 1));
  return fc.oneof(
    distance,
    distance.map((value) => size - 1 - value),
    fc.nat(size - 1),
  );
}

describe.each(Object.entries(BUILDERS))('the %s parser', (_name, buildPhoto) => {
  it('ends within its limits on any truncation', async () => {
    const photo = await buildPhoto();
    await fc.assert(
      fc.asyncProperty(createOffsetArbitrary(photo.length), (length) =>
        expectBoundedParse(photo.subarray(0, length)),
      ),
      PARAMETERS,
    );
  });

  it('ends within its limits on any corruption', async () => {
    const photo = await buildPhoto();
    const value = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0xff), fc.nat(0xff));
    const overwrites = fc.array(
      fc.tuple(createOffsetArbitrary(photo.length), fc.integer({ min: 1, max: 4 }), value),
      { minLength: 1, maxLength: 12 },
    );
    const property = fc.asyncProperty(overwrites, (changes) => {
      const corrupted = photo.slice();
      for (const [offset, length, byte] of changes) corrupted.fill(byte, offset, offset + length);
      return expectBoundedParse(corrupted);
    });
    await fc.assert(property, PARAMETERS);
  });
});

it.each([
  ['JPEG', '\xff\xd8'],
  ['PNG', '\x89PNG'],
  ['RAF', `${'FUJIFILM'.padEnd(92, '\0')}\0\0\0\x80\xff\xff\xff\xff`],
])('stops early in a large %s file of zeros', (_name, signature) =>
  expectBoundedParse(concatenateBytes([encodeAscii(signature), new Uint8Array(20_000_000)])),
);

it('ends a cycle of TIFF directories', () => expectBoundedParse(buildTiff({ 0x014a: 8 })));
