import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The bytes of every file under `directory` as Latin-1, in which a test can search for ASCII. */
export function readStoredText(directory: string): string {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'))
    .join();
}
