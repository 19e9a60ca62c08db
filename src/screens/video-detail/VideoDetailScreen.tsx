import { useNavigation } from '@react-navigation/native';
import { use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, joinDetails } from '../../lib/format/units';
import { formatEpisodeNumber } from '../../lib/format/videoLabels';
import {
  formatRunningTime,
  formatTimeLeft,
  getDurationSec,
  getItemLabels,
  getPartialProgress,
  isWatched,
} from '../../lib/library/itemLabels';
import type { LibraryVideo, VideoDetail, VideoVersion } from '../../lib/library/types';
import { listVideoFacts } from '../../lib/library/videoFacts';
import type { RootScreenProps } from '../../navigation/routes';
import { useVideoDetail } from '../../state/library';
import { Section } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { GUTTER, spacing } from '../../ui/tokens';
import { DetailFallback } from '../shared/detail/DetailFallback';
import { DetailList } from '../shared/detail/DetailList';
import { PlayControls } from '../shared/detail/PlayControls';
import { DownloadButton } from '../shared/download/DownloadButton';
import { ItemActionsContext, ItemActionsProvider } from '../shared/items/ItemActions';
import { SectionHeading } from '../shared/items/Shelf';
import { VideoRow } from '../shared/items/VideoRow';
import { FileSection } from './FileSection';
import { MoreVideosShelf } from './MoreVideosShelf';
import { VersionPicker } from './VersionPicker';

function formatSubtitle(item: LibraryVideo): string {
  const { video } = item;
  const durationSec = getDurationSec(item);
  const progress = getPartialProgress(item);
  return joinDetails([
    video.showTitle === null
      ? getItemLabels(item).subtitle
      : joinDetails([video.showTitle, formatEpisodeNumber(video)]),
    durationSec !== null && formatDuration(durationSec),
    progress && formatTimeLeft(progress),
    isWatched(item) && 'Watched',
  ]);
}

function getVersionKey({ video: { file } }: VideoVersion): string {
  return `${file?.shareId}/${file?.path}`;
}

function renderPart(part: LibraryVideo): ReactElement {
  return (
    <VideoRow
      item={part}
      title={`Part ${part.video.part}`}
      subtitle={formatRunningTime(part)}
      playsOnPress
    />
  );
}

function VideoDetailContent({ versions, progress, parts }: VideoDetail): ReactElement {
  const navigation = useNavigation();
  const { openActions } = use(ItemActionsContext);
  const [versionKey, setVersionKey] = useState<string>();
  const version =
    versions.find((candidate) => getVersionKey(candidate) === versionKey) ?? versions[0];
  const { video } = version;
  const { showKey, showTitle } = video;
  const item = { video, progress };
  const footer = (
    <>
      <View style={styles.footer}>
        {versions.length > 1 && (
          <VersionPicker
            versions={versions}
            selectedVersion={version}
            onSelect={(selected) => setVersionKey(getVersionKey(selected))}
          />
        )}
        {showKey !== null && showTitle !== null && (
          <Section title="Show">
            <ListRow
              icon="tv-outline"
              title={showTitle}
              isLink
              onPress={() => navigation.navigate('ShowDetail', { showKey }, { pop: true })}
            />
          </Section>
        )}
        <FileSection file={video.file} />
      </View>
      <MoreVideosShelf video={video} />
    </>
  );
  return (
    <DetailList
      subject={{ video: versions[0].video }}
      title={video.title}
      subtitle={formatSubtitle(item)}
      rows={parts}
      renderRow={renderPart}
      footer={footer}
      onMoreActions={() => openActions(item)}
    >
      <PlayControls item={item}>
        <DownloadButton video={video} variant="circle" />
      </PlayControls>
      <View style={styles.tags}>
        {listVideoFacts(version).map((fact) => (
          <Tag key={fact} label={fact} />
        ))}
      </View>
      {parts.length > 0 && <SectionHeading title="Parts" />}
    </DetailList>
  );
}

export function VideoDetailScreen({ route }: RootScreenProps<'VideoDetail'>): ReactElement {
  const { contentKey } = route.params;
  const query = useVideoDetail(contentKey);
  if (!query.data) return <DetailFallback query={query} />;
  return (
    <ItemActionsProvider>
      <VideoDetailContent {...query.data} />
    </ItemActionsProvider>
  );
}

const styles = StyleSheet.create({
  tags: {
    padding: GUTTER,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  footer: { paddingHorizontal: GUTTER, paddingTop: spacing.md, gap: spacing.xl },
});
