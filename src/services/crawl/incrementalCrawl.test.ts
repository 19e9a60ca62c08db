import fc from 'fast-check';
import { countCleanups, runCleanups } from '../../../test/support/cleanup';
import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { getFileKind } from '../../lib/media/fileKind';

const DIRECTORIES = [
  '',
  'Movies/',
  'Movies/Film (2019)/',
  'TV/Show/',
  'TV/Show/Season 1/',
  'TV/Show (2021)/',
  'Home Videos/',
  'DCIM/',
];
const VIDEO_NAMES = [
  'Film (2019).mkv',
  'Film.2019.1080p.mp4',
  'Other.avi',
  'S01E01.mkv',
  'Show S01E02.mkv',
  '03.mkv',
  'IMG_0001.MOV',
];
const OTHER_NAMES = [
  'poster.jpg',
  'season01.png',
  'Film (2019).jpg',
  'IMG_0001.HEIC',
  'IMG_0001.DNG',
  'trailer.mkv',
  'notes.txt',
];

const directory = fc.constantFrom(...DIRECTORIES);
const name = fc.constantFrom(...VIDEO_NAMES, ...OTHER_NAMES);
const path = fc.tuple(directory, name).map((parts) => parts.join(''));
const operation = fc.record({
  kind: fc.constantFrom('add', 'add', 'change', 'move', 'move', 'delete'),
  index: fc.nat(),
  path,
});

/** The index without row IDs and times of indexing. */
async function readSnapshot(test) {
  const shows = await test.listShows();
  const getShowKey = (showId) => shows.find(({ id }) => id === showId)?.showKey;
  const ignoredFields = { id: 0, fileId: 0, addedAt: 0 };
  return {
    files: await test.listFilePaths(),
    items: (await test.listItems()).map((item) => ({
      ...item,
      ...ignoredFields,
      showId: getShowKey(item.showId),
    })),
    shows: shows.map((show) => ({ ...show, ...ignoredFields })),
    photos: (await test.listPhotos()).map((photo) => ({ ...photo, ...ignoredFields })),
  };
}

/** Returns the path that the operation took a file from, and the path that the file has now. */
function applyOperation(share, paths, { kind, index, path: newPath }) {
  const oldPath = [...paths][index % paths.size];
  if (kind === 'add' || oldPath === undefined) {
    share.addFile(newPath);
    paths.add(newPath);
    return {};
  }
  if (kind === 'change') {
    share.addFile(oldPath, { size: 1 + (index % 9000) });
    return { oldPath, newPath: oldPath };
  }
  const isValidMove = !paths.has(newPath) && getFileKind(newPath) === getFileKind(oldPath);
  if (kind === 'move' && !isValidMove) return {};
  paths.delete(oldPath);
  if (kind === 'delete') {
    share.remove(oldPath);
    return { oldPath };
  }
  share.move(oldPath, newPath);
  paths.add(newPath);
  return { oldPath, newPath };
}

async function checkOperations(initialPaths, operations) {
  const paths = new Set(initialPaths);
  const test = await crawlFakeShare(initialPaths);
  for (const step of operations) {
    const itemsBefore = await test.listItems();
    for (const item of itemsBefore) await test.savePosition(item.path, 120);
    const { oldPath, newPath } = applyOperation(test.share, paths, step);
    await test.crawl();

    const fresh = await crawlFakeShare(
      Object.fromEntries([...paths].map((filePath) => [filePath, test.share.getFile(filePath)])),
    );
    const snapshot = await readSnapshot(test);
    expect(snapshot).toEqual(await readSnapshot(fresh));

    const currentPaths = itemsBefore.map((item) => (item.path === oldPath ? newPath : item.path));
    for (const item of snapshot.items.filter((candidate) =>
      currentPaths.includes(candidate.path),
    )) {
      expect([item.path, await test.getPosition(item.path)]).toEqual([item.path, 120]);
    }
  }
}

it('equals a fresh crawl and loses no position after each add, change, move and delete', async () => {
  const retainedCount = countCleanups();
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(path, { minLength: 8, maxLength: 30, size: 'max' }),
      fc.array(operation, { minLength: 4, maxLength: 8 }),
      (initialPaths, operations) =>
        checkOperations(initialPaths, operations).finally(() => runCleanups(retainedCount)),
    ),
    { seed: 20_240_305, numRuns: 12 },
  );
});
