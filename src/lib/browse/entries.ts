import { joinPath } from '../media/paths';
import type { RemoteFile, SharePath } from '../media/types';
import { createNameSortKey } from '../text/normalize';

export interface DirectoryEntry {
  name: string;
  isDir: boolean;
  size: number;
  modifiedAt: number;
}

export interface BrowseEntry extends DirectoryEntry {
  /** Compares with `<`: directories first, then natural name order. Unique in its directory. */
  sortKey: string;
}

export function toRemoteFile(
  directory: SharePath,
  { name, size, modifiedAt }: DirectoryEntry,
): RemoteFile {
  return { shareId: directory.shareId, path: joinPath(directory.path, name), size, modifiedAt };
}

function toBrowseEntry({ name, isDir, size, modifiedAt }: DirectoryEntry): BrowseEntry {
  // The exact name breaks ties between names that differ only in case, accents or leading zeros.
  const sortKey = `${isDir ? 0 : 1}${createNameSortKey(name)}\0${name}`;
  return { name, isDir, size, modifiedAt, sortKey };
}

/** The first index from `startIndex` whose entry does not sort before `sortKey`. */
function findInsertionIndex(entries: BrowseEntry[], sortKey: string, startIndex: number): number {
  let lowIndex = startIndex;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (entries[middleIndex]!.sortKey < sortKey) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Returns a new sorted array. Only `page` is sorted and compared in JavaScript; the runs of
 * `sortedEntries` between its entries are copied natively, which matters without a JIT.
 */
export function mergeEntries(sortedEntries: BrowseEntry[], page: DirectoryEntry[]): BrowseEntry[] {
  const additions = page
    .map(toBrowseEntry)
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  const runs: (BrowseEntry | BrowseEntry[])[] = [];
  let startIndex = 0;
  for (const addition of additions) {
    const endIndex = findInsertionIndex(sortedEntries, addition.sortKey, startIndex);
    runs.push(sortedEntries.slice(startIndex, endIndex), addition);
    // A server can repeat an entry on a later page when the directory changes meanwhile.
    startIndex = sortedEntries[endIndex]?.sortKey === addition.sortKey ? endIndex + 1 : endIndex;
  }
  return ([] as BrowseEntry[]).concat(...runs, sortedEntries.slice(startIndex));
}
