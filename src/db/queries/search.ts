import { and, desc, eq, inArray, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { PageRange } from '../../lib/library/types';
import type { VideoType } from '../../lib/media/types';
import type { SearchGroup, SearchMatch } from '../../lib/search/types';
import { createTypoPatterns } from '../../lib/search/typos';
import { createSortKey } from '../../lib/text/normalize';
import type { Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems, shows } from '../schema/mediaItems';
import { photos } from '../schema/photos';
import { buildJsonList } from './bulk';
import { countShows, selectShowPage, SHOW_ORDER_BY_SORT } from './libraryShows';
import {
  countVideos,
  createVideoCondition,
  selectVideoPage,
  VIDEO_ORDER_BY_SORT,
} from './libraryVideos';
import { countRows, selectPageIds } from './pages';
import { remoteFileColumns } from './remoteFiles';

const TYPO_CANDIDATE_LIMIT = 20;

const VIDEO_TYPE_BY_GROUP = {
  movies: 'movie',
  episodes: 'episode',
  homeVideos: 'homeVideo',
} as const;

/** The queries for the items of one group that contain each of some words, in any order. */
interface GroupSearch {
  selectMatches(range: PageRange): Promise<SearchMatch[]>;
  countMatches(): Promise<number>;
}

/**
 * The column is unqualified, so that one condition serves `mediaItems`, `shows` and `photos`.
 * GLOB scans faster than `instr`, and normalised text holds none of its special characters.
 */
function containsWord(word: string): SQL {
  return sql`searchText glob ${sql.param(`*${word}*`)}`;
}

/** SQLite tests conditions in order, and a longer word rejects more rows. */
function sortLongestFirst(words: string[]): string[] {
  return [...new Set(words)].sort((left, right) => right.length - left.length);
}

function containsWords(words: string[]): SQL | undefined {
  return and(...sortLongestFirst(words).map(containsWord));
}

function containsWordWithTypo(word: string): SQL | undefined {
  const patterns = createTypoPatterns(word);
  if (!patterns) return containsWord(word);
  return or(
    ...patterns.map(({ fragment, variants }) =>
      and(containsWord(fragment), or(...variants.map(containsWord))),
    ),
  );
}

/** Sorts first the title that equals the query, then the titles that start with it. */
function createPrefixOrder(sortTitle: Column, words: string[]): SQL[] {
  const sortKey = createSortKey(words.join(' '));
  return [desc(eq(sortTitle, sortKey)), desc(sql`instr(${sortTitle}, ${sortKey}) = 1`)];
}

/** A video also matches by the file name of a version other than its primary one. */
async function createVideoMatchCondition(
  database: Queryable,
  type: VideoType,
  words: string[],
): Promise<SQL | undefined> {
  const isMatch = containsWords(words);
  // The innermost query selects only `id`, so that the title index covers it.
  const rows = await database.values<[number]>(sql`
    select id from ${mediaItems} where isPrimary and not (${isMatch}) and contentKey in (
      select contentKey from ${mediaItems} where id in (
        select id from ${mediaItems} where type = ${type} and isPrimary = 0 and ${isMatch}
      )
    )
  `);
  // The ID test slows the scan by a third, so it is left out when the list is empty.
  const hasOtherMatch = sql`+${mediaItems.id} in ${buildJsonList(rows.flat())}`.if(rows.length > 0);
  return and(createVideoCondition(type, 'all'), or(isMatch, hasOtherMatch));
}

async function createVideoSearch(
  database: Queryable,
  type: VideoType,
  words: string[],
): Promise<GroupSearch> {
  const condition = await createVideoMatchCondition(database, type, words);
  // Episodes and home videos can be numerous; in index order their scan ends with the page.
  const prefixOrder = type === 'movie' ? createPrefixOrder(mediaItems.sortTitle, words) : [];
  const order = [...prefixOrder, ...VIDEO_ORDER_BY_SORT.title];
  return {
    countMatches: () => countVideos(database, condition),
    selectMatches: (range) => selectVideoPage(database, condition, order, range),
  };
}

function createShowSearch(database: Queryable, words: string[]): GroupSearch {
  const condition = containsWords(words);
  const order = [...createPrefixOrder(shows.sortTitle, words), ...SHOW_ORDER_BY_SORT.title];
  return {
    countMatches: () => countShows(database, condition),
    selectMatches: (range) => selectShowPage(database, condition, order, range),
  };
}

function createPhotoSearch(database: Queryable, words: string[]): GroupSearch {
  const condition = containsWords(words);
  const order = [desc(photos.sortTime)];
  return {
    countMatches: () => countRows(database, photos, condition),
    async selectMatches(range) {
      const pageIds = await selectPageIds(database, photos, condition, order, range);
      if (pageIds.length === 0) return [];
      return database
        .select({ photo: remoteFileColumns })
        .from(photos)
        .innerJoin(fileEntries, eq(fileEntries.id, photos.fileId))
        .where(inArray(photos.id, buildJsonList(pageIds)))
        .orderBy(...order);
    },
  };
}

/** `words` are normalised search text. */
export async function createGroupSearch(
  database: Queryable,
  group: SearchGroup,
  words: string[],
): Promise<GroupSearch> {
  if (group === 'shows') return createShowSearch(database, words);
  if (group === 'photos') return createPhotoSearch(database, words);
  return createVideoSearch(database, VIDEO_TYPE_BY_GROUP[group], words);
}

/** Matches the search texts that contain each of `words` with up to one typo. */
export function createTypoCondition(words: string[]): SQL | undefined {
  return and(...sortLongestFirst(words).map(containsWordWithTypo));
}

/** The search texts of the first few titles in `group` that satisfy `typoCondition`. */
export async function selectSimilarTitles(
  database: Queryable,
  group: VideoType | 'show',
  typoCondition: SQL | undefined,
): Promise<string[]> {
  const table = group === 'show' ? shows : mediaItems;
  const isInGroup = group === 'show' ? undefined : createVideoCondition(group, 'all');
  const rows = await database.values<[string]>(sql`
    select searchText from ${table}
    where ${and(isInGroup, typoCondition)} limit ${TYPO_CANDIDATE_LIMIT}
  `);
  return rows.flat();
}
