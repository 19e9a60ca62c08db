import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { formatTimecode } from '../../lib/format/units';
import { usePlaybackSession, usePlayerState } from '../../state/player';
import { spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { OverlayText } from './OverlayText';
import { FADE_TRANSITIONS, overlayStyles, usePlayerLayout } from './playerLayout';

const DISPLAY_DURATION_SEC = 6;

/** Offers to start over during the first seconds after a resume. */
export function ResumeNotice(): ReactElement | null {
  const session = usePlaybackSession();
  const { margins } = usePlayerLayout();
  const resumedFromSec = usePlayerState(({ resumedFromSec: startSec, positionSec }) =>
    startSec !== null && Math.abs(positionSec - startSec) < DISPLAY_DURATION_SEC ? startSec : null,
  );
  if (resumedFromSec === null) return null;
  const status = `Resumed at ${formatTimecode(resumedFromSec)}`;
  return (
    <Animated.View
      {...FADE_TRANSITIONS}
      pointerEvents="box-none"
      style={[styles.root, { top: margins.top + TOUCH_TARGET_SIZE + spacing.md }]}
    >
      <Touchable
        label={`${status}. Start over`}
        onPress={() => session.seekTo(0)}
        style={overlayStyles.pill}
      >
        <OverlayText variant="detail" style={styles.status}>
          {status}
        </OverlayText>
        <OverlayText variant="detail" weight="bold" color="accent">
          Start over
        </OverlayText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  root: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
  },
  status: { flexShrink: 1 },
});
