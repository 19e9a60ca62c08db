import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LibraryItem, LibrarySection, LibraryVideo } from '../../lib/library/types';
import { spacing } from '../../ui/tokens';
import { PlayCard, renderItemTile } from '../shared/items/ItemTile';
import { SectionHeading, Shelf } from '../shared/items/Shelf';
import { SECTION_APPEARANCE } from './sections';

function renderPlayCard(item: LibraryVideo, width: number): ReactElement {
  return <PlayCard item={item} width={width} />;
}

export function PlayShelf({
  title,
  items = [],
}: {
  title: string;
  items?: LibraryVideo[];
}): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <View style={styles.shelf}>
      <SectionHeading title={title} />
      <Shelf items={items} shape="still" renderTile={renderPlayCard} />
    </View>
  );
}

export function RecentlyAddedShelf({
  section,
  items,
}: {
  section: LibrarySection;
  items: LibraryItem[];
}): ReactElement {
  return (
    <View style={styles.shelf}>
      <SectionHeading title="Recently Added" />
      <Shelf
        key={section}
        items={items}
        shape={SECTION_APPEARANCE[section].shape}
        renderTile={renderItemTile}
      />
    </View>
  );
}

const styles = StyleSheet.create({ shelf: { paddingBottom: spacing.md } });
