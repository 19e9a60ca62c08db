import { createNameSortKey, createSortKey, normalizeSearchText } from './normalize';

const sortBy = (createKey, texts) =>
  [...texts].sort((first, second) => (createKey(first) < createKey(second) ? -1 : 1));

it.each([
  ['Amélie'.normalize('NFC'), 'amelie'],
  ['Amélie'.normalize('NFD'), 'amelie'],
  ['Straße, Œuvre & Łódź', 'strasse oeuvre & lodz'],
  ['Finch’s_Café.2008', 'finchs cafe 2008'],
  ['100% ＦＯＧ', '100% fog'],
  ['ガラスの海'.normalize('NFD'), 'ガラスの海'],
  ['등대'.normalize('NFD'), '등대'],
])('normalises %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('sorts titles by number, ignoring a leading article', () => {
  const titles = ['Episode 2', 'episode 010', 'The Fog', 'Gale'];
  expect(sortBy(createSortKey, [...titles].reverse())).toEqual(titles);
});

it('sorts file names by number, with their article', () => {
  const names = ['Gale 9.mkv', 'gale 10.mkv', 'The Fog.mkv'];
  expect(sortBy(createNameSortKey, [...names].reverse())).toEqual(names);
});
