import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import type { LibraryFilter, LibrarySection } from '../../lib/library/types';
import {
  useContinueWatching,
  useItemCount,
  useLibraryItems,
  useNextUp,
  useRecentlyAdded,
} from '../../state/library';
import { usePreference } from '../../state/preferences';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { renderItemTile } from '../shared/items/ItemTile';
import { TileGrid } from '../shared/items/TileGrid';
import { GridHeading } from './GridHeading';
import { FilterEmptyState, LibraryEmptyState } from './LibraryEmptyState';
import { PlayShelf, RecentlyAddedShelf } from './LibraryShelves';
import { SECTION_APPEARANCE } from './sections';

/** In a smaller section, Recently Added would only repeat the grid. */
const MIN_COUNT_FOR_RECENTLY_ADDED = 13;

interface SectionGridProps {
  section: LibrarySection;
  filter: LibraryFilter;
  onFilterChange(filter: LibraryFilter): void;
  header: ReactElement;
  isRefreshing: boolean;
  onRefresh(): void;
}

/** The whole scrolling list of the Movies, TV or Home Videos tab. */
export function SectionGrid({
  section,
  filter,
  onFilterChange,
  header,
  isRefreshing,
  onRefresh,
}: SectionGridProps): ReactElement {
  const { secondaryText } = useColors();
  const view = { section, filter, sort: usePreference('librarySort') };
  const list = useLibraryItems(view);
  const { data: itemCount } = useItemCount(view);
  const { data: unfilteredCount } = useItemCount({ section, filter: 'all' });
  const { data: recentItems, isPending: isRecentPending } = useRecentlyAdded(section);
  const { data: nextEpisodes, isPending: isNextUpPending } = useNextUp();
  const isContinueWatchingPending = useContinueWatching().isPending;
  // The tiles wait for the rows above them, so that they do not move once they are shown.
  const isHeaderPending =
    isContinueWatchingPending || isRecentPending || (section === 'shows' && isNextUpPending);
  const isSectionEmpty = unfilteredCount === 0;
  return (
    <TileGrid
      list={isHeaderPending ? { ...list, items: undefined } : list}
      shape={SECTION_APPEARANCE[section].shape}
      renderTile={renderItemTile}
      header={
        <View style={styles.header}>
          {header}
          {section === 'shows' && <PlayShelf title="Next Up" items={nextEpisodes} />}
          {recentItems && recentItems.length >= MIN_COUNT_FOR_RECENTLY_ADDED && (
            <RecentlyAddedShelf section={section} items={recentItems} />
          )}
          {!isSectionEmpty && (
            <GridHeading view={view} itemCount={itemCount} onFilterChange={onFilterChange} />
          )}
        </View>
      }
      emptyState={
        filter === 'all' || isSectionEmpty ? (
          <LibraryEmptyState tab={section} />
        ) : (
          <FilterEmptyState filter={filter} onClearFilter={() => onFilterChange('all')} />
        )
      }
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={secondaryText} />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xs } });
