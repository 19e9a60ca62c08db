import Fuse from 'fuse.js';
import { normalizeSearchText } from '../text/normalize';

/** Orders `items` by how well their titles match. Items that match elsewhere keep their order, last. */
export function rankByTitle<Item>(
  items: Item[],
  words: string[],
  getTitle: (item: Item) => string,
): Item[] {
  if (items.length < 2) return items;
  const titles = items.map((item) => normalizeSearchText(getTitle(item)));
  const fuse = new Fuse(titles, { threshold: 0.3, ignoreFieldNorm: true });
  const rankedIndexes = fuse.search(words.join(' ')).map(({ refIndex }) => refIndex);
  return [...new Set([...rankedIndexes, ...items.keys()])].flatMap((index) => items[index] ?? []);
}
