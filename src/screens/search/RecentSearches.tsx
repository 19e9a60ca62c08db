import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentSearches } from '../../state/search';
import { ActionRow } from '../../ui/ActionSheet';
import { Divider } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { GUTTER } from '../../ui/tokens';
import { SectionHeading } from '../shared/items/Shelf';
import { HeadingButton } from './HeadingButton';

export function RecentSearches({ onSelect }: { onSelect(query: string): void }): ReactElement {
  const { queries, clearQueries } = useRecentSearches();
  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Search your library"
        message="Find movies, shows, episodes, home videos and photos by title or file name."
      />
    );
  }
  return (
    <View>
      <SectionHeading title="Recent Searches">
        <HeadingButton text="Clear" label="Clear recent searches" onPress={clearQueries} />
      </SectionHeading>
      <View style={styles.rows}>
        {queries.map((query, index) => (
          <Fragment key={query}>
            {index > 0 && <Divider />}
            <ActionRow icon="time-outline" label={query} onPress={() => onSelect(query)} />
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: GUTTER } });
