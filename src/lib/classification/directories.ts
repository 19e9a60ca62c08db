import { getFileName, getParentPath } from '../media/paths';
import {
  CROSS_PATTERNS,
  findEpisodeMarker,
  SEASON_AND_EPISODE_PATTERNS,
  type EpisodeMarker,
} from './episodeMarkers';
import { parseName, type Name } from './names';
import { fragment, pattern, SEASON_WORD, SEPARATOR } from './patterns';
import { hasSourceTag } from './releaseTags';
import { findBracketedYear, parseMovieTitle, parseShowTitle } from './titles';
import type { LibraryKind, TitleAndYear } from './types';

/** What the directories of a path say about the files in the last of them. */
export interface DirectoryContext {
  library: LibraryKind | null;
  /** Under a directory such as `DCIM` or `Family`, where a number or a year means little. */
  isPersonal: boolean;
  /** The nearest directory whose name can be the title of a show. */
  show: TitleAndYear | null;
  season: number | null;
  /** Set when the directory itself is named like an episode. */
  episodeMarker: EpisodeMarker | null;
  /** Set when the directory is named like a movie. */
  movie: (TitleAndYear & { isRelease: boolean }) | null;
  /** The number of a `CD1` or `Disc 2` directory. */
  disc: number | null;
  isExtras: boolean;
}

const QUALIFIER = fragment`(?:(?:my|all|new|old|kids?'?s?|children'?s|hd|uhd|4k|3d|\d{1,4}p?|animated|anime|classic|foreign|documentary)${SEPARATOR}+)?`;
const QUALITY_SUFFIX = fragment`(?:${SEPARATOR}*\(?(?:hd|uhd|4k|3d|\d|\d{3,4}p|kids|library|archive)\)?)?`;

const LIBRARY_PATTERNS: [LibraryKind, RegExp][] = [
  [
    'homeVideos',
    pattern`^(?:my\s)?(?:home|family|personal)${SEPARATOR}?(?:videos?|movies?|films?)\b`,
  ],
  [
    'movies',
    pattern`^${QUALIFIER}(?:movies?|films?|filme[rns]?|filmy|pel[ií]culas|cinema|фильмы|кино|映画|电影|電影|영화)${QUALITY_SUFFIX}$`,
  ],
  [
    'tv',
    pattern`^${QUALIFIER}(?:tv|(?:tv${SEPARATOR}?)?(?:shows|s[eé]ries?|serien|serier|seriale?s?)|s[eé]ries?\stv|television|animes?|dramas|сериалы|电视剧|電視劇|ドラマ|アニメ|드라마)${QUALITY_SUFFIX}$`,
  ],
];
const PERSONAL_PATTERN = pattern`^(?:dcim|camera(?:\s(?:roll|uploads))?|family|photos|pictures|i?phone|gopro|drone|holidays?|vacations?|avchd|whatsapp.*)$`;
const GENERIC_PATTERN = pattern`^(?:
  media|multimedia|videos?|downloads?|torrents?|completed?|incoming|unsorted|misc|new(?:\sfolder)?|te?mp|public|
  shared?|data|library|plex|mnt|home|nas|server|storage|volumes?\d*|[a-z]:|.?
)$`;
const DISC_STRUCTURE_PATTERN = pattern`^(?:video\sts|bdmv|stream|episodes|\d{3,4}p)$`;
const DISC_PATTERN = pattern`^(?:cd|dvd|dis[ck]|part)${SEPARATOR}?(\d{1,2})$`;
const SPECIALS_PATTERN = pattern`^(?:specials?|sp[eé]ciaux|especiales|speciali)$`;
const SEASON_PATTERNS = [
  pattern`(?:^|[\s.([-])(?:${SEASON_WORD}${SEPARATOR}*|s)(\d{1,2}|\d{4})(?![\da-z])`,
  pattern`(?:^|[\s.([-])(\d{1,2})(?:st|nd|rd|th|[ªºa.])?[\s.]*${SEASON_WORD}(?![a-z])`,
  pattern`第(\d{1,2})[季期]`,
];
const EXTRAS_PATTERN = pattern`^(?:
  extras?|bonus(?:\s(?:features|disc))?|special\sfeatures|featurettes?|trailers?|samples?|interviews|scenes|
  deleted[\s.]scenes|behind[\s.]the[\s.]scenes|shorts|clips|others?|backdrops
)$`;

const ROOT_CONTEXT: DirectoryContext = {
  library: null,
  isPersonal: false,
  show: null,
  season: null,
  episodeMarker: null,
  movie: null,
  disc: null,
  isExtras: false,
};

/** Reads `Season 2`, `Specials` or `Title S02 1080p`. `prefix` is the text before the season. */
function findSeason(text: string): { season: number; prefix: string } | null {
  if (SPECIALS_PATTERN.test(text)) return { season: 0, prefix: '' };
  for (const candidate of SEASON_PATTERNS) {
    const match = candidate.exec(text);
    if (match) return { season: Number(match[1]), prefix: text.slice(0, match.index) };
  }
  return null;
}

export function isSeasonDirectory(directoryName: string): boolean {
  return findSeason(parseName(directoryName).text) !== null;
}

function parseMovieDirectory(
  { text, tagIndex, hasTags }: Name,
  library: LibraryKind | null,
): DirectoryContext['movie'] {
  const { title, year } = parseMovieTitle(text, tagIndex);
  const isRelease = hasTags && (year !== null || hasSourceTag(text));
  const isDated = year !== null && (library === 'movies' || findBracketedYear(text) !== null);
  return title !== '' && (isRelease || isDated) ? { title, year, isRelease } : null;
}

function resolveLibrary(parent: DirectoryContext, library: LibraryKind, text: string): LibraryKind {
  const isMovieGenre = parent.library === 'movies' && /^(?:anime|drama)/i.test(text);
  return parent.library !== null && (parent.library === 'homeVideos' || isMovieGenre)
    ? parent.library
    : library;
}

function extendContext(parent: DirectoryContext, directoryName: string): DirectoryContext {
  const name = parseName(directoryName);
  const { text } = name;
  const inherited = { ...ROOT_CONTEXT, library: parent.library, isPersonal: parent.isPersonal };

  const library = LIBRARY_PATTERNS.find(([, candidate]) => candidate.test(text))?.[0];
  if (library) return { ...ROOT_CONTEXT, library: resolveLibrary(parent, library, text) };
  if (parent.isExtras || DISC_STRUCTURE_PATTERN.test(text)) return parent;
  if (PERSONAL_PATTERN.test(text) && parent.library === null)
    return { ...inherited, isPersonal: true };
  if (GENERIC_PATTERN.test(text) && parent.library !== 'tv') return inherited;

  const disc = DISC_PATTERN.exec(text)?.[1];
  if (disc !== undefined) return { ...parent, disc: Number(disc) };
  if (EXTRAS_PATTERN.test(text)) {
    const isBesideMovie = parent.movie !== null && !parent.isPersonal;
    const isInTitle = parent.season !== null || (parent.library !== null && parent.show !== null);
    const isUnmistakable = /^(?:extra|featurette|trailer|sample|bonus)/i.test(text);
    const isExtras = isBesideMovie || (isInTitle && (isUnmistakable || parent.library === 'tv'));
    return { ...parent, isExtras };
  }

  const episodeMarker = findEpisodeMarker(text, [
    ...SEASON_AND_EPISODE_PATTERNS,
    ...CROSS_PATTERNS,
  ]);
  const seasonMarker = episodeMarker ?? findSeason(text);
  const isShowDirectory = parent.library === 'tv' && parent.show !== null;
  if (seasonMarker && (seasonMarker.season !== 0 || episodeMarker || parent.show)) {
    const show = parseShowTitle(seasonMarker.prefix);
    const isNamedByParent = show.title === '' || show.title === parent.show?.title;
    return {
      ...inherited,
      show: isNamedByParent ? (parent.show ?? null) : show,
      season: seasonMarker.season,
      episodeMarker,
    };
  }
  if (isShowDirectory && /^(?:\d{1,2}|\d{4})$/.test(text))
    return { ...parent, season: Number(text) };
  if (parent.season !== null) return parent;
  return {
    ...inherited,
    show: parseShowTitle(text),
    movie: parseMovieDirectory(name, parent.library),
  };
}

const MAX_CACHE_SIZE = 2000;
const contextCache = new Map<string, DirectoryContext>();

export function getDirectoryContext(directoryPath: string): DirectoryContext {
  if (directoryPath === '') return ROOT_CONTEXT;
  let context = contextCache.get(directoryPath);
  if (!context) {
    context = extendContext(
      getDirectoryContext(getParentPath(directoryPath)),
      getFileName(directoryPath),
    );
    if (contextCache.size >= MAX_CACHE_SIZE) contextCache.clear();
    contextCache.set(directoryPath, context);
  }
  return context;
}
