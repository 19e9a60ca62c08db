import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { DirectoryRule, SharePath } from '../lib/media/types';
import type { CrawlProgress, CrawlResult } from '../services/crawl/crawlService';
import { useServices } from './services';

interface DirectoryRuleChange {
  directory: SharePath;
  rule: DirectoryRule | null;
}

/** The running crawls. It changes several times a second, so call it in a small component. */
export function useCrawlProgress(): CrawlProgress[] {
  const { crawl } = useServices();
  return useSyncExternalStore(crawl.subscribeToProgress, crawl.getProgress);
}

export function useLastCrawlResult(shareId: number): UseQueryResult<CrawlResult | null> {
  const { crawl } = useServices();
  return useQuery({
    queryKey: ['crawl', 'lastResult', shareId],
    queryFn: () => crawl.getLastResult(shareId),
    meta: { invalidatedBy: ['crawlFinished', 'indexChanged'] },
  });
}

export function useCrawlAllShares(): UseMutationResult<void, Error, void> {
  const { crawl } = useServices();
  return useMutation({ mutationFn: () => crawl.crawlAllShares() });
}

/** Takes share IDs. A failure is shown as the share's `crawlError`. */
export function useCrawlShares(): UseMutationResult<unknown, Error, number[]> {
  const { crawl } = useServices();
  return useMutation({
    mutationFn: (shareIds) =>
      Promise.allSettled(shareIds.map((shareId) => crawl.crawlShare(shareId))),
  });
}

export function useConfirmEmptyShare(): UseMutationResult<void, Error, number> {
  const { crawl } = useServices();
  return useMutation({ mutationFn: (shareId) => crawl.confirmEmptyShare(shareId) });
}

export function useDirectoryRules(): UseQueryResult<(SharePath & { rule: DirectoryRule })[]> {
  const { crawl } = useServices();
  return useQuery({
    queryKey: ['crawl', 'directoryRules'],
    queryFn: () => crawl.listDirectoryRules(),
    meta: { invalidatedBy: ['indexChanged'] },
  });
}

export function useSetDirectoryRule(): UseMutationResult<void, Error, DirectoryRuleChange> {
  const { crawl } = useServices();
  return useMutation({
    mutationFn: ({ directory, rule }) => crawl.setDirectoryRule(directory, rule),
  });
}
