import type { LibraryItem } from '../library/types';
import type { RemoteFile } from '../media/types';

export const SEARCH_GROUPS = ['movies', 'shows', 'episodes', 'homeVideos', 'photos'] as const;

/** The longest query, in UTF-16 code units. */
export const MAX_QUERY_LENGTH = 255;

export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export interface PhotoMatch {
  photo: RemoteFile;
}

export type SearchMatch = LibraryItem | PhotoMatch;

export interface SearchGroupResult {
  group: SearchGroup;
  totalCount: number;
  /** The best few of `totalCount` matches. */
  matches: SearchMatch[];
}

export interface SearchResult {
  /** The query that the groups answer, when the typed one had no match because of a typo. */
  correctedQuery: string | null;
  /** Only the groups that have a match. */
  groups: SearchGroupResult[];
}
