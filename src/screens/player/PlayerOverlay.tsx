import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { haptics } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { BottomBar } from './BottomBar';
import { showControls, useControlsState, useControlsStore } from './controlsStore';
import { OverlayText } from './OverlayText';
import { FADE_TRANSITIONS, overlayStyles, usePlayerLayout } from './playerLayout';
import { PlayerMenu } from './PlayerMenu';
import { ResumeNotice } from './ResumeNotice';
import { SkipFeedback } from './SkipFeedback';
import { TopBar } from './TopBar';
import { TransportControls } from './TransportControls';
import { UpNextCard } from './UpNextCard';
import { useAutoHide } from './useAutoHide';
import { WaitIndicator } from './WaitIndicator';

const SCRIM_COLORS = [
  'rgba(0,0,0,0.78)',
  'rgba(0,0,0,0.3)',
  'rgba(0,0,0,0.3)',
  'rgba(0,0,0,0.86)',
] as const;
const SCRIM_LOCATIONS = [0, 0.3, 0.58, 1] as const;

function Controls(): ReactElement {
  const store = useControlsStore();
  return (
    <Animated.View
      {...FADE_TRANSITIONS}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onTouchStart={() => showControls(store)}
    >
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={[StyleSheet.absoluteFill, overlayStyles.untouchable]}
      />
      <TransportControls />
      <TopBar />
      <BottomBar />
    </Animated.View>
  );
}

function UnlockButton(): ReactElement {
  const store = useControlsStore();
  const { margins } = usePlayerLayout();
  function unlockControls(): void {
    haptics.signalAction();
    store.setState({ isLocked: false });
    showControls(store);
  }
  return (
    <Animated.View
      {...FADE_TRANSITIONS}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, styles.unlock, { bottom: margins.bottom + spacing.lg }]}
    >
      <Touchable label="Unlock controls" onPress={unlockControls} style={overlayStyles.pill}>
        <Icon name="lock-closed" size={18} />
        <OverlayText variant="label">Tap to unlock</OverlayText>
      </Touchable>
    </Animated.View>
  );
}

/** Hidden controls are unmounted, so that a playback tick then renders nothing. */
export function PlayerOverlay(): ReactElement {
  const isVisible = useAutoHide();
  const isLocked = useControlsState((state) => state.isLocked);
  const openMenu = useControlsState((state) => state.openMenu);
  return (
    <View style={overlayStyles.layer}>
      {isVisible && (isLocked ? <UnlockButton /> : <Controls />)}
      <WaitIndicator />
      <SkipFeedback />
      {!isLocked && openMenu === null && <ResumeNotice />}
      {!isLocked && <UpNextCard areControlsVisible={isVisible} />}
      {openMenu !== null && <PlayerMenu name={openMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({ unlock: { alignItems: 'center', justifyContent: 'flex-end' } });
