import { readUri } from '../../../dev/node/readUri';
import { createTestServices } from '../../../test/support/createTestServices';
import { buildHeic, HEIC_THUMBNAIL_DATA } from '../../../test/support/photos/heicFixture';
import {
  buildJpeg,
  buildMultiPictureJpeg,
  RAW_BUILDERS,
} from '../../../test/support/photos/photoFixtures';
import { inspectPicture } from '../../../test/support/photos/pictures';
import type { Rendition } from '../../lib/photos/previewChoice';

const IMAGE_DATA_LENGTH = 1_000_000;

async function createPhotoTest(path: string, content: Uint8Array) {
  const test = await createTestServices({ files: { [path]: { content } } });
  const getImage = (rendition: Rendition) =>
    test.services.photos.getImage(test.getRemoteFile(path), rendition, { priority: 'visible' });
  const inspectImage = async (rendition: Rendition) =>
    inspectPicture((await getImage(rendition)).uri);
  return { ...test, getImage, inspectImage };
}

it.each(Object.entries(RAW_BUILDERS))(
  'shows a portrait %s file upright in the grid and the viewer',
  async (extension, buildRaw) => {
    const { inspectImage } = await createPhotoTest(
      `shot.${extension}`,
      await buildRaw({ orientation: 6 }),
    );
    const thumbnail = await inspectImage('thumbnail');
    expect([thumbnail.redEdge, thumbnail.height / thumbnail.width]).toEqual(['top', 1.5]);
    expect(await inspectImage('screen')).toEqual({ width: 800, height: 1200, redEdge: 'top' });
  },
);

it.each([
  [1, 'left'],
  [3, 'right'],
  [8, 'bottom'],
])('turns a RAW preview by orientation %i', async (orientation, redEdge) => {
  const { inspectImage } = await createPhotoTest(
    'shot.nef',
    await RAW_BUILDERS.nef({ orientation }),
  );
  expect(await inspectImage('screen')).toMatchObject({ redEdge });
});

it('transfers only the preview of a RAW file', async () => {
  const { getImage, smb } = await createPhotoTest(
    'shot.cr3',
    await RAW_BUILDERS.cr3({ imageDataLength: IMAGE_DATA_LENGTH }),
  );
  const openStream = jest.spyOn(smb, 'openStream');
  await getImage('screen');
  expect((await openStream.mock.results[0].value).size).toBeLessThan(IMAGE_DATA_LENGTH / 10);
  expect(smb.streams.size).toBe(0);
});

it('downscales a JPEG without a preview once', async () => {
  const { inspectImage, getImage, smb } = await createPhotoTest(
    'shot.jpg',
    await buildJpeg({ orientation: 6 }),
  );
  expect(await inspectImage('thumbnail')).toEqual({ width: 320, height: 480, redEdge: 'top' });
  await getImage('thumbnail');
  expect(smb.countRequests('openStream')).toBe(1);
});

it('makes the thumbnail of a camera JPEG from its preview', async () => {
  const jpeg = await buildMultiPictureJpeg(0x010001, {
    orientation: 6,
    imageDataLength: IMAGE_DATA_LENGTH,
  });
  const { inspectImage } = await createPhotoTest('shot.jpg', jpeg);
  expect(await inspectImage('thumbnail')).toEqual({ width: 280, height: 420, redEdge: 'top' });
});

it('decodes the embedded thumbnail of a HEIC file first, and then the whole file', async () => {
  const heic = await buildHeic({ imageDataLength: IMAGE_DATA_LENGTH });
  const { getImage, adapters } = await createPhotoTest('shot.heic', heic);
  const decodedFiles: Buffer[] = [];
  adapters.imageResizer.resizeImage = async ({ sourceUri }) => {
    decodedFiles.push(await readUri(sourceUri));
    throw new Error('no HEVC decoder');
  };
  await getImage('thumbnail');
  expect([...decodedFiles[0].subarray(-HEIC_THUMBNAIL_DATA.length)]).toEqual([
    ...HEIC_THUMBNAIL_DATA,
  ]);
  expect(decodedFiles.map(({ length }) => length)).toEqual([expect.any(Number), heic.length]);
  expect(await adapters.files.listDirectory({ area: 'cache', path: 'thumbnails/0' })).toEqual([]);
});

it.each(['shot.jpg', 'shot.cr3'])('does not retry the truncated file %s', async (path) => {
  const content = path.endsWith('jpg') ? await buildJpeg() : await RAW_BUILDERS.cr3();
  const { getImage, smb } = await createPhotoTest(path, content.subarray(0, 300));
  expect(await getImage('thumbnail')).toBeNull();
  smb.requests.length = 0;
  expect(await getImage('thumbnail')).toBeNull();
  expect(smb.requests).toEqual([]);
});

it('renders a damaged photo again once it has been replaced', async () => {
  const { getImage, share } = await createPhotoTest('shot.jpg', new Uint8Array(10));
  await getImage('thumbnail');
  share.addFile('shot.jpg', { content: await buildJpeg() });
  expect(await getImage('thumbnail')).toMatchObject({ width: 480 });
});
