import { and, count, desc, eq, inArray, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { PageRange } from '../../lib/library/types';
import type { VideoType } from '../../lib/media/types';
import type { SearchGroup, SearchMatch } from '../../lib/search/types';
import { createTypoPatterns } from '../../lib/search/typos';
import { createSortKey } from '../../lib/text/normalize';
import type { Queryable } from '../database';
import { fileEntries } from '../schema/fileEntries';
import { mediaItems, shows } from '../schema/mediaItems';
import { photos } from '../schema/photos';
import { countShows, selectShowPage, SHOW_ORDER_BY_SORT } from './libraryShows';
import {
  countVideos,
  createVideoCondition,
  selectVideoPage,
  VIDEO_ORDER_BY_SORT,
} from './libraryVideos';
import { remoteFileColumns } from './remoteFiles';

const TYPO_CANDIDATE_LIMIT = 20;

/** `words` are normalised search text; a match contains each of them, in any order. */
interface GroupQueries {
  selectMatches(database: Queryable, words: string[], range: PageRange): Promise<SearchMatch[]>;
  countMatches(database: Queryable, words: string[]): Promise<number>;
}

// GLOB scans faster than `instr`, and normalised text holds none of its special characters.
function containsWord(column: Column, word: string): SQL {
  return sql`${column} glob ${`*${word}*`}`;
}

function containsWords(column: Column, words: string[]): SQL | undefined {
  return and(...words.map((word) => containsWord(column, word)));
}

function containsWordsWithTypos(column: Column, words: string[]): SQL | undefined {
  const conditions = words.map((word) => {
    const patterns = createTypoPatterns(word);
    if (!patterns) return containsWord(column, word);
    return or(
      ...patterns.map(({ fragment, variants }) =>
        and(
          containsWord(column, fragment),
          or(...variants.map((variant) => containsWord(column, variant))),
        ),
      ),
    );
  });
  return and(...conditions);
}

/** Sorts first the title that equals the query, then the titles that start with it. */
function createPrefixOrder(sortTitle: Column, words: string[]): SQL[] {
  const sortKey = createSortKey(words.join(' '));
  return [desc(eq(sortTitle, sortKey)), desc(sql`instr(${sortTitle}, ${sortKey}) = 1`)];
}

/** A video also matches by the file name of a version other than its primary one. */
function createVideoMatchCondition(type: VideoType, words: string[]): SQL | undefined {
  const isMatch = containsWords(mediaItems.searchText, words);
  const idsOfOtherMatches = sql`(
    select primary_version.id
    from ${mediaItems} cross join ${mediaItems} as primary_version using (contentKey)
    where ${and(eq(mediaItems.type, type), eq(mediaItems.isPrimary, false), isMatch)}
  )`;
  return and(
    createVideoCondition(type, 'all'),
    or(isMatch, sql`+${mediaItems.id} in ${idsOfOtherMatches}`),
  );
}

function createVideoQueries(type: VideoType): GroupQueries {
  return {
    countMatches: (database, words) =>
      countVideos(database, createVideoMatchCondition(type, words)),
    selectMatches(database, words, range) {
      // Episodes and home videos can be numerous; in index order their scan ends with the page.
      const prefixOrder = type === 'movie' ? createPrefixOrder(mediaItems.sortTitle, words) : [];
      const order = [...prefixOrder, ...VIDEO_ORDER_BY_SORT.title];
      return selectVideoPage(database, createVideoMatchCondition(type, words), order, range);
    },
  };
}

const showQueries: GroupQueries = {
  countMatches: (database, words) => countShows(database, containsWords(shows.searchText, words)),
  selectMatches(database, words, range) {
    const order = [...createPrefixOrder(shows.sortTitle, words), ...SHOW_ORDER_BY_SORT.title];
    return selectShowPage(database, containsWords(shows.searchText, words), order, range);
  },
};

const photoQueries: GroupQueries = {
  async countMatches(database, words) {
    const [row] = await database
      .select({ rowCount: count() })
      .from(photos)
      .where(containsWords(photos.searchText, words));
    return row?.rowCount ?? 0;
  },
  selectMatches(database, words, { offset, limit }) {
    const order = desc(photos.sortTime);
    const pageIds = database
      .select({ id: photos.id })
      .from(photos)
      .where(containsWords(photos.searchText, words))
      .orderBy(order)
      .limit(limit)
      .offset(offset);
    return database
      .select({ photo: remoteFileColumns })
      .from(photos)
      .innerJoin(fileEntries, eq(fileEntries.id, photos.fileId))
      .where(inArray(photos.id, pageIds))
      .orderBy(order);
  },
};

export const QUERIES_BY_GROUP: Record<SearchGroup, GroupQueries> = {
  movies: createVideoQueries('movie'),
  shows: showQueries,
  episodes: createVideoQueries('episode'),
  homeVideos: createVideoQueries('homeVideo'),
  photos: photoQueries,
};

/** The search texts of the titles in `group` that match `words` with up to one typo each. */
export async function selectSimilarTitles(
  database: Queryable,
  group: VideoType | 'show',
  words: string[],
): Promise<string[]> {
  const table = group === 'show' ? shows : mediaItems;
  const isInGroup = group === 'show' ? undefined : createVideoCondition(group, 'all');
  const rows = await database
    .select({ searchText: table.searchText })
    .from(table)
    .where(and(isInGroup, containsWordsWithTypos(table.searchText, words)))
    .limit(TYPO_CANDIDATE_LIMIT);
  return rows.map(({ searchText }) => searchText);
}
