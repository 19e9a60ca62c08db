import { printJson, runWithShare, type Command } from '../command';

export const runCommand: Command = (args) =>
  runWithShare(args, async ({ adapters, photos, servers }, file) => {
    const fileInfo = await servers.runAtPath(file, (location) =>
      adapters.smb.getFileInfo(location),
    );
    const {
      takenAt,
      width,
      height,
      cameraMake,
      cameraModel,
      lens,
      aperture,
      shutter,
      iso,
      lat,
      lon,
    } = await photos.getMetadata({ ...file, ...fileInfo });
    printJson({
      takenAt,
      width,
      height,
      cameraMake,
      cameraModel,
      lens,
      aperture,
      shutter,
      iso,
      lat,
      lon,
    });
  });
