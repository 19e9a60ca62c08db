import { eq } from 'drizzle-orm';
import { isPrimaryVersion, selectVideos } from '../../../src/db/queries/videos';
import { fileEntries } from '../../../src/db/schema/fileEntries';
import { photos } from '../../../src/db/schema/photos';
import { getStem } from '../../../src/lib/media/paths';
import { requireDataDirectory, runWithServices, type Command } from '../command';
import { printItem } from '../itemLine';

/** Videos, then photos, each by path. A download whose source is gone has the path null. */
export const runCommand: Command = (commandArguments) =>
  runWithServices(requireDataDirectory(commandArguments), async ({ database }) => {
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
