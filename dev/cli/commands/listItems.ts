import { existsSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { isPrimaryVersion, selectVideos } from '../../../src/db/queries/videos';
import { fileEntries } from '../../../src/db/schema/fileEntries';
import { photos } from '../../../src/db/schema/photos';
import { SmbError } from '../../../src/lib/errors/smbError';
import { getStem } from '../../../src/lib/media/paths';
import { requireDataDirectory, runWithServices, type Command } from '../command';
import { printItem } from '../itemLine';

/** Videos, then photos, each by path. A download whose source is gone has the path null. */
export const runCommand: Command = async (commandArguments) => {
  const dataDirectory = requireDataDirectory(commandArguments);
  if (!existsSync(dataDirectory))
    throw new SmbError(
      'notFound',
      `--data-dir "${dataDirectory}" does not exist: run crawl-share first`,
    );
  await runWithServices(dataDirectory, async ({ database }) => {
    const videos = await selectVideos(database, isPrimaryVersion);
    videos.sort((first, second) => ((first.file?.path ?? '') < (second.file?.path ?? '') ? -1 : 1));
    for (const video of videos)
      printItem(video.file?.path ?? null, { ...video, title: video.showTitle ?? video.title });

    const photoFiles = await database
      .select({ path: fileEntries.path })
      .from(photos)
      .innerJoin(fileEntries, eq(fileEntries.id, photos.fileId))
      .orderBy(fileEntries.path);
    for (const { path } of photoFiles) printItem(path, { type: 'photo', title: getStem(path) });
  });
};
