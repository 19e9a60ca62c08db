import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Video } from '../../lib/media/types';
import { usePlayerState } from '../../state/player';
import { haptics } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { useControlsState, useControlsStore } from './controlsStore';
import { overlayStyles, usePlayerLayout } from './playerLayout';
import { ScrubBar } from './ScrubBar';
import { TimeLabels } from './TimeLabels';
import { usePlayerNavigation } from './usePlayerNavigation';
import { VideoTitle } from './VideoTitle';

function AdjacentButtons(): ReactElement | null {
  const { playVideo } = usePlayerNavigation();
  const previousVideo = usePlayerState((state) => state.previousVideo);
  const nextVideo = usePlayerState((state) => state.nextVideo);
  const noun = usePlayerState(({ video }) => (video.type === 'episode' ? 'episode' : 'part'));
  if (previousVideo === null && nextVideo === null) return null;
  const getProps = (video: Video | null): { isDisabled: boolean; onPress(): void } => ({
    isDisabled: video === null,
    onPress: () => video && playVideo(video),
  });
  return (
    <>
      <IconButton icon="play-skip-back" label={`Previous ${noun}`} {...getProps(previousVideo)} />
      <IconButton icon="play-skip-forward" label={`Next ${noun}`} {...getProps(nextVideo)} />
    </>
  );
}

export function BottomBar(): ReactElement {
  const store = useControlsStore();
  const fillsScreen = useControlsState((state) => state.fillsScreen);
  const {
    isWide,
    margins: { bottom, left, right },
  } = usePlayerLayout();
  function lockControls(): void {
    haptics.signalAction();
    store.setState({ isLocked: true });
  }
  return (
    <View style={[styles.bar, { bottom, left, right }]}>
      <View style={styles.timeline}>
        {!isWide && <VideoTitle style={styles.title} />}
        <ScrubBar />
        <TimeLabels />
      </View>
      <View style={[overlayStyles.row, styles.buttons]}>
        <IconButton icon="lock-open-outline" label="Lock controls" onPress={lockControls} />
        <View style={overlayStyles.spacer} />
        <AdjacentButtons />
        <View style={overlayStyles.spacer} />
        <IconButton
          icon={fillsScreen ? 'contract-outline' : 'expand-outline'}
          label={fillsScreen ? 'Fit to screen' : 'Fill screen'}
          onPress={() => store.setState({ fillsScreen: !fillsScreen })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', pointerEvents: 'box-none' },
  timeline: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  title: { marginBottom: -spacing.xs },
  buttons: { gap: spacing.lg },
});
