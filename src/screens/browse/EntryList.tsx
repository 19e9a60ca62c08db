import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { BrowseEntry } from '../../lib/browse/entries';
import { useColors } from '../../ui/theme';
import { useScreenInsets } from '../../ui/useScreenInsets';

interface EntryListProps {
  entries: BrowseEntry[];
  renderItem: ListRenderItem<BrowseEntry>;
  emptyState: ReactElement;
  isRefreshing: boolean;
  onRefresh(): void;
}

function getEntryKey({ name }: BrowseEntry): string {
  return name;
}

export function EntryList({
  entries,
  renderItem,
  emptyState,
  isRefreshing,
  onRefresh,
}: EntryListProps): ReactElement {
  const { bottom } = useScreenInsets();
  const { secondaryText } = useColors();
  const [isAtTop, setIsAtTop] = useState(true);
  return (
    <FlashList
      testID="entry-list"
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      // Later pages insert rows anywhere. At the top the list shows the new first rows; once it is
      // scrolled, the first visible row stays where it is.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={secondaryText} />
      }
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}
