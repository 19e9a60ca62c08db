import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { PlayerPhase } from '../../services/playback/playerState';
import { usePlayerState } from '../../state/player';
import { useColors } from '../../ui/theme';
import { mediaColors, spacing } from '../../ui/tokens';
import { OverlayText } from './OverlayText';
import { overlayStyles } from './playerLayout';
import { PLAY_BUTTON_SIZE } from './TransportControls';

/** Most waits are shorter, and an indicator would only flash. */
const APPEARANCE_DELAY_MS = 700;
const STROKE_WIDTH = 3;
const RADIUS = (PLAY_BUTTON_SIZE - STROKE_WIDTH) / 2;
const RING = {
  cx: PLAY_BUTTON_SIZE / 2,
  cy: PLAY_BUTTON_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const LABELS: Partial<Record<PlayerPhase, string>> = {
  starting: 'Starting…',
  buffering: 'Buffering…',
  reconnecting: 'Reconnecting to the server…',
};

const SPIN_ANIMATION = {
  animationName: { to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: 1000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

/** A ring around the play button, so that the controls stay usable during a wait. */
function DelayedRing({ label }: { label: string }): ReactElement | null {
  const { accent } = useColors();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isDue) return null;
  return (
    <View style={[overlayStyles.layer, overlayStyles.centered, overlayStyles.untouchable]}>
      <Animated.View style={SPIN_ANIMATION}>
        <Svg width={PLAY_BUTTON_SIZE} height={PLAY_BUTTON_SIZE}>
          <Circle {...RING} stroke={mediaColors.track} />
          <Circle
            {...RING}
            stroke={accent}
            strokeLinecap="round"
            strokeDasharray={[RADIUS * 1.6, RADIUS * 7]}
          />
        </Svg>
      </Animated.View>
      <OverlayText aria-live="polite" variant="detail" weight="semibold" style={styles.label}>
        {label}
      </OverlayText>
    </View>
  );
}

export function WaitIndicator(): ReactElement | null {
  const label = usePlayerState(({ phase, isPaused }) => (isPaused ? undefined : LABELS[phase]));
  return label === undefined ? null : <DelayedRing label={label} />;
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: '50%',
    marginTop: PLAY_BUTTON_SIZE / 2 + spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.lg,
    backgroundColor: mediaColors.badge,
  },
});
