import type { BrowseEntry } from '../../src/lib/browse/entries';
import { SmbError } from '../../src/lib/errors/smbError';
import { joinPath } from '../../src/lib/media/paths';
import type { RemoteFile, SharePath } from '../../src/lib/media/types';
import { readRemoteDirectory } from '../../src/services/browse/directoryReaders';
import type { Services } from '../../src/services/createServices';

function findByName(entries: BrowseEntry[], name: string): BrowseEntry | undefined {
  const foldName = (text: string): string => text.normalize('NFC').toLowerCase();
  return (
    entries.find((entry) => entry.name === name) ??
    entries.find((entry) => foldName(entry.name) === foldName(name))
  );
}

/** The index holds paths as the server lists them, while a typed one can differ in case or Unicode form. */
export async function findEntry(
  services: Services,
  { shareId, path }: SharePath,
): Promise<RemoteFile & { isDir: boolean }> {
  const { signal } = new AbortController();
  let found = { shareId, path: '', isDir: true, size: 0, modifiedAt: 0 };
  for (const name of path.split('/').filter(Boolean)) {
    const entry =
      found.isDir && findByName(await readRemoteDirectory(services, found, { signal }), name);
    if (!entry) throw new SmbError('notFound', `path "${path}" does not exist`);
    const { isDir, size, modifiedAt } = entry;
    found = { shareId, path: joinPath(found.path, entry.name), isDir, size, modifiedAt };
  }
  return found;
}
