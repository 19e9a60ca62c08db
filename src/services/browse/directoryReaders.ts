import { selectDirectoryPage } from '../../db/queries/directoryEntries';
import { mergeEntries, type BrowseEntry, type DirectoryEntry } from '../../lib/browse/entries';
import { throwIfAborted } from '../../lib/errors/smbError';
import type { SharePath } from '../../lib/media/types';
import { LIST_PAGE_SIZE } from '../../platform/smb';
import type { ServiceContext } from '../context';

interface Page {
  entries: DirectoryEntry[];
  /** Null after the last page. */
  fetchNext: (() => Promise<Page>) | null;
}

interface ReadOptions {
  /** Rejects the read with `cancelled`. */
  signal: AbortSignal;
  /** Receives the sorted entries of the pages so far, unless they are complete. */
  onProgress?(entries: BrowseEntry[]): void;
}

async function mergePages(
  fetchFirstPage: () => Promise<Page>,
  { signal, onProgress }: ReadOptions,
): Promise<BrowseEntry[]> {
  throwIfAborted(signal);
  let page = await fetchFirstPage();
  let entries = mergeEntries([], page.entries);
  while (page.fetchNext) {
    throwIfAborted(signal);
    onProgress?.(entries);
    // The timer ends the current task, even when a page resolves without any I/O.
    [page] = await Promise.all([
      page.fetchNext(),
      new Promise((resolve) => setTimeout(resolve, 0)),
    ]);
    entries = mergeEntries(entries, page.entries);
  }
  return entries;
}

/** Resolves to an empty array for a directory that no crawl has listed. */
export function readIndexedDirectory(
  { database }: ServiceContext,
  directory: SharePath,
  options: ReadOptions,
): Promise<BrowseEntry[]> {
  async function fetchPage(afterName: string): Promise<Page> {
    const entries = await selectDirectoryPage(database, directory, afterName, LIST_PAGE_SIZE);
    const lastEntry = entries[LIST_PAGE_SIZE - 1];
    return { entries, fetchNext: lastEntry ? () => fetchPage(lastEntry.name) : null };
  }
  return mergePages(() => fetchPage(''), options);
}

export function readRemoteDirectory(
  { adapters, servers }: ServiceContext,
  directory: SharePath,
  options: ReadOptions,
): Promise<BrowseEntry[]> {
  async function fetchPage(cursor?: number): Promise<Page> {
    const { entries, nextCursor } = await servers.runAtPath(directory, (location) =>
      adapters.smb.list(location, { cursor, signal: options.signal }),
    );
    return { entries, fetchNext: nextCursor === null ? null : () => fetchPage(nextCursor) };
  }
  return mergePages(fetchPage, options);
}
