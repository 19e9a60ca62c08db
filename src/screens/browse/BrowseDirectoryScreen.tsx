import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toRemoteFile, type BrowseEntry } from '../../lib/browse/entries';
import { formatCount } from '../../lib/format/units';
import { getFileKind } from '../../lib/media/fileKind';
import { joinPath } from '../../lib/media/paths';
import type { SharePath, Video } from '../../lib/media/types';
import type { BrowseScreenProps } from '../../navigation/browseRoutes';
import { useDescribeVideo, useDirectoryListing } from '../../state/browse';
import { useShareServer } from '../../state/servers';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { GUTTER, spacing } from '../../ui/tokens';
import { useSheetSubject } from '../shared/items/useSheetSubject';
import { Breadcrumb } from './Breadcrumb';
import { DirectoryRuleSheet, useRuleLookup } from './DirectoryRuleSheet';
import { EntryList } from './EntryList';
import { EntryRow, EntrySkeletons } from './EntryRow';
import { ListingError } from './ListingError';
import { VideoFileSheet } from './VideoFileSheet';

function isVideoEntry({ name, isDir }: BrowseEntry): boolean {
  return !isDir && getFileKind(name) === 'video';
}

export function BrowseDirectoryScreen({
  navigation,
  route,
}: BrowseScreenProps<'BrowseDirectory'>): ReactElement {
  const directory = route.params;
  const { shareId, path } = directory;
  const server = useShareServer(shareId);
  const share = server?.shares.find(({ id }) => id === shareId);
  const { entries, state, errorCode, refresh } = useDirectoryListing(directory);
  const findRule = useRuleLookup(shareId);
  const { mutate: describeVideo } = useDescribeVideo();
  const ruleSheet = useSheetSubject<SharePath>();
  const videoSheet = useSheetSubject<Video>();
  const names = [server?.displayName ?? '', share?.name ?? '', ...path.split('/').filter(Boolean)];

  function openEntry(entry: BrowseEntry): void {
    const file = toRemoteFile(directory, entry);
    if (entry.isDir) navigation.push('BrowseDirectory', { shareId, path: file.path });
    else if (isVideoEntry(entry))
      describeVideo(file, { onSuccess: (video) => navigation.navigate('Player', { video }) });
    else navigation.navigate('PhotoViewer', { file, scope: 'directory' });
  }

  function showActions(entry: BrowseEntry): void {
    const file = toRemoteFile(directory, entry);
    if (entry.isDir) ruleSheet.openSheet({ shareId, path: file.path });
    else describeVideo(file, { onSuccess: videoSheet.openSheet });
  }

  // The request to a server that is known to be offline takes the whole timeout to fail.
  const isKnownOffline = server?.status === 'offline' && state !== 'complete';
  const displayedErrorCode = errorCode ?? (isKnownOffline ? 'unreachable' : null);
  const error = displayedErrorCode !== null && (
    <ListingError
      errorCode={displayedErrorCode}
      serverId={server?.id}
      isCompact={entries.length > 0}
      isRetrying={refresh.isPending}
      onRetry={() => refresh.mutate()}
    />
  );
  const emptyState =
    state === 'complete' ? (
      <EmptyState
        icon="folder-open-outline"
        title="This folder is empty"
        style={styles.emptyState}
      />
    ) : (
      <EntrySkeletons />
    );

  return (
    <Screen>
      <ScreenHeader title={names.at(-1) ?? ''} onBack={navigation.goBack}>
        {share?.selected && (
          <IconButton
            icon="options-outline"
            label="Folder options"
            onPress={() => ruleSheet.openSheet(directory)}
          />
        )}
      </ScreenHeader>
      <Breadcrumb
        ancestorNames={names.slice(0, -1)}
        summary={
          entries.length > 0
            ? `${formatCount(entries.length, 'item')}${state === 'loading' ? ' so far' : ''}`
            : ''
        }
        onAscend={(levelCount) => navigation.pop(levelCount)}
      />
      {error && entries.length > 0 && <View style={styles.notice}>{error}</View>}
      <EntryList
        entries={entries}
        renderItem={({ item: entry }) => (
          <EntryRow
            entry={entry}
            rule={entry.isDir ? findRule(joinPath(path, entry.name)) : undefined}
            onOpen={openEntry}
            onShowActions={
              isVideoEntry(entry) || (entry.isDir && share?.selected) ? showActions : undefined
            }
          />
        )}
        emptyState={error || emptyState}
        isRefreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
      />
      {ruleSheet.subject && (
        <DirectoryRuleSheet
          {...ruleSheet.overlayProps}
          directory={ruleSheet.subject}
          shareName={share?.name ?? ''}
        />
      )}
      {videoSheet.subject && (
        <VideoFileSheet {...videoSheet.overlayProps} video={videoSheet.subject} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  emptyState: { paddingTop: spacing.xxl * 2 },
});
