import fc from 'fast-check';
import { mergeEntries } from './entries';

function createEntries(names, isDir = false) {
  return names.map((name) => ({ name, isDir, size: 1, modifiedAt: 1 }));
}

function getNames(entries) {
  return entries.map(({ name }) => name);
}

it('sorts directories first, then by natural name order ignoring case and accents', () => {
  const page = [
    ...createEntries(['Episode 10', 'épisode 3', 'episode 2', 'A']),
    ...createEntries(['Z'], true),
  ];
  expect(getNames(mergeEntries([], page))).toEqual([
    'Z',
    'A',
    'episode 2',
    'épisode 3',
    'Episode 10',
  ]);
});

it('keeps names that differ only in case or leading zeros', () => {
  const entries = mergeEntries(
    mergeEntries([], createEntries(['a1'])),
    createEntries(['A1', 'a01']),
  );
  expect(entries).toHaveLength(3);
});

it('replaces an entry that a later page repeats', () => {
  const entries = mergeEntries(mergeEntries([], createEntries(['a', 'b'])), [
    { name: 'a', isDir: false, size: 2, modifiedAt: 2 },
  ]);
  expect(entries).toMatchObject([{ name: 'a', size: 2 }, { name: 'b' }]);
});

it('gives the same order however the entries are split into pages', () => {
  const property = fc.property(
    fc.uniqueArray(fc.string({ minLength: 1 })),
    fc.integer({ min: 1, max: 5 }),
    (names, pageSize) => {
      let entries = [];
      for (let index = 0; index < names.length; index += pageSize) {
        entries = mergeEntries(entries, createEntries(names.slice(index, index + pageSize)));
      }
      expect(entries).toEqual(mergeEntries([], createEntries(names)));
    },
  );
  fc.assert(property, { seed: 1 });
});
