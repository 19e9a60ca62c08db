import type { PhotoName } from './catalogue';

export interface DemoPhoto {
  album: string;
  fileName: string;
  photo: PhotoName;
  zoom: number;
  isPortrait: boolean;
  takenAt: number;
  coordinates: [latitude: number, longitude: number] | null;
}

const PHOTO_INTERVAL_MS = 97 * 60_000;

// prettier-ignore
const ALBUMS: [name: string, date: string, DemoPhoto['coordinates'], PhotoName[]][] = [
  ['Mountain lakes', '2025-09-13', [48.8236, -113.5747], ['lake-sherburne', 'perched-osprey', 'canyon-wren', 'blue-periwinkle', 'lake-sherburne', 'tea-gardens', 'perched-osprey', 'high-trestle-trail']],
  ['Zoo', '2025-08-09', [37.7528, -122.1502], ['oakland-zoo-otters', 'canyon-wren', 'oakland-zoo-otters', 'perched-osprey']],
  ['Singapore', '2025-05-24', [1.2834, 103.8607], ['singaporean-cityscape', 'abstract-spiral', 'tea-gardens', 'singaporean-cityscape', 'ocean-waves', 'tea-gardens', 'valley-midnight']],
  ['Garden', '2025-04-12', null, ['blue-periwinkle', 'canyon-wren', 'blue-periwinkle']],
  ['Planetarium', '2024-12-14', null, ['saturnian-profile', 'high-trestle-trail']],
  ['Italy', '2024-10-03', [41.8902, 12.4922], ['roman-colosseum', 'piazza-gae-aulenti', 'roman-colosseum', 'abstract-spiral', 'piazza-gae-aulenti']],
  ['Barcelona', '2024-07-19', [41.3954, 2.162], ['casa-mila', 'ocean-waves', 'casa-mila']],
  ['Desert', '2024-03-17', [-24.7275, 15.3421], ['extreme-desert-hike', 'extreme-desert-hike', 'canyon-wren', 'extreme-desert-hike']],
  ['Boston', '2024-01-07', [42.3505, -71.0893], ['beacon-street-sunset', 'beacon-street-sunset']],
  ['Night ride', '2023-10-28', null, ['high-trestle-trail', 'singaporean-cityscape']],
];

export const DEMO_PHOTOS: DemoPhoto[] = ALBUMS.flatMap(
  ([name, date, coordinates, photos], albumIndex) =>
    photos.map((photo, index) => ({
      album: `${date.slice(0, 4)}/${name}`,
      fileName: `IMG_${4900 - albumIndex * 130 + index}.jpg`,
      photo,
      coordinates,
      // A photograph that an album repeats gets another crop.
      zoom: photos.indexOf(photo) === index ? 1 : 1.2 + (index % 3) * 0.15,
      isPortrait: index % 3 === 2,
      takenAt: Date.parse(`${date}T08:14:00Z`) + index * PHOTO_INTERVAL_MS,
    })),
);
