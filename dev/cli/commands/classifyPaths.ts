import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { classifyPath } from '../../../src/lib/classification/classifyPath';
import { MAX_PATH_LENGTH } from '../../../src/lib/crawl/scope';
import { getVideoYear } from '../../../src/lib/crawl/videoFields';
import { SmbError } from '../../../src/lib/errors/smbError';
import { getFileKind } from '../../../src/lib/media/fileKind';
import { getStem } from '../../../src/lib/media/paths';
import type { Command } from '../command';
import { printItem } from '../itemLine';

const COMPANION_FILE_PATTERN = /\.(?:nfo|txt|xml|json|idx|sub|db|ini|pdf|zip|rar|mp3|m4a|flac)$/i;

/** An SMB name cannot contain a quote or a backslash, so both come from a Windows path. */
function parsePath(line: string, lineNumber: number): string {
  if (/[\0\ufffd]/.test(line)) {
    throw new SmbError(
      'invalidArgument',
      `line ${lineNumber} is not UTF-8 text; save the list as UTF-8`,
    );
  }
  if (line.length > MAX_PATH_LENGTH) {
    throw new SmbError(
      'invalidArgument',
      `line ${lineNumber} is longer than ${MAX_PATH_LENGTH} characters`,
    );
  }
  return line
    .trim()
    .replace(/^"(.*)"$/, '$1')
    .replace(/[\\/]+/g, '/')
    .replace(/^\.?\//, '');
}

/** A name without a known extension is read as a video's. `type` is null for what is no item. */
export const runCommand: Command = async () => {
  let lineNumber = 0;
  for await (const rawLine of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    const line = stripVTControlCharacters(rawLine)
      .replace(/^\ufeff/, '')
      .trimEnd();
    const path = parsePath(line, lineNumber);
    if (path === '') continue;
    const kind = getFileKind(path);
    const isVideo = kind === 'video' || (kind === 'other' && !COMPANION_FILE_PATTERN.test(path));
    const classification = isVideo ? classifyPath(path) : null;
    if (kind === 'photo') printItem(line, { type: 'photo', title: getStem(path) });
    else if (!classification || classification.type === 'extra') printItem(line, { type: null });
    else
      printItem(line, {
        ...classification,
        type: classification.type,
        year: getVideoYear(classification),
      });
  }
};
