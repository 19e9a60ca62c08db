import { printJson, runWithShare, type Command } from '../command';

export const runCommand: Command = (args) =>
  runWithShare(args, async ({ adapters, photos, servers }, file) => {
    const fileInfo = await servers.runAtPath(file, (location) =>
      adapters.smb.getFileInfo(location),
    );
    const metadata = await photos.getMetadata({ ...file, ...fileInfo });
    printJson(metadata);
  });
