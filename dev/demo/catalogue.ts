/** The stem of a source photograph. */
export type PhotoName = keyof typeof FOCAL_POINTS;

/** Where the subject of each photograph is, as fractions of its width and height. */
export const FOCAL_POINTS = {
  'abstract-spiral': [0.55, 0.4],
  'beacon-street-sunset': [0.74, 0.45],
  'blue-periwinkle': [0.5, 0.5],
  'canyon-wren': [0.4, 0.35],
  'casa-mila': [0.53, 0.42],
  'extreme-desert-hike': [0.36, 0.62],
  'high-trestle-trail': [0.48, 0.65],
  'lake-sherburne': [0.34, 0.4],
  'oakland-zoo-otters': [0.45, 0.45],
  'ocean-waves': [0.72, 0.4],
  'perched-osprey': [0.37, 0.45],
  'piazza-gae-aulenti': [0.45, 0.45],
  'roman-colosseum': [0.42, 0.45],
  'saturnian-profile': [0.5, 0.45],
  'singaporean-cityscape': [0.66, 0.45],
  'tea-gardens': [0.5, 0.5],
  'valley-midnight': [0.4, 0.5],
} as const;

export interface PosterDesign {
  typeface: 'serif' | 'heavy' | 'spaced' | 'italic';
  color: string;
  titlePosition: 'top' | 'bottom';
  tagline: string;
}

export interface Clip {
  photo: PhotoName;
  /** 1 shows the whole photograph; more crops towards its subject. */
  zoom: number;
  durationMin: number;
  container: 'mkv' | 'mp4';
}

export interface DemoMovie extends Clip {
  title: string;
  year: number;
  poster?: PosterDesign;
}

export interface DemoShow {
  title: string;
  /** The first one is on the poster; episodes use them in rotation. */
  photos: [PhotoName, ...PhotoName[]];
  durationMin: number;
  poster: PosterDesign;
  /** The episode titles of each season. */
  seasons: string[][];
}

function definePoster(
  typeface: PosterDesign['typeface'],
  color: string,
  titlePosition: PosterDesign['titlePosition'],
  tagline: string,
): PosterDesign {
  return { typeface, color, titlePosition, tagline };
}

// prettier-ignore
const MOVIE_ROWS: [title: string, year: number, PhotoName, durationMin: number, PosterDesign?][] = [
  ['Across the Red Sand', 2021, 'extreme-desert-hike', 128, definePoster('serif', '#5A1A08', 'top', 'Six set out')],
  ['Afterglow Avenue', 2019, 'beacon-street-sunset', 104, definePoster('italic', '#FFE9C4', 'bottom', 'One last winter in the city')],
  ['Arches of Empire', 2016, 'roman-colosseum', 141],
  ['Beyond the Rings', 2023, 'saturnian-profile', 136, definePoster('spaced', '#F1E3B8', 'bottom', 'Nine years from home')],
  ['Blue Hour Crossing', 2022, 'high-trestle-trail', 97, definePoster('heavy', '#C9F7FF', 'top', 'Do not look back')],
  ['Café Périphérique', 2014, 'piazza-gae-aulenti', 92],
  ['Cold Water Summit', 2018, 'lake-sherburne', 113, definePoster('heavy', '#FFFFFF', 'bottom', 'The climb was the easy part')],
  ['Deep Current', 2020, 'ocean-waves', 101],
  ['Forget Me Never', 2017, 'blue-periwinkle', 109, definePoster('italic', '#FFFFFF', 'bottom', 'Some things keep flowering')],
  ['Glass Meridian', 2024, 'piazza-gae-aulenti', 118, definePoster('spaced', '#FFFFFF', 'bottom', 'Everyone is watching')],
  ['Harbour of Lights', 2022, 'singaporean-cityscape', 122],
  ['Keeper of the Pines', 2015, 'perched-osprey', 88],
  ['Little Lookout', 2013, 'canyon-wren', 84, definePoster('serif', '#FFFFFF', 'bottom', 'Small bird, long way')],
  ['Monsoon Harvest', 2019, 'tea-gardens', 116, definePoster('serif', '#173A0C', 'top', 'Three generations, one hill')],
  ['Night Shapes', 2021, 'valley-midnight', 79],
  ['Otter Island', 2020, 'oakland-zoo-otters', 86, definePoster('heavy', '#FFE066', 'bottom', 'Make a splash')],
  ['Parallax Hotel', 2018, 'abstract-spiral', 107, definePoster('spaced', '#FF5A4F', 'bottom', 'No two floors agree')],
  ['Signal from Titan', 2012, 'saturnian-profile', 124],
  ['The Courtyard Sun', 2023, 'casa-mila', 111, definePoster('serif', '#FFF3DC', 'bottom', 'Every window has a story')],
  ['The Dune Walkers', 2011, 'extreme-desert-hike', 99],
  ['The Last Tram Home', 2016, 'beacon-street-sunset', 95],
  ['Trestle', 2025, 'high-trestle-trail', 103],
  ['Under Green Hills', 2010, 'tea-gardens', 119],
  ['Where the Snow Stays', 2024, 'lake-sherburne', 132],
];

export const DEMO_MOVIES: DemoMovie[] = MOVIE_ROWS.map(
  ([title, year, photo, durationMin, poster], index) => ({
    title,
    year,
    photo,
    durationMin,
    poster,
    zoom: poster ? 1 : 1.15,
    container: index % 3 === 1 ? 'mp4' : 'mkv',
  }),
);

// prettier-ignore
export const DEMO_SHOWS: DemoShow[] = [
  {
    title: 'Neon Straits',
    photos: ['singaporean-cityscape', 'high-trestle-trail', 'piazza-gae-aulenti', 'beacon-street-sunset'],
    durationMin: 47,
    poster: definePoster('heavy', '#FFFFFF', 'bottom', 'The city never logs off'),
    seasons: [
      ['Low Tide', 'The Night Ferry', 'Paper Lanterns', 'Dead Reckoning', 'Safe Harbour', 'High Water'],
      ['New Management', 'The Glass Floor', 'Free Port', 'Undertow', 'Landfall'],
    ],
  },
  {
    title: 'Stone and Empire',
    photos: ['roman-colosseum', 'casa-mila', 'abstract-spiral'],
    durationMin: 54,
    poster: definePoster('serif', '#FFE2B0', 'bottom', 'Built to outlast us'),
    seasons: [['Foundations', 'The Arch', 'Bread and Games', 'What Remains']],
  },
  {
    title: 'The Far Shore',
    photos: ['ocean-waves', 'lake-sherburne', 'extreme-desert-hike'],
    durationMin: 42,
    poster: definePoster('italic', '#FFFFFF', 'bottom', 'A voyage in three seasons'),
    seasons: [
      ['Cast Off', 'Fair Winds', 'The Doldrums', 'A Light to Port'],
      ['Fresh Water', 'Inland', 'The Pass'],
      ['Dry Season', 'Mirage', 'Homeward'],
    ],
  },
  {
    title: 'Wild Neighbours',
    photos: ['perched-osprey', 'oakland-zoo-otters', 'canyon-wren'],
    durationMin: 28,
    poster: definePoster('spaced', '#FFFFFF', 'bottom', 'Closer than you think'),
    seasons: [['The Fisher', 'River Families', 'Songs in the Rocks', 'Nesting Time', 'Winter Coats', 'First Flight']],
  },
];

// prettier-ignore
export const DEMO_HOME_VIDEOS: (Clip & { path: string; recordedOn: string })[] = [
  { path: '2025/Otters at the zoo', recordedOn: '2025-08-09', photo: 'oakland-zoo-otters', zoom: 1.4, durationMin: 2.6, container: 'mp4' },
  { path: '2025/Morning at the lake', recordedOn: '2025-06-21', photo: 'lake-sherburne', zoom: 1.3, durationMin: 4.2, container: 'mp4' },
  { path: '2025/Garden in April', recordedOn: '2025-04-12', photo: 'blue-periwinkle', zoom: 1.2, durationMin: 3.1, container: 'mp4' },
  { path: '2024/Rome, day two', recordedOn: '2024-10-03', photo: 'roman-colosseum', zoom: 1.4, durationMin: 11.4, container: 'mp4' },
  { path: '2024/Climbing the big dune', recordedOn: '2024-03-17', photo: 'extreme-desert-hike', zoom: 1.5, durationMin: 6.8, container: 'mp4' },
  { path: '2024/First snow from the roof', recordedOn: '2024-01-07', photo: 'beacon-street-sunset', zoom: 1.3, durationMin: 2.3, container: 'mp4' },
];

export function getEpisodeClip({ photos, durationMin }: DemoShow, episodeIndex: number): Clip {
  const photoIndex = episodeIndex % photos.length;
  return {
    photo: photos[photoIndex] ?? photos[0],
    zoom: 1.25,
    durationMin: durationMin + photoIndex,
    container: 'mkv',
  };
}

export function getClipFileName({ photo, durationMin, container }: Clip): string {
  return `clip-${photo}-${Math.round(durationMin)}.${container}`;
}

export function getPosterFileName(photo: PhotoName): string {
  return `poster-${photo}.jpg`;
}

export function getFanartFileName(photo: PhotoName): string {
  return `fanart-${photo}.jpg`;
}
