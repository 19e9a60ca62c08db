import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemKey } from '../../lib/library/itemLabels';
import type { Video } from '../../lib/media/types';
import { useRecentlyAdded } from '../../state/library';
import { spacing } from '../../ui/tokens';
import { renderItemTile } from '../shared/items/ItemTile';
import { SectionHeading, Shelf } from '../shared/items/Shelf';

const SHELF_BY_VIDEO_TYPE = {
  movie: { section: 'movies', title: 'More Movies', shape: 'poster' },
  homeVideo: { section: 'homeVideos', title: 'More Home Videos', shape: 'still' },
  episode: { section: 'shows', title: 'More Shows', shape: 'poster' },
} as const;

/** The most recently added other items of the section that holds `video`. */
export function MoreVideosShelf({ video }: { video: Video }): ReactElement | null {
  const { section, title, shape } = SHELF_BY_VIDEO_TYPE[video.type];
  const { data: recentItems = [] } = useRecentlyAdded(section);
  const ownKey = video.showKey ?? video.contentKey;
  const items = recentItems.filter((item) => getItemKey(item) !== ownKey);
  if (items.length === 0) return null;
  return (
    <View style={styles.shelf}>
      <SectionHeading title={title} />
      <Shelf items={items} shape={shape} renderTile={renderItemTile} />
    </View>
  );
}

const styles = StyleSheet.create({ shelf: { paddingTop: spacing.md } });
