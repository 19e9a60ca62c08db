import type { Exif } from 'sharp';
import type { DemoPhoto } from '../../demo/photoCatalogue';

const SYSTEM_CAMERA = {
  make: 'FUJIFILM',
  model: 'X-T5',
  lens: 'XF16-80mmF4 R OIS WR',
  aperture: '56/10',
  focalLength: '35/1',
};
const PHONE_CAMERA = {
  make: 'Apple',
  model: 'iPhone 15 Pro',
  lens: 'iPhone 15 Pro back camera 6.86mm f/1.78',
  aperture: '178/100',
  focalLength: '686/100',
};

function formatDegrees(degrees: number): string {
  const centiseconds = Math.round(Math.abs(degrees) * 360_000);
  return `${Math.floor(centiseconds / 360_000)}/1 ${Math.floor(centiseconds / 6000) % 60}/1 ${centiseconds % 6000}/100`;
}

export function createExif({ takenAt, coordinates, isPortrait }: DemoPhoto, index: number): Exif {
  const camera = isPortrait ? PHONE_CAMERA : SYSTEM_CAMERA;
  return {
    IFD0: { Make: camera.make, Model: camera.model },
    IFD2: {
      DateTimeOriginal: new Date(takenAt)
        .toISOString()
        .slice(0, 19)
        .replaceAll('-', ':')
        .replace('T', ' '),
      LensModel: camera.lens,
      FNumber: camera.aperture,
      FocalLength: camera.focalLength,
      ExposureTime: `1/${125 * 2 ** (index % 4)}`,
      ISOSpeedRatings: String(100 * 2 ** (index % 3)),
    },
    ...(coordinates && {
      IFD3: {
        GPSLatitudeRef: coordinates[0] < 0 ? 'S' : 'N',
        GPSLatitude: formatDegrees(coordinates[0]),
        GPSLongitudeRef: coordinates[1] < 0 ? 'W' : 'E',
        GPSLongitude: formatDegrees(coordinates[1]),
      },
    }),
  };
}
