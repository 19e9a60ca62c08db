import { useEffect, useState, type ReactElement } from 'react';
import type { LibraryFilter } from '../../lib/library/types';
import { useCrawlAllShares } from '../../state/crawl';
import { Screen } from '../../ui/Screen';
import { PhotoTimeline } from '../photos/PhotoTimeline';
import { ItemActionsProvider } from '../shared/items/ItemActions';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryHeader } from './LibraryHeader';
import { SectionGrid } from './SectionGrid';
import type { LibraryTab } from './sections';
import { useDefaultTab } from './useDefaultTab';

/** The crawl banner takes over from the spinner, because a crawl can last for minutes. */
const REFRESH_SPINNER_DURATION_MS = 700;

function useRefreshProps(): { isRefreshing: boolean; onRefresh(): void } {
  const crawl = useCrawlAllShares();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useEffect(() => {
    if (!isRefreshing) return;
    const timer = setTimeout(() => setIsRefreshing(false), REFRESH_SPINNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRefreshing]);
  return {
    isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      crawl.mutate();
    },
  };
}

export function LibraryScreen(): ReactElement {
  const [chosenTab, setChosenTab] = useState<LibraryTab>();
  const defaultTab = useDefaultTab();
  const tab = chosenTab ?? defaultTab;
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const refreshProps = useRefreshProps();
  const header = <LibraryHeader tab={tab} onTabChange={setChosenTab} />;
  return (
    <Screen>
      <ItemActionsProvider>
        {tab === 'photos' ? (
          <PhotoTimeline
            header={header}
            emptyState={<LibraryEmptyState tab={tab} />}
            {...refreshProps}
          />
        ) : (
          <SectionGrid
            section={tab}
            filter={filter}
            onFilterChange={setFilter}
            header={header}
            {...refreshProps}
          />
        )}
      </ItemActionsProvider>
    </Screen>
  );
}
