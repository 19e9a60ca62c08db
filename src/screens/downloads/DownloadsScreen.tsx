import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Download } from '../../lib/downloads/types';
import { useDownloads, useWatchedKeys } from '../../state/downloads';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { GUTTER, MAX_READING_WIDTH, spacing } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { RemovalDialog } from '../shared/download/RemovalDialog';
import { useDownloadSheet } from '../shared/download/useDownloadSheet';
import { useSheetSubject } from '../shared/items/useSheetSubject';
import { ActiveDownloadCard } from './ActiveDownloadCard';
import { DownloadRow } from './DownloadRow';
import { DownloadsMenu } from './DownloadsMenu';
import { GroupHeader } from './GroupHeader';
import { createListItems, type ListItem } from './listItems';
import { StorageBar } from './StorageBar';

/** Rows move as downloads finish, and the list must not scroll to follow them. */
const SCROLL_ANCHORING = { disabled: true };

export function DownloadsScreen(): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useScreenInsets();
  const downloads = useDownloads();
  const watchedKeys = useWatchedKeys(downloads.map(({ video }) => video.contentKey));
  const items = useMemo(() => createListItems(downloads), [downloads]);
  const { sheet, openSheet } = useDownloadSheet();
  const removal = useSheetSubject<Download[]>();

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'passwordNotice': {
        const { serverId, serverName } = item.download;
        return (
          <Notice
            icon="key-outline"
            tone="danger"
            title={`${serverName ?? 'The server'} needs your password`}
            message="Its downloads continue afterwards."
            action={{
              label: 'Sign in',
              onPress: () => navigation.navigate('EditServer', { serverId }),
            }}
            style={styles.notice}
          />
        );
      }
      case 'activeCard':
        // The key closes a confirmation that was opened for the previous download.
        return <ActiveDownloadCard key={item.download.id} download={item.download} />;
      case 'queueHeader':
        return <GroupHeader title="Queue" summary={item.summary} />;
      case 'groupHeader':
        return (
          <GroupHeader title={item.group.title} summary={item.group.summary}>
            <IconButton
              icon="trash-outline"
              color="secondaryText"
              label={`Remove the downloads of ${item.group.title}`}
              onPress={() => removal.openSheet(item.group.downloads)}
            />
          </GroupHeader>
        );
      case 'row':
        return (
          <DownloadRow
            download={item.download}
            hasDivider={item.hasDivider}
            isWatched={watchedKeys.has(item.download.video.contentKey)}
            onOpenActions={openSheet}
          />
        );
    }
  }

  return (
    <Screen>
      <View style={styles.column}>
        <ScreenHeader title="Downloads">
          {downloads.length > 0 && (
            <DownloadsMenu
              downloads={downloads}
              watchedKeys={watchedKeys}
              onRemove={removal.openSheet}
            />
          )}
        </ScreenHeader>
        {downloads.length === 0 ? (
          <EmptyState
            icon="download-outline"
            title="No downloads"
            message="Download a movie or a whole season to watch it anywhere, even with the server off."
            action={{
              label: 'Open Library',
              onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
            }}
            style={{ paddingBottom: bottom }}
          />
        ) : (
          <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            ListHeaderComponent={StorageBar}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            contentContainerStyle={{ paddingBottom: bottom }}
          />
        )}
      </View>
      {sheet}
      <RemovalDialog {...removal.overlayProps} downloads={removal.subject ?? []} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginTop: spacing.lg },
  column: { flex: 1, width: '100%', maxWidth: MAX_READING_WIDTH, alignSelf: 'center' },
});
