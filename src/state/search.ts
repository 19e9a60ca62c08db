import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { SearchGroup, SearchMatch, SearchResult } from '../lib/search/types';
import { ITEM_QUERY_META, VIDEO_INFO_QUERY_META } from './library';
import { usePagedQuery, type PagedList } from './pagedQuery';
import { usePreference, useUpdatePreferences } from './preferences';
import { useServices } from './services';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_RECENT_SEARCH_COUNT = 10;

/** Searches once `text` has been unchanged for 250 ms. `query` is the text that was searched. */
export function useSearch(text: string): UseQueryResult<SearchResult & { query: string }> {
  const { search } = useServices();
  const [query, setQuery] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useQuery({
    queryKey: ['search', query],
    queryFn: async () => ({ ...(await search.searchLibrary(query)), query }),
    meta: ITEM_QUERY_META,
    // A hidden Search tab must not scan the library again for each batch of a crawl.
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

export function useSearchMatches(query: string, group: SearchGroup): PagedList<SearchMatch> {
  const { search } = useServices();
  return usePagedQuery(['search', query, group], VIDEO_INFO_QUERY_META, (range) =>
    search.listMatches(query, group, range),
  );
}

interface RecentSearches {
  /** The most recent comes first. */
  queries: string[];
  addQuery(query: string): void;
  clearQueries(): void;
}

export function useRecentSearches(): RecentSearches {
  const queries = usePreference('recentSearches');
  const updatePreferences = useUpdatePreferences();
  return {
    queries,
    addQuery(query) {
      if (query === '') return;
      const otherQueries = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
      updatePreferences({
        recentSearches: [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT),
      });
    },
    clearQueries: () => updatePreferences({ recentSearches: [] }),
  };
}
