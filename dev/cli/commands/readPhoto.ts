import { SmbError } from '../../../src/lib/errors/smbError';
import { getFileKind } from '../../../src/lib/media/fileKind';
import { printJson, runWithShare, type Command } from '../command';

export const runCommand: Command = (commandArguments) =>
  runWithShare(commandArguments, async ({ adapters, photos, servers }, file) => {
    if (getFileKind(file.path) !== 'photo') {
      throw new SmbError('invalidArgument', `path "${file.path}" has no photo extension`);
    }
    const fileInfo = await servers.runAtPath(file, (location) =>
      adapters.smb.getFileInfo(location),
    );
    const metadata = await photos.getMetadata({ ...file, ...fileInfo });
    printJson(metadata);
  });
