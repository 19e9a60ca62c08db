import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import type { LibraryFilter } from '../../lib/library/types';
import { useCrawlAllShares } from '../../state/crawl';
import { useServers } from '../../state/servers';
import { EmptyState } from '../../ui/EmptyState';
import { SECTION_APPEARANCE, type LibraryTab } from './sections';

type Explanation = Pick<ComponentProps<typeof EmptyState>, 'message' | 'action'>;

/** "Nothing indexed yet", with the state of the crawl and what to do about it. */
export function LibraryEmptyState({ tab }: { tab: LibraryTab }): ReactElement | null {
  const navigation = useNavigation();
  const crawl = useCrawlAllShares();
  const { data: servers } = useServers();
  if (!servers) return null;
  const [firstServer] = servers;
  const shares = servers.flatMap((server) => server.shares.filter(({ selected }) => selected));

  function getExplanation(): Explanation {
    if (!firstServer) {
      return {
        message: 'Add a server to fill your library with its movies, shows and photos.',
        action: { label: 'Add a server', onPress: () => navigation.navigate('Servers') },
      };
    }
    if (shares.length === 0) {
      return {
        message: 'No share is selected for the library.',
        action: {
          label: 'Choose shares',
          onPress: () => navigation.navigate('ChooseShares', { serverId: firstServer.id }),
        },
      };
    }
    if (shares.some(({ crawlState }) => crawlState === 'crawling' || crawlState === 'queued')) {
      return { message: 'Indexing is under way. Items appear here as they are found.' };
    }
    const action = {
      label: 'Update library',
      onPress: () => crawl.mutate(),
      isBusy: crawl.isPending,
    };
    if (
      shares.some(({ crawlState, lastCrawlAt }) => crawlState === 'error' || lastCrawlAt === null)
    ) {
      return {
        message: 'Indexing has not finished. It continues when the server can be read.',
        action,
      };
    }
    return { message: `Indexing has finished. ${SECTION_APPEARANCE[tab].emptyHint}`, action };
  }

  return (
    <EmptyState
      icon={SECTION_APPEARANCE[tab].icon}
      title="Nothing indexed yet"
      {...getExplanation()}
    />
  );
}

interface FilterEmptyStateProps {
  filter: Exclude<LibraryFilter, 'all'>;
  onClearFilter(): void;
}

export function FilterEmptyState({ filter, onClearFilter }: FilterEmptyStateProps): ReactElement {
  const action = { label: 'Show all', onPress: onClearFilter };
  return filter === 'unwatched' ? (
    <EmptyState
      icon="checkmark-done"
      title="Nothing left to watch"
      message="Everything here is marked as watched."
      action={action}
    />
  ) : (
    <EmptyState
      icon="arrow-down-circle-outline"
      title="Nothing downloaded"
      message="Touch and hold a video to download it."
      action={action}
    />
  );
}
