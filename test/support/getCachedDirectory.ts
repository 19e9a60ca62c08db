import fs from 'node:fs';
import path from 'node:path';

const CACHE_DIRECTORY = path.join(__dirname, '../../.cache/bench');

/** Resolves to the directory `name` in the cache, which `populate` fills on first use. */
export async function getCachedDirectory(
  name: string,
  populate: (directory: string) => unknown,
): Promise<string> {
  const directory = path.join(CACHE_DIRECTORY, name);
  if (fs.existsSync(directory)) return directory;
  const partialDirectory = `${directory}.${process.pid}`;
  fs.mkdirSync(partialDirectory, { recursive: true });
  await populate(partialDirectory);
  fs.renameSync(partialDirectory, directory);
  return directory;
}
