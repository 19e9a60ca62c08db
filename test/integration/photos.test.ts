import { startDelayProxy } from '../../bench/delayProxy/startDelayProxy';
import { createSambaServices } from '../support/createSambaServices';
import { FIXTURE_METADATA } from '../support/photos/exifFixture';
import { buildJpeg, PHOTO_BUILDERS, RAW_BUILDERS } from '../support/photos/photoFixtures';
import { inspectPicture } from '../support/photos/pictures';
import { FULL_SIZE } from '../support/photos/sharedParts';
import { runCli } from '../support/runCli';
import { startSamba } from '../support/samba';

const IMAGE_DATA_LENGTH = 4_000_000;
const VISIBLE = { priority: 'visible' } as const;

async function createSambaPhotoTest(files: Record<string, Uint8Array>) {
  const samba = await startSamba();
  for (const [path, content] of Object.entries(files)) samba.writeFile(path, content);
  const proxy = await startDelayProxy(samba.port, { roundTripMs: 0 });
  const test = await createSambaServices(samba, { port: proxy.port });
  return { ...test, samba, proxy, photos: test.services.photos };
}

it('reads the metadata of every extension from less than 128 KiB a photo', async () => {
  const files = {};
  for (const [extension, buildPhoto] of Object.entries(PHOTO_BUILDERS)) {
    files[`${extension} #1.${extension}`] = await buildPhoto({
      imageDataLength: IMAGE_DATA_LENGTH,
    });
  }
  const { services, shareId, photos, proxy, samba, getRemoteFile } =
    await createSambaPhotoTest(files);
  await services.crawl.crawlShare(shareId);
  await photos.readPendingMetadata();
  expect((await proxy.getTrafficCounts()).downstreamByteCount).toBeLessThan(
    Object.keys(files).length * 128 * 1024,
  );

  await samba.stop();
  for (const path of Object.keys(files)) {
    expect(await photos.getMetadata(getRemoteFile(path))).toMatchObject({
      ...FIXTURE_METADATA,
      ...FULL_SIZE,
    });
  }
});

it('shows a portrait RAW file upright without transferring its sensor data', async () => {
  const { photos, proxy, getRemoteFile } = await createSambaPhotoTest({
    'a.nef': await RAW_BUILDERS.nef({ orientation: 6, imageDataLength: IMAGE_DATA_LENGTH }),
  });
  const image = await photos.getImage(getRemoteFile('a.nef'), 'screen', VISIBLE);
  expect(await inspectPicture(image.uri)).toEqual({ width: 800, height: 1200, redEdge: 'top' });
  expect((await proxy.getTrafficCounts()).downstreamByteCount).toBeLessThan(IMAGE_DATA_LENGTH / 10);
});

it('remembers a truncated photo as undecodable', async () => {
  const { photos, samba, getRemoteFile } = await createSambaPhotoTest({
    'a.jpg': (await buildJpeg()).subarray(0, 400),
    'empty.jpg': new Uint8Array(),
  });
  const getImages = () =>
    Promise.all(
      ['a.jpg', 'empty.jpg'].map((path) =>
        photos.getImage(getRemoteFile(path), 'thumbnail', VISIBLE),
      ),
    );
  expect(await getImages()).toEqual([null, null]);
  await samba.stop();
  expect(await getImages()).toEqual([null, null]);
});

it('does not take an outage during a decode for a damaged photo', async () => {
  const { photos, samba, adapters, services, serverId, getRemoteFile } = await createSambaPhotoTest(
    {
      'a.jpg': await buildJpeg(),
    },
  );
  const { resizeImage } = adapters.imageResizer;
  jest.spyOn(adapters.imageResizer, 'resizeImage').mockImplementationOnce(async (request) => {
    await samba.kill();
    // The server is back before the failure is examined.
    return resizeImage(request).finally(() => samba.start());
  });
  await expect(photos.getImage(getRemoteFile('a.jpg'), 'screen', VISIBLE)).rejects.toMatchObject({
    code: 'unreachable',
  });
  await services.servers.checkServer(serverId);
  expect(await photos.getImage(getRemoteFile('a.jpg'), 'screen', VISIBLE)).toMatchObject(FULL_SIZE);
});

describe('read-photo', () => {
  it('prints the fields of a photo', async () => {
    const samba = await startSamba();
    samba.writeFile('Été/a b.cr3', await RAW_BUILDERS.cr3());

    expect(await runCli(['read-photo', samba.getUrl('Été/a b.cr3')])).toMatchObject({
      exitCode: 0,
      lines: [{ ...FIXTURE_METADATA, ...FULL_SIZE }],
    });
  });

  it('fails for a file that does not exist', async () => {
    const samba = await startSamba();
    expect(await runCli(['read-photo', samba.getUrl('missing.jpg')])).toMatchObject({
      exitCode: 1,
      lines: [{ error: 'notFound' }],
    });
  });
});
