import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SUBTITLES_OFF } from '../../lib/playback/tracks';
import { usePlayerState } from '../../state/player';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { useControlsStore } from './controlsStore';
import { LoopButton } from './LoopButton';
import { overlayStyles, usePlayerLayout } from './playerLayout';
import { usePlayerNavigation } from './usePlayerNavigation';
import { VideoTitle } from './VideoTitle';

export function TopBar(): ReactElement {
  const store = useControlsStore();
  const { closePlayer } = usePlayerNavigation();
  const {
    isWide,
    margins: { top, left, right },
  } = usePlayerLayout();
  const showsSubtitles = usePlayerState(({ subtitleKey }) => subtitleKey !== SUBTITLES_OFF);
  return (
    <View style={[overlayStyles.row, styles.bar, { top, left, right }]}>
      <IconButton icon="close" label="Close player" onPress={closePlayer} />
      {isWide ? <VideoTitle style={styles.title} /> : <View style={overlayStyles.spacer} />}
      <IconButton
        icon="volume-medium-outline"
        label="Audio"
        onPress={() => store.setState({ openMenu: 'audio' })}
      />
      <IconButton
        icon={showsSubtitles ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
        color={showsSubtitles ? 'accent' : 'text'}
        label="Subtitles"
        onPress={() => store.setState({ openMenu: 'subtitles' })}
      />
      <LoopButton />
      <IconButton
        icon="ellipsis-horizontal"
        label="Options"
        onPress={() => store.setState({ openMenu: 'options' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', gap: spacing.xs },
  title: { flex: 1, marginRight: spacing.lg },
});
