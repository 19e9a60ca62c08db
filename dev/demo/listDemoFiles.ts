import type { FakeFileOptions } from '../fake-smb/fakeShare';
import {
  DEMO_HOME_VIDEOS,
  DEMO_MOVIES,
  DEMO_SHOWS,
  getClipFileName,
  getEpisodeClip,
  getFanartFileName,
  getPosterFileName,
  type Clip,
  type PhotoName,
} from './catalogue';
import { DEMO_PHOTOS } from './photoCatalogue';

export const LONG_TITLE =
  'A Remarkably Long and Entirely Unabridged Account of the Journey to the Other Side of the Mountain and Back Again';
export const CJK_TITLE = '夜明けの港と七つの灯台の物語';
export const RIGHT_TO_LEFT_TITLE = 'رحلة إلى ما وراء الكثبان الحمراء';

const DAY_MS = 86_400_000;
const LAST_IMPORT_TIME = Date.UTC(2025, 9, 18, 20, 30);
/** Reported sizes are those of real videos; the fake share pads each file with zeros. */
const VIDEO_BYTES_PER_MINUTE = 17_300_000;
const ARTWORK_SIZE = 412_000;
const PHOTO_SIZE = 1_240_000;
const SUBTITLE_CUE_COUNT = 900;
const SUBTITLE_LINES = {
  en: [
    'We should have left an hour ago.',
    'Then we would have missed this.',
    'Look at that light.',
  ],
  fr: ['On aurait dû partir il y a une heure.', 'Et on aurait raté ça.', 'Regarde cette lumière.'],
};

/** A file of the demo share. `mediaFileName` names its content in `media/`. */
export interface DemoFile extends FakeFileOptions {
  path: string;
  mediaFileName?: string;
  clip?: Clip;
}

function describeClip(pathWithoutExtension: string, clip: Clip, modifiedAt?: number): DemoFile {
  return {
    path: `${pathWithoutExtension}.${clip.container}`,
    mediaFileName: getClipFileName(clip),
    clip,
    size:
      Math.round(clip.durationMin * VIDEO_BYTES_PER_MINUTE) + pathWithoutExtension.length * 1009,
    modifiedAt,
  };
}

function describeArtwork(directory: string, photo: PhotoName): DemoFile[] {
  return [
    {
      path: `${directory}/poster.jpg`,
      mediaFileName: getPosterFileName(photo),
      size: ARTWORK_SIZE,
    },
    {
      path: `${directory}/fanart.jpg`,
      mediaFileName: getFanartFileName(photo),
      size: ARTWORK_SIZE,
    },
  ];
}

function describeSubtitles(pathWithoutExtension: string): DemoFile[] {
  const formatTime = (timeSec: number): string =>
    new Date(timeSec * 1000).toISOString().slice(11, 23).replace('.', ',');
  return Object.entries(SUBTITLE_LINES).map(([language, lines]) => ({
    path: `${pathWithoutExtension}.${language}.srt`,
    content: Array.from(
      { length: SUBTITLE_CUE_COUNT },
      (_, index) =>
        `${index + 1}\n${formatTime(index * 8)} --> ${formatTime(index * 8 + 7)}\n${lines[index % lines.length]}\n`,
    ).join('\n'),
  }));
}

function listMovieFiles(): DemoFile[] {
  return DEMO_MOVIES.flatMap((movie, index) => {
    const name = `${movie.title} (${movie.year})`;
    const stem = `Movies/${name}/${name}`;
    const modifiedAt = LAST_IMPORT_TIME - ((index * 13 + 9) % DEMO_MOVIES.length) * 11 * DAY_MS;
    const artwork = movie.poster ? describeArtwork(`Movies/${name}`, movie.photo) : [];
    const video = describeClip(stem, movie, modifiedAt);
    const versions =
      movie.title === 'Beyond the Rings'
        ? [
            describeClip(`${stem} - 720p`, movie, modifiedAt),
            { ...describeClip(`${stem} - 1080p`, movie, modifiedAt), size: 9_480_000_000 },
          ]
        : [video];
    return [...versions, ...artwork, ...(index < 2 ? describeSubtitles(stem) : [])];
  });
}

function listShowFiles(): DemoFile[] {
  const padNumber = (index: number): string => String(index + 1).padStart(2, '0');
  return DEMO_SHOWS.flatMap((show) => [
    ...describeArtwork(`TV/${show.title}`, show.photos[0]),
    ...show.seasons.flatMap((titles, seasonIndex) =>
      titles.map((title, episodeIndex) =>
        describeClip(
          `TV/${show.title}/Season ${padNumber(seasonIndex)}/${show.title} - S${padNumber(seasonIndex)}E${padNumber(episodeIndex)} - ${title}`,
          getEpisodeClip(show, seasonIndex + episodeIndex),
        ),
      ),
    ),
  ]);
}

export function listDemoFiles(): DemoFile[] {
  return [
    ...listMovieFiles(),
    ...listShowFiles(),
    ...describeSubtitles('TV/Neon Straits/Season 01/Neon Straits - S01E03 - Paper Lanterns'),
    ...DEMO_HOME_VIDEOS.map((video) =>
      describeClip(`Home Videos/${video.path}`, video, Date.parse(`${video.recordedOn}T12:00:00Z`)),
    ),
    ...DEMO_PHOTOS.map(({ album, fileName, takenAt }, index) => ({
      path: `Photos/${album}/${fileName}`,
      mediaFileName: fileName,
      size: PHOTO_SIZE + ((index * 7) % 11) * 93_000,
      modifiedAt: takenAt,
    })),
    { path: 'Read me.txt', content: 'Films go in Movies, one folder each.\n' },
  ];
}

/** Very long, CJK and right-to-left names, for checking layouts. */
export function listUnusualTitleFiles(): DemoFile[] {
  const titles = [LONG_TITLE, CJK_TITLE, RIGHT_TO_LEFT_TITLE];
  return DEMO_MOVIES.slice(0, titles.length).flatMap((clip, index) => {
    const title = titles[index];
    return [
      describeClip(`Movies/${title} (2020)`, clip),
      describeClip(`TV/${title}/Season 01/S01E01 - ${title}`, clip),
      describeClip(`Home Videos/${title}`, clip),
    ];
  });
}
