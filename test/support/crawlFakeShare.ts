import type { FakeFileList } from '../../dev/fake-smb/fakeShare';
import { createTestServices } from './createTestServices';
import { readIndex } from './libraryIndex';

/** Test services over a fake share that has been crawled once. */
export async function crawlFakeShare(files: FakeFileList) {
  const test = await createTestServices({ files });
  const crawl = () => test.services.crawl.crawlShare(test.shareId);
  const firstResult = await crawl();
  return { ...test, ...readIndex(test.services), crawl, firstResult };
}
