import { EntryBuffer } from './entryBuffer';

it('returns every entry as it was added', () => {
  const entries = Array.from({ length: 1200 }, (_, index) => ({
    name: `Amélie 🎬 ${index}.mkv`,
    isDir: index % 7 === 0,
    size: 2 ** 40 + index,
    modifiedAt: 1_600_000_000_000 * (index % 2 === 0 ? 1 : -1),
  }));
  const buffer = new EntryBuffer();
  for (const entry of entries) buffer.addEntry(entry);
  expect(Array.from({ length: buffer.length }, (_, index) => buffer.getEntry(index))).toEqual(
    entries,
  );
});
