import { DirectoryListing } from './directoryListing';

const NAMES = Array.from({ length: 3000 }, (_, index) => `Film ${index}.mkv`);

async function createSlices(names) {
  const listing = new DirectoryListing({
    path: '',
    qualifiedPath: 'Media',
    parent: null,
    correction: null,
  });
  listing.addPage(names.map((name) => ({ name, isDir: false, size: 1, modifiedAt: 1 })));
  const slices = [];
  await listing.emitSlices(
    1,
    listing.describeDirectory(),
    async (slice) => void slices.push(slice),
  );
  return slices;
}

const getHashes = async (names) => (await createSlices(names)).map(({ hash }) => hash);

describe('the slices of a large directory', () => {
  it('hold each entry once, in alphabetical ranges', async () => {
    const slices = await createSlices(NAMES);
    expect(slices.length).toBeGreaterThan(10);
    expect(slices.flatMap(({ entries }) => entries.map(({ name }) => name).sort())).toEqual(
      [...NAMES].sort(),
    );
  });

  it('do not depend on the order of the listing', async () => {
    expect(await getHashes([...NAMES].reverse())).toEqual(await getHashes(NAMES));
  });

  it('change in only one range when a file is added', async () => {
    const newHashes = await getHashes([...NAMES, 'Film 15b.mkv']);
    expect((await getHashes(NAMES)).filter((hash) => !newHashes.includes(hash))).toHaveLength(1);
  });
});
