import { createTestServices } from '../../../test/support/createTestServices';

it('lists no further directory until the delay after the player opened has passed', async () => {
  const { services, smb, downloader, shareId } = await createTestServices({
    files: ['Movies/Film (2019).mkv'],
  });
  const waitForDelay = downloader.waitForDelay.bind(downloader);
  let listCountAfterDelay = 0;
  downloader.waitForDelay = async (...delayArguments) => {
    await waitForDelay(...delayArguments);
    listCountAfterDelay = smb.countRequests('list');
  };
  smb.onRequest = ({ method, path }) => {
    if (method === 'list' && path === '')
      services.events.emit('playerActivityChanged', { isActive: true });
  };

  const { added } = await services.crawl.crawlShare(shareId);

  expect({ listCountAfterDelay, added }).toEqual({ listCountAfterDelay: 1, added: 1 });
});
