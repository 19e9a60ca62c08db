import { createTestServices } from '../../../test/support/createTestServices';
import { SmbError } from '../../lib/errors/smbError';
import type { LocalPath } from '../../platform/storage';
import { createThumbnailService, type ThumbnailService } from './thumbnailService';

const IMAGE_BYTE_COUNT = 100;

async function createThumbnailTest(maxCacheByteCount?: number) {
  const test = await createTestServices();
  const thumbnails = createThumbnailService(test.services, maxCacheByteCount);
  const render = jest.fn(async (destination: LocalPath) => {
    await test.adapters.files.writeFile(destination, new Uint8Array(IMAGE_BYTE_COUNT));
    return { width: 4, height: 3 };
  });
  const getImage = (key = 'a', service: ThumbnailService = thumbnails) =>
    service.getImage({ key, render, shareId: test.shareId, priority: 'visible' });
  return Object.assign(test, { thumbnails, render, getImage });
}

it('renders once for concurrent requests', async () => {
  const { getImage, render } = await createThumbnailTest();
  const [first, second] = await Promise.all([getImage(), getImage()]);
  expect(first).toEqual(second);
  expect(render).toHaveBeenCalledTimes(1);
});

it('keeps an image across a relaunch', async () => {
  const { getImage, render, relaunch } = await createThumbnailTest();
  const image = await getImage();
  expect(await getImage('a', (await relaunch()).thumbnails)).toEqual(image);
  expect(render).toHaveBeenCalledTimes(1);
});

it('evicts the least recently used images beyond its size limit', async () => {
  const { getImage, thumbnails, adapters } = await createThumbnailTest(3.5 * IMAGE_BYTE_COUNT);
  const images = [await getImage('a'), await getImage('b'), await getImage('c')];
  await getImage('a');
  images.push(await getImage('d'));
  expect(await Promise.all(images.map(({ file }) => adapters.files.getFileSize(file)))).toEqual([
    100,
    null,
    100,
    100,
  ]);
  expect(await thumbnails.getCacheByteCount()).toBe(3 * IMAGE_BYTE_COUNT);
});

it('renders again after the system has emptied the cache directory', async () => {
  const { getImage, adapters } = await createThumbnailTest();
  await getImage();
  await adapters.files.remove({ area: 'cache', path: 'thumbnails' });
  expect(await adapters.files.getFileSize((await getImage()).file)).toBe(IMAGE_BYTE_COUNT);
});

it('reports no size after the system has emptied the cache directory', async () => {
  const { getImage, thumbnails, adapters } = await createThumbnailTest();
  await getImage();
  await adapters.files.remove({ area: 'cache', path: 'thumbnails' });
  expect(await thumbnails.getCacheByteCount()).toBe(0);
});

it('remembers a decode failure until the cache is cleared', async () => {
  const { getImage, render, thumbnails } = await createThumbnailTest();
  render.mockRejectedValueOnce(new Error('corrupt'));
  expect([await getImage(), await getImage()]).toEqual([null, null]);
  await thumbnails.clearCache();
  expect(await getImage()).toMatchObject({ width: 4 });
});

it('does not remember a network error', async () => {
  const { getImage, render } = await createThumbnailTest();
  render.mockRejectedValueOnce(new SmbError('unreachable'));
  await expect(getImage()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await getImage()).toMatchObject({ width: 4 });
});

it('does not remember a failure on a full disk', async () => {
  const { getImage, render, adapters } = await createThumbnailTest();
  adapters.files.freeBytes = 0;
  render.mockRejectedValueOnce(new Error('write failed'));
  await expect(getImage()).rejects.toMatchObject({ code: 'storageFull' });
  expect(await getImage()).toMatchObject({ width: 4 });
});

it('does not remember a failure in the background', async () => {
  const { getImage, render, adapters } = await createThumbnailTest();
  adapters.lifecycle.setForeground(false);
  render.mockRejectedValueOnce(new Error('the decoder was suspended'));
  await expect(getImage()).rejects.toMatchObject({ code: 'cancelled' });
  expect(await getImage()).toMatchObject({ width: 4 });
});

it('serves cached images of an offline server, and fails at once for the others', async () => {
  const { getImage, render, server, services, serverId } = await createThumbnailTest();
  await getImage('cached');
  server.isOnline = false;
  await services.servers.checkServer(serverId);
  expect(await getImage('cached')).toMatchObject({ width: 4 });
  await expect(getImage('other')).rejects.toMatchObject({ code: 'unreachable' });
  expect(render).toHaveBeenCalledTimes(1);
});
