import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getPlaybackErrorText } from '../../lib/playback/playbackErrorText';
import type { PlaybackErrorCode } from '../../lib/playback/recovery';
import { usePlaybackSession, usePlayerState } from '../../state/player';
import { useShareServer } from '../../state/servers';
import { useServices } from '../../state/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/Toast';
import { mediaColors, spacing } from '../../ui/tokens';
import { overlayStyles, usePlayerLayout } from './playerLayout';
import { usePlayerNavigation } from './usePlayerNavigation';
import { VideoTitle } from './VideoTitle';

const ICONS: Partial<Record<PlaybackErrorCode, IconName>> = {
  unreachable: 'cloud-offline-outline',
  authFailed: 'key-outline',
  refused: 'lock-closed-outline',
  notFound: 'help-circle-outline',
  timeout: 'hourglass-outline',
  cannotDecode: 'videocam-off-outline',
};

interface ErrorAction {
  label: string;
  onPress(): void;
}

/** The step that fits the cause, besides trying again. */
function useRemedy(errorCode: PlaybackErrorCode): ErrorAction | null {
  const { crawl } = useServices();
  const session = usePlaybackSession();
  const { closePlayer, editServer } = usePlayerNavigation();
  const server = useShareServer(usePlayerState(({ video }) => video.file?.shareId));
  const isPastStart = usePlayerState(({ positionSec }) => positionSec > 0);

  function updateLibrary(): void {
    void crawl.crawlAllShares();
    showToast('Updating the library');
    closePlayer();
  }

  if (errorCode === 'authFailed' && server)
    return { label: 'Sign in', onPress: () => editServer(server.id) };
  if (errorCode === 'notFound') return { label: 'Update library', onPress: updateLibrary };
  const isDamaged = errorCode === 'incomplete' || errorCode === 'cannotDecode';
  return isDamaged && isPastStart
    ? { label: 'Play from the start', onPress: () => void session.retry(true) }
    : null;
}

export function PlayerError({ errorCode }: { errorCode: PlaybackErrorCode }): ReactElement {
  const session = usePlaybackSession();
  const { closePlayer } = usePlayerNavigation();
  const { margins } = usePlayerLayout();
  const remedy = useRemedy(errorCode);
  const { title, hint } = getPlaybackErrorText(errorCode);
  const padding = {
    paddingTop: margins.top,
    paddingBottom: margins.bottom,
    paddingHorizontal: margins.left,
  };
  return (
    <View style={[styles.root, padding]}>
      <View style={[overlayStyles.row, styles.header]}>
        <IconButton icon="close" label="Close player" onPress={closePlayer} />
        <VideoTitle style={styles.title} />
      </View>
      <ScrollView role="alert" contentContainerStyle={styles.content}>
        <EmptyState
          icon={ICONS[errorCode] ?? 'alert-circle-outline'}
          tone="danger"
          title={title}
          message={hint}
        >
          <View style={styles.actions}>
            {remedy && <Button {...remedy} isCompact />}
            {/* A rejected password is not sent again. */}
            {errorCode !== 'authFailed' && (
              <Button
                label="Retry"
                variant={remedy ? 'secondary' : 'primary'}
                isCompact
                style={styles.retry}
                onPress={() => void session.retry()}
              />
            )}
          </View>
        </EmptyState>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: mediaColors.background },
  header: { gap: spacing.xs },
  title: { flex: 1, marginRight: spacing.lg },
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  actions: {
    marginTop: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
  },
  retry: { paddingHorizontal: spacing.xl },
});
