import { setMaxListeners } from 'node:events';
import { SmbError } from '../../../src/lib/errors/smbError';
import { EmptyShareError } from '../../../src/services/crawl/shareCrawl';
import { printJson, requireDataDirectory, runWithShare, type Command } from '../command';
import { findEntry } from '../findEntry';

/** A path in the URL limits the crawl to that directory. */
export const runCommand: Command = async (commandArguments) => {
  requireDataDirectory(commandArguments);
  // Every listing in flight listens to the crawl's abort signal, which Node would report as a leak.
  setMaxListeners(0);
  await runWithShare(commandArguments, async (services, target) => {
    const { crawl } = services;
    const { shareId, path, isDir } = await findEntry(services, target);
    if (!isDir) throw new SmbError('invalidArgument', `path "${path}" is not a directory`);
    const startedAt = performance.now();
    try {
      const { added, changed, removed, failedDirectories } = await crawl.crawlShare(shareId, path);
      const durationMs = Math.round(performance.now() - startedAt);
      for (const failure of failedDirectories)
        console.error(`skipped "${failure.path}": ${failure.reason}`);
      printJson({ added, changed, removed, durationMs });
    } catch (error) {
      if (!(error instanceof EmptyShareError)) throw error;
      console.error('The share lists no file, as an unmounted volume does, so its index was kept.');
      printJson({ error: 'emptyShare' });
      process.exitCode = 1;
    }
  });
};
