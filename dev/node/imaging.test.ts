import sharp from 'sharp';
import { createTestServices } from '../../test/support/createTestServices';

it('resizes and rotates an image that a fake stream serves', async () => {
  const content = await sharp({
    create: { width: 400, height: 200, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  const { services, adapters, smb, shareId } = await createTestServices({
    files: { 'photo.jpg': { content } },
  });
  const stream = await services.servers.runAtPath({ shareId, path: 'photo.jpg' }, (location) =>
    smb.openStream(location, { purpose: 'preview' }),
  );

  const size = await adapters.imageResizer.resizeImage({
    sourceUri: stream.url,
    maxSize: 100,
    rotationDegrees: 90,
    destination: { area: 'cache', path: 'thumbnails/photo.jpg' },
  });

  expect(size).toEqual({ width: 50, height: 100 });
});
