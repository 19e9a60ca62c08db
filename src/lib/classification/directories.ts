import { getFileName, getParentPath } from '../media/paths';
import {
  AMBIGUOUS_EXTRAS_PATTERN,
  COLLECTION_PATTERN,
  DISC_PATTERN,
  EXTRAS_PATTERN,
  GENERIC_PATTERN,
  LIBRARY_PATTERNS,
  MOVIE_GENRE_PATTERN,
  PERSONAL_PATTERN,
  SHOW_VARIANT_PATTERNS,
  TRANSPARENT_PATTERN,
} from './directoryNames';
import {
  EPISODE_DIRECTORY_PATTERNS,
  findEpisodeMarker,
  type EpisodeMarker,
} from './episodeMarkers';
import { parseName, type Name } from './names';
import { hasSourceTag } from './releaseTags';
import { findSeasonMarker } from './seasons';
import { findBracketedYear, parseMovieTitle, parseShowTitle } from './titles';
import type { LibraryKind, TitleAndYear } from './types';

/** What the directories of a path say about the files in the last of them. */
export interface DirectoryContext {
  library: LibraryKind | null;
  /** Under a directory such as `DCIM` or `Family`, where a number or a year means little. */
  isPersonal: boolean;
  isAnime: boolean;
  /** The nearest directory whose name can be the title of a show. */
  show: TitleAndYear | null;
  /** Whether `show` is inside another such directory, as a story arc or a show in a genre is. */
  isNested: boolean;
  season: number | null;
  /** Set when `season` comes from a bare number, which can also be a title such as "24". */
  isSeasonGuessed: boolean;
  /** Set when the directory itself is named like an episode. */
  episodeMarker: EpisodeMarker | null;
  /** Set when the directory is named like a movie. */
  movie: (TitleAndYear & { isRelease: boolean }) | null;
  /** The directory's name, when it has a source tag, or a fansub group and tags. */
  releaseName: Name | null;
  /** The number of a `CD1` or `Disc 2` directory. */
  disc: number | null;
  isExtras: boolean;
}

function createContext({
  library,
  isPersonal = false,
  isAnime = false,
}: Pick<DirectoryContext, 'library'> & Partial<DirectoryContext>): DirectoryContext {
  return {
    library,
    isPersonal,
    isAnime,
    show: null,
    isNested: false,
    season: null,
    isSeasonGuessed: false,
    episodeMarker: null,
    movie: null,
    releaseName: null,
    disc: null,
    isExtras: false,
  };
}

function parseMovieDirectory(
  { text, tagIndex, hasTags }: Name,
  library: LibraryKind | null,
): DirectoryContext['movie'] {
  if ((!hasTags && !/\d{4}/.test(text)) || COLLECTION_PATTERN.test(text)) return null;
  const { title, year } = parseMovieTitle(text, tagIndex);
  const isRelease = hasTags && (year !== null || hasSourceTag(text));
  const isDated = year !== null && (library === 'movies' || findBracketedYear(text) !== null);
  return title !== '' && (isRelease || isDated) ? { title, year, isRelease } : null;
}

function isExtrasDirectory(
  text: string,
  { library, movie, show, season, isPersonal }: DirectoryContext,
): boolean {
  if (isPersonal) return false;
  // "TV/Extras" is a show, and "Holiday (2019)/Clips" holds home videos.
  const isInShow = season !== null || (library === 'tv' && show !== null);
  if (EXTRAS_PATTERN.test(text)) return isInShow || movie !== null || library === 'movies';
  const isInMovie = movie !== null && (movie.isRelease || library !== null);
  return (isInShow || isInMovie) && AMBIGUOUS_EXTRAS_PATTERN.test(text);
}

/** Reads `Season 2`, `Title S02 1080p` and `Title S02E05`. */
function parseSeasonDirectory(text: string, parent: DirectoryContext): DirectoryContext | null {
  const episodeMarker = findEpisodeMarker(text, EPISODE_DIRECTORY_PATTERNS);
  const marker = episodeMarker ?? findSeasonMarker(text);
  if (!marker) return null;
  // "Open Season 2 (2008)" and "4x4 (2019)" are movies, and "4x4 trips" holds home videos.
  if (parent.library === 'movies' && /\d{4}/.test(text) && !/s\d\d/i.test(text)) return null;
  if (episodeMarker?.prefix === '' && parent.season === null && /^\d+x/i.test(text)) return null;

  const titleText = findSeasonMarker(marker.prefix)?.prefix ?? marker.prefix;
  // The number in "03 - Season 3" only sorts the directory.
  const isSortPrefix = /^\d+[\s.-]*$/.test(titleText) && parseInt(titleText, 10) === marker.season;
  const named = parseShowTitle(isSortPrefix && parent.show !== null ? '' : titleText);
  const parentShow = parent.isSeasonGuessed
    ? { title: String(parent.season), year: null }
    : parent.show;
  const show = named.title === '' || named.title === parentShow?.title ? parentShow : named;
  const isNested = show === parentShow ? parent.isNested : parent.show !== null;
  return { ...createContext(parent), show, isNested, season: marker.season, episodeMarker };
}

function extendContext(
  parent: DirectoryContext,
  directoryName: string,
  correction: LibraryKind | null,
): DirectoryContext {
  const name = parseName(directoryName);
  const { text } = name;
  const { library } = parent;

  const namedLibrary = LIBRARY_PATTERNS.find(([, candidate]) => candidate.test(text))?.[0];
  if (namedLibrary) {
    const isAnime = /anime|アニメ/i.test(text);
    const isMovieGenre = library === 'movies' && (isAnime || /cartoons/i.test(text));
    const keepsLibrary = correction !== null || library === 'homeVideos' || isMovieGenre;
    return createContext({
      library: keepsLibrary ? library : namedLibrary,
      isAnime: isAnime || parent.isAnime,
    });
  }
  if (parent.isExtras || TRANSPARENT_PATTERN.test(text)) return parent;
  if (library === null && PERSONAL_PATTERN.test(text))
    return createContext({ library, isPersonal: true });
  if (library === null && !parent.isPersonal && MOVIE_GENRE_PATTERN.test(text))
    return createContext({ library: 'movies' });
  if (library !== 'tv' && GENERIC_PATTERN.test(text)) return createContext(parent);
  if (isExtrasDirectory(text, parent)) return { ...parent, isExtras: true };

  const disc = DISC_PATTERN.exec(text)?.[1];
  if (disc !== undefined) return { ...parent, disc: Number(disc) };
  const seasonContext = parseSeasonDirectory(text, parent);
  if (seasonContext) return seasonContext;
  if (library === 'tv' && parent.show !== null && /^(?:\d{1,2}|\d{4})$/.test(text)) {
    return { ...parent, season: Number(text), isSeasonGuessed: true };
  }
  if (parent.season !== null && !parent.isSeasonGuessed) return parent;
  if (parent.show !== null && SHOW_VARIANT_PATTERNS.some((candidate) => candidate.test(text))) {
    const show = { ...parent.show, title: `${parent.show.title} (${text})` };
    return { ...createContext(parent), show, isNested: parent.isNested };
  }
  return {
    ...createContext(parent),
    show: parseShowTitle(text),
    isNested: parent.show !== null,
    movie: parseMovieDirectory(name, library),
    releaseName: name.hasTags && (name.isFansub || hasSourceTag(text)) ? name : null,
  };
}

const MAX_CACHE_SIZE = 2000;
const contextCache = new Map<string, DirectoryContext>();

/** `correction` replaces the library that the directories name. */
export function getDirectoryContext(
  directoryPath: string,
  correction: LibraryKind | null,
): DirectoryContext {
  if (directoryPath === '') return createContext({ library: correction });
  const cacheKey = `${correction}/${directoryPath}`;
  let context = contextCache.get(cacheKey);
  if (!context) {
    context = extendContext(
      getDirectoryContext(getParentPath(directoryPath), correction),
      getFileName(directoryPath),
      correction,
    );
    if (contextCache.size >= MAX_CACHE_SIZE) contextCache.clear();
    contextCache.set(cacheKey, context);
  }
  return context;
}
