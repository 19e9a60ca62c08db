import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';
import type { AppEvents, EventBus } from '../services/events';

type EventName = keyof AppEvents;

declare module '@tanstack/react-query' {
  interface Register {
    /** The events after which the query is fetched again. */
    queryMeta: { invalidatedBy: EventName[] };
    /** Set when the screen shows the mutation's error itself. */
    mutationMeta: { hasInlineError: boolean };
  }
}

const INVALIDATION_INTERVAL_MS = 400;

/** `onMutationError` receives each failure that no screen shows inline. */
export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    // Queries read the local database or the home network, so internet access is irrelevant.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) onMutationError(error);
      },
    }),
  });
}

/**
 * Invalidates at once on an event, then at most once per interval while that event repeats.
 * Returns the function that stops it.
 */
export function invalidateOnEvents(queryClient: QueryClient, events: EventBus): () => void {
  const timers = new Map<EventName, ReturnType<typeof setTimeout>>();
  const pendingEvents = new Set<EventName>();

  // A fetch that began before an event may return old rows. It is repeated when it ends, because
  // cancelling it on each event would keep a slow query from ever finishing during a crawl.
  const outdatedFetches = new WeakSet<Query>();
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.state.fetchStatus === 'idle' && outdatedFetches.delete(query)) {
      queueMicrotask(
        () => void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }),
      );
    }
  });

  function invalidateQueries(eventName: EventName): void {
    const predicate = (query: Query): boolean =>
      query.meta?.invalidatedBy.includes(eventName) ?? false;
    const fetchingQueries = queryClient
      .getQueryCache()
      .findAll({ predicate, fetchStatus: 'fetching' });
    for (const query of fetchingQueries) outdatedFetches.add(query);
    void queryClient.invalidateQueries({ predicate, fetchStatus: 'idle' });
  }

  function handleEvent(eventName: EventName): void {
    if (timers.has(eventName)) {
      pendingEvents.add(eventName);
      return;
    }
    const endInterval = (): void => {
      timers.delete(eventName);
      if (pendingEvents.delete(eventName)) handleEvent(eventName);
    };
    timers.set(eventName, setTimeout(endInterval, INVALIDATION_INTERVAL_MS));
    invalidateQueries(eventName);
  }

  events.on('*', handleEvent);
  return () => {
    events.off('*', handleEvent);
    unsubscribeFromCache();
    timers.forEach((timer) => clearTimeout(timer));
  };
}
