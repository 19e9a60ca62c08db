import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemKey, getItemLabels } from '../../lib/library/itemLabels';
import type { LibraryVideo } from '../../lib/library/types';
import type { SearchGroupResult, SearchResult } from '../../lib/search/types';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { GUTTER, spacing } from '../../ui/tokens';
import { ItemActionsContext } from '../shared/items/ItemActions';
import { SectionHeading, Shelf } from '../shared/items/Shelf';
import { VideoRow } from '../shared/items/VideoRow';
import { HeadingButton } from './HeadingButton';
import { GROUP_APPEARANCE, renderMatchTile } from './searchGroups';

/** About as many as a phone shows without scrolling sideways. */
const PREVIEW_COUNT = 3;

function GroupPreview({
  query,
  group,
  totalCount,
  matches,
}: SearchGroupResult & { query: string }): ReactElement {
  const navigation = useNavigation();
  const { onItemPress } = use(ItemActionsContext);
  const { title, shape } = GROUP_APPEARANCE[group];
  const videos = matches.filter((match): match is LibraryVideo => 'video' in match);
  function openGroup(): void {
    onItemPress?.();
    navigation.navigate('SearchGroup', { query, group });
  }
  return (
    <View>
      <SectionHeading title={title} count={totalCount}>
        {totalCount > PREVIEW_COUNT && (
          <HeadingButton text="See all" label={`See all ${title}`} onPress={openGroup} />
        )}
      </SectionHeading>
      {shape === 'still' ? (
        videos
          .slice(0, PREVIEW_COUNT)
          .map((item) => <VideoRow key={getItemKey(item)} item={item} {...getItemLabels(item)} />)
      ) : (
        <Shelf key={query} items={matches} shape={shape} renderTile={renderMatchTile} />
      )}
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
        <GroupPreview key={result.group} query={correctedQuery ?? query} {...result} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  correction: { paddingHorizontal: GUTTER, paddingTop: spacing.sm, marginBottom: -spacing.sm },
});
