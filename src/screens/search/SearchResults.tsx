import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemKey, getItemLabels } from '../../lib/library/itemLabels';
import type { LibraryVideo } from '../../lib/library/types';
import type { SearchGroupResult, SearchResult } from '../../lib/search/types';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { GUTTER, spacing } from '../../ui/tokens';
import { ItemActionsContext } from '../shared/items/ItemActions';
import { SectionHeading, Shelf } from '../shared/items/Shelf';
import { TileRows } from '../shared/items/TileGrid';
import { VideoRow } from '../shared/items/VideoRow';
import { HeadingButton } from './HeadingButton';
import { GROUP_APPEARANCE, renderMatchTile } from './searchGroups';

/** About as many as a phone shows without scrolling sideways. */
const PREVIEW_COUNT = 3;

interface GroupPreviewProps extends SearchGroupResult {
  query: string;
  /** The only group has the screen to itself, so its matches run down it. */
  isOnlyGroup: boolean;
}

function GroupMatches({ query, group, matches, isOnlyGroup }: GroupPreviewProps): ReactNode {
  const { shape } = GROUP_APPEARANCE[group];
  if (shape === 'still') {
    return matches
      .filter((match): match is LibraryVideo => 'video' in match)
      .slice(0, isOnlyGroup ? undefined : PREVIEW_COUNT)
      .map((item) => <VideoRow key={getItemKey(item)} item={item} {...getItemLabels(item)} />);
  }
  if (!isOnlyGroup)
    return <Shelf key={query} items={matches} shape={shape} renderTile={renderMatchTile} />;
  return <TileRows items={matches} shape={shape} renderTile={renderMatchTile} />;
}

function GroupPreview(props: GroupPreviewProps): ReactElement {
  const { query, group, totalCount, matches, isOnlyGroup } = props;
  const navigation = useNavigation();
  const { onItemPress } = use(ItemActionsContext);
  const { title } = GROUP_APPEARANCE[group];
  function openGroup(): void {
    onItemPress?.();
    navigation.navigate('SearchGroup', { query, group });
  }
  return (
    <View>
      <SectionHeading title={title} count={totalCount}>
        {totalCount > (isOnlyGroup ? matches.length : PREVIEW_COUNT) && (
          <HeadingButton text="See all" label={`See all ${title}`} onPress={openGroup} />
        )}
      </SectionHeading>
      <GroupMatches {...props} />
    </View>
  );
}

export function SearchResults({
  query,
  correctedQuery,
  groups,
}: SearchResult & { query: string }): ReactElement {
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={`No results for “${query}”`}
        message="Check the spelling, or try fewer words."
      />
    );
  }
  return (
    <View style={styles.groups}>
      {correctedQuery !== null && (
        <Text role="alert" color="secondaryText" style={styles.correction}>
          Showing results for “{correctedQuery}”
        </Text>
      )}
      {groups.map((result) => (
        <GroupPreview
          key={result.group}
          query={correctedQuery ?? query}
          isOnlyGroup={groups.length === 1}
          {...result}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  correction: { paddingHorizontal: GUTTER, paddingTop: spacing.sm, marginBottom: -spacing.sm },
});
