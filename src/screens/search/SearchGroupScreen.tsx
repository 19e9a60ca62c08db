import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { useSearchMatches } from '../../state/search';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { ItemActionsProvider } from '../shared/items/ItemActions';
import { SectionHeading } from '../shared/items/Shelf';
import { TileGrid } from '../shared/items/TileGrid';
import { GROUP_APPEARANCE, renderMatchTile } from './searchGroups';

export function SearchGroupScreen({
  navigation,
  route,
}: RootScreenProps<'SearchGroup'>): ReactElement {
  const { query, group } = route.params;
  const { title, shape } = GROUP_APPEARANCE[group];
  const matches = useSearchMatches(query, group);
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ItemActionsProvider>
        <TileGrid
          list={matches}
          shape={shape}
          renderTile={renderMatchTile}
          header={<SectionHeading title={`Results for “${query}”`} />}
          emptyState={
            <EmptyState
              icon="search"
              title="No results"
              message="They are no longer in the library."
            />
          }
        />
      </ItemActionsProvider>
    </Screen>
  );
}
