import { printJson, runWithShare, type Command } from '../command';

export const runCommand: Command = (commandArguments) =>
  runWithShare(commandArguments, async ({ adapters, photos, servers }, file) => {
    const fileInfo = await servers.runAtPath(file, (location) =>
      adapters.smb.getFileInfo(location),
    );
    const metadata = await photos.getMetadata({ ...file, ...fileInfo });
    printJson(metadata);
  });
