import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { PlayerContext, useOpenPlayer, usePlayerState } from '../../state/player';
import { ControlsContext, createControlsStore } from './controlsStore';
import { PlayerError } from './PlayerError';
import { PlayerOverlay } from './PlayerOverlay';
import { usePlayerDisplay } from './usePlayerDisplay';
import { useEndOfVideo } from './usePlayerNavigation';
import { VideoSurface } from './VideoSurface';

function PlayerContent(): ReactElement {
  const errorCode = usePlayerState((state) => state.errorCode);
  usePlayerDisplay();
  useEndOfVideo();
  if (errorCode !== null) return <PlayerError errorCode={errorCode} />;
  return (
    <VideoSurface>
      <PlayerOverlay />
    </VideoSurface>
  );
}

export function PlayerScreen({ route }: RootScreenProps<'Player'>): ReactElement {
  const { video, startsOver = false } = route.params;
  const player = useOpenPlayer(video, startsOver);
  // Home videos are often upright.
  const [controlsStore] = useState(() =>
    createControlsStore(video.type === 'homeVideo' ? 'any' : 'landscape'),
  );
  return (
    <View aria-modal style={styles.root}>
      <StatusBar hidden style="light" />
      <ControlsContext value={controlsStore}>
        <PlayerContext value={player}>{player && <PlayerContent />}</PlayerContext>
      </ControlsContext>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
