import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Maps the name of each TypeScript module in `directory`, except tests, to its import URL. */
export function listModules(directory: string): Map<string, string> {
  return new Map(
    readdirSync(directory)
      .filter((fileName) => /^[^.]+\.ts$/.test(fileName))
      .map((fileName) => [
        path.parse(fileName).name,
        pathToFileURL(path.join(directory, fileName)).href,
      ]),
  );
}
