import {
  createGroupSearch,
  createTypoCondition,
  selectSimilarTitles,
} from '../../db/queries/search';
import type { PageRange } from '../../lib/library/types';
import { getStem } from '../../lib/media/paths';
import { rankByTitle } from '../../lib/search/ranking';
import {
  MAX_QUERY_LENGTH,
  SEARCH_GROUPS,
  type SearchGroup,
  type SearchGroupResult,
  type SearchMatch,
  type SearchResult,
} from '../../lib/search/types';
import { correctWords, createTypoPatterns } from '../../lib/search/typos';
import { normalizeSearchText } from '../../lib/text/normalize';
import type { ServiceContext } from '../context';

const PREVIEW_RANGE: PageRange = { offset: 0, limit: 10 };
/** Each corrected word adds about four patterns per character to the statement. */
const MAX_CORRECTED_WORD_COUNT = 8;

/** The large groups are scanned for a typo only when the small ones have no similar title. */
const TYPO_SEARCH_TIERS = [['movie', 'show'], ['homeVideo'], ['episode']] as const;

/** Both methods throw a `RangeError` for a query longer than `MAX_QUERY_LENGTH`. */
export interface SearchService {
  /** Matches titles and file names that contain every word, ignoring order, case and accents. */
  searchLibrary(query: string): Promise<SearchResult>;
  /** One page of a group's matches. It corrects no typo: pass `correctedQuery` if there is one. */
  listMatches(query: string, group: SearchGroup, range: PageRange): Promise<SearchMatch[]>;
}

function parseQuery(query: string): string[] {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new RangeError(
      `query length ${query.length} exceeds MAX_QUERY_LENGTH ${MAX_QUERY_LENGTH}`,
    );
  }
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

function getMatchTitle(match: SearchMatch): string {
  if ('photo' in match) return getStem(match.photo.path);
  return 'video' in match ? match.video.title : match.title;
}

export function createSearchService({ database }: ServiceContext): SearchService {
  async function searchGroup(words: string[], group: SearchGroup): Promise<SearchGroupResult> {
    const search = await createGroupSearch(database, group, words);
    const matches = await search.selectMatches(PREVIEW_RANGE);
    const isComplete = matches.length < PREVIEW_RANGE.limit;
    const totalCount = isComplete ? matches.length : await search.countMatches();
    return { group, totalCount, matches: rankByTitle(matches, words, getMatchTitle) };
  }

  async function searchGroups(
    words: string[],
    groups: readonly SearchGroup[],
  ): Promise<SearchGroupResult[]> {
    const results = await Promise.all(groups.map((group) => searchGroup(words, group)));
    return results.filter(({ totalCount }) => totalCount > 0);
  }

  async function findCorrection(words: string[]): Promise<string[] | null> {
    if (words.length > MAX_CORRECTED_WORD_COUNT || !words.some(createTypoPatterns)) return null;
    const typoCondition = createTypoCondition(words);
    for (const tier of TYPO_SEARCH_TIERS) {
      const titles = await Promise.all(
        tier.map((group) => selectSimilarTitles(database, group, typoCondition)),
      );
      const correctedWords = correctWords(words, titles.flat());
      if (correctedWords) return correctedWords;
    }
    return null;
  }

  return {
    async listMatches(query, group, range) {
      const words = parseQuery(query);
      if (words.length === 0) return [];
      const search = await createGroupSearch(database, group, words);
      return rankByTitle(await search.selectMatches(range), words, getMatchTitle);
    },

    async searchLibrary(query) {
      const words = parseQuery(query);
      if (words.length === 0) return { correctedQuery: null, groups: [] };
      const groups = await searchGroups(words, SEARCH_GROUPS);
      const correctedWords = groups.length === 0 ? await findCorrection(words) : null;
      if (!correctedWords) return { correctedQuery: null, groups };
      const groupsWithTitles = SEARCH_GROUPS.filter((group) => group !== 'photos');
      return {
        correctedQuery: correctedWords.join(' '),
        groups: await searchGroups(correctedWords, groupsWithTitles),
      };
    },
  };
}
