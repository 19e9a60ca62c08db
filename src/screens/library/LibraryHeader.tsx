import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContinueWatching } from '../../state/library';
import { useServers } from '../../state/servers';
import { ScreenHeader } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { GUTTER, MAX_READING_WIDTH, spacing } from '../../ui/tokens';
import { ServerNotice } from '../shared/servers/ServerNotice';
import { ShareNotices } from '../shared/servers/ShareNotices';
import { CrawlBanner } from './CrawlBanner';
import { PlayShelf } from './LibraryShelves';
import type { LibraryTab } from './sections';

const TABS = [
  { value: 'movies', label: 'Movies' },
  { value: 'shows', label: 'TV' },
  { value: 'homeVideos', label: 'Home Videos' },
  { value: 'photos', label: 'Photos' },
] as const;

/** A server that cannot be used explains the crawl errors of all its shares. */
function Notices(): ReactElement {
  const { data: servers = [] } = useServers();
  return (
    <View style={styles.notices}>
      {servers.flatMap((server) =>
        server.status === 'online'
          ? server.shares
              .filter(({ selected }) => selected)
              .map((share) => <ShareNotices key={`share ${share.id}`} share={share} />)
          : [<ServerNotice key={`server ${server.id}`} server={server} />],
      )}
    </View>
  );
}

interface LibraryHeaderProps {
  tab: LibraryTab;
  onTabChange(tab: LibraryTab): void;
}

export function LibraryHeader({ tab, onTabChange }: LibraryHeaderProps): ReactElement {
  const { data: videosInProgress } = useContinueWatching();
  return (
    <View>
      <ScreenHeader title="Library" />
      <CrawlBanner />
      <Notices />
      <PlayShelf title="Continue Watching" items={videosInProgress} />
      <View style={styles.tabs}>
        <SegmentedControl options={TABS} value={tab} onChange={onTabChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: GUTTER, gap: spacing.sm },
  tabs: { maxWidth: MAX_READING_WIDTH, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
