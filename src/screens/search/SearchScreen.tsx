import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useRecentSearches, useSearch } from '../../state/search';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { ItemActionsProvider } from '../shared/items/ItemActions';
import { LoadError } from '../shared/items/LoadError';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { bottom } = useScreenInsets();
  const [text, setText] = useState('');
  const query = text.trim();
  const { data: result, isError, refetch } = useSearch(query);
  const { addQuery } = useRecentSearches();

  function finishTyping(): void {
    Keyboard.dismiss();
    addQuery(query);
  }

  function renderContent(): ReactElement {
    if (isError) return <LoadError onRetry={() => void refetch()} />;
    if (query === '' || !result?.query) return <RecentSearches onSelect={setText} />;
    return <SearchResults {...result} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Search" />
      <SearchField text={text} onChangeText={setText} onSubmit={finishTyping} />
      <ItemActionsProvider onItemPress={finishTyping}>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottom }}
        >
          {renderContent()}
        </ScrollView>
      </ItemActionsProvider>
    </Screen>
  );
}
